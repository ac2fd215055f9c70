import { IMPORT_LIMITS } from "@novanta/rules/performance/history.js";
import { Refusal } from "../../../refusal.js";

export const ROW_CAUSES = [
    "missing",
    "unreadable",
    "ambiguous",
    "future",
    "contradicts",
    "no_amount",
    "repeated",
    "extra_cells",
    "invalid",
];

/** What keeps one slip of a file out. It names the row and, where one cell is to blame, its heading and text. */
export class RowFault extends Error {
    constructor(cause, { sheet, number, cells }, column) {
        super(cause);
        const [heading, value] = [sheet.headings[column] ?? null, cells[column]?.slice(0, 60) ?? null];
        this.problem = { sheet: sheet.name, row: number, cause, column: heading, value };
    }
}

export function fileTooLarge() {
    const { megabytes, rows } = IMPORT_LIMITS;
    return new Refusal(413, "history_too_large", `A file can have ${megabytes} MB and ${rows} rows.`, IMPORT_LIMITS);
}

export const notASpreadsheet = () => new Refusal(415, "not_a_spreadsheet", "Save the file as .xlsx or as CSV UTF-8.");

export const noHeadings = () =>
    new Refusal(422, "no_headings", "The file needs a row of headings with a date, a stake and odds.");

export const twoStakes = (first, second) =>
    new Refusal(422, "two_stakes", `Both "${first}" and "${second}" may be the stake. Rename one.`, { first, second });
