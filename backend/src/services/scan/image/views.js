import { ILLEGIBLE } from "../model/classes.js";
import { dropOutColours } from "./colour-dropout.js";
import { cutStrip, normalizeContrast } from "./strip.js";
import { SURE_LIKELIHOOD, voteOnWords } from "./voting.js";

const CERTAIN_LIKELIHOOD = 0.98;
const MAX_SETTLED_DISSENT = 0.3;
const MAX_PRICE_LENGTH = 7;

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

async function readView(networks, { sheet, band, stretch, eraseOverlay }, view) {
    const { modelName, weight, padding, filter = (strip) => strip } = view;
    const length = band.length + padding[0] * band.thickness;
    const paddedBand = { ...band, length, thickness: band.thickness * (1 + padding[1]) };
    const viewStretch = view.stretch * (modelName === "slip" ? stretch : 1);
    const strip = filter(eraseOverlay(cutStrip(sheet, paddedBand, viewStretch)), sheet);
    const columnsPerLineHeight = (strip.width * band.thickness) / length;
    const addOffset = (glyph) => ({ ...glyph, offset: (glyph.x - strip.width / 2) / columnsPerLineHeight });
    const glyphs = await networks.recognise(strip, modelName);
    return { modelName, weight, strip, columnsPerLineHeight, glyphs: glyphs.map(addOffset) };
}

/** A price or a pick is always read by both models, which costs little for so short a strip. */
function needsGeneralModel(words) {
    const text = words.map((word) => word.text).join("");
    const isPriceOrPick = text.length === 1 || (text.length <= MAX_PRICE_LENGTH && /\d/.test(text));
    const isUncertain = ({ likelihood, dissent }) => dissent > 0 || likelihood < SURE_LIKELIHOOD;
    return isPriceOrPick || text.includes(ILLEGIBLE) || words.some(isUncertain);
}

const isCertainGlyph = ({ likelihood, space }) => Math.min(likelihood, Math.max(space, 1 - space)) > CERTAIN_LIKELIHOOD;

const isCertainReading = ({ glyphs }) => glyphs.length > 0 && glyphs.every(isCertainGlyph);

const isContested = (words) => words.some(({ dissent }) => dissent > MAX_SETTLED_DISSENT);

/**
 * Reads `source`, `{ sheet, band, stretch, eraseOverlay }`, in as many views as its words need, and returns the
 * readings for `voteOnWords`.
 */
export async function readViews(networks, source) {
    const readings = [];
    async function addViews(...views) {
        readings.push(...(await Promise.all(views.map((view) => readView(networks, source, view)))));
    }

    await addViews(VIEWS.slip);
    const isCertain = isCertainReading(readings[0]);
    if (!isCertain && source.sheet.isRendered) {
        // On a screenshot the cause is an unfamiliar font or icon, which another view of the same model would misread too.
        await addViews(VIEWS.general);
        if (isContested(voteOnWords(readings))) await addViews(VIEWS.slipWide, VIEWS.generalWide);
        return readings;
    }

    if (!isCertain) await addViews(VIEWS.slipWide);
    if (needsGeneralModel(voteOnWords(readings))) await addViews(VIEWS.general);
    if (isContested(voteOnWords(readings))) await addViews(VIEWS.slipTight, VIEWS.generalWide);
    return readings;
}
