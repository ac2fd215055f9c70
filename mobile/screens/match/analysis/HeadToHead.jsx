import { useTranslation } from "react-i18next";
import MetricTile from "@/components/analysis/MetricTile";
import ResultRow from "@/components/analysis/ResultRow";
import Tally from "@/components/analysis/Tally";
import { Panel, Row } from "@/components/base";
import { SIDE_TONES } from "@/utils/sides";

const TILES = ["goals", "over_2_5", "btts"];

export default function HeadToHead({ match, meetings: { matches, wins, draws, figures, lastMatches }, style }) {
    const { t } = useTranslation("match");
    if (matches === 0) return null;
    const title = t("analysis.headToHead");

    return (
        <Panel title={title} note={t("analysis:matches", { count: matches })} style={style}>
            <Tally
                parts={[
                    { count: wins[0], label: match.home.name, tone: SIDE_TONES.home },
                    { count: draws, label: t("analysis:record.drawn"), tone: "outline" },
                    { count: wins[1], label: match.away.name, tone: SIDE_TONES.away },
                ]}
            />
            <Row>
                {TILES.map((key) => (
                    <MetricTile key={key} metricKey={key} figure={figures[key]} who={title} />
                ))}
            </Row>
            {lastMatches.map((result) => (
                <ResultRow key={result.matchId} result={result} />
            ))}
        </Panel>
    );
}
