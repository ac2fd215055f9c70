// A gap is a stretch of a line that no band covers: `{ left, right, thickness, getY(x) }`, in pixels of the sheet.
import { fitBend } from "./bend.js";
import { boxOfBand, enclose, grow, inPixels, middleOf, rightOf } from "./boxes.js";
import { clamp, maxBy, quantile, range, sum } from "./numbers.js";
import { SHEET_MARGIN } from "./straighten.js";

// In line heights.
const MAX_LEVEL_DIFFERENCE = 0.6;
const MARGIN_WIDTH = 2;
const MIN_THICKNESS = 0.7;
const MAX_THICKNESS = 1.4;
// In pixels of an ink map. A row follows the page's bend in straight segments of this width.
const SEGMENT_WIDTH = 32;
// A row has ink when its mean depth exceeds that of blank paper by this factor and this many levels.
const INKED_ROW_FACTOR = 1.15;
const INKED_ROW_MARGIN = 0.3;

/** Returns the gaps before, between and after `boxes`, which are levelled by `drop`. */
function listGapsInLines(boxes, drop, lineHeight, sheetWidth) {
    // The sheet was cut around the text of the survey, which can include a column that `boxes` lack.
    const surveyedBox = grow({ ...boxes[0], x: 0, width: sheetWidth }, -SHEET_MARGIN * lineHeight, 0);
    const textBox = grow(enclose([...boxes, surveyedBox]), MARGIN_WIDTH * lineHeight);

    function createGap(left, right, neighbours) {
        const { height } = maxBy(neighbours, ({ width }) => width);
        const [leftLevel, rightLevel] = [neighbours[0], neighbours.at(-1)].map(middleOf);

        function getY(x) {
            const level = leftLevel + (rightLevel - leftLevel) * clamp((x - left) / (right - left), 0, 1);
            return level + drop(x, level);
        }

        return { left, right, thickness: clamp(height / lineHeight, MIN_THICKNESS, MAX_THICKNESS) * lineHeight, getY };
    }

    const gaps = boxes.flatMap((box) => {
        const isLevel = (other) => Math.abs(middleOf(other) - middleOf(box)) < MAX_LEVEL_DIFFERENCE * lineHeight;
        const line = boxes.filter(isLevel).sort((first, second) => first.x - second.x);
        const nextBox = line[line.indexOf(box) + 1];
        const gapAfter = nextBox
            ? createGap(rightOf(box), nextBox.x, [box, nextBox])
            : createGap(rightOf(box), rightOf(textBox), [box]);
        return line[0] === box ? [createGap(textBox.x, box.x, [box]), gapAfter] : [gapAfter];
    });
    return gaps.filter(({ left, right }) => right > left);
}

function measureMeanDepth({ depth, width, scale }, area, row, drop) {
    let totalDepth = 0;
    for (let column = area.x; column < rightOf(area); column += SEGMENT_WIDTH) {
        const offset = Math.round(row + drop(column / scale, row / scale) * scale) * width + column;
        totalDepth += sum(depth.subarray(offset, offset + SEGMENT_WIDTH));
    }
    return totalDepth / area.width;
}

/** Returns a gap for each line between `boxes` that has ink in `inkMap` and no box, such as a faded line. */
function listUndetectedLines(boxes, drop, lineHeight, inkMap) {
    const textBox = enclose(boxes);
    const area = inPixels(textBox, inkMap.scale);
    const isCovered = (row) => boxes.some((box) => Math.abs(row / inkMap.scale - middleOf(box)) < box.height / 2);
    const rows = range(area.y, area.y + area.height);
    const depths = rows.map((row) => (isCovered(row) ? 0 : measureMeanDepth(inkMap, area, row, drop)));
    const minDepth = INKED_ROW_FACTOR * quantile(depths.filter(Boolean), 0.15) + INKED_ROW_MARGIN;

    const radius = Math.round((lineHeight * inkMap.scale) / 4);
    const sliceAround = (values, index, reach) => values.slice(Math.max(0, index - reach), index + reach + 1);
    // The quantile ignores a rule, which is thinner than text.
    const scores = rows
        .map((_, index) => sliceAround(depths, index, radius))
        .map((nearbyDepths) => (quantile(nearbyDepths, 0.25) > minDepth ? sum(nearbyDepths) : 0));
    const isPeak = (index) =>
        scores[index] > 0 && scores[index] === Math.max(...sliceAround(scores, index, 3 * radius));
    return rows
        .filter((_, index) => isPeak(index))
        .map((row) => (row + 0.5) / inkMap.scale)
        .map((level) => ({
            left: textBox.x,
            right: rightOf(textBox),
            thickness: lineHeight,
            getY: (x) => level + drop(x, level),
            isWholeLine: true,
        }));
}

/** Returns the gaps in the lines of `bands`, and the whole lines between them that have ink in `inkMap`. */
export function listGaps(bands, lineHeight, inkMap) {
    const drop = fitBend(bands);
    const boxes = bands.map((band) => boxOfBand({ ...band, y: band.y - drop(band.x, band.y) }));
    return [
        ...listGapsInLines(boxes, drop, lineHeight, inkMap.width / inkMap.scale),
        ...listUndetectedLines(boxes, drop, lineHeight, inkMap),
    ];
}
