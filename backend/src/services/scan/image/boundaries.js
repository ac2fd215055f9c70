// A boundary is an edge as seen from the centre of the slip: its `getDepth(point)` is positive on the centre's side.
import { LINE, traceEdges, transposePlane } from "./edges.js";
import { range } from "./numbers.js";

const MARGIN_DEPTHS = [0.5 * LINE, 2 * LINE];
// A traced edge can stop a segment early, or run on into other print.
const MAX_CORNER_DISTANCE = 3.5 * LINE;
const MAX_TRACING_ERROR = 4 * LINE;

/** Returns two lists of boundaries, those before `centre` on `axis` and those after it, each nearest first. */
function listBoundaries(plane, centre, axis) {
    const otherAxis = axis === "x" ? "y" : "x";
    const edges = traceEdges(plane, Math.round(centre[otherAxis]));
    return [1, -1].map((inward) =>
        edges
            .map((edge) => ({
                ...edge,
                inward,
                getDepth: (point) => inward * (point[axis] - edge.getX(point[otherAxis])),
            }))
            .filter(({ getDepth }) => getDepth(centre) > 0)
            .sort((first, second) => first.getDepth(centre) - second.getDepth(centre)),
    );
}

/** Returns the `vertical` boundaries of `thumbnail`, as `[left, right]`, and the `horizontal` ones, as `[above, below]`. */
export function findBoundaries(thumbnail, centre) {
    return {
        vertical: listBoundaries(thumbnail, centre, "x"),
        horizontal: listBoundaries(transposePlane(thumbnail), centre, "y"),
    };
}

/** Whether `boundary` is visible between two depths of the `perpendicular` boundary that it meets. */
export function isVisibleAt(boundary, perpendicular, depthRange) {
    const project = (position) => perpendicular.getX(boundary.getX(position));
    const intersection = project(project(boundary.top));
    return boundary.isVisible(...depthRange.map((depth) => intersection + perpendicular.inward * depth));
}

/** Whether `side` stops at the horizontal boundary `end`, which reaches it through the paper's margin as print does not. */
export function formsCorner(side, end) {
    const y = end.inward > 0 ? side.top : side.bottom;
    return (
        Math.abs(end.getDepth({ x: side.getX(y), y })) < MAX_CORNER_DISTANCE && isVisibleAt(end, side, MARGIN_DEPTHS)
    );
}

/** Whether `point` is inside `side`. A traced side can cut across a bend, so the nearest visible edge beyond it counts. */
export function isWithinSide(side, point) {
    const depth = side.getDepth(point);
    if (depth > 0) return true;
    if (depth < -MAX_TRACING_ERROR) return false;
    const isEdgeAt = (distance) => side.isVisible(point.y - LINE, point.y + LINE, -side.inward * distance);
    return range(0, MAX_TRACING_ERROR).find(isEdgeAt) > -depth;
}

export const isAlongside = ({ top, bottom }, { y }) => y > top && y < bottom;

export const listBeyond = (side, bands) => bands.filter((band) => isAlongside(side, band) && side.getDepth(band) <= 0);
