// Layouts that the practice set lacks, for measuring.
import { GAP, RULE, betText, centre, left, legLines, matchOf, priceOf, right, shopReceipt } from "./parts.js";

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

export const HELD_OUT_RECEIPTS = {
    headed: { set: headed, languages: ["it"], oddsFormats: ["comma", "point"] },
    numbered: { set: numbered, languages: ["it", "en"], oddsFormats: ["point"] },
    counter: { set: counter, languages: ["en"], oddsFormats: ["fraction", "point"] },
    itemised: { set: itemised, languages: ["it"], oddsFormats: ["comma"] },
};
