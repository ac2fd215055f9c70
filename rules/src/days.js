// A day is a "YYYY-MM-DD" string. The product's days are those of Rome, wherever the server or the phone is.
export const ROME = "Europe/Rome";

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const romeClock = new Intl.DateTimeFormat("en-GB", {
    timeZone: ROME,
    hour: "2-digit",
    minute: "2-digit",
    hour12: false,
});

/** Rome's distance from UTC at an instant, in minutes. */
export function romeOffset(instant) {
    const date = new Date(instant);
    const romeHour = parseInt(romeClock.format(date), 10);
    return ((romeHour - date.getUTCHours() + 24) % 24) * 60;
}

const utcDay = (time) => new Date(time).toISOString().slice(0, 10);

export function romeDay(instant) {
    return utcDay(new Date(instant).getTime() + romeOffset(instant) * 60_000);
}

export function addDays(day, count) {
    return utcDay(Date.parse(day) + count * DAY_MS);
}

/** The instant a Rome day begins. Clocks change at 01:00 UTC, so the offset at 00:00 UTC is that of Rome's midnight. */
export function romeDayStart(day) {
    const utcMidnight = Date.parse(day);
    return new Date(utcMidnight - romeOffset(utcMidnight) * 60_000);
}

export function nextRomeMidnight(instant) {
    return romeDayStart(addDays(romeDay(instant), 1));
}
