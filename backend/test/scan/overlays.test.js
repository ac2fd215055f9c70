import { createRequire } from "node:module";
import { GlobalFonts, createCanvas } from "@napi-rs/canvas";
import { afterAll, expect, test } from "vitest";
import { inspectImage } from "../../src/services/scan/image/inspect.js";
import { createScanPool } from "../../src/services/scan/workers/pool.js";

const WATERMARK_COLOUR = "#cfcfcf";
const ROW_Y = 330;
const BASE_LINES = [
    "Torino - Udinese 18:30",
    "Total Goals Over 2.5 @ 1.85",
    "Lecce - Parma 20:45",
    "Double Chance X2 @ 2.40",
];

const fontPath = createRequire(import.meta.url).resolve("@fontsource/roboto/files/roboto-latin-400-normal.woff2");
GlobalFonts.registerFromPath(fontPath, "overlay-test");

const pool = createScanPool({ config: { SCAN_WORKERS: 1, SCAN_THREADS: 1, SCAN_QUEUE: 1 }, log: console });
afterAll(pool.close);

/** Draws `[text, colour]` spans side by side on the row at ROW_Y. */
function drawSpans(context, ...spans) {
    let x = 40;
    for (const [text, colour = "black"] of spans) {
        context.fillStyle = colour;
        context.fillText(text, x, ROW_Y);
        x += context.measureText(text).width;
    }
}

/** Returns the page of a screenshot with BASE_LINES and whatever `draw(context)` adds below them. */
async function readDrawnPage(draw) {
    const canvas = createCanvas(640, 420);
    const context = canvas.getContext("2d");
    context.fillStyle = "white";
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = "black";
    context.font = "28px overlay-test";
    BASE_LINES.forEach((text, index) => context.fillText(text, 40, 60 + 60 * index));
    draw(context);

    const [{ page }] = await pool.read([await inspectImage(await canvas.encode("png"))]);
    return page;
}

/** Returns the text of the lines that `draw(context)` adds, with "?" for a doubtful cell. */
async function readDrawnLines(draw) {
    const page = await readDrawnPage(draw);
    return page.lines
        .slice(BASE_LINES.length)
        .map(({ cells }) => cells.map(({ text, doubtful }) => (doubtful ? "?" : text)).join(" "));
}

test("a watermark that touches a name is not read", async () => {
    const lines = await readDrawnLines((context) => drawSpans(context, ["Fiorentina"], ["tipster", WATERMARK_COLOUR]));
    expect(lines).toEqual(["Fiorentina"]);
});

test("a watermark's digit does not join a price", async () => {
    const lines = await readDrawnLines((context) => drawSpans(context, ["tips3", WATERMARK_COLOUR], ["2.75"]));
    expect(lines).toEqual(["2.75"]);
});

test("a whole line of faint body text is kept", async () => {
    const lines = await readDrawnLines((context) => drawSpans(context, ["Total Corners", WATERMARK_COLOUR]));
    expect(lines).toEqual(["Total Corners"]);
});

test("a bright colour with little luma contrast is not a watermark", async () => {
    const lines = await readDrawnLines((context) => drawSpans(context, ["Both Teams "], ["Score", "#f5d000"]));
    expect(lines).toEqual(["Both Teams Score"]);
});

test("a dim struck price is replaced by the price after its arrow", async () => {
    const lines = await readDrawnLines((context) => {
        drawSpans(context, ["1.89", "#888"], [" > 2.10"]);
        context.fillStyle = "#888";
        context.fillRect(40, ROW_Y - 11, context.measureText("1.89").width, 2);
    });
    expect(lines).toEqual(["2.10"]);
});

test("a single letter on a small button is read", async () => {
    const lines = await readDrawnLines((context) => {
        drawSpans(context, ["Fiorentina"]);
        context.fillStyle = "#d4d4d4";
        context.roundRect(540, ROW_Y - 29, 42, 38, 10);
        context.fill();
        context.fillStyle = "black";
        context.fillText("F", 553, ROW_Y);
    });
    expect(lines).toEqual(["Fiorentina F"]);
});

test("column bars are not read as the pick 1", async () => {
    const lines = await readDrawnLines((context) => {
        drawSpans(context, ["Result"]);
        context.fillText("1", 330, ROW_Y);
        context.fillText("3.30", 540, ROW_Y);
        for (const x of [220, 440]) context.fillRect(x, ROW_Y - 23, 3, 29);
    });
    expect(lines).toEqual(["Result 1 3.30"]);
});

test.each([
    { overlay: "header", top: ROW_Y - 57 },
    { overlay: "footer", top: ROW_Y - 4 },
])("a price that a fixed $overlay cuts is doubtful", async ({ top }) => {
    const lines = await readDrawnLines((context) => {
        drawSpans(context, ["Draw 7/4"]);
        context.fillStyle = "#e4e4e4";
        context.fillRect(0, top, context.canvas.width, 40);
    });
    expect(lines).toEqual(["?"]);
});

test("the padding of a dark button is not a smudge", async () => {
    const page = await readDrawnPage((context) => {
        context.fillStyle = "#1c8c4c";
        context.fillRect(20, ROW_Y - 42, 600, 64);
        context.fillStyle = "white";
        context.font = "bold 24px overlay-test";
        context.fillText("SCOMMETTI", 240, ROW_Y);
    });
    expect(page.smudges).toEqual([]);
});

test("the numeral of a half is not a column bar", async () => {
    const [line] = await readDrawnLines((context) => drawSpans(context, ["OVER 1.5 I TEMPO"]));
    expect(line).toMatch(/^OVER 1\.5 ?[Il] ?TEMPO$/);
});

test("a price on a rounded button is not doubtful", async () => {
    const lines = await readDrawnLines((context) => {
        context.fillStyle = "#ffcc00";
        context.roundRect(30, ROW_Y - 26, context.measureText("3.30").width + 20, 32, 16);
        context.fill();
        drawSpans(context, ["3.30"]);
    });
    expect(lines).toEqual(["3.30"]);
});
