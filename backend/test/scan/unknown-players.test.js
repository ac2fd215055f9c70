import { afterAll, beforeAll, expect, test } from "vitest";
import { draftFromText } from "../../src/services/scan/draft.js";
import { startTestApi } from "../support/api.js";
import { snapshot } from "../support/snapshots.js";

const SURNAMES = "Bianchi Neri Gallo Ferrari Greco Bruno Marino Villa Serra Leone Longo".split(" ");

const createLineup = (firstName) =>
    SURNAMES.map((surname) => ({
        id: firstName + surname,
        name: `${firstName} ${surname}`,
        role: "MF",
        starter: true,
    }));

const createMatch = (home, away, fields) =>
    snapshot({
        id: home + away,
        home: { id: home, name: home },
        away: { id: away, name: away },
        kickoff: "2027-01-10T19:45:00Z",
        ...fields,
    });

let api, user;

beforeAll(async () => {
    api = await startTestApi({ now: "2027-01-10T12:00:00Z" });
    ({ user } = await api.signIn());
    await api.feed(
        createMatch("Inter", "Lazio", { lineups: { home: createLineup("Luca"), away: createLineup("Paolo") } }),
        createMatch("Genoa", "Parma"),
    );
});
afterAll(() => api.close());

async function readBooking(teams, name) {
    const { selections } = await draftFromText(api.ctx, user, `${teams}\n${name} AMMONITO: SI  3,50`);
    return selections[0];
}

test("flags a booking of someone in neither squad", async () => {
    expect(await readBooking("Inter - Lazio", "ZAMPA T.")).toMatchObject({ causes: { playerId: "ambiguous" } });
});

test("links a booking of a squad player", async () => {
    expect(await readBooking("Inter - Lazio", "GALLO P.")).toMatchObject({ playerId: "PaoloGallo", missing: [] });
});

test("keeps a booking by name while the squads are unknown", async () => {
    expect(await readBooking("Genoa - Parma", "ZAMPA T.")).toMatchObject({ playerName: "ZAMPA T.", missing: [] });
});

test.each([
    ["one word, while the squads are known", "Inter - Lazio", "Pemalty"],
    ["three letters", "Genoa - Parma", "AST"],
    ["lower-case words", "Genoa - Parma", "cheer boss"],
])("flags an unknown scorer whose name is %s", async (_form, teams, name) => {
    const { selections } = await draftFromText(api.ctx, user, `${teams}\nMarcatore: ${name}  3,50`);
    expect(selections[0].missing).toContain("playerId");
});

test("a stamp beside a team's market does not make it a player's", async () => {
    const text = "Inter - Lazio\nU/O 4.5 PARATE      RICEVITORIA\nUNDER      1,85";
    const { selections } = await draftFromText(api.ctx, user, text);
    expect(selections[0]).toMatchObject({ market: null, missing: ["market", "playerId"] });
});

test.each([
    ["Paolo Ferrari", []],
    ["FERRARI P.", []],
    ["Paolo Ferrarl", ["pick"]],
])("an other bet on %s has %j flagged", async (name, missing) => {
    const { selections } = await draftFromText(api.ctx, user, `Inter - Lazio\n${name} Marcatore Plus: SI  3,50`);
    expect(selections).toMatchObject([{ market: "other", missing }]);
});
