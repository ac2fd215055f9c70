import { SIDES } from "@novanta/rules/match/timeline.js";
import { SLIP_TYPES } from "@novanta/rules/slips/input.js";
import { z } from "zod";
import { matchSchema } from "../matches/schema.js";

const text = z.string().nullable();
const number = z.number().nullable();

const cause = z.enum([
    "unreadable",
    "ambiguous",
    "implausible",
    "total_differs",
    "not_shown",
    "not_found",
    "other_date",
]);

export const squadPlayerSchema = z.object({
    id: z.string(),
    name: z.string(),
    role: text,
    side: z.enum(SIDES),
    teamId: z.string(),
    listed: z.boolean().describe("In this match's own line-up"),
});

const bet = { market: text, pick: text, line: number };

const selection = z.looseObject({
    matchId: text,
    match: matchSchema.nullable(),
    home: text.describe("As printed"),
    away: text.describe("As printed"),
    ...bet,
    player: text.describe("As printed"),
    playerId: text,
    playerName: text.describe("Our name for the player, or the printed one while he is unknown"),
    withSubstitute: z.boolean(),
    odds: number,
    banker: z.boolean(),
    group: text,
    groupOdds: number,
    words: text.describe("The bet as printed"),
    state: z.enum(["incomplete", "pending"]),
    missing: z.array(z.string()),
    causes: z.record(z.string(), cause).describe("Why each missing field is missing"),
    offers: z
        .object({ ...bet, home: text, away: text, player: text, odds: number, groupOdds: number })
        .partial()
        .describe("Likely values of missing fields"),
    inNormalTime: z
        .object({ ...bet, withSubstitute: z.boolean() })
        .nullable()
        .describe("Our market for a bet that differs from it only in counting extra time"),
    candidates: z.object({
        matches: z.array(
            matchSchema.extend({ isReversed: z.boolean().optional().describe("The slip prints its away team first") }),
        ),
        players: z.array(squadPlayerSchema),
    }),
});

export const draftSchema = z.object({
    type: z.enum(SLIP_TYPES),
    stake: number,
    currency: text,
    systemK: number,
    systemSizes: z.array(z.object({ k: z.number(), stake: z.number() })).nullable(),
    totalOdds: number,
    bonusAmount: number,
    bonusPercent: number,
    freeBet: z.boolean(),
    selections: z.array(selection),
    missing: z.array(z.enum(["stake", "systemK", "totalOdds"])),
    offers: z
        .object({ stake: number, systemK: number, totalOdds: number, bonusAmount: number, bonusPercent: number })
        .partial(),
    warnings: z.array(z.enum(["legs_missing", "total_differs", "several_slips"])),
    printed: z.object({ stake: number, totalOdds: number, bonus: number, potentialReturn: number, legCount: number }),
    savedSlipId: text.describe("The user's saved slip with these selections"),
});
