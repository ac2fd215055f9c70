import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { club, thePercent } from "../../src/services/names/italian-articles.js";
import { WORDING } from "../../src/services/assistant/wording/index.js";
import { startTestApi } from "../support/api.js";
import { openMatch, placeSlip } from "../support/slips.js";
import { event } from "../support/snapshots.js";
import { assistantSeason } from "./season.js";

let api;
beforeAll(async () => {
    api = await startTestApi();
    await api.feed(assistantSeason());
});
afterAll(() => api.close());

async function converse(...texts) {
    const user = await api.signIn();
    let response;
    for (const text of texts) response = await user.post("/assistant", { text, language: "it" });
    expect(response.status).toBe(200);
    return response.body;
}

const ANSWERS = [
    [
        "come sta l'inter?",
        "team_form",
        "L'Inter è in buona forma: 10 punti nelle ultime 5, con 9 gol fatti e 4 subiti.",
    ],
    ["how are lazio doing", "team_form", "Lazio are struggling: 1 point from their last 5, scoring 5 and conceding 9."],
    [
        "over 2.5 dell'inter in casa",
        "team_market_pct",
        "Over 2,5: 3 su 3 partite dell'Inter in casa (100%). La media del campionato è il 58%.",
    ],
    [
        "how many corners do inter take at home",
        "team_market_pct",
        "Inter average 8 corners taken per match at home: 24 in 3 matches.",
    ],
    ["percentuale over in serie a", "team_market_pct", "Over 2,5 in Serie A: 58%, su 12 partite."],
    ["quando segna l'inter", "team_goal_bands", "L'Inter segna di più nei minuti 1–15 (9 gol su 12)"],
    [
        "precedenti inter milan",
        "head_to_head",
        "Negli ultimi 2 precedenti: 1 vittoria dell'Inter, nessuna vittoria del Milan e 1 pareggio.",
    ],
    ["what do you make of inter v milan", "match_reading", "3 of Inter's 3 home matches"],
    ["quanti gol ha fatto sartori", "player_stats", "Luca Sartori: 12 gol in 6 presenze, 2 a partita."],
    [
        "who shoots on target most",
        "top_players",
        "Luca Sartori tops the list, averaging 2 shots on target over 6 matches.",
    ],
    [
        "quale squadra subisce più gol",
        "top_teams",
        "Il Milan ha il dato più alto, con una media di 1,67 gol subiti in 6 partite.",
    ],
    [
        "chi arbitra l'inter",
        "referee",
        "Paolo Neri arbitra Inter–Milan, oggi alle 20:45. Estrae in media 3,17 cartellini a partita (12 partite).",
    ],
    ["che tempo fa a san siro", "weather", "pioggia, 6,5 °C"],
    ["where can I watch milan", "tv", "Inter v Milan, today at 20:45 Rome time, is on Canale Sport."],
    ["chi gioca stasera", "fixtures", "Stasera ci sono 2 partite in calendario: "],
    ["did roma win", "live_score", "Roma v Milan ended 3–2"],
    ["best game for over 2.5 today", "strongest_signal", "the best record so far is in Inter v Milan"],
    ["l'inter segna di più nel primo o nel secondo tempo?", "team_market_pct", "9 in 6 partite"],
    ["when did inter last lose", "team_form", "Inter last lost on Sunday, 8 November 2026 (Roma v Inter, 1–0)"],
    ["quanti gol ha fatto sartori il 29 novembre", "player_stats", "Luca Sartori, Inter–Roma: 4 gol."],
    ["risultato primo tempo della roma il 6 dicembre", "live_score", "tempo: 3–0."],
    ["segnale più forte di oggi", "strongest_signal", "Il segnale più forte è"],
    ["capocannoniere ultime 2", "top_players", "Luca Sartori è in testa, con 6 gol in 2 partite."],
    [
        "who shoots on target most away",
        "top_players",
        "Marco Okafor tops the list, averaging 1.67 shots on target over 3 matches away from home.",
    ],
    ["what position are inter", "team_form", "Inter are 1st on points in Serie A. This season Inter have 13 points"],
    ["inter milan over 2.5 o gg?", "match_reading", "Over 2,5: 3 su 3 partite dell'Inter in casa"],
    ["how many goals did sartori score in his last match", "player_stats", "has 2 goals in his last match"],
    ["quanti gol ha fatto sartori contro il milan", "player_stats", "4 gol in 2 presenze contro il Milan"],
    ["does sartori score more at home or away", "player_stats", "has 3 goals in his last 3 away"],
    ["quanti gol ha fatto l'inter contro la roma", "head_to_head", "Gol: 2,5 a partita."],
    ["risultati del 6 dicembre", "live_score", "Roma–Milan 3–2"],
    ["squadre con più pareggi in casa", "top_teams", "A pari merito: il Milan e la Roma."],
    ["punti dell'inter a novembre", "team_form", "In quel periodo l'Inter ha raccolto 10 punti in 5 partite"],
    ["inter goals scored since 20 november", "team_market_pct", "per match: 7 in 3 matches."],
    ["gol di sartori dal 25 novembre", "player_stats", "6 gol in 2 presenze"],
    ["how often do inter not win", "team_market_pct", "Draws: 1 of 6 matches for Inter (17%). Defeats: 1 of 6"],
    ["quanti 0-0 ha fatto la roma", "team_market_pct", "Under 0,5: 1 su 6 partite della Roma"],
    ["inter goals per game", "team_market_pct", "That is 2 for them and 0.83 for their opponents."],
    ["corner dell'inter in casa", "team_market_pct", "La media delle avversarie è di 3."],
    ["quante ne ha vinte di fila l'inter", "team_form", "L'Inter viene da 2 vittorie di fila."],
    ["when did lazio last win", "team_form", "Lazio have not won in 6 matches this season."],
    ["sartori goals and assists", "player_stats", "has 12 goals, 0 assists"],
    ["who is fourth in serie a", "top_teams", "Lazio are 4th on points in Serie A."],
    ["do inter score in the first 20 minutes", "team_goal_bands", "In minutes 1–30 Inter have scored 9 and conceded 3"],
    ["quando segnano inter e milan", "team_goal_bands", "Il Milan segna di più nei minuti 76–90 (5 gol su 9)"],
    ["when did sartori last score at home", "player_stats", "(Inter v Roma, 4–0)"],
    ["who won the last inter v milan meeting", "head_to_head", "The latest, Milan v Inter, ended 1–1"],
    ["chi ha segnato in roma milan", "live_score", "Paolo Ferri per la Roma; Marco Okafor per il Milan."],
];

