// Receipts from the counters of Italian betting agencies.
import { PROGRAMME_CODE, getCountryCode } from "../italian-terms.js";
import {
    BARCODE,
    BOLD,
    DOUBLE_HEIGHT,
    GAP,
    LOGO,
    QR_CODE,
    RULE,
    SMALL,
    buildCharacterRule,
    buildFrame,
    buildTotalLine,
    centre,
    left,
    priceOf,
    right,
} from "../parts.js";
import {
    FINE_PRINT,
    SMALL_BOLD,
    buildBetLines,
    buildBetSpan,
    buildBuilderLines,
    buildMarketSpan,
    buildMatchSpan,
    buildPickSpan,
} from "./receipt.js";

export const ITALIAN_COUNTERS = {
    // The codes follow the match in square brackets, and the pick has its own column.
    bracketedCodes: {
        isUpperCase: true,
        buildHeader: ({ shopCode, serialNumber, issuedAt }) => [
            [centre("Sportmatch", LOGO)],
            buildFrame([
                buildTotalLine(`CC 4107 PV ${shopCode} TM 03`, issuedAt, FINE_PRINT),
                [left(`IB DF07EB${serialNumber}`, 0, SMALL)],
            ]),
            GAP,
        ],
        buildLeg: (leg) => [
            buildTotalLine(`Calcio ${getCountryCode(leg)} ${leg.league}`, `${leg.date} ${leg.time}`, FINE_PRINT),
            [
                buildMatchSpan(leg, "-", { ...SMALL, until: 0.74 }),
                right(`[${PROGRAMME_CODE}-${leg.eventCode}]`, 1, FINE_PRINT),
            ],
            ...buildBetLines(
                leg,
                (bet) => [buildMarketSpan(bet, { until: 0.56 }), buildPickSpan(bet, { at: 0.59, until: 0.86 })],
                { builderName: "My Combo" },
            ),
            leg.banker && [left("Evento fisso", 0, FINE_PRINT)],
            RULE,
        ],
        buildFooter: ({ system, lineCount, unitStake, stake, bonus, maxReturn }) => [
            system && buildTotalLine(`${system.k} su ${system.n}`, `${lineCount} comb. x ${unitStake} €`),
            buildTotalLine("Importo scommesso", `${stake} €`, BOLD),
            bonus && buildTotalLine("Bonus", `${bonus} €`),
            buildTotalLine("Vincita potenziale", `${maxReturn} €`, DOUBLE_HEIGHT),
            BARCODE,
            [centre("Il gioco è riservato ai maggiorenni", FINE_PRINT)],
        ],
    },
    // The kickoff is in a left column. The pick and the price share a labelled line below the market.
    labelledPickLine: {
        buildHeader: ({ typeName, shopCode, issuedAt }) => [
            [centre("Punto Vincente", { ...LOGO, inverse: true })],
            buildTotalLine(`Negozio ${shopCode}`, issuedAt, SMALL),
            [centre(`Scommessa ${typeName}`, BOLD)],
            buildCharacterRule("="),
        ],
        buildLeg: (leg) => [
            [
                left(leg.shortDate, 0, FINE_PRINT),
                left(`${leg.league} - Avv. ${leg.eventCode}`, 0.14, FINE_PRINT),
                leg.banker && right("FISSA", 1, SMALL_BOLD),
            ],
            [left(leg.time, 0, FINE_PRINT), buildMatchSpan(leg, "-", { at: 0.14 })],
            ...(leg.isBuilder
                ? buildBuilderLines(leg, ": ", { indent: 0.14, priceText: `Quota ${leg.price}` })
                : [
                      [buildMarketSpan(leg.bet, { at: 0.14, until: 1 })],
                      [
                          buildPickSpan(leg.bet, { text: `Segno: ${leg.bet.pickText}`, at: 0.14, until: 0.72 }),
                          priceOf(leg, { ...SMALL, text: `Quota ${leg.price}` }),
                      ],
                  ]),
            GAP,
        ],
        buildFooter: ({ system, lineCount, unitStake, totalOdds, stake, bonus, maxReturn }) => [
            buildCharacterRule("="),
            system
                ? buildTotalLine(`${lineCount} ${system.italianName}`, `€ ${unitStake} l'una`)
                : buildTotalLine("Quota totale", totalOdds),
            buildTotalLine("Totale pagato", `€ ${stake}`),
            bonus && buildTotalLine("Bonus multipla", `€ ${bonus}`),
            buildTotalLine("Vincita massima", `€ ${maxReturn}`, BOLD),
            QR_CODE,
        ],
    },
    // Each leg is two frames: a row of cells for its codes and kickoff, then its match and bet.
    codeCells: {
        buildHeader: ({ typeName, serialNumber }) => [
            [left("AUREABET", 0, LOGO), right(typeName, 1, BOLD)],
            [left(`Ricevuta n. ${serialNumber}`, 0, SMALL)],
            GAP,
        ],
        buildLeg: (leg) => [
            buildFrame(
                [
                    [
                        left(`P ${PROGRAMME_CODE}`, 0, FINE_PRINT),
                        left(`A ${leg.eventCode}`, 0.19, FINE_PRINT),
                        left(leg.league, 0.37, FINE_PRINT),
                        right(`${leg.date} ${leg.time}`, 1, FINE_PRINT),
                    ],
                ],
                [0.17, 0.35, 0.7],
            ),
            buildFrame([
                [buildMatchSpan(leg, "-", { until: 0.9 }), leg.banker && right("(F)", 1, BOLD)],
                ...buildBetLines(leg, (bet) => [buildBetSpan(bet, ": ")], { builderName: "Betbuilder" }),
            ]),
        ],
        buildFooter: ({ system, lineCount, stake, bonus, minReturn, maxReturn, issuedAt }) => [
            GAP,
            system && buildTotalLine(`Sistema ${system.k}/${system.n}`, `Combinazioni: ${lineCount}`),
            buildTotalLine("Importo totale", `${stake} EUR`),
            bonus && buildTotalLine("Bonus", `${bonus} EUR`),
            system && buildTotalLine("Vincita minima", `${minReturn} EUR`),
            buildTotalLine("Vincita complessiva", `${maxReturn} EUR`, BOLD),
            BARCODE,
            [centre(`Venduta il ${issuedAt}`, FINE_PRINT)],
        ],
    },
    // Two dense lines a leg, with no gap between legs. The pick is right-aligned against the price.
    denseRoll: {
        isUpperCase: true,
        buildHeader: ({ shopCode, serialNumber, issuedAt }) => [
            [centre("Agenzia ippica e sportiva", DOUBLE_HEIGHT)],
            BARCODE,
            [centre(`${shopCode}-${serialNumber} ${issuedAt}`, SMALL)],
            buildCharacterRule("-"),
        ],
        buildLeg: (leg) => [
            [
                left(leg.eventCode.padStart(5, "0"), 0, SMALL),
                buildMatchSpan(leg, "-", { ...SMALL, bold: false, at: 0.14, until: 0.76 }),
                right(`${leg.shortDate} ${leg.time}`, 1, FINE_PRINT),
            ],
            ...buildBetLines(
                leg,
                (bet) => [
                    leg.banker && left("Fissa", 0, SMALL),
                    buildMarketSpan(bet, { at: 0.14, until: 0.56 }),
                    buildPickSpan(bet, { align: "right", at: 0.84, maxWidth: 0.26 }),
                ],
                { builderName: "Combo evento", indent: 0.14 },
            ),
        ],
        buildFooter: ({ typeName, system, legCount, lineCount, stake, bonus, maxReturn }) => [
            buildCharacterRule("-"),
            buildTotalLine(
                typeName,
                system ? `${system.k} su ${system.n} - ${lineCount} colonne` : `Avvenimenti: ${legCount}`,
            ),
            buildTotalLine("Importo giocata euro", stake),
            bonus && buildTotalLine("Bonus euro", bonus),
            buildTotalLine("Vincita euro", maxReturn, DOUBLE_HEIGHT),
            [centre("Non esporre a fonti di calore", FINE_PRINT)],
        ],
    },
    // A sentence gives the competition and kickoff, and the totals are three columns.
    kickoffSentence: {
        buildHeader: ({ typeName, shopCode, issuedAt }) => [
            [centre("Bar Tabacchi Stadio", { ...BOLD, size: 1.4 })],
            [centre(`Corner ${shopCode} - Concessione 15230`, SMALL)],
            [centre(`${typeName} accettata il ${issuedAt}`, SMALL)],
            RULE,
        ],
        buildLeg: (leg) => [
            [left(`${leg.ordinal}.`, 0, BOLD), buildMatchSpan(leg, "vs", { at: 0.08 })],
            [
                left(
                    `${leg.league}, ore ${leg.time} del ${leg.shortDate}${leg.banker ? " (fissa)" : ""}`,
                    0.08,
                    FINE_PRINT,
                ),
            ],
            ...buildBetLines(leg, (bet) => [buildBetSpan(bet, " | ", { at: 0.08 })], {
                builderName: "MyCombo",
                indent: 0.08,
            }),
            GAP,
        ],
        buildFooter: ({ system, lineCount, totalOdds, stake, bonus, maxReturn }) => [
            buildFrame([
                [left("Puntata", 0, SMALL), centre(system?.italianName ?? "Quota", SMALL), right("Vincita", 1, SMALL)],
                [
                    left(`${stake} €`, 0, BOLD),
                    centre(totalOdds ?? `${lineCount} comb.`, BOLD),
                    right(`${maxReturn} €`, 1, SMALL_BOLD),
                ],
            ]),
            bonus && [right(`Bonus incluso: ${bonus} €`, 1, SMALL)],
            QR_CODE,
        ],
    },
};
