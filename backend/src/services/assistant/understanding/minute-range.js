import { sentenceOf } from "./patterns.js";

const LAST_MINUTE = 90;
const MINUTE = "(?:the |il |l |del |dell )?([1-9]\\d?)[a-z]*";
const UNIT = "(?:min|mins|minutes|minuti)";

/** Each pattern has a function of its captured minutes. The first pattern that matches applies. */
const RANGE_READERS = [
    [`(?:between|from|tra|fra|dal) ${MINUTE} (?:${UNIT} )?(?:and|to|e|al) ${MINUTE}`, (from, to) => [from + 1, to]],
    [`(?:first|opening|primi|before|prima|entro) ${MINUTE}`, (to) => [1, to]],
    [`(?:after|dopo|oltre) ${MINUTE}`, (from) => [from + 1, LAST_MINUTE]],
    [`(?:last|final|ultimi) ${MINUTE} ${UNIT}`, (length) => [LAST_MINUTE - length + 1, LAST_MINUTE]],
    ["(?:first|opening) half hour|prima (?:mezz ora|mezzora)", () => [1, 30]],
    ["(?:last|final) half hour|ultima (?:mezz ora|mezzora)|after the hour", () => [61, LAST_MINUTE]],
    ["before (?:half time|halftime|ht|the break|the interval)|end of (?:the )?first half", () => [31, 45]],
    ["(?:prima|ridosso) dell intervallo|(?:fine|finale) (?:del |di )?primo tempo", () => [31, 45]],
    ["after (?:half time|halftime|ht|the break|the interval)|start of (?:the )?second half", () => [46, 60]],
    ["dopo l intervallo|(?:inizio|avvio) (?:del |di |della )?(?:secondo tempo|ripresa)", () => [46, 60]],
].map(([source, getRange]) => [new RegExp(` (?:${source}) `), getRange]);

const clampMinute = (minute) => Math.min(Math.max(minute, 1), LAST_MINUTE);

/** The match minutes that a question on goal times names, as an inclusive `[from, to]`, or undefined. */
export function readMinuteRange(words, hasConcept) {
    const sentence = sentenceOf(words);
    for (const [pattern, getRange] of RANGE_READERS) {
        const minutes = pattern.exec(sentence)?.slice(1).map(Number);
        if (!minutes) continue;
        const [from, to] = getRange(...minutes).map(clampMinute);
        return from <= to ? [from, to] : undefined;
    }
    if (hasConcept("early") === hasConcept("late")) return undefined;
    return hasConcept("early") ? [1, 15] : [76, LAST_MINUTE];
}
