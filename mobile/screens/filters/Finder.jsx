import { FILTER_RANGES, MAX_FILTER_DAYS } from "@novanta/rules/stats/filters.js";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import PagedList from "@/components/analysis/PagedList";
import { Chip, ChipRow, Choices, EmptyState, QueryView, Text } from "@/components/base";
import LeagueFilter from "@/components/match/LeagueFilter";
import Page from "@/components/navigation/Page";
import { useClock } from "@/context/clock";
import { useDebounced } from "@/hooks/useDebounced";
import { filteredQuery } from "@/interfaces/routes/analysis";
import CountBar from "./CountBar";
import FoundFixture from "./FoundFixture";
import Thresholds from "./Thresholds";
import { usePresets } from "./usePresets";

const SPANS = [1, 3, MAX_FILTER_DAYS];

export default function Finder() {
    const { t } = useTranslation("analysis");
    const { today } = useClock();
    const [thresholds, setThresholds] = useState({ over_2_5: FILTER_RANGES.over_2_5.start });
    const [days, setDays] = useState(SPANS[0]);
    const [league, setLeague] = useState([]);
    const presets = usePresets(thresholds);
    const query = useInfiniteQuery(filteredQuery({ thresholds: useDebounced(thresholds), date: today, days, league }));

    const scope = (
        <View>
            <ChipRow>
                <LeagueFilter leagueIds={league} leagues={query.data?.leagues} onChange={setLeague} />
                <Choices
                    options={SPANS}
                    value={days}
                    labelOf={(count) => t("filters.days", { count })}
                    onChange={setDays}
                />
            </ChipRow>
            {presets.all.length > 0 && (
                <ChipRow>
                    {presets.all.map((preset) => (
                        <Chip
                            key={preset.id}
                            icon="bookmark"
                            label={preset.name}
                            selected={preset === presets.current}
                            onPress={() => setThresholds(preset.thresholds)}
                            style={styles.preset}
                        />
                    ))}
                </ChipRow>
            )}
        </View>
    );

    const controls = (
        <View style={styles.controls}>
            <Thresholds thresholds={thresholds} onChange={setThresholds} />
            <QueryView query={query}>
                {({ count }) =>
                    count > 0 ? (
                        <Text variant="small" tone="muted" style={styles.method}>
                            {t("filters.method")}
                        </Text>
                    ) : (
                        <EmptyState icon="tune-variant" title={t("filters.none")} message={t("filters.noneHint")} />
                    )
                }
            </QueryView>
        </View>
    );

    return (
        <Page
            title={t("filters.title")}
            header={scope}
            footer={<CountBar found={query.data} presets={presets} />}
            scroll={false}
        >
            <PagedList
                query={query}
                keyExtractor={({ match }) => match.id}
                renderItem={({ item }) => <FoundFixture fixture={item} />}
                ListHeaderComponent={controls}
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    controls: { gap: spacing.md, paddingBottom: spacing.md },
    method: { paddingHorizontal: spacing.xs },
    preset: { maxWidth: 240 },
});
