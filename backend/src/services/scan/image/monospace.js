// In a monospaced font, the recognisers take the wide margins of a narrow character for spaces, as in "3, 25".
import { settleLookalikes } from "./lookalikes.js";
import { getMean, median } from "./numbers.js";

const NARROW_CHARACTER = /[Iil.,:]/;
const MIN_SAMPLE_COUNT = 6;
// The pitch beside a narrow character, relative to the cell's. It is about 0.75 in a proportional font.
const MIN_MONOSPACE_RATIO = 0.89;
// In characters.
const MIN_SPACE_WIDTH = 0.4;
const EDGE_GLYPH_COUNT = 2;

/** Returns `{ distance, isNarrow }` for each pair of adjacent glyphs within `words`. */
function listGlyphPairs(words) {
    return words.flatMap(({ glyphs }) =>
        glyphs.slice(1).map((glyph, index) => ({
            distance: glyph.offset - glyphs[index].offset,
            isNarrow: NARROW_CHARACTER.test(glyph.character + glyphs[index].character),
        })),
    );
}

const getPitch = (pairs) => getMean(pairs.map(({ distance }) => distance));

/** Returns the pitch across each narrow glyph inside a word, which does not depend on where it lies in its space. */
function listNarrowPitches({ glyphs }) {
    return glyphs
        .slice(1, -1)
        .flatMap(({ character }, index) =>
            NARROW_CHARACTER.test(character) ? [(glyphs[index + 2].offset - glyphs[index].offset) / 2] : [],
        );
}

function isMonospaced(cells) {
    const narrowPitchRatios = cells.flatMap(({ words }) => {
        const widePitch = getPitch(listGlyphPairs(words).filter(({ isNarrow }) => !isNarrow));
        return widePitch > 0 ? words.flatMap(listNarrowPitches).map((pitch) => pitch / widePitch) : [];
    });
    return narrowPitchRatios.length >= MIN_SAMPLE_COUNT && getMean(narrowPitchRatios) > MIN_MONOSPACE_RATIO;
}

/** Returns the gap between two words in characters. Averaging two glyphs on each side halves the error of an offset. */
function measureGap(previousWord, word, pitch) {
    const [before, after] = [previousWord.glyphs.slice(-EDGE_GLYPH_COUNT), word.glyphs.slice(0, EDGE_GLYPH_COUNT)];
    const getCentre = (glyphs) => getMean(glyphs.map(({ offset }) => offset));
    return (getCentre(after) - getCentre(before)) / pitch - (before.length + after.length) / 2;
}

/** Returns the usual pitch of `cells` in pixels. */
function getPagePitch(cells) {
    return median(cells.map(({ words, band }) => getPitch(listGlyphPairs(words)) * band.thickness).filter(Boolean));
}

/** Some fonts set the decimal point at the left of its space, so the digits on both sides are measured instead. */
function isSplitNumber(previousWord, word, pitch) {
    if (!/\d[.,]$/.test(previousWord.text) || !/^\d/.test(word.text)) return false;
    const digits = { glyphs: previousWord.glyphs.slice(0, -1) };
    return measureGap(digits, word, pitch) < 1 + MIN_SPACE_WIDTH;
}

function joinWords({ words, band }, pagePitch) {
    const pitch = getPitch(listGlyphPairs(words));
    const isFalseSpace = (previousWord, word) =>
        measureGap(previousWord, word, pitch) < MIN_SPACE_WIDTH ||
        isSplitNumber(previousWord, word, pagePitch / band.thickness);
    const joinedWords = [];
    for (const word of words) {
        const previousWord = joinedWords.at(-1);
        if (previousWord && isFalseSpace(previousWord, word)) {
            previousWord.text = settleLookalikes(previousWord.text + word.text);
            previousWord.glyphs = [...previousWord.glyphs, ...word.glyphs];
            previousWord.doubtful ||= word.doubtful;
        } else {
            joinedWords.push({ ...word });
        }
    }
    return joinedWords;
}

/** Returns the `cells` of a page without the spaces that its font, if monospaced, has no room for. */
export function removeFalseSpaces(cells) {
    if (!isMonospaced(cells)) return cells;
    const pagePitch = getPagePitch(cells);
    return cells.map((cell) => ({ ...cell, words: joinWords(cell, pagePitch) }));
}
