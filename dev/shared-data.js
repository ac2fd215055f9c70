import { existsSync } from "node:fs";
import { resolve } from "node:path";

/** A path in the folder of real data and slips that SHARED_DIR names, or null, with a notice, where it is absent. */
export function sharedPath(relativePath) {
    const path = process.env.SHARED_DIR && resolve(process.env.SHARED_DIR, relativePath);
    if (path && existsSync(path)) return path;
    process.stderr.write(`Skipped what needs ${relativePath}: set SHARED_DIR to the folder that holds it.\n`);
    return null;
}
