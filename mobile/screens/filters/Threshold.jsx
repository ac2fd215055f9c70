import { FILTER_RANGES } from "@novanta/rules/stats/filters.js";
import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "@/assets/themes/theme";
import { IconButton, Row, Text } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";

export default function Threshold({ metricKey, amount, onChange, onRemove, style }) {
    const { t } = useTranslation("analysis");
    const { label, value } = useFigures();
    const { min, max, step } = FILTER_RANGES[metricKey];
    const metric = teamMetric(metricKey);
    const name = label(metric);
    // Tenths do not add up exactly, and 2.8000000000000003 would shut out a fixture at 2.8.
    const change = (next) => onChange(Number(Math.min(Math.max(next, min), max).toFixed(1)));

    return (
        <View style={[styles.threshold, style]}>
            <Row gap="xs">
                <Text variant="strong" style={styles.name}>
                    {name}
                </Text>
                <Text variant="figure" tone="primary">{`≥ ${value(metric, amount)}`}</Text>
                <IconButton
                    icon="close"
                    variant="plain"
                    tone="muted"
                    label={t("filters.remove", { name })}
                    onPress={onRemove}
                />
            </Row>
            <Row gap="xs">
                <IconButton
                    icon="minus"
                    variant="plain"
                    label={t("filters.lower", { name })}
                    disabled={amount <= min}
                    onPress={() => change(amount - step)}
                />
                <Slider
                    accessibilityLabel={name}
                    accessibilityValue={{ text: value(metric, amount) }}
                    aria-valuetext={value(metric, amount)}
                    aria-valuenow={Math.round((100 * (amount - min)) / (max - min))}
                    value={amount}
                    minimumValue={min}
                    maximumValue={max}
                    step={step}
                    onValueChange={change}
                    tapToSeek
                    minimumTrackTintColor={colors.primary}
                    maximumTrackTintColor={colors.outlineVariant}
                    thumbTintColor={colors.onPrimaryContainer}
                    style={styles.slider}
                />
                <IconButton
                    icon="plus"
                    variant="plain"
                    label={t("filters.raise", { name })}
                    disabled={amount >= max}
                    onPress={() => change(amount + step)}
                />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    threshold: { borderRadius: radius.tile, backgroundColor: colors.surface },
    name: { flex: 1, paddingLeft: spacing.md },
    slider: { flex: 1, height: sizes.target },
});
