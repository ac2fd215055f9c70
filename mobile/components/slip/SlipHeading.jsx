import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Row, Text } from "@/components/base";
import { useCompactLayout } from "@/hooks/useCompactLayout";
import { useFormat } from "@/hooks/useFormat";
import { slipTitle } from "./describe";
import ProgressRing from "./ProgressRing";
import StatusBadge from "./StatusBadge";

function formatTerms(slip, { t, format }) {
    if (slip.stake == null) return t("card.selections", { count: slip.selections.length });
    const stake = format.money(slip.stake, slip.currency);
    const terms = t(slip.freeBet ? "card.freeTerms" : "card.terms", { stake, odds: format.odds(slip.totalOdds) });
    return slip.settledAt ? `${format.date(slip.settledAt)} · ${terms}` : terms;
}

function getHeadlineFigure(slip, format) {
    const { stake, status, type, currency, profit } = slip;
    if (stake == null) return { value: format.odds(slip.totalOdds), labelKey: "odds", tone: "primary" };
    if (status === "open") {
        const labelKey = type === "system" ? "atBest" : "potential";
        return { value: format.money(slip.potentialReturn, currency), labelKey, tone: "primary" };
    }
    const value = format.money(slip.returnAmount, currency);
    return { value, labelKey: "returned", tone: profit > 0 ? "won" : "muted" };
}

/**
 * A slip's progress, type, status and return. Shows the total odds instead of the return when `slip.stake` is null.
 * In the compact layout the return has a row of its own.
 */
export default function SlipHeading({ slip, title, badge = <StatusBadge slip={slip} />, note, style }) {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const isCompact = useCompactLayout() && slip.stake != null;
    const figure = getHeadlineFigure(slip, format);

    const titleRow = (
        <Row wrap gap="xs" spread={isCompact}>
            <Text variant="subheading" style={styles.title}>
                {title ?? slipTitle(slip, t)}
            </Text>
            {badge}
        </Row>
    );
    const terms = (
        <Text variant="small" tone="muted">
            {note ?? formatTerms(slip, { t, format })}
        </Text>
    );
    const figureValue = (
        <Text
            variant={figure.value.length > 9 ? "strong" : "figure"}
            tone={figure.tone}
            align="right"
            style={styles.figure}
        >
            {figure.value}
        </Text>
    );

    if (isCompact) {
        return (
            <View style={[styles.compact, style]}>
                <Row>
                    <ProgressRing slip={slip} style={styles.ring} />
                    <View style={styles.lines}>
                        {titleRow}
                        {terms}
                    </View>
                </Row>
                <Row spread>
                    <Text variant="small" tone="muted">
                        {t(`card.fullLabels.${figure.labelKey}`)}
                    </Text>
                    {figureValue}
                </Row>
            </View>
        );
    }

    return (
        <Row style={style}>
            <ProgressRing slip={slip} style={styles.ring} />
            <View style={styles.lines}>
                <Row align="flex-end">
                    <View style={styles.fill}>{titleRow}</View>
                    {figureValue}
                </Row>
                <Row align="flex-start">
                    <View style={styles.fill}>{terms}</View>
                    <Text variant="small" tone="muted">
                        {t(`card.${figure.labelKey}`)}
                    </Text>
                </Row>
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    compact: { gap: spacing.xs },
    ring: { marginRight: spacing.xxs },
    fill: { flex: 1 },
    lines: { flex: 1, gap: spacing.xxs },
    title: { flexShrink: 1, marginRight: spacing.xxs },
    figure: { maxWidth: "55%" },
});
