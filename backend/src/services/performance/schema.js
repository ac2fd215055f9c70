import { z } from "zod";
import { day } from "../../schemas.js";

export const dayRange = z
    .object({ from: day.optional(), to: day.optional() })
    .refine(({ from, to }) => !(from > to), "from must not be after to");

const figures = z.object({
    staked: z.number(),
    profit: z.number(),
    roi: z.number().nullable().describe("A percentage, or null with nothing staked"),
    won: z.number().describe("Selections won"),
    lost: z.number().describe("Selections lost"),
    hitRate: z.number().nullable().describe("A percentage, or null with no selection won or lost"),
});

const row = figures.extend({ key: z.string() });

export const performanceSchema = z.object({
    currencies: z.array(
        z.object({
            currency: z.string(),
            total: figures.extend({ slips: z.number() }),
            byMarket: z.array(row),
            byOdds: z.array(row),
            byLeague: z.array(row.extend({ name: z.string().nullable(), country: z.string().nullable() })),
            curve: z.array(z.object({ day, profit: z.number().describe("Since the start of the range") })),
        }),
    ),
});
