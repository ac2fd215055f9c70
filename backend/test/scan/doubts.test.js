import { describe, expect, test } from "vitest";
import { readPhotos, summaryOf } from "./typed-pages.js";

const LEGS = [
    ["TORINO - UDINESE", "ESITO FINALE 1X2      1        1,85"],
    ["ROMA - LAZIO", "U/O 2,5               OVER     2,00"],
    ["LECCE - PISA", "GOAL/NO GOAL          GOAL     1,72"],
    ["GENOA - COMO", "DOPPIA CHANCE         X2       1,40"],
];
const ROWS = [
    "TORINO/UDINESE result 1 @1.85",
    "ROMA/LAZIO goals over 2.5 @2",
    "LECCE/PISA btts yes @1.72",
    "GENOA/COMO double_chance X2 @1.4",
];
const BLURRED = ["~~~~~~~~~~~~", "~~~~~~~~~~~~          ~~~~     ~~~~"];
const TOTAL = "Quota totale 8,90";

const receipt = (legs, ...foot) => [...legs.flat(), ...foot].join("\n");

describe("a damaged row", () => {
    test.each([0, 1, 2, 3])("keeps its place when row %i is blurred, and the total offers its price", (index) => {
        const slip = readPhotos(receipt(LEGS.with(index, BLURRED), TOTAL));
        expect(summaryOf(slip)).toEqual(ROWS.with(index, "? ? ? @?"));
        expect(slip.rows[index].offers.odds).toBe([1.85, 2, 1.72, 1.4][index]);
        expect(slip.rows[index].region.box.y).toBe(index * 52);
    });

    test.each([0, 1, 3])("does not take its neighbour's teams when those of row %i are blurred", (index) => {
        const slip = readPhotos(receipt(LEGS.with(index, [BLURRED[0], LEGS[index][1]])));
        expect(summaryOf(slip)).toEqual(ROWS.with(index, ROWS[index].replace(/^\S+/, "?")));
    });

    test("does not take its neighbour's teams where the match is printed last", () => {
        const slip = readPhotos(
            "Over 2.5    1.80\nTotal Goals\nLeeds v Fulham\nYes         1.70\nBoth Teams to Score\n~~~~~~~~~~",
        );
        expect(summaryOf(slip)).toEqual(["Leeds/Fulham goals over 2.5 @1.8", "? btts yes @1.7"]);
    });

    test.each([
        ["U/O 2,5               OVER     200", "ROMA/LAZIO goals over 2.5 @?"],
        ["U/O 2,5               OVER     2,1", "ROMA/LAZIO goals over 2.5 @?"],
        ["U/O 2,5               OVER     2,00?", "ROMA/LAZIO goals over 2.5 @?"],
        ["U/O 2,5               OVER     ~~~~", "ROMA/LAZIO goals over 2.5 @?"],
        ["U/O 2,5               ~~~~     2,00", "ROMA/LAZIO goals ? 2.5 @2"],
        ["U/O 2,5?              OVER     2,00", "ROMA/LAZIO ? ? ? @2"],
        ["U/O 2,5  ~~~~~~~~     OVER     2,00", "ROMA/LAZIO ? ? ? @2"],
        ["~~~~~~~~~~~~~         1        2,00", "ROMA/LAZIO ? ? @2"],
        ["OVER 9,5 GOL 1° TEMPO          2,00", "ROMA/LAZIO goals_1h over ? @2"],
        ["OVER 9,5 1° TEMPO              2,00", "ROMA/LAZIO ? ? ? @2"],
    ])("is flagged, though the total fits: %s", (line, expected) => {
        expect(summaryOf(readPhotos(receipt(LEGS.with(1, [LEGS[1][0], line]), TOTAL)))).toEqual(ROWS.with(1, expected));
    });

    test("of a builder keeps its place", () => {
        const slip = readPhotos("Inter - Lazio    My Combo    4.60\n1X2: 1\n~~~~~~~~~~~~~~~\nU/O 2.5: OVER");
        expect(summaryOf(slip)).toEqual(["Inter/Lazio result 1", "Inter/Lazio ? ?", "Inter/Lazio goals over 2.5"]);
    });

    test("after a builder is a leg of its own", () => {
        const slip = readPhotos("My Combo    4.60\nInter - Lazio\n1X2: 1\nU/O 2.5: OVER\n~~~~~~~~\n~~~~~~\n~~~~~~~~~");
        expect(summaryOf(slip)).toEqual(["Inter/Lazio result 1 @4.6", "Inter/Lazio goals over 2.5 @4.6", "? ? ? @?"]);
    });

    test("of a builder is kept when a few letters of it are misread", () => {
        const slip = readPhotos("My Combo    4.60\nInter - Lazio\n1X2: 1\nU/O 2.5: OVER\nC APLDI?  ~~~~~~~");
        expect(summaryOf(slip).at(-1)).toBe("Inter/Lazio ? ?");
    });

    test("that heads a builder does not take the next leg's price", () => {
        const builder = "Bet Builder\nMilan v Napoli\nCorners: Under 9.5\nHalf Time/Full Time: Draw / Napoli";
        expect(summaryOf(readPhotos(`${builder}\nNo     3.06\nBoth Teams to Score\nTorino v Roma`))).toEqual([
            "Milan/Napoli corners under 9.5 @?",
            "Milan/Napoli ht_ft X/2 @?",
            "Torino/Roma btts no @3.06",
        ]);
    });

    test("on curled paper does not get the next row's price", () => {
        const { rows } = readPhotos(
            `${" ".repeat(24)}1,85\nTORINO - UDINESE   1    2,00\nROMA - LAZIO       X    1,72\nLECCE - PISA       2`,
        );
        expect(rows.map(({ odds, offers }) => [odds, offers.odds])).toEqual([
            [null, 1.85],
            [null, 2],
            [null, 1.72],
        ]);
    });
});

