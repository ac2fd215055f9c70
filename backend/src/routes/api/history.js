import { Readable } from "node:stream";
import multipart from "@fastify/multipart";
import { romeDay } from "@novanta/rules/days.js";
import { exportFileName } from "@novanta/rules/performance/history.js";
import { z } from "zod";
import { readHistoryForm } from "../../http/history-form.js";
import { language, listOf } from "../../schemas.js";
import { exportHistory } from "../../services/history/export.js";
import { importHistory, previewImport } from "../../services/history/import/import.js";
import { historyQuery, importPreview, importReceipt } from "../../services/history/schema.js";
import { searchHistory } from "../../services/history/search.js";
import { slipSchema } from "../../services/slips/schema.js";

const route = (summary, schema) => ({ config: { access: "slips" }, schema: { summary, ...schema } });

const upload = (summary, answer) => ({
    ...route(summary, {
        consumes: ["multipart/form-data"],
        body: z.object({ file: z.custom(Buffer.isBuffer).meta({ type: "string", format: "binary" }) }),
        response: { 200: answer },
    }),
    preValidation: readHistoryForm,
});

export default async function (app) {
    const { ctx } = app;
    await app.register(multipart);

    app.get(
        "/slips/history",
        route("Search and filter your settled slips", {
            querystring: historyQuery,
            response: { 200: listOf(slipSchema).extend({ count: z.number() }) },
        }),
        ({ user, query }) => searchHistory(ctx, user.id, query),
    );

    app.get(
        "/slips/export",
        route("All your slips as a CSV file", { querystring: z.object({ language: language.optional() }) }),
        ({ user, query }, reply) =>
            reply
                .type("text/csv; charset=utf-8")
                .header("content-disposition", `attachment; filename="${exportFileName(romeDay(ctx.clock.now()))}"`)
                .send(Readable.from(exportHistory(ctx, user.id, query.language ?? user.language))),
    );

    app.post(
        "/slips/import/preview",
        upload("What importing a CSV or .xlsx history would add", importPreview),
        ({ user, body }) => previewImport(ctx, user.id, body.file),
    );

    app.post("/slips/import", upload("Import a CSV or .xlsx history", importReceipt), ({ user, body }) =>
        importHistory(ctx, user.id, body.file),
    );
}
