import { convertEach } from "./convert.js";
import { readHead, readJson, readText } from "./files.js";
import { readClubList, readOpenfootball } from "./openfootball.js";
import { readResults, resultsSeparatorOf } from "./results-csv.js";
import { wyscoutTableOf } from "./wyscout/read.js";

/** A file's format, going by how it begins, or null. */
export async function formatOf(path) {
    const head = await readHead(path);
    if (!head.trim()) throw new Error("The file is empty.");
    if (wyscoutTableOf(head)) return "wyscout";
    if (/^\s*[[{]/.test(head)) {
        if (head.includes('"team1"')) return "openfootball";
        return /"(kickoff|seq)"/.test(head) ? "snapshots" : null;
    }
    if (resultsSeparatorOf(head)) return "results";
    return /^=/m.test(head) && /^\s+\| *\p{L}/mu.test(head) ? "clubs" : null;
}

function readSnapshots(json) {
    return convertEach(
        [json.matches ?? json].flat(),
        (_, index) => `snapshot ${index + 1}`,
        (input) => input,
    );
}

/** The formats in which one file stands alone. A reader gives `{ clubs }`, or `{ snapshots, faults }`. */
export const READERS = {
    clubs: async (path) => ({ clubs: readClubList(await readText(path)) }),
    snapshots: async (path) => readSnapshots(await readJson(path)),
    openfootball: async (path) => readOpenfootball(await readJson(path)),
    results: async (path) => readResults(await readText(path)),
};
