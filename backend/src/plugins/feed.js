import { createIntake } from "../services/feed/intake.js";
import { createPuller } from "../services/feed/pull.js";

export default async function ({ ctx }) {
    ctx.feed = createIntake(ctx);
    if (ctx.config.FEED_URL) ctx.jobs.every("pull feed", ctx.config.FEED_POLL_SECONDS * 1000, createPuller(ctx));
}
