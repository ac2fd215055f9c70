// In a monospaced font, the recognisers take the wide margins of a narrow character for spaces, as in "3, 25".
import { getMean } from "./numbers.js";

const NARROW_CHARACTER = /[Iil.,:]/;
const MIN_SAMPLE_COUNT = 12;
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

function isMonospaced(cells) {
    const narrowPitchRatios = cells.flatMap(({ words }) => {
        const pairs = listGlyphPairs(words);
        const widePitch = getPitch(pairs.filter(({ isNarrow }) => !isNarrow));
        return widePitch > 0
            ? pairs.filter(({ isNarrow }) => isNarrow).map(({ distance }) => distance / widePitch)
            : [];
    });
    return narrowPitchRatios.length >= MIN_SAMPLE_COUNT && getMean(narrowPitchRatios) > MIN_MONOSPACE_RATIO;
}

/** Returns the gap between two words in characters. Averaging two glyphs on each side halves the error of an offset. */
function measureGap(previousWord, word, pitch) {
    const [before, after] = [previousWord.glyphs.slice(-EDGE_GLYPH_COUNT), word.glyphs.slice(0, EDGE_GLYPH_COUNT)];
    const getCentre = (glyphs) => getMean(glyphs.map(({ offset }) => offset));
    return (getCentre(after) - getCentre(before)) / pitch - (before.length + after.length) / 2;
}

function joinWords(words) {
    const pitch = getPitch(listGlyphPairs(words));
    const joinedWords = [];
    for (const word of words) {
        const previousWord = joinedWords.at(-1);
        if (previousWord && measureGap(previousWord, word, pitch) < MIN_SPACE_WIDTH) {
            previousWord.text += word.text;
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
    return isMonospaced(cells) ? cells.map((cell) => ({ ...cell, words: joinWords(cell.words) })) : cells;
}
