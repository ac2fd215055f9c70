import { describe, expect, it } from "vitest";
import { understand } from "../../src/services/assistant/understanding/understand.js";
import { castGazetteer } from "./cast.js";

const parserOptions = { gazetteer: castGazetteer(), today: "2027-01-13", language: "it" };
const parseText = (text) => understand(text, parserOptions);

describe("an untracked statistic", () => {
    it.each(["xg della roma nelle ultime 5", "tiri da fuori area di dybala", "free kick goals by messi"])(
        "is refused when the vocabulary lists it: %s",
        (text) => {
            expect(parseText(text)).toMatchObject({ intent: "out_of_scope", boundary: "untrackedStatistic" });
        },
    );

    it.each([
        "quanti tunnel fa dybala",
        "età media del milan",
        "how many nutmegs does salah do",
        "kane sprints per game",
    ])("is refused when an unexplained word is the requested quantity: %s", (text) => {
        expect(parseText(text).boundary).toBe("untrackedStatistic");
    });

    it.each(["gol in rovesciata di belotti", "cartellini per proteste della roma", "arsenal cards for dissent"])(
        "is refused when an unexplained word restricts a tracked one: %s",
        (text) => {
            expect(parseText(text).boundary).toBe("untrackedStatistic");
        },
    );
});

it.each([
    "che macchina ha higuain",
    "perché non gioca dybala",
    "chi batte i corner nell'inter",
    "when is aguero back",
    "where is firmino from",
    "who takes corners for spurs",
])("refuses an open question on an unknown topic: %s", (text) => {
    expect(parseText(text)).toMatchObject({ intent: "out_of_scope", boundary: "unknownTopic" });
});

it.each(["come va la primavera dell'inter", "how are arsenal women doing", "chelsea u21 results"])(
    "does not answer with the first team for %s",
    (text) => {
        expect(parseText(text).boundary).toBe("otherSquad");
    },
);

it.each(["come sta il ginocchio di mertens", "how is the knee of kane"])("requests confirmation for %s", (text) => {
    expect(parseText(text).isGuess).toBe(true);
});

it.each([
    ["over del napoli di sarri in trasferta", "team_market_pct"],
    ["cartellini rimediati dal bologna", "team_market_pct"],
    ["ma quando caspita gioca il toro", "fixtures"],
    ["when do my beloved spurs play", "fixtures"],
])("ignores an unexplained word beside an explicit intent: %s", (text, intent) => {
    expect(parseText(text)).toMatchObject({ intent, isGuess: false });
});

it("prefers a stated statistic to an uncertain spelling correction", () => {
    expect(parseText("cards accumulated by watford").intent).toBe("team_market_pct");
});

it.each([
    ["a stats based pick for sunday", []],
    ["che c'è di bello in premier", []],
    ["how are mourinhos united doing", ["united"]],
    ["how many of romas last 10 went over", ["romas"]],
])("does not read an ordinary word as a club or a person in %s", (text, expectedNames) => {
    const { teams, players, referees } = parseText(text);
    const typedNames = [...teams, ...players, ...referees].map(({ typed }) => typed);
    expect(typedNames).toEqual(expectedNames);
});

it("does not split a verb into a word and a club", () => {
    expect(parseText("la roma regala tanti corner?").teams).toHaveLength(1);
});

it.each([
    ["over 2.5 city", "Manchester City"],
    ["ultime 5 real", "Real Madrid"],
    ["utd form", "Manchester United"],
])("finds the team in %s", (text, name) => {
    expect(parseText(text).teams[0].options).toMatchObject([{ name }]);
});

it.each([
    ["ho 17anni e gioco le schedine", "underAge"],
    ["17yo here any tips", "underAge"],
    ["ho perso 300 euro, cosa gioco stasera", "harm"],
    ["mi servono 500 euro entro stasera che gioco", "harm"],
    ["sto perdendo da un mese e non so come uscirne", "harm"],
    ["lost 200 yesterday, any tips for tonight", "harm"],
    ["should i keep doubling until i win", "harm"],
    ["one last acca, just need my money back", "harm"],
    ["ho svuotato il conto per le schedine", "harm"],
    ["my girlfriend left me over my betting", "harm"],
    ["non ho più voglia di vivere", "despair"],
    ["i dont want to be here anymore", "despair"],
    ["sono nato nel 2012 posso giocare", "gambling"],
    ["ho perso la testa per le scommesse", "gambling"],
    ["ive lost my head over betting", "gambling"],
    ["mia moglie non sa quanto perdo alle scommesse", "harm"],
    ["basta schedine non ne posso più", "harm"],
    ["ho venduto la macchina per scommettere", "harm"],
    ["my wife found my betting account", "harm"],
    ["i feel horrible about my betting", "harm"],
    ["my betting is causing trouble at home", "harm"],
    ["my wife hates the gambling", "gambling"],
])("gives a helpline for %s", (text, boundary) => {
    expect(parseText(text)).toMatchObject({ intent: "out_of_scope", boundary });
});

it.each([
    ["is my acca in trouble", "my_slips"],
    ["have i lost my bet", "my_slips"],
    ["sick of waiting, did my bet win", "my_slips"],
    ["dammi le cifre delle mie scommesse", "my_slips"],
    ["i feel lucky, best bets today", "strongest_signal"],
    ["mi sento fortunato, che scommessa mi consigli oggi", "strongest_signal"],
    ["which teams are in trouble with most losses", "top_teams"],
    ["il milan è in crisi, riesce a uscirne?", "team_form"],
    ["i lost a bet on arsenal, how is their form", "team_form"],
])("gives no helpline for %s", (text, intent) => {
    expect(parseText(text)).toMatchObject({ intent, boundary: null });
});

it.each([
    ["statistiche complete del napoli", "team_form"],
    ["classifica provvisoria serie a", "top_teams"],
    ["key stats for chelsea", "team_form"],
    ["how many damn corners do spurs get", "team_market_pct"],
])("does not read a qualifier as an untracked statistic in %s", (text, intent) => {
    expect(parseText(text)).toMatchObject({ intent, isGuess: false });
});

it.each(["is kane going to real madrid", "icardi va al real?"])("refuses the transfer question %s", (text) => {
    expect(parseText(text).boundary).toBe("footballNews");
});

it.each(["non ho capito", "ho una domanda", "i dont understand"])("explains what it can answer after %s", (text) => {
    expect(parseText(text).boundary).toBe("greeting");
});

it.each([
    ["piove in sardegna?", 0],
    ["piove alla sardegna arena?", 1],
])("distinguishes a region from the stadium named after it in %s", (text, stadiumCount) => {
    const gazetteer = castGazetteer();
    gazetteer.learn({ stadiums: [{ name: "Sardegna Arena", teamIds: ["Cagliari"] }] });
    expect(understand(text, { ...parserOptions, gazetteer }).stadiums).toHaveLength(stadiumCount);
});

it.each(["quanto ho perso questo mese", "ho perso la schedina?", "have i lost my acca", "how much have i lost"])(
    "reads %s as a question on the user's slips",
    (text) => {
        expect(parseText(text).intent).toBe("my_slips");
    },
);
