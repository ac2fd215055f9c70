import { romeDay } from "@novanta/rules/days.js";
import { expect, test } from "vitest";
import { readHistoryFile } from "../../src/services/history/import/read-file.js";
import { workbook } from "../support/history.js";

const NOW = new Date("2027-01-10T12:00:00Z");

async function read(file) {
    const { readings, problems } = await readHistoryFile(
        Array.isArray(file) ? Buffer.from(file.join("\r\n")) : file,
        NOW,
    );
    const slips = readings.map(({ slip, createdAt, ...rest }) => ({ ...slip, ...rest, day: romeDay(createdAt) }));
    return { slips, problems };
}

test("an Italian sheet with a title, gaps, a repeated header and a total", async () => {
    const header = "DATA;Partita;Esito;Quota;Importo (€);Risultato;Vincita";
    const { slips, problems } = await read([
        "Le mie scommesse;;;",
        "",
        header,
        "3/1/27;Inter-Milan;1X;1,40;€ 1.000,00;V;1.400,00 €",
        ";;;;;;",
        "Dicembre",
        header,
        "12 dicembre 2026;Roma - Lazio;Over 2,5;1,85;3,5;vinta;6,475",
        "13.12.2026 20:45;Pisa - Bari;GG;2;10;P;20",
        "2026-12-14;Como - Lecce;Vince a zero e segna di testa;9;2;;18",
        "Totale;;;;1.015,50;;1.406,48",
    ]);
    expect(problems).toEqual([]);
    expect(slips).toMatchObject([
        { day: "2027-01-03", stake: 1000, paid: 1400, currency: "EUR", selections: [{ market: "double_chance" }] },
        { day: "2026-12-12", paid: 6.48, selections: [{ market: "goals", pick: "over", line: 2.5, result: "won" }] },
        { day: "2026-12-13", paid: 0, selections: [{ market: "btts", result: "lost" }] },
        { paid: null, selections: [{ market: "other", pick: "Vince a zero e segna di testa", result: null }] },
    ]);
});

test.each([",", ";", "\t", "|"])("an English sheet separated by %j", async (separator) => {
    const lines = [
        "Date,Home,Away,Market,Selection,Odds,Bet,Result,W/L,P/L",
        "2 Jan 2027,Arsenal,Chelsea,Match result,Chelsea,5/2,£10,0-1,W,+£25.00",
        "02-Jan-27,Leeds,Fulham,Corners,Over 9.5,EVS,£5,1-1,L,(£5.00)",
        "03/01/2027,Leeds,Everton,Draw no bet,Leeds,1.8,£5,1-1,V,0",
        "03/01/2027,Wolves,Spurs,BTTS,Yes,1.8,£10,1-0,Cashed out,-£3.50",
    ];
    expect((await read(lines.map((line) => line.replaceAll(",", separator)))).slips).toMatchObject([
        { currency: "GBP", paid: 35, selections: [{ market: "result", pick: "2", odds: 3.5 }] },
        { day: "2027-01-02", paid: 0, selections: [{ market: "corners", line: 9.5, odds: 2 }] },
        { paid: 5, selections: [{ result: "void" }] },
        { paid: 6.5, cashedOut: true, selections: [{ result: null }] },
    ]);
});

test("a multiple is the rows under one stake, or those of one number", async () => {
    const { slips } = await read([
        "N.;Data;Partita;Pronostico;Quota;Puntata;Esito",
        ";02/01/2027;A - B;1;2;10;Vinta",
        ";;C - D;X;3;;",
        "7;03/01/2027;A - B;1;2;10;Vinta",
        "7;03/01/2027;C - D;X;3;10;Persa",
        "8;03/01/2027;A - B;1;2;10;Persa",
        "8;;C - D;X;3;;",
    ]);
    expect(slips.map(({ type, paid, selections }) => [type, paid, ...selections.map(({ result }) => result)])).toEqual([
        ["multiple", 60, "won", "won"],
        ["multiple", 0, "won", "lost"],
        ["multiple", 0, null, null],
    ]);
});

test("with no results, winnings tell them, with or without the stake", async () => {
    const rows = ["25", "15", "0", "-10", ""].map((amount) => `02/01/2027,2.5,10,${amount}`);
    const { slips } = await read(["Date,Odds,Stake,Winnings", ...rows]);
    expect(slips.map(({ paid }) => paid)).toEqual([25, 25, 0, 0, null]);
});

test("a return may leave out the stake, and a lost bet may show no gain", async () => {
    const rows = ["Won,15,", "Won,15,15", "Won,25,15", "Won,26,", "Lost,0,0", "Void,0,0"];
    const { slips } = await read([
        "Date,Odds,Stake,Status,Result,Return,Profit",
        ...rows.map((row) => `02/01/2027,2.5,10,Settled,${row}`),
    ]);
    expect(slips.map(({ paid }) => paid)).toEqual([25, 25, 25, 26, 0, 10]);
});

test.each([
    ["31/02/2026,A v B,2,10,Won,", "unreadable", "Date"],
    [",A v B,2,10,Won,", "missing", "Date"],
    ["02/03/2027,A v B,2,10,Won,", "future", "Date"],
    ["02/01/2027,A v B,,10,Won,", "missing", "Odds"],
    ["02/01/2027,A v B,2,,Won,", "missing", "Stake"],
    ["02/01/2027,A v B,2,-10,Won,", "unreadable", "Stake"],
    ["02/01/2027,A v B,2,1.250,Won,", "ambiguous", "Stake"],
    ["02/01/2027,A v B,2,10,P,", "ambiguous", "Result"],
    ["02/01/2027,A v B,2,10,Maybe,", "unreadable", "Result"],
    ["02/01/2027,A v B,2,10,Lost,7", "contradicts", "Return"],
    ["02/01/2027,A v B,2,10,Won,7", "contradicts", "Return"],
    ["02/01/2027,A v B,2,10,Cash out,", "no_amount", null],
    ["02/01/2027,A v B,2,50,10,Won,25", "extra_cells", null],
    ['02/01/2027,"A v B,2,10,Won,', "missing", "Stake"],
])("%s is named, and the rows around it are kept", async (line, cause, column) => {
    const good = "01/01/2027,C v D,2,10,Won,20";
    const { slips, problems } = await read(["Date,Match,Odds,Stake,Result,Return", good, line, good]);
    expect(problems).toMatchObject([{ row: 3, cause, column }]);
    expect(slips).toHaveLength(2);
});

test("every sheet of a workbook that holds bets is read", async () => {
    const header = ["Data", "Evento", "Segno", "Quota", "Puntata", "Esito"];
    const { slips, problems } = await read(
        workbook({
            Riepilogo: [["Profitto", 12]],
            Dicembre: [["Dicembre"], [], header, [new Date("2026-12-05"), "Inter - Milan", 1, 1.85, 2.5, "Vinta"]],
            Gennaio: [header, [new Date("2027-01-02"), "Roma - Lazio", "X", "boh", 5, "Persa"]],
        }),
    );
    expect(slips).toMatchObject([{ day: "2026-12-05", stake: 2.5, paid: 4.62, selections: [{ market: "result" }] }]);
    expect(problems).toEqual([{ sheet: "Gennaio", row: 2, cause: "unreadable", column: "Quota", value: "boh" }]);
});
