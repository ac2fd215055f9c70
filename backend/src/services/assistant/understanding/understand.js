import { careConcepts, nameHints, readConcepts } from "./concepts.js";
import { followUp } from "./follow-up.js";
import { intentOf, soundsLikePlayer } from "./intent.js";
import { FOOTBALL_LEXICON, languageOf } from "./lexicon.js";
import { readMarket } from "./market.js";
import { findMentions, withPlaceholders } from "./mentions.js";
import { readPeriod } from "./period.js";
import { boundaryOf, smallTalkOf } from "./scope.js";
import { tokenise } from "./tokens.js";

const MAX_NAMES = 3;
const BEFORE_A_NAME =
    /^(il|lo|la|l|del|dello|della|dell|nel|nella|nell|di|in|vs|contro|for|at|of|against|does|do|is|are|has|have|did|about)$/;
const NEEDS_A_NAME = ["form", "howIs", "goalTiming", "headToHead", "statistics", "whenPlays", "unknownPair"];

const wordsOf = (tokens) => tokens.map(({ word }) => word);
const isStray = (word) => word === "UNKNOWN" || (/^\p{Ll}/u.test(word) && !FOOTBALL_LEXICON.has(word));

function narrowed(name, fits) {
    const options = name.options.filter(fits);
    return options.length ? { ...name, options } : name;
}

function groupNames(mentions, text) {
    const ofKind = (kind) => {
        const named = mentions
            .filter((mention) => mention.kind === kind)
            .map(({ options, start, end, doubtful }) => ({
                typed: text.slice(start, end),
                options,
                start,
                end,
                doubtful,
            }));
        const isRepeat = ({ options }, at) =>
            options.length === 1 &&
            named.slice(0, at).some((earlier) => earlier.options.length === 1 && earlier.options[0] === options[0]);
        return named.filter((name, at) => !isRepeat(name, at)).slice(0, MAX_NAMES);
    };
    const teams = ofKind("team");
    const teamIds = teams.flatMap(({ options }) => options.map(({ id }) => id));
    // "Silva del City" is City's Silva.
    const players = ofKind("player").map((player) => narrowed(player, ({ teamId }) => teamIds.includes(teamId)));
    return { teams, players, leagues: ofKind("league"), referees: ofKind("referee"), stadiums: ofKind("stadium") };
}

/** Unknown words that stand where a name would are a team or a player without data, not words to pass over. */
function nameStrangers(mentions, tokens, question) {
    const { has, market, teams, players, leagues, referees, strayWords } = question;
    const unknown = mentions.filter(({ kind }) => kind === "unknown");
    const isCounted = market.stat && !/win|loss|points/.test(market.stat);
    const wantsName =
        !market.order &&
        !has("who", "which", "signal", "slip") &&
        (isCounted || has(...NEEDS_A_NAME) || has("connector"));
    const isNamed = teams.length + players.length + leagues.length + referees.length > 0;
    const isAlone = !isNamed && strayWords === unknown.length && (isCounted || strayWords <= 2);

    function isName({ from, to }) {
        const [before, after] = [tokens[from - 1]?.word ?? "", tokens[to]?.word];
        if (isNamed)
            return (
                teams.length === 1 &&
                !players.length &&
                (/^(vs|contro|against)$/.test(before) || after === "vs" || has("headToHead"))
            );
        const isMarked = tokens[from].capital || BEFORE_A_NAME.test(before);
        return isAlone && (wantsName || (isMarked && (isCounted || has("referee", "matchNoun", "whenPlays"))));
    }
    const kind =
        has("referee", "showsCards") && !has("unknownPair", "unknownTeam", "who")
            ? "referee"
            : soundsLikePlayer(question) && wantsName
              ? "player"
              : "team";
    return mentions.map((mention) =>
        unknown.includes(mention) && isName(mention) ? { ...mention, kind, options: [{ kind, id: null }] } : mention,
    );
}

function read(text, tokens, mentions, today) {
    const words = withPlaceholders(tokens, mentions);
    const { concepts, sentence } = readConcepts(words);
    careConcepts(wordsOf(tokens)).forEach((concept) => concepts.add(concept));
    const has = (...wanted) => wanted.some((concept) => concepts.has(concept));
    return {
        has,
        words,
        concepts: [...concepts],
        ...groupNames(mentions, text),
        market: readMarket(sentence, has),
        period: readPeriod(words, today, has("score", "lastMatch")),
        strayWords: words.filter(isStray).length,
    };
}

/**
 * What a question asks: `{ language, intent, boundary, teams, players, leagues, referees, stadiums, market, period,
 * concepts }`. Each name holds the `options` that it can mean; an option without an id is one we have no data for.
 * `previous` is this function's result for the question before, and `language` is used when the words do not tell.
 * `choice` is the id of the option that the user picked for an ambiguous name.
 */
export function understand(text, { gazetteer, today, language, previous, choice }) {
    const tokens = gazetteer.respell(tokenise(text));
    const hints = nameHints(wordsOf(tokens), languageOf(wordsOf(tokens), language));
    const mentions = findMentions(tokens, gazetteer, hints).map((name) => narrowed(name, ({ id }) => id === choice));
    let question = read(text, tokens, mentions, today);
    const boundary = boundaryOf(question);
    if (!boundary) {
        if (question.words.includes("UNKNOWN"))
            question = read(text, tokens, nameStrangers(mentions, tokens, question), today);
        question.intent = intentOf(question);
        if (previous) question = followUp(question, previous);
    }
    const { has, words, strayWords, intent, ...parts } = question;
    return {
        ...parts,
        language: languageOf(words, language),
        intent: intent ?? "out_of_scope",
        boundary: intent ? null : (boundary ?? smallTalkOf(question)),
    };
}
