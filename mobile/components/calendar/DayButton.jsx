import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { alpha, colors, radius } from "@/assets/themes/theme";
import { Touchable } from "@/components/base";
import { useClock } from "@/context/clock";
import { useFormat } from "@/hooks/useFormat";
import { haptics } from "@/utils/haptics";

/** A day of the strip or of the month, which tells a screen reader what its marks show. */
export default function DayButton({ day, selected, matchCount, hasSlips, onChoose, children, style }) {
    const { t } = useTranslation("live");
    const format = useFormat();
    const isToday = day === useClock().today;
    const description = [
        `${format.weekday(day)} ${format.date(day, "dayAndMonth")}`,
        matchCount > 0 && t("matches", { count: matchCount }),
        hasSlips && t("filters.onSlips"),
    ];

    function choose() {
        haptics.select();
        onChoose(day);
    }

    return (
        <Touchable
            aria-label={description.filter(Boolean).join(", ")}
            selected={selected}
            onPress={choose}
            style={[styles.day, style, isToday && styles.today, selected && styles.selected]}
        >
            {children}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    day: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: "transparent",
    },
    today: { borderColor: alpha(colors.primary, 0.6) },
    selected: { backgroundColor: colors.primary },
});
