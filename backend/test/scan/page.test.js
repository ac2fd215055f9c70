import { readFile } from "node:fs/promises";
import { printSlip } from "@novanta/dev/printer/print.js";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { inspectImage } from "../../src/services/scan/image/inspect.js";
import { fromRaster, toRaster } from "../../src/services/scan/image/raster.js";
import { createScanPool } from "../../src/services/scan/workers/pool.js";

const pool = createScanPool({ config: { SCAN_WORKERS: 1, SCAN_THREADS: 2, SCAN_QUEUE: 1 }, log: console });
afterAll(pool.close);

const selections = [
    { home: "Torino", away: "Udinese", marketText: "1X2", pickText: "1", market: "result", pick: "1", odds: 1.2857 },
    { home: "Lecce", away: "Parma", marketText: "1X2", pickText: "2", market: "result", pick: "2", odds: 4.5 },
];

const LEG_LINES = ["TORINO - UDINESE", "1X2 1 1,29", "LECCE - PARMA", "1X2 2 4,50"];

const print = async (options) => (await printSlip({ selections }, options)).image;

async function read(image) {
    const [{ page }] = await pool.read([await inspectImage(image)]);
    const cells = page.lines.flatMap((line) => line.cells);
    return { ...page, cells, texts: page.lines.map((line) => line.cells.map(({ text }) => text).join(" ")) };
}

test.each([
    ["curl", "perspective", "upsideDown"],
    ["busyTable", "sideways", "creases"],
])("each price stays on its own row under %s, %s and %s", async (...damage) => {
    const { texts, smudges } = await read(await print({ damage }));
    expect(texts).toEqual(expect.arrayContaining(LEG_LINES));
    expect(smudges).toEqual([]);
});

test("a steep slash is not taken for a 1", async () => {
    const { cells } = await read(await print({ language: "en", oddsFormat: "fraction", font: "arimo" }));
    expect(cells.filter(({ doubtful }) => !doubtful).map(({ text }) => text)).toEqual(
        expect.arrayContaining(["2/7", "7/2"]),
    );
});

test("a price whose last digit is blurred is in doubt", async () => {
    const { cells } = await read(await print({ blur: { row: 0, part: "odds", share: 0.3 } }));
    expect(cells.filter(({ text }) => /^[14],/.test(text)).map(({ doubtful }) => doubtful)).toEqual([true, false]);
});

test("a row melted into a cloud leaves a smudge where it stood", async () => {
    const { cells, smudges } = await read(await print({ blur: { row: 1, strength: 0.55 }, damage: ["noise"] }));
    const topOf = (text) => cells.find((cell) => cell.text === text).box.y;
    expect(smudges).not.toEqual([]);
    expect(smudges.filter(({ y }) => y < topOf("1,29") || y > topOf("Puntata"))).toEqual([]);
});

test("print that shows through from the back is not read", async () => {
    const { texts } = await read(await print({ damage: ["showThrough"] }));
    expect(texts).toEqual(
        expect.arrayContaining(["CC-1594 PV-66937 TM-2", "Quota totale 5,78", "Vincita potenziale 57,86 €"]),
    );
});

test("a blurred row is not erased with the print that shows through", async () => {
    const { cells, smudges } = await read(await print({ blur: { row: 1, strength: 0.55 }, damage: ["showThrough"] }));
    const getTop = (text) => cells.find((cell) => cell.text === text).box.y;
    expect(smudges.filter(({ y }) => y > getTop("1,29") && y < getTop("Puntata"))).not.toEqual([]);
});

test("a row as faint as the print that shows through is read", async () => {
    const background = { r: 240, g: 238, b: 230, alpha: 0.9 };
    const secondRowOverlay = {
        input: { create: { width: 1500, height: 170, channels: 4, background } },
        left: 0,
        top: 940,
    };
    const photo = sharp(await print({ damage: ["showThrough"] }));
    const { texts } = await read(await photo.composite([secondRowOverlay]).jpeg({ quality: 90 }).toBuffer());
    expect(texts.join("\n")).toMatch(/LECCE.*PARMA/);
});

