// Receipts from self-service terminals in UK and Irish betting shops.
import { DAY_AND_MONTH, TIME_OF_DAY, formatEuros, formatKickoff, getBetTerms, getFoldName } from "../british-terms.js";
import {
    BARCODE,
    BOLD,
    GAP,
    LOGO,
    QR_CODE,
    RULE,
    SMALL,
    betText,
    buildFrame,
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

/** An Irish terminal that prints the totals in a frame above the legs, and a long kickoff below each match. */
export function buildSummaryFirstLines(ticket, random) {
    const { legs, system, amounts } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const indent = 0.04;

    function buildLegLines(leg) {
        const kickoff = formatKickoff(leg, { dateStyle: "short", timeStyle: "short", hour12: true });
        return [
            [matchOf(leg, { text: `${formatTeams(leg, "-")}${leg.banker ? " [Banker]" : ""}` })],
            [left(`${leg.league} ${kickoff}`, indent, SMALL)],
            ...(isBuilder(leg) ? [[left("Same Game Multi", indent, BOLD), priceOf(leg, BOLD)]] : []),
            ...leg.bets.map((bet) => [
                betText(bet, formatBet(bet, " - "), { ...SMALL, at: indent, until: 0.85 }),
                ...(isBuilder(leg) ? [] : [priceOf(leg, BOLD)]),
            ]),
            GAP,
        ];
    }

    const terms = system
        ? [[`${getFoldName(system.k)}s (x${lineCount})`, `${formatEuros(unitStake)} each`]]
        : [
              ["Bet type", name],
              ["Total Odds", amounts.totalOdds.toFixed(2)],
              ...listBonusTotals(ticket, "Acca Boost", formatEuros),
          ];
    return [
        [left("DANNYDOLAN.", 0, LOGO)],
        [
            left(`Betslip ${generateDigits(random, 12)}`),
            right(`${legs[0].date} ${generateIssueTime(random)}`, 1, SMALL),
        ],
        GAP,
        buildFrame(
            totalLines([
                ...terms,
                ["Total Stake", formatEuros(ticket.stake)],
                ["Potential Return", formatEuros(maxReturn)],
            ]),
        ),
        GAP,
        [left(`Your selections (${legs.length})`)],
        RULE,
        ...legs.flatMap(buildLegLines),
        RULE,
        [centre("Scan to track or cash out your bet", SMALL)],
        QR_CODE,
    ];
}

/** Each field of a leg has its own line, with its label in a left column. */
export function buildFieldListLines(ticket, random) {
    const { legs, system, formatMoney } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const valueStyle = { at: 0.23, until: 1, size: 0.9, bold: false };
    const buildField = (label, ...spans) => [left(`${label}:`, 0, SMALL), ...spans];

    function buildLegLines(leg) {
        const [bet] = leg.bets;
        const price = priceOf(leg, BOLD);
        const betLines = isBuilder(leg)
            ? [
                  buildField("Market", left("Bet Builder", 0, valueStyle), price),
                  ...leg.bets.map((condition, index) =>
                      buildField(`Leg ${index + 1}`, betText(condition, formatBet(condition, " - "), valueStyle)),
                  ),
              ]
            : [
                  buildField("Market", betText(bet, bet.marketText, valueStyle)),
                  buildField(
                      "Selection",
                      betText(bet, bet.pickText, { ...valueStyle, ...BOLD, until: 0.84, part: "pick" }),
                      price,
                  ),
              ];
        const kickoff = left(`${leg.date} ${formatKickoff(leg, TIME_OF_DAY)}`, 0, valueStyle);
        return [
            buildField("Event", matchOf(leg, { ...valueStyle, text: formatTeams(leg, "v") })),
            buildField("Starts", kickoff, ...(leg.banker ? [right("BANKER", 1, BOLD)] : [])),
            ...betLines,
            RULE,
        ];
    }

    return [
        [centre("CORMAC BetStation", { size: 1.6, bold: true })],
        [centre(`Shop ${generateDigits(random, 4)} / Machine ${random.int(1, 6)} / ${generateIssueTime(random)}`)],
        BARCODE,
        GAP,
        buildFrame([[centre(system ? `SYSTEM ${system.k}/${system.n}` : name.toUpperCase(), BOLD)]]),
        GAP,
        ...legs.flatMap(buildLegLines),
        ...totalLines([
            ...(system
                ? [
                      ["Bets", String(lineCount)],
                      ["Unit Stake", formatMoney(unitStake)],
                  ]
                : []),
            ["Total Stake", formatMoney(ticket.stake)],
            ...listBonusTotals(ticket, "Bonus", formatMoney),
            ["Possible Winnings", formatMoney(maxReturn)],
        ]),
        [centre("Take this receipt to the counter to collect", SMALL)],
    ];
}

/** An Irish terminal: a competition path above each match, then the selection with its market in brackets below. */
export function buildCompetitionPathLines(ticket, random) {
    const { legs, system } = ticket;
    const { name, lineCount, unitStake, maxReturn } = getBetTerms(ticket);
    const betName = system ? `${lineCount} ${getFoldName(system.k)}s` : name.replace("-", " ");

    function buildLegLines(leg) {
        const price = priceOf(leg, { text: `(${leg.price})` });
        const matchText = `${leg.banker ? "Banker: " : ""}${formatTeams(leg, "vs.")}`;
        return [
            [
                left(`Soccer > ${leg.league}`, 0, SMALL),
                right(formatKickoff(leg, { ...DAY_AND_MONTH, ...TIME_OF_DAY }), 1, SMALL),
            ],
            [matchOf(leg, { text: matchText, bold: false })],
            ...(isBuilder(leg) ? [[left(`Bet Builder - ${leg.bets.length} selections`), price]] : []),
            ...leg.bets.flatMap((bet) => [
                [
                    betText(bet, bet.pickText, { ...BOLD, at: 0.04, until: 0.8, part: "pick" }),
                    ...(isBuilder(leg) ? [] : [price]),
                ],
                [betText(bet, `[${bet.marketText}]`, { ...SMALL, at: 0.04, until: 1 })],
            ]),
            RULE,
        ];
    }

    const totals = [
        ["Stake", formatEuros(ticket.stake)],
        ["Betting Tax", formatEuros(0)],
        ...listBonusTotals(ticket, "Acca Reward", formatEuros),
        ["Returns", formatEuros(maxReturn)],
    ];
    return [
        [centre("TierneySports", LOGO)],
        [centre(`Main St, Dundalk - Ticket ${generateDigits(random, 8)}`)],
        RULE,
        ...legs.flatMap(buildLegLines),
        [left(`${betName} @ ${formatEuros(unitStake)}`, 0, BOLD)],
        ...totals.map(([label, value]) => [right(label, 0.62), right(value, 1, BOLD)]),
        GAP,
        [centre(`Struck ${legs[0].date} at ${generateIssueTime(random)}. Bet sensibly`, SMALL)],
        BARCODE,
    ];
}
