import { StyleSheet } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import { Bar, Icon, Row, Text, Touchable } from "@/components/base";
import { SIDE_TONES } from "@/utils/sides";

/** The two sides' numbers over bars that grow from the middle. `values` is `[home, away]`, worded by `write`. */
export default function VersusRow({ label, values: [home, away], write, max, addable = false, onPress, style }) {
    return (
        <Touchable onPress={onPress} style={[styles.row, style]}>
            <Row>
                <Text variant={home < away ? "body" : "strong"} style={styles.value}>
                    {write(home)}
                </Text>
                <Row gap="xs" style={styles.middle}>
                    <Text variant="small" tone="muted" align="center" style={styles.label}>
                        {label}
                    </Text>
                    {addable && <Icon name="plus-circle-outline" size={15} tone="primary" />}
                </Row>
                <Text variant={away < home ? "body" : "strong"} align="right" style={styles.value}>
                    {write(away)}
                </Text>
            </Row>
            <Row gap="xs">
                <Bar mirrored value={home} max={max} tone={SIDE_TONES.home} style={styles.bar} />
                <Bar value={away} max={max} tone={SIDE_TONES.away} style={styles.bar} />
            </Row>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.target, justifyContent: "center", gap: spacing.xs },
    value: { minWidth: 42 },
    middle: { flex: 1, justifyContent: "center" },
    label: { flexShrink: 1 },
    bar: { flex: 1 },
});
