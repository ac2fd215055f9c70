import { Refusal } from "../../refusal.js";

const TIMEOUT_MS = 5_000;

export const forged = () => new Refusal(400, "purchase_invalid", "The store did not issue this.");

/** The store did issue it, but for another app or product, or as a test. */
export const notOurs = () => new Refusal(400, "purchase_not_ours", "This is not a paid subscription to Novanta.");

export const storeUnavailable = (fault) =>
    new Refusal(503, "store_unavailable", `The store cannot be reached (${fault}). Try again shortly.`);

/** Gives the JSON that a store answers. `unknownStatuses` are those by which it says "no such purchase". */
export async function callStore(url, { unknownStatuses = [], ...request }) {
    try {
        const response = await fetch(url, { ...request, redirect: "error", signal: AbortSignal.timeout(TIMEOUT_MS) });
        const text = await response.text();
        if (response.ok) return JSON.parse(text || "{}");
        throw unknownStatuses.includes(response.status) ? notOurs() : storeUnavailable(response.status);
    } catch (error) {
        throw error instanceof Refusal ? error : storeUnavailable(error.cause?.code ?? error.name);
    }
}
