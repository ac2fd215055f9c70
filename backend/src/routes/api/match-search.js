import { z } from "zod";
import { feedIdParams, listOf } from "../../schemas.js";
import { matchSchema } from "../../services/matches/schema.js";
import { squadPlayerSchema } from "../../services/scan/draft-schema.js";
import { searchMatches, searchPlayers } from "../../services/scan/fixtures/search.js";

const querystring = z.object({ q: z.string().max(100).default("") });

const matches = {
    summary: "Matches of one or two teams, nearest first; with no q, what is live and next",
    querystring,
    response: { 200: listOf(matchSchema) },
};

const players = {
    summary: "Who may play in a match, also before its line-ups are out",
    params: feedIdParams,
    querystring,
    response: { 200: listOf(squadPlayerSchema) },
};

export default async function (app) {
    const config = { access: "scores" };

    app.get("/matches/search", { config, schema: matches }, async ({ query }) => ({
        items: await searchMatches(app.ctx, query.q),
        next: null,
    }));
    app.get("/matches/:id/players", { config, schema: players }, async ({ params, query }) => ({
        items: await searchPlayers(app.ctx, params.id, query.q),
        next: null,
    }));
}
