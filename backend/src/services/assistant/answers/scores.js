import { addDays } from "@novanta/rules/days.js";
import { hasStarted, isInPlay } from "@novanta/rules/match/clock.js";
import {
    comingMatches,
    findPeriodMatches,
    latestMatch,
    matchesIn,
    namesOneMatch,
    nextMatches,
    wholeDay,
} from "./find-matches.js";
import { askedCount, factsOf } from "./match-counts.js";
import { LISTED_MATCHES, clockOf, matchList, noMatches, scoreOf } from "./match-list.js";
import { answer, cite, linkTo, mentions, missing } from "./parts.js";

const NEXT_MATCHES = 3;
const NAMED_MATCHES = 3;

const citeKickoff = ({ say }, match) => cite(`${say.fixture(match)}: ${say.labels.kickoff}`, match.kickoff);
const citeMatch = (turn, match) =>
    hasStarted(match) ? cite(turn.say.fixture(match), scoreOf(match)) : citeKickoff(turn, match);

function listAnswer(turn, lead, matches) {
    const named = matches
        .slice(0, NAMED_MATCHES)
        .map((match) => turn.say.fixture(match) + (hasStarted(match) ? ` ${scoreOf(match)}` : ""));
    const citations = [
        cite(turn.say.labels.matches, matches.length),
        ...matches.slice(0, LISTED_MATCHES).map((match) => citeMatch(turn, match)),
    ];
    return answer([turn.say.naming(lead, named, matches.length > named.length)], {
        emphasis: turn.say.matches(matches.length),
        citations,
        cards: [matchList(turn, matches)],
    });
}

/** The scorers by team. False when there is no goal, or a scorer is unknown. */
async function describeScorers({ ctx, say }, match, { goals }) {
    const { players } = await ctx.names.current();
    const getScorerName = ({ ownGoal, playerId }) => (ownGoal ? say.ownGoal : players.get(playerId)?.name);
    if (goals.length === 0 || !goals.every(getScorerName)) return false;
    const teams = ["home", "away"].map((side) => ({
        team: match[side],
        names: [...new Set(goals.filter((goal) => goal.side === side).map(getScorerName))],
    }));
    return say.scorers(teams.filter(({ names }) => names.length > 0));
}

async function describeScore(turn, match) {
    const { say, today } = turn;
    const moment = match.status === "live" ? clockOf(say, match) : say.when(match, today);
    const facts = await factsOf(turn, match);
    const count = hasStarted(match) && askedCount(turn, facts);
    const goals = hasStarted(match) ? [cite(match.home.name, match.scoreH), cite(match.away.name, match.scoreA)] : [];
    return answer(
        [
            say.score[match.status](match, scoreOf(match), moment),
            count ? count.sentence : await describeScorers(turn, match, facts),
        ],
        {
            emphasis: hasStarted(match) ? scoreOf(match) : null,
            citations: [
                ...goals,
                ...(count ? [count.citation] : []),
                match.status === "live" ? cite(say.labels.minute, moment) : citeKickoff(turn, match),
            ],
            cards: [matchList(turn, [match])],
            link: linkTo("match", match),
        },
    );
}

/** Today's matches, and any of yesterday's that are still in play after midnight. */
async function currentMatches(turn) {
    const matches = await matchesIn(turn, { from: addDays(turn.today, -1), to: turn.today });
    return matches.filter((match) => match.day === turn.today || isInPlay(match));
}

export async function answerScore(turn) {
    const { say, today, question } = turn;
    const matches = question.period ? await matchesIn(turn, question.period) : await currentMatches(turn);
    if (namesOneMatch(question)) {
        const current =
            matches.findLast(hasStarted) ?? (question.period || !mentions(question, "lastMatch") ? matches[0] : null);
        const match =
            current ?? (question.period ? null : ((await latestMatch(turn))[0] ?? (await nextMatches(turn, 1))[0]));
        return match ? describeScore(turn, match) : noMatches(turn);
    }
    const inPlay = matches.filter(isInPlay);
    if (inPlay.length > 0 && (!question.period || mentions(question, "now")))
        return listAnswer(turn, say.liveMatches(inPlay.length), inPlay);
    if (mentions(question, "now")) return missing(turn, "live");

    const period = question.period ?? (await latestMatch(turn)).map(wholeDay)[0];
    if (question.period && matches.length === 0) return noMatches(turn);
    const results = period ? (await matchesIn(turn, period)).filter(hasStarted) : [];
    return results.length > 0
        ? listAnswer(turn, say.results(results.length, say.period(period, today)), results)
        : missing(turn, "live");
}

async function answerNextMatch(turn) {
    const { say, today, question } = turn;
    const { rows: rowCount, dateRange } = question.market;
    const periodMatches = question.period ? await matchesIn(turn, question.period) : [];
    const findNext = question.period || mentions(question, "nextMatch") ? nextMatches : comingMatches;
    const matches =
        periodMatches.length > 0
            ? periodMatches
            : await findNext(turn, Math.min(rowCount ?? NEXT_MATCHES, LISTED_MATCHES));
    const [match] = matches;
    if (!match) return noMatches(turn);
    if (dateRange && periodMatches.length > 1)
        return listAnswer(turn, say.fixtures(matches.length, say.period(dateRange, today)), matches);
    if (rowCount && matches.length > 1) return listAnswer(turn, say.nextMatches(matches.length), matches);
    if (match.status !== "scheduled") return describeScore(turn, match);

    const when = say.when(match, today);
    const isAnotherDay = question.period && periodMatches.length === 0;
    return answer([isAnotherDay && say.noMatchThen(say.period(question.period, today)), say.nextMatch(match, when)], {
        emphasis: when,
        citations: matches.slice(0, LISTED_MATCHES).map((one) => citeMatch(turn, one)),
        cards: [matchList(turn, matches)],
        link: linkTo("match", match),
    });
}

export async function answerFixtures(turn) {
    if (namesOneMatch(turn.question)) return answerNextMatch(turn);
    const { periodLabel, matches } = await findPeriodMatches(turn);
    if (matches.length === 0) return noMatches(turn);
    const unfinishedFirst = matches.toSorted((first, second) => (first.status === "ft") - (second.status === "ft"));
    return listAnswer(turn, turn.say.fixtures(matches.length, periodLabel), unfinishedFirst);
}
