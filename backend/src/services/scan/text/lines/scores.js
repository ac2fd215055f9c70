// Scores and statistics of a match, which look like bets.
import { anywhere, holds, isPriced, textOf } from "./cells.js";

const STATISTIC = /^(?:cards?|corners? ?(?:ht)?|angoli|cartellini|[hfoeps]t|[12]°? ?[th]):? ?\d\d? ?[-:] ?\d\d?\W*$/i;

const PERIOD = anywhere(
    "[hf]t|h[12]|[12]°? [ht]|(?:1st|2nd|first|second) half|(?:[12]°?|primo|secondo) tempo|(?:half|full)-? time|intervallo|finale?",
);
const SCORE = /(?<![\d.])\d\d? ?[-:] ?\d(?![\d.])/g;
const LIVE_WORD = anywhere(`live|in-? play|in corso|started|ended|finished|terminat[ao]|current|attuale
    |at (?:the )?time of (?:the )?bet|when placed|al momento della giocata`);
/** Without a score beside it, this may be the period of the bet. */
const CLOCK = anywhere("min(?:uto|ute)?:? (?!90|45)\\d+|(?!90|45)\\d+ mins?");
const SCORE_LABEL = anywhere("score|ris(?:ultato)?|punteggio");
/** Whatever follows this is a button. */
const LIVE_REPORT = /^live [\dO] ?[-:] ?[\dO] \d\d? ?(?:mins?|')/i;
const LIVE_SIGN = new RegExp(`${LIVE_WORD.source}|${CLOCK.source}|\\d'|\\d ?\\(\\d ?[-:] ?\\d`, "iu");

const getFreeText = ({ cells }) => textOf(cells.filter(({ role }) => !role));
const hasScore = (line) => getFreeText(line).search(SCORE) >= 0;

const reportsMatch = (line) =>
    !holds(line, "price") &&
    !/[\p{L}\d]/u.test(
        [SCORE, PERIOD, LIVE_WORD, ...(hasScore(line) ? [SCORE_LABEL, CLOCK] : [])].reduce(
            (text, pattern) => text.replace(pattern, ""),
            getFreeText(line),
        ),
    );

/** "FT 2:1" on a line of its own is the result, unless the bet needs it. */
export const mayBeResultLine = (line) => hasScore(line) && /^[hf]t/i.test(getFreeText(line)) && reportsMatch(line);

/** After the teams, the time or the price, "2-1" may be how the match stands. After a market it is part of the bet. */
export function mayBeScore(cell, { cells }, { roleOf }) {
    const [before, after] = [-1, 1].map((step) => cells[cells.indexOf(cell) + step]);
    const isName = (other) => other && roleOf(other.text).role === "plain";
    const text = ["date", "time", "heading"].includes(before?.role) ? cell.text.replace(PERIOD, "") : cell.text;
    return /^[( ]*\d ?[-:] ?\d[ )]*$/.test(text) && Boolean(before?.role || [before, after].every(isName));
}

/** A score after the price that ends a bet, "2:1 (1:0)", is how the match finished. */
const isFinalScore = (cell, { cells }) =>
    /^\(?\d ?[-:] ?\d[\d\s():-]*$/.test(cell.text) &&
    cells.slice(1, cells.indexOf(cell)).some(({ isSure }, index) => isSure && !cells[index].role);

/** Whether `line` holds only the state of play, and has a word or a clock that no bet has: "Live 2T 67' 1-0". */
function isStatusLine(line) {
    if (!holds(line, "price", "match") && LIVE_REPORT.test(textOf(line.cells))) return true;
    if (!reportsMatch(line)) return false;
    const text = textOf(line.cells);
    return LIVE_SIGN.test(text) || (holds(line, "time") && text.search(PERIOD) >= 0 && hasScore(line));
}

/** "HT: 1:0" or "Corners: 5:3", on a line of its own between a match and its priced bet. */
function isStatistic({ text }, line, lines) {
    const [above, below] = [-1, 1].map((step) => lines[lines.indexOf(line) + step] ?? { cells: [] });
    const isAboveBet = holds(below, "price") && below.cells.length > 1 && !holds(below, "match");
    return STATISTIC.test(text) && holds(above, "match") && ![above, line].some(isPriced) && isAboveBet;
}

export const isMatchReport = (cell, line, lines) =>
    isStatusLine(line) || isFinalScore(cell, line) || isStatistic(cell, line, lines);
