// Relative to the contrast of the page's text.
const MAX_STAMP_CONTRAST = 0.45;
const MAX_STAMP_NEUTRALITY = 0.5;

/** Returns the ink's lowest opacity in any channel as a fraction of its highest. Black has 1, on any colour of paper. */
export function measureNeutrality({ data }, { ink, ground, contrast }) {
    const opacities = [0, 0, 0];
    for (let pixel = 0; pixel < ink.length; pixel++) {
        if (ink[pixel] < contrast / 2) continue;
        for (let channel = 0; channel < 3; channel++) {
            opacities[channel] += 1 - data[pixel * 3 + channel] / ground[channel];
        }
    }
    return Math.min(...opacities) / Math.max(...opacities);
}

/**
 * Puts the words of a pale, coloured `cell` in doubt, as they may be a shop's stamp. They are kept, because faded print
 * at the edge of a highlighter's mark measures the same.
 */
export function doubtStampedWords(cell, medianInk) {
    const mayBeStamp =
        cell.neutrality < MAX_STAMP_NEUTRALITY && cell.contrast < MAX_STAMP_CONTRAST * medianInk.contrast;
    return mayBeStamp ? { ...cell, words: cell.words.map((word) => ({ ...word, doubtful: true })) } : cell;
}
