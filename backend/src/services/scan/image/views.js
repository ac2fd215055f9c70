import { ILLEGIBLE } from "../model/classes.js";
import { sliceBand } from "./boxes.js";
import { findMissingBracket } from "./brackets.js";
import { dropOutColours } from "./colour-dropout.js";
import { isPrintedRule } from "./glyphs.js";
import { clamp } from "./numbers.js";
import { cutStrip, normalizeContrast } from "./strip.js";
import { SURE_LIKELIHOOD, WHOLE_BAND, voteOnWords } from "./voting.js";

const CERTAIN_LIKELIHOOD = 0.98;
const MAX_SETTLED_DISSENT = 0.3;
const MAX_PRICE_LENGTH = 7;
const LINE_WITHOUT_POINT = /^\D*\d\d?5\D*$/;
// In pixels.
const MIN_CRISP_LINE_HEIGHT = 20;

const removeColouredInk = (strip, { paperColour }) => (paperColour ? dropOutColours(strip, paperColour) : strip);

// A view is one model's reading of one preprocessing of a band. `padding` is along and across it, in line heights.
// The general model has fewer views, so each has more weight.
const VIEWS = {
    slip: { modelName: "slip", weight: 1, padding: [0.3, 0], stretch: 1.1 },
    slipWide: { modelName: "slip", weight: 1, padding: [0.6, 0.12], stretch: 1.35 },
    slipTight: { modelName: "slip", weight: 1, padding: [0.4, -0.08], stretch: 1.1, filter: removeColouredInk },
    general: { modelName: "general", weight: 1.3, padding: [0.2, 0], stretch: 1, filter: removeColouredInk },
    generalWide: { modelName: "general", weight: 1.3, padding: [0.5, 0.1], stretch: 1.35, filter: normalizeContrast },
};

/** Reads the part of the band between the offsets of `span`. */
async function readView(networks, { sheet, band, stretch, eraseOverlay }, view, span) {
    const { modelName, weight, padding, filter = (strip) => strip } = view;
    const halfLength = (band.length + padding[0] * band.thickness) / 2;
    const [start, end] = span.map((offset) => clamp(offset * band.thickness, -halfLength, halfLength));
    const paddedBand = { ...sliceBand(band, start, end), thickness: band.thickness * (1 + padding[1]) };
    const viewStretch = view.stretch * (modelName === "slip" ? stretch : 1);
    const strip = filter(eraseOverlay(cutStrip(sheet, paddedBand, viewStretch)), sheet);
    const columnsPerLineHeight = (strip.width * band.thickness) / paddedBand.length;
    const addOffset = (glyph) => ({ ...glyph, offset: start / band.thickness + glyph.x / columnsPerLineHeight });
    const glyphs = await networks.recognise(strip, modelName);
    return { modelName, weight, span, strip, columnsPerLineHeight, glyphs: glyphs.map(addOffset) };
}

/** A price or a pick is always read by both models, which costs little for so short a strip. */
function isPriceOrPick(words) {
    const text = words.map((word) => word.text).join("");
    return text.length === 1 || (text.length <= MAX_PRICE_LENGTH && /\d/.test(text));
}

const isCertainGlyph = ({ likelihood, space }) => Math.min(likelihood, Math.max(space, 1 - space)) > CERTAIN_LIKELIHOOD;

const isCertain = ({ glyphs }) => glyphs.length > 0 && glyphs.every(isCertainGlyph);

const isUnsure = ({ text, likelihood, dissent }) =>
    dissent > 0 || likelihood < SURE_LIKELIHOOD || text.includes(ILLEGIBLE);

const isContested = ({ dissent }) => dissent > MAX_SETTLED_DISSENT;

/**
 * Reads `source`, `{ sheet, band, stretch, eraseOverlay }`, in as many views as its words need, and returns the
 * readings for `voteOnWords`.
 */
export async function readViews(networks, source) {
    const readings = [await readView(networks, source, VIEWS.slip, WHOLE_BAND)];
    if (isPrintedRule(readings[0].glyphs)) return readings;

    // The general model is eight times slower, so in crisp text it reads only the words in doubt.
    // In small or photographed text, one doubt makes errors in the other words likely too.
    const isSmall = source.band.thickness < MIN_CRISP_LINE_HEIGHT;
    const isCrisp = source.sheet.isScreenshot && !isSmall;

    async function addViews(needsViews, ...views) {
        const words = voteOnWords(readings).filter(needsViews);
        if (words.length === 0) return;
        const getSpan = ({ modelName }) =>
            isCrisp && modelName === "general" ? [words[0].span[0], words.at(-1).span[1]] : WHOLE_BAND;
        readings.push(...(await Promise.all(views.map((view) => readView(networks, source, view, getSpan(view))))));
    }

    if (source.sheet.isScreenshot) {
        // On a screenshot a doubt comes from an unfamiliar font or icon, which the same model would misread again.
        await addViews((word, _, words) => !isCertain(word) || isUnsure(word) || isPriceOrPick(words), VIEWS.general);
        await addViews(isContested, VIEWS.slipWide, VIEWS.generalWide);
        return readings;
    }

    // A reading can be certain without the point of a line such as 0.5 or, in small print, one of two narrow letters.
    const mayLackGlyph = ({ text }) => LINE_WITHOUT_POINT.test(text) || (isSmall && /[il]/.test(text));
    await addViews(
        (word, _, words) => !isCertain(word) || mayLackGlyph(word) || findMissingBracket(words),
        VIEWS.slipWide,
    );
    await addViews((word, _, words) => isUnsure(word) || isPriceOrPick(words), VIEWS.general);
    await addViews(isContested, VIEWS.slipTight, VIEWS.generalWide);
    return readings;
}
