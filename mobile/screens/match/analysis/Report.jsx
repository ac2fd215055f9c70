import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Panel, PremiumLock, QueryView, Text } from "@/components/base";
import { useAccount } from "@/context/account";
import { useFormat } from "@/hooks/useFormat";
import { matchAnalysisQuery } from "@/interfaces/routes/analysis";
import Comparison from "./Comparison";
import GoalTimes from "./GoalTimes";
import HeadToHead from "./HeadToHead";
import PlayerSignals from "./PlayerSignals";
import Signals from "./Signals";

// What the cache holds from an earlier day is not shown until today's unlock is granted.
const WAITING = {};

/** The first sentence is the verdict, and the rest its evidence. */
function Reading({ text }) {
    const cut = text.indexOf(". ") + 1;
    return (
        <Text>
            <Text variant="strong" tone="white">
                {text.slice(0, cut)}
            </Text>
            {text.slice(cut)}
        </Text>
    );
}

export default function Report({ match, unlocked }) {
    const { t } = useTranslation("match");
    const { language } = useFormat();
    const { profile } = useAccount();
    const query = useQuery({ ...matchAnalysisQuery(match.id), enabled: unlocked });
    const allowance = profile.premium ? null : t("analysis:freeLeft", profile.usage.matches);

    return (
        <QueryView query={unlocked ? query : WAITING}>
            {(analysis) => (
                <>
                    <Panel highlight icon="creation" title={t("analysis.reading")} note={allowance}>
                        <Reading text={analysis.reading?.[language] ?? t("analysis.noReading")} />
                    </Panel>
                    <Signals match={match} signals={analysis.signals} />
                    <Comparison match={match} analysis={analysis} />
                    {analysis.locked.length > 0 && <PremiumLock title={t("analysis.premium")} />}
                    <PlayerSignals match={match} signals={analysis.playerSignals} />
                    <GoalTimes sides={[analysis.home, analysis.away]} />
                    <HeadToHead match={match} meetings={analysis.headToHead} />
                </>
            )}
        </QueryView>
    );
}
