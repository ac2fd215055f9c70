import { z } from "zod";
import { leagueSchema, matchSchema } from "../../matches/schema.js";
import * as part from "./parts.js";

const numbers = part.byKey(z.number());

const profile = z.object({
    team: part.named,
    league: leagueSchema.nullable(),
    split: part.split,
    matches: z.number(),
    ...part.period,
    nextMatch: matchSchema.nullable(),
    locked: part.locked,
});

export const teamStatsSchema = profile.extend({
    teamId: z.string(),
    leagueId: z.string().nullable(),
    season: z.string().nullable(),
    form: part.form,
    record: z.record(z.enum(["won", "drawn", "lost", "points", "goalsFor", "goalsAgainst"]), z.number()),
    marketPct: numbers,
    leagueAvgPct: numbers,
    figures: part.byKey(
        part.figure.extend({ league: z.number(), leagueSample: z.number(), delta: z.number(), standsOut: z.boolean() }),
    ),
    goalBands: part.goalBands,
    lastMatches: z.array(part.result),
    seasons: z.array(z.object({ league: leagueSchema, season: z.string(), matches: z.number() })),
});

export const playerStatsSchema = profile.extend({
    playerId: z.string(),
    player: part.named,
    role: part.role.nullable(),
    perMatch: numbers,
    roleNorm: numbers,
    figures: part.byKey(
        part.figure.extend({
            norm: z.number().nullable(),
            normSample: z.number(),
            band: z.enum(["above", "normal", "below"]).nullable(),
        }),
    ),
    hitRates: z.array(part.figure.extend({ key: z.string() })).nullable(),
    lastMatches: z.array(part.result.extend({ starter: z.boolean(), values: numbers })),
});

export const searchSchema = z.object({
    teams: z.array(part.named.extend({ league: leagueSchema.nullable() })),
    players: z.array(part.named.extend({ role: part.role.nullable(), team: part.named })),
});
