import { expect, test } from "vitest";
import { readPhotos, rowsOf } from "./typed-pages.js";

test("the crosses that remove rows are no draws", () => {
    expect(
        rowsOf(
            "Lecco - Novara              X",
            "1X2            1         2.10",
            "Bari - Empoli               X",
            "U/O 2.5        Over      1.90",
        ),
    ).toEqual(["Lecco/Novara result 1 @2.1", "Bari/Empoli goals over 2.5 @1.9"]);
});

test("crosses in the column of the other picks are draws", () => {
    const leg = (pick, match) => [`${pick}          3.10`, "Esito finale 1X2", match];
    expect(rowsOf(...leg("X", "Lecco - Novara"), ...leg("X", "Bari - Empoli"), ...leg("2", "Pisa - Como"))).toEqual([
        "Lecco/Novara result X @3.1",
        "Bari/Empoli result X @3.1",
        "Pisa/Como result 2 @3.1",
    ]);
});

test("a row's number does not outweigh the name of a little-known team", () => {
    expect(
        rowsOf(
            "1   Larne            6/4",
            "    Match Betting",
            "    Glenavon v Larne",
            "2   Cliftonville     4/5",
            "    Match Betting",
            "    Cliftonville v Portadown",
        ),
    ).toEqual(["Glenavon/Larne result 2 @2.5", "Cliftonville/Portadown result 1 @1.8"]);
});

test("a table's column of results is no part of its bets", () => {
    expect(
        rowsOf(
            "Evento            Scommessa           Esito    Quota    Risultato",
            "Lecco - Novara    Risultato esatto    1-0      6,50     2-1",
        ),
    ).toEqual(["Lecco/Novara correct_score 1-0 @6.5"]);
});

test("a blurred first row keeps its place when only its bold line leaves a trace", () => {
    const leg = (match) => ["", "Over 2.5            1.90", "Total Goals", match];
    expect(rowsOf("~~~~~~~~            ~~~~", ...leg("Leeds v Fulham"), ...leg("Hull v Stoke"))).toEqual([
        "? ? ? @?",
        "Leeds/Fulham goals over 2.5 @1.9",
        "Hull/Stoke goals over 2.5 @1.9",
    ]);
});

test("the matches on offer behind a basket are not its legs", () => {
    expect(rowsOf("Como - Torino   1.70   3.60   5.25", "Pisa - Lecce", "Doppia Chance > X2   1.55")).toEqual([
        "Pisa/Lecce double_chance X2 @1.55",
    ]);
});

test("a scoreboard's halves are no picks", () => {
    expect(rowsOf("Austin FC   +150", "Moneyline", "FC Dallas   1   0   1", "Austin FC   1   1   2", "Final")).toEqual([
        "FC Dallas/Austin FC result 2 @2.5",
    ]);
});

test("a stake in the heading that has lost its currency is not the total odds", () => {
    const slip = readPhotos("Doppia 10,00\nPisa - Lecce\n1X2: 1   2.10\nRoma - Como\n1X2: X   3.00\nVincita 63,00");
    expect(slip).toMatchObject({ stake: 10, totalOdds: 6.3 });
});

test("an unknown word of a market is not trusted as the player while another name is left over", () => {
    const [row] = readPhotos("Sam Long   3.00\nPowerplay Goalscorer\nLeeds v Fulham").rows;
    expect(row.isPlayerUnclear).toBe(true);
});

test("a boosted total leaves the prices alone, and offers the boost as a bonus", () => {
    const legs = "Pisa - Lecce\n1X2: 1   2.15\nRoma - Como\n1X2: X   3.20";
    const slip = readPhotos(`Double @ 8.60   Boosted\n2 selections\n${legs}\nTotal odds 8.60\nStake 10.00`);
    expect(slip.rows.map(({ odds }) => odds)).toEqual([2.15, 3.2]);
    expect(slip.offers.bonusAmount).toBe(17.2);
});

test("a pair of figures after a market is never dropped as the score", () => {
    expect(rowsOf("Lecco - Novara", "1X2    0:1    1    3.40")).toEqual(["Lecco/Novara ? ? @3.4"]);
});

test("remove buttons in the same cell as the picks are not draws", () => {
    const rows = rowsOf(
        "X Over      2.10",
        "  U/O 2.5",
        "  Pisa - Lecce",
        "X GG        1.80",
        "  GG/NG",
        "  Roma - Como",
    );
    expect(rows).toEqual(["Pisa/Lecce goals over 2.5 @2.1", "Roma/Como btts yes @1.8"]);
});

test("an early-payout badge does not merge two conditions into a combo", () => {
    const rows = rowsOf(
        "Bet Builder   2.20",
        "Leeds   +2",
        "Full Time Result",
        "Over 2.5",
        "Total Goals",
        "Hull - Leeds",
    );
    expect(rows).toEqual(["Hull/Leeds result 2", "Hull/Leeds goals over 2.5"]);
});

test("a promotion below the last leg is not part of its bet", () => {
    const rows = rowsOf(
        "Home     3.20",
        "Hull vs Leeds",
        "Draw No Bet",
        "Add more qualifying selections to boost your bonus",
    );
    expect(rows).toEqual(["Hull/Leeds draw_no_bet 1 @3.2"]);
});

test("the current live price is not the price of the bet", () => {
    const rows = rowsOf("Yes @ 2.02   GG/NG", "Live Odds   1.92", "Hull vs Leeds", "72'   H2   0:1");
    expect(rows).toEqual(["Hull/Leeds btts yes @2.02"]);
});

test("a score centered between two names makes them the match", () => {
    const rows = rowsOf(
        "Lumezzane                       3,25",
        "Risultato finale",
        "Pergolettese    3-2        Lumezzane",
    );
    expect(rows).toEqual(["Pergolettese/Lumezzane result 2 @3.25"]);
});

test("an odds sheet beside the paper gives no rows", () => {
    const slipLines = ["Pisa - Lecce", "Esito finale: 1   2.10", "Roma - Como", "Esito finale: X   3.00"];
    const rows = rowsOf(...slipLines.map((line) => `4.32  6.17  1.09    ${line}`));
    expect(rows).toEqual(["Pisa/Lecce result 1 @2.1", "Roma/Como result X @3"]);
});

test("a summary of the picks is not part of the first leg", () => {
    const legs = [
        "Sam Long    +260",
        "Anytime Goalscorer",
        "Leeds v Fulham",
        "Over 2.5    +190",
        "Total Goals",
        "Hull v Stoke",
    ];
    expect(rowsOf("Sam Long, Over 2.5", ...legs)[0]).toBe("Leeds/Fulham scorer yes 1 Sam Long @3.6");
});

test("the cross of a lost leg is not a draw", () => {
    const rows = rowsOf("Pisa - Lecce", "U/O 2.5", "  OVER     2.65", "Roma - Como", "U/O 2.5", "X OVER     2.29");
    expect(rows[1]).toBe("Roma/Como goals over 2.5 @2.29");
});
