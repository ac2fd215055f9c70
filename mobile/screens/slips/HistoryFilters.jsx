import { SLIP_TYPES } from "@novanta/rules/slips/input.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Chip, Text } from "@/components/base";
import { TABLES, labelledRows } from "@/components/history/describe";
import Sheet from "@/components/modals/Sheet";
import { useFormat } from "@/hooks/useFormat";

export const SHEET_FIELDS = ["type", ...Object.keys(TABLES)];

/** The filters that have no room above the list. It offers the markets, odds and leagues found in `reports`. */
export default function HistoryFilters({ filter, reports, count, onToggle, ...sheet }) {
    const { t } = useTranslation("performance");
    const format = useFormat();

    function choicesOf(field) {
        if (field === "type") return SLIP_TYPES.map((type) => [type, t(`slips:types.${type}`)]);
        const rows = reports.flatMap((report) => labelledRows(report, field, { t, format }));
        return [...new Map(rows.map(({ key, label }) => [key, label]))];
    }
    const groups = SHEET_FIELDS.map((field) => [field, choicesOf(field)]).filter(([, choices]) => choices.length > 0);
    const label = count === undefined ? t("actions.done") : t("search.show", { count });

    return (
        <Sheet title={t("search.filters")} footer={<Button label={label} onPress={sheet.onClose} />} {...sheet}>
            {groups.map(([field, choices]) => (
                <View key={field}>
                    <Text role="heading" aria-level={2} variant="label" tone="muted">
                        {t(`tables.${field}`)}
                    </Text>
                    <View style={styles.choices}>
                        {choices.map(([key, name]) => (
                            <Chip
                                key={key}
                                label={name}
                                selected={filter[field] === key}
                                onPress={() => onToggle(field, key)}
                            />
                        ))}
                    </View>
                </View>
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({ choices: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm } });
