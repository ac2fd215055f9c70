const EVERYTHING = ["goals", "corners", "cards", "shots", "saves", "fouls", "assists"];

/** Players h1 to h11 and a1 to a11 start; 12 to 14 are on the bench. */
const squad = (letter) =>
    Array.from({ length: 14 }, (_, index) => ({
        id: `${letter}${index + 1}`,
        name: `Player ${letter.toUpperCase()}${index + 1}`,
        role: index === 0 ? "GK" : "MF",
        starter: index < 11,
    }));

const LINEUPS = { home: squad("h"), away: squad("a") };

/** `who` is a player's id, whose first letter gives his side, or a side alone. */
export function event(type, who, minute, more = {}) {
    const side = who.startsWith("h") ? "home" : "away";
    const player = who !== side && { playerId: who };
    return { id: `${type}-${who}-${minute}`, type, side, period: minute > 45 ? 2 : 1, minute, ...player, ...more };
}

export const times = (count, type, who, firstMinute = 1) =>
    Array.from({ length: count }, (_, index) => event(type, who, firstMinute + index));

export function snapshot({ id = "m1", ...fields } = {}) {
    return {
        id,
        seq: 1,
        kickoff: "2027-01-10T14:00:00Z",
        league: { id: "lega", name: "Lega Azzurra", country: "IT" },
        home: { id: `${id}-home`, name: `Aurelia ${id}` },
        away: { id: `${id}-away`, name: `Portonovo ${id}` },
        status: "scheduled",
        ...fields,
    };
}

function scoreOf(events) {
    const goals = events.filter(({ type }) => type === "goal" || type === "own_goal");
    const forHome = goals.filter(({ type, side }) => (type === "goal") === (side === "home")).length;
    return [forHome, goals.length - forHome];
}

const covered = (events, fields) =>
    snapshot({ covers: EVERYTHING, lineups: LINEUPS, score: scoreOf(events), events, ...fields });

export const live = (minute, events = [], fields = {}) =>
    covered(events, { status: "live", period: minute > 45 ? 2 : 1, minute, ...fields });

export const halfTime = (events = [], fields = {}) => covered(events, { status: "ht", period: 1, ...fields });

export const fullTime = (events = [], fields = {}) => covered(events, { status: "ft", period: 2, ...fields });

/** A finished match of which only the scores are known. */
export const finalScore = (score, fields = {}) => snapshot({ status: "ft", score, ...fields });