describe("the printed totals", () => {
    test.each(["8 ,90", "8 90"])("flag nothing when read with a stray space: %s", (total) => {
        expect(summaryOf(readPhotos(receipt(LEGS, `Quota totale ${total}`)))).toEqual(ROWS);
    });

    test("find a misread digit", () => {
        const { rows } = readPhotos(receipt(LEGS, TOTAL).replace("1,85", "1,35"));
        expect(rows.map(({ odds }) => odds)).toEqual([null, 2, 1.72, 1.4]);
        expect(rows[0]).toMatchObject({ causes: { odds: "total_differs" }, offers: { odds: 1.85 } });
    });

    test("flag every price when none explains a lower total", () => {
        const slip = readPhotos(receipt(LEGS, "Quota totale 4,07"));
        expect(slip.rows.map(({ offers }) => offers.odds)).toEqual([1.85, 2, 1.72, 1.4]);
        expect(slip.warnings).toEqual(["total_differs"]);
    });

    test.each(["Quota totale 131,07", "Numero eventi: 5", "Importo 2,00\nVincita 262,14"])(
        "show a leg that is out of the picture: %s",
        (foot) => {
            const slip = readPhotos(receipt(LEGS, foot));
            expect(summaryOf(slip)).toEqual([...ROWS, "? ? ? @?"]);
            expect(slip.rows[4].causes.market).toBe("not_shown");
        },
    );

    test("offer a bonus that is folded into them", () => {
        const slip = readPhotos(
            receipt([...LEGS, ["MILAN - PARMA", "1X2   1   1,50"]], "Quota totale 13,89", "Puntata 10,00"),
        );
        expect(slip).toMatchObject({ bonusAmount: null, offers: { bonusAmount: 5.3 } });
        expect(slip.rows.every(({ odds }) => odds)).toBe(true);
    });

    test("give a bonus that has its own line", () => {
        const slip = readPhotos(
            receipt(LEGS, "Puntata 1.000,00 €", "Bonus 5%   445,48 €", "Vincita potenziale 9.355,08 €"),
        );
        expect(slip).toMatchObject({ stake: 1000, bonusAmount: 445.48, bonusPercent: null, warnings: [] });
    });

    test("doubt a stake that lost its comma", () => {
        expect(readPhotos(receipt(LEGS, "Importo 500", "Vincita 44,54"))).toMatchObject({
            stake: null,
            offers: { stake: 5 },
        });
    });
});

describe("a system", () => {
    const withBanker = LEGS.with(0, [`F ${LEGS[0][0]}`, LEGS[0][1]]);
    const sizes = (...pairs) => pairs.map(([k, stake]) => ({ k, stake }));

    test.each([
        [LEGS, "SISTEMA 2 su 4\nImporto 12,00", { systemK: 2, systemSizes: null, stake: 12 }],
        [LEGS, "Sistema\nCombinazioni 6\nImporto 6,00", { systemK: 2, stake: 6 }],
        [LEGS, "Sistema\nCombinazioni 4\nImporto 4,00", { systemK: null, stake: 4 }],
        [LEGS, "Yankee  11 bets @ 0.40", { stake: 4.4, systemSizes: sizes([2, 2.4], [3, 1.6], [4, 0.4]) }],
        [
            LEGS,
            "Doubles x6   Stake £1.00\nTrebles x4   Stake £2.00\nTotal stake £14.00",
            { systemSizes: sizes([2, 6], [3, 8]) },
        ],
        [withBanker, "Sistema 2/3\nImporto 3,00", { systemK: 2 }],
        [withBanker, "Sistema 3/4\nImporto 3,00", { systemK: 2 }],
        [
            withBanker,
            "Triple 3 comb. x 1,00\nQuadruple 1 comb. x 2,00",
            { stake: 5, systemSizes: sizes([2, 3], [3, 2]) },
        ],
        [withBanker, "Triple\nImporto 3,00", { systemK: null }],
    ])("%#: reads its sizes and stakes", (legs, foot, expected) => {
        const slip = readPhotos(receipt(legs, foot));
        expect(slip).toMatchObject({ type: "system", ...expected });
        expect(slip.rows.map(({ banker }) => banker)).toEqual([legs === withBanker, false, false, false]);
    });
});

describe("several images", () => {
    const lines = LEGS.flat();
    const screen = (from, to) => ["La mia schedina", ...lines.slice(from, to), "Puntata 5,00", "GIOCA"].join("\n");

    test.each([
        ["that overlap", [screen(0, 5), screen(3, 8)]],
        ["that come in the wrong order", [screen(3, 8), screen(0, 5)]],
        ["that meet in the middle of a leg", [screen(0, 3), screen(3, 8)]],
        ["that share one line", [screen(0, 4), screen(3, 8)]],
        ["that are the same", [screen(0, 8), screen(0, 8)]],
        ["of three parts", [screen(0, 4), screen(4, 8), screen(2, 6)]],
    ])("%s give each row once", (_name, texts) => {
        const slip = readPhotos(...texts);
        expect(summaryOf(slip)).toEqual(ROWS);
        expect(slip).toMatchObject({ type: "multiple", stake: 5 });
    });
});
