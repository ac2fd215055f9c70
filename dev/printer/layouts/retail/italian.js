// Receipts of Italian betting agencies.
import { ODDS_FORMATS } from "../../odds.js";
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

const SMALLER = { size: 0.75 };
const MAX_TEAM_NAME_LENGTH = 13;
const formatDecimal = ODDS_FORMATS.comma.write;

/** League headings group the legs. The footer has no total odds. */
export function buildLeagueGroupLines(ticket, random) {
    const { legs, system, amounts, formatMoney } = ticket;
    const programmeCode = random.int(37011, 37029);

    function buildLegLines(leg, index) {
        const heading = [left(`CALCIO / ${leg.league.toUpperCase()}`, 0, { bold: true })];
        const matchText = `${leg.home} - ${leg.away}${leg.banker ? " (Fissa)" : ""}`;
        const betLines = leg.bets.map((bet) => [
            betText(bet, bet.marketText, { at: 0.03, until: 0.58 }),
            betText(bet, bet.pickText, { at: 0.61, until: 0.87, bold: true, part: "pick" }),
            ...(isBuilder(leg) ? [] : [priceOf(leg)]),
        ]);
        return [
            ...(leg.league === legs[index - 1]?.league ? [] : [GAP, heading]),
            [
                left(`${leg.date} ore ${leg.time}`, 0, SMALL),
                right(`${programmeCode}/${random.int(100, 9999)}`, 1, SMALL),
            ],
            [matchOf(leg, { text: matchText, bold: false })],
            ...betLines,
            ...(isBuilder(leg) ? [[left("Quota Bet Builder", 0.03), priceOf(leg)]] : []),
        ];
    }

    const stakeTotal = ["IMPORTO SCOMMESSO", formatMoney(ticket.stake)];
    const totals = system
        ? [
              [`SISTEMA ${system.k} su ${system.n}`, `${system.combinationCount} x ${formatMoney(system.unitStake)}`],
              stakeTotal,
              ["VINCITA MINIMA", formatMoney(system.minReturn)],
              ["VINCITA MASSIMA", formatMoney(system.maxReturn)],
          ]
        : [stakeTotal, ["IMPORTO BONUS", formatMoney(amounts.bonus)], ["VINCITA TOTALE", formatMoney(amounts.payout)]];
    return [
        [centre("AUREABET", { size: 1.9, bold: true })],
        [left(`CC-${generateDigits(random, 5)}`), right("NC-Aurea Giochi SpA")],
        [left(`PV-${generateDigits(random, 5)}`), right(`TM-${random.int(1, 9)}`)],
        [left(`IB-DF07EB${generateDigits(random, 14)}`)],
        RULE,
        [centre(`QUOTA FISSA - ${ticket.words[ticket.type].toUpperCase()}`, { bold: true })],
        ...legs.flatMap(buildLegLines),
        RULE,
        ...totalLines(totals),
        RULE,
        [centre("Il gioco può causare dipendenza patologica", SMALL)],
        [centre(`Emesso il ${legs[0].date} alle 11:${random.int(10, 59)}:${random.int(10, 59)}`, SMALL)],
        BARCODE,
    ];
}

