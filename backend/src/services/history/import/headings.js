import { parseAmount } from "@novanta/rules/money/amounts.js";
import { foldedWords } from "../../names/fold.js";
import { COLUMNS } from "../columns.js";
import { OUTCOMES, TYPES } from "../words.js";
import { twoStakes } from "./faults.js";

const SAMPLED_CELLS = 50;
const UNIT = /\([^()]*\)|\b(in )?(euro?|gbp|usd)\b/gi;

const keyOf = (heading) => foldedWords(heading.replace(UNIT, "")).join("");

const COLUMNS_OF_HEADING = new Map();
for (const [column, { headings }] of Object.entries(COLUMNS)) {
    for (const key of new Set(headings.map(keyOf))) {
        COLUMNS_OF_HEADING.set(key, [...(COLUMNS_OF_HEADING.get(key) ?? []), column]);
    }
}

const candidatesFor = (heading) => COLUMNS_OF_HEADING.get(keyOf(heading)) ?? [];

// "Esito" heads results in one sheet and picks in the next, and "Bet" may be the stake.
const FITS = {
    result: (text) => OUTCOMES.read(text) || /^[vpn]$/i.test(text),
    type: TYPES.read,
    stake: (text) => parseAmount(text) !== null,
    score: (text) => /\d/.test(text),
};

export function isHeader(cells) {
    const columns = cells.flatMap(candidatesFor);
    const hasOdds = columns.includes("odds") || columns.includes("totalOdds");
    return hasOdds && columns.includes("stake") && (columns.includes("placed") || columns.includes("settled"));
}

/** The place of each column that the header names. A heading with one meaning is served before those with several. */
export function placeColumns(header, rows) {
    // Tipsters keep a stake in units beside the one in money.
    const stakes = header.filter((heading) => candidatesFor(heading).join() === "stake");
    if (stakes.length > 1) throw twoStakes(...stakes);

    const places = new Map();
    const headings = header.map((heading, place) => ({ place, candidates: candidatesFor(heading) }));
    for (const { place, candidates } of headings.sort((a, b) => a.candidates.length - b.candidates.length)) {
        const sample = rows.flatMap((cells) => cells[place] || []).slice(0, SAMPLED_CELLS);
        const fits = (column) => !FITS[column] || sample.filter(FITS[column]).length * 2 >= sample.length;
        const free = candidates.filter((column) => !places.has(column));
        // Results in words that we do not know must be reported, or their slips would come in as open.
        const column = free.find(fits) ?? free.find((each) => each === "result" || candidates.length === 1);
        if (column) places.set(column, place);
    }
    return places;
}
