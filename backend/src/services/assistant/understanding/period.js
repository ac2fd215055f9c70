import { addDays } from "@novanta/rules/days.js";
import { DAY_WORDS, DIRECTION_WORDS, MONTHS, WEEKDAYS } from "../vocabulary/calendar.js";
import { compile, conceptsIn, sentenceOf } from "./patterns.js";

const DAYS = compile(DAY_WORDS);
const DIRECTIONS = compile(DIRECTION_WORDS);
const OFFSETS = { dayBeforeYesterday: -2, yesterday: -1, today: 0, tomorrow: 1, dayAfterTomorrow: 2 };
const EVENING = / (stasera|stanotte|sera|serata|tonight|night|(?<!good )evening) /;
/** First and last day, counted from Monday. */
const STRETCHES = { weekend: [5, 6], midweek: [1, 3], week: [0, 6] };

function indexByName({ it, en }) {
    return new Map([it, en].flatMap((list) => list.flatMap((names, at) => names.split(" ").map((name) => [name, at]))));
}

const WEEKDAY_INDEX = indexByName(WEEKDAYS);
export const MONTH_INDEX = indexByName(MONTHS);
const weekdayOf = (day) => (new Date(day).getUTCDay() + 6) % 7;

export function formatCalendarDay(year, month, date) {
    const day = new Date(Date.UTC(year, month - 1, date));
    const exists = day.getUTCMonth() === month - 1 && year >= 1900 && year <= 2200;
    return exists ? day.toISOString().slice(0, 10) : null;
}

function nearestDay(today, month, date, year) {
    if (year) return formatCalendarDay(year < 100 ? 2000 + year : year, month, date);
    const gap = (day) => Math.abs(Date.parse(day) - Date.parse(today));
    const days = [-1, 0, 1].flatMap((shift) => formatCalendarDay(parseInt(today, 10) + shift, month, date) ?? []);
    return days.sort((first, second) => gap(first) - gap(second))[0];
}

/** Both languages write the day before the month. */
function writtenDay(words, today) {
    for (const [at, word] of words.entries()) {
        const parts = word.split(/[/-]/).map(Number);
        if (/^\d+-/.test(word)) return formatCalendarDay(...parts);
        if (/^\d+\//.test(word)) return nearestDay(today, parts[1], parts[0], parts[2]);
        if (!MONTH_INDEX.has(word)) continue;
        const around = [words[at - 1] === "of" ? words[at - 2] : words[at - 1], words[at + 1], words[at + 2]];
        const date = around.slice(0, 2).find((near) => /^\d\d?(st|nd|rd|th)?$/.test(near));
        const year = around.find((near) => /^\d{4}$/.test(near));
        if (date) return nearestDay(today, MONTH_INDEX.get(word) + 1, parseInt(date, 10), Number(year));
    }
}

function namedWeekday(words, today, { looksBack, weeks }) {
    const at = words.findIndex((word) => WEEKDAY_INDEX.has(word));
    if (at < 0) return null;
    const gap = WEEKDAY_INDEX.get(words[at]) - weekdayOf(today);
    if (weeks > 0) return addDays(today, gap + 7);
    if (weeks < 0) return addDays(today, gap < 0 ? gap : gap - 7);
    if (looksBack) return addDays(today, gap <= 0 ? gap : gap - 7);
    const skipsToday = [words[at - 1], words[at + 1]].some((near) => /^(next|prossim[oa])$/.test(near));
    return addDays(today, gap < 0 || (gap === 0 && skipsToday) ? gap + 7 : gap);
}

function stretch(name, today, { looksBack, weeks }) {
    const [first, last] = STRETCHES[name].map((weekday) => weekday - weekdayOf(today));
    // On a weekday, "next weekend" is the one that is coming, and "the weekend's results" are the last one's.
    const isAhead = first > 0;
    const shift = isAhead ? -Number(weeks < 0 || (looksBack && weeks === 0)) : weeks;
    return { from: addDays(today, first + 7 * shift), to: addDays(today, last + 7 * shift) };
}

/**
 * The Rome days that a question names, as `{ from, to, isEvening? }`, or null.
 * With `looksBack`, a weekday is its latest occurrence.
 */
export function readPeriod(words, today, looksBack) {
    const sentence = sentenceOf(words);
    const [name] = conceptsIn(sentence, DAYS);
    const directions = conceptsIn(sentence, DIRECTIONS);
    const direction = { looksBack, weeks: directions.includes("coming") - directions.includes("gone") };
    const day =
        name in OFFSETS
            ? addDays(today, OFFSETS[name])
            : (writtenDay(words, today) ?? namedWeekday(words, today, direction));
    if (!day) return name ? stretch(name, today, direction) : null;
    return { from: day, to: day, ...(EVENING.test(sentence) && { isEvening: true }) };
}
