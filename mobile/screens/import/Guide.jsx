import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { Icon, Panel, Row, Text } from "@/components/base";

const POINTS = {
    columns: "table-column",
    multiples: "format-list-group",
    duplicates: "content-duplicate",
    community: "lock-outline",
};
const EXAMPLE_ROWS = ["header", "first", "second"];

function ExampleSheet() {
    const { t } = useTranslation("performance");
    const [header, ...rows] = EXAMPLE_ROWS.map((row) => t(`import.example.${row}`).split("|"));
    const cell = { numberOfLines: 1, maxFontSizeMultiplier: 1 };

    return (
        <View aria-hidden style={styles.sheet}>
            {header.map((heading, place) => (
                <View key={heading} style={[styles.column, place === 1 && styles.shrink]}>
                    <Text variant="tiny" tone="onPrimaryContainer" style={[styles.cell, styles.heading]} {...cell}>
                        {heading}
                    </Text>
                    {rows.map((cells) => (
                        <Text key={cells.join()} variant="caption" style={[styles.cell, styles.ruled]} {...cell}>
                            {cells[place]}
                        </Text>
                    ))}
                </View>
            ))}
        </View>
    );
}

/** What a file needs, before one is chosen. */
export default function Guide({ style }) {
    const { t } = useTranslation("performance");
    return (
        <View style={[styles.guide, style]}>
            <Panel highlight icon="file-table-outline" title={t("import.lead")}>
                <Text>{t("import.intro")}</Text>
                <ExampleSheet />
            </Panel>
            {Object.entries(POINTS).map(([point, icon]) => (
                <Row key={point} gap="md" align="flex-start" style={styles.point}>
                    <Icon name={icon} size={20} tone="primary" />
                    <Text tone="muted" style={styles.shrink}>
                        {t(`import.points.${point}`)}
                    </Text>
                </Row>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    guide: { gap: spacing.lg },
    sheet: { flexDirection: "row", overflow: "hidden", borderRadius: radius.tile, backgroundColor: colors.surface },
    column: { flexGrow: 1 },
    cell: { paddingVertical: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.xxs },
    heading: { backgroundColor: colors.primaryContainer },
    ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
    point: { paddingHorizontal: spacing.md },
    shrink: { flexShrink: 1 },
});
