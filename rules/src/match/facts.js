import { penaltiesOf, penaltyBadge } from "./penalties.js";
import { countedCards, playersOf, spellsOf } from "./players.js";
import { goalsOf, scoresOf } from "./scores.js";
import { SIDES, bySpan, inRegularTime, periodReached, tally, timelineOf } from "./timeline.js";

export const STATISTICS = ["goals", "corners", "cards", "shots", "shots_on_target", "saves", "fouls", "assists"];

/** The events behind each count, or null where the snapshot does not cover it. */
function eventsByCount(timeline, cards, covers) {
    const regular = timeline.filter(inRegularTime);
    const ofType = (...types) => regular.filter(({ type }) => types.includes(type));
    const ifCovered = (statistic, events) => (covers.includes(statistic) ? events : null);
    const goals = ofType("goal");
    const assists = goals.filter((goal) => goal.assistId).map((goal) => ({ ...goal, playerId: goal.assistId }));
    const yellows = cards.filter(({ type }) => type === "yellow");
    const reds = cards.filter(({ type }) => type !== "yellow");
    return {
        goals: ifCovered("goals", goals),
        assists: ifCovered("assists", assists),
        shots: ifCovered("shots", ofType("goal", "shot_on", "shot_off")),
        shots_on_target: ifCovered("shots", ofType("goal", "shot_on")),
        saves: ifCovered("saves", ofType("save")),
        corners: ifCovered("corners", ofType("corner")),
        fouls: ifCovered("fouls", ofType("foul")),
        cards: ifCovered("cards", cards),
        yellows: ifCovered("cards", yellows),
        reds: ifCovered("cards", reds),
    };
}

/** Running totals say nothing of the halves once the second has begun, nor of the 90 minutes after extra time. */
function fromTotals(total, period) {
    if (!total || period === 0 || period > 2) return bySpan(() => null);
    return period === 1 ? { match: total, "1h": total, "2h": [0, 0] } : { match: total, "1h": null, "2h": null };
}

/**
 * Everything that can be counted from one snapshot, over 90 minutes plus stoppage. Null is unknown, never zero.
 * A span is "match", "1h" or "2h", and a pair is `[home, away]`.
 *
 * - `status`, `begun[span]`, `ended[span]`, `extraTime`: how far play has got.
 * - `score[span]`, `stats[statistic][span]`: a pair, or null.
 * - `players`: a Map from id to `{ id, side, name, role, rating, starter, played, minutes, left, replacedBy, counts }`.
 *   `counts` has each statistic, with `yellows` and `reds`. `squadsKnown` says that nobody else can have played.
 * - `events[count]`: the events behind a count, or null.
 * - `goals`, `cards`, `penalties`: in order. Goals and penalties include those of extra time, for display.
 * - `penalty`: the badge, one of "none", "pending", "missed" and "cancelled".
 * - `disputed`: the score and the goal events disagree. `scoreLags[span]`: the events hold a goal that the score lacks.
 */
export function matchFacts(snapshot) {
    const { status, lineups, totals } = snapshot;
    const listed = timelineOf(snapshot);
    const period = periodReached(snapshot, listed);
    const timeline = period > 0 ? listed : [];
    const covers = period > 0 ? (snapshot.covers ?? []) : [];
    const over = status === "ft" || period > 2;

    const goals = goalsOf(timeline);
    const scores = scoresOf(snapshot, goals, period, covers.includes("goals"));
    const spells = spellsOf(snapshot, timeline);
    const cards = countedCards(timeline, spells);
    const events = eventsByCount(timeline, cards, covers);
    const penalties = penaltiesOf(timeline);
    const substitutionsKnown = Boolean(snapshot.events);
    const now = { period, minute: over ? null : snapshot.minute };

    function countStatistic(statistic) {
        if (statistic === "goals") return scores.score;
        if (events[statistic]) return bySpan((span) => tally(events[statistic], span));
        return fromTotals(totals?.[statistic], period);
    }

    return {
        status,
        begun: { match: period > 0, "1h": period > 0, "2h": period > 1 },
        ended: { match: over, "1h": period > 1 || status === "ht", "2h": over },
        extraTime: period > 2,
        ...scores,
        stats: Object.fromEntries(STATISTICS.map((statistic) => [statistic, countStatistic(statistic)])),
        players: playersOf(spells, events, { now, substitutionsKnown }),
        squadsKnown: substitutionsKnown && SIDES.every((side) => lineups?.[side]?.length > 0),
        events,
        goals,
        cards,
        penalties,
        penalty: penaltyBadge(penalties, status),
    };
}