/** Dates, times and quarters of an hour are not figures. */
const NOT_A_FIGURE = /\d+ \p{L}+ \d{4}|\d\d:\d\d|(?<=minut\w+ )\d+–\d+/gu;
const numbersIn = (text) => (text.match(/\d+(?:[.,]\d+)?/g) ?? []).map((number) => Number(number.replace(",", ".")));

function uncited({ text, citations }) {
    const cited = numbersIn(citations.map(({ label, value, sample }) => `${label} ${value} ${sample}`).join(" "));
    return numbersIn(text.replace(NOT_A_FIGURE, "")).filter((number) => !cited.includes(number));
}

it.each(ANSWERS)("answers %s from the engine, and cites every number", async (question, intent, text) => {
    const reply = await converse(question);
    expect(reply).toMatchObject({ kind: "answer", intent, text: expect.stringContaining(text), left: 14, limit: 15 });
    expect(reply.cards).not.toEqual([]);
    expect(uncited(reply)).toEqual([]);
});

it("shows the totals of a form answer's sentence in its tiles", async () => {
    const { cards } = await converse("come sta l'inter?");
    expect(cards.find(({ type }) => type === "tiles").items).toMatchObject([
        { label: "Punti", value: "10" },
        { label: "Gol fatti", value: "9" },
        { label: "Subiti", value: "4" },
    ]);
});

it("cites a number with its sample and period, and links to its screen", async () => {
    const { citations, link } = await converse("over 2.5 inter in casa");
    expect(citations[0]).toEqual({
        label: "Inter: Over 2,5",
        value: 100,
        sample: 3,
        from: "2026-11-01T14:00:00.000Z",
        to: "2026-11-29T14:00:00.000Z",
    });
    expect(link).toEqual({ kind: "team", id: "inter" });
});

