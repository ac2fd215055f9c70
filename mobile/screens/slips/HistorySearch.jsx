import { SETTLED_STATUSES } from "@novanta/rules/performance/history.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Chip, ChipRow, IconButton, Row, SearchField } from "@/components/base";
import RangeChip from "@/components/history/RangeChip";
import HistoryFilters, { SHEET_FIELDS } from "./HistoryFilters";

/** The search and the filters over the Settled list. `onChange` gets the fields that changed. */
export default function HistorySearch({ filter, reports, count, onChange, style }) {
    const { t } = useTranslation("performance");
    const [filtering, setFiltering] = useState(false);
    const toggle = (field, value) => onChange({ [field]: filter[field] === value ? undefined : value });
    const inSheet = SHEET_FIELDS.filter((field) => filter[field]).length;

    return (
        <View style={[styles.search, style]}>
            <Row>
                <SearchField
                    label={t("search.label")}
                    value={filter.q ?? ""}
                    onChangeText={(q) => onChange({ q })}
                    style={styles.field}
                />
                <IconButton
                    icon="tune-variant"
                    variant={inSheet > 0 ? "filled" : "glass"}
                    label={inSheet > 0 ? t("search.filtersOn", { count: inSheet }) : t("search.filters")}
                    onPress={() => setFiltering(true)}
                />
            </Row>
            <ChipRow>
                <RangeChip range={filter.from ? filter : null} onChoose={onChange} />
                {SETTLED_STATUSES.map((status) => (
                    <Chip
                        key={status}
                        label={t(`statuses.${status}`)}
                        selected={filter.status === status}
                        onPress={() => toggle("status", status)}
                    />
                ))}
            </ChipRow>
            <HistoryFilters
                visible={filtering}
                onClose={() => setFiltering(false)}
                onToggle={toggle}
                {...{ filter, reports, count }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    search: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
    field: { flex: 1 },
});
