import { maxBy, median, range } from "./numbers.js";

const LEANS = range(-40, 40).map((step) => step / 200);
const MIN_ALIGNED = 4;
// Ragged lines can align by chance, so a leaning margin must beat the upright one by this many.
const UPRIGHT_LEAD = 2;

/** The straight line through the most of the points, as `{ x, lean, count }` with x at height 0. */
function marginThrough(points, tolerance) {
    const candidates = LEANS.map((lean) => {
        const xs = points.map(({ x, y }) => x - lean * y).sort((a, b) => a - b);
        const aligned = maxBy(
            xs.map((first) => xs.filter((x) => x >= first && x < first + tolerance)),
            ({ length }) => length,
        );
        return { x: median(aligned), lean, count: aligned.length };
    });
    return maxBy(candidates, ({ count, lean }) => count - 8 * Math.abs(lean) + (lean === 0 ? UPRIGHT_LEAD : 0));
}

/**
 * How perspective makes a page's margins lean, learned from where its bands start and end.
 * Gives `shift(x, y)`: how far the column that crosses the page's middle at x has moved when it reaches height y.
 */
export function fitLean(bands, lineHeight) {
    const middle = median(bands.map(({ y }) => y));
    const [left, right] = [-0.5, 0.5].map((side) =>
        marginThrough(
            bands.map(({ x, y, length }) => ({ x: x + side * length, y: y - middle })),
            lineHeight / 2.5,
        ),
    );
    const [leftLean, rightLean] = [left, right].map(({ lean, count }) => (count >= MIN_ALIGNED ? lean : 0));
    const spread = right.x - left.x > 8 * lineHeight ? (rightLean - leftLean) / (right.x - left.x) : 0;
    return (x, y) => (leftLean + spread * (x - left.x)) * (y - middle);
}
