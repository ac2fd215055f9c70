import { goalsOf } from "@novanta/rules/match/scores.js";
import { momentOf, tally } from "@novanta/rules/match/timeline.js";

const HALF = 45;
const INTERVAL = 15;
const LINEUPS_AHEAD = 60;

/** What a snapshot can differ by: nothing changes between the line-ups coming out and kick-off. */
export function stageOf(elapsedMinutes) {
    if (elapsedMinutes >= 0) return Math.floor(elapsedMinutes);
    return elapsedMinutes >= -LINEUPS_AHEAD ? "lineups" : "listed";
}

/** Where stoppage time was not announced, a half lasts until its last event. */
function halfLengths({ events, stoppages }) {
    const played = (period) =>
        Math.max(0, ...events.filter((event) => event.period === period).map(({ added = 0 }) => added));
    return [1, 2].map((period) => HALF + (stoppages?.[period - 1] ?? played(period)));
}

/** The status, and a minute that runs on through stoppage time. */
function momentAfter(elapsed, [first, second]) {
    if (elapsed < first) return { status: "live", period: 1, minute: elapsed + 1 };
    const sinceRestart = elapsed - first - INTERVAL;
    if (sinceRestart < 0) return { status: "ht", period: 1, minute: first };
    return {
        status: sinceRestart < second ? "live" : "ft",
        period: 2,
        minute: HALF + Math.min(sinceRestart + 1, second),
    };
}

/** What is known of a fixture at a stage, and nothing of what is still to come. */
export function unfold({ billing, play }, stage) {
    if (stage === "listed") return { ...billing, status: "scheduled" };
    const whole = play();
    const { lineups, covers, stoppages } = whole;
    if (stage === "lineups") return { ...billing, status: "scheduled", lineups };

    const now = momentAfter(stage, halfLengths(whole));
    const { status, period } = now;
    const minute = Math.min(now.minute, HALF * period);
    const events = whole.events.filter((event) => momentOf(event) <= momentOf(now));
    const goals = goalsOf(events);
    return {
        ...billing,
        status,
        period,
        minute,
        stoppage: status === "live" && minute === HALF * period ? stoppages?.[period - 1] : undefined,
        score: tally(goals),
        halfTimeScore: status === "live" && period === 1 ? undefined : tally(goals, "1h"),
        covers,
        lineups,
        events,
    };
}
