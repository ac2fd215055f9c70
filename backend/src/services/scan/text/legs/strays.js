import { cellsOf, holds, isPriced, textOf } from "../lines/cells.js";
import { BLANK_BET, inDoubt } from "../wording/read-bet.js";
import { holdsMisspelling } from "../wording/spelling.js";
import { isSound } from "./bet.js";
import { hasMarketAndPick, getBetIdentity, readCondition } from "./conditions.js";
import { isBeyondTotals } from "./fringe-legs.js";
import { blankLeg } from "./holes.js";
import { areAligned, gapBetween } from "./spacing.js";

const MAX_ROW_DISTANCE = 4;

/** Whether the line at `row` continues the builder `leg`: below it, with no wide gap, total or price in between. */
function continuesBuilder(row, leg, lines) {
    const span = lines.slice(leg.lastRow, row + 1);
    const isAligned = ({ box }) => cellsOf(leg.lines, "wording").some((condition) => areAligned(condition.box, box));
    // A faded line leaves a gap.
    const maxGap = cellsOf([lines[row]], "wording").some(isAligned) ? 4 : 1;
    return (
        leg.bets.length > 1 &&
        span.length > 1 &&
        cellsOf(span.slice(1, -1), "total", "terms", "price").length === 0 &&
        span.slice(1).every((line, index) => line.box.y > span[index].box.y && gapBetween(span[index], line) < maxGap)
    );
}

/** Returns the bet on `line`, which is in no leg, or null unless it is clearly one. A list only summarises the legs. */
function readStrayBet(line, { teams, isInBuilder }, knowledge) {
    const cells = cellsOf([line], "wording", "mark", "plain").filter(({ isCaption }) => !isCaption);
    const text = textOf(cells);
    if (!cells.length || holds(line, "total") || /,\s?\p{L}/u.test(text)) return null;
    const { bet } = readCondition([{ ...line, cells, bulleted: true }], teams, knowledge);
    const isCondition = () =>
        line.bulleted ||
        (bet?.named && !bet.doubts.market) ||
        holdsMisspelling(text) ||
        (holds(line, "wording") && hasMarketAndPick(text));
    if (isInBuilder && isCondition()) return bet;
    // Unknown teams without a separator, then a pick and a price.
    if (isPriced(line) && /\p{L}{3} \p{L}+.* (?:[12X]|1X|X2|12)$/iu.test(text)) return { ...BLANK_BET, words: text };
    return bet && (isSound(bet) || (bet.named && /: ?\S/.test(text) && (bet.hasPick || bet.line))) ? bet : null;
}

/** Keeps each bet that has lost both its match and its price: in the builder that it follows, or as a leg of its own. */
export function addStrayBets(legs, lines, knowledge) {
    if (!legs.length) return legs;
    const known = new Set(legs.flatMap(({ bets }) => bets.map(getBetIdentity)));
    const strays = lines.flatMap((line, row) => {
        const nearestLeg = legs.findLast(({ firstRow }) => firstRow <= row) ?? legs[0];
        const isNear = row >= nearestLeg.firstRow - MAX_ROW_DISTANCE && row <= nearestLeg.lastRow + MAX_ROW_DISTANCE;
        if (!isNear || nearestLeg.lines.includes(line) || isBeyondTotals(row, legs, lines)) return [];
        const isInBuilder = continuesBuilder(row, nearestLeg, lines);
        const bet = readStrayBet(line, { teams: nearestLeg.teams, isInBuilder }, knowledge);
        const isTitle = bet && row < legs[0].firstRow && known.has(getBetIdentity(bet));
        return bet && !isTitle ? { bet, line, row, builder: isInBuilder && nearestLeg } : [];
    });
    const listConditions = (leg) =>
        strays.filter(({ builder }) => builder === leg).map(({ bet }) => inDoubt(bet, "ambiguous"));
    const createLeg = ({ bet, line, row }) => ({
        ...blankLeg(null),
        bets: [bet],
        lines: [line],
        firstRow: row,
        lastRow: row,
        isStray: true,
    });
    return [
        ...legs.map((leg) => ({ ...leg, bets: [...leg.bets, ...listConditions(leg)] })),
        ...strays.filter(({ builder }) => !builder).map(createLeg),
    ].sort((a, b) => a.firstRow - b.firstRow);
}
