import { hasStarted } from "@novanta/rules/match/clock.js";
import { matchFacts } from "@novanta/rules/match/facts.js";
import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { snapshotOf } from "../../analysis/lookups.js";
import { matchesIn } from "./find-matches.js";
import { matchList } from "./match-list.js";
import { answer, cite, linkTo, mentions, missing } from "./parts.js";

export const factsOf = async ({ ctx }, match) => matchFacts(await snapshotOf(ctx, match.id));

/** The statistic that was asked of one match, such as its corners so far: `{ sentence, citation }`, or null. */
export function askedCount({ question: { market, language } }, facts) {
    const stat = market.stat === "yellow_cards" ? "cards" : (market.stat ?? "goals");
    const span = market.half ?? "match";
    const pair = stat === "goals" ? market.half && facts.score[span] : facts.stats[stat]?.[span];
    const label = pair && teamMetric(market.half ? `${stat}_${span}` : stat)?.label[language];
    return label ? { sentence: `${label}: ${pair.join("–")}.`, citation: cite(label, pair.join("–")) } : null;
}

/** What a player did in the match of the day that was named. Null when there is none, or it has yet to start. */
export async function answerPlayerInMatch(turn) {
    const { say, today, question } = turn;
    const period = question.period ?? (mentions(question, "now") && { from: today, to: today });
    const match = period && (await matchesIn(turn, period)).findLast(hasStarted);
    if (!match) return null;

    const [player] = question.players[0].options;
    const { played, counts } = (await factsOf(turn, match)).players.get(player.id) ?? {};
    const keys = question.market.stat ? [question.market.stat] : ["goals", "assists", "shots_on_target"];
    const known = keys
        .map((key) => [counts?.[key === "yellow_cards" ? "yellows" : key], key])
        .filter(([count]) => played && count != null);
    if (known.length === 0) return missing(turn, "appearance", [player.name, say.fixture(match)]);

    const amounts = known.map(([count, key]) => say.amount(count, key));
    return answer([`${player.name}, ${say.fixture(match)}: ${say.list(amounts)}.`], {
        emphasis: amounts[0],
        citations: known.map(([count], at) => cite(`${player.name}: ${amounts[at]}`, count, { sample: 1 })),
        cards: [matchList(turn, [match])],
        link: linkTo("player", player),
    });
}
