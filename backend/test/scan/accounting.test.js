import { describe, expect, test } from "vitest";
import { pageOfText } from "../../src/services/scan/text/pasted.js";
import { readSlip } from "../../src/services/scan/text/read-slip.js";
import { readPhotos, rowsOf, summaryOf } from "./typed-pages.js";

const LEGS = [
    ["TORINO - UDINESE", "ESITO FINALE 1X2      1        1,85"],
    ["ROMA - LAZIO", "U/O 2,5               OVER     2,10"],
    ["LECCE - PISA", "GOAL/NO GOAL          GOAL     1,72"],
    ["GENOA - COMO", "DOPPIA CHANCE         X2       1,40"],
];

describe("no row is dropped", () => {
    test("for a price in the price column after the last leg", () => {
        expect(rowsOf(...LEGS.flat(), "Zzyzx Qwrt            1        3,40")).toHaveLength(5);
    });

    test("for two unknown teams whose bet is cropped", () => {
        expect(rowsOf(...LEGS.flat(), "PERGOLETTESE - LUMEZZANE").at(-1)).toBe("PERGOLETTESE/LUMEZZANE ? ? @?");
    });

    test("for a single that is wholly blurred", () => {
        expect(rowsOf("SINGLE", "~~~~~~~~~~", "~~~~~~~~~~~~~~", "Stake 3.00", "Returns 8.25")).toEqual(["? ? ? @?"]);
    });

    test.each([
        ["Pergolettese - Lumezzane U/O 2.5 1.85", "Pergolettese/Lumezzane goals ? 2.5 @1.85"],
        ["Pergolettese - Lumezzane @1.85", "Pergolettese/Lumezzane ? ? @1.85"],
        ["Inter - Milan X2", "Inter/Milan double_chance X2 @?"],
    ])("for the pasted single %s", (text, expected) => {
        expect(summaryOf(readSlip([pageOfText(text)]))).toEqual([expected]);
    });
});

describe("a leg unlike the others is flagged", () => {
    test("when it alone has no market", () => {
        const rows = rowsOf(...LEGS.flat(), "BARI - EMPOLI", "                      1        2,30");
        expect(rows.at(-1)).toBe("BARI/EMPOLI ? ? @2.3");
    });

    test("when it alone has its price above its match", () => {
        const rows = rowsOf(
            ...LEGS.flat(),
            "                               5,50",
            "BARI - EMPOLI",
            "ESITO FINALE 1X2      1",
        );
        expect(rows.at(-1)).toBe("BARI/EMPOLI result 1 @?");
    });

    test("when a blurred line separates its match from its price", () => {
        const { rows } = readPhotos([...LEGS[0], "ROMA - LAZIO", "~~~~~~~~~~", LEGS[1][1]].join("\n"));
        expect(rows[1]).toMatchObject({ isPairingUnclear: true, odds: null, offers: { odds: 2.1 } });
    });

    test("when a blurred line splits it in an image of several bets", () => {
        const firstBet = [...LEGS[0], "ROMA - LAZIO", "~~~~~~~~~~", LEGS[1][1], "Stake 5.00   Returns 29.42"];
        const secondBet = ["LECCE - PISA", "GOAL/NO GOAL          GOAL     1,72", "Stake 5.00   Returns 8.60"];
        const { rows, warnings } = readPhotos([...firstBet, ...secondBet].join("\n"));
        expect(warnings).toEqual(["several_slips"]);
        expect(rows[1]).toMatchObject({ isPairingUnclear: true, odds: null, offers: { odds: 2.1 } });
    });
});

describe("a single with no price beside its pick", () => {
    test("takes the price in its heading", () => {
        expect(rowsOf("Single @ 1.85", "Pisa - Lecce", "1X2: 1")).toEqual(["Pisa/Lecce result 1 @1.85"]);
    });

    test("is only offered the total odds", () => {
        const { rows } = readPhotos("Singola\nPisa - Lecce\n1X2: 1\nQuota totale 1,85");
        expect(rows[0]).toMatchObject({ odds: null, offers: { odds: 1.85 } });
    });
});

test("two bets with one stake each give a warning and no stake", () => {
    const lines = [
        ...LEGS[0],
        ...LEGS[1],
        "Stake 5.00   Returns 19.42",
        ...LEGS[2],
        ...LEGS[3],
        "Stake 5.00   Returns 12.04",
    ];
    expect(readPhotos(lines.join("\n"))).toMatchObject({ stake: null, warnings: ["several_slips"] });
});

test("a misread leg count adds one row", () => {
    expect(rowsOf("Sistema 2/491", ...LEGS.flat())).toHaveLength(5);
});

