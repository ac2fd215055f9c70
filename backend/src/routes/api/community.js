import { FEED_FILTERS, REPORT_REASONS } from "@novanta/rules/community.js";
import { z } from "zod";
import { withNoContent } from "../../http/no-content.js";
import { pageQuery } from "../../paging.js";
import { listOf, uuidList, uuidParams } from "../../schemas.js";
import { authorOf } from "../../services/community/authors.js";
import { copySlip } from "../../services/community/copy.js";
import { listPosts, postOf } from "../../services/community/feed.js";
import { publishSlip, unpublishSlip } from "../../services/community/publishing.js";
import { recordOf } from "../../services/community/record.js";
import { block, follow, peopleOf, unblock, unfollow } from "../../services/community/relations.js";
import { reportAuthor, reportPost } from "../../services/community/reports.js";
import { authorSchema, personSchema, postSchema, recordSchema } from "../../services/community/schema.js";
import { slipSchema } from "../../services/slips/schema.js";

const feedQuery = z.object({
    filter: z.enum(FEED_FILTERS).default("all"),
    author: z.uuid().optional().describe("One author's slips, in place of a filter"),
    ids: uuidList.optional().describe("These posts alone, in one page"),
    ...pageQuery(z.int(), { size: 20, maxSize: 100 }),
});

const report = { body: z.object({ reason: z.enum(REPORT_REASONS) }) };
const people = z.object({ following: z.array(personSchema), blocked: z.array(personSchema) });

const route = (summary, schema) => ({ config: { access: "community" }, schema: { summary, ...schema } });
const routeById = (summary, schema) => route(summary, { params: uuidParams, ...schema });
const gives = (schema) => ({ response: { 200: schema } });

export default async function (app) {
    const { ctx } = app;
    const byId =
        (service) =>
        ({ user, params }) =>
            service(ctx, user.id, params.id);
    const reporting = (service) =>
        withNoContent(({ user, params, body }) => service(ctx, user.id, params.id, body.reason));

    app.post("/slips/:id/publish", routeById("Publish your slip", gives(slipSchema)), byId(publishSlip));
    app.post("/slips/:id/unpublish", routeById("Unpublish your slip", gives(slipSchema)), byId(unpublishSlip));
    app.post(
        "/slips/:id/copy",
        routeById("Copy a published slip or a curated pick, with no stake", { response: { 201: slipSchema } }),
        ({ user, params }, reply) => {
            reply.code(201);
            return copySlip(ctx, user.id, params.id);
        },
    );

    app.get(
        "/community",
        route("List published slips and curated picks", { querystring: feedQuery, ...gives(listOf(postSchema)) }),
        ({ user, query }) => listPosts(ctx, user.id, query),
    );
    app.get("/community/curated-record", route("The record of the curated picks", gives(recordSchema)), () =>
        recordOf(ctx, { kind: "curated" }),
    );
    app.get("/community/people", route("Those whom you follow or have blocked", gives(people)), ({ user }) =>
        peopleOf(ctx, user.id),
    );

    app.get("/community/posts/:id", routeById("Read a post", gives(postSchema)), byId(postOf));
    app.post("/community/posts/:id/report", routeById("Report a post", report), reporting(reportPost));

    app.get("/community/authors/:id", routeById("An author and their record", gives(authorSchema)), byId(authorOf));
    app.post("/community/authors/:id/report", routeById("Report an author", report), reporting(reportAuthor));
    app.put("/community/authors/:id/follow", routeById("Follow an author"), withNoContent(byId(follow)));
    app.delete("/community/authors/:id/follow", routeById("Unfollow an author"), withNoContent(byId(unfollow)));
    app.put("/community/authors/:id/block", routeById("Block an author"), withNoContent(byId(block)));
    app.delete("/community/authors/:id/block", routeById("Unblock an author"), withNoContent(byId(unblock)));
}
