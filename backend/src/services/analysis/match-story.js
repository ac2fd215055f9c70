import { EVENTS_OF_STATISTIC, PENALTY_EVENTS } from "@novanta/rules/match/snapshot.js";
import { tally, timelineOf } from "@novanta/rules/match/timeline.js";

const { goals: GOALS, cards: CARDS } = EVENTS_OF_STATISTIC;
const INCIDENTS = new Set([...GOALS, ...CARDS, ...PENALTY_EVENTS, "substitution"]);
const END_OF_PERIOD = { 1: 45, 2: 90, 3: 105, 4: 120 };

/** A minute that runs on past the end of its period becomes stoppage time: 47 in the first half is 45+2. */
function clockOf({ period, minute = null, added }) {
    const overrun = Math.max(0, minute - END_OF_PERIOD[period]);
    return { period, minute: minute && minute - overrun, added: added || overrun || null };
}

/** Goals, cards, penalties and substitutions in order. A goal's `side` is the side that gains, and it has the score. */
export function incidentsOf(snapshot, facts, personOf) {
    if (!facts.begun.match) return [];
    const listsEveryGoal = String(tally(facts.goals)) === String(snapshot.score);
    let goals = 0;
    return timelineOf(snapshot)
        .filter(({ type }) => INCIDENTS.has(type))
        .map((event, index) => {
            const goal = GOALS.includes(event.type) ? facts.goals[goals++] : null;
            return {
                key: `${index}-${event.type}`,
                type: event.type,
                side: (goal ?? event).side,
                ...clockOf(event),
                player: personOf(event.playerId),
                assist: personOf(event.assistId),
                off: personOf(event.offId),
                penalty: Boolean(event.penalty),
                score: goal && listsEveryGoal ? tally(facts.goals.slice(0, goals)) : null,
            };
        });
}

/** One row for each scorer, in the order of their first goals, so that a later goal moves nobody. */
export function scorersOf(facts, personOf) {
    const rows = new Map();
    facts.goals.forEach((goal, index) => {
        const { side, playerId, ownGoal, penalty } = goal;
        const key = playerId ? `${side}-player-${playerId}` : `${side}-goal-${index}`;
        if (!rows.has(key)) rows.set(key, { key, side, player: personOf(playerId), ownGoal, goals: [] });
        rows.get(key).goals.push({ ...clockOf(goal), penalty });
    });
    return [...rows.values()];
}

export const bookedOf = (incidents) => incidents.filter(({ type }) => CARDS.includes(type));
