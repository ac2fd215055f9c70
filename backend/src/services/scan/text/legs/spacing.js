import { bottomOf, enclose } from "../../image/boxes.js";

/** The white between two lines, in line heights. Between two images it is unknown, and taken as ordinary. */
export function gapBetween(above, below) {
    if (above.page !== below.page) return 0.5;
    return Math.max(0, below.box.y - bottomOf(above.box)) / Math.max(1, Math.min(above.box.height, below.box.height));
}

/** The widest gap between consecutive `lines`, in line heights. */
export const getWidestGap = (lines) => Math.max(...lines.slice(1).map((line, index) => gapBetween(lines[index], line)));

export const getLeftX = ({ x }) => x;

/** Whether two boxes agree, within half the height of `second`, on the x that one of `edges` returns. */
export const areAligned = (first, second, edges = [getLeftX]) =>
    edges.some((getX) => Math.abs(getX(first) - getX(second)) < second.height / 2);

export const boxAround = (items) => enclose(items.map(({ box }) => box));

/** Where some lines are, on the image that holds the first. */
export function regionOf(lines) {
    const { page } = lines[0];
    return { page, box: boxAround(lines.filter((line) => line.page === page).flatMap(({ cells }) => cells)) };
}
