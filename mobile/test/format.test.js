import { addMonths, monthRange, weeksAround } from "@/utils/calendar";
import { applyUpdates, keepNewest, listItems } from "@/screens/live/dayList";
import { createFormat } from "@/utils/format";
import { i18n } from "@/utils/i18n";
import { getClubInitials, initialsOf } from "@/utils/initials";
import { matchClock } from "@/utils/matchClock";
import { NOW, sampleMatch } from "./support/samples";

const [english, italian] = ["en", "it"].map((language) => createFormat(language, { now: () => new Date(NOW) }));

test.each([
    ["odds", [1.8], "1.80", "1,80"],
    ["money", [12.5], "€12.50", "€\u00A012,50"],
    ["money", [-12345, "GBP"], "−£12,345.00", "−£\u00A012.345,00"],
    ["money", [42, "EUR", { signed: true, digits: 0 }], "+€42", "+€\u00A042"],
    ["number", [2.25], "2.25", "2,25"],
    ["number", [null], "–", "–"],
    ["signed", [-0.04, 1], "0.0", "0,0"],
    ["percent", [8.44, { digits: 1 }], "8.4%", "8,4%"],
    ["day", ["2027-01-10"], "Today", "Oggi"],
    ["day", ["2027-01-09"], "Yesterday", "Ieri"],
    ["day", ["2027-03-28"], "Sun 28 Mar", "Dom 28 mar"],
    ["country", ["DE"], "Germany", "Germania"],
    ["country", ["GB-SCT"], "Scotland", "Scozia"],
    ["country", ["Atlantis"], "Atlantis", "Atlantis"],
])("%s of %j", (writer, input, inEnglish, inItalian) => {
    expect([english[writer](...input), italian[writer](...input)]).toEqual([inEnglish, inItalian]);
});

test.each([
    [{ status: "live", period: 2, minute: 67 }, "67'"],
    [{ status: "live", period: 2, minute: 90, stoppage: 4 }, "90' +4"],
    [{ status: "live", period: 2, minute: 92, stoppage: 4 }, "90' +4"],
    [{ status: "live", period: 1, minute: 47 }, "45' +2"],
    [{ status: "live", period: 2, minute: 47, stoppage: 0 }, "47'"],
    [{ status: "live" }, "Live"],
    [{ status: "ht", minute: 45, stoppage: 2 }, "HT"],
    [{ dateOnly: true }, "--:--"],
])("the clock of %j reads %s", (fields, text) => {
    expect(matchClock(sampleMatch(fields), { t: i18n.getFixedT("en"), format: english })).toBe(text);
});

test("initials pass over club prefixes and numbers", () => {
    expect(["1. FC Köln", "Real Madrid", "PSG", "Schalke 04"].map(getClubInitials)).toEqual(["Kö", "RM", "PS", "Sc"]);
    expect(["Giulia Moro", "Tifoso 1234", "🦅"].map(initialsOf)).toEqual(["GM", "Ti", "🦅"]);
});

test("club initials ignore an ampersand", () => {
    expect(getClubInitials("Brighton & Hove Albion")).toBe("BH");
});

test("weeks start on Monday, and a month with a clock change has each day once", () => {
    expect(weeksAround("2027-01-10")[0][0]).toBe("2026-12-28");
    expect(weeksAround("2027-03-31")[0][0]).toBe("2027-03-01");
    expect(
        new Set(
            weeksAround("2027-10-15")
                .flat()
                .filter((day) => day.startsWith("2027-10")),
        ).size,
    ).toBe(31);
    expect(monthRange("2028-02-10")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
    expect([addMonths("2027-01-31", 1), addMonths("2027-01-31", -1)]).toEqual(["2027-02-01", "2026-12-01"]);
});

test("a day lists the matches in play, then those to come, then the finished", () => {
    const matches = ["ft", "scheduled", "ht"].map((status) => sampleMatch({ id: status, status }));
    const keysOf = (...given) => listItems(...given).map(({ key }) => key);
    const inPlay = ["inPlay", "inPlay:serie-a", "match:ht"];

    expect(keysOf(matches, [])).toEqual([...inPlay, "rest", "rest:serie-a", "match:scheduled", "match:ft"]);
    expect(keysOf(matches, ["rest:serie-a"])).toEqual([...inPlay, "rest", "rest:serie-a"]);
    expect(keysOf(matches.slice(0, 1), [])).toEqual(["rest:serie-a", "match:ft"]);
});

test("a slow list does not undo a newer update, and a moved match leaves its day", () => {
    const pushed = [sampleMatch({ version: 5, scoreH: 1 })];
    expect(keepNewest(pushed, [sampleMatch({ version: 4 })])).toBe(pushed);

    const added = sampleMatch({ id: "m2" });
    expect(applyUpdates("2027-01-10", pushed, [sampleMatch({ version: 6, day: "2027-01-11" }), added])).toEqual([
        added,
    ]);
});
