// Receipts from the counters of Italian betting agencies.
import { PROGRAMME_CODE, formatDecimal, generateEventCode, getCountryCode, getTypeName } from "../italian-terms.js";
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

/** A numbered heading with the codes opens each leg. The competition and kickoff are below the match. */
export function buildEventHeadingLines(ticket, random) {
    const { legs, system, amounts, formatMoney } = ticket;

    const buildLegLines = (leg, index) => [
        [
            left(`EVENTO ${index + 1}${leg.banker ? " - FISSA" : ""}`, 0, { ...SMALL, ...BOLD }),
            right(`Pal: ${PROGRAMME_CODE} Avv: ${generateEventCode(random)}`, 1, SMALL),
        ],
        [matchOf(leg, { text: formatTeams(leg, "-").toUpperCase() })],
        [left(`Calcio ${leg.league} del ${leg.date} ore ${leg.time}`, 0, SMALL)],
        ...leg.bets.map((bet) => [
            betText(bet, bet.marketText.toUpperCase(), { ...SMALL, until: 0.6 }),
            betText(bet, bet.pickText.toUpperCase(), { ...SMALL, ...BOLD, at: 0.63, until: 0.87, part: "pick" }),
            ...(isBuilder(leg) ? [] : [priceOf(leg, BOLD)]),
        ]),
        ...(isBuilder(leg) ? [[left(`BET BUILDER ${leg.bets.length} ESITI`), priceOf(leg, BOLD)]] : []),
        RULE,
    ];

    const terms = system
        ? [
              [`Sistema ${system.k} su ${system.n}`, `N. comb. ${system.combinationCount}`],
              ["Importo a combinazione", formatMoney(system.unitStake)],
          ]
        : [["Quota totale", formatDecimal(amounts.totalOdds)], ...listBonusTotals(ticket, "Bonus", formatMoney)];
    return [
        [centre("AZZURRABET", LOGO)],
        [centre(`Agenzia di Via Mazzini ${random.int(2, 120)} - Salerno`, SMALL)],
        [centre(`BIGLIETTO ${generateDigits(random, 6)} - ${getTypeName(ticket).toUpperCase()}`, BOLD)],
        RULE,
        ...legs.flatMap(buildLegLines),
        ...totalLines(terms),
        buildTotalLine("TOTALE SCOMMESSO", formatMoney(ticket.stake), BOLD),
        buildTotalLine("VINCITA PREVISTA", formatMoney(system?.maxReturn ?? amounts.payout), DOUBLE_HEIGHT),
        BARCODE,
        [centre(`Registrata il ${legs[0].date} alle ore ${generateIssueTime(random)}`, SMALL)],
    ];
}

/** The pick and the price are level with the match. The market and the event's details are below. */
export function buildPickBesideMatchLines(ticket, random) {
    const { legs, system, amounts } = ticket;
    const formatAmount = (amount) => `€ ${formatDecimal(amount)}`;
    const eventColumn = { ...SMALL, until: 0.62 };
    const pickColumn = { ...SMALL, ...BOLD, at: 0.65, until: 0.87 };

    function buildLegLines(leg) {
        const match = matchOf(leg, { ...eventColumn, text: formatTeams(leg, "-") });
        const betLines = leg.bets.map((bet) => [
            betText(bet, bet.marketText, eventColumn),
            betText(bet, bet.pickText, { ...pickColumn, part: "pick" }),
        ]);
        const [[market, pick]] = betLines;
        const details = `${getCountryCode(leg)} ${generateEventCode(random)} - ${leg.date} ${leg.time}`;
        return [
            ...(isBuilder(leg)
                ? [[match, left("MyCombo", 0, pickColumn), priceOf(leg)], ...betLines]
                : [[match, pick, priceOf(leg)], [market]]),
            [left(`${details}${leg.banker ? " - FISSA" : ""}`, 0, { size: 0.78 })],
            GAP,
        ];
    }

    const totals = system
        ? [
              [`Doppie x${system.combinationCount}`, formatAmount(system.unitStake)],
              ["Importo totale", formatAmount(ticket.stake)],
              ["Vincita potenziale min", formatAmount(system.minReturn)],
              ["Vincita potenziale max", formatAmount(system.maxReturn)],
          ]
        : [
              ["Importo", formatAmount(ticket.stake)],
              ...listBonusTotals(ticket, "Bonus multipla", formatAmount),
              ["Vincita potenziale", formatAmount(amounts.payout)],
          ];
    return [
        [centre("goalpoint", { ...LOGO, inverse: true })],
        [left(`PDV ${generateDigits(random, 5)} Op. ${random.int(1, 9)}`), right(getTypeName(ticket), 1, BOLD)],
        buildCharacterRule("="),
        [left("Avvenimento", 0, SMALL), left("Segno", pickColumn.at, SMALL), right("Quota", 1, SMALL)],
        buildCharacterRule("="),
        ...legs.flatMap(buildLegLines),
        buildFrame(totalLines(totals)),
        QR_CODE,
        [centre(`DF07EB${generateDigits(random, 14)} ${legs[0].date} ${generateIssueTime(random)}`, SMALL)],
    ];
}

/** Upper case, with a letter for each leg. The event code follows the match. */
export function buildLetteredLegLines(ticket, random) {
    const { legs, system, amounts } = ticket;
    const indent = 0.07;

    function buildLegLines(leg, index) {
        const bullet = isBuilder(leg) ? "- " : "";
        const selections = leg.bets.map((bet) =>
            betText(bet, bullet + formatBet(bet, " : ").toUpperCase(), { ...SMALL, at: indent, until: 0.85 }),
        );
        const [firstSpan, ...otherSpans] = isBuilder(leg) ? [left("MY COMBO", indent), ...selections] : selections;
        const matchText = `${formatTeams(leg, "-").toUpperCase()} (${generateEventCode(random)})`;
        return [
            [left(`${"ABCDEFGHIJKL"[index]}.`, 0, BOLD), matchOf(leg, { text: matchText, at: indent })],
            [
                left(`${leg.league.toUpperCase()} ${leg.date.slice(0, 5)} ORE ${leg.time}`, indent, SMALL),
                ...(leg.banker ? [right("FISSO", 1, BOLD)] : []),
            ],
            [firstSpan, priceOf(leg, BOLD)],
            ...otherSpans.map((span) => [span]),
            GAP,
        ];
    }

    const terms = system
        ? [
              [`SVILUPPO ${system.k} SU ${system.n}`, `${system.combinationCount} COL.`],
              ["EURO PER COLONNA", formatDecimal(system.unitStake)],
          ]
        : [["QUOTA TOT.", formatDecimal(amounts.totalOdds)], ...listBonusTotals(ticket, "BONUS €", formatDecimal)];
    return [
        [centre("RICEVITORIA DEL CORSO", DOUBLE_HEIGHT)],
        [centre(`CONCESSIONARIO TRIS SRL - GAD ${generateDigits(random, 5)}`, SMALL)],
        [left(`${legs[0].date} ${generateIssueTime(random)}`), right(`SCONTRINO ${generateDigits(random, 4)}`)],
        buildCharacterRule("-"),
        ...legs.flatMap(buildLegLines),
        buildCharacterRule("-"),
        ...totalLines([
            ["TIPO GIOCATA", getTypeName(ticket).toUpperCase()],
            ...terms,
            ["IMPORTO €", formatDecimal(ticket.stake)],
            ["VINCITA MAX €", formatDecimal(system?.maxReturn ?? amounts.payout)],
        ]),
        BARCODE,
        [centre("CONTROLLARE SUBITO LA GIOCATA", SMALL)],
    ];
}
