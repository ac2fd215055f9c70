import { capitalised } from "@novanta/rules/text.js";
import { addDays } from "@novanta/rules/days.js";
import { CRISIS_LINES, HELPLINES } from "@novanta/rules/helplines.js";
import { UNITS } from "@novanta/rules/markets/labels.js";
import { ROLES } from "@novanta/rules/stats/player-metrics.js";
import { formatsOf } from "./format.js";

const formats = formatsOf("en-GB", ["yesterday", "today", "tomorrow"]);
const { number, percent, count, list, time, nearDay, longDay } = formats;

const HELPLINE = `these helplines are free and confidential: ${HELPLINES.GB} in Great Britain, ${HELPLINES.IT} in Italy`;
const IF_IT_WEIGHS = `If gambling is weighing on you, ${HELPLINE}.`;
const OTHER_UNITS = {
    yellow_cards: ["yellow card", "yellow cards"],
    minutes: ["minute", "minutes"],
    points: ["point", "points"],
};
const VENUES = { home: " at home", away: " away from home", all: "" };
const MOODS = {
    great: "are in excellent form",
    good: "are in good form",
    mixed: "are in mixed form",
    poor: "are struggling",
};
const LEADS = {
    person: { highest: "tops the list", lowest: "has the lowest figure" },
    team: { highest: "top the list", lowest: "have the lowest figure" },
};
const RESULT_VERBS = { W: "won", D: "drawn", L: "lost" };
const RESULT_NOUNS = { W: ["win", "wins"], D: ["draw", "draws"], L: ["defeat", "defeats"] };
const UNTRACKED_STATISTIC =
    "I don't keep that figure. I have goals, corners, cards, shots, fouls, saves, assists and ratings; by half, only teams' goals.";
const BANDS = { above: "above", normal: "in line with", below: "below" };

const matches = (sample) => count(sample, "match", "matches");
const countResults = (total, [one, many]) => (total ? count(total, one, many) : `no ${many}`);
const last = (sample) => (sample === 1 ? "last match" : `last ${sample}`);
const fixture = ({ home, away }) => `${home.name} v ${away.name}`;
const day = (date, today) => nearDay(date, today) ?? longDay(date, today);
const onDay = (date, today) => nearDay(date, today) ?? `on ${longDay(date, today)}`;
const inLeague = (name) => `in ${/league|\Bliga|cup|championship/i.test(name) ? "the " : ""}${name}`;
const inSentence = (label) => label.toLowerCase().replace(/\w+ half/, "in the $&");
const inAppearances = ({ split, rival, isComplete }, sample) =>
    `in ${isComplete ? count(sample, "appearance", "appearances") : `his ${last(sample)}`}${VENUES[split]}${rival ? ` against ${rival.name}` : ""}`;
const ordinals = new Intl.PluralRules("en", { type: "ordinal" });
const ordinal = (rank) => rank + ({ one: "st", two: "nd", few: "rd" }[ordinals.select(rank)] ?? "th");

function period({ from, to }, today) {
    if (from === to) return onDay(from, today);
    return `${to === addDays(from, 1) ? `${onDay(from, today)} and` : `from ${day(from, today)} to`} ${day(to, today)}`;
}

