// Receipts from self-service terminals in UK and Irish betting shops.
import { DAY_AND_MONTH, TIME_OF_DAY, formatEuros, formatKickoff, getBetTerms, getFoldName } from "../british-terms.js";
import {
    BARCODE,
    BOLD,
    DOUBLE_HEIGHT,
    GAP,
    LOGO,
    QR_CODE,
    RULE,
    SMALL,
    betText,
    buildCharacterRule,
    buildFrame,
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

/** Each leg has a frame, with its number in a cell on the left. The price is on its last line, beside the kickoff. */
export function buildFramedNumberLines(ticket, random) {
    const { legs, system, amounts, formatMoney } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const cell = { at: 0.1, until: 1 };

    function buildLegFrame(leg, index) {
        const kickoff = formatKickoff(leg, { ...DAY_AND_MONTH, ...TIME_OF_DAY });
        const lines = [
            [left(String(index + 1), 0.005), matchOf(leg, { ...cell, text: formatTeams(leg, "vs") })],
            ...(isBuilder(leg) ? [[left("BET BUILDER", cell.at, SMALL)]] : []),
            ...leg.bets.map((bet) => [betText(bet, formatBet(bet, ": "), { ...cell, size: 0.9 })]),
            [left(`${kickoff}${leg.banker ? " BANKER" : ""}`, cell.at, SMALL), priceOf(leg, BOLD)],
        ];
        return buildFrame(lines, [0.075]);
    }

    const terms = system
        ? [[`${lineCount} bets, each`, formatMoney(unitStake)]]
        : [["Total price", amounts.totalOdds.toFixed(2)], ...listBonusTotals(ticket, "Acca boost", formatMoney)];
    return [
        [left("touchbet", 0, LOGO), right(`Terminal ${generateDigits(random, 4)}`, 1, SMALL)],
        [left(`Your bet: ${name}`, 0, BOLD)],
        GAP,
        ...legs.map(buildLegFrame),
        GAP,
        ...totalLines([
            ...terms,
            ["Total stake", formatMoney(ticket.stake)],
            ["Estimated payout", formatMoney(maxReturn)],
        ]),
        QR_CODE,
        [centre(`Bet code ${generateDigits(random, 10)}, placed at ${generateIssueTime(random)}`, SMALL)],
    ];
}

/** The match and the market are on the left. The price and the selection are right-aligned beside them. */
export function buildSplitColumnLines(ticket, random) {
    const { legs, system, formatMoney } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const maxInlineLength = 42;

    function buildBetLines(bet) {
        const market = betText(bet, bet.marketText, { ...SMALL, until: 1 });
        const pick = right(bet.pickText, 1, { ...SMALL, ...BOLD, row: bet.row, part: "pick" });
        return formatBet(bet, " ").length > maxInlineLength ? [[market], [pick]] : [[market, pick]];
    }

    function buildLegLines(leg) {
        const tags = [
            leg.league,
            formatKickoff(leg, TIME_OF_DAY),
            isBuilder(leg) && "Bet Builder",
            leg.banker && "Banker",
        ];
        return [
            [left(tags.filter(Boolean).join(" | "), 0, { size: 0.78 })],
            [matchOf(leg, { text: formatTeams(leg, "-"), until: 0.85 }), priceOf(leg, BOLD)],
            ...leg.bets.flatMap(buildBetLines),
            RULE,
        ];
    }

    const betName = system ? `${getFoldName(system.k)}s ${system.k}/${system.n}` : name;
    return [
        [centre("VICTORY SPORTS", { ...LOGO, inverse: true })],
        [centre("BET CONFIRMED")],
        [left(betName, 0, BOLD), right(`${legs[0].date} ${generateIssueTime(random)}`, 1, SMALL)],
        RULE,
        ...legs.flatMap(buildLegLines),
        ...totalLines([
            [`Stake (${lineCount} x ${formatMoney(unitStake)})`, formatMoney(ticket.stake)],
            ...listBonusTotals(ticket, "Multiple Bonus", formatMoney),
        ]),
        buildTotalLine("Potential Winnings", formatMoney(maxReturn), DOUBLE_HEIGHT),
        BARCODE,
        [centre(`SN ${generateDigits(random, 14)}`, SMALL)],
    ];
}

/** An Irish terminal. The market follows the match on its line, and the selection is in upper case below. */
export function buildMarketSuffixLines(ticket, random) {
    const { legs, system } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);

    function buildLegLines(leg) {
        const [bet] = leg.bets;
        const marketName = isBuilder(leg) ? "Bet Builder" : bet.marketText;
        const match = matchOf(leg, { ...SMALL, text: `${formatTeams(leg, "v")}, ${marketName}`, bold: false });
        const betLines = isBuilder(leg)
            ? [
                  [{ ...match, until: 0.85 }, priceOf(leg, BOLD)],
                  ...leg.bets.map((condition) => [
                      betText(condition, formatBet(condition, ": ").toUpperCase(), { ...SMALL, ...BOLD, until: 1 }),
                  ]),
              ]
            : [[match], [betText(bet, bet.pickText.toUpperCase(), { ...BOLD, part: "pick" }), priceOf(leg, BOLD)]];
        const kickoff = `Starts ${leg.date} ${formatKickoff(leg, TIME_OF_DAY)}`;
        return [...betLines, [left(`${kickoff}${leg.banker ? " (Banker)" : ""}`, 0, { size: 0.78 })], GAP];
    }

    return [
        [centre("Shamrock Bet", LOGO)],
        [centre(`Cork ${generateDigits(random, 3)} - SSBT ${random.int(1, 5)} - ${generateIssueTime(random)}`, SMALL)],
        buildCharacterRule("="),
        ...legs.flatMap(buildLegLines),
        buildCharacterRule("="),
        [left(`Wager: ${system ? `${getFoldName(system.k)}s` : name}`, 0, BOLD), right(`No. of bets: ${lineCount}`)],
        ...totalLines([
            ...(system ? [["Stake per bet", formatEuros(unitStake)]] : []),
            ["Total cost", formatEuros(ticket.stake)],
            ...listBonusTotals(ticket, "Acca bonus", formatEuros),
            ["Total potential return", formatEuros(maxReturn)],
        ]),
        QR_CODE,
        [centre("Winnings must be claimed within 6 months", SMALL)],
    ];
}
