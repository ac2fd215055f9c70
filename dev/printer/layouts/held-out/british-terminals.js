// Receipts from self-service terminals in UK and Irish betting shops.
import { formatKickoff } from "../british-terms.js";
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
    buildBuilderLines,
    buildMarketSpan,
    buildMatchSpan,
    buildPickSpan,
} from "./receipt.js";

export const BRITISH_TERMINALS = {
    // An inverse bar holds each leg's number and price.
    legBars: {
        buildHeader: ({ typeName, issuedAt }) => [
            [centre("BetStop", LOGO)],
            buildTotalLine(typeName, issuedAt, SMALL),
            GAP,
        ],
        buildLeg: (leg) => [
            [
                left(
                    `Leg ${leg.ordinal}${leg.isBuilder ? " - Bet Builder" : ""}${leg.banker ? " - Banker" : ""}`,
                    0,
                    BAR_START,
                ),
                priceOf(leg, BAR_END),
            ],
            [buildMatchSpan(leg, "v", { ...SMALL, until: 0.86 }), right(leg.londonTime, 1, FINE_PRINT)],
            ...leg.bets.map((bet) => [buildBetSpan(bet, " - ", { until: 1 })]),
            GAP,
        ],
        buildFooter: ({ system, lineCount, unitStake, totalOdds, stake, bonus, maxReturn }) => [
            RULE,
            system
                ? buildTotalLine("Bets", `${lineCount} @ £${unitStake}`)
                : buildTotalLine("Combined odds", totalOdds),
            buildTotalLine("Total Stake", `£${stake}`),
            bonus && buildTotalLine("Bonus", `£${bonus}`),
            buildTotalLine("Max Return", `£${maxReturn}`, DOUBLE_HEIGHT),
            QR_CODE,
        ],
    },
    // Month-first dates and the competition head each match. The market, pick and price are three columns.
    tipColumns: {
        buildHeader: ({ shopCode, serialNumber }) => [
            [centre("POWER SPORTS", { ...LOGO, inverse: true })],
            buildTotalLine(`Terminal: ${shopCode}`, `Betslip: ${serialNumber}`, SMALL),
            buildCharacterRule("_"),
        ],
        buildLeg: (leg) => [
            buildTotalLine(
                formatKickoff(leg, { dateStyle: "short", timeStyle: "short" }, "en-US"),
                `Soccer, ${leg.league}`,
                FINE_PRINT,
            ),
            [buildMatchSpan(leg, "-", { until: 0.85 }), leg.banker && right("Banker", 1, FINE_PRINT)],
            ...buildBetLines(
                leg,
                (bet) => [buildMarketSpan(bet, { until: 0.48 }), buildPickSpan(bet, { at: 0.51, until: 0.85 })],
                { builderName: "BetBuilder" },
            ),
            RULE,
        ],
        buildFooter: ({ typeName, system, lineCount, stake, bonus, maxReturn }) => [
            buildTotalLine(system ? `System ${system.k} of ${system.n}` : typeName, `Bets: ${lineCount}`, BOLD),
            buildTotalLine("Overall stake:", `GBP ${stake}`),
            bonus && buildTotalLine("Acca bonus:", `GBP ${bonus}`),
            buildTotalLine("Possible return:", `GBP ${maxReturn}`, BOLD),
            BARCODE,
            [centre("Winnings can be collected at the counter", FINE_PRINT)],
        ],
    },
    // An Irish terminal with right-aligned field labels.
    rightAlignedLabels: {
        buildHeader: ({ shopCode, issuedAt }) => [
            [centre("Emerald Bet", LOGO)],
            [centre(`Kiosk ${shopCode} | ${issuedAt}`, SMALL)],
            RULE,
        ],
        buildLeg(leg) {
            const valueColumn = { ...SMALL, at: 0.22, until: 1 };
            const buildLabel = (text) => right(text, 0.19, FINE_PRINT);
            return [
                [buildLabel("Fixture"), buildMatchSpan(leg, "v", valueColumn)],
                ...leg.bets.flatMap((bet) => [
                    [buildLabel("Market"), buildMarketSpan(bet, valueColumn)],
                    [buildLabel("Outcome"), buildPickSpan(bet, valueColumn)],
                ]),
                [
                    buildLabel("Price"),
                    priceOf(leg, { ...valueColumn, align: "left" }),
                    leg.isBuilder && right("Bet Builder", 1, SMALL),
                    leg.banker && right("Banker", 1, SMALL),
                ],
                RULE,
            ];
        },
        buildFooter: ({ typeName, lineCount, unitStake, stake, bonus, maxReturn }) => [
            buildFrame([
                buildTotalLine(typeName, `${lineCount} x €${unitStake}`, BOLD),
                buildTotalLine("Amount staked", `€${stake}`),
                bonus && buildTotalLine("Multiple bonus", `€${bonus}`),
                buildTotalLine("Potential win", `€${maxReturn}`),
            ]),
            QR_CODE,
        ],
    },
    // Dots lead from the selection to its price, above the match and then the market.
    selectionLeaders: {
        isUpperCase: true,
        buildHeader: ({ typeName, system, serialNumber }) => [
            [centre("Self service receipt", DOUBLE_HEIGHT)],
            BARCODE,
            [centre(serialNumber, SMALL)],
            [centre(system ? `${typeName} from ${system.n} selections` : typeName, { ...BOLD, inverse: true })],
            GAP,
        ],
        buildLeg: (leg) => [
            [
                leg.isBuilder
                    ? left("Bet Builder", 0, { ...SMALL_BOLD, leaderEnd: 0.84 })
                    : buildPickSpan(leg.bet, { leaderEnd: 0.84 }),
                priceOf(leg, BOLD),
            ],
            [buildMatchSpan(leg, "vs", { ...SMALL, bold: false, until: 0.86 }), right(leg.londonTime, 1, FINE_PRINT)],
            ...(leg.isBuilder
                ? leg.bets.map((bet) => [buildBetSpan(bet, ": ", { at: 0.04, until: 1 })])
                : [[buildMarketSpan(leg.bet, FINE_PRINT), leg.banker && right("Banker", 1, SMALL_BOLD)]]),
            GAP,
        ],
        buildFooter: ({ lineCount, stake, bonus, maxReturn, issuedAt }) => [
            buildCharacterRule("="),
            buildTotalLine(`Lines: ${lineCount}`, `Stake: £${stake}`),
            bonus && [right(`Bonus: £${bonus}`)],
            [right(`Returns up to: £${maxReturn}`, 1, BOLD)],
            [centre(`${issuedAt} - Over 18s only`, FINE_PRINT)],
        ],
    },
    // A stake table precedes the legs. The selection and its price are right-aligned together below the market.
    stakeTableFirst: {
        buildHeader: ({ typeName, lineCount, unitStake, stake, issuedAt }) => [
            [left("gridbet", 0, LOGO), right(issuedAt, 1, SMALL)],
            buildFrame(
                [
                    [
                        left("Bet type", 0, FINE_PRINT),
                        left("Lines", 0.36, FINE_PRINT),
                        left("Per line", 0.54, FINE_PRINT),
                        right("Stake", 1, FINE_PRINT),
                    ],
                    [
                        left(typeName, 0, BOLD),
                        left(String(lineCount), 0.36),
                        left(`£${unitStake}`, 0.54),
                        right(`£${stake}`, 1, BOLD),
                    ],
                ],
                [0.34, 0.52, 0.77],
            ),
            GAP,
        ],
        buildLeg: (leg) => [
            [matchOf(leg, { ...SMALL, text: `${formatTeams(leg, "v")} (${leg.league})` })],
            ...(leg.isBuilder
                ? buildBuilderLines(leg, " - ", { builderName: `Bet Builder x${leg.bets.length}` })
                : [
                      [buildMarketSpan(leg.bet), leg.banker && right("BANKER", 1, FINE_PRINT)],
                      [buildPickSpan(leg.bet, { align: "right", at: 0.83, maxWidth: 0.8 }), priceOf(leg, BOLD)],
                  ]),
            buildCharacterRule("."),
        ],
        buildFooter: ({ bonus, maxReturn, serialNumber }) => [
            bonus && buildTotalLine("Bonus included", `£${bonus}`),
            buildTotalLine("Total potential payout", `£${maxReturn}`, BOLD),
            QR_CODE,
            [centre(`Track your bet with code ${serialNumber}`, FINE_PRINT)],
        ],
    },
};
