import { homeNation } from "../feed/countries.js";
import { convertEach } from "./convert.js";
import { listedKickoff, listedLeague, listedTeam, matchIdOf, zoneOf } from "./listing.js";

// A result awarded off the pitch settles no bet, so it is not kept as a score.
const UNPLAYED = {
    postponed: "postponed",
    cancelled: "postponed",
    canceled: "postponed",
    abandoned: "abandoned",
    awarded: "abandoned",
};

/** In international competitions a name ends in its country: "Juventus FC (ITA)". */
function teamOf(listed, league) {
    if (typeof listed !== "string") throw new Error("team1 and team2 must be names");
    const [, name, country] = listed.trim().match(/^(.*?)(?: \(([A-Z]{3})\))?$/s);
    return listedTeam(name, league, country);
}

function resultOf({ status, score: scores }) {
    const { ht, ft, et, p } = Array.isArray(scores) ? { ft: scores } : (scores ?? {});
    const unplayed = UNPLAYED[status?.toLowerCase()];
    if (unplayed || !ft) return { status: unplayed ?? "scheduled" };
    const halfTimeScore = ht ?? (String(ft) === "0,0" ? ft : undefined);
    return {
        status: "ft",
        halfTimeScore,
        ...(et || p ? { period: 4, score: et ?? ft, regularScore: ft } : { score: ft }),
    };
}

/** One competition's season, in the format of openfootball's football.json. */
export function readOpenfootball({ name, matches, rounds }) {
    const entries =
        matches ?? rounds?.flatMap((round) => round.matches.map((match) => ({ round: round.name, ...match })));
    if (typeof name !== "string" || !Array.isArray(entries))
        throw new Error('It needs a "name" and a list of "matches".');
    const [, title, season] = name.trim().match(/^(.*?)(?:\s+(\d{4}(?:\/\d{2,4})?))?$/s);
    const league = listedLeague(title);

    return convertEach(
        entries,
        (_, index) => `match ${index + 1}`,
        (match) => {
            const [home, away] = [match.team1, match.team2].map((team) => teamOf(team, league));
            return {
                // The round stays the same when a match is moved.
                id: matchIdOf(
                    "openfootball",
                    league.id,
                    season && match.round ? `${season} ${match.round}` : match.date,
                    home.id,
                    away.id,
                ),
                seq: 0,
                season,
                ...listedKickoff(match.date, match.time, zoneOf(league)),
                league,
                home,
                away,
                ...resultOf(match),
            };
        },
    );
}

const tidyName = (text) =>
    text
        .replace(/\[.*?\]|\(\d{4}.*?\)|\(.*?\d{4}\)/g, "")
        .replace(/\s+/g, " ")
        .trim();

/** A clubs.txt file: under a country's heading, each club's line and then its `|` lines of aliases. */
export function readClubList(text) {
    if (text.includes("\0")) throw new Error("It holds a NUL character, which cannot be stored.");
    const clubs = new Map();
    let country, club;
    for (const line of text.split(/[\r\n]+/).map((raw) => raw.replace(/#.*/, "").trim())) {
        if (/^=[^=]/.test(line)) {
            const heading = line.match(/\p{L}[\p{L} ]*/u)?.[0].trim() ?? "";
            country = homeNation(heading);
        } else if (line.startsWith("|")) {
            club?.aliases.push(...line.split("|").map(tidyName).filter(Boolean));
        } else if (/^[\p{L}\d]/u.test(line) && !/\/\/|~|›/.test(line.split(",")[0])) {
            if (!country) throw new Error(`"${line}" comes before any country's heading, such as "= Italy".`);
            const [name, ...aliases] = line.split(",")[0].replace(/^ii\)/, "").split("|").map(tidyName);
            club = clubs.get(`${country} ${name}`) ?? { name, country, aliases };
            clubs.set(`${country} ${name}`, club);
        }
    }
    return [...clubs.values()];
}
