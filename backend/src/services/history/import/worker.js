import { Refusal } from "../../../refusal.js";
import { readHistoryFile } from "./read-file.js";

/** An error loses its fields between threads, so a refusal goes back as a value. */
export default async function ({ bytes, now }) {
    try {
        return await readHistoryFile(bytes, now);
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { refusal: [error.status, error.reason, error.message, error.details] };
    }
}
