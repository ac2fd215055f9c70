// Flags the fields on which a segmentation of nearly equal cost disagrees with the cheapest one.
import { inDoubt } from "../wording/read-bet.js";
import { isSound } from "./bet.js";
import { identityOf } from "./conditions.js";

const CLEAR_MARGIN = 0.25;
/** About the cost of skipping one line of wording. */
const STRAY_LINE_MARGIN = 2;

const hasSameTeams = (a, b) => a.teams?.home === b.teams?.home && a.teams?.away === b.teams?.away;

export const isOtherBet = ({ bets }) => bets.length === 1 && bets[0].market === "other";

/** A header or footer line that joins the first or last leg turns its market into "other", so a rival without it counts for more. */
function getMaxMargin(leg, rival, legs) {
    const omitsEdgeLine =
        (leg === legs[0] && rival.firstRow > leg.firstRow) || (leg === legs.at(-1) && rival.lastRow < leg.lastRow);
    const keepsPick = rival.bets[0].hasPick === leg.bets[0].hasPick;
    return isOtherBet(leg) && hasSameTeams(rival, leg) && omitsEdgeLine && keepsPick ? STRAY_LINE_MARGIN : CLEAR_MARGIN;
}

/** Puts disputed fields in doubt. A rival's `margin` is the extra cost of the cheapest segmentation that has its `leg`. */
export function flagDisagreements(legs, rivals) {
    return legs.map((leg) => {
        const nearRivals = rivals
            .filter((rival) => leg.price.box && rival.leg.price.box === leg.price.box)
            .filter((rival) => rival.margin < getMaxMargin(leg, rival.leg, legs))
            .map((rival) => rival.leg);
        const disputesBet = ({ bets }) =>
            bets.length === 1 && isSound(bets[0]) && identityOf(bets[0]) !== identityOf(leg.bets[0]);
        return {
            ...leg,
            bets:
                leg.bets.length === 1 && nearRivals.some(disputesBet) ? [inDoubt(leg.bets[0], "ambiguous")] : leg.bets,
            isPairingUnclear:
                Boolean(leg.teams) && (leg.isPairingUnclear || nearRivals.some((rival) => !hasSameTeams(rival, leg))),
        };
    });
}