describe("a banker mark on a line between two legs", () => {
    const readSystem = (...markLines) =>
        readPhotos([...LEGS[0], ...markLines, ...LEGS.slice(1).flat(), "Sistema 2/3", "Importo 3,00"].join("\n"));
    const findBankerIndex = ({ rows }) => rows.findIndex(({ banker }) => banker);

    test("belongs to the leg below when that is nearer", () => {
        expect(findBankerIndex(readSystem("", "FISSA"))).toBe(1);
    });

    test("belongs to the leg above when that is nearer", () => {
        expect(findBankerIndex(readSystem("FISSA", ""))).toBe(0);
    });

    test("leaves the banker and the size to the user when both are as near", () => {
        const slip = readSystem("FISSA");
        expect([findBankerIndex(slip), slip.systemK]).toEqual([-1, null]);
    });
});

test("the header of a system's table is not part of the last bet", () => {
    const table = ["Sistema     Combinazioni     Puntata", "2/4         6                1,00", "Importo totale 6,00"];
    expect(rowsOf(...LEGS.flat(), ...table).at(-1)).toBe("GENOA/COMO double_chance X2 @1.4");
});

test("of two images, the one that reads a shared line without doubt is used", () => {
    const text = LEGS.flat().join("\n");
    expect(readPhotos(text.replace("2,10", "2,10?"), text).rows[1].odds).toBe(2.1);
});

test("amounts under unknown labels add no row", () => {
    const footer = ["OBOLO                         10,00", "BOTTINO                       38,85"];
    expect(readPhotos([...LEGS[0], ...LEGS[1], "", ...footer].join("\n")).rows).toHaveLength(2);
});

test("a price centered beside several conditions is a builder's", () => {
    const slip = readPhotos("Inter - Lazio\n1X2: 1\nU/O 2.5: OVER         4.60\nGOAL/NO GOAL: GOAL");
    expect(slip).toMatchObject({ type: "builder", totalOdds: 4.6, rows: { length: 3 } });
});

test("a collapsed builder gives one flagged row for each leg that it counts", () => {
    const slip = readPhotos("Same Game Multi @ 2.55\n3 Legs    Stake $10.00\nLeeds v Fulham\nSee More");
    expect([slip.type, ...summaryOf(slip)]).toEqual(["builder", ...Array(3).fill("Leeds/Fulham ? ?")]);
});

test("an unpaired match at the top flags the teams down to the leg that has none", () => {
    const { rows } = readPhotos([LEGS[0][0], ...LEGS[1], LEGS[2][1], ...LEGS[3]].join("\n"));
    expect(rows.map(({ isPairingUnclear }) => isPairingUnclear)).toEqual([true, true, true, false]);
});

test("a builder's condition that lost its pick keeps a flagged row", () => {
    const rows = rowsOf(
        "Leeds v Fulham    Bet Builder    5.50",
        "Match Result                     Draw",
        "Total Goals",
        "1st Half Goals               Over 0.5",
    );
    expect(rows).toEqual(["Leeds/Fulham result X", expect.stringContaining("?"), "Leeds/Fulham goals_1h over 0.5"]);
});

test("the last condition of a blurred builder is not the next leg's bet", () => {
    const rows = rowsOf(
        ...["GOAL/NO GOAL", "GOAL                  1.60", "Roma vs Lazio"],
        ...["~~~~~~~~~~~           ~~~~", "~~~~~~~~~~~~~~", "  PARZIALE/FINALE: 1/1"],
        ...["ESITO FINALE 1X2", "1                     1.85", "Torino vs Udinese"],
    );
    expect(rows.at(-1)).toBe("Torino/Udinese result 1 @1.85");
});

test("a leg with a garbled match keeps its row beside another column", () => {
    const rows = rowsOf(
        "Frilurgo Stoccalua  GOAL  1,99    Inter - Milan  1   2,33",
        "Roma - Lazio        1X    2,29    Lecce - Pisa   X2  1,96",
    );
    expect(rows.slice(0, 2)).toEqual([expect.stringMatching(/^\? .*@1.99$/), "Inter/Milan result 1 @2.33"]);
});

test("a market that lost its pick does not wrap into the next condition", () => {
    const rows = rowsOf(
        "Torino - Udinese  My Combo  2.72",
        "Esito Finale 1X2 T.R.",
        "Handicap asiatico     1 (-1.5)",
        "U/O 2,5               Under",
    );
    expect(rows[0]).toBe("Torino/Udinese result ?");
});

test.each(["Opening period", "Lay"])("%s in every leg is not dropped as a caption", (qualifier) => {
    const rows = rowsOf("Inter - Milan", qualifier, "1X2   1   1.85", "Roma - Lazio", qualifier, "GG/NG   GG   2.10");
    expect(rows.join()).not.toMatch(/result|btts/);
    expect(rows).toHaveLength(2);
});
