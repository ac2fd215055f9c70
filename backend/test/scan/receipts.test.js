import { describe, expect, test } from "vitest";
import { readPhotos, rowsOf, summaryOf } from "./typed-pages.js";

const LECCO = ["Lecco - Novara", "1X2            1         2.10"];
const BARI = ["Bari - Empoli", "U/O 2.5        Over      1.90"];
const BOTH = ["Lecco/Novara result 1 @2.1", "Bari/Empoli goals over 2.5 @1.9"];

describe("the printer's own marks", () => {
    test.each([".2,10", ". .2,10", "..2 ,10", "Q.2,10"])("%s after a leader is a price", (price) => {
        expect(rowsOf("Lecco - Novara", "Esito finale 1X2", `1.                   ${price}`, ...BARI)).toEqual(BOTH);
    });

    test("an upright rule that is read as 1 is no home win", () => {
        expect(
            rowsOf("Lecco - Novara", "Multigol     1 2-4     1 2.10", "Bari - Empoli", "U/O 2.5      | Over    | 1.90"),
        ).toEqual(["Lecco/Novara multigoal 2-4 @2.1", BOTH[1]]);
    });

    test("a column of home wins is no rule", () => {
        const rows = rowsOf(
            ...["Lecco - Novara", "Bari - Empoli", "Pisa - Como"].flatMap((match) => [match, LECCO[1]]),
        );
        expect(rows.map((row) => row.split(" ")[2])).toEqual(["1", "1", "1"]);
    });

    test.each([
        ["Selection 1", "Selection 2"],
        ["01", "02"],
        ["[1]", "[2]"],
        ["A)", "B)"],
    ])("%s and %s count the legs", (first, second) => {
        expect(rowsOf(`${first} ${LECCO[0]}`, LECCO[1], `${second} ${BARI[0]}`, BARI[1])).toEqual(BOTH);
    });

    test("a label that every leg repeats is no part of a player's name", () => {
        const leg = (match, bet) => [match, `Dicitura: ${bet}`, "Over                     2.10"];
        expect(
            rowsOf(...leg("Pisa - Como", "Paz N. U/O 1.5 tiri in porta"), ...leg("Bari - Empoli", "U/O 2.5")),
        ).toEqual(["Pisa/Como player_shots_on_target over 1.5 Paz N. @2.1", "Bari/Empoli goals over 2.5 @2.1"]);
    });
});

describe("what surrounds the legs", () => {
    test("a shop's address, codes and warning make no leg", () => {
        const head = ["9 Mill Road - Leeds", "Slip No: 5521    Op: 2"];
        const foot = ["Total                   10.00", "Over 18s only - BeGambleAware"];
        const slip = readPhotos([...head, ...LECCO, ...BARI, ...foot].join("\n"));
        expect([slip.stake, ...summaryOf(slip)]).toEqual([10, ...BOTH]);
    });

    test.each(["Prima Categoria", "Prima Regionale        17/10/26 15:00", "Ottavi di finale"])(
        "%s is no market",
        (league) => {
            expect(rowsOf(LECCO[0], league, LECCO[1], BARI[0], league, BARI[1])).toEqual(BOTH);
        },
    );

    test("a league in brackets is no part of a name, and a women's side is", () => {
        expect(rowsOf("Lecco - Novara (Interregionale)", LECCO[1], "Bari (Women) - Empoli (Women)", BARI[1])).toEqual([
            BOTH[0],
            "Bari (Women)/Empoli (Women) goals over 2.5 @1.9",
        ]);
    });

    test("Sheffield Wednesday before a time is no weekday", () => {
        expect(rowsOf("Hull v Sheffield Wednesday 15:00", "Match Result: Draw     5/2")).toEqual([
            "Hull/Sheffield Wednesday result X @3.5",
        ]);
    });

    test("a pick may follow a price that opens its leg", () => {
        expect(rowsOf("2.10  2", "      Draw No Bet", "      Lecco - Novara")).toEqual([
            "Lecco/Novara draw_no_bet 2 @2.1",
        ]);
    });

    test.each(["HT", "Intervallo", "2nd Half 67'", "1st Half 23:10", "Starts in 12 mins", "Risultato: 2-1 (1-0)"])(
        "%s is how the match stands",
        (state) =>
            expect(rowsOf(`${LECCO[0]}                    ${state}`, LECCO[1], "", state, ...BARI)).toEqual(BOTH),
    );

    test("HT straight under a bet is flagged", () => {
        expect(rowsOf(...LECCO, "HT", ...BARI)).toEqual(["Lecco/Novara ? ? @2.1", BOTH[1]]);
    });

    test("a half under a priced pick is its market", () => {
        expect(rowsOf("Hull          2.60", "Half-Time", "Hull v Leeds")).toEqual(["Hull/Leeds result_1h 1 @2.6"]);
    });

    test("a half that may be the match's or the bet's is flagged, unless it runs on from the market", () => {
        expect(rowsOf("Lecco - Novara                    1st Half", LECCO[1], ...BARI, "1st Half")).toEqual([
            "Lecco/Novara ? ? @2.1",
            "Bari/Empoli goals_1h over 2.5 @1.9",
        ]);
    });
});

