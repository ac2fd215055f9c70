import { getSignalLevel } from "@novanta/rules/stats/signal-levels.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/assets/themes/theme";

const BAR_HEIGHTS = [6, 10, 14];
const FILLED_BAR_COUNTS = { weak: 1, moderate: 2, strong: 3 };

/** Three ascending bars, filled according to the level of `signal`. */
export default function SignalMeter({ signal, style }) {
    const { t } = useTranslation("analysis");
    const level = getSignalLevel(signal);

    return (
        <View accessible role="img" aria-label={t(`signals.levels.${level}`)} style={[styles.meter, style]}>
            {BAR_HEIGHTS.map((height, index) => (
                <View
                    key={height}
                    style={[styles.bar, { height }, index < FILLED_BAR_COUNTS[level] && styles.filled]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    meter: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xxs },
    bar: { width: 4, borderRadius: 2, backgroundColor: colors.border },
    filled: { backgroundColor: colors.primary },
});
