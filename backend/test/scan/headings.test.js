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
