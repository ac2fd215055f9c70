// Receipts from the counters of UK and Irish betting shops.
import { TIME_OF_DAY, formatKickoff, getBetTerms, getFoldName } from "../british-terms.js";
import {
    BARCODE,
    BOLD,
    DOUBLE_HEIGHT,
    GAP,
    LOGO,
    RULE,
    SMALL,
    betText,
    buildCharacterRule,
    buildTotalLine,
    centre,
    formatBet,
    formatTeams,
    generateDigits,
    generateIssueTime,
    isBuilder,
    left,
    listBonusTotals,
    matchOf,
    priceOf,
    right,
    totalLines,
} from "../parts.js";

/** The stake and bet type come first. Match and market share a line below the selection. It ends with the change. */
export function buildCashTillLines(ticket, random) {
    const { legs, system, stake, formatMoney } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const betName = system ? `${getFoldName(system.k)}s x ${lineCount}` : name;
    const tenderedAmount = Math.ceil(stake / 20) * 20;
    const detailStyle = { at: 0.03, until: 1, size: 0.9, bold: false };

    function buildLegLines(leg) {
        const [bet] = leg.bets;
        const teams = formatTeams(leg, "v");
        const betLines = isBuilder(leg)
            ? [
                  [left("Bet Builder", 0, BOLD), priceOf(leg, BOLD)],
                  [matchOf(leg, { ...detailStyle, text: teams })],
                  ...leg.bets.map((condition) => [betText(condition, `+ ${formatBet(condition, ": ")}`, detailStyle)]),
              ]
            : [
                  [betText(bet, bet.pickText, { ...BOLD, part: "pick" }), priceOf(leg, BOLD)],
                  [matchOf(leg, { ...detailStyle, text: `${teams} - ${bet.marketText}` })],
              ];
        return [...betLines, ...(leg.banker ? [[left("BANKER", 0, detailStyle)]] : []), GAP];
    }

    return [
        [centre("Redgates", LOGO)],
        [centre(`${random.int(2, 180)} High Street, Shop ${generateDigits(random, 4)}`)],
        [centre("*** CUSTOMER COPY ***")],
        RULE,
        [left(`${formatMoney(unitStake)} ${betName.toUpperCase()}`, 0, DOUBLE_HEIGHT)],
        ...legs.flatMap(buildLegLines),
        RULE,
        ...totalLines([
            ["Total Stake", formatMoney(stake)],
            ...listBonusTotals(ticket, "Acca Bonus", formatMoney),
            ["Possible Returns", formatMoney(maxReturn)],
        ]),
        buildTotalLine("Cash Tendered", formatMoney(tenderedAmount)),
        buildTotalLine("Change", formatMoney(tenderedAmount - stake)),
        BARCODE,
        [centre(`${legs[0].date} ${generateIssueTime(random)} You were served by Sam`, SMALL)],
    ];
}

/** Numbered matches with the kickoff below. The price follows the selection after an at sign. */
export function buildInlinePriceLines(ticket, random) {
    const { legs, system, formatMoney } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const multipleName = legs.length > 3 ? `Accumulator (${legs.length})` : name;
    const betName = system ? `Perm ${system.k} from ${system.n}` : multipleName;
    const indented = { at: 0.08, until: 1 };

    function buildLegLines(leg, index) {
        const [bet] = leg.bets;
        const details = leg.bets.map((condition) => [
            betText(condition, isBuilder(leg) ? `• ${formatBet(condition, ": ")}` : condition.marketText, indented),
        ]);
        const selection = isBuilder(leg) ? "Bet Builder" : bet.pickText;
        return [
            [
                left(`${index + 1}.`),
                matchOf(leg, { ...indented, text: formatTeams(leg, "v").toUpperCase(), bold: false }),
            ],
            [
                left(
                    `${formatKickoff(leg, { dateStyle: "medium" })} - ${formatKickoff(leg, TIME_OF_DAY)}`,
                    indented.at,
                    SMALL,
                ),
                ...(leg.banker ? [right("Banker", 1, BOLD)] : []),
            ],
            ...details,
            [betText(bet, `${selection} @ ${leg.price}`, { ...indented, ...BOLD, part: "odds" })],
            GAP,
        ];
    }

    return [
        [centre("Walter HUME", { ...LOGO, inverse: true })],
        [left(`Receipt O/${generateDigits(random, 7)}/${generateDigits(random, 4)}`), right(generateIssueTime(random))],
        buildCharacterRule("-"),
        ...legs.flatMap(buildLegLines),
        buildCharacterRule("-"),
        [left(betName, 0, BOLD)],
        [left(`${lineCount} ${system ? "lines" : "line"} at ${formatMoney(unitStake)} per line`)],
        ...totalLines([
            ["Total stake for this bet:", formatMoney(ticket.stake)],
            ...listBonusTotals(ticket, "Acca Boost:", formatMoney),
            ["Estimated returns:", formatMoney(maxReturn)],
        ]),
        BARCODE,
        [centre("All bets are accepted subject to our rules", SMALL)],
    ];
}

/** A coupon's upper-case receipt, with list numbers. Most selections are one phrase that names the market too. */
export function buildLongListLines(ticket, random) {
    const { legs, system, formatMoney } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const betName = system ? `ANY ${system.k} FROM ${system.n}` : name.toUpperCase();
    const indent = 0.11;

    function buildLegLines(leg) {
        const bullet = isBuilder(leg) ? "- " : "";
        const selections = leg.bets.map((bet) =>
            betText(bet, bullet + formatBet(bet, " - ").toUpperCase(), { ...BOLD, at: indent }),
        );
        const [firstSpan, ...otherSpans] = isBuilder(leg) ? [left("BET BUILDER:", indent), ...selections] : selections;
        const matchText = `${formatTeams(leg, "v")}${leg.banker ? " *BANKER*" : ""}`.toUpperCase();
        return [
            [
                left(String(7 * leg.row + random.int(1, 7)).padStart(3, "0")),
                matchOf(leg, { text: matchText, at: indent, bold: false }),
            ],
            [firstSpan, priceOf(leg, { ...BOLD, text: leg.price.replace("EVS", "EVENS") })],
            ...otherSpans.map((span) => [span]),
        ];
    }

    return [
        [centre("BETFRANK", LOGO)],
        [centre("WEEKEND FOOTBALL LONG LIST")],
        [centre(formatKickoff(legs[0], { dateStyle: "full" }).toUpperCase(), SMALL)],
        buildCharacterRule("="),
        [left("NO."), left("FIXTURE / SELECTION", indent), right("PRICE")],
        RULE,
        ...legs.flatMap(buildLegLines),
        buildCharacterRule("="),
        buildTotalLine(betName, `${lineCount} ${system ? "BETS" : "BET"} @ ${formatMoney(unitStake)}`),
        buildTotalLine("STAKE", formatMoney(ticket.stake), DOUBLE_HEIGHT),
        ...totalLines([...listBonusTotals(ticket, "BONUS", formatMoney), ["MAX PAYOUT", formatMoney(maxReturn)]]),
        BARCODE,
        [centre(`SLIP ${generateDigits(random, 9)} TIME ${generateIssueTime(random)}`, SMALL)],
        [centre("NO RECEIPT, NO PAYOUT. GOOD LUCK!", SMALL)],
    ];
}
