import { notFound } from "../../refusal.js";
import { matchesByIds, resolveMatchId } from "../matches/matches.js";

/** The Match that any of its sources knows by this id. */
export async function requireMatch(ctx, id) {
    const matchId = await resolveMatchId(ctx, id);
    if (!matchId) throw notFound("match");
    return (await matchesByIds(ctx, [matchId]))[0];
}

export async function snapshotOf({ db }, matchId) {
    const row = await db.selectFrom("matches").select("snapshot").where("id", "=", matchId).executeTakeFirstOrThrow();
    return row.snapshot;
}

/** Our ids for leagues that any source has named. An unknown id stays, and so matches nothing. */
export async function ownLeagueIds({ db }, ids = []) {
    if (ids.length === 0) return [];
    const rows = await db.selectFrom("leagueIds").select(["id", "knownAs"]).where("id", "in", ids).execute();
    return ids.map((id) => rows.find((row) => row.id === id)?.knownAs ?? id);
}
