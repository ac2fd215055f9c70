import { IMPORT_LIMITS } from "@novanta/rules/performance/history.js";
import { RowFault, fileTooLarge, noHeadings } from "./faults.js";
import { readGrids } from "./grids.js";
import { createSelectionReader } from "./selection.js";
import { groupRows, readSheet } from "./sheet.js";
import { readSlipRows } from "./slip.js";

/** The `readings` of a file's slips, and the `problems` of those that it holds but that cannot be read. */
export async function readHistoryFile(bytes, now) {
    const sheets = (await readGrids(bytes)).map(readSheet).filter(Boolean);
    if (sheets.length === 0) throw noHeadings();
    if (sheets.flat().length > IMPORT_LIMITS.rows) throw fileTooLarge();

    const readSelection = createSelectionReader();
    const [readings, problems] = [[], []];
    for (const rows of sheets.flatMap(groupRows)) {
        try {
            readings.push(readSlipRows(rows, { readSelection, now }));
        } catch (error) {
            if (!(error instanceof RowFault)) throw error;
            problems.push(error.problem);
        }
    }
    return { readings, problems };
}
