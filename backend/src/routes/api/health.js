import { sql } from "kysely";
import { z } from "zod";

export default async function (app) {
    const schema = { summary: "Whether this instance can serve", response: { 200: z.object({ status: z.string() }) } };

    app.get("/health", { config: { access: "public" }, schema }, async () => {
        await sql`select 1`.execute(app.ctx.db);
        return { status: "ok" };
    });
}
