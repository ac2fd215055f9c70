// Fields are picked by name, so nothing that is added to a slip becomes public by itself.
import { REPORT_REASONS } from "@novanta/rules/community.js";
import { z } from "zod";
import { instant } from "../../schemas.js";
import { selectionSchema, slipSchema } from "../slips/schema.js";

const fieldsOf = (schema, names) => schema.pick(Object.fromEntries(names.map((name) => [name, true])));

const publicSelection = fieldsOf(selectionSchema, [
    "id",
    "matchId",
    "match",
    "leagueId",
    "market",
    "pick",
    "line",
    "playerId",
    "playerName",
    "player",
    "withSubstitute",
    "odds",
    "banker",
    "group",
    "groupOdds",
    "state",
    "result",
    "liveValue",
    "need",
    "waiting",
    "deciding",
]);

export const personSchema = z.object({ id: z.string(), displayName: z.string() });

const followable = personSchema.extend({ following: z.boolean() });

export const postSchema = fieldsOf(slipSchema, [
    "id",
    "type",
    "systemK",
    "systemN",
    "combinations",
    "totalOdds",
    "status",
]).extend({
    kind: z.enum(["slip", "curated"]),
    author: followable.nullable().describe("Null for a curated pick"),
    curatorId: z.string().nullable(),
    title: z.string().nullable(),
    note: z.string().nullable(),
    link: z.string(),
    publishedAt: instant,
    kickedOff: z.boolean(),
    late: z.enum(["posted", "changed"]).nullable().describe("What was done after the first kick-off"),
    moderation: z.enum(["held", "removed"]).nullable(),
    unverified: z.boolean().describe("Play has ended without the data that would settle it"),
    systemSizes: z.array(z.object({ k: z.number() })).nullable(),
    selections: z.array(publicSelection),
});

export const recordSchema = z.object({
    settled: z.number().describe("Won, lost or partly won"),
    won: z.number(),
    hitRate: z.number().nullable(),
    medianOdds: z.number().nullable(),
    notShown: z.number().describe("Counted, though withdrawn, hidden or changed since"),
    recent: z.array(z.enum(["won", "lost", "partial"])).describe("Oldest first"),
});

export const authorSchema = followable.extend({ followers: z.number(), record: recordSchema });

export const caseSchema = z.object({
    id: z.string().describe("Of the reported post or author"),
    author: personSchema,
    post: postSchema.nullable(),
    reasons: z.array(z.enum(REPORT_REASONS)).describe("One for each reporter"),
    since: instant,
});
