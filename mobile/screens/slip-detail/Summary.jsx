import { sumAmounts } from "@novanta/rules/money/amounts.js";
import { amountAtRisk } from "@novanta/rules/slips/evaluate.js";
import { bonusLapsed } from "@novanta/rules/slips/returns.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { Badge, Panel, Row, Text } from "@/components/base";
import SlipHeading from "@/components/slip/SlipHeading";
import { useFormat } from "@/hooks/useFormat";

function bonusText(slip, format) {
    const { bonusPercent, bonusAmount, manualBonus, currency } = slip;
    if (bonusLapsed(slip)) return manualBonus && format.money(manualBonus, currency);
    return bonusPercent ? `${format.number(bonusPercent)}%` : bonusAmount && format.money(bonusAmount, currency);
}

function marksOf(slip, { t, format }) {
    const bonus = bonusText(slip, format);
    return [
        slip.freeBet && { icon: "ticket-outline", label: t("summary.freeBet") },
        bonus && { icon: "gift-outline", label: t("summary.bonus", { bonus }) },
        slip.corrected && slip.cashOut === null && { icon: "account-edit-outline", label: t("summary.corrected") },
    ].filter(Boolean);
}

function profitFigure(slip, { t, format }) {
    const open = slip.status === "open";
    const profit = open ? sumAmounts([slip.potentialReturn, -amountAtRisk(slip)]) : slip.profit;
    const tone = { 1: "won", [-1]: "lost" }[open ? 0 : Math.sign(profit)];
    const value = format.money(profit, slip.currency, { signed: true });
    return { label: t(open ? "summary.toWin" : "summary.profit"), value, tone };
}

// Each takes the width of its amount, which is never cut short.
function Figure({ label, value, tone }) {
    return (
        <View accessible style={styles.figure}>
            <Text variant="subheading" tone={tone}>
                {value}
            </Text>
            <Text variant="caption" tone="muted">
                {label}
            </Text>
        </View>
    );
}

export default function Summary({ slip, style }) {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const marks = marksOf(slip, { t, format });
    const origin = t([`sources.${slip.source}`, "sources.manual"], { when: format.dateTime(slip.createdAt) });

    return (
        <Panel highlight={slip.status !== "lost"} style={[styles.panel, style]}>
            <SlipHeading slip={slip} note={origin} />
            <Row wrap gap="xs">
                <Figure label={t("summary.stake")} value={format.money(slip.stake, slip.currency)} />
                <Figure label={t("summary.odds")} value={format.odds(slip.totalOdds)} />
                <Figure {...profitFigure(slip, { t, format })} />
            </Row>
            {marks.length > 0 && (
                <Row wrap gap="xs">
                    {marks.map((mark) => (
                        <Badge key={mark.icon} tone="text" {...mark} />
                    ))}
                </Row>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { gap: spacing.md },
    figure: {
        flexGrow: 1,
        padding: spacing.sm + spacing.xxs,
        borderRadius: radius.tile,
        backgroundColor: colors.surface,
    },
});
