import { createLease } from "../lease.js";
import { createIntake } from "../services/feed/intake.js";
import { createPuller } from "../services/feed/pull.js";

export default async function (app) {
    const { ctx } = app;
    const { FEED_URL, FEED_POLL_SECONDS, FEED_TIMEOUT_SECONDS } = ctx.config;
    ctx.feed = createIntake(ctx);
    if (!FEED_URL) return;

    const pull = createPuller(ctx);
    const lease = createLease(ctx, "pull feed", (2 * FEED_POLL_SECONDS + FEED_TIMEOUT_SECONDS) * 1000);
    ctx.jobs.every("pull feed", FEED_POLL_SECONDS * 1000, async () => {
        if (await lease.hold()) await pull();
    });
    app.addHook("onClose", async () => {
        await lease.release().catch(({ code }) => ctx.log.warn({ code }, "the feed's lease is left to run out"));
    });
}
