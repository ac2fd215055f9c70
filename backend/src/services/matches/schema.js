import { MATCH_STATUSES } from "@novanta/rules/match/snapshot.js";
import { z } from "zod";
import { instant } from "../../schemas.js";

const team = z.object({ id: z.string(), name: z.string() });

export const leagueSchema = z.object({ id: z.string(), name: z.string(), country: z.string().nullable() });

export const matchSchema = z.object({
    id: z.string(),
    leagueId: z.string(),
    league: leagueSchema,
    season: z.string(),
    homeId: z.string(),
    awayId: z.string(),
    home: team,
    away: team,
    kickoff: instant,
    dateOnly: z.boolean().describe("No source gave the time of day"),
    day: z.string(),
    status: z.enum(MATCH_STATUSES),
    period: z.number().nullable(),
    minute: z.number().nullable(),
    stoppage: z.number().nullable(),
    scoreH: z.number(),
    scoreA: z.number(),
    penalty: z.enum(["none", "pending", "missed", "cancelled"]),
    stadium: z.string().nullable(),
    refereeId: z.string().nullable(),
    weather: z.object({ tempC: z.number(), condition: z.string() }).nullable(),
    tv: z.array(z.string()),
    version: z.number(),
    updatedAt: instant,
});
