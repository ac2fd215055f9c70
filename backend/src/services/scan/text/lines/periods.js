// "1st Half" on its own may say how far the match has got, and not what the bet is about.
import { gapBetween } from "../legs/spacing.js";
import { holds, loosely, mapFreeCells, overlap } from "./cells.js";

const INTERVAL = new RegExp(`^${loosely("ht|half-? time|intervallo")}(?: \\d ?[-:] ?\\d)?$`, "i");
const HALF = new RegExp(`^${loosely("(?:1st|2nd|first|second) half|(?:[12]°?|primo|secondo) tempo")}$`, "i");
/** A minute of play, or a time at which no match kicks off. */
const RUNNING_CLOCK = /\d'|\d:(?!00|15|30|45)\d\d$/;

/** Sets aside a period that stands apart from any bet. With no clock to show that it is the match's, it is in doubt. */
export function markPeriods(lines, { roleOf }) {
    const isWording = ({ role, text }) => !role && roleOf(text).role === "wording";
    return mapFreeCells(lines, (cell, line) => {
        if (!INTERVAL.test(cell.text) && !HALF.test(cell.text)) return cell;
        if (holds(line, "price") || line.cells.some((other) => other !== cell && isWording(other))) return cell;
        const row = lines.indexOf(line);
        const touchesBet = [lines[row - 1], lines[row + 1]]
            .flatMap((other) => other?.cells ?? [])
            .some(
                (other) =>
                    isWording(other) &&
                    overlap(cell, other) &&
                    Math.max(gapBetween(cell, other), gapBetween(other, cell)) < 0.8,
            );
        const isState =
            line.cells.some(({ text }) => RUNNING_CLOCK.test(text)) || (INTERVAL.test(cell.text) && !touchesBet);
        if (isState) return { ...cell, role: "noise" };
        return touchesBet ? cell : { ...cell, doubts: [cell.text] };
    });
}
