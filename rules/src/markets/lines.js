import { parseMarket } from "./codes.js";

const LARGEST_LINE = 200;
const LINES_EACH_SIDE = 3;

const shareOfMatch = ({ team, half }) => (team ? 0.5 : 1) * (half ? 0.5 : 1);

/** A combo has a line only when one of its parts is an Over or an Under. */
export function needsLine(code, pick) {
    const line = parseMarket(code)?.line;
    return Boolean(line) && (line.forPicks?.test(pick) ?? true);
}

/** Whether the line can be settled at all. */
export function isValidLine(code, value) {
    const { step, least } = parseMarket(code).line;
    if (!Number.isFinite(value) || !Number.isInteger(value / step) || Math.abs(value) > LARGEST_LINE) return false;
    return least < 0 || value > 0;
}

/** Whether a bookmaker would offer the line: a first half is not bet at Over 9.5 goals, nor a player at 0.75. */
export function isPlausibleLine(code, value) {
    const market = parseMarket(code);
    if (!market?.line || !isValidLine(code, value)) return false;
    if (market.player && !Number.isInteger(value * 2)) return false;
    const { least, most, typical } = market.line;
    const share = typical ? shareOfMatch(market) : 1;
    // Part of a match varies more than the whole, so its range shrinks by less than its share.
    return value >= Math.floor(least * share ** 2) && value <= most * Math.sqrt(share);
}

/** The line that a picker starts on, or null where the market has none. */
export function defaultLine(code) {
    const market = parseMarket(code);
    if (!market?.line) return null;
    return market.line.initial ?? Math.floor(market.line.typical * shareOfMatch(market)) + 0.5;
}

/** The lines that a picker offers, in rising order. */
export function usualLines(code) {
    const line = parseMarket(code)?.line;
    if (!line || line.usual) return line?.usual ?? [];
    const lowest = defaultLine(code) - LINES_EACH_SIDE;
    const around = Array.from({ length: 2 * LINES_EACH_SIDE + 1 }, (_, index) => lowest + index);
    return around.filter((value) => isPlausibleLine(code, value));
}
