import { romeDay } from "@novanta/rules/days.js";
import { SIDES } from "@novanta/rules/match/timeline.js";
import { sql } from "kysely";
import { findMatches } from "../matches/matches.js";
import { LIKENESS, describeClub, findByFixtures, findByName, squadOf } from "./club-likeness.js";
import { homeNation } from "./countries.js";
import { identify } from "./identity.js";
import { aliasesWith, loadListedClubs } from "./listed-clubs.js";
import { isListing } from "./sources.js";

/** Each team of the snapshots once. */
function teamsOf(snapshots) {
    const teams = new Map();
    for (const { league, home, away } of snapshots) {
        for (const { id, name, aliases = [], country = league.country } of [home, away]) {
            const earlier = teams.get(id);
            teams.set(id, {
                id,
                name,
                aliases: [...new Set([...(earlier?.aliases ?? []), ...aliases])],
                country: earlier?.country ?? homeNation(country),
                squad: earlier?.squad ?? squadOf(league),
            });
        }
    }
    return [...teams.values()];
}

function fixturesByTeam(matches) {
    const fixtures = new Map();
    for (const match of matches) {
        const day = romeDay(match.kickoff);
        for (const [side, otherSide] of [SIDES, SIDES.toReversed()]) {
            const { id } = match[side];
            if (!fixtures.has(id)) fixtures.set(id, []);
            fixtures.get(id).push({ day, leagueId: match.league.id, side, opponent: match[otherSide] });
        }
    }
    return fixtures;
}

/** Adds to `known` each stranger that is a candidate, or another stranger, by a different name. Surest first. */
function pairOff(strangers, candidates, { known, fixtures, source }) {
    const daysOf = (id) => fixtures.get(id).map(({ day }) => day);
    const takenDays = new Map([...known].map(([id, team]) => [team, daysOf(id)]));

    /** Gives the clubs that `find` could not place. */
    function place(clubs, find) {
        return clubs.filter((club) => {
            const days = new Set(daysOf(club.team.id));
            // A listing may spell one club in two ways, but not on one day.
            const clashes = (taken) => taken && (!isListing(source) || taken.some((day) => days.has(day)));
            const free = candidates.filter(({ team }) => !clashes(takenDays.get(team)));
            const found = find(club, free);
            if (!found) return true;
            if (found !== club) known.set(club.team.id, found.team);
            takenDays.set(found.team, [...(takenDays.get(found.team) ?? []), ...days]);
            return false;
        });
    }

    function admit(club, free) {
        const twin = findByName(club, free);
        if (!twin) candidates.push(club);
        return twin ?? club;
    }

    const bySpelling = (club, free) => findByName(club, free, LIKENESS.spelling);
    const byFixtures = (club, free) => findByFixtures(club, free, known);
    [bySpelling, findByName, byFixtures, admit].reduce(place, strangers);
}

/** The snapshots already carry our ids for their leagues. */
export function identifyTeams(trx, snapshots, source) {
    async function recognise(strangers, candidates, known) {
        const listedClubOf = await loadListedClubs(trx);
        for (const team of strangers) team.aliases = aliasesWith(team, listedClubOf(team));
        if (candidates.length === 0 && !isListing(source)) return;

        const days = [...new Set(snapshots.map(({ kickoff }) => romeDay(kickoff)))];
        const stored = await findMatches({ db: trx }, (query) => query.where("day", "=", sql`any(${days})`));
        const fixtures = fixturesByTeam(snapshots);
        const describe = (teams, byTeam) =>
            teams.map((team) => describeClub(team, byTeam.get(team.id) ?? [], listedClubOf(team)));
        pairOff(describe(strangers, fixtures), describe(candidates, fixturesByTeam(stored)), {
            known,
            fixtures,
            source,
        });
    }

    return identify(trx, "teams", teamsOf(snapshots), { source, recognise });
}
