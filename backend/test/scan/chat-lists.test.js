import { expect, test } from "vitest";
import { pageOfText } from "../../src/services/scan/text/pasted.js";
import { readSlip } from "../../src/services/scan/text/read-slip.js";
import { summaryOf } from "./typed-pages.js";

const LEGS = ["Inter - Milan 1", "Roma - Lazio X", "Napoli - Torino 2"];
const EXPECTED_ROWS = ["Inter/Milan result 1 @?", "Roma/Lazio result X @?", "Napoli/Torino result 2 @?"];

const readPastedRows = (...lines) => summaryOf(readSlip([pageOfText(lines.join("\n"))]));

test.each([
    ["bulleted", () => "-"],
    ["numbered", (index) => `${index + 1})`],
])("a %s list keeps its first pick", (_name, getPrefix) => {
    const lines = LEGS.map((leg, index) => `${getPrefix(index)} ${leg}`);
    expect(readPastedRows(...lines, "Quota totale 15.20")).toEqual(EXPECTED_ROWS);
});

test.each(["Quota 15.20", "Odds 5/1"])("%j below unpriced legs is not the last leg's price", (line) => {
    expect(readPastedRows(...LEGS, line, "Puntata 5€")).toEqual(EXPECTED_ROWS);
});

test("a dotted time before every match is no price", () => {
    const lines = ["15.00", "18.00", "20.45"].map((time, index) => `${time} ${LEGS[index]}`);
    expect(readPastedRows(...lines, "Puntata 10€")).toEqual(EXPECTED_ROWS);
});

test.each([
    ["1", "result 1"],
    ["X", "result X"],
    ["2-1", "? ?"],
])("%j beside a builder's match keeps a row", (pick, expectedBet) => {
    const rows = readPastedRows("My Combo  5.00", `Inter - Milan  ${pick}`, "- Goal", "- Lautaro marcatore");
    expect(rows[0]).toContain(expectedBet);
});

test("a first leg with a dash and a sign is no address", () => {
    expect(readPastedRows(LEGS[0], "Arsenal vs Chelsea Over 2.5", "Leeds vs Fulham GG")[0]).toBe(EXPECTED_ROWS[0]);
});

test("a priced scorer below the stake keeps a row", () => {
    const legs = ["Inter - Milan 1 @1.85", "Roma - Lazio X @3.10"];
    expect(readPastedRows(...legs, "Puntata 10€", "Haaland marcatore @1.70")).toHaveLength(3);
});

test('"Combinata" below whole legs closes no builder', () => {
    expect(readPastedRows(LEGS[0], "Roma - Lazio Over 2.5", "Combinata 5.74", "Puntata 10€")).toHaveLength(2);
});
