import { UNEXPLAINED_ROLES } from "../vocabulary/unexplained.js";
import { listMatchedWords } from "./concepts.js";
import { NEUTRAL_LEXICON } from "./lexicon.js";
import { compile, conceptsIn } from "./patterns.js";

const PLACEHOLDER = "UNEXPLAINED";
const ROLE_PATTERNS = compile(UNEXPLAINED_ROLES);
/** These concepts have no effect outside a question on goal times, so there they explain no word. */
const TIMING_CONCEPTS = ["early", "late"];

/**
 * Finds the content words of `sentence` that belong to no name and to none of its `concepts`.
 * Returns their `count`, and the keys of UNEXPLAINED_ROLES in which they appear as `roles`.
 */
export function findUnexplainedWords(sentence, concepts) {
    const isActive = (concept) => concepts.includes("goalTiming") || !TIMING_CONCEPTS.includes(concept);
    const matchedWords = new Set(concepts.filter(isActive).flatMap((concept) => listMatchedWords(sentence, concept)));
    const isUnexplained = (word) =>
        word === "UNKNOWN" || (/^\p{Ll}/u.test(word) && !NEUTRAL_LEXICON.has(word) && !matchedWords.has(word));
    const words = sentence.split(" ").map((word) => (isUnexplained(word) ? PLACEHOLDER : word));
    return {
        count: words.filter((word) => word === PLACEHOLDER).length,
        roles: conceptsIn(words.join(" "), ROLE_PATTERNS),
    };
}
