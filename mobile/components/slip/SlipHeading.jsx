import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Row, Text } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { slipTitle } from "./describe";
import ProgressRing from "./ProgressRing";
import StatusBadge from "./StatusBadge";

function termsOf(slip, { t, format }) {
    if (slip.stake == null) return t("card.selections", { count: slip.selections.length });
    const stake = format.money(slip.stake, slip.currency);
    const terms = t(slip.freeBet ? "card.freeTerms" : "card.terms", { stake, odds: format.odds(slip.totalOdds) });
    return slip.settledAt ? `${format.date(slip.settledAt)} · ${terms}` : terms;
}

function figureOf(slip, { t, format }) {
    const { stake, status, type, currency, profit } = slip;
    if (stake == null) return { value: format.odds(slip.totalOdds), label: t("card.odds"), tone: "primary" };
    if (status === "open") {
        const label = t(type === "system" ? "card.atBest" : "card.potential");
        return { value: format.money(slip.potentialReturn, currency), label, tone: "primary" };
    }
    const value = format.money(slip.returnAmount, currency);
    return { value, label: t("card.returned"), tone: profit > 0 ? "won" : "muted" };
}

/** The ring, the kind of slip with its status, and what it pays. A slip with no `stake` shows its odds instead. */
export default function SlipHeading({ slip, title, badge = <StatusBadge slip={slip} />, note, style }) {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const figure = figureOf(slip, { t, format });

    return (
        <Row style={style}>
            <ProgressRing slip={slip} style={styles.ring} />
            <View style={styles.lines}>
                <Row align="flex-end">
                    <Row wrap gap="xs" style={styles.fill}>
                        <Text variant="subheading" style={styles.title}>
                            {title ?? slipTitle(slip, t)}
                        </Text>
                        {badge}
                    </Row>
                    <Text
                        variant={figure.value.length > 9 ? "strong" : "figure"}
                        tone={figure.tone}
                        align="right"
                        style={styles.figure}
                    >
                        {figure.value}
                    </Text>
                </Row>
                <Row align="flex-start">
                    <Text variant="small" tone="muted" style={styles.fill}>
                        {note ?? termsOf(slip, { t, format })}
                    </Text>
                    <Text variant="small" tone="muted">
                        {figure.label}
                    </Text>
                </Row>
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    ring: { marginRight: spacing.xxs },
    fill: { flex: 1 },
    lines: { flex: 1, gap: spacing.xxs },
    title: { flexShrink: 1, marginRight: spacing.xxs },
    figure: { maxWidth: "55%" },
});
