// What one tap can fill in on a row. Nothing here is applied until the user takes it.
import { parseMarket } from "@novanta/rules/markets/codes.js";
import { onMatch, onOwnEvent, onOwnMarket, onPlayer } from "./edits";
import { numberText, oddsText, pairing } from "./rows";

const FEW_PICKS = 3;

const suggest = (kind, changes) => ({ kind, changes });

function bets(row, { offers, causes, words }, language) {
    const offered = {
        market: row.market ?? offers.market,
        pick: row.pick ?? offers.pick ?? null,
        line: row.line || numberText(offers.line, language),
    };
    const isNews = offered.market && Object.keys(offered).some((field) => offered[field] !== row[field]);
    // An offered `other` would duplicate the "ownMarket" suggestion.
    const isOwnMarket = offered.market === "other" && !row.market && Boolean(words);
    const picks = (!row.pick && parseMarket(row.market)?.picks) || [];
    const otherPicks = picks.length <= FEW_PICKS ? picks.filter((pick) => pick !== offered.pick) : [];
    const isHandicap = parseMarket(offered.market)?.line?.least < 0;
    const isSignUnknown = isHandicap && causes.line === "ambiguous" && !row.line && offers.line;
    return [
        isNews && !isOwnMarket && suggest("bet", offered),
        isSignUnknown && suggest("bet", { ...offered, line: numberText(-offers.line, language) }),
        ...otherPicks.map((pick) => suggest("bet", { pick })),
        !row.market && words && suggest("ownMarket", onOwnMarket(words)),
    ];
}

const prices =
    (field) =>
    (row, { offers }, language) => {
        const text = oddsText(offers[field], language);
        return [text && text !== row[field] && suggest("odds", { [field]: text })];
    };

const BY_FIELD = {
    matchId(row, { candidates, event, offers }) {
        const eventName = event ?? (offers.home && offers.away && pairing(offers.home, offers.away));
        return [
            ...candidates.matches.map((match) => suggest("match", onMatch(row, match))),
            eventName && suggest("ownEvent", onOwnEvent(eventName)),
        ];
    },
    market: bets,
    pick: bets,
    line: bets,
    playerId(_row, { candidates, player, offers }) {
        const name = player ?? offers.player;
        return [
            ...candidates.players.map((candidate) => suggest("player", onPlayer(candidate))),
            name && suggest("ownPlayer", onPlayer({ name })),
        ];
    },
    odds: prices("odds"),
    groupOdds: prices("groupOdds"),
};

/** Whether the row would be settled automatically if it did not count extra time. */
export const hasNormalTimeOffer = (row) => row.market === "other" && Boolean(row.reading?.inNormalTime);

function inNormalTime(row, { inNormalTime: bet, player }, language) {
    if (!hasNormalTimeOffer(row)) return [];
    return [suggest("normalTime", { ...bet, line: numberText(bet.line, language), playerName: player })];
}

/** `[{ kind, changes }]` for the field that a row lacks, or with no field for a row that lacks none. */
export function suggestionsFor(row, field, language) {
    return row.reading ? (BY_FIELD[field] ?? inNormalTime)(row, row.reading, language).filter(Boolean) : [];
}
