import { StyleSheet, View } from "react-native";
import { alpha, colors, radius } from "@/assets/themes/theme";

/**
 * A 10 pt bar from 0 to `max`. With a `baseline`, the difference from it is a segment of its own: green above,
 * red below. `mirrored` grows from the right. It only illustrates, so write the number beside it.
 */
export default function Bar({ value, max = 100, baseline, tone = "primary", mirrored = false, style }) {
    const share = (amount) => (max > 0 ? Math.min(Math.max((amount ?? 0) / max, 0), 1) * 100 : 0);
    const compared = baseline != null && value != null;
    const common = compared ? Math.min(share(value), share(baseline)) : share(value);
    const difference = Math.abs(share(value) - share(baseline));

    return (
        <View aria-hidden style={[styles.track, mirrored && styles.mirrored, style]}>
            <View
                style={[
                    !compared && styles.rounded,
                    { width: `${common}%`, backgroundColor: alpha(colors[tone], compared ? 0.55 : 1) },
                ]}
            />
            {compared && (
                <View
                    style={{
                        width: `${difference}%`,
                        backgroundColor: value >= baseline ? colors.won : alpha(colors.lost, 0.7),
                    }}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        height: 10,
        borderRadius: radius.pill,
        backgroundColor: colors.glassStrong,
        overflow: "hidden",
    },
    mirrored: { flexDirection: "row-reverse" },
    rounded: { borderRadius: radius.pill },
});
