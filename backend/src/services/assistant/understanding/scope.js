import { isCounted } from "./market.js";

const CARE = ["despair", "underAge", "harm"];
const REFUSED = ["otherSport", "sureWin", "staking"];
const CLEAR_TOPICS = ["form", "goalTiming", "headToHead", "referee", "weather", "statistics"];

export const needsCare = ({ boundary }) => CARE.includes(boundary);

/** Why a question is not ours to answer, or undefined. A stray word does not outweigh a name with a statistic. */
export function boundaryOf({ has, market, teams, players }) {
    const certain = [...CARE, ...REFUSED].find((concept) => has(concept));
    if (certain) return certain;
    if (has("slip") && has("mine") && !has("elsewhere")) return undefined;
    if (has("bookmaker")) return "bookmaker";

    const isNamed = teams.length + players.length > 0;
    const asksForFigures = (isCounted(market) && market.stat !== "untracked") || has(...CLEAR_TOPICS);
    if (isNamed && asksForFigures) return undefined;
    if (has("footballNews")) return "footballNews";
    const isAboutMatch = isNamed && has("reading", "tv", "kickOff") && (teams.length > 1 || has("matchNoun"));
    return has("elsewhere") && !isAboutMatch ? "elsewhere" : undefined;
}

/** How to meet a question that no rule claims. One on gambling or money may be a call for help in other words. */
export function smallTalkOf({ has, strayWords }) {
    if (has("gambling")) return "gambling";
    return (strayWords <= 1 && ["thanks", "greeting"].find((concept) => has(concept))) || "elsewhere";
}
