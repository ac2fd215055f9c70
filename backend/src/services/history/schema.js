import { MARKETS } from "@novanta/rules/markets/table.js";
import { ODDS_BANDS } from "@novanta/rules/performance/bands.js";
import { SETTLED_STATUSES } from "@novanta/rules/performance/history.js";
import { SLIP_TYPES } from "@novanta/rules/slips/input.js";
import { z } from "zod";
import { pageQuery } from "../../paging.js";
import { day } from "../../schemas.js";
import { dayRange } from "../performance/schema.js";
import { selectionSchema, slipSchema } from "../slips/schema.js";
import { ROW_CAUSES } from "./import/faults.js";

export const historyQuery = dayRange.safeExtend({
    q: z.string().trim().max(100).optional().describe("Words of a team, player, league or bet"),
    status: z.enum(SETTLED_STATUSES).optional(),
    type: z.enum(SLIP_TYPES).optional(),
    currency: z.string().length(3).toUpperCase().optional(),
    market: z.enum(Object.keys(MARKETS)).optional(),
    band: z.enum(ODDS_BANDS).optional(),
    league: z.string().max(600).optional().describe("The key of a row of Performance"),
    ...pageQuery(z.object({ settledAt: z.int(), number: z.int() })),
});

const text = z.string().nullable();

export const importReceipt = z.object({
    added: z.number(),
    duplicates: z.number().describe("Slips of the file that the account already has"),
    skipped: z.number().describe("Slips that could not be read. `problems` names the first hundred"),
    problems: z.array(z.object({ sheet: text, row: z.number(), cause: z.enum(ROW_CAUSES), column: text, value: text })),
});

const sampledBet = selectionSchema.pick({ eventName: true, market: true, pick: true, line: true, playerName: true });

export const importPreview = importReceipt.extend({
    open: z.number().describe("New slips that have no result yet"),
    from: day.nullable(),
    to: day.nullable(),
    totals: z.array(z.object({ currency: z.string(), staked: z.number(), profit: z.number() })),
    sample: z.array(
        slipSchema
            .pick({ type: true, status: true, stake: true, currency: true, totalOdds: true, profit: true })
            .extend({ day, selections: z.array(sampledBet) }),
    ),
});
