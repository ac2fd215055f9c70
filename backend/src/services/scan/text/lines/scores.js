// Scores and statistics of a match, which look like bets.
import { holds, isPriced } from "./cells.js";

const STATISTIC = /^(?:cards?|corners? ?(?:ht)?|angoli|cartellini|[hfoeps]t|[12]°? ?[th]):? ?\d\d? ?[-:] ?\d\d?\W*$/i;

/** After the teams, the time or the price, "2-1" may be how the match stands. After a market it is part of the bet. */
export function mayBeScore(cell, { cells }, { roleOf }) {
    const [before, after] = [-1, 1].map((step) => cells[cells.indexOf(cell) + step]);
    const isName = (other) => other && roleOf(other.text).role === "plain";
    return /^[( ]*\d ?[-:] ?\d[ )]*$/.test(cell.text) && Boolean(before?.role || [before, after].every(isName));
}

/** A score after the price that ends a bet, "2:1 (1:0)", is how the match finished. */
const isFinalScore = (cell, { cells }) =>
    /^\(?\d ?[-:] ?\d[\d\s():-]*$/.test(cell.text) &&
    cells.slice(1, cells.indexOf(cell)).some(({ isSure }, index) => isSure && !cells[index].role);

/** On an unpriced line with the minute of play, "2-1" is the score and "H2" the period. */
const isLiveStatus = ({ text }, line) =>
    /^(?:\d ?[-:] ?\d|H[12]|[12][HT])$/.test(text) &&
    !holds(line, "price") &&
    line.cells.some((cell) => /\d'/.test(cell.text));

/** "HT: 1:0" or "Corners: 5:3", on a line of its own between a match and its priced bet. */
function isStatistic({ text }, line, lines) {
    const [above, below] = [-1, 1].map((step) => lines[lines.indexOf(line) + step] ?? { cells: [] });
    const isAboveBet = holds(below, "price") && below.cells.length > 1 && !holds(below, "match");
    return STATISTIC.test(text) && holds(above, "match") && ![above, line].some(isPriced) && isAboveBet;
}

export const isMatchReport = (cell, line, lines) =>
    [isLiveStatus, isFinalScore, isStatistic].some((check) => check(cell, line, lines));
