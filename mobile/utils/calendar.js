import { addDays } from "@novanta/rules/days.js";

// Days are strings and all sums are in UTC, so no time zone or clock change can shift one.

export const monthStart = (day) => `${day.slice(0, 7)}-01`;

export function addMonths(day, count) {
    const date = new Date(monthStart(day));
    date.setUTCMonth(date.getUTCMonth() + count);
    return date.toISOString().slice(0, 10);
}

export const monthRange = (day) => ({ from: monthStart(day), to: addDays(addMonths(day, 1), -1) });

export const daysFrom = (first, count) => Array.from({ length: count }, (_, index) => addDays(first, index));

/** Six weeks from the Monday on or before the first of the month, so that every month has the same height. */
export function weeksAround(day) {
    const first = monthStart(day);
    const monday = addDays(first, -((new Date(first).getUTCDay() + 6) % 7));
    return Array.from({ length: 6 }, (_, week) => daysFrom(addDays(monday, week * 7), 7));
}
