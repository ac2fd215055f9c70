import Papa from "papaparse";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi } from "../support/api.js";
import { settleThreeSlips, upload } from "../support/history.js";
import { openMatch, placeSlip } from "../support/slips.js";

const TRICKY_TEXTS = ["=1+1", "@SUM(A1)", "2-1", "'quoted", 'a;=b,"c"', "-"];
const HEADER = "Data;Campionato;Partita;Pronostico;Quota;Puntata;Esito\n";
const ROW = "03/01/2027;serie a;Roma - Lazio;1;2,50;10;Vinta\n";

let api, bettor, unplayed;
beforeAll(async () => {
    api = await startTestApi();
    bettor = await api.signIn();
    const { first, second, slips } = await settleThreeSlips(api, bettor);
    unplayed = await openMatch(api);
    const [win, draw, loss] = [first.bet("result 1"), second.bet("result X"), second.bet("btts yes")];
    const inBuilder = (text) => first.bet(text, { odds: null, group: "1", groupOdds: 3.2 });
    const place = (selections, terms) => placeSlip(bettor, selections, { currency: "EUR", ...terms });

    await bettor.patch(`/slips/${slips[2].id}/corrections`, { manualReturn: 70 });
    await place([win, draw], { bonusPercent: 5.5 });
    await place([win, draw, loss], {
        type: "system",
        stake: 7,
        systemSizes: [
            { k: 1, stake: 3 },
            { k: 2, stake: 4 },
        ],
    });
    await place([win, first.bet("btts yes")], { type: "builder", totalOdds: 4.5 });
    await place([inBuilder("result 1"), inBuilder("goals over 2.75"), draw]);
    await place([first.bet("correct_score 2-1", { odds: "2/7" })], { stake: 7, currency: "GBP", freeBet: true });
    await place([second.bet("draw_no_bet 1")]);
    await place([unplayed.bet("scorer yes 1", { playerName: "Ferri", withSubstitute: true }), loss]);
    await place(TRICKY_TEXTS.map((text) => ({ market: "other", pick: text, eventName: text, odds: 2 })));
    await place([unplayed.bet("result 2")]);
    const cashed = await place([unplayed.bet("asian_handicap 1 -0.25")]);
    await bettor.post(`/slips/${cashed.id}/cash-out`, { amount: 4 });
    await upload(bettor, `${HEADER}02/01/2027;Eccellenza;Alba - Bra;X;3,10;5;Persa`);
});
afterAll(() => api.close());

const exported = async (client, language) => (await client.get(`/slips/export?language=${language}`)).body;
const performanceOf = async (client) => [...(await client.get("/performance")).body.currencies];
const slipsOf = async (client) => (await client.get("/slips")).body.items;

test("an export is written as each language's spreadsheet expects", async () => {
    expect(await exported(bettor, "it")).toMatch(
        /^\uFEFFGiocata il;Conclusa il;.*\r\n2027-01-10 13:00:00;.*;Singola;Serie A;Atlético Nord – Bellavista;Esito finale 1;1,4;Vinta;10,00;EUR;1,4;Vinta;14,00;4,00;/,
    );
    expect(await exported(bettor, "en")).toContain(",Result 1,1.4,Won,10.00,EUR,1.4,Won,14.00,4.00,");
});

test("exported text stays text", async () => {
    const { data } = Papa.parse(await exported(bettor, "en"), { header: true });
    const rows = data.filter((row) => row["Novanta code"] === "other");
    const guarded = ["'=1+1", "'@SUM(A1)", "'2-1", "''quoted", `a;'=b,"c"`, "'-"];
    for (const column of ["Match", "Selection"]) expect(rows.map((row) => row[column])).toEqual(guarded);
});

test.each(["it", "en"])("an export in %s gives a new account the same slips and Performance", async (language) => {
    const [file, newcomer] = [await exported(bettor, language), await api.signIn()];
    const withoutIds = (text) => text.replace(/[\da-f-]{36}/g, "");
    expect((await upload(newcomer, file)).body).toEqual({ added: 14, duplicates: 0, skipped: 0, problems: [] });
    expect(await performanceOf(newcomer)).toEqual(await performanceOf(bettor));
    expect(withoutIds(await exported(newcomer, language))).toBe(withoutIds(file));

    expect((await upload(newcomer, file)).body).toMatchObject({ added: 0, duplicates: 14 });
    expect((await upload(bettor, file)).body).toMatchObject({ added: 0, duplicates: 14 });
    expect((await upload(bettor, await exported(newcomer, language))).body.added).toBe(0);
});

test("an open slip from an export goes on settling", async () => {
    const newcomer = await api.signIn();
    await upload(newcomer, await exported(bettor, "en"));
    await unplayed.send({ status: "ft", score: [0, 1] });
    expect((await newcomer.get("/slips")).body.openCount).toBe(1);
    expect(await performanceOf(newcomer)).toEqual(await performanceOf(bettor));
});

test("an imported slip cannot be published", async () => {
    const newcomer = await api.signIn();
    await upload(newcomer, await exported(bettor, "en"));
    const { id } = (await slipsOf(newcomer)).find(({ computed }) => computed.status === "won");
    expect((await newcomer.post(`/slips/${id}/publish`)).body.reason).toBe("not_publishable");
});

test("a preview tells what would be added, and saves nothing", async () => {
    const client = await api.signIn();
    const { body } = await upload(client, `${HEADER}${ROW}04/01/2027;;Pisa - Bari;X;tre;5;Persa`, "/preview");
    expect(body).toMatchObject({
        added: 1,
        from: "2027-01-03",
        totals: [{ currency: "EUR", staked: 10, profit: 15 }],
        sample: [{ status: "won", selections: [{ eventName: "Roma - Lazio", market: "result", pick: "1" }] }],
        problems: [{ row: 3, cause: "unreadable", column: "Quota", value: "tre" }],
    });
    expect(await slipsOf(client)).toEqual([]);
});

test("identical bets in one file are two, and no later import repeats them", async () => {
    const client = await api.signIn();
    await Promise.all([1, 2].map(() => upload(client, HEADER + ROW + ROW)));
    const slips = await slipsOf(client);
    expect(slips).toMatchObject(Array(2).fill({ source: "import", status: "won", computed: { status: "open" } }));

    await client.put(`/slips/${slips[0].id}`, { ...slips[0], stake: 20 });
    expect((await upload(client, HEADER + ROW + ROW + ROW)).body).toMatchObject({ added: 1, duplicates: 2 });
    expect((await performanceOf(client))[0].byLeague).toMatchObject([{ key: "serie-a", staked: 40 }]);
});

test.each([
    ["a picture", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 415, "not_a_spreadsheet"],
    ["a broken workbook", "PK\x03\x04 and no more", 415, "not_a_spreadsheet"],
    ["an empty file", "", 422, "no_headings"],
    ["a table of something else", "Name,Age\nAda,36", 422, "no_headings"],
    ["a sheet with two stakes", "Data;Quota;Stake;Importo\n02/01/2027;2;3;30", 422, "two_stakes"],
    ["a file that is too large", new Uint8Array(21 * 2 ** 20), 413, "history_too_large"],
])("%s is refused", async (_name, content, status, reason) => {
    expect(await upload(bettor, content)).toMatchObject({ status, body: { reason } });
});
