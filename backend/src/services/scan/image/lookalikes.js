const PUNCTUATED_NUMBER = /^(?=.*\d)[£€$@(+-]?[\dOoglI]+([.,:/][\dOoglI]+)+[€)]?$/;
const MISREAD_ASTERISKS = /^[*W%]+%[*W%]*$/;
// A range such as 0-2 is matched first, so that its 0 never counts as the end of the word before it.
const RUN = /0-\d|(?:(?!0-\d)[\p{L}\d])+(?:[.,]\d+)?/gu;
// Letters whose two cases differ only in size.
const CASELESS_LETTERS = /[cosuvwxz]/gi;

const asLetterO = (run) => run.replace(/0/g, (_, at) => (at > 0 && /\p{Ll}/u.test(run) ? "o" : "O"));

const spellAsDigits = (text) => text.replace(/o/gi, "0").replaceAll("g", "9").replace(/[lI]/g, "1");

/** Gives the ambiguous letters of `run` the case of its other letters. The first letter can be a capital in any word. */
function unifyCase(run) {
    const evidence = run.slice(1).replace(CASELESS_LETTERS, "").replace(/[Il]/g, "");
    if (/^\p{Lu}{2,}$/u.test(evidence))
        return run.replaceAll("l", "I").replace(CASELESS_LETTERS, (letter) => letter.toUpperCase());
    if (!/^\p{Ll}+$/u.test(evidence)) return run;
    return run[0] + run.slice(1).replaceAll("I", "l").toLowerCase();
}

/** The first pattern that a run of letters and digits matches decides its spelling. */
const SPELLINGS = [
    [/^(?!Il$)[Il]{2,3}$/, (run) => "I".repeat(run.length)], // Austria Wien ll
    [/^[Il]st$/, () => "1st"],
    [/^q[Oo0]$/, () => "90"],
    [/^\dOth$/, spellAsDigits],
    [/^(Sl|lD|lN)$/, (run) => run.replace("l", "I")],
    [/^([1Il]x2?|x2)$/i, (run) => spellAsDigits(run).toUpperCase()],
    [/^\p{Lu}\p{Ll}+1\p{Ll}+$/u, (run) => run.replace("1", "l")], // Bundes1iga
    [/^l[bclmnprstv]\p{Ll}{2}/u, (run) => `I${run.slice(1)}`], // lnter
    [/^(\d[\dO]+|l\d+)$/, spellAsDigits], // 34O0
    [/^0*(\p{L}0*){2,}$/u, (run) => unifyCase(asLetterO(run))], // C0MO
];

/** O and 0, I, l and 1, and g and 9 look alike in many faces, so their neighbours in a word decide. */
export function settleLookalikes(word) {
    if (PUNCTUATED_NUMBER.test(word)) return spellAsDigits(word);
    if (MISREAD_ASTERISKS.test(word)) return "*".repeat(word.length);
    return word
        .replace(/(?<=\([+-]?)O(?=[.,]\d)/, "0")
        .replace(/(?<=\.)Il$/, "II")
        .replace(/(?<=\p{Lu}{2})\|(?=\p{Lu}?(:|$))/u, "I")
        .replace(RUN, (run) => SPELLINGS.find(([pattern]) => pattern.test(run))?.[1](run) ?? run);
}
