import { addDays } from "@novanta/rules/days.js";

const MARGIN = 8;

/** The curve from zero on the eve of `from` to `to`. It stays level over the days on which nothing settled. */
function levelled(curve, { from, to }) {
    const points = [{ day: addDays(from, -1), profit: 0 }];
    for (const point of curve) {
        const [last, eve] = [points.at(-1), addDays(point.day, -1)];
        if (last.day < eve) points.push({ day: eve, profit: last.profit });
        points.push(point);
    }
    return points.at(-1).day < to ? [...points, { day: to, profit: points.at(-1).profit }] : points;
}

/** The curve's points with their `x` and `y` in a box, and the height of `zero`. */
export function plot(curve, range, { width, height }) {
    const points = levelled(curve, range);
    const profits = points.map(({ profit }) => profit);
    const [low, high] = [Math.min(...profits), Math.max(...profits)];
    const [start, end] = [points[0], points.at(-1)].map(({ day }) => Date.parse(day));
    const xOf = (day) => ((Date.parse(day) - start) / (end - start)) * (width - MARGIN);
    const yOf = (profit) => MARGIN + (high > low ? (high - profit) / (high - low) : 0.5) * (height - 2 * MARGIN);
    return { points: points.map((point) => ({ ...point, x: xOf(point.day), y: yOf(point.profit) })), zero: yOf(0) };
}

export const nearestTo = (x, points) =>
    points.reduce((best, point) => (Math.abs(point.x - x) < Math.abs(best.x - x) ? point : best));
