import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { startTestApi } from "../../backend/test/support/api.js";
import { snapshot } from "../../backend/test/support/snapshots.js";
import { PRINT_DAMAGE } from "../printer/damage/mechanism.js";
import { inventSlip } from "../printer/invent.js";
import { left } from "../printer/layouts/parts.js";
import { addPrinterPage } from "../printer/page.js";
import { LAYOUTS, printSlip } from "../printer/print.js";
import { SETS, SET_FIXTURES, printFromSet } from "../printer/sets.js";
import { writeTicket } from "../printer/ticket.js";
import { typeset } from "../printer/typeset.js";
import { seededRandom } from "../random.js";

const SELECTION = { home: "Inter", away: "Milan", market: "result", pick: "1", odds: 1.85 };
const SLIP_TYPES = ["single", "multiple", "system", "builder", "mixed"];
const STYLE = {
    font: "roboto-mono",
    columns: 44,
    leading: 1.2,
    palette: { ground: "#ffffff", ink: "#000000", quiet: "#000000" },
};

const normalizeText = (text) => text.toUpperCase().replaceAll(" ", "").replace("EVENS", "EVS");

/** Typesets an invented slip of `type` in `layout`, and returns its `legs` and the `spans` drawn. */
function typesetInventedSlip(layout, type) {
    const { set: buildLines, languages, oddsFormats, getWording } = LAYOUTS[layout];
    const random = seededRandom(`${layout} ${type}`);
    const format = { language: languages[0], oddsFormat: oddsFormats[0] };
    const slip = inventSlip(SET_FIXTURES, { ...format, types: [type] }, random);
    const selections = slip.selections.map((selection) => ({
        ...selection,
        ...getWording(selection, format.language, random),
    }));
    const ticket = writeTicket({ ...slip, selections }, format);
    return { legs: ticket.legs, spans: typeset(buildLines(ticket, random), STYLE, random).spans };
}

function countInkPixels(font, spanStyle) {
    const { canvas } = typeset([[left("Inter - Milan 1.85", 0, spanStyle)]], { ...STYLE, font });
    return canvas.data().filter((value, index) => index % 4 === 0 && value < 128).length;
}

test("regular text is lighter than bold text", () => {
    const boldPixelCount = countInkPixels("roboto-mono", { bold: true });
    expect(countInkPixels("roboto-mono", { bold: false })).toBeLessThan(boldPixelCount * 0.85);
});

test("a set's slip is the same each time", async () => {
    const [one, other] = await Promise.all([printFromSet("practice", 3), printFromSet("practice", 3)]);
    expect(one.label).toEqual(other.label);
    expect(one.image.equals(other.image)).toBe(true);
});

test("the held-out set shares no font or layout with the practice set", () => {
    const practised = Object.values(SETS.practice).flat();
    expect(
        Object.values(SETS["held-out"])
            .flat()
            .filter((name) => practised.includes(name)),
    ).toEqual([]);
});

test("the recogniser's training fonts include no held-out font", () => {
    const trainingFonts = readFileSync(new URL("../recogniser/fonts.txt", import.meta.url), "utf8");
    expect(SETS["held-out"].paperFonts.filter((font) => trainingFonts.includes(font))).toEqual([]);
});

test.each(SETS["held-out"].layouts)("the held-out set prints the layout %s", async (layout) => {
    const { label } = await printFromSet("held-out", SETS["held-out"].layouts.indexOf(layout));
    expect(label).toMatchObject({ kind: "paper", layout });
});

test.each(SETS["held-out"].layouts.flatMap((layout) => SLIP_TYPES.map((type) => [layout, type])))(
    "the held-out layout %s prints every labelled field of a %s slip",
    (layout, type) => {
        const { legs, spans } = typesetInventedSlip(layout, type);
        const expectedFields = legs.flatMap((leg) => [
            ...[leg.home, leg.away, leg.price].map((text) => ({ row: leg.row, text })),
            ...leg.bets.flatMap(({ row, marketText, pickText }) =>
                [marketText, pickText].map((text) => ({ row, text })),
            ),
        ]);
        for (const { row, text } of expectedFields) {
            const rowTexts = spans.filter((span) => span.row === row).map((span) => span.text);
            expect(normalizeText(rowTexts.join(""))).toContain(normalizeText(text));
        }
    },
);

test.each(["feedSlip", "skewedFeed"])("%s moves a span's box with its text", (damageName) => {
    const sheet = typeset(Array(30).fill([left("INTER")]), STYLE);
    PRINT_DAMAGE[damageName](sheet, seededRandom(1));
    const lastInkY = sheet.canvas.data().findLastIndex((value) => value < 128) / (4 * sheet.canvas.width);
    const { y, height } = sheet.spans.at(-1).box;
    expect(lastInkY).toBeGreaterThan(y + height / 2);
    expect(lastInkY).toBeLessThan(y + height);
});

test.each(SETS["held-out"].addedDamage)("the held-out damage %s changes the photo", async (damageName) => {
    const clean = await printSlip({ selections: [SELECTION] });
    const damaged = await printSlip({ selections: [SELECTION] }, { damage: [damageName] });
    expect(damaged.image.equals(clean.image)).toBe(false);
});

test("a layout with its own scorer wording prints the substitute clause", async () => {
    const scorer = { market: "scorer", pick: "yes", line: 1, player: "Luca Zanetti", withSubstitute: true };
    const selections = [{ ...SELECTION, ...scorer, kickoff: "2027-01-10T14:00:00Z" }];
    const { label } = await printSlip({ selections }, { language: "en", layout: "tillItem" });
    expect(label.selections[0].marketText).toBe("Player to Score (Sub On Play On)");
});

test("invented systems have every size from 2 to maxSystemSize", () => {
    const options = { language: "it", oddsFormat: "comma", types: ["system"], maxSystemSize: 3 };
    const sizes = Array.from(
        { length: 30 },
        (_, seed) => inventSlip(SET_FIXTURES, options, seededRandom(seed)).systemK,
    );
    expect(new Set(sizes)).toEqual(new Set([2, 3]));
});

test("a system's return range includes its banker", () => {
    const selections = [1.5, 2, 1.8, 3].map((odds, index) => ({ matchId: `m${index}`, odds, banker: index === 0 }));
    const slip = { type: "system", stake: 3, systemK: 2, selections };
    expect(writeTicket(slip, { language: "it", oddsFormat: "comma" }).system).toMatchObject({
        minReturn: expect.closeTo(5.4),
        maxReturn: expect.closeTo(22.5),
    });
});

test("the printer's page gives a photo once there is a match to bet on", async ({ onTestFinished }) => {
    const api = await startTestApi({ extend: addPrinterPage });
    onTestFinished(api.close);
    expect((await api.get("/printer")).status).toBe(404);

    await api.feed(snapshot());
    expect(await api.get("/printer?blur")).toMatchObject({ status: 200, headers: { "content-type": "image/jpeg" } });
});
