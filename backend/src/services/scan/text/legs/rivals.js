// Flags the fields on which a segmentation of nearly equal cost disagrees with the cheapest one.
import { inDoubt } from "../wording/read-bet.js";
import { isSound } from "./bet.js";
import { identityOf } from "./conditions.js";

const hasSameTeams = (a, b) => a.teams.home === b.teams.home && a.teams.away === b.teams.away;

/** `leg` with its disputed fields in doubt. `rivals` are the legs of all near-optimal segmentations. */
export function flagDisagreements(leg, rivals) {
    const overlapping = rivals.filter(({ firstRow, lastRow }) => firstRow <= leg.lastRow && lastRow >= leg.firstRow);
    const atSamePrice = overlapping.filter(({ price }) => price.box && price.box === leg.price.box);
    const rivalBets = atSamePrice.filter(({ bets }) => bets.length === 1).map(({ bets }) => bets[0]);
    const isBetDisputed =
        leg.bets.length === 1 && rivalBets.some((bet) => isSound(bet) && identityOf(bet) !== identityOf(leg.bets[0]));
    return {
        ...leg,
        bets: isBetDisputed ? [inDoubt(leg.bets[0], "ambiguous")] : leg.bets,
        isPairingUnclear: Boolean(leg.teams) && atSamePrice.some((rival) => !rival.teams || !hasSameTeams(rival, leg)),
    };
}
