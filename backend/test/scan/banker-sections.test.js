import { expect, test } from "vitest";
import { readSlip } from "../../src/services/scan/text/read-slip.js";
import { photoOf, readPhotos } from "./typed-pages.js";

const createLeg = (match) => `${match}\n1X2: 1     2,00`;
const BANKERS = ["Torino - Roma", "Lazio - Como"].map(createLeg);
const VARIABLE_LEGS = ["Inter - Milan", "Lecce - Pisa", "Genoa - Parma"].map(createLeg);

const readSystem = (...lines) => readPhotos([...lines, "Sistema 2 su 3", "Importo 3,00"].join("\n"));

/** Reads `lines` with "†" as an asterisk. `photoOf` removes real ones, as chat messages use them for emphasis. */
function readWithAsterisks(...lines) {
    const page = photoOf(lines.join("\n"));
    for (const cell of page.lines.flatMap(({ cells }) => cells)) cell.text = cell.text.replaceAll("†", "*");
    return readSlip([page]);
}

const listBankers = ({ rows }) => rows.filter(({ banker }) => banker).map(({ home }) => home);

test.each([
    ["FISSE", "VARIABILI"],
    ["Eventi fissi (2)", "Eventi a sistema (3)"],
    ["Bankers", "Other selections"],
    ["FISSE", "ROTANTI"],
])("the legs between %s and %s are bankers", (bankerHeading, variableHeading) => {
    const slip = readSystem(bankerHeading, ...BANKERS, variableHeading, ...VARIABLE_LEGS);
    expect(listBankers(slip)).toEqual(["Torino", "Lazio"]);
});

test("a section of bankers may come last", () => {
    expect(listBankers(readSystem(...VARIABLE_LEGS, "Bankers", ...BANKERS))).toEqual(["Torino", "Lazio"]);
});

test("a section of bankers with no end leaves the size missing", () => {
    expect(readSystem("FISSE", ...BANKERS, ...VARIABLE_LEGS).systemK).toBeNull();
});

test('"Banker selection" below a leg marks only that leg', () => {
    expect(listBankers(readSystem(BANKERS[0], "  Banker selection", ...VARIABLE_LEGS))).toEqual(["Torino"]);
});

test("a legend makes an asterisk the mark of a banker", () => {
    const slip = readWithAsterisks(createLeg("Torino - Roma †"), ...VARIABLE_LEGS, "† = evento fisso", "Sistema");
    expect(listBankers(slip)).toEqual(["Torino"]);
});

test("asterisks mark a banker when the system counts only the other legs", () => {
    const slip = readWithAsterisks(createLeg("Torino - Roma † †"), ...VARIABLE_LEGS, "Sistema 2 su 3");
    expect(listBankers(slip)).toEqual(["Torino"]);
});

test("asterisks mark no banker when the system counts every leg", () => {
    const slip = readWithAsterisks(createLeg("Torino - Roma † †"), ...VARIABLE_LEGS, "Sistema 2 su 4");
    expect(listBankers(slip)).toEqual([]);
});

test("a player's initial before a dash and a pick marks no banker", () => {
    const lines = ["F VOGEL - 2 OR MORE     1.67", "WERDER BREMEN V BORUSSIA DORTMUND", "PLAYER ASSISTS"];
    const otherLines = ["NO                      1.92", "VALENCIA V BARCELONA", "BOTH SIDES TO SCORE"];
    expect(readPhotos([...lines, ...otherLines].join("\n")).type).toBe("multiple");
});
