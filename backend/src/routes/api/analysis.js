import { z } from "zod";
import { day, feedId, feedIdParams } from "../../schemas.js";
import { fixturesOfDay } from "../../services/analysis/fixtures.js";
import { readAnalysis, unlockAnalysis } from "../../services/analysis/match-analysis.js";
import { matchDetail } from "../../services/analysis/match-detail.js";
import { offsetQuery } from "../../services/analysis/offsets.js";
import { fixturesSchema } from "../../services/analysis/schemas/lists.js";
import { analysisSchema, matchDetailSchema } from "../../services/analysis/schemas/match.js";
import { leagueQuery } from "../../services/analysis/schemas/parts.js";
import { usageSchema } from "../../services/usage/usage.js";

const detail = {
    summary: "A match with its statistics, timeline and line-ups",
    params: feedIdParams,
    response: { 200: matchDetailSchema },
};

const unlock = {
    summary: "Open a match's analysis for today",
    body: z.object({ matchId: feedId }),
    response: { 200: usageSchema },
};

const analysis = {
    summary: "The comparison of two teams before their match",
    params: feedIdParams,
    response: { 200: analysisSchema },
};

const fixtures = {
    summary: "A day's fixtures, with form and each one's strongest signal",
    querystring: z.object({ date: day.optional(), league: leagueQuery, ...offsetQuery }),
    response: { 200: fixturesSchema },
};

export default async function (app) {
    const { ctx } = app;
    const config = { access: "matchAnalysis" };

    app.get("/matches/:id", { config: { access: "scores" }, schema: detail }, ({ params }) =>
        matchDetail(ctx, params.id),
    );
    app.post("/usage/unlock", { config, schema: unlock }, ({ user, body }) => unlockAnalysis(ctx, user, body.matchId));
    app.get("/matches/:id/analysis", { config, schema: analysis }, ({ user, params }) =>
        readAnalysis(ctx, user, params.id),
    );
    app.get("/analysis", { config: { access: "profiles" }, schema: fixtures }, ({ user, query }) =>
        fixturesOfDay(ctx, user, query),
    );
}
