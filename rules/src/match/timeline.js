export const SIDES = ["home", "away"];

/** The spans that a market can cover, and the periods in each. Extra time is in none. */
export const SPANS = { match: [1, 2], "1h": [1], "2h": [2] };

const HALF_MINUTES = 45;
const LAST_PERIOD_OF_PLAY = 4;
const BEYOND_ANY_STOPPAGE = 115;

export const bySpan = (valueOf) => ({ match: valueOf("match"), "1h": valueOf("1h"), "2h": valueOf("2h") });

export const inRegularTime = ({ period }) => period <= 2;

function periodOfMinute(minute) {
    if (minute >= BEYOND_ANY_STOPPAGE) return LAST_PERIOD_OF_PLAY;
    return minute > HALF_MINUTES ? 2 : 1;
}

/** Orders moments of a match: 45+3' in the first half comes before 46' in the second. */
export const momentOf = ({ period, minute, added }) => period * 1000 + (minute ?? 0) + (added ?? 0);

/** Minutes since kick-off, stoppage time aside. */
export const clockMinute = ({ period, minute }) => Math.min(minute ?? Infinity, Math.min(period, 2) * HALF_MINUTES);

/** The period of an event that gives only its minute, which may have run on into stoppage time. */
function periodOfEvent({ minute }, match) {
    const reached = match.period ?? periodOfMinute(match.minute);
    if (reached > 2 && minute > 2 * HALF_MINUTES) return 3;
    const inFirstHalf = reached <= 2 && (match.status === "ht" || (match.status === "live" && match.period === 1));
    return inFirstHalf ? 1 : periodOfMinute(minute);
}

/** The events of play in order, each with a period. A shoot-out and whatever followed the whistle are left out. */
export function timelineOf(snapshot) {
    return (snapshot.events ?? [])
        .map((event) => (event.period ? event : { ...event, period: periodOfEvent(event, snapshot) }))
        .filter((event) => event.period <= LAST_PERIOD_OF_PLAY && !event.afterWhistle)
        .sort((first, second) => momentOf(first) - momentOf(second));
}

/** The furthest period that play has reached: 0 before kick-off, 3 or more in extra time. */
export function periodReached({ status, period, minute, regularScore, score }, timeline) {
    if (status === "scheduled" || status === "postponed") return 0;
    const lastEventPeriod = timeline[timeline.length - 1]?.period ?? 1;
    const scoredSince = regularScore && score && String(regularScore) !== String(score);
    const reached = Math.max(period ?? periodOfMinute(minute), lastEventPeriod, scoredSince ? 3 : 1);
    if (status === "ft") return Math.max(reached, 2);
    // Some feeds move on to period 2, and list its substitutions, during the interval.
    return status === "ht" && reached === 2 ? 1 : reached;
}

/** `[home, away]`: how many of the events each side has in a span. */
export function tally(events, span) {
    const pair = [0, 0];
    for (const { side, period } of events) {
        if (!span || SPANS[span].includes(period)) pair[SIDES.indexOf(side)] += 1;
    }
    return pair;
}
