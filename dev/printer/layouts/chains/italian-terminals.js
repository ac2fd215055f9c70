// Receipts from Italian betting terminals.
import {
    COUNTRIES_BY_LEAGUE,
    PROGRAMME_CODE,
    formatDecimal,
    generateEventCode,
    getTypeName,
} from "../italian-terms.js";
import {
    BARCODE,
    BOLD,
    GAP,
    LOGO,
    QR_CODE,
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

/** A 58 mm roll with few characters a line, so that long matches and markets wrap. */
export function buildNarrowRollLines(ticket, random) {
    const { legs, system, amounts, formatMoney } = ticket;
    const large = { size: 1.2 };

    function buildLegLines(leg) {
        const selectionLines = leg.bets.map((bet) => [
            betText(bet, `${isBuilder(leg) ? "* " : ""}${formatBet(bet, ": ")}`, { ...large, until: 1 }),
        ]);
        return [
            [matchOf(leg, { ...large, text: `${formatTeams(leg, "-")}${leg.banker ? " (F)" : ""}` })],
            ...(isBuilder(leg) ? [[left("Bet Builder", 0, large)]] : []),
            ...selectionLines,
            [left(`${leg.date} ${leg.time}`), priceOf(leg, { ...large, ...BOLD, text: `Quota ${leg.price}` })],
            RULE,
        ];
    }

    const terms = system
        ? [[`Sistema ${system.k}/${system.n}`, `${system.combinationCount} x ${formatMoney(system.unitStake)}`]]
        : [["Quota tot", formatDecimal(amounts.totalOdds)], ...listBonusTotals(ticket, "Bonus", formatMoney)];
    const totals = [
        ...terms,
        ["Puntata tot", formatMoney(ticket.stake)],
        ["Vincita pot", formatMoney(system?.maxReturn ?? amounts.payout)],
    ];
    return [
        [centre("Minibet", LOGO)],
        [centre(`${getTypeName(ticket)} #${generateDigits(random, 7)}`, large)],
        [centre(`POS ${generateDigits(random, 6)} - ${generateIssueTime(random)}`)],
        RULE,
        ...legs.flatMap(buildLegLines),
        ...totals.map(([label, value]) => buildTotalLine(label, value, large)),
        BARCODE,
    ];
}

/** A summary precedes the legs. Each leg has its market and its pick on lines of their own. */
export function buildHeadedSectionLines(ticket, random) {
    const { legs, system, amounts, formatMoney } = ticket;
    const buildHeading = (text) => [centre(text, { ...BOLD, inverse: true })];

    function buildLegLines(leg) {
        const [bet] = leg.bets;
        const betLines = isBuilder(leg)
            ? [
                  [left(`Bet Builder: ${leg.bets.length} selezioni`, 0, BOLD), priceOf(leg, BOLD)],
                  ...leg.bets.map((condition) => [
                      betText(condition, formatBet(condition, " - "), { ...SMALL, at: 0.04, until: 1 }),
                  ]),
              ]
            : [
                  [betText(bet, bet.marketText), priceOf(leg, BOLD)],
                  [betText(bet, bet.pickText, { ...BOLD, at: 0.04, part: "pick" })],
              ];
        return [
            [left(`${leg.date} ${leg.time} ${leg.league} (${COUNTRIES_BY_LEAGUE[leg.league]})`, 0, SMALL)],
            [
                matchOf(leg, { text: formatTeams(leg, "-"), until: 0.86 }),
                ...(leg.banker ? [right("Fissa", 1, SMALL)] : []),
            ],
            ...betLines,
            RULE,
        ];
    }

    const terms = system
        ? [
              ["Sistema", `${system.k} su ${system.n}`],
              ["Combinazioni giocate", String(system.combinationCount)],
          ]
        : [
              ["Tipo di scommessa", getTypeName(ticket)],
              ["Quota totale", formatDecimal(amounts.totalOdds)],
              ...listBonusTotals(ticket, "Bonus", formatMoney),
          ];
    return [
        [left("totemsport", 0, LOGO), right(`Totem ${random.int(1, 6)}`, 1, SMALL)],
        buildHeading("RIEPILOGO"),
        GAP,
        ...totalLines([
            ...terms,
            ["Importo della giocata", formatMoney(ticket.stake)],
            ["Vincita potenziale", formatMoney(system?.maxReturn ?? amounts.payout)],
        ]),
        GAP,
        buildHeading("DETTAGLIO EVENTI"),
        GAP,
        ...legs.flatMap(buildLegLines),
        [centre(`Ticket ${generateDigits(random, 12)} delle ${generateIssueTime(random)}`, SMALL)],
        QR_CODE,
    ];
}

/** Every leg repeats the column labels above its market, pick and price. */
export function buildLabelRowLines(ticket, random) {
    const { legs, system, amounts } = ticket;
    const formatAmount = (amount) => `${formatDecimal(amount)} EUR`;
    const labelStyle = { size: 0.75 };
    const pickStart = 0.58;

    const buildLegLines = (leg) => [
        [
            matchOf(leg, { text: `${generateEventCode(random)} - ${formatTeams(leg, "vs")}`, until: 0.86 }),
            right(leg.time, 1, SMALL),
        ],
        [left("Scommessa", 0, labelStyle), left("Esito", pickStart, labelStyle), right("Quota", 1, labelStyle)],
        ...(isBuilder(leg) ? [[left("Bet Builder"), priceOf(leg, BOLD)]] : []),
        ...leg.bets.map((bet) => [
            betText(bet, bet.marketText, { ...SMALL, until: 0.55 }),
            betText(bet, bet.pickText, { ...SMALL, ...BOLD, at: pickStart, until: 0.86, part: "pick" }),
            ...(isBuilder(leg) ? [] : [priceOf(leg, BOLD)]),
        ]),
        ...(leg.banker ? [[left("[Fissa]", 0, SMALL)]] : []),
        buildCharacterRule("-"),
    ];

    const terms = system
        ? [[`${system.k} su ${system.n}:`, `${system.combinationCount} comb. x ${formatAmount(system.unitStake)}`]]
        : [["Quota totale:", formatDecimal(amounts.totalOdds)], ...listBonusTotals(ticket, "Bonus:", formatAmount)];
    return [
        [centre("PLAYCORNER", LOGO)],
        [left(`Data giocata: ${legs[0].date} ${generateIssueTime(random)}`, 0, SMALL)],
        [left(`Palinsesto: ${PROGRAMME_CODE}`, 0, SMALL), right(`Modalità: ${getTypeName(ticket)}`, 1, SMALL)],
        buildCharacterRule("-"),
        ...legs.flatMap(buildLegLines),
        ...totalLines([
            ...terms,
            ["Totale importo:", formatAmount(ticket.stake)],
            ["Totale vincita:", formatAmount(system?.maxReturn ?? amounts.payout)],
        ]),
        BARCODE,
        [centre(`Codice di controllo ${generateDigits(random, 4)}-${generateDigits(random, 4)}`, SMALL)],
    ];
}
