const PUNCTUATED_NUMBER = /^(?=.*\d)[\dOog]+([.,:/][\dOog]+)+$/;
// A range such as 0-2 is matched first, so that its 0 never counts as the end of the word before it.
const RUN = /0-\d|(?:(?!0-\d)[\p{L}\d])+(?:[.,]\d+)?/gu;

const asLetterO = (run) => run.replace(/0/g, (_, at) => (at > 0 && /\p{Ll}/u.test(run) ? "o" : "O"));

/** The first pattern that a run of letters and digits matches decides its spelling. */
const SPELLINGS = [
    [/^(?!Il$)[Il]{2,3}$/, (run) => "I".repeat(run.length)], // Austria Wien ll
    [/^[Il]st$/, () => "1st"],
    [/^(1x2?|x2)$/, (run) => run.toUpperCase()],
    [/^\p{Lu}\p{Ll}+1\p{Ll}+$/u, (run) => run.replace("1", "l")], // Bundes1iga
    [/^l[blmnprstv]\p{Ll}{2}/u, (run) => `I${run.slice(1)}`], // lnter
    [/^\d[\dO]*\d$/, (run) => run.replaceAll("O", "0")], // 34O0
    [/^0*(\p{L}0*){2,}$/u, asLetterO], // C0MO
];

/** O and 0, I, l and 1, and g and 9 look alike in many faces, so their neighbours in a word decide. */
export function settleLookalikes(word) {
    if (PUNCTUATED_NUMBER.test(word)) return word.replace(/o/gi, "0").replaceAll("g", "9");
    return word.replace(RUN, (run) => SPELLINGS.find(([pattern]) => pattern.test(run))?.[1](run) ?? run);
}
