// A slip prints all of its legs alike, so a leg that differs from the rest has lost a line or taken its neighbor's.
import { cellsOf, holds } from "../lines/cells.js";
import { inDoubt } from "../wording/read-bet.js";
import { isOtherBet } from "./alternatives.js";
import { isSound, isUnresolved } from "./bet.js";
import { listOwnLines } from "./measure-legs.js";

const MIN_PEER_COUNT = 2;
/** A bare "1" or "Over 2.5" implies these, though other markets have the same picks. */
const IMPLIED_MARKETS = ["result", "goals"];
const STATEMENT = / to |^(?:over|under) /i;

const hasMatchCell = ({ lines }) => cellsOf(lines, "match").length > 0;

/** -1 if the bet is only above its match, 1 if it is only below, and otherwise 0. */
const getBetSide = ({ hasBetAbove, hasBetBelow }) => hasBetBelow - hasBetAbove;

const surroundsMatch = ({ hasBetAbove, hasBetBelow }) => hasBetAbove && hasBetBelow;

/** -1 if the price is above the match line, 1 if it is below, and otherwise 0. */
function getPriceSide({ lines, price }) {
    const matchRow = lines.findIndex((line) => holds(line, "match"));
    const priceRow = lines.findIndex(({ cells }) => cells.some(({ box }) => box === price.box));
    return matchRow < 0 || priceRow < 0 ? 0 : Math.sign(priceRow - matchRow);
}

function isInMatchColumn({ teams, lines }, peers) {
    // A name taken from joined lines can differ from the text of every cell.
    const homeCells = lines.flatMap(({ cells }) => cells).filter(({ text }) => text.includes(teams.home));
    const matchCells = peers.flatMap((peer) => cellsOf(peer.lines, "match"));
    return homeCells.some(({ box }) => matchCells.some((match) => Math.abs(match.box.x - box.x) < 4 * box.height));
}

/** Flags two unknown names with no separator, outside the column in which every other leg has its match. */
export function flagStrayNames(legs, _lines, { isTeam }) {
    return legs.map((leg) => {
        const peers = legs.filter((other) => other !== leg && other.teams);
        if (!leg.teams || hasMatchCell(leg) || peers.length === 0 || !peers.every(hasMatchCell)) return leg;
        if (Object.values(leg.teams).some(isTeam) || isInMatchColumn(leg, peers)) return leg;
        return { ...leg, teams: leg.bets.every(isUnresolved) ? null : leg.teams, isPairingUnclear: true };
    });
}

/** Flags an "other" bet that is one of ours on one side of its match, as the text beyond may be a caption. */
export function flagCaptionedBets(legs, _lines, { betOf }) {
    return legs.map((leg) => {
        const matchRow = leg.lines.findIndex((line) => holds(line, "match"));
        if (!isOtherBet(leg) || matchRow < 0) return leg;
        const isWholeBet = (side) => {
            const texts = cellsOf(side, "wording", "mark", "plain").map(({ text }) => text);
            return texts.length > 0 && isSound(betOf(texts, leg.teams));
        };
        const sides = [leg.lines.slice(0, matchRow), leg.lines.slice(matchRow + 1)];
        return sides.some(isWholeBet) ? { ...leg, bets: [inDoubt(leg.bets[0], "ambiguous")] } : leg;
    });
}

/** Each run of words that starts or ends `text`. */
function listEdgePhrases(text) {
    const words = text.split(" ");
    return words.flatMap((_word, index) => [words.slice(index), words.slice(0, index + 1)]).map((run) => run.join(" "));
}

/** Flags a bet that only implies its market, where unused text in or beside its leg names another market. */
export function flagDiscardedMarkets(legs, lines, { betOf, roleOf }) {
    return legs.map((leg) => {
        const [bet] = leg.bets;
        if (leg.bets.length > 1 || bet.named || isUnresolved(bet)) return leg;
        const hasOtherMarket = cellsOf(listOwnLines(leg, legs, lines), "noise", "heading", "plain", "wording")
            .flatMap(({ text }) => (bet.words.includes(text) ? [] : listEdgePhrases(text)))
            .filter((phrase) => roleOf(phrase).isAllKnown)
            .map((phrase) => betOf([phrase, bet.words], leg.teams))
            .some((other) => other.pick === bet.pick && ![null, "other", bet.market].includes(other.market));
        return hasOtherMarket ? { ...leg, bets: [inDoubt(bet, "ambiguous")] } : leg;
    });
}

/** Compares each leg of one bet with the slip's other such legs, and flags the field in which it alone differs. */
export function flagOutliers(legs, lines) {
    const singles = legs.filter(({ bets }) => bets.length === 1);
    return legs.map((leg) => {
        const peers = singles.filter((other) => other !== leg && other.teams);
        if (peers.length === 0) return leg;
        const isReversed = (getSide) =>
            peers.every((peer) => getSide(peer) * getSide(leg) <= 0) &&
            peers.filter((peer) => getSide(peer) * getSide(leg) < 0).length > peers.length / 2;
        const isHeadingPriced = leg.lines.some((line) => holds(line, "builder") && holds(line, "price"));
        const isPriceForeign =
            isReversed(getPriceSide) && (singles.includes(leg) || (getPriceSide(leg) < 0 && !isHeadingPriced));
        const price = isPriceForeign
            ? { ...leg.price, doubt: "ambiguous", isLegible: !singles.includes(leg) && leg.price.isLegible }
            : leg.price;
        if (!singles.includes(leg)) return { ...leg, price };
        const [bet] = leg.bets;
        const readableBets = peers.map(({ bets }) => bets[0]).filter((peerBet) => !isUnresolved(peerBet));
        const lacksMarket =
            !bet.named &&
            IMPLIED_MARKETS.includes(bet.market) &&
            bet.cellCount === 1 &&
            peers.length >= MIN_PEER_COUNT &&
            !cellsOf(lines.slice(Math.max(0, leg.firstRow - 1), leg.lastRow + 2), "noise").some(({ text }) =>
                /^total[es]?$/i.test(text),
            ) &&
            readableBets.length > 0 &&
            readableBets.every(({ named, cellCount }) => named && cellCount > 1);
        // Any text reads as "other", such as a header's line joined to a misread bet.
        const hasForeignLine = bet.market === "other" && surroundsMatch(leg) && !peers.some(surroundsMatch);
        return {
            ...leg,
            bets: hasForeignLine || lacksMarket ? [inDoubt(bet, "unreadable")] : leg.bets,
            price,
            isPairingUnclear: leg.isPairingUnclear || isReversed(getBetSide),
        };
    });
}

const isStatement = ({ cellCount, words }) => cellCount === 1 && !/[:(]| - |^(?:yes|no)\b|\b(?:yes|no)$/i.test(words);

/** Where the legs are statements with no separate pick ("Leeds to win"), "Both teams to score" has not lost its "Yes". */
export function confirmStatements(legs) {
    // A builder words its conditions in its own way.
    const bets = legs.flatMap((leg) => (leg.bets.length === 1 ? leg.bets : []));
    const hasBlur = legs.some(({ lines }) => cellsOf(lines, "blur").length > 0);
    if (hasBlur || bets.filter(isStatement).length < 0.75 * bets.length || !bets.some(isSound)) return legs;
    function confirmPick(bet) {
        const isImplied = bet.pick && bet.doubts.pick === "unreadable" && Object.keys(bet.doubts).length === 1;
        return isImplied && isStatement(bet) && STATEMENT.test(bet.words) ? { ...bet, doubts: {} } : bet;
    }
    return legs.map((leg) => ({ ...leg, bets: leg.bets.map(confirmPick) }));
}