it.each([
    ["chi gioca dopodomani", /^Non trovo partite .+\. La prossima è .+, oggi alle/],
    ["am i in profit", /^I can't find any slips settled so far/],
    ["inter senza sartori quanti gol fa", /^Non ho i numeri con questo filtro/],
    ["inter win to nil", /^I can't filter the numbers that way/],
    ["top scorers in november", /^I can't filter the numbers that way/],
    ["gol di sartori a novembre", /^Non ho i numeri con questo filtro/],
    ["risultato del milan alla 3 giornata", /^Non conosco il numero delle giornate/],
    ["how many corners does sartori take", /^I don't keep that figure/],
    ["quanti rossi da l'arbitro neri", /^Questo dato non lo raccolgo/],
    ["which market am i best at", /on the Performance page/],
])("says what it lacks for %s, and uses no question", async (question, text) => {
    expect(await converse(question)).toMatchObject({ kind: "no_data", text: expect.stringMatching(text), left: 15 });
});

describe("a conversation", () => {
    it("counts in the match whose score it has just given", async () => {
        expect((await converse("risultato della roma il 6 dicembre", "e gli angoli?")).text).toContain("Angoli: 5–4.");
    });

    it("carries the team, the market and the split from turn to turn", async () => {
        expect((await converse("over 2.5 inter", "e in trasferta?", "grazie", "e il milan?")).text).toContain(
            "3 su 3 partite del Milan in trasferta",
        );
        expect((await converse("come sta il milan", "e chi tira di più in porta?")).emphasis).toBe("Marco Okafor");
    });

    it("asks which team, and takes a bare name as the answer", async () => {
        expect(await converse("percentuale gg")).toMatchObject({ kind: "clarification", left: 15 });
        expect((await converse("percentuale gg", "roma")).text).toContain("1 su 6 partite della Roma");
    });

    it("offers its best guesses when it knows only the name", async () => {
        const { choices, ...reply } = await converse("l'inter zoppica?");
        expect(reply).toMatchObject({ kind: "clarification", left: 15 });
        expect(choices.map(({ text }) => text)).toEqual([
            "Come sta l'Inter?",
            "Over 2,5 dell'Inter",
            "Quando gioca l'Inter?",
        ]);
    });

    it.each([
        "is inter v roma a thriller",
        "chi sgobba di più nel milan",
        "is sartori knackered",
        "partita scoppiettante stasera?",
    ])("answers each guess that it offers for %s", async (question) => {
        const { choices } = await converse(question);
        expect(choices).not.toEqual([]);
        for (const { text } of choices) expect(await converse(text)).toMatchObject({ kind: "answer" });
    });

    it("offers namesakes to choose from", async () => {
        const user = await api.signIn();
        const { body } = await user.post("/assistant", { text: "quanti gol ha fatto ferri?" });
        expect(body.choices.map(({ label }) => label).sort()).toEqual(["Dario Ferri (Lazio)", "Paolo Ferri (Roma)"]);
        const { text, id } = body.choices.find((choice) => choice.id === "roma9");
        const chosen = await user.post("/assistant", { text, choice: id });
        expect(chosen.body).toMatchObject({ text: expect.stringContaining("Paolo Ferri: 5 gol"), left: 14 });
    });

    it("does not answer for the last team when the new one is unknown", async () => {
        const reply = await converse("come sta l'inter", "e il Pincopallo?");
        expect(reply).toMatchObject({
            kind: "no_data",
            intent: "team_form",
            text: expect.stringContaining("«Pincopallo»"),
        });
    });
});

it("follows the user's own slips, live and settled", async () => {
    const user = await api.signIn();
    const match = await openMatch(api, {
        league: { id: "cup", name: "Coppa Aurelia" },
        kickoff: "2027-01-09T22:30:00Z",
    });
    const slip = await placeSlip(user, [match.bet("goals over 0.5", { odds: 2 })]);
    const ask = async (text) => (await user.post("/assistant", { text })).body;

    await match.send({ status: "live", minute: 90, stoppage: 4, events: [event("goal", "home", 12)] });
    expect((await ask("what's the aurelia score")).text).toContain("is under way: 1–0 (90' +4)");
    const open = await ask("how's my acca");
    expect(open.text).toContain("You have 1 open slip. It has 1 selection to be decided. Deciding now: Over 0.5");
    expect(open.cards[0].items[0].link).toEqual({ kind: "slip", id: slip.id });
    expect(await converse("come va la mia schedina")).toMatchObject({ kind: "no_data", intent: "my_slips" });

    await match.send({ status: "ft", events: [event("goal", "home", 12)] });
    expect((await ask("did I win")).text).toContain("1 slip settled, 1 won, for a profit of +€10.00");
    expect((await ask("ho vinto?")).text).toContain("+€\u00a010,00");
});

it("offers supported questions when it refuses an unknown topic", async () => {
    expect(await converse("what car does sartori drive")).toMatchObject({
        kind: "refusal",
        choices: [{ text: "How is Luca Sartori doing?" }],
        left: 15,
    });
});

it("does not give the day's only goal signal, an Under, when asked where the goals are", async () => {
    expect((await converse("goal signals today")).text).toContain("Under 3.5 in Roma v Lazio");
    expect(await converse("where are the goals today")).toMatchObject({ kind: "no_data", intent: "strongest_signal" });
});

describe("matches outside the season", () => {
    const CUP = { id: "cup", name: "Coppa Aurelia" };

    it("does not list the scorer of an own goal as a scorer", async () => {
        const home = { id: "borgovecchio", name: "Borgovecchio" };
        const match = await openMatch(api, { league: CUP, home, kickoff: "2027-01-02T14:00:00Z" });
        await match.send({
            status: "ft",
            lineups: { home: [], away: [{ id: "own-goal-scorer", name: "Ugo Zanier", role: "DF", starter: true }] },
            events: [event("own_goal", "away", 12, { playerId: "own-goal-scorer" })],
        });
        expect((await converse("did borgovecchio win")).text).toContain("Goals: an own goal for Borgovecchio.");
    });

    it("lists only the matches from 18:00 for an evening", async () => {
        await openMatch(api, { league: CUP, kickoff: "2027-02-02T16:59:00Z" });
        await openMatch(api, { league: CUP, kickoff: "2027-02-02T17:00:00Z" });
        expect((await converse("chi gioca il 2 febbraio sera")).text).toContain("in serata c'è 1 partita");
    });

    it("lists the whole day for an evening without matches", async () => {
        await openMatch(api, { league: CUP, kickoff: "2027-02-03T14:00:00Z" });
        expect((await converse("chi gioca il 3 febbraio sera")).text).toContain("3 febbraio c'è 1 partita");
    });
});

it.each(["it", "en"])("suggests only questions that it can answer, in %s", async (language) => {
    const user = await api.signIn();
    const { items } = (await user.get(`/assistant/suggestions?language=${language}`)).body;
    expect(items.length).toBeGreaterThan(3);
    for (const text of items)
        expect((await user.post("/assistant", { text, language })).body).toMatchObject({ kind: "answer", language });
});

it("answers any mix of its words without a fault, a hole in the text or an uncited number", async () => {
    const words =
        `inter|milan|roma|sartori|neri|serie a|san siro|barcellona|forma|over|under 1.5|gg|corner|gialli|tiri|parate|gol|assist|voto|pareggi|subiti
        |primo tempo|quale tempo|casa|casa e trasferta|ultime 3|stagione|chi|più|meno|peggior|squadre|giocatori|portieri|classifica|quando segna|precedenti|pronostico
        |segnale|arbitro|meteo|tv|partite|risultato|live|schedina|ieri|oggi|domani|e|contro|percentuale|media|xg|how is|their`.split(
            /\s*\|/,
        );
    const question = fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 4 }).map((some) => some.join(" "));
    async function holds(texts) {
        const reply = await converse(...texts);
        expect(JSON.stringify(reply)).not.toMatch(/undefined|NaN|Infinity|\[object/);
        expect(reply.text).not.toMatch(/null|false/);
        if (reply.kind === "answer") expect(uncited(reply)).toEqual([]);
    }
    await fc.assert(fc.asyncProperty(fc.array(question, { minLength: 1, maxLength: 2 }), holds), {
        seed: 90,
        numRuns: 120,
    });
});

it("has every sentence in both languages", () => {
    const keysOf = (words) =>
        Object.entries(words).flatMap(([key, value]) =>
            typeof value === "object" ? keysOf(value).map((inner) => `${key}.${inner}`) : key,
        );
    expect(keysOf(WORDING.it).sort()).toEqual(keysOf(WORDING.en).sort());
});

it("gives clubs and percentages their Italian articles", () => {
    const clubs = ["Inter", "Roma", "Bologna", "Stoke City", "SPAL", "Hellas Verona", "Cremonese", "PSG"];
    expect(clubs.map((name) => club(name, "di"))).toEqual([
        "dell'Inter",
        "della Roma",
        "del Bologna",
        "dello Stoke City",
        "della SPAL",
        "dell'Hellas Verona",
        "della Cremonese",
        "del PSG",
    ]);
    expect([0, 8, 11, 18, 51, 80].map(thePercent)).toEqual(["lo 0%", "l'8%", "l'11%", "il 18%", "il 51%", "l'80%"]);
});
