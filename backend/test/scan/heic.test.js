import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { decodeImage } from "../../src/services/scan/image/decode.js";

// 100 x 150 pixels in 64-pixel tiles. The pixel (x, y) has the colour (2x, y, 128).
const bytes = await readFile(new URL("./tiled-gradient.heic", import.meta.url));
const COMPRESSION_TOLERANCE = 16;

test("a tiled HEIC is cropped to its own size", async () => {
    expect(await decodeImage({ bytes, heic: true })).toMatchObject({ width: 100, height: 150 });
});

test("each tile of a HEIC is decoded at its position", async () => {
    const { data, width } = await decodeImage({ bytes, heic: true });
    const errors = data.map((actual, index) => {
        const pixel = Math.floor(index / 3);
        const expectedColour = [2 * (pixel % width), Math.floor(pixel / width), 128];
        return Math.abs(actual - expectedColour[index % 3]);
    });
    expect(errors.filter((error) => error > COMPRESSION_TOLERANCE)).toHaveLength(0);
});

test("a truncated HEIC is rejected", async () => {
    await expect(decodeImage({ bytes: bytes.subarray(0, -200), heic: true })).rejects.toThrow("heif_error_code");
});
