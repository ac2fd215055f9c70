import { pairing } from "./form/rows";

export const teamsOf = ({ home, away }) => pairing(home.name, away.name);

export const kickoffOf = (match, format) => (match.dateOnly ? format.day(match.day) : format.dateTime(match.kickoff));

/** "Inter – Milan · today 20:45", or the user's own words for a match that is not covered. */
export const eventWords = ({ match, eventName }, format) =>
    match ? `${teamsOf(match)} · ${kickoffOf(match, format)}` : eventName;
