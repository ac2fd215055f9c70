import { basename, relative } from "node:path";
import { storeListedClubs } from "../feed/listed-clubs.js";
import { storeSnapshots } from "../feed/store.js";
import { listFiles } from "./files.js";
import { READERS, formatOf } from "./formats.js";
import { readWyscoutFiles } from "./wyscout/read.js";

// Small enough that a live feed never waits long for its turn to write.
const BATCH_SIZE = 100;

const FORMATS_IN_WORDS =
    "Wyscout's files, snapshots as JSON, openfootball's JSON and club lists, and results as CSV, in UTF-8";

/** What there is to read, as `{ label, source, read }`. Club lists come first, as they help to recognise teams. */
async function planImport(path, report) {
    const labelOf = (file) => relative(path, file) || basename(file);
    const steps = [];
    const wyscoutFiles = [];
    for (const file of await listFiles(path)) {
        const label = labelOf(file);
        try {
            const source = await formatOf(file);
            if (source === "wyscout") wyscoutFiles.push(file);
            else if (source) steps.push({ label, source, read: () => READERS[source](file) });
            else report(`${label}: skipped, not match data`);
        } catch (error) {
            steps.push({ label, read: () => Promise.reject(error) });
        }
    }
    if (wyscoutFiles.length > 0) {
        const read = () => readWyscoutFiles(wyscoutFiles, (file) => report(`${labelOf(file)}: reading`));
        steps.unshift({ label: "Wyscout", source: "wyscout", read });
    }
    return steps.toSorted((one, other) => (other.source === "clubs") - (one.source === "clubs"));
}

async function storeInBatches(ctx, snapshots, { label, source }, report) {
    let changed = 0;
    for (let start = 0; start < snapshots.length; start += BATCH_SIZE) {
        const batch = snapshots.slice(start, start + BATCH_SIZE);
        changed += (await storeSnapshots(ctx, batch, { source })).stored;
        report(`${label}: ${start + batch.length} of ${snapshots.length} matches`);
    }
    return changed;
}

/** Loads a file or a folder. A file or a row that cannot be read is named in `faults`, and the rest is kept. */
export async function importPath(ctx, path, report = () => {}) {
    const totals = { matches: 0, changed: 0, clubs: 0, faults: [] };
    for (const step of await planImport(path, report)) {
        const {
            clubs = [],
            snapshots = [],
            faults = [],
        } = await step.read().catch((error) => ({ faults: [error.message] }));
        if (clubs.length > 0) {
            await storeListedClubs(ctx, clubs);
            report(`${step.label}: ${clubs.length} clubs`);
        }
        totals.changed += await storeInBatches(ctx, snapshots, step, report);
        totals.matches += snapshots.length;
        totals.clubs += clubs.length;
        totals.faults = totals.faults.concat(faults.map((fault) => `${step.label}: ${fault}`));
    }
    // New aliases change no match, so running instances would not hear of them.
    if (totals.clubs > 0) await ctx.bus.publish("resync", {});
    if (totals.matches + totals.clubs + totals.faults.length === 0) {
        throw new Error(`${path} holds no match data. Novanta reads ${FORMATS_IN_WORDS}.`);
    }
    return totals;
}
