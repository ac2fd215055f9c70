import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/assets/themes/theme";
import { Row, Text } from "@/components/base";

const MINUTES = ["1–15", "16–30", "31–45", "46–60", "61–75", "76–90"];
const FILLS = { for: colors.primary, against: colors.lost };
const SIDES = Object.keys(FILLS);
const TALLEST = 72;

/** Goals scored and conceded in each quarter of an hour. `bands` is `{ for, against }`, six counts each. */
export default function GoalBands({ bands, language, style }) {
    const { t } = useTranslation("assistant", { lng: language });
    const most = Math.max(1, ...bands.for, ...bands.against);

    return (
        <View style={[styles.chart, style]}>
            <Row aria-hidden gap="md" style={styles.legend}>
                {SIDES.map((side) => (
                    <Row key={side} gap="xs">
                        <View style={[styles.key, { backgroundColor: FILLS[side] }]} />
                        <Text variant="small" tone="muted">
                            {t(`bands.${side}`)}
                        </Text>
                    </Row>
                ))}
            </Row>
            <Row gap="xxs" align="flex-end">
                {MINUTES.map((minutes, band) => (
                    <View
                        key={minutes}
                        accessible
                        role="img"
                        aria-label={t("bands.band", {
                            minutes,
                            scored: bands.for[band],
                            conceded: bands.against[band],
                        })}
                        style={styles.band}
                    >
                        <Row gap="xxs" align="flex-end">
                            {SIDES.map((side) => (
                                <View key={side} style={styles.column}>
                                    <Text variant="tiny" allowFontScaling={false}>
                                        {bands[side][band]}
                                    </Text>
                                    <View
                                        style={[
                                            styles.bar,
                                            {
                                                height: (TALLEST * bands[side][band]) / most,
                                                backgroundColor: FILLS[side],
                                            },
                                        ]}
                                    />
                                </View>
                            ))}
                        </Row>
                        <Text variant="tiny" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
                            {minutes}
                        </Text>
                    </View>
                ))}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { gap: spacing.xs },
    legend: { justifyContent: "flex-end" },
    key: { width: 9, height: 9, borderRadius: 2 },
    band: { flex: 1, alignItems: "center", gap: spacing.xs },
    column: { alignItems: "center" },
    bar: { width: 15, minHeight: 2, borderRadius: 4 },
});
