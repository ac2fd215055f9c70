import { TRIAL_DAYS } from "@novanta/rules/access.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, Callout } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { wordPaidPeriod } from "./paidPeriod";

const ALLOWANCE_OF_REASON = { unlock_limit: "matches", question_limit: "questions" };

/** Where the user stands, and the limit that they have just met. */
export default function Standing({ profile, reason, resetsAt }) {
    const { t } = useTranslation("billing");
    const format = useFormat();
    if (!profile) return <Badge tone="won" label={t("standing.guest", { days: TRIAL_DAYS })} />;

    const { plan, trialDaysLeft, usage } = profile;
    const limit = usage[ALLOWANCE_OF_REASON[reason]]?.limit;
    const locked = reason === "premium_required";
    return (
        <>
            {plan === "trial" && <Badge tone="won" label={t("standing.trial", { count: trialDaysLeft })} />}
            {plan === "paid" && <Badge tone="won" icon="check" label={wordPaidPeriod(profile, { t, format })} />}
            {plan === "free" && !limit && (
                <Badge
                    tone={locked ? "attention" : "muted"}
                    icon={locked && "lock"}
                    label={t(locked ? "standing.locked" : "standing.free")}
                />
            )}
            {limit ? (
                <Callout
                    tone="attention"
                    icon="timer-sand"
                    text={t(`standing.${reason}`, { limit, time: format.time(resetsAt ?? usage.resetsAt) })}
                    style={styles.limit}
                />
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({ limit: { alignSelf: "stretch" } });
