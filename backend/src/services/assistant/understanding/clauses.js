import { readConcepts } from "./concepts.js";
import { findMentions, withPlaceholders } from "./mentions.js";
import { readPeriod } from "./period.js";

const MOST_CLAUSES = 8;

/** Concepts that small talk has too. */
const IDLE =
    "greeting thanks connector most which pronoun mine scored past lastMatch opinion now early late versus between".split(
        " ",
    );

function saysSomething(tokens, { gazetteer, today }) {
    const mentions = findMentions(tokens, gazetteer, {});
    const words = withPlaceholders(tokens, mentions);
    const hasName = mentions.some(({ kind, doubtful }) => kind === "team" || (kind !== "unknown" && !doubtful));
    const hasConcept = [...readConcepts(words).concepts].some((concept) => !IDLE.includes(concept));
    return (
        hasName ||
        hasConcept ||
        words.join() === "UNKNOWN" ||
        /\d/.test(words.join()) ||
        Boolean(readPeriod(words, today))
    );
}

/** Drops the clauses around a question that only make conversation: "scusa il disturbo, …, grazie mille". */
export function withoutSmallTalk(tokens, setting) {
    const clauses = [...new Set(tokens.map(({ clause }) => clause))].map((number) =>
        tokens.filter(({ clause }) => clause === number),
    );
    const telling =
        clauses.length > 1 && clauses.length <= MOST_CLAUSES
            ? clauses.filter((clause) => saysSomething(clause, setting))
            : [];
    return telling.length > 0 ? telling.flat() : tokens;
}
