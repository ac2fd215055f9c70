import { draftFromPages, draftFromText } from "./draft.js";
import { cropRows } from "./image/crop.js";
import { inspectImage, noSlip, notAnImage } from "./image/inspect.js";

async function withCrops(draft, readings = []) {
    if (draft.selections.length === 0) throw noSlip();
    const selections = draft.selections.map(async ({ region, ...selection }) => {
        const reading = readings[region?.page];
        return { ...selection, crop: reading ? await cropRows(reading, region.box) : null };
    });
    return { ...draft, selections: await Promise.all(selections) };
}

/** The draft of one slip, from the bytes of its images in order. */
export async function scanImages(ctx, user, files) {
    const images = await Promise.all(files.map(inspectImage));
    const [readings] = await Promise.all([ctx.scanPool.read(images), ctx.names.current().then(ctx.textPool.wake)]);
    if (readings.some(({ broken }) => broken)) throw notAnImage();
    // Going on without an unreadable image would drop its rows unseen.
    if (readings.some(({ page }) => !page)) throw noSlip();
    const pages = readings.map(({ page }) => page);
    return withCrops(await draftFromPages(ctx, user, pages), readings);
}

export async function scanText(ctx, user, text) {
    return withCrops(await draftFromText(ctx, user, text));
}
