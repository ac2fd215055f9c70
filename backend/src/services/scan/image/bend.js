import { solve } from "ml-matrix";
import { boxOfBand, enclose } from "./boxes.js";
import { clamp, quantile } from "./numbers.js";

// The slope of the text is a polynomial over the page. Each term is [power of x, power of y].
const TERMS = [0, 1, 2, 3]
    .flatMap((across) => [0, 1, 2, 3].map((down) => [across, down]))
    .filter(([a, b]) => a + b <= 4);
const STIFFNESS = 0.02;
const OUTLIER_SLOPE = 0.03;
const BENT_SLOPE = 0.05;
const ROUNDS = 5;

function evaluateTerms(x, y) {
    const powersOfX = [1, x, x * x, x * x * x];
    const powersOfY = [1, y, y * y, y * y * y];
    return TERMS.map((powers) => powersOfX[powers[0]] * powersOfY[powers[1]]);
}

const computeDotProduct = (first, second) => first.reduce((total, value, index) => total + value * second[index], 0);

function slopesAlong({ spine }) {
    return spine.slice(1).map((point, at) => ({
        x: (point.x + spine[at].x) / 2,
        y: (point.y + spine[at].y) / 2,
        slope: (point.y - spine[at].y) / (point.x - spine[at].x),
        trust: spine.length > 2 ? 1 : 0.3,
    }));
}

/** Solves the normal equations of a weighted ridge regression, which penalizes high-order terms the most. */
function solveLeastSquares(samples, weights, stiffness) {
    const normalMatrix = TERMS.map(() => new Float64Array(TERMS.length));
    const targets = TERMS.map(() => [0]);
    samples.forEach(({ terms, slope }, index) => {
        for (let row = 0; row < TERMS.length; row++) {
            const [matrixRow, weightedTerm] = [normalMatrix[row], weights[index] * terms[row]];
            targets[row][0] += weightedTerm * slope;
            for (let column = 0; column < terms.length; column++) matrixRow[column] += weightedTerm * terms[column];
        }
    });
    TERMS.forEach(([powerX, powerY], row) => {
        normalMatrix[row][row] += stiffness * (0.1 + (powerX + powerY) ** 2);
    });
    return solve(normalMatrix, targets).to1DArray();
}

/** Returns the coefficient of each of TERMS, by iteratively reweighted least squares. */
function fitCoefficients(samples) {
    let weights = samples.map(({ trust }) => trust);
    // On a nearly flat page the slopes are mostly noise, so the regularization is stronger.
    const absoluteSlopes = samples.map(({ slope }) => Math.abs(slope));
    const typicalSlope = quantile(absoluteSlopes, 0.7) || 0;
    const stiffness = STIFFNESS * clamp((BENT_SLOPE / typicalSlope) ** 2, 1, 30);
    let coefficients;
    for (let iteration = 0; iteration < ROUNDS; iteration++) {
        coefficients = solveLeastSquares(samples, weights, stiffness);
        weights = samples.map(({ terms, slope, trust }) => {
            const residual = slope - computeDotProduct(terms, coefficients);
            return trust / (1 + (residual / OUTLIER_SLOPE) ** 2);
        });
    }
    return coefficients;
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
        const termsAt = ({ x, y }) => evaluateTerms(across(x), down(y - drop(x, y)));
        const factors = fitCoefficients(slopes.map((sample) => ({ ...sample, terms: termsAt(sample) })));
        const integralFactors = TERMS.map(([powerX], index) => (factors[index] * box.width) / 2 / (powerX + 1));
        return (x, y) => across(x) * computeDotProduct(evaluateTerms(across(x), down(y)), integralFactors);
    }

    // A sample belongs to the height at which its line crosses the middle, and only a first fit can tell that.
    return fitWith(fitWith(() => 0));
}