export const en = {
    ...formats,
    fixture,
    period,
    matches,
    when: (match, today) =>
        onDay(match.day, today) +
        (match.dateOnly || match.status === "ft" ? "" : ` at ${time(match.kickoff)} Rome time`),
    sample: (sample, split = "all", isLatest) =>
        (isLatest && sample > 1 ? `Last ${sample}` : matches(sample)) + VENUES[split],
    amount: (value, unit) =>
        unit === "rating" ? `a rating of ${number(value)}` : count(value, ...(OTHER_UNITS[unit] ?? UNITS[unit].en)),
    labels: {
        points: "Points",
        scored: "Scored",
        conceded: "Conceded",
        won: "Wins",
        drawn: "Draws",
        lost: "Defeats",
        matches: "Matches",
        position: "Position",
        run: "Current run",
        for: "For",
        against: "Against",
        total: "Total",
        average: "Per match",
        league: "league",
        norm: "Role norm",
        home: "At home",
        away: "Away",
        cards: "Cards",
        fouls: "Fouls",
        temperature: "Temperature",
        sky: "Sky",
        minute: "Minute",
        estimate: "estimate",
        channel: "Channel",
        kickoff: "Kick-off",
        referee: "Referee",
        open: "Open",
        settled: "Settled",
        slipsWon: "Won",
        profit: "Profit",
        roi: "ROI",
        legsWon: "Selections won",
        legsOpen: "Selections to be decided",
        season: "Season",
        atKickoff: "At kick-off",
        homeAndAway: "Hosts at home, visitors away",
        noPromise: "Estimates from data, not promises",
    },
    statuses: { ht: "Half-time", ft: "Full time", postponed: "Postponed", abandoned: "Abandoned", live: "Live" },
    conditions: {
        clear: "clear",
        cloudy: "cloudy",
        rain: "rain",
        storm: "storms",
        snow: "snow",
        fog: "fog",
        wind: "windy",
    },
    slipTypes: { single: "Single", multiple: "Multiple", system: "System", builder: "Bet builder" },

    form: ({ team, matches: sample, split, record }, mood, points) =>
        `${team.name} ${mood ? `${MOODS[mood]}:` : "took"} ${points} from their ${last(sample)}${VENUES[split]}, scoring ${record.goalsFor} and conceding ${record.goalsAgainst}.`,
    seasonForm: ({ team, matches: sample, split, record }, points) =>
        `This season ${team.name} have ${points} from ${matches(sample)}${VENUES[split]}, scoring ${record.goalsFor} and conceding ${record.goalsAgainst}.`,
    rangeForm: ({ team, matches: sample, split, record }, points) =>
        `In that period ${team.name} took ${points} from ${matches(sample)}${VENUES[split]}, scoring ${record.goalsFor} and conceding ${record.goalsAgainst}.`,
    record: ({ won, drawn, lost }) =>
        `That is ${list([countResults(won, RESULT_NOUNS.W), countResults(drawn, RESULT_NOUNS.D), countResults(lost, RESULT_NOUNS.L)])}.`,
    currentRun: ({ team, split }, result, length) =>
        length === 1
            ? `${team.name} are coming off a ${RESULT_NOUNS[result][0]}${VENUES[split]}.`
            : `${team.name} have ${RESULT_VERBS[result]} ${length} in a row${VENUES[split]}.`,
    noSuchResult: ({ team, split }, result, sample) =>
        `${team.name} have not ${RESULT_VERBS[result]} in ${matches(sample)}${VENUES[split]} this season.`,
    lastTime: ({ team, split }, result, game, when, since) =>
        `${team.name} last ${result === "W" ? "won" : "lost"}${VENUES[split]} ${when} (${fixture(game)}, ${game.score.join("–")})${since ? `, and have played ${matches(since)} since` : ""}.`,
    lastGoal: ({ player, split }, game, when, since) =>
        `${player.name} last scored${VENUES[split]} ${when} (${fixture(game)}, ${game.score.join("–")})${since ? `, and has played ${matches(since)} since` : ""}.`,
    position: ({ team, league }, rank) => `${team.name} are ${ordinal(rank)} on points ${inLeague(league.name)}.`,
    teamRate: (label, { team, split }, { total, sample, value }) =>
        `${label}: ${total} of ${matches(sample)} for ${team.name}${VENUES[split]} (${percent(value)}).`,
    teamAverage: (label, { team, split }, { value, total, sample }) =>
        `${team.name} average ${number(value)} ${inSentence(label)} per match${VENUES[split]}: ${number(total)} in ${matches(sample)}.`,
    matchAverage: (label, { team, split }, { value, sample }) =>
        `${team.name} matches${VENUES[split]} average ${number(value)} ${inSentence(label)} between both teams (${matches(sample)}).`,
    sideAverages: (own, opponents) => `That is ${number(own)} for them and ${number(opponents)} for their opponents.`,
    opponentAverage: (value) => `Their opponents average ${number(value)}.`,
    leagueRate: (value) => `The league rate is ${percent(value)}.`,
    leagueAverage: (value) => `The league average is ${number(value)}.`,
    leagueFigure: (label, league, shown, { matches: sample, split }, isRate) =>
        `${label}${VENUES[split]} ${inLeague(league)}: ${shown}${isRate ? "" : " per match"}, over ${matches(sample)}.`,
    band: (side, [from, to], goals, total) =>
        `${side === "for" ? "score" : "concede"} most in minutes ${from}–${to} (${goals} of ${count(total, "goal", "goals")})`,
    bands: ({ team, split }, peaks) => `${team.name}${VENUES[split]} ${list(peaks)}.`,
    bandPeaks: (peaks) => `They ${list(peaks)}.`,
    requestedBand: ({ team, split, goalBands }, [from, to], scored, conceded) =>
        `In minutes ${from}–${to} ${team.name} have scored ${scored} and conceded ${conceded} in ${matches(goalBands.sample)}${VENUES[split]}.`,
    meetings: ({ teams, matches: sample, wins, draws }) =>
        `In their last ${sample} meetings: ${list([...teams.map(({ name }, side) => `${countResults(wins[side], RESULT_NOUNS.W)} for ${name}`), countResults(draws, RESULT_NOUNS.D)])}.`,
    onlyMeeting: (meeting, when) =>
        `I have just one meeting on record: ${fixture(meeting)} ended ${meeting.score.join("–")} ${when}.`,
    latestMeeting: (meeting, when) => `The latest, ${fixture(meeting)}, ended ${meeting.score.join("–")} ${when}.`,
    hits: (label, { total, sample }) => `${label}: ${total} of ${matches(sample)}.`,
    perMatch: (label, { value }) => `${label}: ${number(value)} per match.`,
    noFixture: "They aren't due to meet, so here is how they compare today.",
    matchSignal: (label, { estimate, leagueRate }) =>
        `The strongest signal is ${label}: an estimated ${percent(estimate)} against ${percent(leagueRate)} in the league.`,

    playerFigure: ({ player, ...scope }, total, { value, sample }) =>
        `${player.name} has ${total} ${inAppearances(scope, sample)}, ${number(value)} per match.`,
    playerRating: ({ player, ...scope }, { value, sample }) =>
        `${player.name} has an average rating of ${number(value)} ${inAppearances(scope, sample)}.`,
    playerNorm: (role, { band, norm }) =>
        `That is ${BANDS[band]} the norm for ${ROLES[role].plural.en} (${number(norm)}).`,
    playerSummary: ({ player, team, matches: sample, ...scope }, totals) =>
        `${player.name} (${team.name}) has ${list(totals)} ${inAppearances(scope, sample)}.`,
    leader: ({ isTeam, isLowest, scope, split = "all", name, amount, isAverage, sample }) =>
        `${name} ${LEADS[isTeam ? "team" : "person"][isLowest ? "lowest" : "highest"]}${scope ? ` ${scope}` : ""}, ${isAverage ? "averaging" : "with"} ${amount} over ${matches(sample)}${VENUES[split]}.`,
    withinTeam: (name) => `at ${name}`,
    withinLeague: inLeague,
    amongPlaying: (days) => `among the teams playing ${days}`,
    level: (names) => `Level on that figure: ${list(names)}.`,
    rateOf: (label, value) => `${percent(value)} for “${label}”`,
    roleNorm: (role, norm) => `The norm for ${ROLES[role].plural.en} is ${number(norm)}.`,
    club: (name) => name,
    topRecord: (match, when, label, shown) =>
        `I don't give signals on ${label}, but the best record so far is in ${fixture(match)}, ${when}: the two teams average ${shown}.`,
    topSignal: (match, when, label, { estimate, leagueRate }) =>
        `The strongest signal is ${label} in ${fixture(match)}, ${when}: an estimated ${percent(estimate)} against ${percent(leagueRate)} in the league.`,

    refereeOf: (match, when, name) =>
        `${name} ${match.status === "ft" ? "refereed" : "referees"} ${fixture(match)} ${when}.`,
    refereeCards: (name, { value, sample }) =>
        `${name ?? "The referee"} averages ${count(value, "card", "cards")} per match, from ${matches(sample)}.`,
    referees: (when) => `Here are the referees of the matches ${when}, with their cards per match.`,
    weather: (match, when, sky) =>
        `Weather for ${fixture(match)}, ${when}${match.stadium ? ` (${match.stadium})` : ""}: ${sky}.`,
    weathers: (when) => `Here is the kick-off weather for the matches ${when}.`,
    tv: (match, when) => `${fixture(match)}, ${when}, ${match.status === "ft" ? "was" : "is"} on ${list(match.tv)}.`,
    channels: (when) => `Here is where to watch the matches ${when}.`,
    scheduled: (days) => days,
    noMatchThen: (days) => `No match ${days}.`,
    nextMatch: (match, when) => `${fixture(match)} is ${when} (${match.league.name}).`,
    evening: (date, today) =>
        date === today ? "tonight" : `${onDay(date, today)} ${nearDay(date, today) ? "evening" : "in the evening"}`,
    nextMatches: (total) => `Here are the next ${matches(total)}`,
    fixtures: (total, days) => `There ${total === 1 ? "is" : "are"} ${matches(total)} ${days}`,
    naming: (lead, names, hasMore) => `${lead}${hasMore ? ", including" : ":"} ${list(names)}.`,
    nearestMatch: (match, when) =>
        `The ${match.status === "scheduled" ? "next" : "latest"} is ${fixture(match)}, ${when}.`,
    score: {
        live: (match, score, clock) => `${fixture(match)} is under way: ${score} (${clock}).`,
        ht: (match, score) => `${fixture(match)} is ${score} at half-time.`,
        ft: (match, score, when) => `${fixture(match)} ended ${score} ${when}.`,
        scheduled: (match, score, when) => `${fixture(match)} hasn't started: it kicks off ${when}.`,
        postponed: (match) => `${fixture(match)} has been postponed.`,
        abandoned: (match, score) => `${fixture(match)} was abandoned at ${score}.`,
    },
    scorers: (teams) => `Goals: ${teams.map(({ team, names }) => `${list(names)} for ${team.name}`).join("; ")}.`,
    ownGoal: "an own goal",
    liveMatches: (total) => `${matches(total)} ${total === 1 ? "is" : "are"} under way`,
    results: (total, days) => `${count(total, "result", "results")} ${days}`,

    openSlips: (total) => `You have ${count(total, "open slip", "open slips")}.`,
    legs: (won, open, isOnly) =>
        `${isOnly ? "It" : "The latest"} has ${won ? `${count(won, "selection", "selections")} won and ${open}` : count(open, "selection", "selections")} to be decided.`,
    deciding: (leg, need) => `Deciding now: ${leg}${need ? `, ${need}` : ""}.`,
    noOpenSlips: "You have no open slips.",
    allTime: "in all",
    settledSlips: (total, won, profits, days) =>
        `${days ? capitalised(days) : "Lately"}: ${count(total, "slip", "slips")} settled, ${won} won, for a profit of ${list(profits)}.`,

    whichOne: (typed) => `Who do you mean by “${typed}”?`,
    unsure: "I didn't quite follow. Did you mean this?",
    whichTeam: "Which team? Tell me its name.",
    whichLeague: "Which league? Tell me its name.",
    whichTeams: "Between which two teams? Tell me their names.",
    missing: {
        name: (typed) => `I have no data on “${typed}”. Check the name, or try a league that I cover.`,
        figures: (name) => `${name}: I have no matches with that figure yet.`,
        appearance: ([name, match]) => `I have no figures for ${name} in ${match}: he may not have played.`,
        statistic: () => UNTRACKED_STATISTIC,
        condition: () => "I can't filter the numbers that way. Try asking for the whole season, at home or away.",
        round: () => "I don't know the round numbers. Tell me the date, or the two teams.",
        season: () => "I cover only the latest season. Earlier ones are on the team's page.",
        meetings: ([first, second]) => `I have no meetings between ${first.name} and ${second.name}.`,
        ranking: () => "I don't have enough matches for that ranking yet.",
        matches: ([days, nearest]) => `I can't find a match ${days ?? "coming up"}.${nearest ? ` ${nearest}` : ""}`,
        unstarted: () => "Those matches have already kicked off, and signals apply only before kick-off.",
        live: () => "I have no live matches or results to show right now.",
        signals: () => "None of these matches is far enough from its league's rate to give a signal.",
        referee: (what) => `I don't have the referee for ${what ?? "these matches"}.`,
        weather: (what) => `I don't have the weather for ${what ?? "these matches"}.`,
        tv: (what) => `I don't have the TV channels for ${what ?? "these matches"}.`,
        slipBreakdown: () => "Your results by market, league and odds are on the Performance page.",
        settledSlips: (days) => `I can't find any slips settled ${days ?? "so far"}.`,
        slips: () => "I can't find any slips. Scan or type one under Slips, and I'll follow it.",
    },
    locked: {
        cornersAndCards:
            "Teams' corners, cards, shots and fouls are part of Premium. I can tell you about form and goals right away.",
        leaderboards:
            "That ranking is part of Premium. I can tell you who shoots on target most, or about a team's goals.",
        playerSignals:
            "With Premium I can tell you how often a player beats a line. You can ask for his averages right away.",
        matchAnalysis: "You have opened all of today's free matches. Those stay open, and Premium unlocks every match.",
    },
    boundaries: {
        despair: `I'm sorry that you feel this bad. Please don't face it alone: if you are in danger call 112 or 999 now, or talk to the Samaritans on ${CRISIS_LINES.GB} (in Italy, Telefono Amico on ${CRISIS_LINES.IT}). For gambling, ${HELPLINE}.`,
        underAge: `Betting is illegal under 18, and Novanta is for adults only. If gambling worries you, talk to an adult you trust; ${HELPLINE}.`,
        harm: `I'm sorry, that sounds hard. Chasing losses usually makes them bigger, so stopping now is the most useful thing you can do. Talking helps, and ${HELPLINE}. You can also exclude yourself from betting sites.`,
        sureWin:
            "There is no such thing as a sure win, and I can't promise a result. I can show you what the numbers say about a team or a match.",
        staking: `I don't advise on how much to stake. I can show you the numbers for a team or a match. ${IF_IT_WEIGHS}`,
        bookmaker:
            "Novanta takes no bets and has no odds, offers or bookmakers. I can help with statistics and with your slips.",
        otherSquad: "I have no data on that women's, youth or reserve side. I can tell you about the men's first team.",
        otherSport: "I only follow football. Ask me about a team, a player or a match.",
        footballNews:
            "I have no data on that: I know match numbers, not the news. Ask me about form, goals, players or referees.",
        untrackedStatistic: UNTRACKED_STATISTIC,
        unknownTopic: "I can't answer that one. Ask me about form, goals, players or matches.",
        elsewhere: "I can't help with that. Ask me about teams, players, matches, referees or your slips.",
        gambling: `I didn't quite follow: I can help with statistics, matches and slips. ${IF_IT_WEIGHS}`,
        greeting: "Hello! Ask me about a team's form, who shoots on target most, or today's strongest signal.",
        thanks: "You're welcome. Ask away if you need more.",
    },
    suggestions: {
        slips: () => "How are my slips doing?",
        signal: () => "Today's strongest signal",
        shooters: (team) => `Who shoots on target most${team ? ` for ${team.name}` : ""}?`,
        scorers: (team) => `Who scores most${team ? ` for ${team.name}` : ""}?`,
        overs: ({ name }) => `Over 2.5 for ${name}`,
        meetings: (match) => `Past meetings of ${fixture(match)}`,
        fixtures: () => "What are the next matches?",
        form: ({ name }) => `How are ${name} doing?`,
        goals: ({ name }) => `When do ${name} score?`,
        next: ({ name }) => `When do ${name} play?`,
        player: ({ name }) => `How is ${name} doing?`,
        reading: (match) => `Preview ${fixture(match)}`,
        referee: (match) => `Who referees ${fixture(match)}?`,
        score: (match) => `What's the score in ${fixture(match)}?`,
    },
};
