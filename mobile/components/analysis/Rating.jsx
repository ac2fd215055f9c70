import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { Text } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";

function fillOf(rating) {
    if (rating >= 7) return colors.won;
    return rating >= 6 ? colors.muted : colors.lost;
}

/** A player's mark out of ten, if he has one. */
export default function Rating({ value, small = false, style }) {
    const format = useFormat();
    if (value == null) return null;
    const shown = Math.round(value * 10) / 10;
    return (
        <View style={[styles.mark, !small && styles.large, { backgroundColor: fillOf(shown) }, style]}>
            <Text variant={small ? "tiny" : "badge"} tone="surface" allowFontScaling={!small}>
                {format.number(shown, 1)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { alignItems: "center", paddingHorizontal: spacing.xs, borderRadius: radius.sm },
    large: { minWidth: 34, paddingVertical: spacing.xs },
});
