import { GAP, RULE, betText, left, legLines, matchOf, priceOf, right, shopReceipt } from "./parts.js";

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

export const RECEIPTS = {
    agency: { set: agency, languages: ["it"], oddsFormats: ["comma", "point"] },
    shop: { set: shop, languages: ["en"], oddsFormats: ["point", "fraction", "fraction"] },
    kiosk: { set: kiosk, languages: ["en"], oddsFormats: ["point"] },
    table: { set: table, languages: ["it"], oddsFormats: ["comma"] },
};
