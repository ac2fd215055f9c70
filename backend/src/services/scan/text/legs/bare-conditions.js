// A builder's condition can be a bare pick, which reads just as well as part of the text beside it.
import { cellsOf, textOf } from "../lines/cells.js";
import { inDoubt } from "../wording/read-bet.js";
import { BARE_SIGN } from "./condition-lines.js";

const BARE_TOTAL = /^(?:over|under) ?\d+[.,]5$/i;

/** Returns "Goal" on a line of its own below "Over 2.5", where it may be that bet's unit or both teams to score. */
function findGoalCell({ bets, lines }) {
    const isGoalLine = (line, row) =>
        /^goa?l$/i.test(textOf(line.cells)) &&
        BARE_TOTAL.test(textOf(lines[row - 1]?.cells ?? [])) &&
        (line.bulleted || bets.length > 1);
    return lines.find(isGoalLine)?.cells[0];
}

/** Returns a sign after a builder's match. In an image, an X there is the button that removes the builder. */
function findSignCell({ bets, lines }, isTyped) {
    const [matchCell] = cellsOf(lines, "match");
    const cells = bets.length > 1 && matchCell ? lines.find((line) => line.cells.includes(matchCell)).cells : [];
    return cells.slice(cells.indexOf(matchCell)).find(({ text }) => BARE_SIGN.test(text) && (isTyped || text !== "X"));
}

/** Adds a flagged row for each bare pick in a leg that none of its bets has. */
export function addBareConditions(legs, { betOf }, isTyped) {
    return legs.map((leg) => {
        if (leg.bets.some(({ market, doubts }) => market === "combo" || doubts.market)) return leg;

        function listUnusedBet(cell) {
            const bet = cell && betOf([cell.text], leg.teams);
            const isUsed = !bet || leg.bets.some(({ market, pick }) => market === bet.market && pick === bet.pick);
            return isUsed ? [] : [inDoubt(bet, "ambiguous")];
        }

        return {
            ...leg,
            bets: [...listUnusedBet(findSignCell(leg, isTyped)), ...leg.bets, ...listUnusedBet(findGoalCell(leg))],
        };
    });
}
