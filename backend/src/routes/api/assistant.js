import { z } from "zod";
import { pageQuery } from "../../paging.js";
import { language, listOf } from "../../schemas.js";
import { ask } from "../../services/assistant/ask.js";
import { clearMessages, listMessages } from "../../services/assistant/history.js";
import { answerSchema, messageSchema, questionSchema } from "../../services/assistant/schema.js";
import { suggestQuestions } from "../../services/assistant/suggestions.js";

const config = { access: "assistant" };

export default async function (app) {
    app.post(
        "/assistant",
        { config, schema: { summary: "Ask the assistant", body: questionSchema, response: { 200: answerSchema } } },
        (request) => ask(app.ctx, request.user, request.body),
    );

    app.get(
        "/assistant/messages",
        {
            config,
            schema: {
                summary: "The chat, newest first",
                querystring: z.object(pageQuery(z.int())),
                response: { 200: listOf(messageSchema) },
            },
        },
        (request) => listMessages(app.ctx, request.user, request.query),
    );

    app.delete("/assistant/messages", { config, schema: { summary: "Clear the chat" } }, async (request, reply) => {
        await clearMessages(app.ctx, request.user);
        return reply.code(204).send();
    });

    app.get(
        "/assistant/suggestions",
        {
            config,
            schema: {
                summary: "Questions on today's matches and the user's slips",
                querystring: z.object({ language: language.optional() }),
                response: { 200: listOf(z.string()) },
            },
        },
        (request) => suggestQuestions(app.ctx, request.user, request.query.language),
    );
}
