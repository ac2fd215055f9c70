import { parseSnapshot } from "../feed/check.js";

/** Gives the valid snapshot that `convert` makes of each entry, or else a fault that says where and why. */
export function convertEach(entries, placeOf, convert) {
    const snapshots = [];
    const faults = [];
    for (const [index, entry] of entries.entries()) {
        try {
            snapshots.push(parseSnapshot(convert(entry)));
        } catch (error) {
            faults.push(`${placeOf(entry, index)}: ${error.message}`);
        }
    }
    return { snapshots, faults };
}
