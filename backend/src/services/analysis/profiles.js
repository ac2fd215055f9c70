import { notFound } from "../../refusal.js";
import { findMatches, resolveTeamId } from "../matches/matches.js";
import { playerStats } from "../stats/player-stats.js";
import { teamStats } from "../stats/team-stats.js";
import { isOpen, lockedAmong, openMetrics } from "./entitlements.js";

async function nextMatchOf(ctx, teamId) {
    const [next = null] = await findMatches(ctx, (query) =>
        query
            .where((eb) => eb.or({ homeId: teamId, awayId: teamId }))
            .where("status", "=", "scheduled")
            .where("kickoff", ">", ctx.clock.now())
            .limit(1),
    );
    return next;
}

export async function teamProfile(ctx, user, id, { split, last, league, season }) {
    const teamId = await resolveTeamId(ctx, id);
    const stats = await teamStats(ctx, teamId, { split, last, leagueId: league, season, metrics: openMetrics(user) });
    if (!stats) throw notFound("team");
    return { ...stats, nextMatch: await nextMatchOf(ctx, teamId), locked: lockedAmong(["cornersAndCards"], user) };
}

export async function playerProfile(ctx, user, playerId, scope) {
    const stats = await playerStats(ctx, playerId, scope);
    if (!stats) throw notFound("player");
    return {
        ...stats,
        hitRates: isOpen("playerSignals", user) ? stats.hitRates : null,
        nextMatch: await nextMatchOf(ctx, stats.team.id),
        locked: lockedAmong(["playerSignals"], user),
    };
}
