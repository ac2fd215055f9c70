import { readFileSync, readdirSync } from "node:fs";
import { CLUBS } from "@novanta/backend/services/names/known/clubs.js";
import { COACHES } from "@novanta/backend/services/names/known/coaches.js";
import { COUNTRIES } from "@novanta/backend/services/names/known/countries.js";
import { CLASSES } from "@novanta/backend/services/scan/model/classes.js";
import { LEXICON } from "@novanta/backend/services/scan/text/wording/lexicon.js";

const LOCALES_DIRECTORY = new URL("../../../mobile/assets/locales/", import.meta.url);
const CHARACTERS = CLASSES.slice(1, -2);
const LETTERS = "abcdefghijklmnopqrstuvwxyz";
const DIGITS = "0123456789";
const SHORT_TOKENS =
    "1 2 X 1 2 X 1X X2 12 1X2 GG NG SI NO U/O O U F v v V V vs / | - - - - - + & @ x / * > | • = 1° 2° 1T 2T 1st 2nd 10th";
// A network that saw only correct words would learn to guess a damaged letter from its neighbours.
const MISSPELLING_RATE = 0.1;
const NONSENSE_RATE = 0.05;

function extractWords(texts) {
    const words = texts.join(" ").match(/\p{L}+/gu);
    return words.filter((word) => [...word].every((letter) => CLASSES.includes(letter)));
}

const localeTexts = readdirSync(LOCALES_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith(".json"))
    .flatMap((path) => readFileSync(new URL(path, LOCALES_DIRECTORY), "utf8").match(/(?<=: ").*/g));
const BETTING_WORDS = extractWords(LEXICON.filter(({ isClipped }) => !isClipped).map(({ phrase }) => phrase));
const NAMES = extractWords([CLUBS, COUNTRIES, COACHES].flat());
const WORD_LISTS = [BETTING_WORDS, BETTING_WORDS, NAMES, NAMES, [...new Set(extractWords(localeTexts))]];

const generateString = (random, characters, length) => Array.from({ length }, () => random.pick(characters)).join("");
// A slashed zero is easily read as 8, and the margins of a 1 as spaces, so these digits are more frequent.
const generateDigits = (random, length) => generateString(random, `${DIGITS}000118`, length);
const generateInteger = (random) => String(random.int(0, random.pick([3, 9, 9, 30, 120])));
const generateDecimal = (random, length) =>
    generateInteger(random) + random.pick(".,") + generateDigits(random, length);

function generateDate(random) {
    const parts = [random.int(1, 31), random.int(1, 12), random.pick([0, 2000]) + random.int(15, 39)];
    return parts.map((part) => String(part).padStart(2, "0")).join(random.pick("////-."));
}

function generateWord(random, applyCase) {
    if (random.chance(NONSENSE_RATE)) return applyCase(generateString(random, LETTERS, random.int(1, 6)));
    const letters = [...random.pick(random.pick(WORD_LISTS)).toLowerCase()];
    if (random.chance(MISSPELLING_RATE)) letters[random.int(0, letters.length - 1)] = random.pick(LETTERS);
    return applyCase(letters.join(""));
}

const TOKEN_GENERATORS = [
    (random) => random.pick(SHORT_TOKENS.split(" ")),
    (random) => random.pick(SHORT_TOKENS.split(" ")),
    (random) => random.pick(SHORT_TOKENS.split(" ")),
    (random) => generateDecimal(random, 2),
    (random) => generateDecimal(random, 2),
    (random) => random.pick(["", "", "+", "-"]) + generateDecimal(random, 1),
    (random) => random.pick("€£$@+-*") + generateDecimal(random, 2),
    (random) => generateInteger(random) + random.pick("///-") + generateInteger(random),
    (random) => random.pick("1X2") + random.pick("/-+") + random.pick("1X2"),
    (random) => `${random.pick("1X2")} ${random.pick("OoeE+")}`,
    (random) => generateInteger(random) + random.pick(["", "", "+", ")", ".", "%", "€", "x"]),
    (random) => Array.from({ length: random.int(2, 3) }, () => generateDigits(random, 2)).join(random.pick("/:-.")),
    (random) => `${String(random.int(0, 23)).padStart(2, "0")}:${random.pick(["00", "15", "30", "45", "28", "56"])}`,
    (random) => generateDigits(random, random.int(2, 5)),
    generateDate,
    (random) => generateString(random, random.pick([CHARACTERS, DIGITS + LETTERS.toUpperCase()]), random.int(1, 3)),
    (random) => random.pick(`${LETTERS}qqq`).toUpperCase() + random.pick([".", ".", `:${generateDecimal(random, 2)}`]),
    (random) =>
        random.pick([
            "-",
            "-",
            "|",
            "U/O",
            "O/U",
            "GG/NG",
            "(F)",
            "&",
            "&",
            "Il",
            "ID",
            random.pick("-=**.##").repeat(random.int(2, 5)),
        ]),
];

const CASES = [
    (word) => word.toUpperCase(),
    (word) => word.toUpperCase(),
    (word) => word[0].toUpperCase() + word.slice(1),
    (word) => word[0].toUpperCase() + word.slice(1),
    (word) => word,
];

/** Returns at least `minLength` characters of words, numbers and symbols like a slip's, in random order. */
export function generateText(random, minLength) {
    const applyCase = random.pick(CASES);
    const wordRate = minLength < 10 ? 0.25 : 0.55;
    let text = "";
    while (text.length < minLength) {
        const token = random.chance(wordRate) ? generateWord(random, applyCase) : random.pick(TOKEN_GENERATORS)(random);
        text += random.chance(0.08) ? random.pick([`(${token})`, `(${token})`, `[${token}]`]) : token;
        text += random.chance(0.86)
            ? " "
            : random.pick([": ", ": ", ". ", ", ", ", ", "/", "/", "-", ".", "+", "'", "... "]);
    }
    return [...text].filter((character) => CLASSES.includes(character)).join("");
}
