import { describe, expect, test } from "vitest";
import { range } from "../../src/services/scan/image/numbers.js";
import { findPaper } from "../../src/services/scan/image/paper.js";

const [WIDTH, HEIGHT] = [800, 1000];
const LINE_HEIGHT = 20;
const [WHITE, GREY, BLACK] = [235, 150, 60];
const TABLE = { left: 0, right: WIDTH, top: 0, bottom: HEIGHT, level: BLACK };
const WHITE_TABLE = { ...TABLE, level: WHITE };
const SLIP = { left: 200, right: 600, top: 170, bottom: 830, level: WHITE };

function createBand(x, y, length, angle = 0) {
    const spine = [-0.3, 0, 0.3].map((ratio) => ({ x: x + ratio * length, y: y + ratio * length * Math.tan(angle) }));
    return { x, y, length, thickness: LINE_HEIGHT, angle, spine: length > 3 * LINE_HEIGHT ? spine : [] };
}

const SLIP_LINES = range(0, 20).map((row) => createBand(340, 200 + 30 * row, 240));

/** Returns 8 prices at `x`. A `step` of 60 makes them level with SLIP_LINES. */
const createPrices = (x, step, top = 260) => range(0, 7).map((row) => createBand(x, top + step * row, 50));

/** Returns `rectangle` with a dark line around it, like the shadow of one sheet on another. */
function addOutline(rectangle) {
    const { left, right, top, bottom } = rectangle;
    return [{ left: left - 3, right: right + 3, top: top - 3, bottom: bottom + 3, level: GREY }, rectangle];
}

/** Paints `rectangles` in order, and returns how many of `bands` are on the paper that holds SLIP_LINES. */
async function countOnPaper(rectangles, bands, isScreenshot = false) {
    const data = new Uint8Array(WIDTH * HEIGHT * 3);
    for (const { left, right, top, bottom, level } of rectangles) {
        for (let y = top; y < bottom; y++) data.fill(level, (y * WIDTH + left) * 3, (y * WIDTH + right) * 3);
    }
    const isOnPaper = await findPaper({ data, width: WIDTH, height: HEIGHT, isScreenshot }, [
        ...new Set([...SLIP_LINES, ...bands]),
    ]);
    return bands.filter(isOnPaper).length;
}

describe("print around the slip is off the paper", () => {
    test("beside a slip on a dark table", async () => {
        expect(await countOnPaper([TABLE, SLIP], [createBand(700, 415, 50)])).toBe(0);
    });

    test("on a receipt under the slip", async () => {
        expect(await countOnPaper([WHITE_TABLE, ...addOutline(SLIP)], createPrices(660, 67))).toBe(0);
    });

    test("on a slip underneath whose lines are level with the slip's", async () => {
        expect(await countOnPaper([WHITE_TABLE, ...addOutline(SLIP)], createPrices(660, 60))).toBe(0);
    });

    test("above a slip that lies on an odds sheet", async () => {
        const oddsSheet = [...createPrices(660, 67), createBand(400, 140, 240), createBand(400, 110, 240)];
        expect(await countOnPaper([TABLE, SLIP], oddsSheet)).toBe(0);
    });

    test("on an odds sheet as tall as the slip", async () => {
        const oddsSheet = { ...SLIP, right: 720, level: GREY };
        const prices = range(0, 25).map((row) => createBand(660, 209 + 23 * row, 50));
        expect(await countOnPaper([TABLE, oddsSheet, SLIP], prices)).toBe(0);
    });

    test("on both sides of a slip in a screenshot", async () => {
        const oddsSheet = [...createPrices(140, 67), ...createPrices(660, 67)];
        expect(await countOnPaper([TABLE, SLIP], oddsSheet, true)).toBe(0);
    });

    test("on a tilted slip that sticks out below", async () => {
        const otherLines = range(0, 2).map((row) => createBand(400, 870 + 30 * row, 240, 0.12));
        expect(await countOnPaper([WHITE_TABLE, ...addOutline(SLIP)], otherLines)).toBe(0);
    });
});

describe("the slip's own print is on the paper", () => {
    test("beyond a column's rule when the paper's sides do not show", async () => {
        const rule = { ...SLIP, left: 500, right: 503, level: GREY };
        expect(await countOnPaper([WHITE_TABLE, rule], createPrices(555, 60))).toBe(8);
    });

    test("in a ruled table whose prices are centred between two lines", async () => {
        const cells = range(0, 7).flatMap((row) => {
            const rowCell = { top: 245 + 60 * row, bottom: 303 + 60 * row, level: WHITE };
            return [
                { ...rowCell, left: 215, right: 500 },
                { ...rowCell, left: 503, right: 585 },
            ].flatMap(addOutline);
        });
        expect(await countOnPaper([TABLE, SLIP, ...cells], createPrices(550, 60, 275))).toBe(8);
    });

    test("in a shadow that runs past both ends of the paper", async () => {
        const shadow = [
            { ...TABLE, left: 490, level: 30 },
            { ...SLIP, left: 490, level: GREY },
        ];
        expect(await countOnPaper([TABLE, SLIP, ...shadow], createPrices(555, 60))).toBe(8);
    });

    test("in a shadow with an oblique edge", async () => {
        const shadow = range(0, HEIGHT - 1).map((y) => ({
            left: 680 - Math.round(y / 5),
            right: WIDTH,
            top: y,
            bottom: y + 1,
            level: GREY,
        }));
        expect(await countOnPaper([WHITE_TABLE, ...shadow], [createBand(590, 725, 50)])).toBe(1);
    });

    test("on the stripe at the end of a roll, where a curl has moved the prices", async () => {
        const stripe = { ...SLIP, left: 490, right: 540, level: GREY };
        expect(await countOnPaper([TABLE, SLIP, stripe], createPrices(555, 60, 275))).toBe(8);
    });

    test("beside a card in a screenshot", async () => {
        expect(await countOnPaper([TABLE, SLIP], createPrices(660, 67), true)).toBe(8);
    });

    test("on a stain", async () => {
        const stain = { left: 490, right: WIDTH, top: 380, bottom: 620, level: GREY };
        expect(await countOnPaper([WHITE_TABLE, stain], [createBand(555, 515, 50)])).toBe(1);
    });

    test("beyond a horizontal fold, on an odds sheet", async () => {
        const fold = { ...SLIP, top: 693, bottom: 697, level: GREY };
        const bands = [...SLIP_LINES, ...createPrices(660, 67)];
        expect(await countOnPaper([TABLE, SLIP, fold], bands)).toBe(SLIP_LINES.length);
    });

    test("beyond a fold at which only one side fades out", async () => {
        const fold = { ...SLIP, top: 693, bottom: 697, level: GREY };
        const whiteCorner = { ...WHITE_TABLE, left: SLIP.right, top: fold.top };
        const tiltedLines = range(0, 2).map((row) => createBand(400, 725 + 30 * row, 240, 0.1));
        const rectangles = [TABLE, whiteCorner, { ...SLIP, bottom: HEIGHT }, fold];
        expect(await countOnPaper(rectangles, [...createPrices(140, 47), ...tiltedLines])).toBe(3);
    });

    test("above and below a printed frame when the paper's sides do not show", async () => {
        const frame = addOutline({ ...SLIP, top: 335, bottom: 665 });
        expect(await countOnPaper([WHITE_TABLE, ...frame], SLIP_LINES)).toBe(SLIP_LINES.length);
    });
});
