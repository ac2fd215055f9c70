// "1st Half" on its own may say how far the match has got, and not what the bet is about.
import { gapBetween } from "../legs/spacing.js";
import { holds, loosely, mapFreeCells, overlap } from "./cells.js";

const INTERVAL = new RegExp(`^${loosely("ht|intervallo")}(?: \\d ?[-:] ?\\d)?$`, "i");
const HALF_NAME = loosely("half-? time|(?:1st|2nd|first|second) half|(?:[12]°?|primo|secondo) tempo");
const HALF = new RegExp(`^${HALF_NAME}$`, "i");
const HALF_WITH_CLOCK = new RegExp(`^(?:${HALF_NAME}|[12][HT])\\W+\\d{1,3}:\\d\\d(?: ?\\+[\\d:]+)?$`, "i");
const STATE_OF_PLAY = /^(?:ft|[12][ht] \d\d?°?)$/i;
/** A minute of play, or a time at which no match kicks off. */
const RUNNING_CLOCK = /\d'|\d:(?!00|15|30|45)\d\d$/;

const touches = (a, b) => overlap(a, b) && Math.max(gapBetween(a, b), gapBetween(b, a)) < 0.8;

/** Sets aside a period that stands apart from any bet. With no clock to show that it is the match's, a half is in doubt. */
export function markPeriods(lines, { roleOf }) {
    const betCells = (line) =>
        line?.cells.filter(({ role, text }) => !role && (roleOf(text).role === "wording" || holds(line, "price"))) ??
        [];
    return mapFreeCells(lines, (cell, line) => {
        const followsScore = STATE_OF_PLAY.test(cell.text) && line.cells.some(({ separator }) => separator === "score");
        if (followsScore || HALF_WITH_CLOCK.test(cell.text)) return { ...cell, role: "noise" };
        if (!INTERVAL.test(cell.text) && !HALF.test(cell.text)) return cell;
        if (holds(line, "price") || betCells(line).some((other) => other !== cell)) return cell;
        const row = lines.indexOf(line);
        const isByMatch = holds(line, "match", "heading");
        const touchesBet =
            !isByMatch && [lines[row - 1], lines[row + 1]].flatMap(betCells).some((other) => touches(cell, other));
        const hasClock = line.cells.some(({ text }) => RUNNING_CLOCK.test(text));
        if (hasClock || (INTERVAL.test(cell.text) && !touchesBet)) return { ...cell, role: "noise" };
        return { ...cell, mayBeClock: INTERVAL.test(cell.text) || !touchesBet };
    });
}
