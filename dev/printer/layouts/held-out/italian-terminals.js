// Receipts from self-service terminals in Italian betting agencies.
import { COUNTRIES_BY_LEAGUE, PROGRAMME_CODE, getCountryCode } from "../italian-terms.js";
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
    formatTeams,
    left,
    matchOf,
    priceOf,
    right,
} from "../parts.js";
import {
    BAR_END,
    BAR_START,
    FINE_PRINT,
    SMALL_BOLD,
    buildBetLines,
    buildBetSpan,
    buildMarketSpan,
    buildMatchSpan,
    buildPickSpan,
} from "./receipt.js";

export const ITALIAN_TERMINALS = {
    // An inverse bar holds the pick and the price, below the match and the market.
    pickBars: {
        buildHeader: ({ typeName, issuedAt }) => [
            [centre("playself", LOGO)],
            buildTotalLine(typeName, issuedAt, SMALL),
            RULE,
        ],
        buildLeg: (leg) => [
            [buildMatchSpan(leg, "-", { ...SMALL, until: 0.76 }), right(`${leg.shortDate} ${leg.time}`, 1, FINE_PRINT)],
            ...(leg.isBuilder
                ? leg.bets.map((bet) => [buildBetSpan(bet, ": ", { until: 1 })])
                : [[buildMarketSpan(leg.bet), leg.banker && right("Fissa", 1, SMALL)]]),
            [
                leg.isBuilder ? left("Bet Builder", 0, BAR_START) : buildPickSpan(leg.bet, BAR_START),
                priceOf(leg, BAR_END),
            ],
            GAP,
        ],
        buildFooter: ({ system, lineCount, unitStake, totalOdds, stake, bonus, maxReturn, serialNumber }) => [
            system
                ? buildTotalLine(`${system.k}/${system.n}`, `${lineCount} x ${unitStake} €`)
                : buildTotalLine("Quota", totalOdds),
            buildTotalLine("Importo puntato", `${stake} €`),
            bonus && buildTotalLine("Bonus", `${bonus} €`),
            buildTotalLine("Vincita potenziale", `${maxReturn} €`, BOLD),
            QR_CODE,
            [centre(`Codice ticket ${serialNumber}`, SMALL)],
        ],
    },
    // The price ends the line of event details, above the match and the bet.
    priceOnDetails: {
        isUpperCase: true,
        buildHeader: ({ shopCode, serialNumber }) => [
            [centre("Totem Scommesse", DOUBLE_HEIGHT)],
            buildTotalLine(`Sala ${shopCode}`, `ID ${serialNumber}`, SMALL),
            buildCharacterRule("*"),
        ],
        buildLeg: (leg) => [
            [
                left(
                    `${PROGRAMME_CODE}.${leg.eventCode} ${leg.shortDate} ${leg.time} ${getCountryCode(leg)}`,
                    0,
                    FINE_PRINT,
                ),
                priceOf(leg, { ...BOLD, text: `Q ${leg.price}` }),
            ],
            [buildMatchSpan(leg, "-", { until: 0.85 }), leg.banker && right("Fissa", 1, SMALL)],
            leg.isBuilder && [left("Bet builder", 0, SMALL)],
            ...leg.bets.map((bet) => [buildBetSpan(bet, " - ", { until: 1 })]),
            buildCharacterRule("-"),
        ],
        buildFooter: ({ typeName, system, lineCount, stake, bonus, maxReturn, issuedAt }) => [
            [
                left(
                    `Tipologia: ${typeName}${system ? ` ${system.k} su ${system.n} (${lineCount} comb.)` : ""}`,
                    0,
                    SMALL,
                ),
            ],
            [left(`Costo: € ${stake}`)],
            bonus && [left(`Bonus: € ${bonus}`)],
            [left(`Vincita potenziale: € ${maxReturn}`, 0, BOLD)],
            BARCODE,
            [centre(issuedAt, SMALL)],
        ],
    },
    // The teams are stacked on the left, with the market above the pick in the next column.
    stackedColumns: {
        buildHeader: ({ typeName, issuedAt }) => [
            [centre("winplanet", { ...LOGO, inverse: true })],
            buildTotalLine(`Coupon: ${typeName}`, issuedAt, SMALL),
            [left("Partita", 0, SMALL_BOLD), left("Pronostico", 0.38, SMALL_BOLD), right("Quota", 1, SMALL_BOLD)],
            RULE,
        ],
        buildLeg: (leg) => [
            [
                left(`${leg.eventCode} - ${leg.league} - ${leg.date} ${leg.time}`, 0, FINE_PRINT),
                leg.banker && right("F", 1, BOLD),
            ],
            [
                matchOf(leg, { ...SMALL, text: `${leg.home}\n${leg.away}`, until: 0.36 }),
                leg.isBuilder
                    ? left("Bet Builder", 0.38, SMALL)
                    : buildBetSpan(leg.bet, "\n", { at: 0.38, until: 0.86 }),
                priceOf(leg, BOLD),
            ],
            ...leg.bets.map((bet) => leg.isBuilder && [buildBetSpan(bet, ": ", { at: 0.06, until: 1 })]),
            RULE,
        ],
        buildFooter: ({ system, lineCount, unitStake, stake, bonus, maxReturn }) => [
            system && buildTotalLine(`${system.italianName} (${lineCount})`, `${unitStake} € a combinazione`, SMALL),
            buildTotalLine("Totale importo", `${stake} €`),
            bonus && buildTotalLine("Bonus max", `${bonus} €`),
            buildTotalLine("Vincita max", `${maxReturn} €`, BOLD),
            BARCODE,
        ],
    },
    // The market heads the leg beside its code. The match, the pick and the price share the next line.
    marketOverMatch: {
        buildHeader: ({ shopCode, serialNumber, issuedAt }) => [
            [left("Giocofacile", 0, LOGO), right(`Self ${shopCode}`, 1, SMALL)],
            buildTotalLine(`N. ${serialNumber}`, issuedAt, SMALL),
            buildCharacterRule("_"),
        ],
        buildLeg: (leg) => [
            [
                left(leg.eventCode, 0, FINE_PRINT),
                leg.isBuilder ? left("My Combo", 0.11, SMALL) : buildMarketSpan(leg.bet, { at: 0.11, until: 0.76 }),
                right(`${leg.shortDate} ${leg.time}`, 1, FINE_PRINT),
            ],
            [
                leg.banker && left("F", 0, BOLD),
                buildMatchSpan(leg, "-", { ...SMALL, at: 0.11, until: 0.59 }),
                !leg.isBuilder && buildPickSpan(leg.bet, { at: 0.62, until: 0.88 }),
                priceOf(leg, SMALL),
            ],
            ...leg.bets.map((bet) => leg.isBuilder && [buildBetSpan(bet, ": ", { at: 0.14, until: 1 })]),
            GAP,
        ],
        buildFooter: ({ typeName, system, lineCount, totalOdds, stake, bonus, maxReturn }) => [
            buildFrame([
                buildTotalLine(
                    typeName,
                    system ? `${system.k}/${system.n}, ${lineCount} combinazioni` : `Quota tot. ${totalOdds}`,
                ),
                buildTotalLine("Importo", `€ ${stake}`),
                bonus && buildTotalLine("Bonus", `€ ${bonus}`),
                buildTotalLine("Vincita pot.", `€ ${maxReturn}`, BOLD),
            ]),
            QR_CODE,
        ],
    },
    // The totals precede the legs. A competition path heads each match, and the pick precedes its market.
    totalsOnTop: {
        buildHeader: ({ typeName, system, lineCount, unitStake, stake, bonus, maxReturn }) => [
            [centre("EUROSCOMMESSE", LOGO)],
            [
                left(typeName, 0, BAR_START),
                system && right(`${system.k} su ${system.n}: ${lineCount} x ${unitStake} €`, 1, BAR_END),
            ],
            buildTotalLine("Importo giocato", `${stake} €`),
            bonus && buildTotalLine("Bonus", `${bonus} €`),
            buildTotalLine("Possibile vincita", `${maxReturn} €`, DOUBLE_HEIGHT),
            buildCharacterRule("="),
        ],
        buildLeg: (leg) => [
            buildTotalLine(
                `Calcio > ${COUNTRIES_BY_LEAGUE[leg.league]} > ${leg.league}`,
                leg.banker ? "FISSA" : `#${leg.eventCode}`,
                FINE_PRINT,
            ),
            [matchOf(leg, { ...SMALL, text: `${formatTeams(leg, "-")} (${leg.shortDate} ${leg.time})` })],
            ...buildBetLines(
                leg,
                (bet) => [betText(bet, `${bet.pickText} (${bet.marketText})`, { ...SMALL, until: 0.78 })],
                { priceText: `@ ${leg.price}` },
            ),
            RULE,
        ],
        buildFooter: ({ serialNumber, issuedAt }) => [
            BARCODE,
            [centre(`ADM DF07EB${serialNumber} - ${issuedAt}`, FINE_PRINT)],
            [centre("Gioca responsabilmente", FINE_PRINT)],
        ],
    },
};
