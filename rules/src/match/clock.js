const LAST_MINUTE_OF_PERIOD = { 1: 45, 2: 90, 3: 105, 4: 120 };

export const isInPlay = ({ status }) => status === "live" || status === "ht";
export const hasStarted = ({ status }) => status !== "scheduled" && status !== "postponed";

export function minuteText({ minute, period, stoppage }) {
    // Some feeds let the minute run on past the end of the period.
    const shown = Math.min(minute, LAST_MINUTE_OF_PERIOD[period] ?? minute);
    const added = stoppage || minute - shown;
    return added ? `${shown}' +${added}` : `${shown}'`;
}
