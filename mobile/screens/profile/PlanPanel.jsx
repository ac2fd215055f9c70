import { TRIAL_DAYS } from "@novanta/rules/access.js";
import { useTranslation } from "react-i18next";
import { Badge, Bar, Button, Panel, Text } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { useGo } from "@/hooks/useGo";
import ManageButton from "@/screens/paywall/ManageButton";
import { wordPaidPeriod } from "@/screens/paywall/paidPeriod";

export default function PlanPanel({ profile, style }) {
    const { t } = useTranslation("account");
    const format = useFormat();
    const go = useGo();
    const { plan, subscription, trialDaysLeft, trialEndsAt } = profile;
    const seePlans = { compact: true, label: t("premium.seePlans"), onPress: () => go("Paywall") };

    if (plan === "paid") {
        const period = subscription && <Badge tone="won" label={t(`billing:plans.${subscription.period}.name`)} />;
        return (
            <Panel highlight icon="crown" title={t("billing:title")} note={period} style={style}>
                <Text>{wordPaidPeriod(profile, { t, format })}</Text>
                <ManageButton compact subscription={subscription} />
            </Panel>
        );
    }
    if (plan === "trial") {
        const daysLeft = <Badge tone="won" label={t("plan.daysLeft", { count: trialDaysLeft })} />;
        return (
            <Panel highlight icon="crown" title={t("plan.trial")} note={daysLeft} style={style}>
                <Bar value={trialDaysLeft} max={TRIAL_DAYS} />
                <Text variant="small">{t("plan.trialDetail", { date: format.date(trialEndsAt, "full") })}</Text>
                <Button variant="outlined" {...seePlans} />
            </Panel>
        );
    }
    return (
        <Panel highlight icon="crown-outline" title={t("plan.free")} style={style}>
            <Text variant="small">{t("plan.freeDetail")}</Text>
            <Button {...seePlans} />
        </Panel>
    );
}
