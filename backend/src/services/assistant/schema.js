import { MAX_QUESTION_LENGTH } from "@novanta/rules/assistant.js";
import { z } from "zod";
import { feedId, instant, language } from "../../schemas.js";
import { INTENTS } from "./answers/reply.js";

export const questionSchema = z.object({
    text: z
        .string()
        .max(MAX_QUESTION_LENGTH)
        .overwrite((text) =>
            text
                .toWellFormed()
                .replace(/[\p{Cc}\s]+/gu, " ")
                .trim(),
        )
        .min(1),
    language: language.optional().describe("Used when the words do not tell. The default is the account's."),
    id: z
        .uuid()
        .optional()
        .describe("Sent again with the same id, a question gets the same answer and is not counted."),
    choice: feedId.optional().describe("The id of one of the last reply's choices"),
});

const text = z.string();
const link = z
    .object({ kind: z.enum(["team", "player", "match", "analysis", "slip", "performance"]), id: text })
    .nullable();
const team = z.object({ id: text, name: text });
const row = { value: text.nullable(), note: text.nullable(), link };
const cardOf = (type, item) =>
    z.object({ type: z.literal(type), label: text.optional(), items: z.array(z.object(item)) });

const card = z.discriminatedUnion("type", [
    cardOf("tiles", { label: text, value: text }),
    cardOf("bars", { label: text, note: text, value: text, share: z.number(), norm: z.number() }),
    cardOf("ranking", { ...row, rank: z.int(), name: text, share: z.number() }),
    cardOf("matches", { ...row, home: team, away: team, time: text, kickoff: instant.nullable(), live: z.boolean() }),
    cardOf("slips", { ...row, label: text }),
    z.object({ type: z.literal("form"), label: text, results: text }),
    z.object({ type: z.literal("bands"), label: text.optional(), for: z.array(z.int()), against: z.array(z.int()) }),
]);

const citation = z.object({
    label: text,
    value: z.union([z.number(), text]),
    sample: z.int().nullable(),
    from: instant.nullable(),
    to: instant.nullable(),
});

const reply = z.object({
    kind: z
        .enum(["answer", "clarification", "no_data", "locked", "refusal", "care"])
        .describe("Only an answer uses a question"),
    intent: z.enum(INTENTS),
    language,
    emphasis: text.nullable().describe("The part of the text to set in bold"),
    citations: z.array(citation),
    cards: z.array(card),
    basis: text.nullable().describe("The sample and the period, in words"),
    link,
    choices: z.array(z.object({ id: text.optional(), label: text, text })),
    lock: z.object({ reason: text, resetsAt: instant.optional() }).nullable(),
});

const message = z.object({ id: text, userId: text, role: z.enum(["user", "assistant"]), text, createdAt: instant });

export const messageSchema = message.extend(reply.partial().shape);
export const answerSchema = message.extend({ ...reply.shape, left: z.int(), limit: z.int(), resetsAt: instant });
