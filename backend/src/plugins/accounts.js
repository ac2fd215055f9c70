import { userRoom } from "../live/sockets.js";
import { dropSignedOutSockets } from "../services/accounts/sessions.js";
import { createMailer } from "../services/sign-in/mail.js";
import { forgetOldCounts } from "../services/sign-in/request-limits.js";
import { forgetExpiredCodes } from "../services/sign-in/sign-in.js";
import { forgetOldUsage } from "../services/usage/usage.js";

const SWEEP_MS = 15 * 60_000;

export default async function ({ ctx }) {
    const { bus, jobs, live } = ctx;
    ctx.mailer = createMailer(ctx.config);

    bus.subscribe("signed_out", ({ userId }) => dropSignedOutSockets(ctx, live.io.in(userRoom(userId))));
    bus.subscribe("resync", () => dropSignedOutSockets(ctx, live.io));

    jobs.every("forget-expired", SWEEP_MS, async () => {
        for (const forget of [forgetExpiredCodes, forgetOldCounts, forgetOldUsage]) await forget(ctx);
    });
}
