import { RECENT_MATCHES } from "@novanta/rules/stats/player-metrics.js";
import { z } from "zod";
import { feedId, feedIdParams } from "../../schemas.js";
import { leaderboard } from "../../services/analysis/leaderboards.js";
import { offsetQuery } from "../../services/analysis/offsets.js";
import { playerProfile, teamProfile } from "../../services/analysis/profiles.js";
import { leaderboardSchema } from "../../services/analysis/schemas/lists.js";
import { leagueQuery, role, split } from "../../services/analysis/schemas/parts.js";
import { playerStatsSchema, searchSchema, teamStatsSchema } from "../../services/analysis/schemas/profiles.js";
import { searchNames } from "../../services/analysis/search.js";

const matchCount = z.coerce.number().int().min(1).max(RECENT_MATCHES.max).optional();
const scope = { split: split.default("all"), last: matchCount };

const team = {
    summary: "A team's figures beside its league's, over its latest season",
    params: feedIdParams,
    querystring: z.object({ ...scope, league: feedId.optional(), season: feedId.optional() }),
    response: { 200: teamStatsSchema },
};

const player = {
    summary: "A player's figures beside his role's, over his last matches",
    params: feedIdParams,
    querystring: z.object(scope),
    response: { 200: playerStatsSchema },
};

const search = {
    summary: "Teams and players by name",
    querystring: z.object({ q: z.string().max(80) }),
    response: { 200: searchSchema },
};

const ranking = {
    summary: "Teams or players, ranked by a market",
    querystring: z.object({
        of: z.enum(["teams", "players"]).default("teams"),
        market: z.string().max(60).toLowerCase().optional(),
        league: leagueQuery,
        ...scope,
        minSample: matchCount,
        order: z.enum(["desc", "asc"]).default("desc"),
        team: feedId.optional().describe("Players of one team. Only then do split and last apply to players"),
        role: role.optional().describe("Players of one role"),
        by: z.enum(["total", "average"]).optional().describe("For players"),
        ...offsetQuery,
    }),
    response: { 200: leaderboardSchema },
};

export default async function (app) {
    const { ctx } = app;
    const config = { access: "profiles" };

    app.get("/teams/:id", { config, schema: team }, ({ user, params, query }) =>
        teamProfile(ctx, user, params.id, query),
    );
    app.get("/players/:id", { config, schema: player }, ({ user, params, query }) =>
        playerProfile(ctx, user, params.id, query),
    );
    app.get("/search", { config, schema: search }, ({ query }) => searchNames(ctx, query.q));
    app.get("/leaderboards", { config: { access: "leaderboards" }, schema: ranking }, ({ query }) =>
        leaderboard(ctx, query),
    );
}
