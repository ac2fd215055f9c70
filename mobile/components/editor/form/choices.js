// What the pickers offer, drawn from the table of markets.
import { parseMarket } from "@novanta/rules/markets/codes.js";
import { pickLabel } from "@novanta/rules/markets/labels.js";
import { defaultLine, needsLine, usualLines } from "@novanta/rules/markets/lines.js";
import { tidySelection } from "@novanta/rules/markets/selection.js";
import { MARKETS, MARKET_GROUPS } from "@novanta/rules/markets/table.js";

const WIDEST_ROW = 3;

const bet = (market, pick, line = defaultLine(market)) => ({
    market,
    pick,
    line: needsLine(market, pick) ? line : null,
});

export const POPULAR_BETS = ["result", "goals", "btts"].map((code) =>
    MARKETS[code].picks.map((pick) => bet(code, pick)),
);

function searchWords(base, language) {
    const { label, picks } = MARKETS[base];
    const pickWords = picks.map((pick) => pickLabel(base, pick, language)).join("");
    return `${label.en} ${label.it} ${pickWords}`.toLowerCase();
}

/** `[{ group, bases }]`: the markets that we settle and that hold every word of the text, in either language. */
export function findMarkets(text, language) {
    const words = text.toLowerCase().split(/[\s/]+/);
    const fits = (base) => MARKETS[base].settle && words.every((word) => searchWords(base, language).includes(word));
    const found = Object.keys(MARKETS).filter(fits);
    return Object.keys(MARKET_GROUPS)
        .map((group) => ({ group, bases: found.filter((base) => MARKETS[base].group === group) }))
        .filter(({ bases }) => bases.length > 0);
}

/** A market's bets as a grid. With few picks, each line has a row, and `ownLine` is among them. */
export function betGrid(code, ownLine) {
    const { picks, line } = parseMarket(code);
    const current = ownLine ?? defaultLine(code);
    if (picks.length > WIDEST_ROW) {
        const side = Math.sqrt(picks.length);
        const columns = line ? 2 : WIDEST_ROW;
        return {
            columns: Number.isInteger(side) ? side : columns,
            bets: picks.map((pick) => bet(code, pick, current)),
        };
    }
    const lines = [...new Set([...usualLines(code), current])].sort((first, second) => first - second);
    return {
        columns: picks.length === 1 ? lines.length : picks.length,
        bets: lines.flatMap((each) => picks.map((pick) => bet(code, pick, each))),
    };
}

/** The bet of a pick that was typed because the grid lacks it, or null if the market has no such pick. */
export function typedBet(code, text, ownLine) {
    const { pick } = tidySelection({ market: code, pick: text });
    return pick && parseMarket(code).isPick(pick) ? bet(code, pick, ownLine ?? defaultLine(code)) : null;
}

/** The players that a market is most often bet on come first: goalkeepers for saves, else forwards. */
export function likeliestFirst(players, code) {
    const roles = parseMarket(code).counts === "saves" ? ["GK"] : ["GK", "DF", "MF", "FW"];
    return [...players].sort((first, second) => roles.indexOf(second.role) - roles.indexOf(first.role));
}
