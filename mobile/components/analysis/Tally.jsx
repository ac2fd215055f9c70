import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { Row, Text } from "@/components/base";

const ALIGNS = ["left", "center", "right"];

/** Three counts, such as wins, draws and defeats, over one bar that they share. `parts` are `{ count, label, tone }`. */
export default function Tally({ parts, style }) {
    return (
        <View style={[styles.tally, style]}>
            <Row>
                {parts.map(({ count, label, tone }, index) => (
                    <View key={tone} accessible style={styles.part}>
                        <Text variant="heading" align={ALIGNS[index]}>
                            {count}
                        </Text>
                        <Text variant="small" tone="muted" align={ALIGNS[index]} numberOfLines={1}>
                            {label}
                        </Text>
                    </View>
                ))}
            </Row>
            <Row aria-hidden gap="xs">
                {parts.map(
                    ({ count, tone }) =>
                        count > 0 && (
                            <View key={tone} style={[styles.share, { flex: count, backgroundColor: colors[tone] }]} />
                        ),
                )}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    tally: { gap: spacing.xs, paddingBottom: spacing.xs },
    part: { flex: 1 },
    share: { height: 10, borderRadius: radius.pill },
});