describe("text that runs on", () => {
    test("an unknown team keeps the word that had no room", () => {
        expect(rowsOf("Real Collemare - Unione Borgo", "Fiorito", LECCO[1], ...BARI)).toEqual([
            "Real Collemare/Unione Borgo Fiorito result 1 @2.1",
            BOTH[1],
        ]);
    });

    test("a line that short matches have too is no part of a name", () => {
        expect(rowsOf("Real Collemare - Unione Borgo", "Toscana", LECCO[1], BARI[0], "Puglia", BARI[1])).toEqual([
            "Real Collemare/Unione Borgo result 1 @2.1",
            BOTH[1],
        ]);
    });

    test.each([
        ["Asian Handicap: St", "Mirren -1.5", "asian_handicap 1 -1.5"],
        ["Shots on Target - Rob", "Tennant - Over 0.5", "player_shots_on_target over 0.5 Rob Tennant"],
    ])("%s may break inside a name", (first, second, bet) => {
        expect(rowsOf("St Mirren v Celtic", `${first}        6/4`, second)).toEqual([`St Mirren/Celtic ${bet} @2.5`]);
    });
});

describe("a builder among other legs", () => {
    const conditions = ["GG/NG: GG", "U/O 8.5 corner: Over"];
    const rows = ["Pisa/Como btts yes @3.4", "Pisa/Como corners over 8.5 @3.4"];

    test("may have a heading that we do not know", () => {
        expect(rowsOf("Pisa - Como    Fantamix   3.40", ...conditions, ...BARI)).toEqual([...rows, BOTH[1]]);
    });

    test("may end in the slip's only labelled price", () => {
        expect(rowsOf(...BARI, "Pisa - Como", "Bet Builder", ...conditions, "Quota        3.40")).toEqual([
            BOTH[1],
            ...rows,
        ]);
    });

    test("does not take in the blurred leg above it", () => {
        const blurred = ["~~~~~~~~~~~~~~~", "~~~~~~~~~~", "~~~~~~                   ~~~~"];
        expect(rowsOf(...BARI, ...blurred, "Pisa - Como              3.40", ...conditions)).toEqual([
            BOTH[1],
            "? ? ? @?",
            ...rows,
        ]);
    });
});

test("banker switches stay off when some are misread", () => {
    const legs = [
        ["F", "Lecco - Novara"],
        ["E", "Bari - Empoli"],
        ["5", "Pisa - Como"],
        ["F", "Roma - Lazio"],
    ];
    const lines = legs.flatMap(([mark, match]) => [`    ${match}`, `${mark}   GG/NG: GG        1.90`]);
    const slip = readPhotos([...lines, "Triple   x4   1,00"].join("\n"));
    expect([slip.systemK, slip.rows.filter(({ banker }) => banker)]).toEqual([3, []]);
});

describe("a system", () => {
    const PISA = ["Pisa - Como", "GG/NG          GG        1.70"];
    const read = (...lines) => readPhotos([...lines, ...LECCO, ...BARI, ...PISA, "Importo     3,00"].join("\n"));
    const banked = (match) => read("Sistema 2/3", "F = fissa", match, "1X2            2         1.40");

    test.each(["Schedina sistema 2/3", "Sist. 2 di 3", "3 doppie da 1,00"])("may be headed %s", (heading) => {
        expect(read(heading)).toMatchObject({ type: "system", systemK: 2, stake: 3 });
    });

    test("may mark a banker after its match", () => {
        expect(banked("Roma - Lazio (F)").rows.map(({ banker }) => banker)).toEqual([true, false, false, false]);
    });

    test("has no size when a banker's mark was lost", () => expect(banked("Roma - Lazio").systemK).toBeNull());
});

test("a separator read as u still separates the teams", () => {
    expect(rowsOf("Lecco us Novara", LECCO[1])).toEqual([BOTH[0]]);
});

test("a doubtful line is trusted when the market repeats it clearly", () => {
    expect(rowsOf(BARI[0], "Under/Over 2.5 Goals", "Over 2.5?      1.90")).toEqual([BOTH[1]]);
});

test("a stray period between the date and the time does not truncate the date", () => {
    expect(readPhotos(["10-Jan-27.11:39", ...LECCO].join("\n")).placed).toEqual([{ day: 10, month: 1, year: 2027 }]);
});
