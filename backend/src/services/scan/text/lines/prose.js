// Sets prose aside, such as a newspaper's article. Its football words would make every run of lines a possible leg.
import { sum } from "../../image/numbers.js";
import { cellsOf, isPriced, textOf } from "./cells.js";

const MIN_LINE_COUNT = 6;
const MIN_LOWER_CASE_WORD_COUNT = 2;
// A builder in running text has lower-case words too, but nearly all are betting words.
const MIN_UNKNOWN_WORDS_PER_LINE = 1;

const listLowerCaseWords = ({ cells }) => textOf(cells).match(/(?<!\p{L})\p{Ll}{2,}/gu) ?? [];

/** Returns the runs of consecutive `lines` that each hold lower-case words and no price or match. */
function listParagraphs(lines) {
    const paragraphs = [[]];
    for (const line of lines) {
        const mayBeLeg = isPriced(line) || cellsOf([line], "match").some(({ strength }) => strength >= 1);
        if (listLowerCaseWords(line).length >= MIN_LOWER_CASE_WORD_COUNT && !mayBeLeg) paragraphs.at(-1).push(line);
        else paragraphs.push([]);
    }
    return paragraphs;
}

/** Gives the role "noise" to the words of each long paragraph that is mostly not about a bet. */
export function markProse(lines, { roleOf }) {
    const countUnknownWords = (line) =>
        listLowerCaseWords(line).filter((word) => word.length > 3 && roleOf(word).role === "plain").length;
    const isProse = (paragraph) =>
        paragraph.length >= MIN_LINE_COUNT &&
        sum(paragraph.map(countUnknownWords)) >= MIN_UNKNOWN_WORDS_PER_LINE * paragraph.length;
    const proseLines = new Set(listParagraphs(lines).filter(isProse).flat());
    const markCell = (cell) => (["total", "terms"].includes(cell.role) ? cell : { ...cell, role: "noise" });
    return lines.map((line) => (proseLines.has(line) ? { ...line, cells: line.cells.map(markCell) } : line));
}
