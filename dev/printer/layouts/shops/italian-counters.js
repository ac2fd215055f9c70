// Receipts from the counters of Italian betting agencies.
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
import {
    COUNTRIES_BY_LEAGUE,
    PROGRAMME_CODE,
    formatDecimal,
    generateEventCode,
    getCountryCode,
    getTypeName,
} from "../italian-terms.js";

/** Event and competition codes precede the match. Upper case, with rules made of characters. */
export function buildCompetitionCodeLines(ticket, random) {
    const { legs, system, amounts } = ticket;
    const indent = 0.14;

    function buildLegLines(leg) {
        const matchText = `${getCountryCode(leg)}1  ${formatTeams(leg, "-").toUpperCase()}`;
        return [
            [left(generateEventCode(random)), matchOf(leg, { text: matchText, at: indent })],
            [left(`${leg.date} H ${leg.time}`, indent, SMALL), ...(leg.banker ? [right("FISSA", 1, SMALL)] : [])],
            ...(isBuilder(leg) ? [[left("BET BUILDER", indent), priceOf(leg)]] : []),
            ...leg.bets.map((bet) => [
                betText(bet, bet.marketText.toUpperCase(), { ...SMALL, at: indent, until: 0.63 }),
                betText(bet, bet.pickText.toUpperCase(), { ...SMALL, ...BOLD, at: 0.66, until: 0.87, part: "pick" }),
                ...(isBuilder(leg) ? [] : [priceOf(leg)]),
            ]),
            GAP,
        ];
    }

    const terms = system
        ? [
              [`SISTEMA ${system.k} SU ${system.n}`, `${system.combinationCount} COLONNE`],
              ["IMPORTO BASE", formatDecimal(system.unitStake)],
          ]
        : [["QUOTA COMPLESSIVA", formatDecimal(amounts.totalOdds)], ...listBonusTotals(ticket, "BONUS", formatDecimal)];
    return [
        [centre("STELLABET", LOGO)],
        [centre("SCOMMESSE SPORTIVE A QUOTA FISSA")],
        [
            left(`CONC. ${generateDigits(random, 4)} P.V. ${generateDigits(random, 5)}`),
            right(`PALINSESTO ${PROGRAMME_CODE}`),
        ],
        [centre(`SCOMMESSA ${getTypeName(ticket).toUpperCase()}`, BOLD)],
        buildCharacterRule("="),
        ...legs.flatMap(buildLegLines),
        buildCharacterRule("="),
        ...totalLines(terms),
        buildTotalLine("TOTALE IMPORTO SCOMMESSO", `€ ${formatDecimal(ticket.stake)}`, BOLD),
        buildTotalLine("IMPORTO PAGAMENTO", `€ ${formatDecimal(system?.maxReturn ?? amounts.payout)}`, BOLD),
        BARCODE,
        [
            centre(
                `${legs[0].date} ${generateIssueTime(random)} TERM. 0${random.int(1, 9)} OP. ${random.int(10, 40)}`,
                SMALL,
            ),
        ],
    ];
}

