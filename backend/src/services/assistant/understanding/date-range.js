import { addDays } from "@novanta/rules/days.js";
import { sentenceOf } from "./patterns.js";
import { MONTH_INDEX, formatCalendarDay } from "./period.js";

const MONTH = `(${[...MONTH_INDEX.keys()].join("|")})`;
const SINCE = "(?:since|after|da|dal|dall|dopo) (?:the )?(?:inizio (?:di |dell )?|start of (?:the )?)?";
const DAYS_PER_UNIT = { days: 1, giorni: 1, weeks: 7, settimane: 7, months: 30, mesi: 30 };

const getYear = (day) => Number(day.slice(0, 4));
const getMonthIndex = (day) => Number(day.slice(5, 7)) - 1;
const getLastDays = (today, dayCount) => ({ from: addDays(today, -dayCount), to: today });

/** The calendar month `monthOffset` months after that of `today`. */
function getMonthRange(today, monthOffset) {
    const monthIndex = getMonthIndex(today) + monthOffset;
    const formatDay = (index, date) => new Date(Date.UTC(getYear(today), index, date)).toISOString().slice(0, 10);
    return { from: formatDay(monthIndex, 1), to: formatDay(monthIndex + 1, 0) };
}

function getNamedMonthRange(today, name, isUpcoming) {
    const monthsAhead = (MONTH_INDEX.get(name) - getMonthIndex(today) + 12) % 12;
    return getMonthRange(today, isUpcoming || monthsAhead === 0 ? monthsAhead : monthsAhead - 12);
}

/** From the latest occurrence of `month` (1–12) and `date` until `today`. Undefined for an invalid date. */
function getRangeSince(today, month, date) {
    const candidates = [getYear(today), getYear(today) - 1].map((year) => formatCalendarDay(year, month, date));
    const from = candidates.find((day) => day && day <= today);
    return from && { from, to: today };
}

/** Each pattern has a function of its capture groups. The first pattern that matches applies. */
const RANGE_READERS = [
    [`${SINCE}(?:christmas|xmas|natale)`, ({ today }) => getRangeSince(today, 12, 25)],
    [`${SINCE}(?:new year|year|capodanno|anno)(?! scorso)`, ({ today }) => getRangeSince(today, 1, 1)],
    [
        `${SINCE}(?:(\\d\\d?)[a-z]* (?:of )?)?${MONTH}`,
        ({ today, isUpcoming }, [date = 1, month]) =>
            isUpcoming ? undefined : getRangeSince(today, MONTH_INDEX.get(month) + 1, Number(date)),
    ],
    [
        `(?<!\\d[a-z]* )(?:a|ad|di|in|for|during) ${MONTH}(?! \\d\\d?[a-z]* )`,
        ({ today, isUpcoming }, [month]) => getNamedMonthRange(today, month, isUpcoming),
    ],
    [
        `(?:last|past|ultim[ei]) (\\d{1,3}) (${Object.keys(DAYS_PER_UNIT).join("|")})`,
        ({ today }, [count, unit]) => getLastDays(today, count * DAYS_PER_UNIT[unit]),
    ],
    ["the last month|past month|ultimo mese", ({ today }) => getLastDays(today, DAYS_PER_UNIT.months)],
    ["last month|mese scorso|scorso mese", ({ today }) => getMonthRange(today, -1)],
    ["next month|mese prossimo|prossimo mese", ({ today }) => getMonthRange(today, 1)],
    ["this month|(?:questo|sto|del) mese", ({ today }) => getMonthRange(today, 0)],
    ["(?:nel|in) (20\\d\\d)(?! \\d)", (_context, [year]) => ({ from: `${year}-01-01`, to: `${year}-12-31` })],
].map(([source, getRange]) => [new RegExp(` (?:${source}) `), getRange]);

/**
 * The weeks or months that `words` name, as `{ from, to }` in Rome days, or undefined.
 * A bare month is its latest occurrence, or its next one when `isUpcoming` is true.
 */
export function readDateRange(words, today, isUpcoming) {
    const sentence = sentenceOf(words);
    for (const [pattern, getRange] of RANGE_READERS) {
        const match = pattern.exec(sentence);
        if (match) return getRange({ today, isUpcoming }, match.slice(1));
    }
}
