const LAST_MINUTE_OF_PERIOD = { 1: 45, 2: 90, 3: 105, 4: 120 };

export const isInPlay = ({ status }) => status === "live" || status === "ht";
export const hasStarted = ({ status }) => status !== "scheduled" && status !== "postponed";

function minuteText({ minute, period, stoppage }) {
    // Some feeds let the minute run on past the end of the period.
    const shown = Math.min(minute, LAST_MINUTE_OF_PERIOD[period] ?? minute);
    const added = stoppage || minute - shown;
    return added ? `${shown}' +${added}` : `${shown}'`;
}

/** Where a match stands in time: "20:45", "67'", "90' +4", "HT". With `inFull`, no word is shortened. */
export function matchClock(match, { t, format, inFull = false }) {
    const { status, kickoff, dateOnly, minute } = match;
    if (status === "scheduled") return dateOnly ? "--:--" : format.time(kickoff);
    if (status === "live") return minute == null ? t("matchStatus.live") : minuteText(match);
    return t(inFull ? `matchStatusInFull.${status}` : `matchStatus.${status}`);
}
