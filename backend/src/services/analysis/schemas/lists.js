import { z } from "zod";
import { day, instant, listOf } from "../../../schemas.js";
import { leagueSchema, matchSchema } from "../../matches/schema.js";
import * as part from "./parts.js";

const dayTotals = { date: day, count: z.number(), leagues: part.leagueChoices };

export const fixturesSchema = listOf(
    z.object({
        match: matchSchema,
        form: part.forms,
        hasAnalysis: z.boolean(),
        signal: part.signal.nullable(),
    }),
).extend({ ...dayTotals, locked: part.locked });

export const filteredSchema = listOf(
    z.object({
        match: matchSchema,
        numbers: z.array(z.object({ metric: z.string(), value: z.number(), home: part.figure, away: part.figure })),
    }),
).extend({ ...dayTotals, considered: z.number() });

export const leaderboardSchema = listOf(
    part.figure.extend({
        rank: z.number(),
        ...part.named.shape,
        league: leagueSchema,
        season: z.string(),
        norm: z.number().nullable().describe("The league's figure, or the average of the player's role"),
        teamId: z.string().optional(),
        playerId: z.string().optional(),
        role: part.role.nullish(),
        team: part.named.optional(),
        average: z.number().optional(),
    }),
).extend({
    of: z.string(),
    market: z.string(),
    by: z.enum(["total", "average"]),
    minSample: z.number(),
    leagues: part.leagueChoices,
});

export const savedPresetSchema = z.object({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    thresholds: part.byKey(z.number()),
    createdAt: instant,
});
