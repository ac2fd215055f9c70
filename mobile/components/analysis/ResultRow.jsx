import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/assets/themes/theme";
import { Row, Text, Touchable } from "@/components/base";
import Monogram from "@/components/entities/Monogram";
import { useFormat } from "@/hooks/useFormat";
import { localDay } from "@/utils/format";

/** A past match, which a tap opens over the present screen, even another match. `children` end the row. */
export default function ResultRow({ result: { matchId, kickoff, home, away, score }, children, style }) {
    const navigation = useNavigation();
    const format = useFormat();

    return (
        <Touchable onPress={() => navigation.push("Match", { matchId })} style={[styles.row, style]}>
            <View style={styles.date}>
                <Text variant="monoSmall" tone="muted">
                    {format.date(kickoff)}
                </Text>
                <Text variant="caption" tone="muted">
                    {localDay(kickoff).slice(0, 4)}
                </Text>
            </View>
            <View style={styles.teams}>
                {[home, away].map(({ id, name }, index) => {
                    const tone = score[index] < score[1 - index] ? "muted" : "text";
                    return (
                        <Row key={id}>
                            <Monogram id={id} name={name} size={22} />
                            <Text
                                variant={tone === "muted" ? "body" : "strong"}
                                tone={tone}
                                numberOfLines={1}
                                style={styles.name}
                            >
                                {name}
                            </Text>
                            <Text variant="figure" tone={tone}>
                                {score[index]}
                            </Text>
                        </Row>
                    );
                })}
            </View>
            {children}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingTop: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.hairline,
    },
    date: { minWidth: 50 },
    teams: { flex: 1, gap: spacing.xxs },
    name: { flex: 1 },
});
