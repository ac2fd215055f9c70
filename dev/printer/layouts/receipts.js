import { mixed } from "./mixed.js";
import { GAP, RULE, betText, centre, left, legLines, matchOf, priceOf, right, shopReceipt } from "./parts.js";

function agency(ticket, random) {
    const leg = (each, bet) => [
        [
            left(`Pal. 36411 Avv. ${random.int(100, 9999)} ${each.league.toUpperCase()}`, 0, { size: 0.8 }),
            right(`${each.date} ${each.time}`, 1, { size: 0.8 }),
        ],
        [matchOf(each, { text: each.match.toUpperCase() })],
        [
            betText(bet, bet.marketText, { until: bet.pickText.length > 6 ? 0.5 : 0.68 }),
            right(bet.pickText, 0.85, { row: bet.row, part: "pick" }),
            priceOf(each),
        ],
    ];
    return shopReceipt(ticket, random, legLines(ticket, leg, random.pick([[], [GAP], [RULE]])));
}

function shop(ticket, random) {
    const leg = (each, bet) => [
        [matchOf(each, { until: 0.7 }), right(`${each.date} ${each.time}`, 1, { size: 0.85 })],
        [betText(bet, `${bet.marketText} - ${bet.pickText}`, { at: 0.04 }), priceOf(each)],
    ];
    return shopReceipt(ticket, random, legLines(ticket, leg, random.pick([[], [GAP]])));
}

function kiosk(ticket, random) {
    const leg = (each, bet) => [
        [matchOf(each, { text: `${random.int(1000, 9999)}  ${each.match}`, bold: false })],
        [betText(bet, `${each.time}  ${bet.marketText}`, { until: 1 })],
        [
            betText(bet, `Tip: ${bet.pickText}`, { at: 0.1, until: 0.72, part: "pick" }),
            priceOf(each, { text: `Odds: ${each.price}` }),
        ],
    ];
    return shopReceipt(ticket, random, legLines(ticket, leg, [GAP]));
}

function table(ticket, random) {
    const small = { size: 0.72, bold: false };
    const leg = (each, bet) => [
        [
            matchOf(each, { ...small, until: 0.46 }),
            betText(bet, `${bet.marketText}: ${bet.pickText}`, { ...small, at: 0.49, until: 0.9 }),
            priceOf(each, small),
        ],
    ];
    return shopReceipt(ticket, random, legLines(ticket, leg));
}

function columns(ticket, random) {
    const small = { size: 0.7, bold: false };
    const [time, event, market, pick, price] = ticket.words.columns;
    const heads = [
        left(time, 0, small),
        left(event, 0.1, small),
        left(market, 0.5, small),
        left(pick, 0.76, small),
        right(price, 1, small),
    ];
    const leg = (each, bet) => [
        [
            left(each.time, 0, small),
            matchOf(each, { ...small, at: 0.1, until: 0.48 }),
            betText(bet, bet.marketText, { ...small, at: 0.5, until: 0.74 }),
            betText(bet, bet.pickText, { ...small, at: 0.76, until: 0.91, part: "pick" }),
            priceOf(each, small),
        ],
    ];
    return shopReceipt(ticket, random, [heads, ...legLines(ticket, leg, random.pick([[], [GAP]]))]);
}

function paired(ticket, random) {
    const half = ({ bets: [bet], ...each }, at) => [
        matchOf(each, { size: 0.6, at, until: at + 0.27, bold: false }),
        betText(bet, bet.pickText, { size: 0.6, at: at + 0.29, until: at + 0.41, part: "pick" }),
        priceOf(each, { size: 0.6, at: at + 0.47 }),
    ];
    const { legs } = ticket;
    const pairs = legs.filter((_, at) => at % 2 === 0).map((_, at) => legs.slice(2 * at, 2 * at + 2));
    return shopReceipt(
        ticket,
        random,
        pairs.map((pair) => pair.flatMap((leg, side) => half(leg, side * 0.53))),
    );
}

function headed(ticket, random) {
    const leg = (each, bet) => [
        [centre(`${random.int(20000, 39999)} ${random.int(100, 9999)} Calcio - ${each.league}`, { size: 0.85 })],
        [left(`${each.date.slice(0, 5)} ${each.time}`, 0, { size: 0.85 }), matchOf(each, { at: 0.26 })],
        [betText(bet, `${bet.marketText}: ${bet.pickText}`), priceOf(each, { bold: true })],
    ];
    return shopReceipt(ticket, random, legLines(ticket, leg, [RULE]));
}

function numbered(ticket, random) {
    const leg = (each, bet, at) => [
        [matchOf(each, { text: `${at + 1}) ${each.match}`, until: 0.82 }), priceOf(each)],
        [betText(bet, `${bet.marketText}: ${bet.pickText}`, { at: 0.07, until: 1 })],
        [left(`${each.league}, ${each.date} ${each.time}`, 0.07, { size: 0.8 })],
    ];
    const totals = ticket.totals.map(([label, value]) => [right(`${label}: ${value}`)]);
    return shopReceipt(ticket, random, legLines(ticket, leg, [GAP]), totals);
}

function counter(ticket, random) {
    const leg = (each, bet) => [
        [betText(bet, `${bet.pickText} @ ${each.price}`, { bold: true, until: 1, part: "odds" })],
        [betText(bet, bet.marketText, { until: 1 })],
        [matchOf(each, { bold: false })],
    ];
    return shopReceipt(ticket, random, legLines(ticket, leg, [RULE]));
}

function itemised(ticket, random) {
    const leg = (each, bet) => [
        [matchOf(each, { text: each.match.toUpperCase(), until: 0.84 }), right(each.time)],
        [betText(bet, bet.marketText, { until: 1 })],
        [
            betText(bet, `Esito: ${bet.pickText}`, { until: 0.7, part: "pick" }),
            priceOf(each, { text: `Quota ${each.price}` }),
        ],
    ];
    return shopReceipt(ticket, random, legLines(ticket, leg, [GAP]));
}

export const RECEIPTS = {
    mixed: { set: mixed, languages: ["it", "en"], oddsFormats: ["point"] },
    columns: { set: columns, languages: ["it", "en"], oddsFormats: ["point"] },
    // It prints picks without their markets, so it takes only those that speak for themselves.
    paired: {
        set: paired,
        languages: ["it"],
        oddsFormats: ["comma"],
        types: ["system"],
        markets: ["result", "btts", "double_chance"],
    },
    agency: { set: agency, languages: ["it"], oddsFormats: ["comma", "point"] },
    shop: { set: shop, languages: ["en"], oddsFormats: ["point", "fraction", "fraction"] },
    kiosk: { set: kiosk, languages: ["en"], oddsFormats: ["point"] },
    table: { set: table, languages: ["it"], oddsFormats: ["comma"] },
    headed: { set: headed, languages: ["it"], oddsFormats: ["comma", "point"] },
    numbered: { set: numbered, languages: ["it", "en"], oddsFormats: ["point"] },
    counter: { set: counter, languages: ["en"], oddsFormats: ["fraction", "point"] },
    itemised: { set: itemised, languages: ["it"], oddsFormats: ["comma"] },
};
