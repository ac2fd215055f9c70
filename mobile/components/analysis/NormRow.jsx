import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import { Badge, Bar, Row, Text, Touchable } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { barScale } from "@/utils/barScale";

/** A metric's `amount` beside its `norm`. `verdict` holds a Badge's props, and a tap shows the `explanation`. */
export default function NormRow({ metric, amount, norm, digits, note, verdict, explanation, style }) {
    const { label, help, value, explain } = useFigures();

    return (
        <Touchable onPress={() => explain(label(metric), [help(metric), ...explanation])} style={[styles.row, style]}>
            <Row>
                <View style={styles.names}>
                    <Text variant="strong">{label(metric)}</Text>
                    <Text variant="small" tone="muted">
                        {note}
                    </Text>
                </View>
                <Text variant="strong">{value(metric, amount, digits)}</Text>
                {verdict && (
                    <View>
                        <Badge {...verdict} style={[styles.verdict, verdict.tone === "muted" && styles.quiet]} />
                    </View>
                )}
            </Row>
            <Bar value={amount} baseline={norm} max={barScale(metric, [amount, norm])} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.target, justifyContent: "center", gap: spacing.xs },
    names: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
    verdict: { minWidth: 66, justifyContent: "center" },
    quiet: { backgroundColor: "transparent" },
});
