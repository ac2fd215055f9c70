import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

/** A folder that lasts for one test. Text and bytes are written as they are, anything else as JSON. */
export function folderOf(files) {
    const folder = mkdtempSync(join(tmpdir(), "novanta-import-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    for (const [name, content] of Object.entries(files)) {
        const isRaw = typeof content === "string" || Buffer.isBuffer(content);
        writeFileSync(join(folder, name), isRaw ? content : JSON.stringify(content));
    }
    return folder;
}

const listing = (playerId, goals = "null") => ({ playerId, goals, ownGoals: "2", redCards: "0", yellowCards: "0" });
const raw = (playerId, matchPeriod, eventSec, eventId, subEventId, ...tags) => ({
    matchId: 77,
    teamId: Math.floor(playerId / 10),
    playerId,
    matchPeriod,
    eventSec,
    eventId,
    subEventId,
    tags: tags.map((id) => ({ id })),
});
const person = (wyId) => ({
    wyId,
    shortName: `N. Cal\\u00f2 ${wyId}`,
    firstName: "Gian Nicol\\u00f2",
    role: { code2: "MD" },
});

/** An invented Inter 2-1 Milan in Wyscout's format, with the faults of the published set. */
export const WYSCOUT = {
    teams: [
        { wyId: 2, name: "Internazionale", officialName: "FC Internazionale Milano" },
        { wyId: 1, name: "Milan", officialName: "AC Milan" },
    ],
    players: [11, 12, 21, 22, 23].map(person),
    referees: '[{"wyId": 5, "shortName": "P. Neri", "firstName": "Paolo", "lastName": "Neri", "birthArea": {"id": 3',
    matches: [
        {
            wyId: 77,
            competitionId: 524,
            status: "Played",
            duration: "Regular",
            dateutc: "2017-10-15 18:45:00",
            venue: "",
            referees: [{ refereeId: 5, role: "referee" }],
            teamsData: {
                1: {
                    teamId: 1,
                    side: "away",
                    score: 1,
                    scoreHT: 1,
                    formation: { lineup: [listing(11), listing(12, "1")], bench: [listing(19)], substitutions: "null" },
                },
                2: {
                    teamId: 2,
                    side: "home",
                    score: 2,
                    scoreHT: 0,
                    formation: {
                        lineup: [listing(21), listing(22, "1")],
                        bench: [listing(23)],
                        substitutions: [{ playerIn: 0, playerOut: 22, minute: 60 }],
                    },
                },
            },
        },
    ],
    events: [
        raw(21, "1H", 2765, 3, 30, 301),
        raw(22, "1H", 2767, 10, 100, 101, 1203),
        raw(11, "1H", 2768, 9, 90, 101, 1203),
        raw(12, "2H", 100, 3, 35, 1802, 1205),
        raw(21, "2H", 101, 9, 90, 1801, 1205),
        raw(21, "2H", 200, 9, 91, 1801),
        raw(22, "2H", 910, 2, 20, 1702),
        raw(21, "2H", 1281, 9, 90, 101, 1204),
        raw(23, "2H", 1500, 2, 24, 1703),
        raw(12, "2H", 2000, 7, 72, 102),
    ],
};
