// What the readers of fixture lists share. Such files have names but no ids, and local times.
import { hash } from "node:crypto";
import { ROME } from "@novanta/rules/days.js";
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";
import { squadOf } from "../feed/club-likeness.js";
import { findCountry, homeNation } from "../feed/countries.js";
import { fold, foldedWords } from "../names/fold.js";
import { LEAGUES } from "../names/known/leagues.js";

dayjs.extend(utc);
dayjs.extend(timezone);

const knownLeagues = LEAGUES.map(([codes, names]) => ({
    country: codes ? (findCountry(codes.split("|").at(-1))?.code ?? codes) : undefined,
    names: names.split("|"),
}));

export const slugOf = (...parts) => foldedWords(parts.join(" ")).join("-");

export const matchIdOf = (...parts) => hash("sha1", slugOf(...parts)).slice(0, 16);

/** "Italian Serie A" is Serie A, in Italy. */
export function listedLeague(title, givenCountry) {
    const words = title.trim().split(/\s+/);
    const countryWord = words.find((word) => word.length > 3 && findCountry(word));
    const country = givenCountry ?? (countryWord && findCountry(countryWord).code);
    const spellings = [title, words.filter((word) => word !== countryWord).join(" ")].map(fold);
    const known = knownLeagues.find(
        (league) =>
            (!country || league.country === country) && league.names.some((name) => spellings.includes(fold(name))),
    );
    const league = { name: known?.names[0] ?? words.join(" "), country: country ?? known?.country };
    return { id: slugOf(league.country, league.name), ...league };
}

export function listedTeam(name, league, country = league.country) {
    const squad = squadOf(league);
    return { id: slugOf(homeNation(country) ?? league.id, squad === "first" ? "" : squad, name), name, country };
}

export const zoneOf = ({ country }) => (country && findCountry(country)?.zone) || ROME;

/** A match with no time is put at noon, and marked. */
export function listedKickoff(day, time, zone) {
    if (dayjs.utc(day).format("YYYY-MM-DD") !== day)
        throw new Error(`${day} is not a day of the calendar, as YYYY-MM-DD`);
    if (time && !/^([01]?\d|2[0-3]):[0-5]\d$/.test(time)) throw new Error(`${time} is not a time of day`);
    return { kickoff: dayjs.tz(`${day} ${time || "12:00"}`, zone).toISOString(), dateOnly: time ? undefined : true };
}
