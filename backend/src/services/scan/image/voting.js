import { ILLEGIBLE } from "../model/classes.js";
import { shapeOf } from "./glyphs.js";
import { settleLookalikes } from "./lookalikes.js";
import { median, sum } from "./numbers.js";
import { isKnownText } from "./vocabulary.js";
import { joinCharacters, mergeCandidates, splitAtSpaces } from "./words.js";

// In line heights. Readings place a glyph up to one frame apart.
const MIN_GAP_WIDTH = 0.2;
const MAX_BOUNDARY_SHIFT = 0.4;
// A reading whose mean likelihood is this far below the best one's does not decide where words end.
const MAX_LIKELIHOOD_DEFICIT = 0.1;
// The votes of a reading that found no word, or only an illegible one.
const FIXED_VOTES = new Map([
    ["", 0.4],
    [ILLEGIBLE, 0.6],
]);
const KNOWN_TEXT_FACTOR = 4;
const MIN_LEGIBLE_LIKELIHOOD = 0.5;
export const SURE_LIKELIHOOD = 0.9;
export const WHOLE_BAND = [-Infinity, Infinity];

const getMeanLikelihood = ({ glyphs }) => sum(glyphs.map(({ likelihood }) => likelihood)) / (glyphs.length || 1);

/** Returns the offsets of the gaps that no word of the slip model's `readings` crosses. */
function findWordBoundaries(readings) {
    const slipReadings = readings.filter(({ modelName }) => modelName === "slip");
    const minMeanLikelihood = Math.max(...slipReadings.map(getMeanLikelihood)) - MAX_LIKELIHOOD_DEFICIT;
    const words = slipReadings
        .filter((reading) => getMeanLikelihood(reading) >= minMeanLikelihood)
        .flatMap(({ glyphs }) => splitAtSpaces(glyphs))
        .sort((first, second) => first[0].offset - second[0].offset);
    const boundaries = [];
    let endOffset = words[0]?.at(-1).offset;
    for (const word of words) {
        const [{ offset }] = word;
        if (offset - endOffset > MIN_GAP_WIDTH) boundaries.push((endOffset + offset) / 2);
        endOffset = Math.max(endOffset, word.at(-1).offset);
    }
    return boundaries;
}

const coversSpan = ({ span = WHOLE_BAND }, [startOffset, endOffset]) =>
    span[0] - MAX_BOUNDARY_SHIFT <= startOffset && span[1] + MAX_BOUNDARY_SHIFT >= endOffset;

function createCandidate(reading, startOffset, endOffset) {
    const glyphs = reading.glyphs.filter(({ offset }) => offset >= startOffset && offset < endOffset);
    const shape = shapeOf(joinCharacters(glyphs));
    const likelihoods = glyphs.filter(({ character }) => shapeOf(character)).map(({ likelihood }) => likelihood);
    const likelihood = Math.min(1, ...likelihoods);
    return {
        ...reading,
        glyphs,
        shape,
        likelihood,
        vote: reading.weight * (FIXED_VOTES.get(shape) ?? likelihood ** 2),
    };
}

/** Whether `candidate` is the number of `other` with a common error: no decimal point, or a 1 for the slash. */
function isMisreadingOf({ shape }, other) {
    const misreadShape = other.shape.replace(/_(?=\d\d?$)/, "").replace(/(?<=\d)\/(?=\d)/, "1");
    return shape === misreadShape && shape !== other.shape && other.likelihood > SURE_LIKELIHOOD;
}

/** Returns one `{ members, votes }` for each distinct shape of `allCandidates`, with the most votes first. */
function countVotes(allCandidates) {
    const candidates = allCandidates.filter((one) => !allCandidates.some((other) => isMisreadingOf(one, other)));
    const shapes = candidates.map(({ shape }) => shape);
    // A leading slash is a pen's tick.
    const medianLength = median(shapes.map((shape) => shape.replace(/^\//, "").length));
    const isLegible = shapes.every((shape) => !shape.includes(ILLEGIBLE));
    // A shorter candidate may have lost a letter that matters, as GOAL has of NOGOAL.
    const isKnown = ({ shape, glyphs }) =>
        isLegible && shape.length >= medianLength && isKnownText(joinCharacters(glyphs));
    const groups = [...new Set(shapes)].map((shape) => {
        const members = candidates.filter((candidate) => candidate.shape === shape);
        return {
            members,
            votes: sum(members.map(({ vote }) => vote)) * (members.some(isKnown) ? KNOWN_TEXT_FACTOR : 1),
        };
    });
    return groups.sort((first, second) => second.votes - first.votes);
}

/** The general model guesses at blurred print with confidence, so it cannot outvote the slip model there. */
function isBarelyLegible(candidates) {
    const slipCandidates = candidates.filter(({ modelName }) => modelName === "slip");
    const isIllegible = ({ shape }) => shape.includes(ILLEGIBLE);
    return (
        slipCandidates.some(isIllegible) &&
        slipCandidates.every((candidate) => isIllegible(candidate) || candidate.likelihood < MIN_LEGIBLE_LIKELIHOOD)
    );
}

/**
 * Lets `readings` of one band vote on each word. A reading is `{ glyphs, modelName, weight, span }`. A glyph's `offset`
 * is its position in line heights, and a span is a pair of offsets. Returns the words as
 * `{ text, glyphs, likelihood, dissent, span }`, where `dissent` is the runner-up's votes as a fraction of the winner's.
 * A word that most readings lack has empty `text`.
 */
export function voteOnWords(readings) {
    const boundaries = [-Infinity, ...findWordBoundaries(readings), Infinity];
    return boundaries.slice(1).flatMap((endOffset, index) => {
        const span = [boundaries[index], endOffset];
        const candidates = readings
            .filter((reading) => coversSpan(reading, span))
            .map((reading) => createCandidate(reading, ...span));
        const [winner, runnerUp] = countVotes(candidates);
        const dissent = isBarelyLegible(candidates) ? 1 : (runnerUp?.votes ?? 0) / winner.votes;
        const likelihood = Math.max(...winner.members.map((member) => member.likelihood));
        const words = splitAtSpaces(mergeCandidates(winner.members));
        return (words.length > 0 ? words : [[]]).map((glyphs) => ({
            text: settleLookalikes(joinCharacters(glyphs)),
            glyphs,
            likelihood,
            dissent,
            span,
        }));
    });
}
