import { expect, test } from "vitest";
import { parseMarket } from "../src/markets/codes.js";
import { judge } from "../src/markets/judge.js";
import { marketLabel, progressOf, selectionLabel } from "../src/markets/labels.js";
import { defaultLine, isPlausibleLine, usualLines } from "../src/markets/lines.js";
import { needLabel } from "../src/markets/needs.js";
import { missingFields, tidySelection } from "../src/markets/selection.js";
import { MARKETS } from "../src/markets/table.js";
import { matchFacts } from "../src/match/facts.js";
import { bet } from "./support/bets.js";
import { event, live, times } from "./support/snapshots.js";

const names = { player: { name: "Ferri" }, match: { home: { name: "Aurelia" }, away: { name: "Portonovo" } } };

test("a scope is a suffix, team before half", () => {
    expect(parseMarket("shots_on_target_home_1h")).toMatchObject({ base: "shots_on_target", team: "home", half: "1h" });
    expect(marketLabel("corners_away_2h", "it")).toBe("Angoli Ospite · 2° tempo");
    for (const code of ["corners_1h_home", "result_home", "ht_ft_1h", "constructor", null]) {
        expect(parseMarket(code)).toBeNull();
    }
});

test.each(Object.keys(MARKETS).filter((code) => code !== "other"))("all that %s offers can be saved", (market) => {
    for (const pick of MARKETS[market].picks) {
        for (const line of [defaultLine(market), ...usualLines(market)]) {
            expect(missingFields(bet(`${market} ${pick}`, { line, playerId: "h9" }))).toEqual([]);
        }
    }
});

test("a line is plausible for its scope", () => {
    expect(isPlausibleLine("goals_1h", 0.5)).toBe(true);
    expect(isPlausibleLine("goals_1h", 9.5)).toBe(false);
    expect(isPlausibleLine("goals", 25)).toBe(false);
    expect(isPlausibleLine("goals", 2.75)).toBe(true);
    expect(isPlausibleLine("player_saves", 0.75)).toBe(false);
    expect(["goals", "corners", "corners_home"].map(defaultLine)).toEqual([2.5, 9.5, 4.5]);
});

test.each([
    [{}, ["matchId", "market", "pick", "odds"]],
    [bet("corners over"), ["line"]],
    [bet("goals over 2.3"), ["line"]],
    [bet("goals over -1.5"), ["line"]],
    [bet("combo 1+over"), ["line"]],
    [bet("result over"), ["pick"]],
    [bet("multigoal 3-1"), ["pick"]],
    [bet("scorer yes"), ["playerId"]],
    [bet("result 1", { odds: 1 }), ["odds"]],
    [bet("result 1", { odds: null, group: "a" }), ["groupOdds"]],
    [bet("scorer yes", { playerName: "Ferri" }), []],
    [bet("result 1", { matchId: null, eventName: "Tennis" }), []],
    [bet("asian_handicap 1 0"), []],
])("%j lacks %j", (selection, missing) => expect(missingFields(selection)).toEqual(missing));

test("a pick has one spelling", () => {
    const picks = ["double_chance x2", "correct_score 2:1", "combo x2+GG", "goals OVER"];
    expect(picks.map((text) => tidySelection(bet(text)).pick)).toEqual(["X2", "2-1", "X2+gg", "over"]);
});

test.each([
    ["corners over 9.5", "Corners Over 9.5", "Angoli Over 9,5"],
    ["goals under 2.5", "Under 2.5 goals", "Under 2,5"],
    ["result 1", "Result 1", "Esito finale 1"],
    ["result_1h X", "Result X · 1st half", "Esito X · 1° tempo"],
    ["saves_away over 2.5", "Saves Portonovo Over 2.5", "Parate Portonovo Over 2,5"],
    ["btts no", "Both teams to score: No", "No Goal"],
    ["asian_handicap 2 0.25", "Asian handicap 2 (+0.25)", "Handicap asiatico 2 (+0,25)"],
    ["combo 1X+over 1.5", "Combo 1X + Over 1.5", "Combo 1X + Over 1,5"],
    ["scorer yes 1", "Scorer: Ferri", "Marcatore: Ferri"],
    ["scorer yes 2", "Scorer 2+: Ferri", "Marcatore 2+: Ferri"],
    ["player_card yes", "Carded: Ferri", "Cartellino: Ferri"],
    ["player_shots over 1.5", "Ferri: shots Over 1.5", "Ferri: tiri Over 1,5"],
])("%s is labelled in both languages", (text, ...labels) => {
    expect(["en", "it"].map((language) => selectionLabel(bet(text, names), language))).toEqual(labels);
});

const inPlay = matchFacts(live(60, [...times(9, "corner", "home"), event("goal", "a9", 20)]));
const judged = (text) => ({ ...bet(text, names), ...judge(bet(text), inPlay) });

test.each([
    ["corners over 9.5", "1 more corner", "manca 1 angolo"],
    ["corners over 11", "3 more corners", "mancano 3 angoli"],
    ["corners under 9.5", "no more corners", "niente più angoli"],
    ["corners under 9", "stake back as it stands", "così è rimborsata"],
    ["goals under 2.5", "at most 1 more goal", "ancora 1 gol al massimo"],
    ["goals over 0.5", "reached, settles at the whistle", "raggiunto, si chiude al fischio"],
    ["result 1", "2 more goals from Aurelia", "Aurelia: mancano 2 gol"],
    ["result 2", "the score to stay as it is", "basta che resti così"],
    ["multigoal 2-4", "1 more goal", "manca 1 gol"],
    ["correct_score 1-0", "out of reach", "non più raggiungibile"],
    ["first_scorer yes - h9", "out of reach", "non più raggiungibile"],
    ["scorer yes 1 h9", "Ferri to score", "deve segnare Ferri"],
    ["scorer yes 2 a9", "1 more goal from Ferri", "Ferri: manca 1 gol"],
    ["scorer yes 1 h13", "not on the pitch", "non è in campo"],
])("at 0-1 with nine corners, %s needs: %s", (text, ...needs) => {
    expect(["en", "it"].map((language) => needLabel(judged(text), language))).toEqual(needs);
});

test("progress is the count against its target", () => {
    expect(progressOf(judged("corners over 9.5"), "it")).toEqual({ text: "9/9,5", share: 0.9 });
    expect(progressOf(judged("scorer yes 1 h9"), "it")).toEqual({ text: "0/1", share: 0 });
    expect(progressOf(judged("result 1"), "it")).toBeNull();
});
