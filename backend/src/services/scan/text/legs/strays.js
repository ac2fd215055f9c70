import { cellsOf, textOf } from "../lines/cells.js";
import { inDoubt } from "../wording/read-bet.js";
import { holdsMisspelling } from "../wording/spelling.js";
import { isSound } from "./bet.js";
import { identityOf, readConditions } from "./conditions.js";
import { blankLeg } from "./holes.js";
import { gapBetween } from "./spacing.js";

const MOST_ROWS_AWAY = 4;

function followsBuilder(line, { bets, lines }) {
    return bets.length > 1 && line.box.y > lines.at(-1).box.y && gapBetween(lines.at(-1), line) < 1;
}

/** The bet on a line that is in no leg, if it is plainly one. A list only sums up the legs. */
function betOn(line, neighbour, knowledge) {
    const cells = cellsOf([line], "wording", "mark", "plain");
    const text = textOf(cells);
    if (!cells.length || /,\s?\p{L}/u.test(text)) return null;
    const [bet] = readConditions([{ ...line, cells, bulleted: true }], neighbour.teams, knowledge).bets;
    if (followsBuilder(line, neighbour) && (line.bulleted || holdsMisspelling(text))) return bet;
    return bet && (isSound(bet) || (bet.named && /: ?\S/.test(text) && (bet.hasPick || bet.line))) ? bet : null;
}

/** Keeps each bet that has lost both its match and its price: in the builder that it follows, or as a leg of its own. */
export function withStrays(legs, lines, knowledge) {
    if (!legs.length) return legs;
    const known = new Set(legs.flatMap(({ bets }) => bets.map(identityOf)));
    const strays = lines.flatMap((line, row) => {
        const neighbour = legs.findLast(({ firstRow }) => firstRow <= row) ?? legs[0];
        const isNear = row >= neighbour.firstRow - MOST_ROWS_AWAY && row <= neighbour.lastRow + MOST_ROWS_AWAY;
        const bet = isNear && !neighbour.lines.includes(line) && betOn(line, neighbour, knowledge);
        const isTitle = bet && row < legs[0].firstRow && known.has(identityOf(bet));
        return bet && !isTitle ? { bet, line, row, builder: followsBuilder(line, neighbour) && neighbour } : [];
    });
    const conditionsOf = (leg) =>
        strays.filter(({ builder }) => builder === leg).map(({ bet }) => inDoubt(bet, "ambiguous"));
    const asLeg = ({ bet, line, row }) => ({
        ...blankLeg(null),
        bets: [bet],
        lines: [line],
        firstRow: row,
        lastRow: row,
        isStray: true,
    });
    return [
        ...legs.map((leg) => ({ ...leg, bets: [...leg.bets, ...conditionsOf(leg)] })),
        ...strays.filter(({ builder }) => !builder).map(asLeg),
    ].sort((a, b) => a.firstRow - b.firstRow);
}
