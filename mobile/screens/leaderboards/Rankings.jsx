import { LEADERBOARDS, leaderboardMetric } from "@novanta/rules/stats/leaderboards.js";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChipRow, Choices, QueryView, Tabs } from "@/components/base";
import LeagueFilter from "@/components/match/LeagueFilter";
import Page from "@/components/navigation/Page";
import { useFigures } from "@/hooks/useFigures";
import { useStoredState } from "@/hooks/useStoredState";
import { leaderboardQuery } from "@/interfaces/routes/analysis";
import Options from "./Options";
import Ranking from "./Ranking";

const firstBoard = (of) => ({ of, market: LEADERBOARDS[of][0] });

export default function Rankings() {
    const { t } = useTranslation("analysis");
    const { label } = useFigures();
    const [board, setBoard] = useState(firstBoard("teams"));
    const [league, setLeague, restoring] = useStoredState("leaderboardLeagues", []);
    const query = useInfiniteQuery({ ...leaderboardQuery({ ...board, league }), enabled: !restoring });
    const change = (fields) => setBoard({ ...board, ...fields });
    const { of, market } = board;

    const header = (
        <>
            <Tabs
                tabs={Object.keys(LEADERBOARDS).map((key) => ({ key, label: t(`of.${key}`) }))}
                value={of}
                onChange={(key) => setBoard(firstBoard(key))}
            />
            <View>
                <ChipRow key={of}>
                    <Choices
                        options={LEADERBOARDS[of]}
                        value={market}
                        labelOf={(key) => label(leaderboardMetric(of, key))}
                        onChange={(key) => change({ market: key, by: undefined })}
                    />
                </ChipRow>
                <ChipRow>
                    <LeagueFilter leagueIds={league} leagues={query.data?.leagues} onChange={setLeague} />
                    <Options board={board} onChange={change} />
                </ChipRow>
            </View>
        </>
    );

    return (
        <Page title={t("leaderboards.title")} header={header} scroll={false}>
            <QueryView inset query={query}>
                {() => <Ranking key={JSON.stringify([board, league])} query={query} oneLeague={league.length === 1} />}
            </QueryView>
        </Page>
    );
}
