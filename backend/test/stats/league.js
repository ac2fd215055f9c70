import { event, events, lineup, snapshot } from "../support/snapshots.js";

const DAY_MS = 86_400_000;
const FIRST_ROUND = Date.parse("2026-11-01T14:00:00Z");

const club = (id) => ({ id, name: id[0].toUpperCase() + id.slice(1) });
const weekOf = (round) => new Date(FIRST_ROUND + round * 7 * DAY_MS).toISOString();

/** A match of this evening, unless `fields` says otherwise. */
export const fixture = (id, home, away, fields) => snapshot({ id, home: club(home), away: club(away), ...fields });

/** A finished match of which only the score is known. */
export function result(round, home, away, score, fields) {
    const bare = { status: "ft", kickoff: weekOf(round), score, halfTimeScore: undefined, covers: undefined };
    return fixture(`${home}-${away}-${round}`, home, away, { ...bare, ...fields });
}

/** A finished match in full. Each number 9 scores, at home in minute 10 and away in minute 80. Defenders are booked. */
export function played(round, home, away, score, { corners = [5, 4], cards = [1, 2], ...fields } = {}) {
    const eventsOf = (side, team, index) => [
        ...events(score[index], "goal", side, [10, 80][index], { playerId: `${team}9` }),
        ...events(corners[index], "corner", side),
        ...Array.from({ length: cards[index] }, (unused, card) =>
            event("yellow", side, 50, { playerId: team + (card + 2) }),
        ),
    ];
    return fixture(`${home}-${away}-${round}`, home, away, {
        status: "ft",
        kickoff: weekOf(round),
        referee: { id: "r1", name: "Paolo Neri" },
        lineups: { home: lineup(home), away: lineup(away) },
        events: [eventsOf("home", home, 0), eventsOf("away", away, 1)],
        ...fields,
    });
}

/** Four clubs, home and away. Over 2.5 came in 7 of the 12, and in all of Inter's at home and Milan's away. */
export const smallSeason = () => [
    played(0, "inter", "milan", [3, 1], { corners: [8, 4], cards: [2, 3] }),
    played(0, "roma", "lazio", [0, 0]),
    played(1, "roma", "inter", [1, 0]),
    played(1, "lazio", "milan", [2, 2]),
    played(2, "inter", "lazio", [2, 1], { corners: [7, 4] }),
    played(2, "milan", "roma", [1, 0]),
    played(3, "milan", "inter", [1, 1]),
    played(3, "lazio", "roma", [0, 1]),
    played(4, "inter", "roma", [4, 0], { corners: [9, 1] }),
    played(4, "milan", "lazio", [2, 1]),
    played(5, "lazio", "inter", [1, 2]),
    played(5, "roma", "milan", [3, 2]),
];
