import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { ListRow, Panel } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { useGo } from "@/hooks/useGo";

/** The profit of the whole history in each currency. It opens Performance on the same figures. */
export default function PerformanceLink({ reports, style }) {
    const { t } = useTranslation("performance");
    const format = useFormat();
    const go = useGo();
    const profit = reports
        .map(({ total, currency }) => format.money(total.profit, currency, { signed: true }))
        .join(" · ");
    const count = reports.reduce((sum, { total }) => sum + total.slips, 0);

    return (
        <Panel highlight style={[styles.panel, style]}>
            <ListRow
                icon="chart-line"
                title={t("title")}
                subtitle={count > 0 ? t("link.profit", { profit, count }) : t("link.hint")}
                onPress={() => go("Performance", { period: "all" })}
            />
        </Panel>
    );
}

const styles = StyleSheet.create({ panel: { marginBottom: spacing.md, paddingVertical: spacing.xs } });
