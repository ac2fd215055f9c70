// Receipts from the counters of UK and Irish betting shops.
import { TIME_OF_DAY, formatEuros, formatKickoff, getBetTerms, getFoldName } from "../british-terms.js";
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

/** A heading marks each change of kickoff. The price is level with the match, and the selection is below. */
export function buildKickoffHeadingLines(ticket, random) {
    const { legs, system, formatMoney } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const indented = { at: 0.04, until: 1 };

    function buildLegLines(leg, index) {
        const heading = `${formatKickoff(leg, { weekday: "long", ...TIME_OF_DAY })} kick-off`;
        const matchText = `${formatTeams(leg, "v")}${leg.banker ? " (banker)" : ""}`;
        return [
            ...(leg.kickoff === legs[index - 1]?.kickoff ? [] : [[left(heading, 0, SMALL)]]),
            [matchOf(leg, { text: matchText, until: 0.85 }), priceOf(leg, BOLD)],
            ...(isBuilder(leg) ? [[left("Bet Builder:", indented.at)]] : []),
            ...leg.bets.map((bet) => [betText(bet, formatBet(bet, ": "), indented)]),
            GAP,
        ];
    }

    return [
        [centre("A. R. Dennison", LOGO)],
        [centre(`Turf Accountants, ${random.int(2, 90)} Market Place, Hull`, SMALL)],
        [left(`Bet ${generateDigits(random, 6)}`), right(`${legs[0].date} ${generateIssueTime(random)}`)],
        RULE,
        ...legs.flatMap(buildLegLines),
        RULE,
        [centre(system ? `${name}, ${lineCount} x ${formatMoney(unitStake)}` : `Win ${name}`, BOLD)],
        ...totalLines([
            ["Stake paid", formatMoney(ticket.stake)],
            ...listBonusTotals(ticket, "Acca bonus", formatMoney),
            ["Return if all win", formatMoney(maxReturn)],
        ]),
        BARCODE,
        [centre("Extra time and penalties do not count", SMALL)],
    ];
}

/** An Irish docket: the match with its competition, the market, then dots from the selection to its price. */
export function buildDottedPriceLines(ticket, random) {
    const { legs, system } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const dotted = { ...BOLD, leaderEnd: 0.85 };

    function buildLegLines(leg) {
        const [bet] = leg.bets;
        const betLines = isBuilder(leg)
            ? [
                  ...leg.bets.map((condition) => [
                      betText(condition, `• ${formatBet(condition, ": ")}`, { ...SMALL, until: 1 }),
                  ]),
                  [left("Bet Builder", 0, dotted), priceOf(leg, BOLD)],
              ]
            : [
                  [betText(bet, bet.marketText, { ...SMALL, until: 1 })],
                  [betText(bet, bet.pickText, { ...dotted, part: "pick" }), priceOf(leg, BOLD)],
              ];
        return [
            [matchOf(leg, { text: `${formatTeams(leg, "v")} (${leg.league})`, size: 0.9, bold: false })],
            ...betLines,
            ...(leg.banker ? [[right("Banker", 1, SMALL)]] : []),
            GAP,
        ];
    }

    const totals = [
        [system ? `${getFoldName(system.k)}s, ${lineCount} lines at` : name, formatEuros(unitStake)],
        ["Total Stake", formatEuros(ticket.stake)],
        ...listBonusTotals(ticket, "Bonus", formatEuros),
        ["Possible Return", formatEuros(maxReturn)],
    ];
    return [
        [centre("HACKETTY", LOGO)],
        [centre("SOCCER DOCKET", BOLD)],
        [centre(`${formatKickoff(legs[0], { dateStyle: "long" })}, ${generateIssueTime(random)}`, SMALL)],
        buildCharacterRule("*"),
        ...legs.flatMap(buildLegLines),
        buildCharacterRule("*"),
        ...totals.map(([label, value]) => [left(label, 0, { leaderEnd: 0.66 }), right(value, 1, BOLD)]),
        BARCODE,
        [centre(`Limerick ${generateDigits(random, 2)} / ${generateDigits(random, 8)}`, SMALL)],
    ];
}

/** A till receipt whose one item is the bet. The legs are its indented description, and the card payment follows. */
export function buildTillItemLines(ticket, random) {
    const { legs, system, stake, formatMoney } = ticket;
    const { name, lineCount, maxReturn } = getBetTerms(ticket);
    const description = { ...SMALL, at: 0.1, until: 1, bold: false };

    function buildLegLines(leg) {
        const [bet] = leg.bets;
        const selection = isBuilder(leg) ? "Bet Builder" : bet.pickText;
        const details = leg.bets.map((condition) => [
            betText(condition, isBuilder(leg) ? `- ${formatBet(condition, ": ")}` : condition.marketText, description),
        ]);
        return [
            [matchOf(leg, { ...description, text: `${formatTeams(leg, "v")}${leg.banker ? " - Banker" : ""}` })],
            [betText(bet, `${selection} @ ${leg.price}`, { ...description, ...BOLD, size: 1, part: "odds" })],
            ...details,
            GAP,
        ];
    }

    const itemName = `FOOTBALL ${system ? `${getFoldName(system.k)}s` : name}`.toUpperCase();
    return [
        [centre("PENNINE RACING", { size: 1.6, bold: true })],
        [centre(`VAT No. ${generateDigits(random, 9)}`, SMALL)],
        [left("QTY", 0, SMALL), left("ITEM", description.at, SMALL), right("AMOUNT", 1, SMALL)],
        RULE,
        [left(String(lineCount)), left(itemName, description.at, BOLD), right(formatMoney(stake))],
        GAP,
        ...legs.flatMap(buildLegLines),
        RULE,
        buildTotalLine("TOTAL STAKE", formatMoney(stake), DOUBLE_HEIGHT),
        buildTotalLine(`Card ****${generateDigits(random, 4)}`, formatMoney(stake)),
        RULE,
        ...totalLines([...listBonusTotals(ticket, "Bonus", formatMoney), ["Max Returns", formatMoney(maxReturn)]]),
        BARCODE,
        [centre(`Till ${random.int(1, 3)} ${legs[0].date} ${generateIssueTime(random)}`, SMALL)],
    ];
}
