import { marketCode, parseMarket } from "@novanta/rules/markets/codes.js";
import { MARKETS } from "@novanta/rules/markets/table.js";
import { betGrid, findMarkets, typedBet } from "@/components/editor/form/choices";
import { OFFER_CHANGES, coversOf, draftOf, withRows, withSelection, withType } from "@/components/editor/form/draft";
import { changeRow, keepUnmatched, onMatch, removeRow, toggleBuilder } from "@/components/editor/form/edits";
import { differsFromPrint, openOffers, openWarnings } from "@/components/editor/form/notes";
import { reviewOf } from "@/components/editor/form/review";
import { findNextFlaggedRow, missingOf, rowOf } from "@/components/editor/form/rows";
import { suggestionsFor } from "@/components/editor/form/suggestions";
import { sendingSize } from "@/screens/scan/photoSize";
import { sampleMatch } from "./support/samples";
import { sampleScan, scannedRow } from "./support/scans";

const draft = (fields, language = "en") => draftOf(sampleScan(fields), { language, clientKey: "key" });
const row = (fields) => rowOf(scannedRow(fields), 0, "en");
const legsAt = (...prices) => prices.map((odds, index) => scannedRow({ id: `m${index}`, odds }));

describe("totals", () => {
    test.each([
        ["1,85", "10", 18.5],
        ["1.85", "10.00", 18.5],
        ["17/20", "€ 10", 18.5],
        ["1,80", "2,50", 4.5],
        ["1/3", "3", 4],
        ["2", "0", 0],
        ["1", "10", null],
        ["2", "ten", null],
    ])("odds %s and stake %s return %s", (odds, stake, expected) => {
        const review = reviewOf({ ...draft({ type: "single" }), stake, rows: [{ ...row(), odds }] });
        expect([review.potentialReturn, Boolean(review.slip)]).toEqual([expected, expected !== null]);
    });

    test("the total odds show before there is a stake", () => {
        expect(reviewOf(draft({ stake: null }))).toMatchObject({ totalOdds: 8, slip: null, faults: ["stake_missing"] });
    });

    test("a bonus that is no number blocks a multiple only", () => {
        const typed = { ...draft(), bonus: "x" };
        expect(reviewOf(typed)).toMatchObject({ slip: null, hasBadBonus: true });
        expect(reviewOf(withType(typed, "system")).potentialReturn).toBe(40);
    });

    test("a Trixie puts its unit stake on four combinations, and waits for that stake", () => {
        const system = draft({ type: "system", selections: legsAt(2, 3, 4) });
        const [{ name, sizes }] = coversOf(system);
        expect(name).toBe("Trixie");
        expect(reviewOf({ ...system, sizes })).toMatchObject({ slip: null, faults: ["stake_missing"] });
        expect(reviewOf({ ...system, sizes, unitStake: "1" })).toMatchObject({ stake: 4, potentialReturn: 50 });
    });

    test("a system whose size was not read is given none", () => {
        expect(reviewOf(withType(draft({ type: "system" }), "system")).faults).toEqual(["system_size"]);
    });

    const sizes = (...stakes) => stakes.map((stake, index) => ({ k: index + 2, stake }));
    test.each([
        { stake: 1234.5, bonusPercent: 7.5, currency: "GBP" },
        { bonusAmount: 3.2, freeBet: true },
        { type: "system", systemK: 2 },
        { type: "system", stake: 7, systemSizes: sizes(6, 1) },
        { type: "system", stake: 0.4, systemSizes: sizes(0.3, 0.1) },
    ])("%j comes out of the editor as it went in", (terms) => {
        for (const language of ["en", "it"]) {
            expect(reviewOf(JSON.parse(JSON.stringify(draft(terms, language)))).slip).toMatchObject(terms);
        }
    });
});

