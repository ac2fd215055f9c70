import { fold } from "./fold.js";

/** A club is masculine in Italian, as its town is not: il Bologna. These, and adjectives such as Cremonese, are feminine. */
const FEMININE =
    /^(as |ss |acf |uc |us )?(roma|lazio|juve|fiorentina|sampdoria|spal|reggina|triestina|real sociedad|dinamo|lokomotiv|stella rossa|pro |virtus|\w+(ese|iana|tana|nana)\b)/;

const FORMS = {
    "": { il: "il ", lo: "lo ", la: "la ", l: "l'" },
    di: { il: "del ", lo: "dello ", la: "della ", l: "dell'" },
    in: { il: "nel ", lo: "nello ", la: "nella ", l: "nell'" },
};

function getArticle(name) {
    const folded = fold(name);
    if (/^h?[aeiou]/.test(folded)) return "l";
    if (FEMININE.test(folded)) return "la";
    // The spoken names of these letters start with a vowel: l'RB Leipzig.
    if (/^[FLMNRS][B-DF-HJ-NP-TV-Z]{1,2} /.test(name)) return "l";
    return /^(s[cpqtvwlmn][a-z]|st |[zxy]|gn)/.test(folded) ? "lo" : "il";
}

/** A club with its article, joined to "di" or "in" if given: l'Inter, della Roma, nello Stoke. */
export const club = (name, preposition = "") => FORMS[preposition][getArticle(name)] + name;

/** The article follows the spoken number: il 51%, l'80%, lo 0%. */
export function thePercent(value) {
    const whole = Math.round(value);
    if (whole === 0) return "lo 0%";
    return `${/^(1|11|8\d?)$/.test(whole) ? "l'" : "il "}${whole}%`;
}
