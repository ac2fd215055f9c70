import { settleLookalikes } from "./lookalikes.js";
import { median } from "./numbers.js";
import { isSlash, measureWidestGap } from "./strip.js";

// How much wider than the usual gap between letters a space is, as a share of the strip's height.
const SPACE_WIDTHS = { hinted: 0.05, plain: 0.13, besideNarrow: 0.32 };
const WIDE_SPACE = 0.52;
// The network learned from Chinese, which has no spaces, so a faint hint of one counts.
const SPACE_HINT = 0.02;
const SURE_SPACE = 0.5;
// In a typewriter face these leave a gap beside them that is no space.
const NARROW = /[.,:;'|!()1Iil°-]/;
// From a digit to its first decimal is two letters' widths; with a space between, three.
const DECIMAL_SPAN = 2.6;
const LONE_DECIMAL = /^\D*\d+[.,]\d\d$/;
// In line heights. A space in a proportional font is about half as wide.
const MIN_MONOSPACE_GAP = 0.48;
// As fractions of a page's median space. A narrower gap is a real space that a crease or a pen stroke crosses.
const MIN_FALSE_SPACE = 0.2;
const MAX_FALSE_SPACE = 0.56;

const textOf = (glyphs) => glyphs.map(({ character }) => character).join("");

/** Weighs the network's hints against the gaps in the ink, since each alone both loses and invents spaces. */
function spacesBefore(glyphs, measures) {
    const gaps = glyphs.slice(1).map(({ x }, at) => measureWidestGap(measures, glyphs[at].x, x) / measures.height);
    const usualGap = median(gaps);
    const pitch = median(glyphs.slice(1).map(({ x }, at) => x - glyphs[at].x));
    return glyphs.map(({ character, space, x }, at) => {
        if (at === 0) return true;
        if (/[.,]/.test(character) && gaps[at - 1] < WIDE_SPACE) return false;
        const isDecimal = at > 1 && /\d[.,]\d/.test(textOf(glyphs.slice(at - 2, at + 1)));
        if (isDecimal && (LONE_DECIMAL.test(textOf(glyphs)) || x - glyphs[at - 2].x < DECIMAL_SPAN * pitch))
            return false;
        const unhinted = NARROW.test(character + glyphs[at - 1].character) ? "besideNarrow" : "plain";
        const needed = usualGap + SPACE_WIDTHS[space > SPACE_HINT ? "hinted" : unhinted];
        return space > SURE_SPACE || gaps[at - 1] > Math.min(WIDE_SPACE, needed);
    });
}

/** The network reads 4/6 as 416, and is sure of it. The stroke's slant tells them apart. */
function withSlashes(glyphs, measures) {
    if (!/^\W?\d\d?[1Il]\d\d?\W?$/.test(textOf(glyphs))) return glyphs;
    const isInner = (at) => at > 0 && at < glyphs.length - 1;
    return glyphs.map((glyph, at) =>
        isInner(at) && glyph.shape === "1" && isSlash(measures, glyph.x) ? { ...glyph, character: "/" } : glyph,
    );
}

/** Groups the glyphs of a strip into words, `{ text, glyphs, gapBefore }`, with the gap in columns. */
export function splitWords(glyphs, measures) {
    const words = [];
    spacesBefore(glyphs, measures).forEach((startsWord, index) => {
        const gapBefore =
            startsWord && index > 0 ? measureWidestGap(measures, glyphs[index - 1].x, glyphs[index].x) : 0;
        if (startsWord) words.push({ glyphs: [], gapBefore });
        words.at(-1).glyphs.push(glyphs[index]);
    });
    return words.map((word) => ({ ...word, text: settleLookalikes(textOf(withSlashes(word.glyphs, measures))) }));
}

/** On a monospaced page, removes each space inside a word or a time that is much narrower than the page's spaces. */
export function joinSplitWords(cells) {
    const medianGap = median(cells.flatMap(({ words }) => words.slice(1).map(({ gapBefore }) => gapBefore)));
    const isFalseSpace = (left, right) =>
        medianGap > MIN_MONOSPACE_GAP &&
        right.gapBefore > MIN_FALSE_SPACE * medianGap &&
        right.gapBefore < MAX_FALSE_SPACE * medianGap &&
        /\p{L} \p{Ll}|\p{Lu} \p{Lu}|\d: \d\d/u.test(`${left.text} ${right.text}`);

    return cells.map((cell) => {
        const words = [];
        for (const word of cell.words) {
            if (words.length > 0 && isFalseSpace(words.at(-1), word)) {
                const left = words.pop();
                words.push({ ...left, text: left.text + word.text, doubtful: left.doubtful || word.doubtful });
            } else {
                words.push(word);
            }
        }
        return { ...cell, words };
    });
}
