import { MOST_SELECTIONS, amountInput, resultInput, slipInput } from "@novanta/rules/slips/input.js";
import { z } from "zod";
import { pageQuery } from "../../paging.js";
import { day, feedId, listOf, uuidList, uuidParams } from "../../schemas.js";
import { correctSlip } from "../../services/slips/corrections.js";
import { listSlips, slipCalendar, slipOf } from "../../services/slips/read.js";
import { createSlip, deleteSlip, replaceSlip } from "../../services/slips/save.js";
import { slipSchema } from "../../services/slips/schema.js";

const newSlip = slipInput.and(
    z.object({
        source: z.enum(["scan", "manual"]).catch("manual"),
        clientKey: z.string().min(1).max(100).nullish().describe("Saving again under one key makes no second slip"),
    }),
);

const listQuery = z.object({
    status: z.enum(["open", "settled"]).optional(),
    matchId: feedId.optional(),
    ids: uuidList.optional(),
    ...pageQuery(z.tuple([z.iso.datetime(), z.int()]), { size: 50 }),
});

const corrections = z
    .object({
        selections: z.array(z.object({ id: z.uuid(), manualResult: resultInput.nullable() })).max(MOST_SELECTIONS),
        manualReturn: amountInput.nullable(),
        manualBonus: amountInput.nullable(),
    })
    .partial();

const counts = { slips: z.number(), open: z.number() };
const calendar = z.object({
    days: z.array(z.object({ day, ...counts, matches: z.array(z.object({ id: z.string(), ...counts })) })),
});

const route = (summary, schema) => ({ config: { access: "slips" }, schema: { summary, ...schema } });
const slipRoute = (summary, schema) => route(summary, { params: uuidParams, response: { 200: slipSchema }, ...schema });

export default async function (app) {
    const { ctx } = app;

    app.get(
        "/slips",
        route("List your slips", {
            querystring: listQuery,
            response: { 200: listOf(slipSchema).extend({ openCount: z.number() }) },
        }),
        ({ user, query }) => listSlips(ctx, user.id, query),
    );

    app.get(
        "/slips/calendar",
        route("The days and matches that your slips are on", {
            querystring: z.object({ from: day, to: day }),
            response: { 200: calendar },
        }),
        ({ user, query }) => slipCalendar(ctx, user.id, query),
    );

    app.post(
        "/slips",
        route("Save a slip", { body: newSlip, response: { 201: slipSchema } }),
        ({ user, body }, reply) => {
            const { source, clientKey, ...input } = body;
            reply.code(201);
            return createSlip(ctx, user.id, input, { source, clientKey });
        },
    );

    app.get("/slips/:id", slipRoute("Read a slip"), ({ user, params }) => slipOf(ctx, user.id, params.id));

    app.put("/slips/:id", slipRoute("Replace a slip", { body: slipInput }), ({ user, params, body }) =>
        replaceSlip(ctx, user.id, params.id, body),
    );

    app.delete("/slips/:id", route("Delete a slip", { params: uuidParams }), async ({ user, params }, reply) => {
        await deleteSlip(ctx, user.id, params.id);
        return reply.code(204).send();
    });

    app.patch(
        "/slips/:id/corrections",
        slipRoute("Set results, the amount paid or a new bonus yourself; null takes one back", { body: corrections }),
        ({ user, params, body }) => correctSlip(ctx, user.id, params.id, body),
    );

    app.post(
        "/slips/:id/cash-out",
        slipRoute("Close a slip at the amount cashed out", { body: z.object({ amount: amountInput }) }),
        ({ user, params, body }) => correctSlip(ctx, user.id, params.id, { cashOut: body.amount }),
    );

    app.delete("/slips/:id/cash-out", slipRoute("Take back a cash-out entered by mistake"), ({ user, params }) =>
        correctSlip(ctx, user.id, params.id, { cashOut: null }),
    );
}
