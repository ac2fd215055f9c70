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

/** Whether concepts that are harmless on their own indicate gambling harm in combination. */
function indicatesHarm({ has, teams, players }) {
    if (has("lossStatement") && has("signal")) return true;
    // A doubtful name may be a miscorrected word: "andarsene" is not Andersen.
    const hasFootballSubject = has("teamNoun") || [...teams, ...players].some(({ doubtful }) => !doubtful);
    return has("distress") && has(...BETTING_CONCEPTS) && !hasFootballSubject;
}

/** The reason to refuse a question, or undefined. A name with a statistic takes precedence over an off-topic word. */
export function findBoundary(question) {
    const { has, market, teams, players, unexplained } = question;
    const unconditionalBoundary = [...CARE, ...REFUSED].find((concept) => has(concept));
    if (unconditionalBoundary) return unconditionalBoundary;
    if (indicatesHarm(question)) return "harm";

    const isNamed = teams.length + players.length > 0;
    const asksForFigures = (isCounted(market) && market.stat !== "untracked") || has(...CLEAR_TOPICS);
    const isStatisticalQuestion = isNamed && asksForFigures;
    const reportsLoss = has("lossStatement") && !has("balance") && (unexplained.count > 0 || has("gambling"));
    if (reportsLoss && !isStatisticalQuestion) return "gambling";
    if (has("slip") && has("mine") && !has("elsewhere")) return undefined;
    if (has("bookmaker")) return "bookmaker";

    if (isStatisticalQuestion) return undefined;
    // "My wife" and "my holiday" are off-topic words, but beside gambling they may describe its harm.
    if (!isNamed && has("mine") && has("gambling") && has("footballNews", "elsewhere")) return "gambling";
    if (has("footballNews")) return "footballNews";
    const isAboutMatch = isNamed && has("reading", "tv", "kickOff") && (teams.length > 1 || has("matchNoun", "tv"));
    return has("elsewhere") && !isAboutMatch ? "elsewhere" : undefined;
}

/** The boundary that depends on the question's `intent`, such as a statistic that the engine lacks, or undefined. */
export function findIntentBoundary(question) {
    const { has, intent, market, teams, players, leagues, stadiums, unexplained } = question;
    const hasName = teams.length + players.length + leagues.length > 0;
    const hasRole = (role) => unexplained.roles.includes(role);
    const refersToMatch = hasName || stadiums.length > 0 || has("matchNoun");
    if (intent === "weather" && hasRole("location") && !refersToMatch) return "elsewhere";
    if (has("gambling") && !hasName && !isIntentExplicit(question)) return "gambling";
    if (NON_STATISTICAL_INTENTS.includes(intent) || !(intent || hasName)) return undefined;
    if (has("untrackedStatistic")) return "untrackedStatistic";
    if (MATCH_INTENTS.includes(intent)) return undefined;

    const hasUnknownQuantity = hasRole("quantity") && !isCounted(market) && !has("form", "goalTiming");
    if (hasUnknownQuantity || hasRole("modifier")) return "untrackedStatistic";
    // "Who takes corners for Spurs?" requests a person, so the team's corner count does not answer it.
    if (has("opensWithWho") && teams.length === 1 && intent === "team_market_pct") return "unknownTopic";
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
