import { capitalised } from "@novanta/rules/text.js";
import { addDays, romeDay } from "@novanta/rules/days.js";
import dayjs from "dayjs";
import "dayjs/locale/it";
import englishCountries from "i18n-iso-countries/langs/en.json";
import italianCountries from "i18n-iso-countries/langs/it.json";
import { i18n } from "./i18n";

const UNKNOWN = "–";
const NO_BREAK_SPACE = "\u00A0";
const SYMBOLS = { EUR: "€", GBP: "£", USD: "$" };

// Hermes has no Intl.DisplayNames.
const COUNTRIES = { en: englishCountries.countries, it: italianCountries.countries };

const DATE_PATTERNS = {
    weekday: "ddd",
    dayOfMonth: "D",
    dayAndMonth: "D MMMM",
    short: "D MMM",
    medium: "ddd D MMM",
    year: "D MMM YYYY",
    long: "D MMMM YYYY",
    full: "dddd D MMMM",
    month: "MMMM YYYY",
};

const numberFormats = new Map();

function digitsOf(value, language, minimumFractionDigits, maximumFractionDigits) {
    const key = `${language} ${minimumFractionDigits} ${maximumFractionDigits}`;
    if (!numberFormats.has(key)) {
        numberFormats.set(key, new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits }));
    }
    return numberFormats.get(key).format(Math.abs(value));
}

function numberWriters(language) {
    function write(value, { digits, signed = false, prefix = "", suffix = "" }) {
        if (value == null || Number.isNaN(Number(value))) return UNKNOWN;
        const text = digitsOf(value, language, digits ?? 0, digits ?? 2);
        const positiveSign = signed ? "+" : "";
        const sign = value < 0 ? "−" : positiveSign;
        return `${/[1-9]/.test(text) ? sign : ""}${prefix}${text}${suffix}`;
    }

    function currencyPrefix(currency) {
        const symbol = SYMBOLS[currency];
        return symbol && language === "en" ? symbol : `${symbol ?? currency}${NO_BREAK_SPACE}`;
    }

    return {
        number: (value, digits) => write(value, { digits }),
        signed: (value, digits) => write(value, { digits, signed: true }),
        odds: (value) => write(value, { digits: 2 }),
        percent: (value, { digits = 0, signed } = {}) => write(value, { digits, signed, suffix: "%" }),
        currency: (code) => currencyPrefix(code).trim(),
        money: (value, currency, { digits = 2, signed } = {}) =>
            write(value, { digits, signed, prefix: currencyPrefix(currency ?? "EUR") }),
    };
}

function dateWriters(language, today, now) {
    const t = i18n.getFixedT(language);
    const date = (when, style = "short") => dayjs(when).locale(language).format(DATE_PATTERNS[style]);
    const time = (instant) => dayjs(instant).format("HH:mm");

    function relativeTo(origin, day, style = "medium") {
        if (day === origin) return t("days.today");
        if (day === addDays(origin, 1)) return t("days.tomorrow");
        if (day === addDays(origin, -1)) return t("days.yesterday");
        return date(day, style);
    }

    const dateTime = (instant) => `${relativeTo(localDay(now()), localDay(instant))} ${time(instant)}`;

    return {
        date,
        time,
        day: (day, style) => capitalised(relativeTo(today, day, style)),
        weekday: (day) => capitalised(day === today ? t("days.today") : date(day, "weekday")),
        dateTime,
        recent: (instant) => (localDay(instant) === localDay(Date.now()) ? time(instant) : dateTime(instant)),
    };
}

function countryName(language, code) {
    if (!code) return "";
    const names = COUNTRIES[language][code.toUpperCase()] ?? code;
    return i18n.t(`countries.${code.toUpperCase()}`, { lng: language, defaultValue: [names].flat()[0] });
}

/** The date on the phone's own clock, which abroad may differ from the Rome day. */
export const localDay = (instant) => dayjs(instant).format("YYYY-MM-DD");

/** Writers for one language. Times are the phone's own, and an unknown number is a dash. */
export function createFormat(language, { now, today = romeDay(now()) }) {
    return {
        language,
        ...numberWriters(language),
        ...dateWriters(language, today, now),
        country: (code) => countryName(language, code),
    };
}
