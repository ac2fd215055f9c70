import { matchFacts } from "@novanta/rules/match/facts.js";
import { expect, it } from "vitest";
import { toSnapshot } from "../../../docs/examples/scoreline.js";
import { parseSnapshot } from "../../src/services/feed/check.js";

const game = {
    key: 901,
    changedAt: "2027-01-10T20:33:10Z",
    startsAt: "2027-01-10T20:45:00+01:00",
    competition: { key: "it1", title: "Serie A", nation: "IT" },
    state: "playing",
    clock: { half: 1, minute: 47 },
    teams: [
        { key: "nap", title: "Napoli", venue: "away", goals: 0 },
        { key: "rom", title: "Roma", venue: "home", goals: 1 },
    ],
    incidents: [
        { code: "G", team: "nap", half: 1, minute: 12, overturned: true },
        { code: "CK", team: "rom", half: 1, minute: 46 },
        { code: "OG", team: "nap", half: 1, minute: 47 },
    ],
};

it("converts a live game", () => {
    const snapshot = parseSnapshot(toSnapshot(game));
    expect(snapshot).toMatchObject({ id: "901", kickoff: "2027-01-10T19:45:00.000Z", home: { name: "Roma" } });
    expect(matchFacts(snapshot)).toMatchObject({
        disputed: false,
        stats: { goals: { "1h": [1, 0] }, corners: { "1h": [1, 0] }, cards: { match: null } },
    });
});

it("gives a postponed game no result", () => {
    const { status, score } = parseSnapshot(toSnapshot({ ...game, state: "ended", detail: "Postponed" }));
    expect([status, score]).toEqual(["postponed", undefined]);
});
