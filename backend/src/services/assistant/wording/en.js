import { CRISIS_LINES, HELPLINES } from "@novanta/rules/helplines.js";
import { UNITS } from "@novanta/rules/markets/labels.js";
import { ROLES } from "@novanta/rules/stats/player-metrics.js";
import { capitalised, formatsOf } from "./format.js";

const formats = formatsOf("en-GB", ["yesterday", "today", "tomorrow"]);
const { number, percent, count, list, time, nearDay, longDay } = formats;

const HELPLINE = `these helplines are free and confidential: ${HELPLINES.GB} in Great Britain, ${HELPLINES.IT} in Italy`;
const IF_IT_WEIGHS = `If gambling is weighing on you, ${HELPLINE}.`;
const OTHER_UNITS = {
    yellow_cards: ["yellow card", "yellow cards"],
    minutes: ["minute", "minutes"],
    points: ["point", "points"],
};
const VENUES = { home: " at home", away: " away", all: "" };
const MOODS = {
    great: "are in excellent form",
    good: "are in good form",
    mixed: "are in mixed form",
    poor: "are struggling",
};
const BANDS = { above: "above", normal: "in line with", below: "below" };

const matches = (sample) => count(sample, "match", "matches");
const last = (sample) => (sample === 1 ? "last match" : `last ${sample}`);
const fixture = ({ home, away }) => `${home.name} v ${away.name}`;
const day = (date, today) => nearDay(date, today) ?? longDay(date, today);
const onDay = (date, today) => nearDay(date, today) ?? `on ${longDay(date, today)}`;
const period = ({ from, to }, today) =>
    from === to ? onDay(from, today) : `from ${day(from, today)} to ${day(to, today)}`;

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
        for: "For",
        against: "Against",
        total: "Total",
        average: "A match",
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
    record: ({ won, drawn, lost }) =>
        `${list([count(won, "win", "wins"), count(drawn, "draw", "draws"), count(lost, "defeat", "defeats")])}.`,
    lastTime: (result, game, when, since) =>
        `Their last ${result === "W" ? "win" : "defeat"} was ${fixture(game)}, ${game.score.join("–")} ${when}${since ? `, with ${matches(since)} since` : ""}.`,
    position: (rank, league) => `On points they are number ${rank} in the table (${league}).`,
    teamRate: (label, { team, split }, { total, sample, value }) =>
        `${label}: ${total} of ${matches(sample)} for ${team.name}${VENUES[split]} (${percent(value)}).`,
    teamAverage: (label, { team, split }, { value, total, sample }) =>
        `${team.name} average ${number(value)} ${label.toLowerCase()} a match${VENUES[split]}: ${number(total)} in ${matches(sample)}.`,
    matchAverage: (label, { team, split }, { value, sample }) =>
        `${team.name} matches${VENUES[split]} average ${number(value)} ${label.toLowerCase()}, over ${sample} played.`,
    leagueRate: (value) => `The league's rate is ${percent(value)}.`,
    leagueAverage: (value) => `The league's average is ${number(value)}.`,
    leagueFigure: (label, league, shown, sample, isRate) =>
        `${label}, ${league}: ${shown}${isRate ? "" : " a match"}, over ${matches(sample)}.`,
    band: (side, [from, to], goals, total) =>
        `${side === "for" ? "score" : "concede"} most in minutes ${from}–${to} (${goals} of ${count(total, "goal", "goals")})`,
    bands: ({ team, split }, peaks) => `${team.name}${VENUES[split]} ${list(peaks)}.`,
    askedBand: ([from, to], scored, conceded) =>
        `In minutes ${from}–${to} they have scored ${scored} and conceded ${conceded}.`,
    meetings: ({ teams, matches: sample, wins, draws }) =>
        `In their last ${sample} meetings: ${list([...teams.map(({ name }, side) => `${count(wins[side], "win", "wins")} for ${name}`), count(draws, "draw", "draws")])}.`,
    onlyMeeting: (meeting) => `I have one meeting: ${fixture(meeting)} ended ${meeting.score.join("–")}.`,
    hits: (label, { total, sample }) => `${label}: ${total} of ${matches(sample)}.`,
    perMatch: (label, { value }) => `${label}: ${number(value)} a match.`,
    noFixture: "They have no match in the calendar, so I compare them as they stand today.",
    matchSignal: (label, { estimate, leagueRate }) =>
        `The strongest signal is ${label}: an estimated ${percent(estimate)} against ${percent(leagueRate)} in the league.`,

    playerFigure: ({ player, split }, total, { value, sample }) =>
        `${player.name} has ${total} in his ${last(sample)}${VENUES[split]}, ${number(value)} a match.`,
    playerRating: ({ player, split }, { value, sample }) =>
        `${player.name} has an average rating of ${number(value)} in his ${last(sample)}${VENUES[split]}.`,
    playerNorm: (role, { band, norm }) =>
        `That is ${BANDS[band]} the norm for ${ROLES[role].plural.en} (${number(norm)}).`,
    playerSummary: ({ player, team, matches: sample, split }, totals) =>
        `${player.name} (${team.name}) has ${list(totals)} in his ${last(sample)}${VENUES[split]}.`,
    leader: ({ isLowest, scope, split = "all", name, amount, isAverage, sample }) =>
        `${name} ${isLowest ? "has the lowest figure" : "tops the list"}${scope ? ` ${scope}` : ""}, ${isAverage ? "averaging" : "with"} ${amount} over ${matches(sample)}${VENUES[split]}.`,
    withinTeam: (name) => `at ${name}`,
    withinLeague: (name) => `in ${/league|\Bliga|cup|championship/i.test(name) ? "the " : ""}${name}`,
    rateOf: (label, value) => `${percent(value)} for “${label}”`,
    roleNorm: (role, norm) => `The norm for ${ROLES[role].plural.en} is ${number(norm)}.`,
    club: (name) => name,
    topRecord: (match, when, label, shown) =>
        `I give no signals on ${label}, but the best record so far is in ${fixture(match)}, ${when}: the two teams average ${shown}.`,
    topSignal: (match, when, label, { estimate, leagueRate }) =>
        `The strongest signal is ${label} in ${fixture(match)}, ${when}: an estimated ${percent(estimate)} against ${percent(leagueRate)} in the league.`,

    refereeOf: (match, when, name) =>
        `${name} ${match.status === "ft" ? "refereed" : "referees"} ${fixture(match)} ${when}.`,
    refereeCards: (name, { value, sample }) =>
        `${name ? `${name} shows` : "The average is"} ${count(value, "card", "cards")} a match, over ${matches(sample)}.`,
    referees: (when) => `Here are the referees of the matches ${when}, with their cards a match.`,
    weather: (match, when, sky) =>
        `Weather for ${fixture(match)}, ${when}${match.stadium ? ` (${match.stadium})` : ""}: ${sky}.`,
    weathers: (when) => `Here is the kick-off weather for the matches ${when}.`,
    tv: (match, when) => `${fixture(match)}, ${when}, ${match.status === "ft" ? "was" : "is"} on ${list(match.tv)}.`,
    channels: (when) => `Here is where to watch the matches ${when}.`,
    scheduled: (days) => days,
    noMatchThen: (days) => `No match ${days}.`,
    nextMatch: (match, when) => `${fixture(match)} is ${when} (${match.league.name}).`,
    fixtures: (total, days) => `The calendar has ${matches(total)} ${days}.`,
    score: {
        live: (match, score, clock) => `${fixture(match)} is under way: ${score} (${clock}).`,
        ht: (match, score) => `${fixture(match)} is ${score} at half-time.`,
        ft: (match, score, when) => `${fixture(match)} ended ${score} ${when}.`,
        scheduled: (match, score, when) => `${fixture(match)} has not started: it is ${when}.`,
        postponed: (match) => `${fixture(match)} has been postponed.`,
        abandoned: (match, score) => `${fixture(match)} was abandoned at ${score}.`,
    },
    scorers: (names) => `Goals: ${list(names)}.`,
    ownGoal: "own goal",
    liveMatches: (total) => `${matches(total)} ${total === 1 ? "is" : "are"} under way.`,
    results: (total, days) => `${capitalised(days)}: ${count(total, "result", "results")}.`,

    openSlips: (total) => `You have ${count(total, "open slip", "open slips")}.`,
    legs: (won, open, isOnly) =>
        `${isOnly ? "It" : "The latest"} has ${count(won, "selection", "selections")} won and ${open} to be decided.`,
    deciding: (leg) => `Deciding now: ${leg}.`,
    noOpenSlips: "You have no open slips.",
    allTime: "in all",
    settledSlips: (total, won, profits, days) =>
        `${days ? capitalised(days) : "Lately"}: ${count(total, "slip", "slips")} settled, ${won} won, for a balance of ${list(profits)}.`,

    whichOne: (typed) => `Who do you mean by “${typed}”?`,
    unsure: "I didn't quite follow. Did you mean this?",
    whichTeam: "Which team? Tell me its name.",
    whichTeams: "Between which two teams? Tell me their names.",
    missing: {
        name: (typed) => `I have no data on “${typed}”. Check the name, or try a league that I cover.`,
        figures: (name) => `${name}: I have no matches with that figure yet.`,
        appearance: ([name, match]) => `I have no figures for ${name} in ${match}: he may not have played.`,
        statistic: () =>
            "I don't keep that figure. I have goals, corners, cards, shots, fouls, saves, assists and ratings.",
        season: () => "I answer on the latest season. Earlier ones are on the team's page.",
        meetings: ([first, second]) => `I have no meetings between ${first.name} and ${second.name}.`,
        ranking: () => "I don't have enough matches for that ranking yet.",
        matches: (days) => `I find no such matches in the calendar${days ? ` ${days}` : ""}.`,
        live: () => "I have no live matches or results to show right now.",
        signals: () => "None of these matches is far enough from its league's rate to give a signal.",
        referee: (what) => `I don't have the referee for ${what ?? "these matches"}.`,
        weather: (what) => `I don't have the weather for ${what ?? "these matches"}.`,
        tv: (what) => `I don't have the TV channels for ${what ?? "these matches"}.`,
        slips: () => "I find no slips. Scan or type one under Slips, and I will follow it.",
    },
    locked: {
        cornersAndCards:
            "Teams' corners, cards, shots and fouls are part of Premium. I can tell you about form and goals right away.",
        leaderboards:
            "That ranking is part of Premium. I can tell you who shoots on target most, or about a team's goals.",
        playerSignals: "How often a player passes a line is part of Premium. I can give you his averages right away.",
        matchAnalysis: "You have opened all of today's free matches. Those stay open, and Premium reads every match.",
    },
    boundaries: {
        despair: `I'm sorry that you feel this bad. Please don't stay alone with it: if you are in danger call 112 or 999 now, or talk to the Samaritans on ${CRISIS_LINES.GB} (in Italy, Telefono Amico on ${CRISIS_LINES.IT}). For gambling, ${HELPLINE}.`,
        underAge: `Betting is illegal under 18, and Novanta is for adults too. If gambling worries you, talk to an adult you trust; ${HELPLINE}.`,
        harm: `I'm sorry, that sounds hard. Chasing losses usually makes them bigger, so stopping now is the most useful thing you can do. Talking helps, and ${HELPLINE}. You can also exclude yourself from betting sites.`,
        sureWin:
            "There is no such thing as a sure win, and I promise no results. I can show you what the numbers say about a team or a match.",
        staking: "I give no advice on how much to stake. I can show you the numbers of a team or a match.",
        bookmaker:
            "Novanta takes no bets and has no odds, offers or bookmakers. I can help with statistics and with your slips.",
        otherSport: "I only follow football. Ask me about a team, a player or a match.",
        footballNews:
            "I have no data on that: I know match numbers, not the news. Ask me about form, goals, players or referees.",
        elsewhere: "I can't help with that. I answer on teams, players, matches, referees and your slips.",
        gambling: `I didn't quite follow: I answer on statistics, matches and slips. ${IF_IT_WEIGHS}`,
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
