import { describe, expect, test } from "vitest";
import { readPhotos, rowsOf } from "./typed-pages.js";

describe("labels", () => {
    test("a short word before every price is learned", () => {
        const rows = rowsOf("Pisa - Lecce", "1X2: 1 kv 2.10", "Roma - Como", "U/O 2.5: Over kv 1.80");
        expect(rows).toEqual(["Pisa/Lecce result 1 @2.1", "Roma/Como goals over 2.5 @1.8"]);
    });

    test("a draw before every price is not learned", () => {
        const rows = rowsOf("Pisa - Lecce", "1X2    X    3.10", "Roma - Como", "1X2    X    3.30");
        expect(rows).toEqual(["Pisa/Lecce result X @3.1", "Roma/Como result X @3.3"]);
    });

    test("a word that opens three different markets is learned", () => {
        const rows = rowsOf(
            "Pisa - Lecce",
            "Dicitura 1X2: 1   2.10",
            "Roma - Como",
            "Dicitura U/O 2.5: Over   1.80",
            "Bari - Empoli",
            "Dicitura GG/NG: GG   1.70",
        );
        expect(rows[0]).toBe("Pisa/Lecce result 1 @2.1");
    });

    test("an unknown word in the column of labels is a label", () => {
        const rows = rowsOf(
            "Event     Leeds - Fulham",
            "Market    Anytime Goalscorer",
            "Choice    Sam Long",
            "Price     2/1",
        );
        expect(rows).toEqual(["Leeds/Fulham scorer yes 1 Sam Long @3"]);
    });

    test("a round amount beside the totals is the stake when its label suggests one", () => {
        expect(readPhotos("Pisa - Lecce\n1X2: 1    2.10\nBet Total    5.00\nCash    20.00").stake).toBe(5);
    });

    test("a bullet before each pick does not start a condition", () => {
        const rows = rowsOf(
            "Pisa - Lecce",
            "My Combo   2,55",
            "Risultato finale",
            "> Pisa",
            "Primo marcatore",
            "> Bardi N.",
        );
        expect(rows).toEqual(["Pisa/Lecce result 1", "Pisa/Lecce first_scorer yes Bardi N."]);
    });

    test("a known label needs no colon", () => {
        expect(rowsOf("Ev. Pisa - Lecce", "Merc. 1X2", "Sel. 2    3.10")).toEqual(["Pisa/Lecce result 2 @3.1"]);
    });

    test("a competition's label does not make a tournament bet", () => {
        expect(rowsOf("Manif.: Serie A", "Pisa - Lecce", "1X2: 1    Q.ta 2,10")).toEqual(["Pisa/Lecce result 1 @2.1"]);
    });

    test("a repeated symbol is the bullet of a builder's conditions", () => {
        const rows = rowsOf(
            "Milan v Napoli",
            "Bet Builder at 4.50",
            "+ Total Goals, Under 2.5",
            "+ Total Corners, Over 8.5",
        );
        expect(rows).toEqual(["Milan/Napoli goals under 2.5", "Milan/Napoli corners over 8.5"]);
    });

    test("total odds under an unknown label are not a row", () => {
        const rows = rowsOf("Pisa - Lecce    1    2.10", "Roma - Como     X    3.00", "Vkupen koef.         6.30");
        expect(rows).toHaveLength(2);
    });
});

describe("text in the form of a match", () => {
    test("a country and its league are a heading", () => {
        const rows = rowsOf("OLANDA - EERSTE DIVISIE", "Helmond - Telstar", "1X2: 1    2.10");
        expect(rows).toEqual(["Helmond/Telstar result 1 @2.1"]);
    });

    test("a shop and its town are a heading", () => {
        const rows = rowsOf("Tabaccheria Rossi - Bari", "15/01/2027 11:42:07", "Pisa - Lecce", "1X2: 1    2.10");
        expect(rows).toEqual(["Pisa/Lecce result 1 @2.1"]);
    });

    test("a half-time/full-time pick above its market is the pick", () => {
        const rows = rowsOf("Sunderland - Burnley", "Burnley / Sunderland", "Half Time / Full Time    21.00");
        expect(rows).toEqual(["Sunderland/Burnley ht_ft 2/1 @21"]);
    });

    test("a group forecast has no match", () => {
        const rows = rowsOf("Prima e ultima nel girone", "Brasile - Haiti    1.30", "Vincita potenziale 13,00");
        expect(rows).toEqual(["? other @1.3"]);
    });
});

test("a tournament winner under its competition is a row", () => {
    const rows = rowsOf("Serie A 2026/27", "Vincente", "Inter     2.20", "Pisa - Lecce", "1X2: 1    2.10");
    expect(rows).toEqual(["? other @2.2", "Pisa/Lecce result 1 @2.1"]);
});

test("a substitute badge on a builder's heading applies to its player bets", () => {
    const { rows } = readPhotos(
        "Bet Builder   4.50   SUB ON PLAY ON\nLeeds v Fulham\nSam Long to Score\nOver 2.5 Goals",
    );
    expect(rows.map(({ withSubstitute }) => withSubstitute)).toEqual([true, false]);
});

test("an interval of play stays in the bet", () => {
    expect(rowsOf("Leeds v Fulham", "Over 0.5    3.10", "Total Goals 00:00-09:59")[0]).not.toContain("goals over");
});

test.each([
    "ITA1 Pisa - Lecce",
    "N° 123 Pisa - Lecce",
    "A1234 Pisa - Lecce",
    "123 - Pisa - Lecce",
    "1/1 Pisa - Lecce",
    "Pisa - Lecce [4102]",
])("the code in %s is not part of a name or a bet", (matchLine) =>
    expect(rowsOf(matchLine, "1X2    1    2.10")).toEqual(["Pisa/Lecce result 1 @2.1"]),
);

test("a price in two notations is one price", () => {
    expect(rowsOf("Leeds v Fulham", "Match Result", "Leeds    4/6 (1.67)")).toEqual(["Leeds/Fulham result 1 @1.67"]);
});

test("a title with its own separator does not shift the matches that follow their bets", () => {
    const rows = rowsOf("Punto Verde - Centro Nord", "1X2: 1    2.10", "Pisa v Lecce", "1X2: 2    3.10", "Roma v Como");
    expect(rows).toEqual(["Pisa/Lecce result 1 @2.1", "Roma/Como result 2 @3.1"]);
});

test("the count in a leg's counter is not a pick", () => {
    const rows = rowsOf(
        "Selection 1 of 2",
        "Pisa - Lecce",
        "1X2",
        "1",
        "1.75",
        "Selection 2 of 2",
        "Roma - Como",
        "1X2",
        "X",
        "3.10",
    );
    expect(rows).toEqual(["Pisa/Lecce result 1 @1.75", "Roma/Como result X @3.1"]);
});

test("a hyphenated surname does not displace a match of unknown teams", () => {
    const rows = rowsOf("Helmond v Telstar", "Anytime Goalscorer", "Morgan Gibbs-White    3.10");
    expect(rows).toEqual(["Helmond/Telstar scorer yes 1 Morgan Gibbs-White @3.1"]);
});
