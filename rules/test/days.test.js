import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, nextRomeMidnight, romeDay, romeDayStart } from "../src/days.js";

test.each([
    ["2018-03-25", "2018-03-24T23:00:00.000Z", "2018-03-25T22:00:00.000Z"],
    ["2017-10-29", "2017-10-28T22:00:00.000Z", "2017-10-29T23:00:00.000Z"],
    ["2027-01-07", "2027-01-06T23:00:00.000Z", "2027-01-07T23:00:00.000Z"],
])("%s runs from %s to %s", (day, start, end) => {
    expect(romeDayStart(day).toISOString()).toBe(start);
    expect(nextRomeMidnight(start).toISOString()).toBe(end);
});

test("half past midnight in Rome is already the next day", () => {
    expect(romeDay("2018-04-14T22:30:00Z")).toBe("2018-04-15");
});

test("days are added across months and leap years", () => {
    expect(addDays("2028-03-01", -1)).toBe("2028-02-29");
});

test("every instant falls on the day that the time-zone database gives", () => {
    const reference = new Intl.DateTimeFormat("sv", { timeZone: "Europe/Rome" });
    const instants = fc.date({ min: new Date("1990-01-01"), max: new Date("2040-01-01"), noInvalidDate: true });
    fc.assert(
        fc.property(instants, (instant) => {
            const day = romeDay(instant);
            expect(day).toBe(reference.format(instant));
            expect(romeDayStart(day) <= instant && instant < nextRomeMidnight(instant)).toBe(true);
        }),
        { seed: 90, numRuns: 500 },
    );
});
