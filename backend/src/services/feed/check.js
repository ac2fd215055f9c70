import { snapshotSchema } from "@novanta/rules/match/snapshot.js";

/** Throws an error that names the fields at fault. */
export function parseSnapshot(input) {
    const { success, data, error } = snapshotSchema.safeParse(input);
    if (success) return data;
    const faults = error.issues
        .slice(0, 3)
        .map(({ path, message }) => `${path.join(".").slice(0, 100) || "snapshot"}: ${message}`);
    throw new Error(faults.join("; "));
}

/** Splits what a source sent into valid snapshots and `{ index, id, message }` for each of the rest. */
export function checkSnapshots(inputs) {
    const valid = [];
    const rejected = [];
    for (const [index, input] of inputs.entries()) {
        try {
            valid.push(parseSnapshot(input));
        } catch ({ message }) {
            const id = ["string", "number"].includes(typeof input?.id) ? String(input.id).slice(0, 200) : null;
            rejected.push({ index, id, message });
        }
    }
    return { valid, rejected };
}
