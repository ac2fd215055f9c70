import { capitalised } from "@novanta/rules/text.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import { IconButton, Row, Text } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { addMonths, monthStart, weeksAround } from "@/utils/calendar";

/** A month between its arrows. `month` is its first day, and `renderDay(day)` draws each of its days. */
export default function MonthGrid({ month, onMonth, renderDay, style }) {
    const { t } = useTranslation("live");
    const format = useFormat();
    const weeks = weeksAround(month);

    return (
        <View style={[styles.month, style]}>
            <Row spread>
                <IconButton
                    icon="chevron-left"
                    variant="plain"
                    label={t("calendar.previous")}
                    onPress={() => onMonth(addMonths(month, -1))}
                />
                <Text variant="subheading" aria-live="polite">
                    {capitalised(format.date(month, "month"))}
                </Text>
                <IconButton
                    icon="chevron-right"
                    variant="plain"
                    label={t("calendar.next")}
                    onPress={() => onMonth(addMonths(month, 1))}
                />
            </Row>
            <View style={styles.grid}>
                <View aria-hidden style={styles.week}>
                    {weeks[0].map((day) => (
                        <Text key={day} variant="tiny" tone="muted" align="center" style={styles.weekday}>
                            {capitalised(format.date(day, "weekday"))}
                        </Text>
                    ))}
                </View>
                {weeks.map((week) => (
                    <View key={week[0]} style={styles.week}>
                        {week.map((day) => (
                            <View key={day} style={styles.slot}>
                                {monthStart(day) === month && renderDay(day)}
                            </View>
                        ))}
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    month: { gap: spacing.xs },
    grid: { marginHorizontal: -spacing.sm },
    week: { flexDirection: "row" },
    weekday: { flex: 1, paddingBottom: spacing.sm },
    slot: { flex: 1, minHeight: sizes.target + spacing.xxs },
});
