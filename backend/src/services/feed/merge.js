import { romeDay } from "@novanta/rules/days.js";
import { matchFacts } from "@novanta/rules/match/facts.js";
import { goalsOf } from "@novanta/rules/match/scores.js";
import { EVENTS_OF_STATISTIC, PENALTY_EVENTS } from "@novanta/rules/match/snapshot.js";
import { SIDES, tally, timelineOf } from "@novanta/rules/match/timeline.js";
import { playerProfile, playerScore } from "../names/players.js";
import { LIKELY } from "../names/words.js";

const PROGRESS = { scheduled: 0, postponed: 0, live: 1, ht: 1, abandoned: 1, ft: 2 };
const SETTING = ["stadium", "referee", "weather", "tv"];

const eventsOfType = (snapshot, types) => (snapshot?.events ?? []).filter(({ type }) => types.includes(type));
const hasLineups = ({ lineups }) => SIDES.some((side) => lineups?.[side].length > 0);
const firstOf = (snapshots, fields) =>
    Object.fromEntries(fields.map((field) => [field, snapshots.find((snapshot) => snapshot[field])?.[field]]));

/** The events of one source, with its players under the ids that they have in another's line-ups. */
function withPlayersOf(lineups, snapshot) {
    if (!lineups || !snapshot.lineups || !snapshot.events || snapshot.lineups === lineups) return snapshot;
    const ids = new Map();
    for (const side of SIDES) {
        const squad = lineups[side].map(({ id, name }) => ({ id, profile: playerProfile(name) }));
        for (const { id, name } of snapshot.lineups[side]) {
            const given = playerProfile(name);
            const [best, second] = squad
                .map((player) => ({ id: player.id, score: player.id === id ? 2 : playerScore(given, player.profile) }))
                .sort((one, other) => other.score - one.score);
            if (best?.score >= LIKELY && best.score !== second?.score) ids.set(id, best.id);
        }
    }
    const renamed = (id) => ids.get(id) ?? id;
    const events = snapshot.events.map((event) => ({
        ...event,
        playerId: renamed(event.playerId),
        assistId: renamed(event.assistId),
        offId: renamed(event.offId),
    }));
    return { ...snapshot, events };
}

/** Gives each side's nth goal the assist that another source has for it. */
function withAssists(goals, source) {
    const nthGoals = (events, side) =>
        timelineOf({ events }).filter((goal) => goal.type === "goal" && goal.side === side);
    return goals.map((goal) => {
        const twin = nthGoals(source.events, goal.side)[nthGoals(goals, goal.side).indexOf(goal)];
        return twin ? { ...goal, assistId: twin.assistId } : goal;
    });
}

/** The first source that knows a statistic decides it. Where it has only totals, events that agree add the detail. */
function sourceOfEvents(accounts, statistic) {
    const covering = accounts.filter(({ covers }) => covers?.includes(statistic));
    const { score } = accounts.find((account) => account.score) ?? {};
    if (statistic === "goals" || statistic === "assists") {
        const agrees = (account) => !score || String(tally(goalsOf(timelineOf(account)))) === String(score);
        return covering.find((account) => account === accounts[0] || agrees(account));
    }
    const first = accounts.find((account) => covering.includes(account) || account.totals?.[statistic]);
    const agrees = (account) => String(matchFacts(account).stats[statistic].match) === String(first.totals[statistic]);
    return covering.find((account) => account === first || agrees(account));
}

/** Line-ups, events and totals from accounts of the same stretch of play, most trusted first. */
function mergePlay(given) {
    const listing = given.find((account) => hasLineups(account) && account.events) ?? given.find(hasLineups);
    const accounts = given.map((account) => withPlayersOf(listing?.lineups, account));
    const firstWith = (types) => accounts.find((account) => eventsOfType(account, types).length > 0);
    const statistics = Object.keys(EVENTS_OF_STATISTIC);
    const sources = Object.fromEntries(statistics.map((statistic) => [statistic, sourceOfEvents(accounts, statistic)]));

    const counted = Object.entries(EVENTS_OF_STATISTIC).flatMap(([statistic, types]) => {
        const events = eventsOfType(sources[statistic] ?? accounts[0], types);
        return statistic === "goals" && sources.assists ? withAssists(events, sources.assists) : events;
    });
    const events = [
        ...eventsOfType(firstWith(PENALTY_EVENTS), PENALTY_EVENTS),
        ...counted,
        ...eventsOfType(listing ?? firstWith(["substitution"]), ["substitution"]),
    ];
    const covers = statistics.filter((statistic) => sources[statistic]);
    const totals = accounts.map((account) => account.totals).filter(Boolean);
    // Events beside line-ups would claim that the substitutions are complete.
    const eventsKnown = listing ? listing.events || counted.length > 0 : accounts.some((account) => account.events);
    return {
        lineups: listing?.lineups,
        covers: covers.length > 0 ? covers : undefined,
        events: eventsKnown ? events : undefined,
        totals: totals.length > 0 ? Object.assign({}, ...totals.reverse()) : undefined,
    };
}

/**
 * One snapshot from those of several sources, most trusted first. The one that has seen most of the match leads, and
 * the others fill in what it does not cover. Counts are shared only between finished accounts: a running count must
 * never pass for a final one.
 */
export function mergeSnapshots(snapshots) {
    if (snapshots.length === 1) return snapshots[0];
    const ordered = snapshots.toSorted((one, other) => PROGRESS[other.status] - PROGRESS[one.status]);
    const [lead] = ordered;
    const finished = ordered.filter(({ status }) => status === "ft");
    const accounts = finished.length > 0 ? finished : [lead];
    const { score } = firstOf(accounts, ["score"]);
    const sameScore = accounts.filter((account) => account === lead || String(account.score) === String(score));
    const onSameDay = ordered.filter(({ kickoff }) => romeDay(kickoff) === romeDay(lead.kickoff));
    const { kickoff, dateOnly } = onSameDay.find((snapshot) => !snapshot.dateOnly) ?? lead;
    return {
        ...lead,
        ...firstOf(snapshots, SETTING),
        ...firstOf(sameScore, ["score", "halfTimeScore", "regularScore", "period"]),
        ...(accounts.length > 1 && mergePlay(accounts)),
        kickoff,
        dateOnly,
    };
}
