import { PLAYER_METRICS } from "@novanta/rules/stats/player-metrics.js";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import Rating from "@/components/analysis/Rating";
import { Button, Panel, Row, Text, Touchable } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useGo } from "@/hooks/useGo";
import { surnameOf } from "../words";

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
                <Fragment key={group}>
                    <Text role="heading" aria-level={2} variant="strong">
                        {t(`overview.${group}`)}
                    </Text>
                    <Row align="stretch">
                        {match[group].map(({ id, name, side, rating }) => (
                            <Touchable key={id} onPress={() => go("Player", { playerId: id })} style={styles.player}>
                                <Rating value={rating} style={styles.rating} />
                                <Text variant="label" align="center" numberOfLines={1}>
                                    {surnameOf(name)}
                                </Text>
                                <Text variant="caption" tone="muted" align="center" numberOfLines={1}>
                                    {match[side].name}
                                </Text>
                            </Touchable>
                        ))}
                    </Row>
                </Fragment>
            ))}
            <Button compact variant="text" label={t("overview.aboutRatings")} onPress={explainRatings} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    player: {
        flex: 1,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.xs,
        borderRadius: radius.tile,
        backgroundColor: colors.surface,
    },
    rating: { alignSelf: "center", marginBottom: spacing.sm },
});
