import { describe, expect, test } from "vitest";
import { clubKey, clubProfile, clubScore } from "../../src/services/names/clubs.js";
import { fold } from "../../src/services/names/fold.js";
import { club as withArticle } from "../../src/services/names/italian-articles.js";
import { CLUBS } from "../../src/services/names/known/clubs.js";
import { COUNTRIES } from "../../src/services/names/known/countries.js";
import { leagueNames } from "../../src/services/names/leagues.js";
import { playerProfile, playerScore } from "../../src/services/names/players.js";
import { LIKELY, PLAUSIBLE } from "../../src/services/names/words.js";

const club = (given, name) => clubScore(clubProfile(given), clubProfile(name));
const player = (given, name) => playerScore(playerProfile(given), playerProfile(name));

test("folding drops case, accents and punctuation", () => {
    expect(fold(" Bodø/Glimt – Saint-Étienne, Beşiktaş ")).toBe("bodo glimt saint etienne besiktas");
});

describe("clubs", () => {
    test.each([
        ["Bayern Monaco", "FC Bayern München"],
        ["Man Utd", "Manchester United FC"],
        ["MANCHESTERUTD", "Manchester United"],
        ["Athletic Bil", "Athletic Club"],
        ["Borussia M´gladbach", "Bor. Mönchengladbach"],
        ["Slovan B.", "ŠK Slovan Bratislava"],
        ["Fiorentna", "ACF Fiorentina"],
        ["T0RIN0", "Torino FC"],
        ["ACMILAN", "Milan"],
        ["A.C. Milan", "Milan"],
        ["Oxford Utd", "Oxford United"],
        ["OXFORDUTD", "Oxford United"],
        ["MAN UT D", "Manchester United"],
        ["Spurs", "Tottenham Hotspur"],
        ["Italia U21", "Italy Under 21"],
        ["Roma (F)", "AS Roma Women"],
    ])("%s is %s", (given, name) => expect(club(given, name)).toBeGreaterThanOrEqual(LIKELY));

    test.each([
        ["Bayern Monaco", "AS Monaco"],
        ["Monaco", "Bayern München"],
        ["Inter Milan", "AC Milan"],
        ["Milan", "FC Internazionale Milano"],
        ["Man City", "Manchester United"],
        ["Juventus U21", "Juventus"],
        ["Juventus", "Juventus Women"],
        ["Inter Primavera", "Inter"],
        ["Lecco", "Lecce"],
        ["1860 Munich", "Bayern München"],
        ["BARCEL0NA", "Espanyol"],
        ["Austria", "Australia"],
        ["Oxford City", "Oxford United"],
        ["", "Roma"],
    ])("%s is not %s", (given, name) => expect(club(given, name)).toBeLessThan(PLAUSIBLE));

    test("a key joins the names of one team and no others", () => {
        expect(clubKey("FC Internazionale Milano (ITA)")).toBe(clubKey("Inter"));
        expect(clubKey("1. FC Heidenheim 1846")).toBe(clubKey("Heidenheim"));
        expect(clubKey("Paris FC")).not.toBe(clubKey("PSG"));
        expect(clubKey("Barcelona B")).not.toBe(clubKey("Barcelona"));
    });

    test("no name stands in two rows of the table", () => {
        for (const row of [...CLUBS, ...COUNTRIES]) {
            expect(new Set(row.split("; ")[0].split("|").map(clubKey)).size, row).toBe(1);
        }
    });
});

describe("players", () => {
    test.each([
        ["KANE H.", "Harry Kane"],
        ["KANEH.", "H. Kane"],
        ["BELLINGHAM JUDE", "J. Bellingham"],
        ["BELLINGHAMJUDE", "J. Bellingham"],
        ["O REILLY N.", "Nico O'Reilly"],
        ["TCHOUAMENI A.", "Aurélien Tchouaméni"],
        ["Vinicius Jr.", "Vinícius Júnior"],
        ["Lewandoski", "R. Lewandowski"],
        ["DEBRUYNE", "K. De Bruyne"],
        ["Lautaro", "Lautaro Martínez"],
        ["Daniel Carvajal", "Dani Carvajal"],
        ["Pablo Di Blasis", "Pablo De Blasis"],
    ])("%s is %s", (given, name) => expect(player(given, name)).toBeGreaterThanOrEqual(LIKELY));

    test.each([
        ["THURAM K.", "Marcus Thuram"],
        ["THURAMK.", "M. Thuram"],
        ["Theo Hernandez", "L. Hernández"],
        ["Harry Maguire", "Harry Kane"],
        ["H.", "H. Kane"],
        ["COSTA A.", "Alin Toșca"],
    ])("%s is not %s", (given, name) => expect(player(given, name)).toBeLessThan(PLAUSIBLE));
});

test("elides the Italian article before an initialism that is spoken with a vowel", () => {
    expect(withArticle("RB Leipzig", "di")).toBe("dell'RB Leipzig");
});

test("a league takes the names of its own country's competition", () => {
    expect(leagueNames({ name: "Spain Primera División 2025/26", country: "ES" })).toContain("liga");
    expect(leagueNames({ name: "Serie A", country: "BR" })).toEqual(["serie a"]);
});
