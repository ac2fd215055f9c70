import { missingFields } from "@novanta/rules/markets/selection.js";
import fc from "fast-check";
import { expect, test } from "vitest";
import { LEXICON } from "../../src/services/scan/text/wording/lexicon.js";
import { readPhotos, summaryOf } from "./typed-pages.js";

const SEED = 90;
const MATCHES = ["Torino - Udinese", "Leeds v Fulham", "Portonovo - Aurelia", "Siviglia - Atl. Madrid", "Lens vs Nice"];
const BETS = [
    ["Esito finale 1X2", "X", "result X"],
    ["U/O 2,5", "Over", "goals over 2.5"],
    ["Both Teams to Score", "No", "btts no"],
    ["Total Corners", "Under 9.5", "corners under 9.5"],
    ["Multigol Casa", "1-3", "multigoal_home 1-3"],
    ["Anytime Goalscorer", "Luca Bianchi", "scorer yes 1 Luca Bianchi"],
    ["Rigore Si/No", "Si", "other"],
];
const LAYOUTS = [
    ({ match, market, pick, odds }) => [match, `${market}    ${pick}    ${odds}`],
    ({ match, market, pick, odds }) => [`${match}    ${odds}`, `${market}: ${pick}`],
    ({ match, market, pick, odds }) => [`${pick}    ${odds}`, market, match, ""],
    ({ match, market, pick, odds }) => [`${pick}    ${odds}`, match, market, ""],
    ({ match, market, pick, odds }) => ["Serie A   10/01 20:45", match, market, pick, odds],
    ({ match, market, pick, odds }) => [`${match}   ${market}   ${pick}   ${odds}`],
];

const legs = fc.uniqueArray(
    fc.record({
        match: fc.constantFrom(...MATCHES),
        bet: fc.constantFrom(...BETS),
        cents: fc.integer({ min: 101, max: 1500 }),
    }),
    { minLength: 2, selector: ({ match }) => match },
);
const fieldsOf = ({ match, bet: [market, pick], cents }) => ({ match, market, pick, odds: (cents / 100).toFixed(2) });
const rowOf = ({ match, bet, cents }) => `${match.replace(/ (-|vs?) /, "/")} ${bet[2]} @${cents / 100}`;

test("any legs in any layout are read right", () => {
    const property = fc.property(legs, fc.constantFrom(...LAYOUTS), (some, layout) => {
        expect(summaryOf(readPhotos(some.map(fieldsOf).flatMap(layout).join("\n")))).toEqual(some.map(rowOf));
    });
    fc.assert(property, { seed: SEED, numRuns: 30 });
});

test("with one part blurred, every row is in its place, and right or flagged", () => {
    const parts = fc.constantFrom("match", "market", "pick", "odds");
    const layouts = fc.constantFrom(...LAYOUTS.toSpliced(1, 1));
    const property = fc.property(legs, layouts, fc.nat(), parts, (some, layout, place, part) => {
        const hit = place % some.length;
        const printed = some
            .map(fieldsOf)
            .map((fields, index) => (index === hit ? { ...fields, [part]: "~~~~~~" } : fields));
        const rows = summaryOf(readPhotos(printed.flatMap(layout).join("\n")));
        expect(rows).toEqual(some.map(rowOf).with(hit, expect.stringContaining("?")));
    });
    fc.assert(property, { seed: SEED, numRuns: 50 });
});

test("whatever the text, a row is either flagged or fit to save", () => {
    const scrap = fc.oneof(
        fc.constantFrom(...LEXICON.map(({ phrase }) => phrase)),
        fc.constantFrom(
            ...MATCHES,
            ...BETS.flat(),
            "Bet Builder",
            "Sistema 2/3",
            "Yankee",
            "F",
            "Puntata",
            "Quota totale",
            "Vincita",
        ),
        fc.constantFrom("1,85", "2.25", "0", "0,00", "4/5", "+125", "-1", "99999999999", "31/02/27", "50%", "~~~~~"),
        fc.string({ unit: "grapheme", maxLength: 6 }),
    );
    const texts = fc.array(fc.tuple(scrap, fc.constantFrom("", " ", "   ", "\n", ": ", " - ")), {
        maxLength: 30,
        size: "max",
    });
    const property = fc.property(texts, (scraps) => {
        const { rows, type, stake } = readPhotos(scraps.flat().join(""));
        expect(stake === null || stake >= 0).toBe(true);
        for (const row of rows.filter(({ causes }) => !Object.keys(causes).length)) {
            expect(missingFields({ ...row, matchId: "m1", playerName: row.player }, type)).toEqual([]);
        }
    });
    fc.assert(property, { seed: SEED, numRuns: 100 });
});
