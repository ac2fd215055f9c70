import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { draftSchema } from "../../src/services/scan/draft-schema.js";
import { draftFromPages, draftFromText } from "../../src/services/scan/draft.js";
import { startTestApi } from "../support/api.js";
import { snapshot } from "../support/snapshots.js";
import { photoOf } from "./typed-pages.js";

const team = (name) => ({ id: name.toLowerCase(), name });
const forward = (id, name) => ({ id, name, role: "FW", starter: true });
const fixture = (id, home, away, day, fields) =>
    snapshot({ id, home: team(home), away: team(away), kickoff: `${day}T19:45:00Z`, ...fields });

let api, bettor;

beforeAll(async () => {
    api = await startTestApi({ now: "2027-01-10T12:00:00Z" });
    bettor = await api.signIn();
    await api.feed(
        fixture("derby", "Inter", "Juventus", "2027-01-10"),
        fixture("old-derby", "Inter", "Juventus", "2026-02-14", {
            status: "ft",
            lineups: {
                home: [forward("marcus", "Marcus Thuram"), forward("lautaro", "Lautaro Martínez")],
                away: [forward("khephren", "Khéphren Thuram")],
            },
        }),
        fixture("bayern", "FC Bayern München", "1. FC Köln", "2027-01-12"),
        fixture("monaco", "AS Monaco", "OGC Nice", "2027-01-10", { kickoff: "2027-01-10T11:00:00Z", status: "live" }),
        fixture("united", "Manchester United", "Fulham", "2027-01-13"),
        fixture("city", "Manchester City", "Fulham", "2027-01-16"),
        fixture("women", "Roma Women", "Lazio Women", "2027-01-11"),
    );
});
afterAll(() => api.close());

const draftOf = async (text) => draftSchema.parse(await draftFromText(api.ctx, bettor.user, text));
const rowOf = async (text) => (await draftOf(text)).selections[0];
const ids = (items) => items.map(({ id }) => id);

describe("fixtures", () => {
    test("translated and shortened names find the match, and stay as printed", async () => {
        const { selections } = await draftOf("BAYERN MONACO - COLONIA  1  1,30\nMan Utd v Fulham  Over 2.5  1.80");
        expect(selections).toMatchObject([
            { matchId: "bayern", home: "BAYERN MONACO", state: "pending", missing: [] },
            { matchId: "united", match: { home: { name: "Manchester United" } } },
        ]);
    });

    test("a team backed to beat another may be the away side", async () => {
        expect(await rowOf("Inter to beat Juventus @ 2.10")).toMatchObject({ matchId: "derby", pick: "1" });
        expect(await rowOf("Juventus to beat Inter @ 3.40")).toMatchObject({ matchId: "derby", pick: "2" });
    });

    test("two plausible matches are offered until a date tells them apart", async () => {
        const row = await rowOf("Manchester - Fulham  1  1.50");
        expect(row).toMatchObject({ matchId: null, state: "incomplete", causes: { matchId: "ambiguous" } });
        expect(ids(row.candidates.matches).sort()).toEqual(["city", "united"]);
        expect(await rowOf("16/01 20:45 Manchester - Fulham  1  1.50")).toMatchObject({ matchId: "city" });
        expect(await rowOf("01/13/2027 Manchester - Fulham  1  1.50")).toMatchObject({ matchId: "united" });
    });

    test("an old slip never attaches to a later meeting", async () => {
        expect(await rowOf("14/02 20:45 Inter - Juve  1  2,10")).toMatchObject({ matchId: "old-derby" });
        expect(await rowOf("Giocato il 12/02/26\nInter - Juve  1  2,10")).toMatchObject({ matchId: "old-derby" });
        expect(await rowOf("Giocato il 09/01/25\nInter - Juve  10/01 20:45  1  2,10")).toMatchObject({
            matchId: null,
            causes: { matchId: "other_date" },
        });
        expect(await rowOf("Lost\nMan City v Fulham  Draw  5.00")).toMatchObject({ matchId: null });
    });

    test("a women's side and the return match are other matches", async () => {
        expect(await rowOf("Roma - Lazio  1  2,10")).toMatchObject({ home: "Roma", causes: { matchId: "not_found" } });
        expect(await rowOf("Roma Femm. - Lazio Femm.  1  2,10")).toMatchObject({ matchId: "women" });
        expect(await rowOf("Juventus - Inter  1  2,10")).toMatchObject({
            matchId: null,
            candidates: { matches: [{ id: "derby" }] },
        });
    });

    test("a team is found as soon as the feed names it", async () => {
        await api.feed(fixture("new", "Portonovo", "Aurelia", "2027-01-20"));
        expect(await rowOf("PORTONOVO AURELIA  X  3,10")).toMatchObject({ matchId: "new", pick: "X" });
    });
});

