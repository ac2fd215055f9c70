// Joins the lines of several images of one long slip.
import { distance } from "fastest-levenshtein";
import { fold } from "../../names/fold.js";
import { cellsOf, holds, textOf } from "./lines/cells.js";

const keyOf = (line) => fold(textOf(line.cells)).replaceAll(" ", "").replaceAll("0", "o");
const isSame = (a, b) =>
    Boolean(a && b) && (a === b || (a.replace(/\D/g, "") === b.replace(/\D/g, "") && distance(a, b) <= a.length / 12));
const pricesIn = (lines) => cellsOf(lines, "price").filter(({ isSure }) => isSure).length;

/** The longest run of lines that both images show and that holds a match: `{ inFirst, inSecond, length }`. */
function sharedRun(first, second, { isTeam }) {
    const [firstKeys, secondKeys] = [first.map(keyOf), second.map(keyOf)];
    const namesTeam = (line) => cellsOf([line], "plain").some(({ text }) => isTeam(text));
    let best = null;
    first.forEach((line, row) => {
        if (!cellsOf([line], "match").some(({ strength }) => strength >= 1) && !namesTeam(line)) return;
        secondKeys.forEach((key, other) => {
            if (!isSame(firstKeys[row], key)) return;
            let [back, on] = [0, 1];
            while (isSame(firstKeys[row - back - 1], secondKeys[other - back - 1])) back++;
            while (isSame(firstKeys[row + on], secondKeys[other + on])) on++;
            if (back + on > (best?.length ?? 0))
                best = { inFirst: row - back, inSecond: other - back, length: back + on };
        });
    });
    return best;
}

/** With no match in common, an app's bars still repeat on every image, and a line or two may too. */
function append(first, second) {
    const [firstKeys, secondKeys] = [first.map(keyOf), second.map(keyOf)];
    const lastPriced = first.findLastIndex((line) => holds(line, "match") || pricesIn([line]));
    const firstMatch = Math.max(
        0,
        second.findIndex((line) => holds(line, "match")),
    );
    const edge = [
        ...firstKeys.slice(
            0,
            first.findIndex((line) => pricesIn([line])),
        ),
        ...firstKeys.slice(lastPriced),
    ];
    const isBar = (line) => !holds(line, "wording");
    const isRepeat = (line, row) =>
        row < firstMatch &&
        (isBar(line) ? edge : firstKeys.slice(lastPriced, lastPriced + 1)).includes(secondKeys[row]);
    const isFooter = (line, row) => row > lastPriced && isBar(line) && secondKeys.includes(firstKeys[row], firstMatch);
    return [
        ...first.filter((line, row) => !isFooter(line, row)),
        ...second.filter((line, row) => !isRepeat(line, row)),
    ];
}

const countDoubts = ({ cells }) => cells.flatMap(({ doubts }) => doubts).length;

/** Of two readings of one line, the one with fewer doubts. A line cropped by the image's edge is shorter. */
function chooseReading(first, second) {
    const heightRatio = second.box.height / first.box.height;
    const isCropped = Math.abs(Math.log(heightRatio)) > 0.2 || countDoubts(first) === countDoubts(second);
    const isSecondBetter = isCropped
        ? heightRatio > 1 && keyOf(first) !== keyOf(second)
        : countDoubts(second) < countDoubts(first);
    if (!isSecondBetter) return first;
    const moveCell = (cell) => ({ ...cell, box: { ...cell.box, y: cell.box.y + first.box.y - second.box.y } });
    return { ...first, cells: second.cells.map(moveCell) };
}

function mergeOverlap(first, second, { inFirst, inSecond, length }) {
    const chooseMoreCompleteLines = (a, b) =>
        pricesIn(b) > pricesIn(a) || (pricesIn(b) === pricesIn(a) && b.length > a.length) ? b : a;
    return [
        ...chooseMoreCompleteLines(first.slice(0, inFirst), second.slice(0, inSecond)),
        ...first.slice(inFirst, inFirst + length).map((line, index) => chooseReading(line, second[inSecond + index])),
        ...chooseMoreCompleteLines(second.slice(inSecond + length), first.slice(inFirst + length)),
    ];
}

/** One list of lines from those of each image. Images that overlap may come in any order. */
export function stitch([first = [], ...others], knowledge) {
    if (!others.length) return first;
    const runs = others.map((lines) => sharedRun(first, lines, knowledge));
    const next = Math.max(0, runs.findIndex(Boolean));
    const joined = runs[next] ? mergeOverlap(first, others[next], runs[next]) : append(first, others[next]);
    return stitch([joined, ...others.toSpliced(next, 1)], knowledge);
}
