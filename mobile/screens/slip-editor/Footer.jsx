import { oddsLabel } from "@novanta/rules/money/odds.js";
import { faultLabel } from "@novanta/rules/slips/problems.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Callout, Row } from "@/components/base";
import { stakeFieldOf } from "@/components/editor/form/draft";
import { differsFromPrint } from "@/components/editor/form/notes";
import NumberField from "@/components/editor/NumberField";
import { useFormat } from "@/hooks/useFormat";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import Figure from "./Figure";

/** Faults that appear in the save button's label. Any other appears in a Callout. */
const BUTTON_FAULTS = ["system_size", "builder_odds_missing", "stake_missing"];

function getSaveLabel(t, { rows }, { slip, flagged, faults }) {
    if (slip) return t("save.ready");
    if (rows.length === 0) return t("save.needs.selections");
    if (flagged > 0) return t("save.rows", { count: flagged });
    return t(`save.needs.${BUTTON_FAULTS.find((fault) => faults.includes(fault)) ?? "check"}`);
}

export default function Footer({ draft, review, currency, stakeRef, saving, onChange, onSave, style }) {
    const { t } = useTranslation("editor");
    const format = useFormat();
    // The keyboard hides a disabled save button and the mismatch warning, to leave more height for the rows.
    const isKeyboardShown = useKeyboardShown();
    const showsSave = !isKeyboardShown || review.slip;
    const hasOddsMismatch = differsFromPrint(draft, review);
    const stakeField = stakeFieldOf(draft);
    const fault = review.faults.find((code) => !BUTTON_FAULTS.includes(code));
    const printedOdds = review.totalOdds === null && draft.reading?.printed.totalOdds;
    const odds = printedOdds || review.totalOdds;

    const getInputProps = (field, fieldFault) => ({
        value: draft[field],
        flagged: review.flagged === 0 && review.faults.includes(fieldFault),
        onChangeText: (text) => onChange({ [field]: text }),
        style: styles.input,
    });

    return (
        <>
            {fault && <Callout icon="alert" tone="attention" text={faultLabel(fault, format.language)} />}
            {hasOddsMismatch && !isKeyboardShown && (
                <Callout
                    icon="alert"
                    tone="attention"
                    text={t("notes.printed", {
                        printed: oddsLabel(draft.reading.printed.totalOdds, format.language),
                        total: oddsLabel(review.totalOdds, format.language),
                    })}
                />
            )}
            <Row wrap align="flex-start" style={style}>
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
                        {...getInputProps(stakeField, "stake_missing")}
                    />
                )}
                {draft.type === "builder" ? (
                    <NumberField
                        kind="odds"
                        label={t("totals.odds")}
                        {...getInputProps("totalOdds", "builder_odds_missing")}
                    />
                ) : (
                    <Figure
                        variant="mono"
                        tone={hasOddsMismatch ? "attention" : "text"}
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
                <Button
                    label={getSaveLabel(t, draft, review)}
                    disabled={!review.slip}
                    loading={saving}
                    onPress={onSave}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    input: { flexGrow: 1, flexBasis: 98 },
    figure: { flexGrow: 1, minWidth: 64, paddingLeft: spacing.xxs, paddingTop: spacing.sm - 1 },
});
