import { sum } from "@novanta/backend/services/scan/image/numbers.js";

const BLANK = { classIndex: 0, firstFrame: 0, lastFrame: Infinity };
const MIN_PROBABILITY = 1e-12;

/** Returns, for each frame, the relative probability of the alignments that reach each of `states` before it emits. */
function accumulatePaths(states, emissions) {
    const canSkipTo = states.map(({ classIndex }, index) => index >= 2 && classIndex !== states[index - 2].classIndex);
    const rows = [Float64Array.from(states, (_, index) => (index < 2 ? 1 : 0))];
    for (const emission of emissions.slice(0, -1)) {
        const emitted = rows.at(-1).map((probability, index) => probability * emission[index]);
        const total = sum(emitted);
        const getIncoming = (stay, index) =>
            stay + (index > 0 ? emitted[index - 1] : 0) + (canSkipTo[index] ? emitted[index - 2] : 0);
        rows.push(emitted.map((stay, index) => getIncoming(stay, index) / total));
    }
    return rows;
}

/**
 * Returns the gradient of the CTC loss with respect to the logits of one strip, whose `probabilities` hold
 * `classCount` values for each frame. Each of `targets`, `{ classIndex, firstFrame, lastFrame }`, may be emitted only
 * in those frames, which keeps the output aligned with the print. A target must be emitted in all of its optional
 * `requiredFrames`. The gradient is zero when no alignment fits.
 */
export function computeCtcGradient(probabilities, classCount, targets) {
    const states = [BLANK, ...targets.flatMap((target) => [target, BLANK])];
    const emissions = Array.from({ length: probabilities.length / classCount }, (_, frame) => {
        const requiredState = targets.find(({ requiredFrames }) => requiredFrames?.includes(frame));
        const isAllowed = (state) =>
            requiredState ? state === requiredState : frame >= state.firstFrame && frame <= state.lastFrame;
        return states.map((state) =>
            isAllowed(state) ? probabilities[frame * classCount + state.classIndex] + MIN_PROBABILITY : 0,
        );
    });
    const reverseRows = (rows) => rows.map((row) => row.toReversed()).reverse();
    const forward = accumulatePaths(states, emissions);
    const backward = reverseRows(accumulatePaths(states.toReversed(), reverseRows(emissions)));

    const gradient = probabilities.slice();
    for (const [frame, emission] of emissions.entries()) {
        const weights = emission.map((value, index) => value * forward[frame][index] * backward[frame][index]);
        const total = sum(weights);
        if (!(total > 0)) return gradient.fill(0);
        states.forEach(
            ({ classIndex }, index) => (gradient[frame * classCount + classIndex] -= weights[index] / total),
        );
    }
    return gradient;
}