describe("what could not be read", () => {
    test("an unread scorer line is asked for, not taken as one goal", () => {
        const scorer = { market: "scorer", pick: "yes", playerName: "Kane" };
        expect(missingOf(row(scorer))).toEqual([]);
        expect(missingOf(row({ ...scorer, causes: { line: "unreadable" } }))).toEqual(["line"]);
    });

    test("an unknown market on an unknown match still needs the user's word on the match", () => {
        const unknown = row({ match: null, market: "other", pick: "Palo", causes: { matchId: "not_found" } });
        const doubtful = row({ match: null, causes: { matchId: "ambiguous" } });
        expect(missingOf(unknown)).toEqual(["matchId"]);
        expect(keepUnmatched([unknown, doubtful]).map(({ eventName }) => eventName)).toEqual(["INTER – MILAN", null]);
    });

    test.each([
        [{ odds: null, offers: { odds: 1.9 } }, ["odds"]],
        [{ pick: null }, ["bet", "bet", "bet"]],
        [{ market: null, pick: "over", offers: { market: "goals", line: 2.5 } }, ["bet", "ownMarket"]],
        [{ market: null, pick: "over", line: 9.5, offers: { market: "corners" } }, ["bet", "ownMarket"]],
        [{ market: null, pick: null, offers: { market: "other", pick: "Nutmegs: Yes" } }, ["ownMarket"]],
        [{ match: null, candidates: { matches: [sampleMatch()] } }, ["match", "ownEvent"]],
        [
            { market: "scorer", pick: "yes", player: "KANE", candidates: { players: [{ id: "p", name: "Kane" }] } },
            ["player", "ownPlayer"],
        ],
    ])("each suggestion completes its row (%#)", (fields, kinds) => {
        const flagged = row(fields);
        const suggestions = suggestionsFor(flagged, missingOf(flagged)[0], "it");
        expect(suggestions.map(({ kind }) => kind)).toEqual(kinds);
        expect(suggestions.flatMap(({ changes }) => missingOf({ ...flagged, ...changes }))).toEqual([]);
    });

    test("a printed total above the rows is pointed out, and offered as a bonus", () => {
        const scanned = draft({ selections: legsAt(3, 2, 3.05), printed: { totalOdds: 22.26 } });
        expect(differsFromPrint(scanned, reviewOf(scanned))).toBe(true);
        expect(openOffers(scanned, reviewOf(scanned))).toEqual([["bonusAmount", 39.6]]);
        const taken = { ...scanned, ...OFFER_CHANGES.bonusAmount(39.6, "it") };
        expect(reviewOf(taken).potentialReturn).toBe(222.6);
        expect(openOffers(taken, reviewOf(taken))).toEqual([]);
    });

    test("the warning of a missing leg ends when the rows can be held against the total", () => {
        const scanned = draft({ printed: { totalOdds: 8 }, warnings: ["legs_missing"] });
        expect(openWarnings(scanned, { totalOdds: null })).toEqual(["legs_missing"]);
        expect(openWarnings(scanned, reviewOf(scanned))).toEqual([]);
    });
});

describe("rows", () => {
    test("the type follows the number of rows, and one bet is added once", () => {
        const bet = { match: sampleMatch(), market: "goals", pick: "over", line: 2.5 };
        const grown = withSelection(draft({ type: "single", selections: legsAt(2) }), bet, "it");
        expect(withSelection(grown, bet, "it")).toMatchObject({ type: "multiple", rows: [{}, { line: "2,5" }] });
        expect(withRows(grown, grown.rows.slice(1)).type).toBe("single");
    });

    test("rows of one match share a builder's price, until only one is left", () => {
        const start = draft({ selections: [scannedRow(), scannedRow({ id: "m2" }), scannedRow({ pick: "X" })] });
        const joined = toggleBuilder(start.rows, start.rows[2]);
        const rows = changeRow(joined, joined[0], { groupOdds: "3" });
        expect(reviewOf({ ...start, rows: joined }).flagged).toBe(2);
        expect(reviewOf({ ...start, rows }).potentialReturn).toBe(60);
        expect(removeRow(rows, rows[0]).map(({ group }) => group)).toEqual([null, null]);
    });

    test("the search for the next flagged row wraps around", () => {
        const { rows } = draft({ selections: legsAt(null, 2, null, 2) });
        expect([1, 3].map((startKey) => findNextFlaggedRow(rows, startKey).key)).toEqual([2, 0]);
    });

    test("a builder's flagged condition comes before its missing price", () => {
        const { rows } = draft({ selections: [scannedRow({ group: "a" }), scannedRow({ group: "a", pick: null })] });
        expect(findNextFlaggedRow(rows, 0).key).toBe(1);
    });

    test("a player does not follow a row to other teams", () => {
        const scorer = row({ market: "scorer", playerId: "p9", playerName: "Lautaro" });
        expect(onMatch(scorer, sampleMatch({ id: "rematch" }))).not.toHaveProperty("playerId");
        expect(onMatch(scorer, sampleMatch({ home: { id: "roma" } })).playerId).toBeNull();
    });
});

describe("the market picker", () => {
    const bases = (text) => findMarkets(text, "en").flatMap((group) => group.bases);

    test("offers every pick of every market and scope, each ready to save", () => {
        expect([...bases(""), "other"]).toEqual(Object.keys(MARKETS));
        const scopes = [null, "home", "away"].flatMap((team) => [null, "1h", "2h"].map((half) => ({ team, half })));
        const codes = bases("").flatMap((base) => scopes.map((scope) => marketCode({ base, ...scope })));
        for (const code of codes.filter(parseMarket)) {
            const { bets } = betGrid(code);
            expect(new Set(bets.map(({ pick }) => pick))).toEqual(new Set(parseMarket(code).picks));
            expect(bets.flatMap((bet) => missingOf(row({ ...bet, playerName: "Kane" })))).toEqual([]);
        }
    });

    test("is searched in either language, and takes a typed pick", () => {
        expect([bases("ANGOLI"), bases("corner over")]).toEqual([["corners"], ["corners"]]);
        expect(typedBet("correct_score", "5 : 1")).toEqual({ market: "correct_score", pick: "5-1", line: null });
        expect(typedBet("multigoal", "7-2")).toBeNull();
    });
});

test.each([
    ["a camera's photo", [6048, 8064], [2121, 2828]],
    ["a long screenshot", [1170, 9000], [883, 6794]],
    ["a very long one", [1080, 24000], [720, 16000]],
    ["a small image", [600, 900], [600, 900]],
])("%s is sent at a size that can be read", (_name, [width, height], expected) => {
    expect(Object.values(sendingSize({ width, height }))).toEqual(expected);
});
