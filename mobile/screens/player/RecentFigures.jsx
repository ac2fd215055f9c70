import { PLAYER_METRICS } from "@novanta/rules/stats/player-metrics.js";
import { useTranslation } from "react-i18next";
import HitRateRow from "@/components/analysis/HitRateRow";
import NextMatch from "@/components/analysis/NextMatch";
import Rating from "@/components/analysis/Rating";
import ResultRow from "@/components/analysis/ResultRow";
import { NumberTile, Panel, PremiumLock, Row } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useFormat } from "@/hooks/useFormat";
import AgainstRole from "./AgainstRole";
import MatchByMatch from "./MatchByMatch";

const FOR_GOALKEEPERS = ["saves", "fouls", "cards", "rating"];
const FOR_OTHERS = ["shots", "shots_on_target", "goals", "assists", "fouls", "cards", "rating"];
const AVERAGE_DIGITS = { rating: 1, minutes: 0 };

/** The rating and the minutes are averages, and a count is its total. */
function Tile({ name, figure: { value, total, sample } }) {
    const { t } = useTranslation("analysis");
    const format = useFormat();
    const { label, help, paragraphs } = useFigures();
    const averaged = name in AVERAGE_DIGITS;

    return (
        <NumberTile
            value={averaged ? format.number(value, AVERAGE_DIGITS[name]) : format.number(total)}
            label={averaged ? t(`tiles.${name}`) : label(PLAYER_METRICS[name])}
            explanation={paragraphs(
                help(PLAYER_METRICS[name]),
                t(`player.${averaged ? "average" : "total"}`, { count: sample }),
            )}
        />
    );
}

export default function RecentFigures({ stats }) {
    const { t } = useTranslation("analysis");
    const { player, role, figures, hitRates, lastMatches, nextMatch, locked } = stats;
    const isKnown = (key) => figures[key];
    const keys = (role === "GK" ? FOR_GOALKEEPERS : FOR_OTHERS).filter(isKnown);
    const tiles = ["rating", role === "GK" ? "saves" : "goals", "minutes"].filter(isKnown);
    const signals = (hitRates ?? [])
        .filter(({ total }) => total > 0)
        .sort((first, second) => second.value - first.value);

    return (
        <>
            <Row>
                {tiles.map((key) => (
                    <Tile key={key} name={key} figure={figures[key]} />
                ))}
            </Row>
            {keys.length > 0 && (
                <>
                    <AgainstRole stats={stats} keys={keys} />
                    <MatchByMatch stats={stats} keys={keys} />
                </>
            )}
            <NextMatch match={nextMatch} />
            {locked.length > 0 && <PremiumLock title={t("hitRate.title")} />}
            {signals.length > 0 && (
                <Panel title={t("hitRate.title")}>
                    {signals.map((rate) => (
                        <HitRateRow key={rate.key} rate={rate} player={player} match={nextMatch} />
                    ))}
                </Panel>
            )}
            <Panel title={t("lastMatches")}>
                {lastMatches.map((result) => (
                    <ResultRow key={result.matchId} result={result}>
                        <Rating value={result.values.rating} />
                    </ResultRow>
                ))}
            </Panel>
        </>
    );
}
