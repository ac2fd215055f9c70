import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import Rating from "@/components/analysis/Rating";
import { Text, Touchable } from "@/components/base";
import { useGo } from "@/hooks/useGo";
import IncidentMark from "../IncidentMark";
import { surnameOf } from "../words";
import Shirt from "./Shirt";

function Pin({ type, count = 1, style }) {
    return (
        <View style={[styles.pin, style]}>
            <IncidentMark type={type} size={13} />
            {count > 1 && (
                <Text variant="tiny" allowFontScaling={false}>
                    {count}
                </Text>
            )}
        </View>
    );
}

export default function PitchPlayer({ player, style }) {
    const go = useGo();
    const { id, name, rating, goals, ownGoals, card, wentOff } = player;

    return (
        <Touchable onPress={() => go("Player", { playerId: id })} style={[styles.player, style]}>
            <Text variant="tiny" align="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {surnameOf(name)}
            </Text>
            <View style={styles.token}>
                <Shirt player={player} />
                <Rating small value={rating} style={styles.rating} />
                {goals + ownGoals > 0 && (
                    <Pin type={goals > 0 ? "goal" : "own_goal"} count={goals || ownGoals} style={styles.goals} />
                )}
                {card && <Pin type={card} style={styles.card} />}
                {wentOff && <Pin type="went_off" style={styles.change} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    // The name is drawn below, but a screen reader meets it first.
    player: { flex: 1, maxWidth: 104, flexDirection: "column-reverse", gap: spacing.xs, paddingHorizontal: 1 },
    token: { alignSelf: "center" },
    pin: {
        position: "absolute",
        flexDirection: "row",
        alignItems: "center",
        padding: spacing.xxs,
        borderRadius: radius.pill,
        backgroundColor: colors.surface,
    },
    rating: { position: "absolute", top: -7, right: -9 },
    goals: { bottom: -3, right: -9 },
    card: { bottom: -3, left: -8 },
    change: { top: -5, left: -8 },
});
