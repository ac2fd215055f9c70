// Receipts from Italian betting terminals.
import { ROME } from "@novanta/rules/days.js";
import {
    BARCODE,
    BOLD,
    DOUBLE_HEIGHT,
    GAP,
    LOGO,
    QR_CODE,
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
import { PROGRAMME_CODE, formatDecimal, generateEventCode, getTypeName } from "../italian-terms.js";

/** A ruled grid. One cell stacks the teams and the kickoff, and the next the market and the pick. */
export function buildGridLines(ticket, random) {
    const { legs, system, amounts } = ticket;
    const formatEuros = (amount) => `EUR ${formatDecimal(amount)}`;
    const buildGridRow = (lines) => buildFrame(lines, [0.1, 0.45, 0.87]);
    const eventCell = { ...SMALL, at: 0.115, until: 0.445 };
    const betCell = { ...SMALL, at: 0.465, until: 0.86 };

    function buildLegRow(leg) {
        const [bet] = leg.bets;
        const betCellText = isBuilder(leg) ? "BET BUILDER" : formatBet(bet, "\n");
        const conditions = isBuilder(leg) ? leg.bets : [];
        return buildGridRow([
            [
                left(`${generateEventCode(random)}${leg.banker ? "\nF" : ""}`, 0, { size: 0.7 }),
                matchOf(leg, { ...eventCell, text: `${leg.home}\n${leg.away}` }),
                betText(bet, betCellText, betCell),
                priceOf(leg, { ...SMALL, ...BOLD }),
            ],
            ...conditions.map((condition) => [betText(condition, `- ${formatBet(condition, ": ")}`, betCell)]),
            [left(`${leg.date} ${leg.time}`, eventCell.at, { size: 0.75 })],
        ]);
    }

    const terms = system
        ? [
              [`Combinazioni ${system.k} su ${system.n}`, String(system.combinationCount)],
              ["Puntata per combinazione", formatEuros(system.unitStake)],
          ]
        : [["Totale quota", formatDecimal(amounts.totalOdds)], ...listBonusTotals(ticket, "Bonus", formatEuros)];
    return [
        [left("eurogioco", 0, LOGO), right(getTypeName(ticket).toUpperCase(), 1, BOLD)],
        [
            left(`Negozio ${generateDigits(random, 4)} - Pal. ${PROGRAMME_CODE}`, 0, SMALL),
            right(`${legs[0].date} ${generateIssueTime(random)}`, 1, SMALL),
        ],
        GAP,
        buildGridRow([
            [
                left("Avv.", 0, SMALL),
                left("Evento", eventCell.at, SMALL),
                left("Scommessa / Esito", betCell.at, SMALL),
                right("Quota", 1, SMALL),
            ],
        ]),
        ...legs.map(buildLegRow),
        GAP,
        ...totalLines([
            ...terms,
            ["Totale puntata", formatEuros(ticket.stake)],
            ["Vincita massima", formatEuros(system?.maxReturn ?? amounts.payout)],
        ]),
        BARCODE,
        [centre("Ricevuta pagabile entro 90 giorni", SMALL)],
    ];
}

/** Two lines a leg. Common bets are printed as a sign alone, with no market name. */
export function buildSignLines(ticket, random) {
    const { legs, system, amounts, formatMoney } = ticket;
    const [indent, signIndent] = [0.14, 0.3];

    function buildLegLines(leg) {
        const signs = leg.bets.map((bet) =>
            betText(bet, formatBet(bet, ": "), { ...BOLD, at: signIndent, until: 0.85 }),
        );
        const [firstSpan, ...otherSpans] = isBuilder(leg) ? [left("BetBuilder", signIndent), ...signs] : signs;
        return [
            [
                left(generateEventCode(random)),
                matchOf(leg, { text: formatTeams(leg, "-"), at: indent, bold: false }),
                ...(leg.banker ? [right("Fissa")] : []),
            ],
            [left(`${leg.date.slice(0, 5)} ${leg.time}`, 0, SMALL), firstSpan, priceOf(leg)],
            ...otherSpans.map((span) => [span]),
            GAP,
        ];
    }

    const buildSystemRow = (size, count, unitStake) => [left(size), right(count, 0.6), right(unitStake)];
    const termLines = system
        ? [
              buildSystemRow("Tipo", "Comb.", "Imp. comb."),
              buildSystemRow(
                  `${system.k} su ${system.n}`,
                  String(system.combinationCount),
                  formatMoney(system.unitStake),
              ),
          ]
        : totalLines([
              ["Quota Tot.", formatDecimal(amounts.totalOdds)],
              ...listBonusTotals(ticket, "Bonus", formatMoney),
          ]);
    return [
        [centre("orbitawin", { ...LOGO, inverse: true })],
        [left(`Coupon: OW${generateDigits(random, 4)}-${generateDigits(random, 7)}`)],
        [left(`Data: ${legs[0].date} ${generateIssueTime(random)}`), right(`Tipo: ${getTypeName(ticket)}`)],
        buildCharacterRule("-"),
        [left("Cod.", 0, SMALL), left("Evento / Segno", indent, SMALL), right("Quota", 1, SMALL)],
        buildCharacterRule("-"),
        ...legs.flatMap(buildLegLines),
        buildCharacterRule("-"),
        buildTotalLine("Numero eventi", String(legs.length)),
        ...termLines,
        ...totalLines([
            ["Importo", formatMoney(ticket.stake)],
            ["Vincita Pot. Max", formatMoney(system?.maxReturn ?? amounts.payout)],
        ]),
        BARCODE,
        [centre("Gioca responsabilmente. Vietato ai minori", SMALL)],
    ];
}

/** A self-service receipt: an inverse bar holds each competition and kickoff. It ends with the credit left. */
export function buildSelfServiceLines(ticket, random) {
    const { legs, system, amounts } = ticket;
    const formatEuros = (amount) => `${formatDecimal(amount)} Euro`;

    function buildLegLines(leg) {
        const [bet] = leg.bets;
        const price = priceOf(leg, { text: `Q. ${leg.price}` });
        const day = new Date(leg.kickoff).toLocaleString("it-IT", {
            timeZone: ROME,
            weekday: "short",
            day: "numeric",
            month: "short",
        });
        const betLines = isBuilder(leg)
            ? [
                  [left("MyCombo", 0, BOLD), price],
                  ...leg.bets.map((condition, index) => [
                      betText(condition, `${index + 1}) ${formatBet(condition, ": ")}`, { until: 1 }),
                  ]),
              ]
            : [[betText(bet, formatBet(bet, ": "), { until: 0.78 }), price]];
        return [
            [left(`${leg.league} - ${day} ${leg.time}`, 0.01, { ...SMALL, ...BOLD, inverse: true })],
            [
                matchOf(leg, { text: `${formatTeams(leg, "vs")}${leg.banker ? " (F)" : ""}`, until: 0.8 }),
                right(`Avv ${generateEventCode(random)}`, 1, SMALL),
            ],
            ...betLines,
            GAP,
        ];
    }

    const stakeTotal = ["Totale giocato", formatEuros(ticket.stake)];
    const totals = system
        ? [
              [`Sviluppo ${system.k}/${system.n}`, `${system.combinationCount} combinazioni`],
              stakeTotal,
              ["Vincita minima", formatEuros(system.minReturn)],
              ["Vincita massima", formatEuros(system.maxReturn)],
          ]
        : [
              stakeTotal,
              ["Quota finale", formatDecimal(amounts.totalOdds)],
              ...listBonusTotals(ticket, "Bonus", formatEuros),
              ["Vincita", formatEuros(amounts.payout)],
          ];
    return [
        [centre("FORTUNA SELF", LOGO)],
        [centre(`Postazione ${random.int(1, 8)} - ${legs[0].date} ${generateIssueTime(random)}`)],
        [centre(`GIOCATA ${getTypeName(ticket).toUpperCase()}`, DOUBLE_HEIGHT)],
        ...legs.flatMap(buildLegLines),
        buildCharacterRule("*"),
        ...totalLines(totals),
        buildCharacterRule("*"),
        [centre(`Credito residuo ${formatEuros(random.int(0, 30) / 2)}`, SMALL)],
        QR_CODE,
        [centre("Per riscuotere presenta la ricevuta in cassa", SMALL)],
    ];
}
