import { solve } from "ml-matrix";
import { boxOfBand, enclose } from "./boxes.js";
import { clamp, quantile, sum } from "./numbers.js";

// The slope of the text is a polynomial over the page. Each term is [power of x, power of y].
const TERMS = [0, 1, 2, 3]
    .flatMap((across) => [0, 1, 2, 3].map((down) => [across, down]))
    .filter(([a, b]) => a + b <= 4);
const STIFFNESS = 0.02;
const OUTLIER_SLOPE = 0.03;
const BENT_SLOPE = 0.05;
const ROUNDS = 5;

function slopesAlong({ spine }) {
    return spine.slice(1).map((point, at) => ({
        x: (point.x + spine[at].x) / 2,
        y: (point.y + spine[at].y) / 2,
        slope: (point.y - spine[at].y) / (point.x - spine[at].x),
        trust: spine.length > 2 ? 1 : 0.3,
    }));
}

/** Least squares, repeated with less and less weight on the samples that disagree. */
function fitRobustly(samples) {
    let weights = samples.map(({ trust }) => trust);
    // On a page that is nearly flat the slopes are mostly noise, which a supple fit would follow.
    const usualSlope =
        quantile(
            samples.map(({ slope }) => Math.abs(slope)),
            0.7,
        ) || 0;
    const stiffness = STIFFNESS * clamp((BENT_SLOPE / usualSlope) ** 2, 1, 30);
    let factors;
    for (let round = 0; round < ROUNDS; round++) {
        const weighted = (value) => sum(samples.map((sample, at) => weights[at] * value(sample)));
        const normal = TERMS.map(([across, down], row) =>
            TERMS.map((_, column) => {
                const penalty = row === column ? stiffness * (0.1 + (across + down) ** 2) : 0;
                return weighted(({ terms }) => terms[row] * terms[column]) + penalty;
            }),
        );
        const targets = TERMS.map((_, row) => [weighted(({ terms, slope }) => terms[row] * slope)]);
        factors = solve(normal, targets).to1DArray();
        weights = samples.map(({ terms, slope, trust }) => {
            const error = slope - sum(terms.map((term, at) => term * factors[at]));
            return trust / (1 + (error / OUTLIER_SLOPE) ** 2);
        });
    }
    return factors;
}

/**
 * How perspective and curl bend a page's lines, learned from the spines of its bands.
 * Gives `drop(x, y)`: how far the line that crosses the page's middle at height y has fallen when it reaches x.
 */
export function fitBend(bands) {
    const box = enclose(bands.map(boxOfBand));
    const across = (x) => clamp((2 * (x - box.x)) / box.width - 1, -1.1, 1.1);
    const down = (y) => clamp((2 * (y - box.y)) / box.height - 1, -1.1, 1.1);
    const slopes = bands.flatMap(slopesAlong).filter(({ slope }) => Math.abs(slope) < 0.5);

    function fitWith(drop) {
        const termsAt = ({ x, y }) => TERMS.map(([a, b]) => across(x) ** a * down(y - drop(x, y)) ** b);
        const factors = fitRobustly(slopes.map((sample) => ({ ...sample, terms: termsAt(sample) })));
        return (x, y) => {
            const integrals = TERMS.map(([a, b], at) => (factors[at] * across(x) ** (a + 1) * down(y) ** b) / (a + 1));
            return (sum(integrals) * box.width) / 2;
        };
    }

    // A sample belongs to the height at which its line crosses the middle, and only a first fit can tell that.
    return fitWith(fitWith(() => 0));
}
