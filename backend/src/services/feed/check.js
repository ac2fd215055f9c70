import { snapshotSchema } from "@novanta/rules/match/snapshot.js";

function describeFaults({ issues }) {
    return issues
        .slice(0, 3)
        .map(({ path, message }) => `${path.join(".").slice(0, 100) || "snapshot"}: ${message}`)
        .join("; ");
}

/** Splits what a source sent into valid snapshots and `{ index, id, message }` for each of the rest. */
export function checkSnapshots(inputs) {
    const valid = [];
    const rejected = [];
    for (const [index, input] of inputs.entries()) {
        const { success, data, error } = snapshotSchema.safeParse(input);
        const id = ["string", "number"].includes(typeof input?.id) ? String(input.id).slice(0, 200) : null;
        if (success) valid.push(data);
        else rejected.push({ index, id, message: describeFaults(error) });
    }
    return { valid, rejected };
}
