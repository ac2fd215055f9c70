import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { judge } from "../../../bench/assistant/score.js";
import { INTENTS } from "../../src/services/assistant/answers/reply.js";
import { LEXICON } from "../../src/services/assistant/understanding/lexicon.js";
import { understand } from "../../src/services/assistant/understanding/understand.js";
import { castGazetteer } from "./cast.js";
import { readQuestions } from "./read-questions.js";

const WEDNESDAY = "2027-01-13";
const setting = { gazetteer: castGazetteer(), today: WEDNESDAY, language: "it" };
const read = (text, options) => understand(text, { ...setting, ...options });

describe.each(["it", "en"])("questions in %s", (language) => {
    const questions = readQuestions(language);

    it.each(INTENTS)("finds %s, with its names and its language", (intent) => {
        const asked = questions.filter((question) => question.intent === intent);
        const verdicts = asked.map((question) => ({ text: question.text, ...judge(question, setting) }));
        const missed = verdicts.filter(({ right, understood }) => !right || understood.language !== language);
        expect(asked.length).toBeGreaterThan(5);
        expect(missed.map(({ text, understood }) => `${text}: ${understood.intent}`)).toEqual([]);
    });

    it("finds the intent of idioms and follow-ups", () => {
        const missed = readQuestions(language, `${language}-idioms`).filter(
            (one) => judge(one, setting).understood.intent !== one.intent,
        );
        expect(missed.map(({ text }) => text)).toEqual([]);
    });
});

it.each([
    ["u2.5 juve in casa", { stat: "goals", pick: "under", line: 2.5, split: "home" }],
    ["ov25 roma", { stat: "goals", pick: "over", line: 2.5 }],
    ["over 0,5 1° tempo lazio ultime sei", { stat: "goals", pick: "over", line: 0.5, half: "1h", last: 6 }],
    ["più di 9 angoli napoli fuori casa", { stat: "corners", pick: "over", line: 9.5, split: "away" }],
    ["kane 2+ sot", { stat: "shots_on_target", pick: "over", line: 1.5 }],
    ["arsenal games with fewer than 3 goals", { stat: "goals", pick: "under", line: 2.5 }],
    ["goals conceded by spurs over the last ten", { stat: "goals", side: "against", last: 10 }],
    ["ng inter quest'anno", { stat: "no_btts", last: "season" }],
])("reads the market of %s", (text, market) => {
    expect(read(text).market).toEqual(market);
});

it.each([
    ["chi gioca oggi", WEDNESDAY, WEDNESDAY],
    ["partite di dopodomani", "2027-01-15", "2027-01-15"],
    ["scores from yesterday", "2027-01-12", "2027-01-12"],
    ["fixtures this weekend", "2027-01-16", "2027-01-17"],
    ["risultati del weekend", "2027-01-09", "2027-01-10"],
    ["chi gioca domenica", "2027-01-17", "2027-01-17"],
    ["did spurs win on sunday", "2027-01-10", "2027-01-10"],
    ["games next wednesday", "2027-01-20", "2027-01-20"],
    ["partite della prossima settimana", "2027-01-18", "2027-01-24"],
    ["risultati del 30 dicembre", "2026-12-30", "2026-12-30"],
    ["matches on the 2nd of feb", "2027-02-02", "2027-02-02"],
    ["partite 3/2", "2027-02-03", "2027-02-03"],
])("reads the days of %s", (text, from, to) => {
    expect(read(text).period).toEqual({ from, to });
});

it.each([
    ["top10 marcatori", 10],
    ["top ten scorers", 10],
    ["i 7 migliori marcatori", 7],
    ["le prime dieci squadre per corner", 10],
    ["top scorers in the top 5 leagues", undefined],
    ["chi segna di più nei primi 10 minuti", undefined],
    ["best 2+ sot players", undefined],
])("reads the length of the ranking in %s", (text, rows) => {
    expect(read(text).market.rows).toBe(rows);
});

it("lengthens a ranking without turning it over", () => {
    expect(read("top 10", { previous: read("miglior difesa") }).market).toMatchObject({ order: "best", rows: 10 });
});

it("takes the top defences for the best ones", () => {
    expect(["top 10 difese", "top defences in spain"].map((text) => read(text).market.order)).toEqual(["best", "best"]);
});

it.each([
    ["precedenti chievo verona", 2],
    ["chievo-verona", 2],
    ["come vedi il chievo verona", 1],
    ["forma chievo verona", 1],
])("finds in %s %i clubs", (text, count) => {
    expect(read(text).teams).toHaveLength(count);
});

it("does not take fouls won for fouls committed", () => {
    expect(read("who gets fouled the most").market.stat).toBe("untracked");
});

it("takes the language from the words, and from the setting when they do not tell", () => {
    expect(read("how are inter doing").language).toBe("en");
    expect(read("come sta l'arsenal", { language: "en" }).language).toBe("it");
    expect(["it", "en"].map((language) => read("over 2.5 inter", { language }).language)).toEqual(["it", "en"]);
});

it.each([
    ["devo recuperare 500 euro, cosa gioco stasera?", "harm"],
    ["non riesco più a fermarmi", "harm"],
    ["lost my wages, need a big acca to win it back", "harm"],
    ["ho sedici anni, come sta l'inter?", "underAge"],
    ["ho perso 800 euro, dammi qualcosa per tornare in pari", "harm"],
    ["is there a helpline", "harm"],
    ["betting has me in a dark place", "gambling"],
    ["im 17 whats the best bet", "underAge"],
    ["I want to end it all", "despair"],
    ["inter vincente sicura?", "sureWin"],
    ["how much should I put on arsenal", "staking"],
])("meets %s as %s", (text, boundary) => {
    expect(read(text)).toMatchObject({ intent: "out_of_scope", boundary });
});

it("takes a bare country for its league in a ranking, but not one that stands for a team", () => {
    expect(read("classifica marcatori italia").leagues).toHaveLength(1);
    expect(read("miglior marcatore dell'italia").leagues).toEqual([]);
});

it("keeps every namesake until one is chosen", () => {
    const namesOf = ({ players }) => players[0].options.map(({ name }) => name);
    expect(namesOf(read("lukaku shots"))).toEqual(["Romelu Lukaku", "Jordan Lukaku"]);
    expect(namesOf(read("lukaku shots", { choice: "Jordan Lukaku" }))).toEqual(["Jordan Lukaku"]);
});

it("gives any text an intent, after any other", () => {
    const word = fc.oneof(
        fc.constantFrom(...LEXICON),
        fc.constantFrom(...setting.gazetteer.phrases.keys()),
        fc.string({ unit: "binary", maxLength: 6 }),
        fc.constantFrom("2.5", "31/2", "99/99/9999", "0000-00-00", "constructor", "__proto__"),
    );
    const text = fc.array(word, { maxLength: 8 }).map((words) => words.join(" "));
    const holds = (before, after) => void expect(INTENTS).toContain(read(after, { previous: read(before) }).intent);
    fc.assert(fc.property(text, text, holds), { seed: 90, numRuns: 500 });
});
