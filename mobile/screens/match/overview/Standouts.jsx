import { PLAYER_METRICS } from "@novanta/rules/stats/player-metrics.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import Rating from "@/components/analysis/Rating";
import { Button, Panel, Text, Touchable } from "@/components/base";
import Monogram from "@/components/entities/Monogram";
import { useFigures } from "@/hooks/useFigures";
import { useGo } from "@/hooks/useGo";

export default function Standouts({ match, style }) {
    const { t } = useTranslation("match");
    const { label, help, explain } = useFigures();
    const go = useGo();
    const groups = ["bestPlayers", "worstPlayers"].filter((group) => match[group].length > 0);
    if (groups.length === 0) return null;

    const explainRatings = () => explain(label(PLAYER_METRICS.rating), [help(PLAYER_METRICS.rating)]);
    return (
        <Panel style={style}>
            {groups.map((group) => (
                <View key={group}>
                    <Text role="heading" aria-level={2} variant="strong">
                        {t(`overview.${group}`)}
                    </Text>
                    {match[group].map(({ id, name, side, rating }) => (
                        <Touchable key={id} onPress={() => go("Player", { playerId: id })} style={styles.player}>
                            <Monogram id={match[side].id} name={match[side].name} size={28} />
                            <View style={styles.names}>
                                <Text variant="label">{name}</Text>
                                <Text variant="caption" tone="muted">
                                    {match[side].name}
                                </Text>
                            </View>
                            <Rating value={rating} />
                        </Touchable>
                    ))}
                </View>
            ))}
            <Button compact variant="text" label={t("overview.aboutRatings")} onPress={explainRatings} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    player: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.target,
        paddingVertical: spacing.xs,
    },
    names: { flex: 1 },
});
