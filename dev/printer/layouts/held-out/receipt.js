// A receipt is `{ buildHeader(terms), buildLeg(leg), buildFooter(terms), isUpperCase }`. Its functions return lines,
// from which falsy lines and spans are removed.
import { TIME_OF_DAY, formatKickoff, getBetTerms, getFoldName } from "../british-terms.js";
import { generateEventCode, getTypeName } from "../italian-terms.js";
import {
    BOLD,
    SMALL,
    betText,
    formatBet,
    formatTeams,
    generateDigits,
    generateIssueTime,
    isBuilder,
    left,
    matchOf,
    priceOf,
} from "../parts.js";

export const FINE_PRINT = { size: 0.78 };
export const SMALL_BOLD = { ...SMALL, ...BOLD };
/** The left and right spans of an inverse bar. */
export const BAR_START = { ...SMALL_BOLD, at: 0.01, inverse: true };
export const BAR_END = { ...SMALL_BOLD, at: 0.99, tone: "ground" };

const ITALIAN_SIZE_NAMES = { 2: "Doppie", 3: "Triple" };

export const buildMatchSpan = (leg, separator, style) => matchOf(leg, { text: formatTeams(leg, separator), ...style });
export const buildMarketSpan = (bet, style) => betText(bet, bet.marketText, { ...SMALL, ...style });
export const buildPickSpan = (bet, style) => betText(bet, bet.pickText, { ...SMALL_BOLD, part: "pick", ...style });
export const buildBetSpan = (bet, separator, style) => betText(bet, formatBet(bet, separator), { ...SMALL, ...style });

/** A line of `buildSpans(bet)` for each bet. The price ends a plain leg's line, or a builder's `builderName` heading. */
export function buildBetLines(
    leg,
    buildSpans,
    { builderName = "Bet Builder", indent = 0, priceText = leg.price } = {},
) {
    const price = priceOf(leg, { ...BOLD, text: priceText });
    if (!leg.isBuilder) return [[...buildSpans(leg.bet), price]];
    return [[left(builderName, indent, SMALL_BOLD), price], ...leg.bets.map(buildSpans)];
}

/** A builder's priced heading and a line for each condition, with `separator` between its market and pick. */
export function buildBuilderLines(leg, separator, options = {}) {
    const conditionStyle = { at: (options.indent ?? 0) + 0.03, until: 1 };
    return buildBetLines(leg, (bet) => [buildBetSpan(bet, separator, conditionStyle)], options);
}

/** The ticket's values as printed text. Amounts have no currency, and are undefined where the ticket has none. */
function formatTerms(ticket, random) {
    const { language, legs, system, amounts } = ticket;
    const { lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const numberFormat = new Intl.NumberFormat(language, {
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
        useGrouping: true,
    });
    const formatAmount = (amount) => (amount ? numberFormat.format(amount) : undefined);
    const foldName = system ? `${getFoldName(system.k)}s` : getFoldName(legs.length);
    return {
        typeName: language === "it" ? getTypeName(ticket) : foldName,
        system: system && { k: system.k, n: system.n, italianName: ITALIAN_SIZE_NAMES[system.k] },
        legCount: legs.length,
        lineCount,
        stake: formatAmount(ticket.stake),
        unitStake: formatAmount(unitStake),
        totalOdds: formatAmount(amounts?.totalOdds),
        bonus: formatAmount(amounts?.bonus),
        minReturn: formatAmount(system?.minReturn),
        maxReturn: formatAmount(maxReturn),
        issuedAt: `${legs[0].date} ${generateIssueTime(random)}`,
        shopCode: generateDigits(random, 4),
        serialNumber: generateDigits(random, 12),
    };
}

function formatLeg(leg, index, random) {
    return {
        ...leg,
        bet: leg.bets[0],
        isBuilder: isBuilder(leg),
        ordinal: index + 1,
        eventCode: generateEventCode(random),
        shortDate: leg.date.slice(0, 5),
        londonTime: formatKickoff(leg, TIME_OF_DAY),
    };
}

function normalizeLines(lines, isUpperCase) {
    const applyCase = (span) => (isUpperCase ? { ...span, text: span.text.toUpperCase() } : span);
    return lines.filter(Boolean).map((line) => {
        if (line.lines) return { ...line, lines: normalizeLines(line.lines, isUpperCase) };
        return line.ornament ? line : line.filter(Boolean).map(applyCase);
    });
}

export function buildReceiptLines({ buildHeader, buildLeg, buildFooter, isUpperCase }, ticket, random) {
    const terms = formatTerms(ticket, random);
    const body = ticket.legs.flatMap((leg, index) => buildLeg(formatLeg(leg, index, random)));
    return normalizeLines([...buildHeader(terms), ...body, ...buildFooter(terms)], isUpperCase);
}
