import { GAP, RULE, betText, centre, left, legLines, matchOf, priceOf, right, totalLines } from "./parts.js";

const QUIET = { size: 0.82, tone: "quiet" };
const STRONG = { bold: true };

const appScreen = (title, body) => [
    [left("09:41", 0.03, STRONG), right("5G  87%", 0.97, QUIET)],
    GAP,
    [centre(title, { size: 1.25, bold: true })],
    RULE,
    ...body,
];

function basket(ticket, random) {
    const chosen = ticket.title.slice(0, 3).toUpperCase();
    const tabs = ["SINGOLA", "MULTIPLA", "SISTEMI"].map((tab, at) =>
        left(tab, 0.03 + at * 0.3, { pill: tab.startsWith(chosen) }),
    );
    const leg = (each, bet) => [
        [left(`CALCIO - ${each.league.toUpperCase()} | ${each.time}`, 0, QUIET)],
        [matchOf(each, { text: `${random.int(1000, 9999)}  ${each.match.toUpperCase()}` })],
        [betText(bet, `${bet.marketText}: ${bet.pickText}`, { tone: "accent" }), priceOf(each, STRONG)],
    ];
    const buttons = [left("PRENOTA", 0.15, { pill: true }), right("GIOCA", 0.85, { pill: true })];
    return appScreen(ticket.title, [
        tabs,
        RULE,
        ...legLines(ticket, leg, [RULE]),
        ...totalLines(ticket.totals),
        GAP,
        buttons,
    ]);
}

function shareCard(ticket) {
    const leg = (each, bet) => [
        [matchOf(each, { until: 0.72 }), right(`${each.date.slice(0, 5)} - ${each.time}`, 1, QUIET)],
        [betText(bet, `${bet.marketText}: ${bet.pickText}`, { size: 0.85 }), priceOf(each, STRONG)],
    ];
    return appScreen("Il mio biglietto", [
        [left(ticket.title)],
        ...totalLines(ticket.totals),
        RULE,
        ...legLines(ticket, leg, [RULE]),
    ]);
}

function stacked(ticket) {
    const leg = (each, bet) => [
        [left(`${each.date} | ${each.time}`, 0, QUIET)],
        [matchOf(each, { text: each.home })],
        [matchOf(each, { text: each.away })],
        [betText(bet, `${bet.marketText}: ${bet.pickText}`), priceOf(each, { pill: true })],
    ];
    return appScreen(ticket.title, [...legLines(ticket, leg, [RULE]), ...totalLines(ticket.totals)]);
}

function pickFirst(ticket) {
    const leg = (each, bet) => [
        [betText(bet, bet.pickText, { bold: true, tone: "accent" }), priceOf(each, STRONG)],
        [betText(bet, bet.marketText, QUIET)],
        [matchOf(each, { bold: false, size: 0.9, until: 0.85 }), right(each.time, 1, QUIET)],
    ];
    const labels = ticket.totals.map(([label], at) => left(label, at / ticket.totals.length, QUIET));
    const values = ticket.totals.map(([, value], at) => left(value, at / ticket.totals.length, STRONG));
    return appScreen(ticket.title, [
        ...legLines(ticket, leg, [GAP]),
        RULE,
        labels,
        values,
        GAP,
        [centre("Cash Out £1.40", { pill: true })],
    ]);
}

function totalsFirst(ticket, random) {
    const leg = (each, bet) => [
        [left(`Game ID: ${random.int(10000, 99999)} | ${each.date.slice(0, 5)} ${each.time}`, 0, QUIET)],
        [matchOf(each)],
        [
            right("Pick", 0.16, QUIET),
            betText(bet, `${bet.pickText} @${each.price}`, { at: 0.21, until: 1, part: "odds" }),
        ],
        [right("Market", 0.16, QUIET), betText(bet, bet.marketText, { at: 0.21, until: 1 })],
    ];
    return appScreen("Ticket Details", [
        [left(ticket.title)],
        ...totalLines(ticket.totals),
        RULE,
        ...legLines(ticket, leg, [RULE]),
    ]);
}

export const SCREENS = {
    basket: { set: basket, languages: ["it"], oddsFormats: ["point"], screen: true },
    shareCard: { set: shareCard, languages: ["it"], oddsFormats: ["point"], screen: true },
    stacked: { set: stacked, languages: ["it"], oddsFormats: ["point", "comma"], screen: true },
    pickFirst: { set: pickFirst, languages: ["en"], oddsFormats: ["point", "fraction", "american"], screen: true },
    totalsFirst: { set: totalsFirst, languages: ["en"], oddsFormats: ["point"], screen: true },
};
