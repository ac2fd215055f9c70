import { ILLEGIBLE } from "../model/classes.js";
import { sliceBand } from "./boxes.js";
import { restoreClosingBracket } from "./brackets.js";
import { GLYPH_MARGIN, isAlphanumeric, isPrintedRule } from "./glyphs.js";
import { isOccluded } from "./occlusion.js";
import { measureNeutrality } from "./stamps.js";
import { isStruck, measureStrip } from "./strip.js";
import { readViews } from "./views.js";
import { voteOnWords } from "./voting.js";
import { eraseWatermark, isFaintText, measureGlyphContrasts, overlapsWatermark } from "./watermark.js";

// A misread digit is another valid number, while a misread letter rarely makes another word.
const NUMBER_LIMITS = { minLikelihood: 0.7, maxDissent: 0.5 };
const WORD_LIMITS = { minLikelihood: 0.4, maxDissent: 0.75 };

const isNumeric = ({ text }) => /\d/.test(text) && !/\p{L}{3}/u.test(text);

function isInDoubt(word) {
    const { minLikelihood, maxDissent } = isNumeric(word) || word.text.length === 1 ? NUMBER_LIMITS : WORD_LIMITS;
    return word.text.includes(ILLEGIBLE) || word.likelihood < minLikelihood || word.dissent > maxDissent;
}

/** Past the sheet's edge a strip repeats the last pixels, so ink that the edge cuts reaches the strip's end. */
function runsOffSheet(sheet, band, { darkest, contrast }) {
    return band.x + band.length / 2 >= sheet.width && darkest.at(-2) > contrast / 2;
}

function describeWord(word, band, measures, isCutOff) {
    const { text, glyphs } = word;
    const getColumn = ({ offset }) => Math.round(measures.width / 2 + offset * measures.columnsPerLineHeight);
    const distance = glyphs[0].offset * band.thickness;
    return {
        text,
        glyphs,
        position: { x: band.x + distance * Math.cos(band.angle), y: band.y + distance * Math.sin(band.angle) },
        struck: glyphs.length > 2 && isStruck(measures, getColumn(glyphs[0]), getColumn(glyphs.at(-1))),
        doubtful: isCutOff || isInDoubt(word),
    };
}

/** Returns `band` without its ends that hold none of `glyphs`, as when the detector took in an icon or a stamp. */
function trimBand(band, glyphs) {
    if (glyphs.length === 0) return band;
    const trimEnd = ({ offset, character }, direction) => {
        const distance = (direction * offset + GLYPH_MARGIN) * band.thickness;
        // One ILLEGIBLE glyph stands for a run of any length.
        const isEmpty = character !== ILLEGIBLE && band.length / 2 - distance > GLYPH_MARGIN * band.thickness;
        return direction * (isEmpty ? distance : band.length / 2);
    };
    return sliceBand(band, trimEnd(glyphs[0], -1), trimEnd(glyphs.at(-1), 1));
}

/**
 * Reads one band of `sheet`, and on a screenshot reads it again without a watermark that overlaps it. Returns the
 * measurements of its ink and its `words`, each `{ text, glyphs, position, struck, doubtful }`.
 */
export async function readCell(networks, sheet, band, stretch = 1) {
    const source = { sheet, band, stretch, eraseOverlay: (strip) => strip };
    let readings = await readViews(networks, source);
    const [{ strip, glyphs, columnsPerLineHeight }] = readings;
    const glyphContrasts = sheet.isUprightScreenshot ? measureGlyphContrasts(strip, glyphs.filter(isAlphanumeric)) : [];
    if (overlapsWatermark(glyphContrasts)) {
        readings = await readViews(networks, { ...source, eraseOverlay: eraseWatermark });
    }

    const votedWords = isPrintedRule(glyphs) ? [] : voteOnWords(readings).filter(({ text }) => text);
    const words = restoreClosingBracket(votedWords, readings);
    const measures = { ...measureStrip(strip), columnsPerLineHeight };
    const occluded = Boolean(sheet.isUprightScreenshot) && words.length > 0 && isOccluded(sheet, band);
    const isCutOff = (word) => occluded || (word === words.at(-1) && runsOffSheet(sheet, band, measures));
    return {
        band: trimBand(
            band,
            words.flatMap((word) => word.glyphs),
        ),
        words: words.map((word) => describeWord(word, band, measures, isCutOff(word))),
        confidence: Math.min(1, ...words.map(({ likelihood }) => likelihood)),
        ground: measures.ground,
        contrast: measures.contrast,
        neutrality: sheet.paperColour ? measureNeutrality(strip, measures) : 1,
        lightInk: measures.lightInk,
        faint: isFaintText(glyphContrasts),
    };
}
