import { useTranslation } from "react-i18next";
import MetricTile from "@/components/analysis/MetricTile";
import NextMatch from "@/components/analysis/NextMatch";
import ResultRow from "@/components/analysis/ResultRow";
import Tally from "@/components/analysis/Tally";
import { Panel, PremiumLock, Row } from "@/components/base";
import FormStrip from "@/components/entities/FormStrip";
import GoalBands from "@/components/entities/GoalBands";
import AgainstLeague from "./AgainstLeague";

const RECORD_TONES = { won: "won", drawn: "outline", lost: "lost" };

export default function SeasonFigures({ stats }) {
    const { t } = useTranslation("analysis");
    const { team, split, figures, record, goalBands, lastMatches, nextMatch, locked } = stats;
    const who = t(`teamAt.${split}`, { name: team.name });
    const results = Object.entries(RECORD_TONES).map(([key, tone]) => ({
        count: record[key],
        label: t(`record.${key}`),
        tone,
    }));

    return (
        <>
            <Row>
                {["goals_for", "goals_against", figures.corners ? "corners" : "points"].map((key) => (
                    <MetricTile key={key} metricKey={key} figure={figures[key]} who={who} />
                ))}
            </Row>
            <AgainstLeague figures={figures} who={who} />
            {locked.length > 0 && <PremiumLock title={t("team.premium")} />}
            {goalBands && (
                <Panel title={t("goalTimes")} note={t("matches", { count: goalBands.sample })}>
                    <GoalBands bands={goalBands} />
                </Panel>
            )}
            <Panel title={t("team.record")} note={t("team.goals", record)}>
                <Tally parts={results} />
            </Panel>
            <NextMatch match={nextMatch} />
            <Panel title={t("lastMatches")}>
                {lastMatches.map((result) => (
                    <ResultRow key={result.matchId} result={result}>
                        <FormStrip form={result.result} />
                    </ResultRow>
                ))}
            </Panel>
        </>
    );
}
