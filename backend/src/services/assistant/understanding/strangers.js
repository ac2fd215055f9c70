import { PLAYER_STATS, isCounted } from "./market.js";

const BEFORE_A_NAME =
    /^(il|lo|la|l|del|dello|della|dell|nel|nella|nell|al|allo|di|a|in|for|at|of|does|do|is|are|has|have|did|about|watch)$/;
const AGAINST = /^(vs|contro|against)$/;
const NEEDS_A_NAME = [
    "form",
    "howIs",
    "goalTiming",
    "headToHead",
    "statistics",
    "average",
    "whenPlays",
    "unknownPair",
    "connector",
];
const TAKES_A_NAME = ["referee", "weather", "tv", "reading", "matchNoun", "kickOff", "scorer", "table", "playerNoun"];

function needsName({ has, market, period }) {
    if (has("goalTiming", "headToHead", "unknownPair", "showsCards")) return true;
    if (market.order || has("who", "which", "signal", "slip", "teamNoun") || (period && has("manyMatches")))
        return false;
    return isCounted(market) || Boolean(market.last) || has(...NEEDS_A_NAME);
}

function likeliestKind(question) {
    const { has, market } = question;
    if (has("unknownTeam", "unknownPair", "who", "goalTiming", "headToHead", "fixtures", "score")) return "team";
    if (has("referee", "showsCards")) return "referee";
    const isTeamMarket =
        market.side === "against" || market.half || market.split || (market.stat === "goals" && market.pick);
    // Most clubs are in our table and take an article in Italian, so a bare name is more likely a player's.
    return needsName(question) && (!market.stat || PLAYER_STATS.includes(market.stat)) && !isTeamMarket
        ? "player"
        : "team";
}

function standsForName({ from, to }, tokens, question) {
    const { has, market, teams, players, leagues, referees, stadiums, words, strayWords } = question;
    const [before, after] = [tokens[from - 1]?.word ?? "", tokens[to]?.word ?? ""];
    if (players.length + referees.length + stadiums.length + leagues.length > 0 || teams.length > 1) return false;
    if (teams.length === 1)
        return AGAINST.test(before) || AGAINST.test(after) || tokens[from].afterDash || has("headToHead");

    // Among other words that have nothing to do with football, it is just one more.
    const unknownWords = words.filter((word) => word === "UNKNOWN").length;
    if (!isCounted(market) && (strayWords > unknownWords || strayWords > 2)) return false;
    const isMarked = tokens[from].capital || BEFORE_A_NAME.test(before) || to === tokens.length;
    return needsName(question) || (isMarked && !has("signal") && (isCounted(market) || has(...TAKES_A_NAME)));
}

/**
 * Unknown words that stand where a name would become a team, player or referee without data. Passing over them
 * would answer "top scorer at Zorbton" with everyone's top scorer.
 */
export function nameStrangers(mentions, tokens, question) {
    const kind = likeliestKind(question);
    const isName = (mention) => mention.kind === "unknown" && standsForName(mention, tokens, question);
    return mentions.map((mention) => (isName(mention) ? { ...mention, kind, options: [{ kind, id: null }] } : mention));
}
