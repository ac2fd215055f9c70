// A layout gives a list of lines. A line is a list of spans, or one of the ornaments below.
// A span starts, ends or centres `at` a share of the width, and wraps at `until`, or at `maxWidth` if not left-aligned.
export const left = (text, at = 0, style = {}) => ({ text, at, align: "left", ...style });
export const right = (text, at = 1, style = {}) => ({ text, at, align: "right", ...style });
export const centre = (text, style = {}) => ({ text, at: 0.5, align: "center", ...style });

export const SMALL = { size: 0.85 };
export const BOLD = { bold: true };
export const LOGO = { size: 1.9, bold: true };
export const DOUBLE_HEIGHT = { size: 1.7, widthScale: 0.6, bold: true };

export const RULE = { ornament: "rule", height: 0.8 };
export const GAP = { ornament: "gap", height: 0.5 };
export const BARCODE = { ornament: "barcode", height: 3 };
export const QR_CODE = { ornament: "qrCode", height: 7 };

/** A box around `lines`, with a vertical line at each of `dividers`, which are fractions of the width. */
export const buildFrame = (lines, dividers = []) => ({ ornament: "frame", lines, dividers });
export const buildCharacterRule = (character) => [centre(character, { repeated: true })];

export const priceOf = (leg, style) => right(leg.price, 1, { row: leg.row, part: "odds", ...style });
export const matchOf = (leg, style) => left(leg.match, 0, { row: leg.row, bold: true, ...style });
export const betText = (bet, text, style) => left(text, 0, { row: bet.row, until: 0.82, ...style });

export const totalLines = (totals) => totals.map(([label, value]) => [left(label), right(value, 1, { bold: true })]);

/** The lines of every leg: `plain(leg, bet, index)` sets an ordinary one, and bet builders look alike everywhere. */
export function legLines({ legs, words }, plain, divider = []) {
    const builder = (leg) => [
        [left(words.builder, 0, { bold: true }), priceOf(leg)],
        [matchOf(leg)],
        ...leg.bets.map((bet) => [betText(bet, `• ${bet.marketText}: ${bet.pickText}`, { at: 0.03, until: 1 })]),
    ];
    return legs.flatMap((leg, at) => [
        ...(leg.bets.length > 1 ? builder(leg) : plain(leg, leg.bets[0], at)),
        ...divider,
    ]);
}

export function shopReceipt(ticket, random, body, totals = totalLines(ticket.totals)) {
    return [
        [centre(random.pick(["PUNTO GIOCO", "BETHOUSE", "LUCKY STAR", "TOTOPIU"]), { size: 1.7, bold: true })],
        [centre(`CC-${random.int(1000, 9999)}  PV-${random.int(10000, 99999)}  TM-${random.int(1, 9)}`)],
        RULE,
        [left(ticket.title.toUpperCase(), 0, { bold: true }), right(`${ticket.legs[0].date} 10:${random.int(10, 59)}`)],
        RULE,
        ...body,
        RULE,
        ...totals,
        GAP,
        [centre(ticket.words.warning, { size: 0.85 })],
        BARCODE,
    ];
}

export const isBuilder = (leg) => leg.bets.length > 1;

export const formatTeams = ({ home, away }, separator) => `${home} ${separator} ${away}`;

/** Joins market and pick. `marketText` is empty where `pickText` names the market. */
export const formatBet = ({ marketText, pickText }, separator) =>
    [marketText, pickText].filter(Boolean).join(separator);

/** The `[label, value]` total of the ticket's bonus, in a list that is empty without a bonus. */
export const listBonusTotals = ({ amounts }, label, formatAmount) =>
    amounts?.bonus ? [[label, formatAmount(amounts.bonus)]] : [];

export const buildTotalLine = (label, value, style) => [left(label, 0, style), right(value, 1, style)];

/** A time of day before the earliest kickoff, as HH:MM:SS. */
export const generateIssueTime = (random) => `${random.int(10, 12)}:${random.int(10, 59)}:${random.int(10, 59)}`;

export const generateDigits = (random, length) => Array.from({ length }, () => random.int(0, 9)).join("");
