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