describe("players", () => {
    const scorer = (name) => rowOf(`Inter - Juventus\n${name} MARCATORE: SI  2,50`);

    test("one is found before line-ups, from earlier matches", async () => {
        expect(await scorer("THURAM M.")).toMatchObject({ playerId: "marcus", player: "THURAM M.", state: "pending" });
    });

    test("two of one surname are offered", async () => {
        const row = await scorer("THURAM");
        expect(row).toMatchObject({ playerId: null, playerName: null, missing: ["playerId"] });
        expect(ids(row.candidates.players)).toEqual(["marcus", "khephren"]);
    });

    test("an unknown one is kept by name", async () => {
        expect(await scorer("ESPOSITO P.")).toMatchObject({ playerId: null, playerName: "ESPOSITO P.", missing: [] });
    });
});

test("the directory follows new players, and its version rises only then", async () => {
    const { version } = await api.ctx.names.current();
    const update = (fields) => api.feed(fixture("bayern", "FC Bayern München", "1. FC Köln", "2027-01-12", fields));
    await update({ stadium: "Allianz Arena" });
    expect((await api.ctx.names.current()).version).toBe(version);

    await update({ lineups: { home: [forward("kane", "Harry Kane")], away: [] } });
    const names = await api.ctx.names.current();
    expect(names.version).toBeGreaterThan(version);
    expect(ids(names.findPlayers("KANE H."))).toEqual(["kane"]);
});

test("a draft saves as it is, and the next scan says so", async () => {
    const text = "Inter - Juventus  GOAL  1,75\nBayern - Colonia  Over 3,5  2,00\nPuntata 10,00 €";
    const draft = await draftOf(text);
    expect(draft).toMatchObject({ type: "multiple", stake: 10, currency: "EUR", totalOdds: 3.5, savedSlipId: null });
    const { body: slip } = await bettor.post("/slips", draft);
    expect(slip.totalOdds).toBe(3.5);
    expect((await draftOf(text)).savedSlipId).toBe(slip.id);
});

describe("search", () => {
    const search = async (path, q) => ids((await api.get(`${path}?${new URLSearchParams({ q })}`)).body.items);

    test.each([
        ["nerazzurri", ["derby", "old-derby"]],
        ["fulham man utd", ["united"]],
        ["man city - fu", ["city"]],
        ["manch", ["united", "city"]],
        ["ba", ["bayern"]],
        ["'; drop table", []],
    ])("%s", async (q, expected) => expect(await search("/matches/search", q)).toEqual(expected));

    test("with no text, what is live comes before what is next", async () => {
        expect((await search("/matches/search", "")).slice(0, 3)).toEqual(["monaco", "derby", "women"]);
    });

    test("players by the start of a name, or by a misspelt one", async () => {
        expect(await search("/matches/derby/players", "")).toHaveLength(3);
        expect(await search("/matches/derby/players", "th")).toEqual(["marcus", "khephren"]);
        expect(await search("/matches/derby/players", "martines")).toEqual(["lautaro"]);
        expect((await api.get("/matches/none/players")).status).toBe(404);
    });
});

test("sixty selections are read, and a list of 300 matches is refused", async () => {
    expect((await draftOf("Inter - Juventus\n1X2: 1   1,10\n".repeat(60))).selections).toHaveLength(60);
    await expect(draftOf("Inter - Juventus\n".repeat(300))).rejects.toMatchObject({ reason: "too_many_selections" });
});

test("teams that may belong to another leg are offered and not filled in", async () => {
    const page = photoOf("Inter - Juventus\n~~~~~~~~~~\nU/O 2,5   OVER   2,10");
    const [row] = (await draftFromPages(api.ctx, bettor.user, [page])).selections;
    expect(row).toMatchObject({
        matchId: null,
        home: null,
        causes: { home: "ambiguous" },
        offers: { home: "Inter", away: "Juventus" },
    });
});
