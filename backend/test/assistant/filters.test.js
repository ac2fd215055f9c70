import { describe, expect, it } from "vitest";
import { understand } from "../../src/services/assistant/understanding/understand.js";
import { castGazetteer } from "./cast.js";

const TODAY = "2027-01-13";
const parserOptions = { gazetteer: castGazetteer(), today: TODAY, language: "it" };
const parseText = (text, previous) => understand(text, { ...parserOptions, previous });

describe("a date range", () => {
    it.each([
        ["gol del napoli a novembre", "2026-11-01", "2026-11-30"],
        ["arsenal form since christmas", "2026-12-25", TODAY],
        ["over inter dal 15 ottobre", "2026-10-15", TODAY],
        ["punti del milan nel 2027", "2027-01-01", "2027-12-31"],
        ["chelsea goals last month", "2026-12-01", "2026-12-31"],
        ["chelsea goals in the last month", "2026-12-14", TODAY],
        ["corner della roma ultime 3 settimane", "2026-12-23", TODAY],
        ["arsenal fixtures in april", "2027-04-01", "2027-04-30"],
    ])("is read from %s", (text, from, to) => {
        expect(parseText(text).market.dateRange).toEqual({ from, to });
    });

    it("is not a match count", () => {
        expect(parseText("spurs goals last 2 months").market.last).toBeUndefined();
    });

    it("is the period of a question on slips", () => {
        expect(parseText("am i up this month").period).toEqual({ from: "2027-01-01", to: "2027-01-31" });
    });

    it.each(["arsenal games on tv in april", "segnali di aprile", "weather for the arsenal game in april"])(
        "is the upcoming period of %s",
        (text) => {
            expect(parseText(text).period).toEqual({ from: "2027-04-01", to: "2027-04-30" });
        },
    );

    it("is inherited by a follow-up", () => {
        const previous = parseText("gol del napoli a novembre");
        expect(parseText("e i corner?", previous).market.dateRange).toEqual(previous.market.dateRange);
    });

    it("is replaced by a follow-up's match count", () => {
        const { market } = parseText("e nelle ultime 5?", parseText("gol del napoli a novembre"));
        expect(market).toEqual({ stat: "goals", last: 5 });
    });
});

it.each(["chi gioca stasera", "games tonight"])("marks the evening in %s", (text) => {
    expect(parseText(text).period).toEqual({ from: TODAY, to: TODAY, isEvening: true });
});

it.each([
    ["gol presi dal torino tra il 60 e il 75", [61, 75]],
    ["juve gol dopo l'80", [81, 90]],
    ["gol della roma prima dell'intervallo", [31, 45]],
    ["do spurs score in the first 20 minutes", [1, 20]],
    ["do united score in the last 10 minutes", [81, 90]],
    ["do liverpool concede late", [76, 90]],
])("reads the minutes of %s", (text, minuteRange) => {
    expect(parseText(text).market.minuteRange).toEqual(minuteRange);
});

it.each([
    ["quante partite del napoli non sono finite over 2.5", { pick: "under", line: 2.5 }],
    ["arsenal games that didnt have more than 3 goals", { pick: "under", line: 3.5 }],
    ["liverpool games without btts", { stat: "no_btts" }],
    ["chi non ha mai perso in casa", { stat: "loss", order: "least" }],
    ["quale squadra non prende mai cartellini", { stat: "cards", order: "least" }],
    ["quale squadra non fa mai over", { pick: "under", order: "most" }],
])("applies the negation in %s", (text, market) => {
    expect(parseText(text).market).toMatchObject(market);
});

it.each([
    ["nelle partite del liverpool segnano spesso tutte e due?", { stat: "btts" }],
    ["do both sides tend to score when everton play", { stat: "btts" }],
    ["quanti cartellini subisce il genoa", { stat: "cards", side: "for" }],
    ["spurs team goals over 1.5", { side: "for", line: 1.5 }],
    ["how many corners do palace give away", { stat: "corners", side: "against" }],
    ["l'udinese quante volte fa gol e lo prende", { stat: "btts" }],
    ["doppiette di icardi", { stat: "goals", line: 1.5 }],
    ["most lenient ref", { order: "least" }],
])("reads the implied market of %s", (text, market) => {
    expect(parseText(text).market).toMatchObject(market);
});
