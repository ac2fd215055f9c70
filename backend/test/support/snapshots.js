import { EVENTS_OF_STATISTIC } from "@novanta/rules/match/snapshot.js";

const ROLES = ["GK", "DF", "DF", "DF", "DF", "MF", "MF", "MF", "FW", "FW", "FW", "GK", "DF", "MF", "FW"];
const CLOCKS = {
    live: { period: 2, minute: 60 },
    abandoned: { period: 2, minute: 60 },
    ht: { period: 1, minute: 45 },
    ft: { period: 2, minute: 90 },
};

let lastSeq = 0;

/** Eleven starters and four substitutes, with ids `${prefix}1` to `${prefix}15`. 1 keeps goal; 9 to 11 attack. */
export function lineup(prefix) {
    return ROLES.map((role, index) => {
        const id = `${prefix}${index + 1}`;
        return { id, name: `Player ${id}`, role, starter: index < 11 };
    });
}

export function event(type, side, minute, fields) {
    return { type, side, period: minute <= 45 ? 1 : 2, minute, ...fields };
}

/** `count` like events, all in one minute. */
export function events(count, type, side, minute = 10, fields = {}) {
    return Array.from({ length: count }, () => event(type, side, minute, fields));
}

function scoreOf(list) {
    const gains = (side) => (item) => item.type === (item.side === side ? "goal" : "own_goal");
    return ["home", "away"].map((side) => list.filter(gains(side)).length);
}

/**
 * A snapshot of Inter v Milan, this evening on the test clock, with a rising `seq`. Any field may be replaced, and
 * `events` may be nested. Once under way it covers every statistic, and its scores follow its goals.
 */
export function snapshot(fields = {}) {
    const { status = "scheduled" } = fields;
    const list = fields.events?.flat() ?? [];
    const inFirstHalf = status !== "ht" && fields.period === 1;
    const play = CLOCKS[status] && {
        ...CLOCKS[status],
        score: scoreOf(list),
        halfTimeScore: inFirstHalf ? undefined : scoreOf(list.filter(({ period }) => period === 1)),
        // A score given without its goals would contradict a list that claims to hold them all.
        covers: Object.keys(EVENTS_OF_STATISTIC).filter((statistic) => statistic !== "goals" || !fields.score),
    };
    return {
        id: "m1",
        seq: ++lastSeq,
        season: "2026/27",
        kickoff: "2027-01-10T19:45:00Z",
        league: { id: "serie-a", name: "Serie A", country: "IT" },
        home: { id: "inter", name: "Inter", aliases: ["Internazionale"] },
        away: { id: "milan", name: "Milan" },
        status,
        ...play,
        ...fields,
        events: list.map((item, index) => ({ id: `e${index + 1}`, ...item })),
    };
}
