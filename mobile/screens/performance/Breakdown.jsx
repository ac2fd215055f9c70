import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Bar, Icon, Panel, Row, Tabs, Text, Touchable } from "@/components/base";
import { TABLES, labelledRows, profitTone } from "@/components/history/describe";
import { useFormat } from "@/hooks/useFormat";
import { useGo } from "@/hooks/useGo";

function TableRow({ row: { label, profit, staked, roi, hitRate, won, lost }, currency, onPress }) {
    const { t } = useTranslation("performance");
    const format = useFormat();

    return (
        <Touchable onPress={onPress} style={styles.row}>
            <Row align="baseline">
                <Text variant="strong" style={styles.fill}>
                    {label}
                    {hitRate !== null && (
                        <Text variant="small" tone="muted">
                            {` · ${t("table.hits", { rate: format.percent(hitRate), total: format.number(won + lost) })}`}
                        </Text>
                    )}
                </Text>
                <Text variant="strong" tone={profitTone(profit)}>
                    {format.money(profit, currency, { signed: true })}
                </Text>
            </Row>
            <Bar value={hitRate} />
            <Row>
                <Text variant="caption" tone="muted" style={styles.fill}>
                    {t(roi === null ? "table.noStake" : "table.money", {
                        roi: format.percent(roi, { digits: 1 }),
                        staked: format.money(staked, currency),
                    })}
                </Text>
                <Icon name="chevron-right" size={16} tone="muted" />
            </Row>
        </Touchable>
    );
}

/** A report's three tables. Each row's bar is its hit rate, and a tap opens its slips. */
export default function Breakdown({ report, range, style }) {
    const { t } = useTranslation("performance");
    const format = useFormat();
    const go = useGo();
    const [table, setTable] = useState("market");
    const { currency } = report;
    const tabs = Object.keys(TABLES).map((key) => ({ key, label: t(`tables.${key}`) }));
    const rows = labelledRows(report, table, { t, format });
    if (rows.length === 0) return null;

    return (
        <View style={[styles.breakdown, style]}>
            <Tabs tabs={tabs} value={table} onChange={setTable} />
            <Panel>
                {rows.map((row) => (
                    <TableRow
                        key={row.key}
                        {...{ row, currency }}
                        onPress={() => go("PerformanceSlips", { ...range, currency, [table]: row.key })}
                    />
                ))}
            </Panel>
            <Text variant="caption" tone="muted" style={styles.footnote}>
                {t("table.footnote")}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    breakdown: { gap: spacing.md },
    row: { gap: spacing.xs + spacing.xxs, paddingVertical: spacing.xxs },
    fill: { flex: 1 },
    footnote: { paddingHorizontal: spacing.md },
});
