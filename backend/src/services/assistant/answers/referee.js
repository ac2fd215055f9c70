import { capitalised } from "@novanta/rules/text.js";
import { isOpen } from "../../analysis/entitlements.js";
import { snapshotOf } from "../../analysis/lookups.js";
import { defaultMinSample, topRows } from "../../stats/ranking.js";
import { refereeStats } from "../../stats/referees.js";
import { idsOf } from "../understanding/names.js";
import { namesOneMatch } from "./find-matches.js";
import { answerOnMatches } from "./match-day.js";
import { matchList } from "./match-list.js";
import { answer, basisOf, cite, citeFigure, locked, mentions, missing, tiles } from "./parts.js";
import { rankingAnswer, rowsAsked } from "./rankings.js";

/** His record is that of the matches before this one, as on the match's page. */
async function refereeOf({ ctx }, match) {
    const stats = await refereeStats(ctx, match.refereeId, { before: Date.parse(match.kickoff) });
    return stats ?? (await snapshotOf(ctx, match.id)).referee;
}

function describe(turn, referee, introduction) {
    const { say } = turn;
    const { name, cards, fouls } = referee;
    const citations = [cite(say.labels.referee, name)];
    if (!cards)
        return introduction ? answer([introduction], { emphasis: name, citations }) : missing(turn, "figures", name);
    return answer(
        [
            introduction,
            say.refereeCards(introduction ? null : name, cards),
            cards.league !== null && say.leagueAverage(cards.league),
        ],
        {
            emphasis: name,
            citations: [
                ...citeFigure(say, say.labels.cards, "avg", cards, referee),
                ...(fouls ? citeFigure(say, say.labels.fouls, "avg", fouls, referee) : []),
                ...citations,
            ],
            cards: [
                tiles(say, [
                    [say.labels.cards, cards.value],
                    [capitalised(say.labels.league), cards.league],
                    [say.labels.fouls, fouls?.value],
                ]),
            ],
            basis: basisOf(turn, referee),
        },
    );
}

const APPOINTMENTS = {
    topic: "referee",
    isKnown: ({ refereeId }) => refereeId,
    async describeOne(turn, match) {
        const referee = await refereeOf(turn, match);
        return describe(turn, referee, turn.say.refereeOf(match, turn.say.when(match, turn.today), referee.name));
    },
    async describeMany(turn, matches, days) {
        const { say } = turn;
        const referees = await Promise.all(matches.map((match) => refereeOf(turn, match)));
        const details = referees.map(({ name, cards }) => ({
            note: name,
            value: cards ? say.aligned(cards.value) : null,
        }));
        return answer([say.referees(days)], {
            citations: referees.map((one) =>
                one.cards
                    ? cite(`${one.name}: ${say.labels.cards}`, one.cards.value, one)
                    : cite(say.labels.referee, one.name),
            ),
            cards: [matchList(turn, matches, details)],
        });
    },
};

async function rankReferees(turn) {
    const { ctx, user, say, question } = turn;
    if (!isOpen("leaderboards", user)) return locked(turn, "leaderboards");
    const leagueIds = idsOf(question.leagues);
    const { referees } = await ctx.stats.current();
    const inLeague = [...referees.values()].filter(
        ({ matches }) => !leagueIds.length || leagueIds.includes(matches.at(-1)?.season.leagueId),
    );
    const records = await Promise.all(inLeague.map(({ id }) => refereeStats(ctx, id)));
    const measure = question.market.stat === "fouls" ? "fouls" : "cards";
    const rows = records
        .filter((record) => record?.[measure])
        .map((record) => ({ ...record, ...record[measure], note: null, link: null }));
    const least = defaultMinSample(Math.max(0, ...rows.map(({ sample }) => sample)));
    const order = question.market.order === "least" ? "asc" : "desc";
    const top = topRows(
        rows.filter(({ sample }) => sample >= least),
        { order, limit: rowsAsked(question) },
    );
    return rankingAnswer(turn, top, {
        label: say.labels[measure],
        kind: "avg",
        order,
        amountOf: (value) => say.amount(value, measure),
    });
}

export async function answerReferee(turn) {
    const { ctx, question } = turn;
    if (question.market.stat === "untracked") return missing(turn, "statistic");
    if (question.market.dateRange || mentions(question, "unsupportedCondition")) return missing(turn, "condition");
    if (question.referees.length > 0) {
        const [referee] = question.referees[0].options;
        const last = question.market.last > 0 ? question.market.last : undefined;
        return describe(turn, (await refereeStats(ctx, referee.id, { last })) ?? referee);
    }
    if (question.market.order && !namesOneMatch(question) && !question.period) return rankReferees(turn);
    return answerOnMatches(turn, APPOINTMENTS);
}
