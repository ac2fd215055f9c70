import { z } from "zod";
import { MAX_BATCH_BYTES, batchSchema } from "../../services/feed/intake.js";

const receipt = z.object({
    stored: z.number(),
    ignored: z.number().describe("Snapshots whose seq was not above the last"),
    rejected: z.array(z.object({ index: z.number(), id: z.string().nullable(), message: z.string() })),
});

export default async function (app) {
    const schema = { summary: "Store snapshots of matches", body: batchSchema, response: { 200: receipt } };

    app.post("/feed/matches", { config: { access: "feed" }, bodyLimit: MAX_BATCH_BYTES, schema }, (request) =>
        app.ctx.feed.receive(request.body.matches),
    );
}
