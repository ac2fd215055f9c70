import { sideName } from "@novanta/rules/markets/labels.js";
import { pairing } from "./form/rows";

const SIDE_OF_PICK = { 1: "home", 2: "away" };

/** Returns the name of the team that a `pick` of 1 or 2 backs in the row's match, and undefined for any other pick. */
export const getPickedTeamName = (row, pick, language) =>
    SIDE_OF_PICK[pick] && sideName(row, SIDE_OF_PICK[pick], language);

export const teamsOf = ({ home, away }) => pairing(home.name, away.name);

export const kickoffOf = (match, format) => (match.dateOnly ? format.day(match.day) : format.dateTime(match.kickoff));

/** "Inter – Milan · today 20:45", or the user's own words for a match that is not covered. */
export const eventWords = ({ match, eventName }, format) =>
    match ? `${teamsOf(match)} · ${kickoffOf(match, format)}` : eventName;
