export const bottomOf = ({ box }) => box.y + box.height;

/** The white between two lines, in line heights. Between two images it is unknown, and taken as ordinary. */
export function gapBetween(above, below) {
    if (above.page !== below.page) return 0.5;
    return Math.max(0, below.box.y - bottomOf(above)) / Math.max(1, Math.min(above.box.height, below.box.height));
}

export function boxAround(items) {
    const boxes = items.map(({ box }) => box);
    const [x, y] = [Math.min(...boxes.map((box) => box.x)), Math.min(...boxes.map((box) => box.y))];
    const right = Math.max(...boxes.map((box) => box.x + box.width));
    return { x, y, width: right - x, height: Math.max(...items.map(bottomOf)) - y };
}

/** Where some lines are, on the image that holds the first. */
export function regionOf(lines) {
    const { page } = lines[0];
    return { page, box: boxAround(lines.filter((line) => line.page === page).flatMap(({ cells }) => cells)) };
}
