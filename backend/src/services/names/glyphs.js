// Letters that OCR reads as one another in worn, blurred or low-resolution print.
const LOWER_CASE_PAIRS = "uv uw vw vy un mn nh nr hb ce co eo ao ae il it lt ft ij gq";
const UPPER_CASE_PAIRS = "UV UW VY OD OQ OU OC CG EF AR AH MN MH NH WH BR PR PF IL IT KX";

const CONFUSIONS = new Map();
for (const [first, second] of `${LOWER_CASE_PAIRS} ${UPPER_CASE_PAIRS}`.split(" ")) {
    CONFUSIONS.set(first, (CONFUSIONS.get(first) ?? "") + second.toLowerCase());
    CONFUSIONS.set(second, (CONFUSIONS.get(second) ?? "") + first.toLowerCase());
}

/** Returns, in lower case, the letters that OCR can read as `glyph`. The case of `glyph` matters: "D" gives "o", "d" nothing. */
export const getConfusableLetters = (glyph) => CONFUSIONS.get(glyph) ?? "";

/** Whether OCR can read `letter` as `readLetter` in either case. Both are lower case. */
const isConfusable = (readLetter, letter) =>
    [readLetter, readLetter.toUpperCase()].some((glyph) => getConfusableLetters(glyph).includes(letter));

/** Counts the glyph confusions that turn folded `text` into `readText`. Returns Infinity for any other difference. */
export function countConfusions(readText, text) {
    if (readText.length !== text.length) return Infinity;
    let confusionCount = 0;
    for (let index = 0; index < text.length; index++) {
        if (readText[index] === text[index]) continue;
        if (!isConfusable(readText[index], text[index])) return Infinity;
        confusionCount++;
    }
    return confusionCount;
}
