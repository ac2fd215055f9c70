import { foldedWords } from "../../names/fold.js";
import { RANK } from "./gazetteer.js";
import { EVERYDAY_LEXICON, FOOTBALL_LEXICON, LEXICON } from "./lexicon.js";

const LONGEST_NAME = 6;
const BEFORE_NO_NAME = /^(a|an|which|what|how|very|so|too|that|this|my|your|un|una|che|chi|piu|quanti|cartellini)$/;
const AUXILIARY = /^(are|do|did|have|will|can)$/;
const ARTICLE = /^(the|in|il|lo|la|le|i|del|della|dei|al|alla)$/;
const BEFORE_A_NATION = /^(for|of|l|la|dell|della|nell|nella)$/;
/** Each is one club's name and also a fixture, with when it reads as the fixture. */
const TWO_CLUBS = new Map([
    ["inter milan", ({ isAboutFixture, language }) => isAboutFixture || language === "it"],
    ["chievo verona", ({ isAboutFixture }, before) => isAboutFixture && !ARTICLE.test(before)],
    ["lazio roma", () => true],
    ["juventus torino", () => true],
]);

const isPerson = ({ kind }) => kind === "player" || kind === "referee";
const isUnknownWord = (word) => !LEXICON.has(word) && /^\p{L}/u.test(word);
const isSmallTalk = (word) => EVERYDAY_LEXICON.has(word) && !FOOTBALL_LEXICON.has(word);

/** Whether an ordinary word, such as "city", "long" or "rossi", is used here as a name. */
function readsAsName(tokens, at, phrases) {
    const { word, capital, respelt } = tokens[at];
    const { rank, entities } = phrases.get(word);
    const [entity] = entities;
    const [before, after] = [tokens[at - 1]?.word ?? "", tokens[at + 1]?.word];
    if (entity.kind === "team" && before === "the" && word.endsWith("s")) return true;
    if (!EVERYDAY_LEXICON.has(word)) return capital && !respelt && rank <= RANK.surname;
    if (capital || (entity.kind === "team" && AUXILIARY.test(before))) return true;
    if (after === "one" || (word === "nice" && after === "weather") || (isSmallTalk(after) && !phrases.has(after)))
        return false;
    return !BEFORE_NO_NAME.test(before) && !(isPerson(entity) && (ARTICLE.test(before) || /^\d/.test(before)));
}

/** After "in", one word of a stadium's name is a region: "in Sardegna" is not the Sardegna Arena. */
const isRegion = ({ rank, entities }, previousWord) =>
    previousWord === "in" && rank > RANK.surname && entities[0].kind === "stadium";

function findLongestSpan(tokens, index, phrases) {
    for (let length = Math.min(LONGEST_NAME, tokens.length - index); length > 0; length--) {
        const words = tokens.slice(index, index + length).map(({ word }) => word);
        const entry = phrases.get(words.join(" "));
        if (!entry || (entry.rank === RANK.firstName && tokens[index].respelt)) continue;
        if (length === 1 && LEXICON.has(words[0]) && !readsAsName(tokens, index, phrases)) continue;
        if (length === 1 && isRegion(entry, tokens[index - 1]?.word)) continue;
        if (length > 1 && isPerson(entry.entities[0]) && words.every((word) => FOOTBALL_LEXICON.has(word))) continue;
        return { from: index, to: index + length, ...entry };
    }
    return isUnknownWord(tokens[index].word) ? { from: index, to: index + 1, entities: [] } : null;
}

/** Joins a word to the name after it: "harry" to H. Kane, or "cole" to a Palmer who is none of ours. */
function joined(tokens, first, second) {
    const span = { ...second, from: first.from };
    const isLoose = ({ entities, rank, from, to }) =>
        !entities.length ||
        (to - from === 1 && (rank >= RANK.part || tokens[from].respelt) && entities[0].kind !== "team");
    if (second.entities.some(isPerson) && first.to - first.from === 1 && first.entities.every(isPerson)) {
        const initial = tokens[first.from].word[0];
        const entities = second.entities.filter(({ name }) => foldedWords(name)[0].startsWith(initial));
        if (entities.length) return { ...span, entities };
        if (first.rank === RANK.firstName && second.to - second.from === 1)
            return { ...span, entities: [{ kind: "player", id: null }] };
    }
    return !second.entities.length && isLoose(first) ? span : null;
}

function findSpans(tokens, phrases) {
    const spans = [];
    for (let at = 0; at < tokens.length;) {
        const span = findLongestSpan(tokens, at, phrases);
        const whole = span && spans.at(-1)?.to === at && joined(tokens, spans.at(-1), span);
        if (whole) spans.pop();
        if (span) spans.push(whole || span);
        at = span?.to ?? at + 1;
    }
    return spans;
}

