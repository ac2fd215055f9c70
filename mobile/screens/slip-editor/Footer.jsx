import { oddsLabel } from "@novanta/rules/money/odds.js";
import { faultLabel } from "@novanta/rules/slips/problems.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Callout, Row } from "@/components/base";
import { stakeFieldOf } from "@/components/editor/form/draft";
import NumberField from "@/components/editor/NumberField";
import { useFormat } from "@/hooks/useFormat";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import Figure from "./Figure";

/** The faults that the button itself names. Any other is spelt out above it. */
const PLAIN_NEEDS = ["system_size", "builder_odds_missing", "stake_missing"];

function saveLabel(t, { rows }, { slip, flagged, faults }) {
    if (slip) return t("save.ready");
    if (rows.length === 0) return t("save.needs.selections");
    if (flagged > 0) return t("save.rows", { count: flagged });
    return t(`save.needs.${PLAIN_NEEDS.find((need) => faults.includes(need)) ?? "check"}`);
}

export default function Footer({ draft, review, currency, stakeRef, saving, onChange, onSave, style }) {
    const { t } = useTranslation("editor");
    const format = useFormat();
    // Above a small phone's keyboard, the rows need the room more than a button that cannot be pressed.
    const showsSave = !useKeyboardShown() || review.slip;
    const stakeField = stakeFieldOf(draft);
    const fault = review.faults.find((each) => !PLAIN_NEEDS.includes(each));
    const printedOdds = review.totalOdds === null && draft.reading?.printed.totalOdds;
    const odds = printedOdds || review.totalOdds;

    const input = (field, itsFault) => ({
        value: draft[field],
        flagged: review.flagged === 0 && review.faults.includes(itsFault),
        onChangeText: (text) => onChange({ [field]: text }),
        style: styles.input,
    });

    return (
        <>
            {fault && <Callout icon="alert" tone="attention" text={faultLabel(fault, format.language)} />}
            <Row gap="md" align="flex-start" style={style}>
                {stakeField === "sizeStakes" ? (
                    <Figure
                        label={t("totals.stake")}
                        value={format.money(review.stake, currency)}
                        style={styles.figure}
                    />
                ) : (
                    <NumberField
                        ref={stakeRef}
                        kind="amount"
                        label={t(`totals.${stakeField}`)}
                        prefix={format.currency(currency)}
                        {...input(stakeField, "stake_missing")}
                    />
                )}
                {draft.type === "builder" ? (
                    <NumberField kind="odds" label={t("totals.odds")} {...input("totalOdds", "builder_odds_missing")} />
                ) : (
                    <Figure
                        variant="mono"
                        label={printedOdds ? t("totals.printed") : t("totals.odds")}
                        value={odds ? oddsLabel(odds, format.language) : format.odds(null)}
                        style={styles.figure}
                    />
                )}
                <Figure
                    tone={review.slip ? "primary" : "text"}
                    label={draft.type === "system" ? t("totals.bestReturn") : t("totals.return")}
                    value={format.money(review.potentialReturn, currency)}
                    style={styles.figure}
                />
            </Row>
            {showsSave && (
                <Button label={saveLabel(t, draft, review)} disabled={!review.slip} loading={saving} onPress={onSave} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    input: { flexGrow: 1, flexBasis: 100 },
    figure: { flexGrow: 1, flexShrink: 1, minWidth: 64, paddingTop: spacing.sm - 1 },
});
