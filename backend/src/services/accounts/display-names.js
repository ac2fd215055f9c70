import { randomInt } from "node:crypto";
import { DataSet, RegExpMatcher, englishDataset, englishRecommendedTransformers, parseRawPattern } from "obscenity";
import { Refusal } from "../../refusal.js";

const POSITIONS = [
    "Bomber",
    "Capitano",
    "Fantasista",
    "Libero",
    "Mediano",
    "Mezzala",
    "Portiere",
    "Regista",
    "Terzino",
];

// In the matcher's syntax, where | is the edge of a word. It reads most doubled letters as one, so "cazzo" is "cazo".
const ITALIAN_ABUSE = [
    "cazo|",
    "|cazi|",
    "|cazon",
    "coglion",
    "fanculo",
    "|culo|",
    "|figa|",
    "|froci",
    "|merd",
    "mignot",
    "minchi",
    "|negri|",
    "pompin",
    "putan",
    "richion",
    "stronz",
    "|teron",
    "|troia|",
    "|zingar",
    "porco[ ]dio",
    "|dio[ ]cane",
    "|dio[ ]porco",
    "|dio[ ]boia",
    "porca[ ]madon",
    "hitler",
    "|nazi|",
    "nazist",
];

// Italian words and footballers that the English list would stop.
const HARMLESS = [
    "analis",
    "analit",
    "assa",
    "asse",
    "assi",
    "asso",
    "assu",
    "cuma",
    "cummings",
    "fagi",
    "fagn",
    "gyorgy",
    "pissar",
    "rapet",
    "semeno",
    "semenz",
];

const STAFF_WORDS = /novanta|\b(admin|amministrator|curat(or|ric)|moderat(or|ric)|staff\b)/;
const ADVERTISING = /www\.|\w\.(com|it|net|org|me|io|bet)\b|telegram|whatsapp|(\d[ .-]?){7}/;

const abuse = new DataSet().addAll(englishDataset);
for (const pattern of ITALIAN_ABUSE) abuse.addPhrase((phrase) => phrase.addPattern(parseRawPattern(pattern)));
for (const term of HARMLESS) abuse.addPhrase((phrase) => phrase.addWhitelistedTerm(term));
const abuseMatcher = new RegExpMatcher({ ...abuse.build(), ...englishRecommendedTransformers });

/** A first name for Community that says nothing about the address. */
export function generateDisplayName() {
    return `${POSITIONS[randomInt(POSITIONS.length)]} ${randomInt(1000, 10_000)}`;
}

/** False for abuse, advertising, and a name that passes for staff. */
export function isDecentName(name, role) {
    const plain = name.normalize("NFKD").replace(/\p{M}/gu, "").replaceAll("_", " ").toLowerCase();
    const passesForStaff = role !== "curator" && STAFF_WORDS.test(plain);
    return !(passesForStaff || ADVERTISING.test(plain) || abuseMatcher.hasMatch(plain.replace(/\b\d+\b/g, "")));
}

export function requireDecentName(name, { role }) {
    if (isDecentName(name, role)) return;
    throw new Refusal(400, "name_not_allowed", "A name cannot offend, advertise, or pass for Novanta's staff.");
}
