import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { EmptyState, Text } from "@/components/base";
import { TABLES, labelledRows, rangeText } from "@/components/history/describe";
import FigureTiles from "@/components/history/FigureTiles";
import Page from "@/components/navigation/Page";
import { useClock } from "@/context/clock";
import { useFormat } from "@/hooks/useFormat";
import { usePerformance } from "@/hooks/usePerformance";
import { historyQuery } from "@/interfaces/routes/performance";
import SlipList from "@/screens/slips/SlipList";

/** The slips behind a row of Performance. The params are its `currency` and range, and its `market`, `band` or `league`. */
export default function PerformanceSlipsScreen({ route: { params: filter = {} } }) {
    const { t } = useTranslation("performance");
    const format = useFormat();
    const { today } = useClock();
    const query = useInfiniteQuery(historyQuery(filter));
    const report = usePerformance(filter).data?.currencies.find(({ currency }) => currency === filter.currency);
    const table = Object.keys(TABLES).find((name) => filter[name]);
    const row = report && table && labelledRows(report, table, { t, format }).find(({ key }) => key === filter[table]);
    const scope = [
        t("slips", { count: query.data?.pages[0].count }),
        filter.from && rangeText(filter, { format, today }),
    ];

    const header = row ? (
        <View style={styles.header}>
            <FigureTiles figures={row} currency={filter.currency} />
            <Text variant="label" tone="muted">
                {scope.filter(Boolean).join(" · ")}
            </Text>
        </View>
    ) : null;

    return (
        <Page title={row?.label ?? t("tabs.Slips")} scroll={false}>
            <SlipList
                {...{ query, header }}
                empty={<EmptyState icon="receipt-text-outline" title={t("search.none")} />}
            />
        </Page>
    );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, marginBottom: spacing.md } });
