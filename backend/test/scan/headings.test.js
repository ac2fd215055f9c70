import { expect, test } from "vitest";
import { readPhotos, rowsOf } from "./typed-pages.js";

test("a heading beside a labelled code is no part of the first bet", () => {
    const rows = rowsOf("Palinsesto: 37021      Modalità: Singola", "Torino - Roma", "1X2 1° Tempo     X     1,63");
    expect(rows).toEqual(["Torino/Roma result_1h X @1.63"]);
});

test("a system's heading may name the sport", () => {
    const legs = ["Torino v Roma", "Lazio v Como", "Verona v Lecce"].flatMap((match) => [match, "Draw @ 2/1"]);
    expect(readPhotos(["FOOTBALL DOUBLES", ...legs].join("\n"))).toMatchObject({ type: "system", systemK: 2 });
});

test("a country beside a date is not a player", () => {
    const rows = rowsOf(
        ...[
            "FULHAM - LIVERPOOL",
            "37021/6563 INGHILTERRA 10/01/27 20.45",
            "U/O 4.5 PARATE",
            "Pronostico: UNDER     Q. 5,57",
        ],
        ...[
            "VERONA - LECCE",
            "37021/1311 ITALIA 10/01/27 18.30",
            "RISULTATO FINALE 1X2",
            "Pronostico: 1         Q. 2,74",
        ],
    );
    expect(rows[0]).toBe("FULHAM/LIVERPOOL saves under 4.5 @5.57");
});
