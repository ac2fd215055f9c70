import { expect, test } from "vitest";
import { rowsOf } from "./typed-pages.js";

test("an article about football has no rows", () => {
    const paragraph =
        "Arsenal beat Chelsea 3-0 at home on Sunday and the result leaves both teams level on points with over half " +
        "of the season gone. The first goal came from a corner and the visitors had no shots on target before half " +
        "time. Their manager said that a draw would have been fair, although two yellow cards and a late red did " +
        "not help. Tickets for the away match cost 45.00 and go on sale on Monday. ";
    const lines = paragraph.repeat(3).match(/.{25,42}( |$)/g);
    expect(rowsOf(...lines)).toEqual([]);
});

test("legs that are printed in lower case are not prose", () => {
    const matches = [
        "pisa - cremonese",
        "torino - udinese",
        "lecce - parma",
        "verona - genoa",
        "lazio - como",
        "milan - napoli",
    ];
    expect(rowsOf(...matches.flatMap((match) => [match, "esito finale: pareggio    3,10"]))).toHaveLength(6);
});
