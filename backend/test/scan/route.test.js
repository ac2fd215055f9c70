import { printSlip } from "@novanta/dev/printer/print.js";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startTestApi } from "../support/api.js";
import { snapshot } from "../support/snapshots.js";

const kickoff = "2027-01-10T19:45:00Z";
const rows = [
    { matchId: "m1", market: "result", pick: "1", odds: 1.85 },
    { matchId: "m2", market: "goals", pick: "over", line: 2.5, odds: 1.72 },
    { matchId: "m3", market: "btts", pick: "yes", odds: 2.1 },
    { matchId: "m4", market: "double_chance", pick: "X2", odds: 1.44 },
];
const teams = [
    ["Inter", "Milan"],
    ["Roma", "Lazio"],
    ["Torino", "Udinese"],
    ["Napoli", "Lecce"],
];
const slip = {
    stake: 5,
    selections: rows.map((row, at) => ({ ...row, home: teams[at][0], away: teams[at][1], kickoff })),
};
const complete = rows.map((row) => ({ ...row, missing: [], crop: null }));

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: "white" } });

let api, bettor, screenshot;

function upload(...files) {
    const form = new FormData();
    files.forEach((file) => form.append("image", new Blob([file])));
    return bettor.post("/slips/scan", form);
}

beforeAll(async () => {
    api = await startTestApi({ settings: { SCAN_QUEUE: 1 } });
    bettor = await api.signIn({ kind: "free" });
    const team = (name) => ({ id: name, name });
    await api.feed(
        slip.selections.map(({ matchId, home, away }) => snapshot({ id: matchId, home: team(home), away: team(away) })),
    );
    ({ image: screenshot } = await printSlip(slip, { layout: "shareCard" }));
});
afterAll(() => api.close());

describe("a scan", () => {
    test("of a tilted, shadowed photo gives a draft that saves as it is", async () => {
        const { body } = await upload((await printSlip(slip, { damage: ["tilt", "shadow"] })).image);
        expect(body).toMatchObject({ type: "multiple", stake: 5, selections: complete });
        expect((await bettor.post("/slips", body)).body.status).toBe("open");
    });

    test("keeps a blurred row in its place, flagged and with its own crop", async () => {
        const { body } = await upload((await printSlip(slip, { language: "en", blur: { row: 2 } })).image);
        expect(body.selections).toMatchObject(complete.with(2, { state: "incomplete", pick: null, odds: null }));

        const { uri, aspectRatio } = body.selections[2].crop;
        const { format, width, height } = await sharp(Buffer.from(uri.split(",")[1], "base64")).metadata();
        expect(format).toBe("jpeg");
        expect(aspectRatio).toBeGreaterThan(4);
        expect(width / height).toBeCloseTo(aspectRatio, 0);
    });

    test("merges overlapping PNG and WebP parts of one slip", async () => {
        const { width, height } = await sharp(screenshot).metadata();
        const part = (from, to) =>
            sharp(screenshot).extract({
                left: 0,
                width,
                top: Math.floor(from * height),
                height: Math.floor((to - from) * height),
            });
        const { body } = await upload(await part(0, 0.8).png().toBuffer(), await part(0.5, 1).webp().toBuffer());
        expect(body.selections).toMatchObject(complete);
    });

    test("takes pasted text, as JSON or in a form", async () => {
        const text = "Inter - Milan\n1X2: 1    1,85\nPuntata 5,00 €";
        const form = new FormData();
        form.set("text", text);
        for (const payload of [{ text }, form]) {
            expect((await bettor.post("/slips/scan", payload)).body.selections).toMatchObject([complete[0]]);
        }
    });
});

describe("a refusal names its cause", () => {
    test.each([
        ["a text file", 415, "not_an_image", () => ["Inter - Milan"]],
        ["an empty file", 415, "not_an_image", () => [""]],
        ["a drawing", 415, "not_an_image", () => ['<svg width="99" height="99"/>']],
        ["half a JPEG", 415, "not_an_image", () => [screenshot.subarray(0, screenshot.length / 2)]],
        ["a blank photo", 422, "no_slip", () => [blank(300, 400).jpeg().toBuffer()]],
        ["one pixel", 422, "no_slip", () => [blank(1, 1).png().toBuffer()]],
        ["16 MB", 413, "image_too_large", () => [Buffer.alloc(16 * 2 ** 20)]],
        ["64 megapixels", 413, "too_many_pixels", () => [blank(8000, 8000).jpeg({ optimiseCoding: false }).toBuffer()]],
        ["seven images", 413, "too_many_images", () => Array(7).fill(screenshot)],
    ])("%s", async (_name, status, reason, files) => {
        expect(await upload(...(await Promise.all(files())))).toMatchObject({ status, body: { reason } });
    });

    test("text that is no slip", async () => {
        expect((await bettor.post("/slips/scan", { text: "See you at eight" })).body.reason).toBe("no_slip");
    });

    test("nothing to read, or a broken form", async () => {
        const headers = { "content-type": "multipart/form-data; boundary=x" };
        const cut = '--x\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\nabc';
        for (const request of [[], [{}], [{ image: ["a.jpg"] }], [new FormData()], [cut, { headers }]]) {
            expect(await bettor.post("/slips/scan", ...request)).toMatchObject({
                status: 400,
                body: { reason: "invalid_input" },
            });
        }
    });

    test("a guest", async () => {
        expect((await api.post("/slips/scan", { text: "Inter - Milan" })).status).toBe(401);
    });

    test("a full queue, which then empties", async () => {
        const photo = await blank(300, 400).jpeg().toBuffer();
        const answers = await Promise.all([1, 2, 3].map(() => upload(photo)));
        expect(answers.map(({ body }) => body.reason).sort()).toEqual(["no_slip", "no_slip", "reader_busy"]);
        expect(api.ctx.scanPool.queueLength()).toBe(0);
    });
});
