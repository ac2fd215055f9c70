import { ILLEGIBLE } from "../model/classes.js";
import { grow, intersect } from "./boxes.js";
import { median } from "./numbers.js";

const PRICE = /^[@+-]?\d[\d.,/]+$/;
const CIRCLED_VALUE = /^\(([\dX][\dX.,/]*|SI|NO|GG|NG)$/;
const MARKED_PRICE = /^(\d+[.,]\d\d)[)vV]$/;
const CERTAIN = 0.75;
const HIGHLIGHT_DISTANCE = 45;

const textOf = (words) => words.map(({ text }) => text).join(" ");

/** What the page's text usually looks like. */
export function usualInk(cells) {
    const usual = (measure) => median(cells.map(measure));
    return {
        lineHeight: usual(({ band }) => band.thickness),
        contrast: usual(({ contrast }) => contrast),
    };
}

/** An icon comes out as nothing, or as a character or two in doubt. */
export const isLegible = ({ words }) =>
    textOf(words).length > 2 || words.some(({ text, doubtful }) => !doubtful && /\w/.test(text));

/** Whether ink that the detector passed over is surely text. A lone letter counts if a slip has a use for it. */
export function isCertain({ words, confidence }) {
    return /[\dXxF]|\p{L}{2}/u.test(textOf(words)) && confidence > CERTAIN && words.every(({ doubtful }) => !doubtful);
}

/** A smudge that touches an end of a cell may hide the rest of the word there, such as the NO of NOGOAL. */
function markTruncatedWords(words, box, smudges) {
    const middle = grow(box, 0, -box.height / 3);
    const truncatedWords = smudges
        .filter(
            (smudge) => intersect(middle, smudge).width > 0 && intersect(middle, smudge).height >= middle.height - 1,
        )
        .map((smudge) => (smudge.x < box.x ? words[0] : words.at(-1)));
    return words.map((word) =>
        truncatedWords.includes(word) ? { ...word, text: word.text + ILLEGIBLE, doubtful: true } : word,
    );
}

const isStruckPrice = ({ text, struck }) => struck && PRICE.test(text);

/** A tick in black ink before a price is read as a doubtful V. */
const isTick = ({ text, doubtful }, nextWord) => doubtful && /^[Vv/]$/.test(text) && PRICE.test(nextWord?.text);

/** A side of a pen's circle is read as a parenthesis that has no pair, and a tick that touches a price as a v. */
function removePenMark(words) {
    const match = words.length === 1 && (CIRCLED_VALUE.exec(words[0].text) ?? MARKED_PRICE.exec(words[0].text));
    return match ? [{ ...words[0], text: match[1] }] : words;
}

/** Removes each struck price that another price replaces, and the arrow between the two. */
function removeReplacedPrices(words) {
    const isArrow = (word) => /^\W+$/.test(word?.text);
    const isPrice = (word) => PRICE.test(word?.text);
    const isReplaced = (index) =>
        index >= 0 && isStruckPrice(words[index]) && isPrice(words[index + (isArrow(words[index + 1]) ? 2 : 1)]);
    return words.filter((word, index) => !isReplaced(isArrow(word) ? index - 1 : index));
}

/** Returns a cell in the page's format. `doubts` are the words that may be misread or truncated. */
export function describeCell(cell, box, smudges) {
    const printedWords = removePenMark(
        removeReplacedPrices(cell.words.filter((word, index) => !isTick(word, cell.words[index + 1]))),
    );
    const words = markTruncatedWords(printedWords, box, smudges);
    const doubts = words.filter((word) => word.doubtful);
    return {
        text: textOf(words),
        box,
        confidence: cell.confidence,
        doubtful: doubts.length > 0,
        doubts: doubts.map(({ text }) => text),
        struck: cell.words.every(isStruckPrice),
        ground: cell.ground,
    };
}

const vividness = ({ ground }) => Math.max(...ground) - Math.min(...ground);

/** Marks the one cell of a line, such as a chosen tab, that stands on a more vivid ground than all the others. */
export function markHighlights({ box, cells }) {
    const standsOut = (cell) =>
        cells.length > 1 &&
        cells.every((other) => other === cell || vividness(cell) > vividness(other) + HIGHLIGHT_DISTANCE);
    const highlights = cells.map(standsOut);
    return { box, cells: cells.map(({ ground, ...cell }, at) => ({ ...cell, highlighted: highlights[at] })) };
}
