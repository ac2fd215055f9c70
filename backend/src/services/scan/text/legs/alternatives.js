// Flags the fields on which a segmentation of nearly equal cost disagrees with the cheapest one.
import { inDoubt } from "../wording/read-bet.js";
import { isSound } from "./bet.js";
import { getBetIdentity } from "./conditions.js";

const DEFAULT_COST_MARGIN = 0.25;
/** About the cost of skipping one line of wording. */
const STRAY_LINE_COST_MARGIN = 2;

const hasSameTeams = (a, b) => a.teams?.home === b.teams?.home && a.teams?.away === b.teams?.away;

export const isOtherBet = ({ bets }) => bets.length === 1 && bets[0].market === "other";

/** A header or footer line that joins the first or last leg turns its market into "other", so an alternative without it gets a wider margin. */
function getMaxMargin(leg, alternative, legs) {
    const omitsEdgeLine =
        (leg === legs[0] && alternative.firstRow > leg.firstRow) ||
        (leg === legs.at(-1) && alternative.lastRow < leg.lastRow);
    const keepsPick = alternative.bets[0].hasPick === leg.bets[0].hasPick;
    return isOtherBet(leg) && hasSameTeams(alternative, leg) && omitsEdgeLine && keepsPick
        ? STRAY_LINE_COST_MARGIN
        : DEFAULT_COST_MARGIN;
}

/** The widest margin within which an alternative can flag one of `legs`. */
export const getSearchMargin = (legs) =>
    [legs[0], legs.at(-1)].some((leg) => leg && isOtherBet(leg)) ? STRAY_LINE_COST_MARGIN : DEFAULT_COST_MARGIN;

/** Flags the fields that differ. An alternative's `margin` is the extra cost of the cheapest segmentation that has its `leg`. */
export function flagDisagreements(legs, alternatives) {
    return legs.map((leg) => {
        const closeAlternatives = alternatives
            .filter((alternative) => leg.price.box && alternative.leg.price.box === leg.price.box)
            .filter((alternative) => alternative.margin < getMaxMargin(leg, alternative.leg, legs))
            .map((alternative) => alternative.leg);
        const hasDifferentBet = ({ bets }) =>
            bets.length === 1 && isSound(bets[0]) && getBetIdentity(bets[0]) !== getBetIdentity(leg.bets[0]);
        return {
            ...leg,
            bets:
                leg.bets.length === 1 && closeAlternatives.some(hasDifferentBet)
                    ? [inDoubt(leg.bets[0], "ambiguous")]
                    : leg.bets,
            isPairingUnclear:
                Boolean(leg.teams) &&
                (leg.isPairingUnclear || closeAlternatives.some((alternative) => !hasSameTeams(alternative, leg))),
        };
    });
}
