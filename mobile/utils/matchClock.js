import { minuteText } from "@novanta/rules/match/clock.js";

/** Where a match stands in time: "20:45", "67'", "90' +4", "HT". With `inFull`, no word is shortened. */
export function matchClock(match, { t, format, inFull = false }) {
    const { status, kickoff, dateOnly, minute } = match;
    if (status === "scheduled") return dateOnly ? "--:--" : format.time(kickoff);
    if (status === "live") return minute == null ? t("matchStatus.live") : minuteText(match);
    return t(inFull ? `matchStatusInFull.${status}` : `matchStatus.${status}`);
}
