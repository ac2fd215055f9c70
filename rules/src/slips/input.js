// What a person may send of a slip, declared once for the editor and the backend.
import { z } from "zod";
import { STATE_OF_RESULT } from "../markets/judge.js";
import { tidySelection } from "../markets/selection.js";
import { LARGEST_AMOUNT, isAmount, parseAmount, sumAmounts } from "../money/amounts.js";
import { parseDecimal } from "../money/numbers.js";
import { LONGEST_ODDS, SHORTEST_ODDS, parseOdds } from "../money/odds.js";
import { MOST_SYSTEM_LEGS } from "./systems.js";

export const SLIP_TYPES = ["single", "multiple", "system", "builder"];
export const MOST_SELECTIONS = 60;

/** The `eventName` of an imported selection whose row names no event. */
export const UNNAMED_EVENT = "–";

/** Absent, null and empty all mean that there is no value. */
const optional = (schema, fallback = null) =>
    z.preprocess((value) => (value === "" ? null : value), schema.nullish()).transform((value) => value ?? fallback);

const typed = (parse, schema) =>
    z.preprocess((value) => (typeof value === "string" ? (parse(value) ?? value) : value), schema);

const text = (limit) =>
    z.preprocess((value) => (typeof value === "number" ? String(value) : value), z.string().trim().max(limit));

const flag = optional(z.boolean(), false);
const size = typed(parseDecimal, z.int().min(1).max(MOST_SYSTEM_LEGS));
const odds = typed(parseOdds, z.number().min(SHORTEST_ODDS).max(LONGEST_ODDS));

export const amountInput = typed(
    parseAmount,
    z.number().refine(isAmount, `Expected whole cents, from 0 to ${LARGEST_AMOUNT}`),
).transform((amount) => sumAmounts([amount]));

export const resultInput = z.enum(Object.keys(STATE_OF_RESULT));

const selectionInput = z
    .object({
        matchId: optional(text(200)),
        eventName: optional(text(200)),
        market: optional(text(60).transform((code) => code.toLowerCase())),
        pick: optional(text(300)),
        line: optional(typed(parseDecimal, z.number().min(-1000).max(1000))),
        playerId: optional(text(200)),
        playerName: optional(text(200)),
        withSubstitute: flag,
        odds: optional(odds),
        banker: flag,
        group: optional(text(200)),
        groupOdds: optional(odds),
    })
    .transform(tidySelection);

function pricedFor(type, selection, selections) {
    const group = type === "builder" ? null : selection.group;
    const sharedOdds = selections.find((each) => each.group === group && each.groupOdds)?.groupOdds ?? null;
    return {
        ...selection,
        banker: type === "system" && selection.banker,
        group,
        groupOdds: group === null ? null : (selection.groupOdds ?? sharedOdds),
    };
}

/** One size is `systemK` with the slip's stake. Several are `systemSizes`, and `systemK` is the smallest. */
function systemTerms({ type, stake, systemK, systemSizes }) {
    if (type !== "system") return { systemK: null, systemSizes: null };
    if (!systemSizes?.length) return { systemK, systemSizes: null };
    const sizes = [...systemSizes].sort((first, second) => first.k - second.k);
    return {
        stake: stake ?? sumAmounts(sizes.map((each) => each.stake)),
        systemK: sizes[0].k,
        systemSizes: sizes.length > 1 ? sizes : null,
    };
}

/** Drops what the slip's type has no use for, so that a fetched slip can be changed and sent back. */
function tidySlip(slip) {
    const { type, selections } = slip;
    return {
        ...slip,
        ...systemTerms(slip),
        ...(type !== "builder" && { totalOdds: null }),
        ...(type !== "multiple" && { bonusPercent: null, bonusAmount: null }),
        selections: selections.map((selection) => pricedFor(type, selection, selections)),
    };
}

/** The form of a slip. Numbers may come as typed. `slipProblems` says whether the result is complete. */
export const slipInput = z
    .object({
        type: z.enum(SLIP_TYPES),
        stake: optional(amountInput),
        currency: optional(
            z
                .string()
                .toUpperCase()
                .regex(/^[A-Z]{3}$/, "Expected a code such as EUR"),
        ),
        systemK: optional(size),
        systemSizes: optional(z.array(z.object({ k: size, stake: amountInput })).max(MOST_SYSTEM_LEGS)),
        totalOdds: optional(
            typed(
                parseOdds,
                z
                    .number()
                    .min(0)
                    .max(LONGEST_ODDS ** MOST_SELECTIONS),
            ),
        ),
        bonusPercent: optional(typed(parseDecimal, z.number().min(0).max(1000))),
        bonusAmount: optional(amountInput),
        freeBet: flag,
        selections: z.array(selectionInput).min(1).max(MOST_SELECTIONS),
    })
    .transform(tidySlip);
