import { romeDay } from "@novanta/rules/days.js";
import { SIDES } from "@novanta/rules/match/timeline.js";
import { sql } from "kysely";
import { clubKey, clubProfile } from "../names/clubs.js";
import { fold } from "../names/fold.js";
import { homeNation } from "./countries.js";
import { identify } from "./identity.js";
import { aliasesWith, loadListedClubs } from "./listed-clubs.js";
import { isListing } from "./sources.js";

// In these competitions a side often goes by the bare name of the men's first team.
const OTHER_SQUADS =
    /\b(women|womens|wsl|femminile|femenina|feminine|frauen|liga f|primavera|youth|u ?(1[5-9]|2[0-3]))\b/;
const FIXTURES_AS_PROOF = 3;

/** Each team of the snapshots once, and where it plays. */
function teamsOf(snapshots, leagues) {
    const givens = new Map();
    const fixtures = new Map();
    for (const snapshot of snapshots) {
        const league = leagues.get(snapshot.league.id);
        for (const side of SIDES) {
            const { id, name, aliases = [], country = league.country } = snapshot[side];
            const otherSide = side === "home" ? "away" : "home";
            const earlier = givens.get(id) ?? { aliases: [], country: null };
            const allAliases = [...new Set([...earlier.aliases, ...aliases])];
            givens.set(id, { id, name, aliases: allAliases, country: earlier.country ?? homeNation(country) });
            if (!fixtures.has(id)) fixtures.set(id, []);
            fixtures.get(id).push({ league, kickoff: snapshot.kickoff, side, opponentId: snapshot[otherSide].id });
        }
    }
    return { givens: [...givens.values()], fixtures };
}

function namesOf(team, listedClubOf) {
    return {
        team,
        folded: fold(team.name),
        key: clubKey(team.name),
        aliasKeys: new Set(team.aliases.map(clubKey)),
        // Whatever is known of both must agree.
        marks: [team.country, clubProfile(team.name).known, listedClubOf(team)],
    };
}

const differ = (one, other) =>
    one.marks.some((mark, index) => mark && other.marks[index] && mark !== other.marks[index]);

/** 0 unless the names say that two records are one club. A shared alias is no proof: two clubs are "Bianconeri". */
function likeness(one, other) {
    if (differ(one, other)) return 0;
    if (one.folded === other.folded) return 3;
    if (one.key === other.key) return 2;
    return Number(one.aliasKeys.has(other.key) || other.aliasKeys.has(one.key));
}

function findByName(stranger, pool) {
    const [best, second] = pool
        .map((candidate) => ({ candidate, score: likeness(stranger, candidate) }))
        .filter(({ score }) => score > 0)
        .sort((first, other) => other.score - first.score);
    return best && best.score !== second?.score ? best.candidate : null;
}

/** Who is stored as playing each fixture, by its league, day, side and opponent. */
async function loadOccupants(trx, fixtures) {
    const matches = await trx
        .selectFrom("matches")
        .select(["leagueId", "day", "homeId", "awayId"])
        .where("day", "=", sql`any(${[...new Set(fixtures.map(({ kickoff }) => romeDay(kickoff)))]})`)
        .execute();
    return new Map(
        matches.flatMap(({ leagueId, day, homeId, awayId }) => [
            [[leagueId, day, "home", awayId].join(), homeId],
            [[leagueId, day, "away", homeId].join(), awayId],
        ]),
    );
}

/** Under a name that we cannot place, a club is still the one that meets the same opponents on the same days. */
function findByFixtures(stranger, pool, { fixtures, occupants, known }) {
    const ids = fixtures
        .map(({ league, kickoff, side, opponentId }) => [league.id, romeDay(kickoff), side, known.get(opponentId)?.id])
        .map((place) => occupants.get(place.join()))
        .filter(Boolean);
    if (ids.length < FIXTURES_AS_PROOF || new Set(ids).size > 1) return null;
    return pool.find((candidate) => candidate.team.id === ids[0] && !differ(stranger, candidate));
}

async function recogniseTeams(trx, { source, fixtures }, strangers, candidates, known) {
    const listedClubOf = await loadListedClubs(trx);
    for (const team of strangers) team.aliases = aliasesWith(team, listedClubOf(team));
    if (candidates.length === 0 && !isListing(source)) return;

    const pool = candidates.map((team) => namesOf(team, listedClubOf));
    const daysOf = (id) => fixtures.get(id).map(({ kickoff }) => romeDay(kickoff));
    const takenDays = new Map([...known].map(([id, team]) => [team, daysOf(id)]));

    // A listing may spell one club in two ways, but not on one day.
    function freeFor({ team }) {
        const days = new Set(daysOf(team.id));
        const clashes = (taken) => taken && (!isListing(source) || taken.some((day) => days.has(day)));
        return pool.filter((candidate) => !clashes(takenDays.get(candidate.team)));
    }

    function take({ team }, candidate) {
        if (candidate.team !== team) known.set(team.id, candidate.team);
        takenDays.set(candidate.team, [...(takenDays.get(candidate.team) ?? []), ...daysOf(team.id)]);
    }

    function place(list, find) {
        return list.filter((stranger) => {
            const candidate = find(stranger, freeFor(stranger));
            if (candidate) take(stranger, candidate);
            return !candidate;
        });
    }

    const isFirstTeam = ({ id }) => !fixtures.get(id).some(({ league }) => OTHER_SQUADS.test(fold(league.name)));
    const unnamed = place(
        strangers.filter(isFirstTeam).map((team) => namesOf(team, listedClubOf)),
        findByName,
    );
    const occupants = await loadOccupants(
        trx,
        unnamed.flatMap(({ team }) => fixtures.get(team.id)),
    );
    const newcomers = place(unnamed, (stranger, free) =>
        findByFixtures(stranger, free, { fixtures: fixtures.get(stranger.team.id), occupants, known }),
    );
    place(newcomers, (stranger, free) => {
        const twin = findByName(stranger, free);
        if (!twin) pool.push(stranger);
        return twin ?? stranger;
    });
}

/** `leagues` holds the row of each snapshot's league, by the source's id. */
export function identifyTeams(trx, snapshots, source, leagues) {
    const { givens, fixtures } = teamsOf(snapshots, leagues);
    const recognise = (...lists) => recogniseTeams(trx, { source, fixtures }, ...lists);
    return identify(trx, "teams", givens, { source, recognise });
}
