import { ROME, addDays, romeDay } from "@novanta/rules/days.js";
import { decimalText } from "@novanta/rules/money/numbers.js";

/** Answers write and cite numbers to two decimals at most. */
export const asWritten = (value) => Math.round(value * 100) / 100;

/** Numbers, money, lists and Rome's dates as one language writes them. */
export function formatsOf(locale, [yesterday, today, tomorrow]) {
    const dates = (options) => new Intl.DateTimeFormat(locale, { timeZone: ROME, ...options });
    const weekday = dates({ weekday: "long", day: "numeric", month: "long" });
    const dated = dates({ weekday: "long", day: "numeric", month: "long", year: "numeric" });
    const short = dates({ day: "numeric", month: "short" });
    const shortDated = dates({ day: "numeric", month: "short", year: "numeric" });
    const clock = dates({ hour: "2-digit", minute: "2-digit" });
    const { language } = new Intl.Locale(locale);
    const number = (value) => decimalText(asWritten(value), language);
    const lists = new Intl.ListFormat(locale);
    const isThisYear = (day, now) => day.slice(0, 4) === now.slice(0, 4);
    const nearDay = (day, now) => ({ [addDays(now, -1)]: yesterday, [now]: today, [addDays(now, 1)]: tomorrow })[day];

    return {
        number,
        aligned: (value) => decimalText(asWritten(value).toFixed(2), language),
        percent: (value) => `${Math.round(value)}%`,
        count: (value, one, many) => `${number(value)} ${value === 1 ? one : many}`,
        money(amount, currency, signDisplay) {
            const text = amount.toLocaleString(locale, { style: "currency", currency, signDisplay });
            // The app writes the currency first in Italian too: € 12,50.
            return text.replace(/([\d.,]+)(\s)(\S+)$/, "$3$2$1");
        },
        list: (items) => lists.format(items),
        time: (instant) => clock.format(new Date(instant)),
        nearDay,
        longDay: (day, now) => (isThisYear(day, now) ? weekday : dated).format(new Date(day)),
        shortDay: (instant, now) => (isThisYear(romeDay(instant), now) ? short : shortDated).format(new Date(instant)),
    };
}
