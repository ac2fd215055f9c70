// Flags the fields that only a printed total could confirm, on a slip whose prices make no such total.
import { rightOf } from "../../image/boxes.js";
import { cellsOf, holds } from "../lines/cells.js";
import { inDoubt } from "../wording/read-bet.js";
import { hasInnerBlur } from "./blurs.js";

/** In line heights. */
const MAX_COLUMN_OFFSET = 3;

const findPriceLine = ({ lines, price }) => lines.find(({ cells }) => cells.some(({ box }) => box === price.box));

const isUnreadable = ({ teams, bets }) =>
    (!teams && !bets[0].isOutright) || bets.filter(({ doubts }) => doubts.market).length > bets.length / 2;

/** Whether nothing ties the price to `leg`. Text on the price's line does, unless most of the slip is unreadable. */
function isPriceDetached(leg, legs) {
    if (!isUnreadable(leg)) return false;
    const priceLine = findPriceLine(leg);
    const doubtfulWords = leg.lines.flatMap(({ cells }) => cells.flatMap(({ doubts }) => doubts));
    return (
        Boolean(priceLine && !holds(priceLine, "match", "wording", "mark", "blur")) ||
        doubtfulWords.some((word) => /\d.*\d/.test(word)) ||
        legs.filter(isUnreadable).length > Math.max(1, legs.length / 2)
    );
}

/** Whether `leg` holds another price that none of its bets uses. */
const hasRivalPrice = ({ lines, bets, price }) =>
    cellsOf(lines, "price").some(
        ({ value, text, isBroken }) =>
            value !== price.value && !isBroken && !bets.some(({ words }) => words?.includes(text)),
    );

/** "Odds: 5" may be "5/4" or "5.50" with its end lost. */
const mayBeTruncated = ({ lines, price }) =>
    cellsOf(lines, "price").some(({ box, text }) => box === price.box && /^\D*\d\d?$/.test(text));

/** Whether most `peers` have another notation than `price`, or all stand in a column to its left. */
function isUnlikePeers(price, peers) {
    const isMajority = (test) => peers.filter(test).length > Math.max(1, peers.length / 2);
    const getOffset = (a, b) => (rightOf(b.box) - rightOf(a.box)) / a.box.height;
    const isColumn = peers.length > 2 && peers.every((peer) => Math.abs(getOffset(peer, peers[0])) < 0.5);
    return (
        isMajority(({ style }) => style !== price.style) || (isColumn && getOffset(peers[0], price) > MAX_COLUMN_OFFSET)
    );
}

/**
 * A leg with no price and a price to spare may be the two ends of a column that slid by one row. Each price between
 * them is then on the line of its leg that is nearest to the unpriced one.
 */
function listShiftedLegs(legs) {
    const isUnpriced = ({ teams, price, lines }) =>
        teams && price.value === null && cellsOf(lines, "blur").length === 0;
    const hasSparePrice = (leg) => leg.price.value !== null && (!leg.teams || leg.hasSharedMatch || hasRivalPrice(leg));
    function listRun(neighbors, edgeIndex) {
        const run = neighbors.slice(0, neighbors.findIndex(hasSparePrice) + 1);
        return run.slice(0, -1).every((leg) => findPriceLine(leg) === leg.lines.at(edgeIndex)) ? run : [];
    }
    return legs.flatMap((leg, index) =>
        isUnpriced(leg) ? [...listRun(legs.slice(index + 1), 0), ...listRun(legs.slice(0, index).reverse(), -1)] : [],
    );
}

function isPriceSuspect(leg, legs) {
    const peers = legs.filter(
        (other) => other !== leg && other.price.box && other.bets.length > 1 === leg.bets.length > 1,
    );
    const peerPrices = peers.map(({ price }) => price);
    return (
        [isPriceDetached, hasRivalPrice, mayBeTruncated].some((test) => test(leg, legs)) ||
        (Boolean(leg.price.box) && isUnlikePeers(leg.price, peerPrices))
    );
}

const flagPrice = (leg) => ({ ...leg, price: { ...leg.price, doubt: leg.price.doubt ?? "ambiguous" } });

/**
 * A blurred line inside a leg may be the boundary of another, so that the match and the price on its two sides do not
 * belong together. Typed text loses no characters, so its prices are not suspected.
 */
export function flagUnconfirmedLegs(legs, isTyped) {
    const shiftedLegs = isTyped ? [] : listShiftedLegs(legs);
    return legs.map((leg) => {
        if (hasInnerBlur(leg) || leg.needsTotal) return { ...flagPrice(leg), isPairingUnclear: Boolean(leg.teams) };
        if (isTyped) return leg;
        // A bet that has lost both its match and its price may have lost some of its own words too.
        if (!leg.teams && !leg.price.box && leg.bets.length === 1 && !leg.bets[0].isOutright)
            return { ...flagPrice(leg), bets: [inDoubt(leg.bets[0], "ambiguous")] };
        return shiftedLegs.includes(leg) || isPriceSuspect(leg, legs) ? flagPrice(leg) : leg;
    });
}
