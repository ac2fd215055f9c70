import { expect, test } from "vitest";
import { readSlip } from "../../src/services/scan/text/read-slip.js";
import { photoOf, readPhotos, rowsOf } from "./typed-pages.js";

const FIRST_LEG = ["20:45  Real Sociedad - Girona", "       U/O 2.5: UNDER               2,00"];
const SECOND_LEG = ["18:30  Everton - Tottenham", "       GG/NG: GG                    1,50"];
const LAST_LEG = ["15:00  Lazio - Como", "       1X2: X                       3,00"];

const listTeams = (rows) => rows.map((row) => row.split(/[/ ]/)[0]);

test("a leg with a garbled match keeps a row where its time and price stand", () => {
    const rows = rowsOf(
        ...FIRST_LEG,
        ...SECOND_LEG,
        "18:30  Fiorentina - Inter",
        "       DRAW NO BET: 2",
        "20:45  Rstem Yillo Moncheafer Gity",
        "       Pioyer Rasiafs               3,59",
    );
    expect(listTeams(rows)).toEqual(["Real", "Everton", "Fiorentina", "?"]);
});

test("a leg does not take the price of the garbled leg below it", () => {
    const rows = rowsOf(
        ...FIRST_LEG,
        ...SECOND_LEG,
        "18:30  Fiorentina - Inter",
        "       DRAW NO BET: 2",
        "20:45  Rstem Yillo Moncheafer Gity",
        "       Pioyer Rasiafs               3,59",
    );
    expect(rows[2]).toMatch(/^Fiorentina\/Inter .* @\?$/);
});

test("a garbled leg with no price keeps a row between two others", () => {
    const rows = rowsOf(...FIRST_LEG, ...SECOND_LEG, "20:45  Scuille Vtltsrreei", "       Devble Chahce", ...LAST_LEG);
    expect(listTeams(rows)).toEqual(["Real", "Everton", "?", "Lazio"]);
});

test("legs of unsupported markets also show where a garbled leg stands", () => {
    const firstLeg = [FIRST_LEG[0], "       WINNING MARGIN: HOME BY 2    2,00"];
    const rows = rowsOf(...firstLeg, ...SECOND_LEG, "20:45  Scuille Vtltsrreei", "       Devble Chahce", ...LAST_LEG);
    expect(listTeams(rows)).toEqual(["Real", "Everton", "?", "Lazio"]);
});

test("a leg that only the total shows is placed at the bet that no leg took", () => {
    const lines = ["MULTIPLA", "       Vnder/Ouet", ...SECOND_LEG, ...LAST_LEG, "Quota totale  13,95"];
    const { rows } = readPhotos(lines.join("\n"));
    expect(rows.map(({ home }) => home)).toEqual([null, "Everton", "Lazio"]);
});

test("a blurred leg beside another keeps its row in a slip of two columns", () => {
    const rows = rowsOf("~~~~~~~~~~~~~~~        ~~~~    Torino - Roma    1X   3,55", "Verona - Lecce    X2   3,04");
    expect(rows).toEqual(["? ? ? @?", "Torino/Roma double_chance 1X @3.55", "Verona/Lecce double_chance X2 @3.04"]);
});

test("a leg with no separator stays in order in a slip of two columns", () => {
    const rows = rowsOf("Verona - Lecce      X2   1,32    Torino - Roma    1X   3,55", "Juventus  Bologna   1    5,54");
    expect(listTeams(rows)).toEqual(["Verona", "Torino", "Juventus"]);
});

test("the crop of a leg with no teams shows its blurred match line", () => {
    const lines = [
        ...FIRST_LEG,
        "37   ~~~~~~~~~  ~~~~~~~~    10/01",
        "                     X/2            3,45",
        ...LAST_LEG,
    ];
    const page = photoOf(lines.join("\n"));
    expect(readSlip([page]).rows[1].region.box.y).toBe(page.lines[2].box.y);
});
