import { pageOfText } from "../../src/services/scan/text/pasted.js";
import { readSlip } from "../../src/services/scan/text/read-slip.js";

const isSmudge = ({ text }) => text.startsWith("~");

/** A text as the page of a photo. "~~~~" is ink that gave no text, and a cell that ends in "?" is doubtful. */
export function photoOf(text) {
    const { lines } = pageOfText(text);
    const asRead = (cell) => ({ ...cell, text: cell.text.replace(/\?$/, ""), doubtful: cell.text.endsWith("?") });
    return {
        lines: lines.map((line) => ({ ...line, cells: line.cells.filter((cell) => !isSmudge(cell)).map(asRead) })),
        smudges: lines.flatMap(({ cells }) => cells.filter(isSmudge).map(({ box }) => box)),
    };
}

export const readPhotos = (...texts) => readSlip(texts.map(photoOf));

/** Each row on one line, with "?" for what is missing: "Inter/Milan goals over 2.5 @1.85". */
export function summaryOf({ rows }) {
    return rows.map((row) => {
        const field = (name) => (row.causes[name] ? "?" : row[name]);
        const price = field("odds") ?? field("groupOdds");
        return [
            row.banker ? "F" : null,
            row.home ? `${row.home}/${row.away}` : "?",
            ...(row.market === "other" ? ["other"] : ["market", "pick", "line", "player"].map(field)),
            price && `@${price === "?" ? price : Number(price.toFixed(2))}`,
        ]
            .filter((part) => part !== null)
            .join(" ");
    });
}

export const rowsOf = (...lines) => summaryOf(readPhotos(lines.join("\n")));
