import { StyleSheet, View } from "react-native";
import { medalColors, radius, spacing } from "@/assets/themes/theme";
import { Bar, Text, Touchable } from "@/components/base";
import Monogram from "@/components/entities/Monogram";

/** A place in a ranking, with a medal for the first three. `share` is its value as a part of the leader's. */
export default function RankRow({ rank, name, club, note, value, share, onPress, style }) {
    const medal = medalColors[rank - 1];
    return (
        <Touchable onPress={onPress} style={[styles.row, style]}>
            <View style={[styles.rank, { backgroundColor: medal }]}>
                <Text variant="monoSmall" tone={medal ? "surface" : "muted"} allowFontScaling={false}>
                    {rank}
                </Text>
            </View>
            <Monogram id={club.id} name={club.name} size={28} />
            <View style={styles.names}>
                <Text variant="strong" numberOfLines={2}>
                    {name}
                </Text>
                <Text variant="caption" tone="muted">
                    {note}
                </Text>
            </View>
            <View style={styles.figure}>
                <Text variant="figure" tone={medal ? "primary" : "text"} align="right">
                    {value}
                </Text>
                <Bar mirrored value={share} max={1} style={styles.bar} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm + spacing.xxs },
    rank: { width: 26, height: 26, alignItems: "center", justifyContent: "center", borderRadius: radius.sm },
    names: { flex: 1 },
    figure: { minWidth: 54, gap: spacing.xs },
    bar: { height: 4 },
});
