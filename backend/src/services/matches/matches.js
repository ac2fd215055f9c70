import { sql } from "kysely";

function selectMatches(db) {
    return db
        .selectFrom("matches")
        .innerJoin("leagues", "leagues.id", "leagueId")
        .innerJoin("teams as home", "home.id", "homeId")
        .innerJoin("teams as away", "away.id", "awayId")
        .select(["matches.id", "leagueId", "season", "homeId", "awayId", "kickoff", "day", "status", "version"])
        .select(["updatedAt", "summary", "leagues.name as leagueName", "leagues.country"])
        .select(["home.name as homeName", "away.name as awayName"])
        .orderBy("kickoff")
        .orderBy("matches.id");
}

function toMatch({ summary, leagueName, country, homeName, awayName, ...row }) {
    return Object.assign(row, summary, {
        league: { id: row.leagueId, name: leagueName, country },
        home: { id: row.homeId, name: homeName },
        away: { id: row.awayId, name: awayName },
        kickoff: row.kickoff.toISOString(),
        updatedAt: row.updatedAt.toISOString(),
    });
}

/** The matches that `narrow(query)` keeps, in order of kick-off. */
export async function findMatches({ db }, narrow) {
    return (await narrow(selectMatches(db)).execute()).map(toMatch);
}

/** In order of kick-off. The ids are our own: see `resolveMatchId`. */
export async function matchesByIds(ctx, ids) {
    return ids.length === 0 ? [] : findMatches(ctx, (query) => query.where("matches.id", "=", sql`any(${ids})`));
}

/** A Map from each id that any source has given a match to our own id for it. */
export async function resolveMatchIds({ db }, ids) {
    const rows = await db
        .selectFrom("matchReports")
        .select(["id", "matchId"])
        .where("id", "=", sql`any(${ids})`)
        .execute();
    return new Map(rows.map(({ id, matchId }) => [id, matchId]));
}

export async function resolveMatchId(ctx, id) {
    return (await resolveMatchIds(ctx, [id])).get(id) ?? null;
}

export async function resolveTeamId({ db }, id) {
    const row = await db.selectFrom("teamIds").select("knownAs").where("id", "=", id).executeTakeFirst();
    return row?.knownAs ?? null;
}