/** The market shares a line with the pick and price only when they fit. Totals are in double height. */
export function buildTallTotalLines(ticket, random) {
    const { legs, system, amounts, formatMoney } = ticket;
    const maxInlineLength = 30;

    function buildBetLines(leg) {
        const [bet] = leg.bets;
        const market = betText(bet, bet.marketText, { until: 1 });
        const outcome = [right(bet.pickText, 0.83, { ...BOLD, row: bet.row, part: "pick" }), priceOf(leg, BOLD)];
        return formatBet(bet, " ").length > maxInlineLength ? [[market], outcome] : [[market, ...outcome]];
    }

    const buildBuilderLines = (leg) => [
        [left(`MY COMBO (${leg.bets.length} esiti)`), priceOf(leg, BOLD)],
        ...leg.bets.map((bet) => [betText(bet, formatBet(bet, ": "), { ...SMALL, at: 0.04, until: 1 })]),
    ];
    const buildLegLines = (leg) => [
        [
            left(`${getCountryCode(leg)} ${leg.league}`, 0, SMALL),
            right(`P.${PROGRAMME_CODE} A.${generateEventCode(random)}  ${leg.date.slice(0, 5)} ${leg.time}`, 1, SMALL),
        ],
        [matchOf(leg, { text: `${leg.banker ? "(F) " : ""}${formatTeams(leg, "-")}` })],
        ...(isBuilder(leg) ? buildBuilderLines(leg) : buildBetLines(leg)),
        RULE,
    ];

    const terms = system
        ? [
              [
                  `Sistema ${system.k}/${system.n}`,
                  `${formatMoney(system.unitStake)} x ${system.combinationCount} comb.`,
              ],
              ["Vincita minima", formatMoney(system.minReturn)],
          ]
        : [
              ["Quota totale", formatDecimal(amounts.totalOdds)],
              ...listBonusTotals(ticket, "Bonus multipla", formatMoney),
          ];
    return [
        [centre("Puntomatch", LOGO)],
        [left(`Ricevitoria MI${generateDigits(random, 4)}`), right(getTypeName(ticket), 1, BOLD)],
        [left(`Codice biglietto DF07EB010A${generateDigits(random, 10)}`, 0, SMALL)],
        RULE,
        ...legs.flatMap(buildLegLines),
        ...totalLines(terms),
        buildTotalLine("IMPORTO GIOCATA", formatMoney(ticket.stake), DOUBLE_HEIGHT),
        buildTotalLine("VINCITA POTENZIALE", formatMoney(system?.maxReturn ?? amounts.payout), DOUBLE_HEIGHT),
        QR_CODE,
        [centre(`Venduto il ${legs[0].date} ore ${generateIssueTime(random)}`, SMALL)],
    ];
}

/** The header, each leg and the totals have a frame. Unlabelled codes are below the match. */
export function buildFramedLegLines(ticket, random) {
    const { legs, system, amounts, formatMoney } = ticket;

    function buildLegFrame(leg) {
        const details = `${PROGRAMME_CODE}-${generateEventCode(random)} Calcio ${COUNTRIES_BY_LEAGUE[leg.league]} ${leg.league}`;
        return buildFrame([
            [
                matchOf(leg, { text: formatTeams(leg, "-"), until: 0.76 }),
                right(`${leg.date.slice(0, 5)} ${leg.time}`, 1, SMALL),
            ],
            [left(details, 0, { size: 0.8 }), ...(leg.banker ? [right("[F]", 1, BOLD)] : [])],
            ...leg.bets.map((bet) => [
                betText(bet, bet.marketText, { until: 0.56 }),
                betText(bet, bet.pickText, { at: 0.6, until: 0.86, part: "pick" }),
                ...(isBuilder(leg) ? [] : [priceOf(leg, BOLD)]),
            ]),
            ...(isBuilder(leg) ? [[right("Bet Builder", 0.84, BOLD), priceOf(leg, BOLD)]] : []),
        ]);
    }

    const stakeTotal = ["Importo scommesso:", formatMoney(ticket.stake)];
    const totals = system
        ? [
              [`Doppie (${system.k}/${system.n}):`, `${system.combinationCount} x ${formatMoney(system.unitStake)}`],
              stakeTotal,
              ["Vincita min/max:", `${formatMoney(system.minReturn)} / ${formatMoney(system.maxReturn)}`],
          ]
        : [stakeTotal, ["Bonus:", formatMoney(amounts.bonus)], ["Possibile vincita:", formatMoney(amounts.payout)]];
    return [
        [centre("OROBET", LOGO)],
        buildFrame([
            [
                left(`CC: ${generateDigits(random, 5)}`),
                left(`PV: ${generateDigits(random, 5)}`, 0.38),
                right(`TM: ${random.int(1, 9)}`),
            ],
            [left(`IB: DF07EB${generateDigits(random, 14)}`), right(getTypeName(ticket).toUpperCase(), 1, BOLD)],
        ]),
        GAP,
        ...legs.map(buildLegFrame),
        GAP,
        buildFrame(totalLines(totals)),
        [centre(`Data emissione ${legs[0].date} ${generateIssueTime(random)}`, SMALL)],
        BARCODE,
        [centre("Verifica le probabilità di vincita in agenzia", SMALL)],
    ];
}
