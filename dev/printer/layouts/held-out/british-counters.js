// Receipts from the counters of UK and Irish betting shops.
import { DAY_AND_MONTH, TIME_OF_DAY, formatKickoff } from "../british-terms.js";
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
    left,
    matchOf,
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

export const BRITISH_COUNTERS = {
    // The selection and its price lead. The market and the match run on in one sentence below.
    marketInMatch: {
        buildHeader: ({ typeName, shopCode, issuedAt }) => [
            [centre("Hillside", LOGO)],
            [centre(`Branch ${shopCode}, Till 1, ${issuedAt}`, SMALL)],
            RULE,
            [left(`${typeName} - Win Only`, 0, BOLD)],
            GAP,
        ],
        buildLeg: (leg) => [
            ...(leg.isBuilder
                ? [...buildBuilderLines(leg, " - "), [buildMatchSpan(leg, "v", { ...SMALL, bold: false })]]
                : [
                      [buildPickSpan(leg.bet, { size: 1 }), priceOf(leg, BOLD)],
                      [buildMarketSpan(leg.bet, { text: `${leg.bet.marketText}, ${formatTeams(leg, "v")}`, until: 1 })],
                  ]),
            [
                left(formatKickoff(leg, { ...DAY_AND_MONTH, ...TIME_OF_DAY }), 0, FINE_PRINT),
                leg.banker && right("Banker", 1, SMALL),
            ],
            GAP,
        ],
        buildFooter: ({ system, lineCount, unitStake, stake, bonus, maxReturn }) => [
            RULE,
            system && [left(`${lineCount} lines at £${unitStake} each`)],
            buildTotalLine("Total stake", `£${stake}`, BOLD),
            bonus && buildTotalLine("Acca bonus", `£${bonus}`),
            buildTotalLine("Estimated returns", `£${maxReturn}`),
            BARCODE,
            [centre("Keep this receipt to claim your winnings", FINE_PRINT)],
        ],
    },
    // The kickoff is beside the market, and the selection's price is labelled as taken.
    takenPrices: {
        isUpperCase: true,
        buildHeader: ({ shopCode, serialNumber, issuedAt }) => [
            [centre("Fred Barlow Racing", DOUBLE_HEIGHT)],
            buildTotalLine(`Shop ${shopCode}`, issuedAt, SMALL),
            [left(`Slip ${serialNumber}`, 0, SMALL)],
            buildCharacterRule("="),
        ],
        buildLeg: (leg) => [
            [buildMatchSpan(leg, "v", { ...SMALL, until: 0.82 }), leg.banker && right("Banker", 1, SMALL)],
            ...(leg.isBuilder
                ? buildBuilderLines(leg, ": ", { priceText: `Taken ${leg.price}` })
                : [
                      [
                          buildMarketSpan(leg.bet, { until: 0.74 }),
                          right(`${leg.shortDate} ${leg.londonTime}`, 1, FINE_PRINT),
                      ],
                      [
                          buildPickSpan(leg.bet, { at: 0.04, until: 0.72 }),
                          priceOf(leg, { ...SMALL, text: `Taken ${leg.price}` }),
                      ],
                  ]),
            buildCharacterRule("-"),
        ],
        buildFooter: ({ typeName, lineCount, unitStake, stake, bonus, maxReturn }) => [
            buildTotalLine(typeName, `${lineCount} x ${unitStake}`),
            bonus && buildTotalLine("Bonus", bonus),
            buildTotalLine("Poss. returns", maxReturn),
            buildTotalLine("Total staked", `£${stake}`, DOUBLE_HEIGHT),
            BARCODE,
        ],
    },
    // A coupon's receipt, with the kickoff between the home and away teams.
    kickoffBetweenTeams: {
        buildHeader: ({ issuedAt }) => [
            [centre("FOOTBALL COUPON", { ...LOGO, inverse: true })],
            [centre(`Accepted ${issuedAt}`, SMALL)],
            [left("Home", 0, FINE_PRINT), centre("K.O.", FINE_PRINT), right("Away", 1, FINE_PRINT)],
            RULE,
        ],
        buildLeg: (leg) => [
            [
                matchOf(leg, { ...SMALL, text: leg.home }),
                centre(leg.londonTime, FINE_PRINT),
                right(leg.away, 1, { ...SMALL_BOLD, row: leg.row }),
            ],
            ...buildBetLines(leg, (bet) => [buildBetSpan(bet, ": ")]),
            leg.banker && [left("(Banker)", 0, FINE_PRINT)],
            RULE,
        ],
        buildFooter: ({ typeName, legCount, lineCount, stake, bonus, maxReturn, serialNumber }) => [
            buildTotalLine(`Selections: ${legCount}`, `${typeName}, ${lineCount} bet(s)`, SMALL),
            buildTotalLine("Stake", `£${stake}`, BOLD),
            bonus && buildTotalLine("Coupon bonus", `£${bonus}`),
            buildTotalLine("To return", `£${maxReturn}`, BOLD),
            BARCODE,
            [centre(serialNumber, SMALL)],
        ],
    },
    // An Irish docket with two cells a leg: the match on the left, and the bet with its price on the right.
    twoCellDocket: {
        buildHeader: ({ typeName, shopCode, issuedAt }) => [
            [centre("O'Hara Bookmakers", { ...BOLD, size: 1.5 })],
            [centre(`Galway ${shopCode} - ${issuedAt}`, SMALL)],
            [centre(typeName, BOLD)],
            GAP,
        ],
        buildLeg: (leg) => [
            buildFrame(
                [
                    [
                        buildMatchSpan(leg, "v", { ...SMALL, until: 0.38 }),
                        leg.isBuilder
                            ? left("Same Game Multi", 0.42, SMALL_BOLD)
                            : buildPickSpan(leg.bet, { at: 0.42, until: 0.85 }),
                        priceOf(leg, BOLD),
                    ],
                    ...leg.bets.map((bet) => [
                        bet === leg.bet &&
                            left(`${leg.shortDate} ${leg.londonTime}${leg.banker ? " Banker" : ""}`, 0, FINE_PRINT),
                        betText(bet, leg.isBuilder ? formatBet(bet, ": ") : bet.marketText, {
                            ...FINE_PRINT,
                            at: 0.42,
                            until: 1,
                        }),
                    ]),
                ],
                [0.4],
            ),
        ],
        buildFooter: ({ system, lineCount, unitStake, stake, bonus, maxReturn }) => [
            GAP,
            system && buildTotalLine(`Unit stake (${lineCount} bets)`, `€${unitStake}`),
            buildTotalLine("Total paid", `€${stake}`, BOLD),
            bonus && buildTotalLine("Bonus", `€${bonus}`),
            buildTotalLine("Possible payout", `€${maxReturn}`),
            QR_CODE,
        ],
    },
    // The stake line comes first. The time, competition and match run together above an indented bet.
    runOnEvents: {
        buildHeader: ({ typeName, system, lineCount, unitStake, serialNumber }) => [
            [left("Coralline", 0, LOGO), right("Customer copy", 1, SMALL)],
            [left(`Bet ID ${serialNumber}`, 0, SMALL)],
            buildCharacterRule("*"),
            [left(`£${unitStake} ${typeName}${system ? ` (${lineCount} lines)` : ""}`, 0, DOUBLE_HEIGHT)],
        ],
        buildLeg: (leg) => [
            [
                matchOf(leg, {
                    ...SMALL,
                    bold: false,
                    text: `${leg.londonTime} ${leg.league} - ${formatTeams(leg, "v")}${leg.banker ? " [Banker]" : ""}`,
                }),
            ],
            ...buildBetLines(
                leg,
                (bet) => [
                    betText(bet, `${bet.pickText} - ${bet.marketText}`, { ...SMALL_BOLD, at: 0.05, until: 0.78 }),
                ],
                { builderName: "Build a Bet", indent: 0.05, priceText: `@ ${leg.price}` },
            ),
        ],
        buildFooter: ({ stake, bonus, maxReturn, issuedAt }) => [
            buildCharacterRule("*"),
            buildTotalLine("Bet total", `£${stake}`),
            buildTotalLine("Paid by card", `£${stake}`),
            bonus && buildTotalLine("Acca boost", `£${bonus}`),
            buildTotalLine("Potential returns", `£${maxReturn}`, BOLD),
            BARCODE,
            [centre(issuedAt, SMALL)],
        ],
    },
};
