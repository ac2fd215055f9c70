import multipart from "@fastify/multipart";
import { LONGEST_SCAN_TEXT } from "@novanta/rules/slips/scan-limits.js";
import { z } from "zod";
import { readScanForm } from "../../http/scan-form.js";
import { draftSchema } from "../../services/scan/draft-schema.js";
import { scanImages, scanText } from "../../services/scan/scan.js";

const file = z.custom(Buffer.isBuffer, "it must be a file").meta({ type: "string", format: "binary" });

const body = z
    .object({ image: z.array(file).min(1).optional(), text: z.string().min(1).max(LONGEST_SCAN_TEXT).optional() })
    .refine(({ image, text }) => !image !== !text, "send either files named image, or text");

const crop = z.object({ uri: z.string(), aspectRatio: z.number() }).describe("A flagged row's part of the image");
const scanned = draftSchema.extend({
    selections: z.array(draftSchema.shape.selections.element.extend({ crop: crop.nullable() })),
});

export default async function (app) {
    await app.register(multipart);

    app.post(
        "/slips/scan",
        {
            config: { access: "slips" },
            schema: {
                summary: "Read a slip's images or pasted text into an unsaved draft",
                consumes: ["multipart/form-data", "application/json"],
                body,
                response: { 200: scanned },
            },
            async preValidation(request) {
                if (!request.isMultipart()) return;
                app.ctx.scanPool.requireRoom();
                request.body = await readScanForm(request);
            },
        },
        ({ user, body: { image, text } }) => (image ? scanImages(app.ctx, user, image) : scanText(app.ctx, user, text)),
    );
}
