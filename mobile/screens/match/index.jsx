import { isInPlay } from "@novanta/rules/match/clock.js";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView, Tabs } from "@/components/base";
import Pager from "@/components/base/Pager";
import SilentFeedBanner from "@/components/match/SilentFeedBanner";
import Page from "@/components/navigation/Page";
import Analysis from "./analysis";
import Lineups from "./lineups";
import Overview from "./overview";
import Scoreboard from "./Scoreboard";
import Stats from "./stats";
import TabPage from "./TabPage";
import { useLiveMatch } from "./useLiveMatch";
import { useUnlock } from "./useUnlock";

const TABS = ["overview", "stats", "lineups", "analysis"];

function MatchDetail({ matchId, firstTab }) {
    const { t } = useTranslation("match");
    const { query, match } = useLiveMatch(matchId);
    const unlock = useUnlock(match);
    const [tab, setTab] = useState(firstTab);

    // Opening the analysis by a tap or through `firstTab` consumes a free unlock. A swipe does not.
    function selectTab(key) {
        setTab(key);
        if (key === "analysis") unlock.spend();
    }

    const arrivedForAnalysis = firstTab === "analysis" && Boolean(match);
    const spendOnArrival = useEffectEvent(() => unlock.spend());
    useEffect(() => {
        if (arrivedForAnalysis) spendOnArrival();
    }, [arrivedForAnalysis]);

    const header = match && (
        <>
            <Scoreboard match={match} />
            <Tabs tabs={TABS.map((key) => ({ key, label: t(`sections.${key}`) }))} value={tab} onChange={selectTab} />
            {isInPlay(match) && <SilentFeedBanner query={query} />}
        </>
    );
    const pages = {
        overview: <Overview match={match} unlocked={unlock.isOpen} onOpen={selectTab} />,
        stats: <Stats match={match} />,
        lineups: <Lineups match={match} />,
        analysis: <Analysis match={match} unlock={unlock} />,
    };

    return (
        <Page title={match?.league.name ?? t("title")} header={header} scroll={false}>
            <QueryView inset query={query}>
                {() => (
                    <Pager index={TABS.indexOf(tab)} onSwipe={(index) => setTab(TABS[index])}>
                        {TABS.map((key) => (
                            <TabPage key={key} label={t(`sections.${key}`)}>
                                {pages[key]}
                            </TabPage>
                        ))}
                    </Pager>
                )}
            </QueryView>
        </Page>
    );
}

export default function MatchScreen({ route }) {
    const { matchId, tab } = route.params;
    return <MatchDetail key={`${matchId} ${tab}`} matchId={matchId} firstTab={TABS.includes(tab) ? tab : TABS[0]} />;
}
