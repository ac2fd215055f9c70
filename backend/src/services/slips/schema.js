import { SLIP_TYPES, resultInput } from "@novanta/rules/slips/input.js";
import { z } from "zod";
import { instant } from "../../schemas.js";
import { matchSchema } from "../matches/schema.js";

const text = z.string().nullable();
const number = z.number().nullable();
const state = z.enum(["pending", "live_winning", "live_losing", "won", "lost", "void"]);
const status = z.enum(["open", "won", "lost", "void", "partial"]);
const result = resultInput.nullable();
const count = z.number().optional();

export const selectionSchema = z.object({
    id: z.string(),
    slipId: z.string(),
    matchId: text,
    match: matchSchema.nullable(),
    leagueId: text,
    eventName: text.describe("The owner's words for a match that is not covered"),
    market: z.string(),
    pick: z.string(),
    line: number,
    playerId: text,
    playerName: text.describe("The name that a player was saved under before he was known"),
    player: z.object({ id: z.string(), name: z.string(), role: text, teamId: z.string() }).nullable(),
    withSubstitute: z.boolean(),
    odds: number,
    banker: z.boolean(),
    group: text,
    groupOdds: number,
    state,
    result,
    liveValue: number,
    need: z.object({ kind: z.string(), count, home: count, away: count }).nullable(),
    waiting: text.describe("Why a pending selection cannot be settled yet"),
    deciding: z.boolean(),
    manualResult: result,
    computed: z.object({ state, result }).describe("From match data alone"),
});

export const slipSchema = z.object({
    id: z.string(),
    ownerId: z.string(),
    type: z.enum(SLIP_TYPES),
    systemK: number,
    systemN: number,
    systemSizes: z.array(z.object({ k: z.number(), stake: z.number() })).nullable(),
    combinations: z.number(),
    stake: z.number(),
    currency: z.string(),
    freeBet: z.boolean(),
    totalOdds: z.number(),
    bonusPercent: number,
    bonusAmount: number,
    bonusPrompt: z.boolean().describe("A void leg removed the bonus, and the owner has not given the new one"),
    status,
    returnAmount: number,
    potentialReturn: number,
    profit: number,
    computed: z.object({ status, returnAmount: number }).describe("From match data alone"),
    corrected: z.boolean(),
    cashOut: number,
    manualReturn: number,
    manualBonus: number,
    source: z.string(),
    copiedFromId: text,
    published: z.boolean(),
    publishedAt: instant.nullable(),
    createdAt: instant,
    settledAt: instant.nullable(),
    selections: z.array(selectionSchema),
});
