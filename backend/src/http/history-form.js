import { IMPORT_LIMITS } from "@novanta/rules/performance/history.js";
import { Refusal } from "../refusal.js";
import { fileTooLarge } from "../services/history/import/faults.js";

const LIMITS = { fileSize: IMPORT_LIMITS.megabytes * 2 ** 20, files: 1, fields: 8 };

/** Makes `{ file: bytes }` the body of a request that uploads one, in memory alone. */
export async function readHistoryForm(request) {
    try {
        const part = await request.file({ limits: LIMITS });
        request.body = { file: await part.toBuffer() };
    } catch ({ code }) {
        if (code === "FST_REQ_FILE_TOO_LARGE") throw fileTooLarge();
        throw new Refusal(400, "invalid_input", "Send a multipart form with one file.");
    }
}
