import { isIntentExplicit, lacksSummaryCue } from "./guesses.js";
import { isCounted } from "./market.js";

const CARE = ["despair", "underAge", "harm"];
const REFUSED = ["otherSport", "otherSquad", "sureWin", "staking"];
const BETTING_CONCEPTS = ["gambling", "slip", "betNoun", "losses"];
const CLEAR_TOPICS = ["form", "goalTiming", "headToHead", "referee", "weather", "statistics", "table"];
/** These intents are answered without a statistic, so an untracked one in the question does not prevent the answer. */
const NON_STATISTICAL_INTENTS = ["my_slips", "weather", "tv", "referee"];
/** These intents have a topic of their own, and take a statistic only as an option. */
const MATCH_INTENTS = ["match_reading", "head_to_head", "strongest_signal"];
/** Beside these concepts, an unexplained word is likelier an unfamiliar phrasing than another topic. */
const STATISTICAL_CUES = ["lately", "frequency", "season", "nextMatch"];

export const needsCare = ({ boundary }) => CARE.includes(boundary);

/** The reason to refuse a question, or undefined. A name with a statistic takes precedence over an off-topic word. */
export function findBoundary({ has, market, teams, players, unexplained }) {
    const unconditionalBoundary = [...CARE, ...REFUSED].find((concept) => has(concept));
    if (unconditionalBoundary) return unconditionalBoundary;
    const isNamed = teams.length + players.length > 0;
    if (has("lossStatement") && has("signal")) return "harm";
    if (has("distress") && has(...BETTING_CONCEPTS) && !isNamed) return "harm";
    if (has("lossStatement") && !has("balance") && (unexplained.count > 0 || has("gambling"))) return "gambling";
    if (has("slip") && has("mine") && !has("elsewhere")) return undefined;
    if (has("bookmaker")) return "bookmaker";

    const asksForFigures = (isCounted(market) && market.stat !== "untracked") || has(...CLEAR_TOPICS);
    if (isNamed && asksForFigures) return undefined;
    if (has("footballNews")) return "footballNews";
    const isAboutMatch = isNamed && has("reading", "tv", "kickOff") && (teams.length > 1 || has("matchNoun", "tv"));
    return has("elsewhere") && !isAboutMatch ? "elsewhere" : undefined;
}

/** The boundary of a question that requests a statistic or an attribute that the engine lacks, or undefined. */
export function findUntrackedBoundary(question) {
    const { has, intent, market, teams, players, leagues, stadiums, unexplained } = question;
    const hasName = teams.length + players.length + leagues.length > 0;
    const hasRole = (role) => unexplained.roles.includes(role);
    if (intent === "weather" && hasRole("location") && !hasName && stadiums.length === 0) return "elsewhere";
    if (has("gambling") && !hasName && !isIntentExplicit(question)) return "gambling";
    if (NON_STATISTICAL_INTENTS.includes(intent) || !(intent || hasName)) return undefined;
    if (has("untrackedStatistic")) return "untrackedStatistic";
    if (MATCH_INTENTS.includes(intent)) return undefined;

    const hasUnknownQuantity = hasRole("quantity") && !isCounted(market) && !has("form", "goalTiming");
    if (hasUnknownQuantity || hasRole("modifier")) return "untrackedStatistic";
    // "Who takes corners for Spurs?" requests a person, so the team's corner count does not answer it.
    if (has("opensWithWho") && teams.length === 1 && intent?.startsWith("team_")) return "unknownTopic";
    if (has(...STATISTICAL_CUES)) return undefined;
    const asksForAttribute = hasRole("attribute") || has("why") || (has("openQuestion") && lacksSummaryCue(question));
    return asksForAttribute && hasName && !isIntentExplicit(question) ? "unknownTopic" : undefined;
}

/** The boundary of a message without an intent. One on gambling, or on the user, may be a request for help. */
export function findFallbackBoundary({ has, strayWords }) {
    if (has("gambling", "distress")) return "gambling";
    const smallTalk = strayWords <= 1 && ["thanks", "greeting"].find((concept) => has(concept));
    return smallTalk || (has("personalStatement") ? "gambling" : "elsewhere");
}
