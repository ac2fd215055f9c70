import { leaderboardMetric } from "@novanta/rules/stats/leaderboards.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, spacing } from "@/assets/themes/theme";
import PagedList from "@/components/analysis/PagedList";
import { EmptyState, PanelSlice, Text } from "@/components/base";
import RankRow from "@/components/leaderboard/RankRow";
import { useFigures } from "@/hooks/useFigures";
import { useGo } from "@/hooks/useGo";

export default function Ranking({ query, oneLeague, style }) {
    const { t } = useTranslation("analysis");
    const { help, value, sample } = useFigures();
    const go = useGo();
    const { of, market, by, minSample, items } = query.data;
    const metric = leaderboardMetric(of, market);

    if (items.length === 0) {
        return <EmptyState icon="podium" title={t("leaderboards.none")} message={t("leaderboards.noneHint")} />;
    }

    function formatNote(row) {
        const sampleText = metric.kind === "pct" ? sample(metric, row) : t("matches", { count: row.sample });
        const nonBreakingSample = sampleText.replaceAll(" ", "\u00A0");
        return [row.team?.name ?? (!oneLeague && row.league.name), nonBreakingSample].filter(Boolean).join(" · ");
    }

    const renderRow = ({ item: row, index }) => (
        <PanelSlice first={index === 0} last={index === items.length - 1}>
            <RankRow
                rank={row.rank}
                name={row.name}
                club={row.team ?? row}
                note={formatNote(row)}
                value={value(metric, row.value, by === "total" ? 0 : 2)}
                share={row.value / (items[0].value || 1)}
                onPress={() => (of === "teams" ? go("Team", { teamId: row.id }) : go("Player", { playerId: row.id }))}
                style={index > 0 && styles.divided}
            />
        </PanelSlice>
    );

    return (
        <PagedList
            query={query}
            renderItem={renderRow}
            keyExtractor={({ id, league }) => `${league.id} ${id}`}
            ListHeaderComponent={
                <Text variant="small" tone="muted" style={styles.help}>
                    {`${help(metric)} ${t("leaderboards.sample", { count: minSample })}`}
                </Text>
            }
            style={style}
        />
    );
}

const styles = StyleSheet.create({
    help: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
    divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
