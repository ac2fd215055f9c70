import { isDeepStrictEqual } from "node:util";
import { parseSnapshot } from "../feed/check.js";

/** Gives the valid snapshot that `convert` makes of each entry, or else a fault that says where and why. */
export function convertEach(entries, placeOf, convert) {
    const found = new Map();
    const faults = [];
    for (const [index, entry] of entries.entries()) {
        const place = placeOf(entry, index);
        try {
            const snapshot = parseSnapshot(convert(entry));
            const key = `${snapshot.seq} ${snapshot.id}`;
            const earlier = found.get(key);
            if (!earlier) found.set(key, { snapshot, place });
            else if (!isDeepStrictEqual(earlier.snapshot, snapshot)) throw new Error(`it contradicts ${earlier.place}`);
        } catch (error) {
            faults.push(`${place}: ${error.message}`);
        }
    }
    return { snapshots: [...found.values()].map(({ snapshot }) => snapshot), faults };
}
