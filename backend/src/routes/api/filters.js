import { MAX_FILTER_DAYS, presetSchema, thresholdsSchema } from "@novanta/rules/stats/filters.js";
import { z } from "zod";
import { day, listOf, uuidParams } from "../../schemas.js";
import { filterFixtures } from "../../services/analysis/fixtures.js";
import { offsetQuery } from "../../services/analysis/offsets.js";
import { changePreset, deletePreset, listPresets, savePreset } from "../../services/analysis/presets.js";
import { filteredSchema, savedPresetSchema } from "../../services/analysis/schemas/lists.js";
import { leagueIds } from "../../services/analysis/schemas/parts.js";

const filter = {
    summary: "The fixtures that reach every threshold",
    querystring: z.object(offsetQuery),
    body: z.object({
        thresholds: thresholdsSchema,
        date: day.optional().describe("The first day, today by default"),
        days: z.int().min(1).max(MAX_FILTER_DAYS).default(1),
        league: leagueIds.optional(),
    }),
    response: { 200: filteredSchema },
};

const list = { summary: "The saved presets", response: { 200: listOf(savedPresetSchema) } };
const save = { summary: "Save a preset", body: presetSchema, response: { 201: savedPresetSchema } };
const remove = { summary: "Delete a preset", params: uuidParams };

const change = {
    summary: "Rename a preset, or change its thresholds",
    params: uuidParams,
    body: presetSchema.partial().refine(({ name, thresholds }) => name || thresholds, "Give a name or thresholds"),
    response: { 200: savedPresetSchema },
};

export default async function (app) {
    const { ctx } = app;
    const config = { access: "filters" };

    app.post("/filters", { config, schema: filter }, ({ body, query }) => filterFixtures(ctx, body, query));
    app.get("/presets", { config, schema: list }, async ({ user }) => ({
        items: await listPresets(ctx, user),
        next: null,
    }));
    app.post("/presets", { config, schema: save }, async ({ user, body }, reply) =>
        reply.code(201).send(await savePreset(ctx, user, body)),
    );
    app.patch("/presets/:id", { config, schema: change }, ({ user, params, body }) =>
        changePreset(ctx, user, params.id, body),
    );
    app.delete("/presets/:id", { config, schema: remove }, async ({ user, params }, reply) => {
        await deletePreset(ctx, user, params.id);
        return reply.code(204).send();
    });
}