/** A two-line table in upper case, with code columns and team names truncated to the column width. */
export function buildCodeColumnLines(ticket, random) {
    const { legs, system, amounts } = ticket;
    const programmeCode = String(random.int(37011, 37029));
    const truncateName = (name) => name.toUpperCase().slice(0, MAX_TEAM_NAME_LENGTH).trim();

    function buildLegLines(leg) {
        const matchText = `${truncateName(leg.home)} - ${truncateName(leg.away)}`;
        const price = priceOf(leg, SMALL);
        return [
            [
                left(programmeCode, 0, SMALLER),
                right(String(random.int(100, 9999)), 0.2, SMALLER),
                matchOf(leg, { ...SMALL, text: matchText, at: 0.23 }),
                ...(leg.banker ? [right("F", 1, SMALL)] : []),
            ],
            ...(isBuilder(leg) ? [[left("MY COMBO", 0.23, SMALL), price]] : []),
            ...leg.bets.map((bet, index) => [
                ...(index === 0 ? [left(`${leg.date.slice(0, 5)} ${leg.time}`, 0, SMALLER)] : []),
                betText(bet, bet.marketText.toUpperCase(), { ...SMALL, at: 0.23, until: 0.64 }),
                betText(bet, bet.pickText.toUpperCase(), { ...SMALL, at: 0.67, until: 0.89, part: "pick" }),
                ...(isBuilder(leg) ? [] : [price]),
            ]),
            GAP,
        ];
    }

    const terms = system
        ? [
              [`COMBINAZIONI ${system.k}/${system.n}`, String(system.combinationCount)],
              ["IMPORTO PER COMB. EURO", formatDecimal(system.unitStake)],
          ]
        : [
              ["QUOTA TOT.", formatDecimal(amounts.totalOdds)],
              ...(amounts.bonus ? [["BONUS EURO", formatDecimal(amounts.bonus)]] : []),
          ];
    const large = { size: 1.25, bold: true };
    return [
        [centre("SCOMMESSE DUOMO", { size: 1.5, bold: true })],
        [centre(`Via Garibaldi ${random.int(1, 99)} - Conc. n. ${generateDigits(random, 5)}`, SMALL)],
        [left(`${legs[0].date} 12:${random.int(10, 59)}`), right(ticket.words[ticket.type].toUpperCase())],
        RULE,
        [left("PAL.", 0, SMALL), right("AVV.", 0.2, SMALL), left("AVVENIMENTO", 0.23, SMALL)],
        [left("DATA", 0, SMALL), left("SCOMMESSA", 0.23, SMALL), left("ESITO", 0.67, SMALL), right("QUOTA", 1, SMALL)],
        RULE,
        ...legs.flatMap(buildLegLines),
        RULE,
        ...totalLines([["N. AVVENIMENTI", String(legs.length)], ...terms]),
        [left("IMPORTO EURO", 0, large), right(formatDecimal(ticket.stake), 1, large)],
        [left("VINCITA MAX EURO", 0, large), right(formatDecimal(system?.maxReturn ?? amounts.payout), 1, large)],
        BARCODE,
        [centre(generateDigits(random, 20), SMALL)],
    ];
}

/** One ruled block per leg, with a centred match above the market, and the pick and price below it. */
export function buildCenteredLines(ticket, random) {
    const { legs, system, amounts } = ticket;
    const formatEuros = (amount) => `€ ${formatDecimal(amount)}`;

    function buildLegLines(leg) {
        const [bet] = leg.bets;
        const price = priceOf(leg, { bold: true });
        const betLines = isBuilder(leg)
            ? [
                  ...leg.bets.map((part) => [betText(part, `- ${part.marketText}: ${part.pickText}`, { until: 1 })]),
                  [left("My Combo", 0, { bold: true, leaderEnd: 0.85 }), price],
              ]
            : [
                  [betText(bet, bet.marketText, { until: 1 })],
                  [betText(bet, bet.pickText, { bold: true, part: "pick", leaderEnd: 0.85 }), price],
              ];
        return [
            [centre(leg.match, { row: leg.row, bold: true, size: 1.1 })],
            [centre(`${leg.league} | ${leg.date} ${leg.time} | Avv. ${random.int(100, 9999)}`, { size: 0.8 })],
            ...betLines,
            RULE,
        ];
    }

    const stakeTotal = ["Importo giocato", formatEuros(ticket.stake)];
    const totals = system
        ? [
              [`Sistema ${system.k}/${system.n} (${system.combinationCount} comb.)`, formatEuros(system.unitStake)],
              stakeTotal,
              ["Vin. Min.", formatEuros(system.minReturn)],
              ["Vin. Max.", formatEuros(system.maxReturn)],
          ]
        : [
              ["Quota", formatDecimal(amounts.totalOdds)],
              stakeTotal,
              ...(amounts.bonus ? [["Bonus multipla", formatEuros(amounts.bonus)]] : []),
              ["Vincita Pot.", formatEuros(amounts.payout)],
          ];
    return [
        [centre("Giocaitalia", { size: 2, bold: true })],
        [centre("Ricevuta di partecipazione")],
        GAP,
        [centre(ticket.words[ticket.type].toUpperCase(), { bold: true, inverse: true, size: 1.15 })],
        GAP,
        ...legs.flatMap(buildLegLines),
        ...totalLines(totals),
        BARCODE,
        [centre(`Giocata del ${legs[0].date} 09:${random.int(10, 59)} - Ric. ${generateDigits(random, 6)}`, SMALL)],
        [centre("Conservare la ricevuta per la riscossione", SMALL)],
    ];
}
