import { isCounted } from "../understanding/market.js";
import { answer, basisOf, cite, linkTo, mentions, missing } from "./parts.js";
import { loadTeamStats } from "./team.js";

const BAND_MINUTES = 15;
const LAST_BAND_INDEX = 5;

const sumGoals = (counts) => counts.reduce((total, count) => total + count, 0);
const getBandIndex = (minute) => Math.ceil(minute / BAND_MINUTES) - 1;
const getMinutes = (firstIndex, lastIndex = firstIndex) => [
    firstIndex * BAND_MINUTES + 1,
    (lastIndex + 1) * BAND_MINUTES,
];

/** The requested minutes, widened to whole bands, as `[firstIndex, lastIndex]` pairs. */
function listRequestedSpans(question) {
    const { minuteRange } = question.market;
    if (minuteRange) return [minuteRange.map(getBandIndex)];
    const comparesEnds = mentions(question, "early") && mentions(question, "late");
    return comparesEnds ? [0, LAST_BAND_INDEX].map((index) => [index, index]) : [];
}

/** The sides that have any goals, with the requested one first. */
function listSides({ market }, { goalBands }) {
    const sides = market.side === "against" ? ["against", "for"] : ["for", "against"];
    return sides.filter((side) => goalBands && sumGoals(goalBands[side]) > 0);
}

function describeBands({ say, question }, stats) {
    const { goalBands } = stats;
    const countGoals = (side, [firstIndex, lastIndex]) => sumGoals(goalBands[side].slice(firstIndex, lastIndex + 1));
    const findPeakIndex = (side) => goalBands[side].lastIndexOf(Math.max(...goalBands[side]));
    const sides = listSides(question, stats);
    const peaks = sides.map((side) =>
        say.band(side, getMinutes(findPeakIndex(side)), Math.max(...goalBands[side]), sumGoals(goalBands[side])),
    );
    const requestedSpans = listRequestedSpans(question);
    const citedSpans = [...goalBands.for.map((_count, index) => [index, index]), ...requestedSpans];
    const source = { ...stats, matches: goalBands.sample };
    const labelPrefix = question.teams.length > 1 ? `${stats.team.name}: ` : "";
    return {
        source,
        sentences: [
            ...requestedSpans.map((span) =>
                say.requestedBand(stats, getMinutes(...span), countGoals("for", span), countGoals("against", span)),
            ),
            requestedSpans.length > 0 ? say.bandPeaks(peaks) : say.bands(stats, peaks),
        ],
        emphasis: getMinutes(...(requestedSpans[0] ?? [findPeakIndex(sides[0])])).join("–"),
        citations: Object.entries({ for: say.labels.scored, against: say.labels.conceded }).flatMap(([side, label]) => [
            cite(labelPrefix + label, sumGoals(goalBands[side]), source),
            ...citedSpans.map((span) =>
                cite(`${labelPrefix}${label} ${getMinutes(...span).join("–")}`, countGoals(side, span), source),
            ),
        ]),
    };
}

export async function answerGoalBands(turn) {
    const { say, question } = turn;
    if (isCounted(question.market) && question.market.stat !== "goals") return missing(turn, "statistic");
    const allStats = await loadTeamStats(turn, { metrics: [] });
    if (!allStats) return missing(turn, "condition");
    const statsWithoutGoals = allStats.find((stats) => listSides(question, stats).length === 0);
    if (statsWithoutGoals) return missing(turn, "figures", statsWithoutGoals.team.name);

    const isSingle = allStats.length === 1;
    const descriptions = allStats.map((stats) => describeBands(turn, stats));
    const [{ emphasis, source }] = descriptions;
    const buildCard = ({ team, split, goalBands }) => ({
        type: "bands",
        for: goalBands.for,
        against: goalBands.against,
        ...(!isSingle && { label: [team.name, say.labels[split]].filter(Boolean).join(" · ") }),
    });
    return answer(
        descriptions.flatMap(({ sentences }) => sentences),
        {
            emphasis,
            citations: descriptions.flatMap(({ citations }) => citations),
            cards: allStats.map(buildCard),
            basis: isSingle ? basisOf(turn, source) : `${say.labels.season} ${source.season}`,
            link: linkTo("team", source.team),
        },
    );
}
