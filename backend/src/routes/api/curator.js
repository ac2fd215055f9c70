import { PICK_LENGTH } from "@novanta/rules/community.js";
import { slipInput } from "@novanta/rules/slips/input.js";
import { z } from "zod";
import { withNoContent } from "../../http/no-content.js";
import { listOf, uuidParams } from "../../schemas.js";
import { deletePick, previewPick, savePick } from "../../services/community/picks.js";
import { listCases, ruleOn } from "../../services/community/reports.js";
import { caseSchema, postSchema } from "../../services/community/schema.js";

const pick = z.object({
    title: z.string().trim().min(1).max(PICK_LENGTH.title),
    note: z.string().trim().max(PICK_LENGTH.note).default(""),
    selections: slipInput.in.shape.selections,
});

const ruling = z.object({ ruling: z.enum(["keep", "remove"]) });

const route = (summary, schema) => ({ config: { access: "curation" }, schema: { summary, ...schema } });

export default async function (app) {
    const { ctx } = app;

    app.post(
        "/curator/picks/preview",
        route("Check a pick and see it as readers would", { body: pick, response: { 200: postSchema } }),
        ({ user, body }) => previewPick(ctx, user.id, body),
    );

    app.post(
        "/curator/picks",
        route("Publish a pick", { body: pick, response: { 201: postSchema } }),
        ({ user, body }, reply) => {
            reply.code(201);
            return savePick(ctx, user.id, body);
        },
    );

    app.put(
        "/curator/picks/:id",
        route("Replace a pick before kick-off", { params: uuidParams, body: pick, response: { 200: postSchema } }),
        ({ user, params, body }) => savePick(ctx, user.id, body, params.id),
    );

    app.delete(
        "/curator/picks/:id",
        route("Delete a pick before kick-off", { params: uuidParams }),
        withNoContent(({ params }) => deletePick(ctx, params.id)),
    );

    app.get(
        "/curator/reports",
        route("List what awaits a ruling", { response: { 200: listOf(caseSchema).extend({ total: z.number() }) } }),
        ({ user }) => listCases(ctx, user.id),
    );

    app.post(
        "/curator/reports/:id/ruling",
        route("Rule on a reported post or author", { params: uuidParams, body: ruling }),
        withNoContent(({ params, body }) => ruleOn(ctx, params.id, body.ruling)),
    );
}
