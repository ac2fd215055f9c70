import { expect, test } from "vitest";
import { readPhotos, rowsOf } from "./typed-pages.js";

const FIRST_LEG = ["Leeds v Fulham", "Total Goals", "Over 2.5          1.83"];
const SECOND_LEG = ["Verona v Roma", "Both Teams To Score", "No                2.10"];
const EXPECTED_ROWS = ["Leeds/Fulham goals over 2.5 @1.83", "Verona/Roma btts no @2.1"];

test("a statistic of one form below every bet is a caption", () => {
    expect(rowsOf(...FIRST_LEG, "Avg. goals 2.6", "", ...SECOND_LEG, "Avg. goals 2.1")).toEqual(EXPECTED_ROWS);
});

test("a range of minutes in every leg is not a caption", () => {
    const rows = rowsOf(...FIRST_LEG, "First 15 minutes", "", ...SECOND_LEG, "First 15 minutes");
    expect(rows.join()).not.toMatch(/goals|btts/);
});

test.each(["In-Play 36 mins, score 1-0", "Min. 35 Ris. 0-0", "Score at time of bet: 0-1"])(
    "the state of play in %j is not part of a single",
    (caption) => {
        expect(rowsOf(...FIRST_LEG.toSpliced(1, 0, caption))).toEqual(EXPECTED_ROWS.slice(0, 1));
    },
);

test.each(["2h 14m", "Min. 3", "H2H", "Winning"])("%j beside the match is not part of a single", (badge) => {
    expect(rowsOf(...FIRST_LEG.with(0, `Leeds v Fulham    ${badge}`))).toEqual(EXPECTED_ROWS.slice(0, 1));
});

test("words beyond the match do not turn a whole bet into another market", () => {
    const { rows } = readPhotos("Paulo Dybala      2.70\nPlayer to be Booked\nVerona v Roma\nPenalty awarded");
    expect(rows[0].market).not.toBe("other");
});

test("a code before the market is not part of it", () => {
    expect(rowsOf("INTER - ATALANTA", "SC.044 DOPPIA CHANCE 1X    2,05")).toEqual([
        "INTER/ATALANTA double_chance 1X @2.05",
    ]);
});

test("a special offer above the header is no leg", () => {
    const header = ["Salah to score first 9/2", "", "Double     05/02/2027 10:53"];
    expect(rowsOf(...header, ...FIRST_LEG, ...SECOND_LEG)).toEqual(EXPECTED_ROWS);
});

test.each(["Cash Out: Yes", "Live: No"])("the field %j is not a pick", (field) => {
    expect(rowsOf(...SECOND_LEG, field)).toEqual(EXPECTED_ROWS.slice(1));
});

test("a column that says whether a bet is live holds no picks", () => {
    const rows = rowsOf("Selection   Market   Live   Odds", "Verona v Roma", "Draw        Result   No      9/4");
    expect(rows).toEqual(["Verona/Roma result X @3.25"]);
});

test.each(["Premier League, 1H O/U", "1st Half Goals #12345", "Serie A - 2nd Half"])(
    "a bare pick is not certainly a full-time bet above %j",
    (caption) => {
        expect(rowsOf("Over 1.5          1.83", "Lazio v Como", caption)[0]).toMatch(/^Lazio\/Como \?/);
    },
);
