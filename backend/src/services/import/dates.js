import { addDays } from "@novanta/rules/days.js";
import * as chrono from "chrono-node";

const YEAR_FIRST = /^(\d{4})[-/.]?(\d{1,2})[-/.]?(\d{1,2})(?:[T ].*)?$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})(?:,? .*)?$/;
const SPREADSHEET_SERIAL = /^\d{5}$/;
const SPREADSHEET_EPOCH = "1899-12-30";

function dayOf(year, month, day) {
    const fullYear = String(year).length === 4 ? year : `${year < 70 ? 20 : 19}${year}`;
    return [fullYear, month, day].map((part) => String(part).padStart(2, "0")).join("-");
}

function spelledDay(text) {
    const spaced = text.replaceAll("-", " ");
    const [found] = [chrono.en.GB, chrono.it]
        .flatMap((language) => language.parse(spaced))
        .filter(({ start }) => ["year", "month", "day"].every((part) => start.isCertain(part)));
    if (!found || !/\d/.test(text)) throw new Error(`Date "${text}" is not a date such as 20/08/2017`);
    return dayOf(...["year", "month", "day"].map((part) => found.start.get(part)));
}

/** A reader for one file's dates. The format puts the day first, unless the file's own dates rule that out. */
export function createDayReader(texts) {
    const overTwelveAt = (place) => texts.find((text) => text.match(YEAR_LAST)?.[place] > 12);
    const monthFirst = overTwelveAt(2) && !overTwelveAt(1);

    return (text) => {
        if (SPREADSHEET_SERIAL.test(text)) return addDays(SPREADSHEET_EPOCH, Number(text));
        if (YEAR_FIRST.test(text)) return dayOf(...text.match(YEAR_FIRST).slice(1));
        if (!YEAR_LAST.test(text)) return spelledDay(text);
        const [, first, second, year] = text.match(YEAR_LAST);
        return monthFirst ? dayOf(year, first, second) : dayOf(year, second, first);
    };
}

/** "19:45" for 19:45:00, 19.45 or 7:45 PM. */
export function readTime(text) {
    const [, hour, minute, half] = text.match(/^(\d{1,2})[:.h](\d{2})(?:[:.]\d{2})?\s*(?:([ap])\.?m\.?)?$/i) ?? [];
    if (!hour) throw new Error(`Time "${text}" is not a time such as 19:45`);
    return `${half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour}:${minute}`.padStart(5, "0");
}
