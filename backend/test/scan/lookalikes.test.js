import { expect, test } from "vitest";
import { settleLookalikes } from "../../src/services/scan/image/lookalikes.js";

test.each([
    ["C0MO", "COMO"],
    ["0ver", "Over"],
    ["W.ll", "W.II"],
    ["lraq", "Iraq"],
    ["1x2:", "1X2:"],
    ["g.5", "9.5"],
    ["qo", "90"],
    ["£2.0O", "£2.00"],
    ["l6:00", "16:00"],
    ["TOTAL|:", "TOTALI:"],
    ["l0", "10"],
    ["W%", "**"],
    ["1(+O.5)", "1(+0.5)"],
    ["CornerS", "Corners"],
    ["FlNALE", "FINALE"],
    ["10/o1/27", "10/01/27"],
])("%s is %s", (read, printed) => {
    expect(settleLookalikes(read)).toBe(printed);
});

test.each(["Il", "Over0.5", "MULTIGOL0-2", "U20", "McTominay", "OVER10", "gg/go"])("%s stays as it is", (word) => {
    expect(settleLookalikes(word)).toBe(word);
});
