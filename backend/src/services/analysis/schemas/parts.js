import { ROLES } from "@novanta/rules/stats/player-metrics.js";
import { z } from "zod";
import { feedId, instant } from "../../../schemas.js";
import { leagueSchema } from "../../matches/schema.js";

const MAX_LEAGUES = 200;

export const leagueIds = z.array(feedId).max(MAX_LEAGUES);

/** In a query string, `league` may come once or repeat. */
export const leagueQuery = z.preprocess((value) => [value].flat(), leagueIds).optional();

export const split = z.enum(["all", "home", "away"]);
export const side = z.enum(["home", "away"]);
export const role = z.enum(Object.keys(ROLES));
export const named = z.object({ id: z.string(), name: z.string() });
export const pair = z.array(z.number()).length(2);
export const period = { from: instant.nullable(), to: instant.nullable() };
export const form = z.string().describe("Up to five of W, D and L, the latest last");
export const forms = z.object({ home: form, away: form });
export const locked = z.array(z.string()).describe("Features whose numbers were left out for this account");
export const leagueChoices = z.array(leagueSchema.extend({ matches: z.number() }));
export const byKey = (value) => z.record(z.string(), value);

export const figure = z.object({
    value: z.number().describe("A percentage from 0 to 100, or an average in a match"),
    total: z.number().describe("The hits, or the sum"),
    sample: z.number().describe("The matches in which it is known"),
});

export const goalBands = z
    .object({ for: z.array(z.number()), against: z.array(z.number()), sample: z.number() })
    .nullable();

export const selection = z.object({
    market: z.string(),
    pick: z.string(),
    line: z.number().nullable(),
    playerId: z.string().optional(),
});

export const result = z.object({
    matchId: z.string(),
    kickoff: instant,
    league: leagueSchema,
    home: named,
    away: named,
    score: pair,
    atHome: z.boolean(),
    result: z.enum(["W", "D", "L"]),
});

export const signal = z.object({
    metric: z.string(),
    estimate: z.number(),
    leagueRate: z.number(),
    leagueSample: z.number(),
    strength: z.number(),
    home: figure.nullable(),
    away: figure.nullable(),
    selection,
});
