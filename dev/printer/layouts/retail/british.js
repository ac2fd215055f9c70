// Receipts of UK betting shops.
import { DAY_AND_MONTH, TIME_OF_DAY, formatKickoff, getBetTerms } from "../british-terms.js";
import {
    BARCODE,
    GAP,
    RULE,
    SMALL,
    betText,
    centre,
    generateDigits,
    isBuilder,
    left,
    matchOf,
    priceOf,
    right,
    totalLines,
} from "../parts.js";

const formatMatch = (leg, separator) => `${leg.home} ${separator} ${leg.away}${leg.banker ? " (Banker)" : ""}`;

/** A till receipt: event, market, then the selection with a dot leader to its price. */
export function buildOverCounterLines(ticket, random) {
    const { legs, formatMoney } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);

    function buildLegLines(leg) {
        const [bet] = leg.bets;
        const selectionStyle = { at: 0.04, bold: true, leaderEnd: 0.84 };
        const betLines = isBuilder(leg)
            ? [
                  [left("BET BUILDER", 0, selectionStyle), priceOf(leg, { bold: true })],
                  ...leg.bets.map((part) => [
                      betText(part, `${part.marketText} - ${part.pickText}`, { at: 0.08, until: 1 }),
                  ]),
              ]
            : [
                  [betText(bet, bet.marketText, { at: 0.04, until: 1 })],
                  [
                      betText(bet, bet.pickText.toUpperCase(), { ...selectionStyle, part: "pick" }),
                      priceOf(leg, { bold: true }),
                  ],
              ];
        const matchText = `${formatKickoff(leg, TIME_OF_DAY)} ${formatMatch(leg, "v")}`;
        return [[matchOf(leg, { text: matchText, bold: false })], ...betLines, GAP];
    }

    return [
        [centre("J. HARTLEY", { size: 1.8, bold: true })],
        [centre(`Shop ${generateDigits(random, 4)}  Till ${random.int(1, 4)}  Slip ${generateDigits(random, 6)}`)],
        [centre(`${formatKickoff(legs[0], { ...DAY_AND_MONTH, year: "numeric" })} 11:${random.int(10, 59)}`)],
        RULE,
        [left("FOOTBALL", 0, { bold: true })],
        ...legs.flatMap(buildLegLines),
        RULE,
        [left(name, 0, { bold: true }), right(`${lineCount} x ${formatMoney(unitStake)}`)],
        ...totalLines([
            ["Total Stake", formatMoney(ticket.stake)],
            ["Potential Returns", formatMoney(maxReturn)],
        ]),
        RULE,
        [centre("Please check your bet before leaving", SMALL)],
        BARCODE,
        [centre(generateDigits(random, 16), SMALL)],
    ];
}

/** A scanned football coupon: numbered selections, each above its match and market. */
export function buildCouponLines(ticket, random) {
    const { legs, formatMoney } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const indent = 0.07;

    function buildLegLines(leg, index) {
        const [bet] = leg.bets;
        const selection = isBuilder(leg)
            ? left("Bet Builder", indent, { bold: true })
            : betText(bet, bet.pickText, { at: indent, bold: true, part: "pick" });
        const formatDetail = ({ marketText, pickText }) =>
            isBuilder(leg) ? `${pickText} (${marketText})` : marketText;
        const kickoff = `${formatKickoff(leg, DAY_AND_MONTH)} KO ${formatKickoff(leg, TIME_OF_DAY)}`;
        return [
            [left(String(index + 1).padStart(2, "0")), selection, priceOf(leg, { bold: true })],
            [matchOf(leg, { text: formatMatch(leg, "vs"), at: indent, bold: false })],
            ...leg.bets.map((part) => [betText(part, formatDetail(part), { at: indent, until: 1, size: 0.9 })]),
            [left(`${leg.league}, ${kickoff}`, indent, SMALL)],
            GAP,
        ];
    }

    return [
        [left("CROWNBET", 0, { size: 1.7, bold: true })],
        [left("Football Coupon"), right(`Ref ${generateDigits(random, 4)}/${generateDigits(random, 7)}`)],
        BARCODE,
        RULE,
        ...legs.flatMap(buildLegLines),
        RULE,
        [left(`Bet Type: ${name}`, 0, { bold: true })],
        [left(`No. of Lines: ${lineCount}`), right(`Stake per Line: ${formatMoney(unitStake)}`)],
        [left(`TOTAL STAKE: ${formatMoney(ticket.stake)}`, 0, { size: 1.3, bold: true })],
        [left(`Est. Returns: ${formatMoney(maxReturn)}`)],
        RULE,
        [centre(`Placed ${legs[0].date} 12:${random.int(10, 59)}. Over 18s only`, SMALL)],
    ];
}

/** A self-service terminal: an inverse bar names the bet, and month-first dates have their own column. */
export function buildTerminalLines(ticket, random) {
    const { legs } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const formatPounds = (amount) => `GBP ${amount.toFixed(2)}`;
    const pricePrefix = random.pick(["", "* "]);
    const indent = 0.18;

    function buildLegLines(leg) {
        const price = priceOf(leg, { text: pricePrefix + leg.price });
        const time = left(formatKickoff(leg, TIME_OF_DAY, "en-US"), 0, SMALL);
        const [firstSpan, ...otherSpans] = [
            ...(isBuilder(leg) ? [left(`Bet Builder (${leg.bets.length} legs)`, indent)] : []),
            ...leg.bets.map((bet) => betText(bet, `${bet.marketText}: ${bet.pickText}`, { at: indent, size: 0.9 })),
        ];
        return [
            [
                left(formatKickoff(leg, { month: "short", day: "numeric" }, "en-US"), 0, SMALL),
                matchOf(leg, { text: formatMatch(leg, "-"), at: indent }),
            ],
            [time, firstSpan, price],
            ...otherSpans.map((span) => [span]),
            RULE,
        ];
    }

    return [
        [centre("BetPoint", { size: 2, bold: true })],
        [left(`Terminal ${generateDigits(random, 5)}`), right(`Bet ID ${generateDigits(random, 10)}`)],
        [left(`${formatKickoff(legs[0], { dateStyle: "medium" }, "en-US")} 11:${random.int(10, 59)}:07 AM`)],
        GAP,
        [centre(name.toUpperCase(), { size: 1.2, bold: true, inverse: true })],
        GAP,
        ...legs.flatMap(buildLegLines),
        ...totalLines([
            ["Number of bets:", String(lineCount)],
            ["Stake per bet:", formatPounds(unitStake)],
            ["Total Stake:", formatPounds(ticket.stake)],
            ["Max return:", formatPounds(maxReturn)],
        ]),
        GAP,
        [centre("Bets are settled on 90 minutes' play", SMALL)],
        BARCODE,
    ];
}
