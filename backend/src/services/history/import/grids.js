import { unzipSync, zipSync } from "fflate";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/node";
import { fileTooLarge, notASpreadsheet } from "./faults.js";
import { isHeader } from "./headings.js";

const SEPARATORS = [",", ";", "\t", "|"];
const ROWS_TO_FIND_HEADER = 100;
const MOST_UNPACKED_BYTES = 150 * 2 ** 20;

function csvRows(text) {
    const parse = (part, options) => Papa.parse(part, { newline: "\n", ...options });
    const delimiter = SEPARATORS.find((each) =>
        parse(text, { delimiter: each, preview: ROWS_TO_FIND_HEADER }).data.some(isHeader),
    );
    const { data, errors } = parse(text, { delimiter });
    // A quote left open would swallow every row after its own.
    return errors.length === 0 ? data : text.split("\n").map((line) => parse(line, { delimiter }).data[0] ?? []);
}

/** The workbook's XML, uncompressed. The reader sets no limit of its own on what a small archive unpacks to. */
function unpacked(bytes) {
    let total = 0;
    function filter({ name, originalSize }) {
        if (!/\.(xml|rels)$/.test(name)) return false;
        total += originalSize;
        if (total > MOST_UNPACKED_BYTES) throw fileTooLarge();
        return true;
    }
    return Buffer.from(zipSync(unzipSync(bytes, { filter }), { level: 0 }));
}

const cellText = (value) => (value instanceof Date ? value.toISOString().slice(0, 19) : String(value ?? ""));

async function workbookGrids(bytes) {
    const sheets = await readWorkbook(unpacked(bytes));
    return sheets.map(({ sheet, data }) => ({
        name: sheets.length > 1 ? sheet : null,
        rows: data.map((cells) => cells.map(cellText)),
    }));
}

/** The sheets of an .xlsx file, or the one of a CSV file, as `{ name, rows }` with every cell as text. */
export async function readGrids(bytes) {
    try {
        if (String.fromCharCode(...bytes.subarray(0, 4)) === "PK\x03\x04") return await workbookGrids(bytes);
        const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
        return [{ name: null, rows: csvRows(text.replace(/\r\n?/g, "\n")) }];
    } catch (error) {
        throw error.status ? error : notASpreadsheet();
    }
}
