import { randomUUID } from "node:crypto";
import { romeDay } from "@novanta/rules/days.js";
import { requireQuestion, spendQuestion, usageOf } from "../usage/usage.js";
import { weighNamesakes } from "./answers/namesakes.js";
import { replyTo } from "./answers/reply.js";
import { lastUnderstood, storeExchange, storedAnswer } from "./history.js";
import { needsCare } from "./understanding/scope.js";
import { understand } from "./understanding/understand.js";
import { WORDING } from "./wording/index.js";

const withAllowance = (message, { questions, resetsAt }) => ({ ...message, ...questions, resetsAt });

/** The messages and the counter change together or not at all. Null if a twin of this request got there first. */
function settle(ctx, user, usage, { reply: { unlocks, ...reply }, ...exchange }) {
    return ctx.db.transaction().execute(async (db) => {
        const message = await storeExchange({ ...ctx, db }, user, { ...exchange, reply });
        if (!message) return null;
        return withAllowance(
            message,
            reply.kind === "answer" ? await spendQuestion({ ...ctx, db }, user, { matchId: unlocks }) : usage,
        );
    });
}

/**
 * Answers a question, and uses one of the day's only for a real answer. Care is given even when none is left.
 * A request sent again with its `id` gets the same answer for nothing. `choice` is the id of a name that was offered.
 */
export async function ask(ctx, user, request) {
    const { text, language = user.language, id = randomUUID(), choice } = request;
    const repeated = request.id && (await storedAnswer(ctx, user, id));
    if (repeated) return withAllowance(repeated, await usageOf(ctx, user));

    const today = romeDay(ctx.clock.now());
    const [gazetteer, previous] = await Promise.all([ctx.gazetteer.current(), lastUnderstood(ctx, user)]);
    const question = await weighNamesakes(ctx, understand(text, { gazetteer, today, language, previous, choice }));
    const usage = await (needsCare(question) ? usageOf : requireQuestion)(ctx, user);
    const reply = await replyTo({ ctx, user, usage, today, text, question, say: WORDING[question.language] });
    const understood = question.boundary
        ? null
        : { ...question, awaitsName: reply.kind === "clarification" && !question.isGuess };
    try {
        return (await settle(ctx, user, usage, { id, text, reply, understood })) ?? ask(ctx, user, request);
    } catch (error) {
        // Another request took the day's last free match meanwhile. Asked again, the reply says so.
        if (error.reason === "unlock_limit") return ask(ctx, user, request);
        throw error;
    }
}
