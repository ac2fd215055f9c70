import { isOdds } from "../money/odds.js";
import { parseMarket } from "./codes.js";
import { isValidLine, needsLine } from "./lines.js";

const tidyPick = (pick) => pick.toLowerCase().replace(/\s/g, "").replace(/x/g, "X").replace(":", "-");

/** The selection with one spelling of its pick, and without the fields that its market has no use for. */
export function tidySelection(selection) {
    const market = parseMarket(selection.market);
    if (!market) return selection;
    const typed = selection.pick ?? (market.picks.length === 1 ? market.picks[0] : null);
    const pick = typed && market.settle ? tidyPick(typed) : typed;
    return {
        ...selection,
        pick,
        line: needsLine(selection.market, pick) ? (selection.line ?? market.line.implied ?? null) : null,
        ...(!market.player && { playerId: null, playerName: null, withSubstitute: false }),
    };
}

/**
 * The fields that a selection lacks, or holds in a form that cannot be settled.
 * `eventName` stands for a match that is not covered, and `playerName` for a player who is not known yet.
 * The legs of a builder need no odds of their own.
 */
export function missingFields(selection, slipType) {
    const { matchId, eventName, market: code, pick, line, playerId, playerName } = tidySelection(selection);
    const market = parseMarket(code);
    const priced = slipType !== "builder";
    const grouped = selection.group != null;
    const faults = {
        matchId: !matchId && !eventName && code !== "other",
        market: !market,
        pick: !pick || (market && !market.isPick(pick)),
        line: needsLine(code, pick) && !isValidLine(code, line),
        playerId: market?.player && !playerId && !playerName,
        odds: priced && !grouped && !isOdds(selection.odds),
        groupOdds: priced && grouped && !isOdds(selection.groupOdds),
    };
    return Object.keys(faults).filter((field) => faults[field]);
}

/** Whether match data can settle it. Any other selection is settled by its owner. */
export const isAutomatic = ({ matchId, market }) => Boolean(matchId && parseMarket(market)?.settle);
