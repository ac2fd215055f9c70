// A layout put together at random from the habits of many bookmakers, so that no template can fit it.
import { GAP, RULE, betText, left, legLines, matchOf, priceOf, right, shopReceipt, totalLines } from "./parts.js";

const SMALL = { size: 0.82 };
const LABELS = {
    it: {
        market: ["Mercato", "Scommessa", "Tipo"],
        pick: ["Segno", "Pronostico", "Selezione"],
        price: ["Q.", "Quota:"],
    },
    en: { market: ["Market", "Bet"], pick: ["Selection", "Pick", "Your pick"], price: ["Price", "Odds"] },
};

/** Each gives the lines above, or below, that say when and where a match is played. */
const DETAILS = [
    () => [],
    (leg) => [[left(`${leg.league} - ${leg.date} ${leg.time}`, 0, SMALL)]],
    (leg) => [[left(`${leg.date} ${leg.time}`, 0, SMALL), right(leg.league.toUpperCase(), 1, SMALL)]],
    (leg) => [[left(`#${4410 + 37 * leg.row} ${leg.league}`, 0, SMALL)], [left(`${leg.date} - ${leg.time}`, 0, SMALL)]],
];

const MATCHES = [
    (leg) => [matchOf(leg)],
    (leg) => [matchOf(leg, { text: leg.match.toUpperCase() })],
    (leg) => [matchOf(leg, { text: leg.match.replace(/ (-|v) /, " vs ") })],
    (leg) => [left(`${2207 + 91 * leg.row}`), matchOf(leg, { at: 0.13 })],
    (leg) => [matchOf(leg, { text: `${leg.row + 1}. ${leg.match}` })],
    (leg) => [matchOf(leg, { text: `${leg.match} (${leg.time})` })],
];

const TOTALS = [
    totalLines,
    (totals) => totals.map(([label, value]) => [left(`${label.toUpperCase()}: ${value}`)]),
    (totals) => totals.map(([label, value]) => [left(label.padEnd(28, ".")), right(value)]),
    (totals) => totals.flatMap(([label, value]) => [[left(label, 0, SMALL)], [left(value, 0, { bold: true })]]),
];

function arrangements(labels) {
    const market = (bet, style) => betText(bet, bet.marketText, style);
    const pick = (bet, style) => betText(bet, bet.pickText, { part: "pick", ...style });
    const priced = (bet, text) => betText(bet, text, { until: 1, part: "odds" });
    return [
        (match, leg, bet) => [match, [market(bet)], [pick(bet), priceOf(leg)]],
        (match, leg, bet) => [match, [pick(bet), priceOf(leg)], [market(bet, SMALL)]],
        (match, leg, bet) => [[pick(bet), priceOf(leg)], match, [market(bet, SMALL)]],
        (match, leg, bet) => [[market(bet, SMALL)], [pick(bet), priceOf(leg)], match],
        (match, leg, bet) => [[betText(bet, `${bet.marketText} - ${bet.pickText}`), priceOf(leg)], match],
        (match, leg, bet) => [match, [priced(bet, `${bet.marketText}: ${bet.pickText} (${leg.price})`)]],
        (match, leg, bet) => [
            match,
            [betText(bet, `${bet.pickText} (${bet.marketText})`), priceOf(leg, { text: `@ ${leg.price}` })],
        ],
        (match, leg, bet) => [
            match,
            [market(bet, { until: 0.52 }), pick(bet, { at: 0.55, until: 0.86 }), priceOf(leg)],
        ],
        (match, leg, bet) => [
            match,
            [market(bet, { text: `${labels.market}: ${bet.marketText}`, until: 1 })],
            [pick(bet, { text: `${labels.pick}: ${bet.pickText}`, until: 1 })],
            [priced(bet, `${labels.price} ${leg.price}`)],
        ],
    ];
}

export function mixed(ticket, random) {
    const labels = Object.fromEntries(
        Object.entries(LABELS[ticket.language]).map(([field, words]) => [field, random.pick(words)]),
    );
    const [details, match, totals, arrange] = [DETAILS, MATCHES, TOTALS, arrangements(labels)].map(random.pick);
    const detailsFirst = random.chance(0.6);
    const leg = (each, bet) => {
        const lines = arrange(match(each), each, bet);
        return detailsFirst ? [...details(each), ...lines] : [...lines, ...details(each)];
    };
    return shopReceipt(ticket, random, legLines(ticket, leg, random.pick([[], [GAP], [RULE]])), totals(ticket.totals));
}
