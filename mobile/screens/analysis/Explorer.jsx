import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { ChipRow, SearchField } from "@/components/base";
import LeagueFilter from "@/components/match/LeagueFilter";
import Page from "@/components/navigation/Page";
import { useClock } from "@/context/clock";
import { useStoredState } from "@/hooks/useStoredState";
import { fixturesQuery } from "@/interfaces/routes/analysis";
import DayChips from "./DayChips";
import Fixtures from "./Fixtures";
import SearchResults from "./SearchResults";

const REREAD_MS = 60_000;

export default function Explorer() {
    const { t } = useTranslation("analysis");
    const { today } = useClock();
    const [chosenDay, setChosenDay] = useState(null);
    const [league, setLeague, restoring] = useStoredState("analysisLeagues", []);
    const [search, setSearch] = useState("");
    const date = chosenDay ?? today;
    const chooseDay = (day) => setChosenDay(day === today ? null : day);
    const sought = search.trim();
    const enabled = useIsFocused() && !restoring;
    const query = useInfiniteQuery({ ...fixturesQuery({ date, league }), enabled, refetchInterval: REREAD_MS });

    const header = (
        <>
            <SearchField label={t("search.label")} value={search} onChangeText={setSearch} />
            {!sought && (
                <ChipRow style={styles.filters}>
                    <LeagueFilter leagueIds={league} leagues={query.data?.leagues} onChange={setLeague} />
                    <DayChips day={date} onChoose={chooseDay} />
                </ChipRow>
            )}
        </>
    );

    return (
        <Page title={t("tabs.Analysis")} header={header} scroll={false}>
            {sought ? (
                <SearchResults text={sought} />
            ) : (
                <Fixtures
                    key={[date, ...league].join()}
                    query={query}
                    onChooseDay={chooseDay}
                    onShowAll={() => setLeague([])}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({ filters: { marginVertical: -spacing.xs } });
