import { MOST_SCAN_IMAGES } from "@novanta/rules/slips/scan-limits.js";
import { Refusal } from "../refusal.js";

const MAX_MEGABYTES = 15;
const LIMITS = { fileSize: MAX_MEGABYTES * 2 ** 20, files: MOST_SCAN_IMAGES, fields: 8, fieldSize: 2 ** 17 };

function refusalOf({ code }) {
    if (code === "FST_REQ_FILE_TOO_LARGE") {
        return new Refusal(413, "image_too_large", `An image can be up to ${MAX_MEGABYTES} MB.`, {
            limit: MAX_MEGABYTES,
        });
    }
    if (code === "FST_FILES_LIMIT") {
        return new Refusal(413, "too_many_images", `A scan takes up to ${MOST_SCAN_IMAGES} images.`, {
            limit: MOST_SCAN_IMAGES,
        });
    }
    return new Refusal(400, "invalid_input", "The upload is not a whole multipart form of a few fields.");
}

/** Reads a scan's multipart form into `{ image: [bytes], text }`, in memory alone. */
export async function readScanForm(request) {
    const form = {};
    try {
        for await (const part of request.parts({ limits: LIMITS })) {
            const content = part.type === "file" ? await part.toBuffer() : part.value;
            if (part.fieldname === "image") form.image = [...(form.image ?? []), content];
            if (part.fieldname === "text" && content) form.text = content;
        }
    } catch (error) {
        throw refusalOf(error);
    }
    return form;
}
