import { describe, expect, test } from "vitest";
import { rowsOf } from "./typed-pages.js";

const TABLE_ROWS = ["TORINO - SASSUOLO      2      2,66", "LECCE - ROMA           X      3,10"];

describe("an unknown team's name is joined when it wraps", () => {
    test("before the separator", () => {
        const rows = rowsOf(...TABLE_ROWS, "ARZIGNANO              1      1,30", "VALCHIAMPO - PISA");
        expect(rows[2]).toBe("ARZIGNANO VALCHIAMPO/PISA result 1 @1.3");
    });

    test("onto the line with the price", () => {
        const rows = rowsOf(
            "LECCE - ROMA           3,10",
            "1X2: X",
            "PISA - ARZIGNANO",
            "VALCHIAMPO             1,30",
            "1X2: 1",
        );
        expect(rows[1]).toBe("PISA/ARZIGNANO VALCHIAMPO result 1 @1.3");
    });

    test("back to the margin of a date", () => {
        const rows = rowsOf("17/01 18:30 CHELSEA - BOREHAM", "WOOD", "1X2: 1                   1,45");
        expect(rows).toEqual(["CHELSEA/BOREHAM WOOD result 1 @1.45"]);
    });

    test("over three lines", () => {
        const rows = rowsOf(...TABLE_ROWS, "PERGOLETTESE -         1      1,30", "ARZIGNANO", "VALCHIAMPO");
        expect(rows[2]).toBe("PERGOLETTESE/ARZIGNANO VALCHIAMPO result 1 @1.3");
    });
});

describe("the longest match does not absorb", () => {
    const OTHER_LEG = ["Lecce - Roma", "1X2: 2     1.46"];

    test("a pick that names its team", () => {
        const rows = rowsOf(...OTHER_LEG, "Leeds - Brighton", "Brighton 2-1", "Correct Score  9.00");
        expect(rows[1]).toBe("Leeds/Brighton correct_score 1-2 @9");
    });

    test("the player of its bet", () => {
        const rows = rowsOf(...OTHER_LEG, "Sunderland - Pergolettese", "Brobbey", "Anytime Goalscorer   3.10");
        expect(rows[1]).toBe("Sunderland/Pergolettese scorer yes 1 Brobbey @3.1");
    });

    test("the slip's header", () => {
        const rows = rowsOf("TABACCHERIA CENTRALE SNC", "Pergolettese - Lumezzane", "1X2: 1              2.10");
        expect(rows).toEqual(["Pergolettese/Lumezzane result 1 @2.1"]);
    });
});

test("a player's surname is joined from the next line", () => {
    const rows = rowsOf("Inter v Roma", "Anytime Goalscorer - Nicolo   3.10", "Barella");
    expect(rows).toEqual(["Inter/Roma scorer yes 1 Nicolo Barella @3.1"]);
});

test("a hyphenated team stacked above its opponent stays one team", () => {
    expect(rowsOf("Al-Taawoun", "Villarreal", "1X2: 2                  1.60")).toEqual([
        "Al-Taawoun/Villarreal result 2 @1.6",
    ]);
});