async function printWithOverlay(shapes, blend) {
    const input = Buffer.from(`<svg width="1500" height="2000">${shapes}</svg>`);
    return sharp(await print())
        .composite([{ input, blend }])
        .jpeg({ quality: 90 })
        .toBuffer();
}

test("a leg that has faded to a tenth of its contrast is read", async () => {
    const veil = '<rect y="940" width="1500" height="170" fill="#f1eee6" opacity="0.9"/>';
    const { texts } = await read(await printWithOverlay(veil, "over"));
    expect(texts).toEqual(expect.arrayContaining(LEG_LINES));
});

test("the ring of a cup leaves the legs legible and no smudge", async () => {
    const ring = '<circle cx="650" cy="950" r="320" fill="none" stroke="#b08860" stroke-width="16"/>';
    const page = await read(await printWithOverlay(ring, "multiply"));
    expect(page).toMatchObject({ texts: expect.arrayContaining(LEG_LINES), smudges: [] });
});

test("the shadows of leaves leave the legs legible and no smudge", async () => {
    const drawLeaf = (_, index) => `<ellipse cx="${(index * 397) % 1500}" cy="${index * 8}" rx="45" ry="25"/>`;
    const leaves = Array.from({ length: 250 }, drawLeaf).join("");
    const shadows = `<filter id="blur"><feGaussianBlur stdDeviation="9"/></filter><g fill="#99a" filter="url(#blur)">${leaves}</g>`;
    const page = await read(await printWithOverlay(shadows, "multiply"));
    expect(page).toMatchObject({ texts: expect.arrayContaining(LEG_LINES), smudges: [] });
});

test("print with colour fringes is read", async () => {
    const raster = await toRaster(sharp(await print({ font: "inconsolata" })));
    // Red comes from two pixels to the left, and blue from two to the right.
    const data = raster.data.map((level, index) => raster.data[index + 6 * ((index % 3) - 1)] ?? level);
    const { texts } = await read(
        await fromRaster({ ...raster, data })
            .jpeg({ quality: 90 })
            .toBuffer(),
    );
    expect(texts).toEqual(expect.arrayContaining(LEG_LINES));
});

test("a slip that is printed in blue is read", async () => {
    const { texts } = await read(await printWithOverlay('<rect width="1500" height="2000" fill="#0010b0"/>', "screen"));
    expect(texts).toEqual(expect.arrayContaining(LEG_LINES));
});

test("a pound sign is read", async () => {
    const { texts } = await read(await print({ language: "en" }));
    expect(texts).toContain("Total Stake £10.00");
});

test("a small slip is found on a large screen", async () => {
    const input = await sharp(await print({ layout: "shareCard" }))
        .resize(400)
        .toBuffer();
    const desktop = sharp({ create: { width: 2560, height: 1440, channels: 4, background: "#dde" } });
    const { texts } = await read(
        await desktop
            .composite([{ input, gravity: "east" }])
            .png()
            .toBuffer(),
    );
    expect(texts.join("\n")).toMatch(/Udinese\n1X2: ?1 1\.29\n.*Parma\n1X2: ?2 4\.50/);
});

test("a HEIC photo is read", async () => {
    const { texts } = await read(await readFile(new URL("./slip.heic", import.meta.url)));
    expect(texts).toContain("Quota totale 4,48");
});

test("a price beside a pen's tick is read whole", async () => {
    const match = { kickoff: "2027-01-10T17:30:00Z", league: "Serie A", home: "Verona", away: "Lecce" };
    const { image, label } = await printSlip(
        { stake: 20, selections: [{ ...match, market: "btts", pick: "no", line: null, player: null, odds: 3.42 }] },
        {
            layout: "headed",
            oddsFormat: "point",
            seed: 954943385,
            font: "ibm-plex-mono",
            damage: ["penMarks", "stain"],
        },
    );
    const { lines } = await read(image);
    const row = lines.find(({ cells }) => cells[0].text.startsWith(label.selections[0].marketText));
    expect(row.cells.at(-1)).toMatchObject({ text: "3.42", doubtful: false });
});
