import { parseMarket } from "../markets/codes.js";
import { judge } from "../markets/judge.js";
import { missingFields } from "../markets/selection.js";
import { matchFacts } from "../match/facts.js";
import { groupsOf, structureOf } from "./legs.js";

const GOALS_IN_A_HALF = [0, 1, 2, 4];
const HALF_SCORES = GOALS_IN_A_HALF.flatMap((home) => GOALS_IN_A_HALF.map((away) => [home, away]));

let endings;

/** The facts of a spread of finished matches, enough to tell which bets on the score can win together. */
function possibleEndings() {
    endings ??= HALF_SCORES.flatMap((halfTimeScore) =>
        HALF_SCORES.map(([home, away]) =>
            matchFacts({ status: "ft", halfTimeScore, score: [halfTimeScore[0] + home, halfTimeScore[1] + away] }),
        ),
    );
    return endings;
}

/** What a leg depends on, where rivals can be told: the score, or one count. */
function subjectOf({ selections: [selection, ...others] }) {
    const market = parseMarket(selection.market);
    if (others.length > 0 || !market?.settle || missingFields(selection).length > 0) return null;
    return market.counts === "goals" && !market.player ? "score" : `${selection.market} ${selection.playerId}`;
}

/** The legs that win in each way that their subject can end. */
function winningSets(rivals) {
    const winners = (resultOf) => rivals.filter((leg) => resultOf(leg.selections[0]) === "won");
    if (subjectOf(rivals[0]) === "score") {
        return possibleEndings().map((facts) => winners((selection) => judge(selection, facts).result));
    }
    const { settle } = parseMarket(rivals[0].selections[0].market);
    const counts = [0, ...rivals.map((leg) => Math.floor(leg.selections[0].line ?? 0) + 1)];
    return counts.map((count) => winners((selection) => settle(selection, [count, 0])));
}

function losersAtBest(rivals) {
    const worth = (legs) => legs.reduce((total, leg) => total + leg.odds, 0);
    const best = winningSets(rivals).reduce((first, second) => (worth(second) > worth(first) ? second : first));
    return rivals.filter((leg) => !best.includes(leg)).flatMap((leg) => leg.selections);
}

/** The slip with every unsettled selection won, except those of a system that a better pick on their match rules out. */
export function bestCase(slip) {
    const unsettled = (slot) => slot.filter((leg) => leg.result === null);
    const losers = structureOf(slip)
        .slots.filter((slot) => slot.length > 1)
        .flatMap((slot) => groupsOf(unsettled(slot), subjectOf))
        .filter((rivals) => rivals.length > 1)
        .flatMap(losersAtBest);
    const atBest = (selection) => selection.result ?? (losers.includes(selection) ? "lost" : "won");
    return { ...slip, selections: slip.selections.map((selection) => ({ ...selection, result: atBest(selection) })) };
}