/** "Inter Milan" is a derby when no other team is named and the question reads like one about a match. */
function splitFixture(spans, tokens, phrases, hints) {
    const teams = spans.filter(({ entities }) => entities[0]?.kind === "team");
    const own = teams.length === 1 ? tokens.slice(teams[0].from, teams[0].to) : [];
    const isFixture = TWO_CLUBS.get(own.map(({ word }) => word).join(" "));
    if (!isFixture || !(own[1].afterDash || isFixture(hints, tokens[teams[0].from - 1]?.word))) return spans;
    const sides = own.map(({ word }, at) => ({
        from: teams[0].from + at,
        to: teams[0].from + at + 1,
        ...phrases.get(word),
    }));
    return spans.flatMap((span) => (span === teams[0] ? sides : span));
}

/** In "marcatori francia" the country is its league, as in "in francia", and not its national team. */
function asLeague(span, tokens, phrases) {
    const isBare = span.to - span.from === 1 && !BEFORE_A_NATION.test(tokens[span.from - 1]?.word);
    return { ...span, ...(isBare && phrases.get(`in ${tokens[span.from].word}`)) };
}

/** A surname can be a player's and a referee's, and a club's name a player's too. */
function likeliestKind(entities, isAboutReferees) {
    const order = [
        "derby",
        "team",
        "league",
        "stadium",
        ...(isAboutReferees ? ["referee", "player"] : ["player", "referee"]),
    ];
    return order.find((kind) => entities.some((entity) => entity.kind === kind)) ?? "unknown";
}

/**
 * The names in a question, in order: `{ kind, options, from, to, start, end, doubtful }`, where `options` are all that
 * the name can mean. Words that we do not know have the kind "unknown". A doubtful name may be only a word.
 */
export function findMentions(tokens, { phrases }, hints) {
    const { isAboutReferees, expectsLeague } = hints;
    const found = findSpans(tokens, phrases).map((span) => (expectsLeague ? asLeague(span, tokens, phrases) : span));
    const spans = splitFixture(found, tokens, phrases, hints);
    const mentions = spans.flatMap(({ from, to, entities, rank }) => {
        const kind = likeliestKind(entities, isAboutReferees);
        const own = tokens.slice(from, to);
        const [{ word, capital, start }] = own;
        const isCommonPhrase = kind === "referee" && own.every((token) => LEXICON.has(token.word));
        const isCommonWord = own.length === 1 && (LEXICON.has(word) || rank === RANK.firstName);
        const doubtful = !capital && (isCommonWord || isCommonPhrase || own.some(({ respelt }) => respelt));
        const span = { from, to, start, end: own.at(-1).end, doubtful };
        if (kind === "derby") return entities[0].sides.map((options) => ({ ...span, kind: "team", options }));
        return { ...span, kind, options: entities.filter((entity) => entity.kind === kind) };
    });
    const hasClearName = mentions.some(({ kind, doubtful }) => kind !== "unknown" && !doubtful);
    const teamIds = mentions.flatMap(({ kind, options }) => (kind === "team" ? options.map(({ id }) => id) : []));
    const belongs = ({ kind, options }) =>
        kind === "referee" ? isAboutReferees : options.some(({ teamId }) => teamIds.includes(teamId));
    // In "il Napoli cala" the verb is no surname, unless its bearer plays for Napoli.
    const followsTeam = ({ from, to }, at) =>
        to - from === 1 && !tokens[from].capital && mentions[at - 1]?.kind === "team" && mentions[at - 1].to === from;
    const isOutweighed = ({ kind, doubtful }) =>
        doubtful && (hasClearName || (kind === "referee" && teamIds.length > 0));
    // In "mourinhos united" the possessive is not a misspelt Moutinho.
    const isPossessive = ({ from, to }, index) =>
        tokens[from].respelt && mentions[index + 1]?.kind === "team" && mentions[index + 1].from === to;
    const isSuspect = (mention, index) =>
        isPerson(mention) && (isOutweighed(mention) || followsTeam(mention, index) || isPossessive(mention, index));
    return mentions.filter((mention, index) => !isSuspect(mention, index) || belongs(mention));
}

/** The question's words with each name replaced by its kind in capitals, as patterns expect them. */
export function withPlaceholders(tokens, mentions) {
    return tokens.flatMap(({ word }, at) => {
        const covering = mentions.filter(({ from, to }) => from <= at && at < to);
        if (!covering.length) return word;
        return covering.filter(({ from }) => from === at).map(({ kind }) => kind.toUpperCase());
    });
}
