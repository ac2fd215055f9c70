import { CODE_LENGTH, EMAIL_MAX_LENGTH, isEmail, tidyEmail } from "@novanta/rules/account.js";
import { z } from "zod";
import { language } from "../../schemas.js";
import { profileSchema } from "../../services/accounts/profile.js";
import { endSession } from "../../services/accounts/sessions.js";
import { linkPage } from "../../services/sign-in/links.js";
import { requestCode, verify } from "../../services/sign-in/sign-in.js";

const email = z.string().overwrite(tidyEmail).max(EMAIL_MAX_LENGTH).refine(isEmail, "Not an e-mail address");
const token = z.string().regex(/^[\w-]{1,100}$/, "Not the token of a sign-in link");
const code = z
    .string()
    .max(20)
    .overwrite((text) => text.replace(/[\s-]/g, ""))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `A code has ${CODE_LENGTH} digits`);

const LINK_PAGE_HEADERS = {
    "content-type": "text/html; charset=utf-8",
    "content-security-policy": "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    "cache-control": "no-store",
    "referrer-policy": "no-referrer",
};

export default async function (app) {
    const open = { access: "public" };

    const request = {
        summary: "Mail a sign-in code",
        body: z.object({ email, language: language.default("it") }),
        response: { 200: z.object({ sent: z.boolean() }) },
    };
    app.post("/auth/request", { config: open, schema: request }, async ({ body, ip }) => {
        await requestCode(app.ctx, { ...body, ip });
        return { sent: true };
    });

    const verification = {
        summary: "Trade a mailed code, or a link's token, for a session",
        body: z.union(
            [z.object({ email, code }), z.object({ token })],
            "Send `email` with `code`, or a link's `token`",
        ),
        response: { 200: z.object({ token: z.string(), profile: profileSchema }) },
    };
    app.post("/auth/verify", { config: open, schema: verification }, ({ body }) => verify(app.ctx, body));

    const link = {
        summary: "The page behind a mailed link, which opens the app",
        querystring: z.object({ token, language: language.default("it") }),
    };
    app.get("/auth/link", { config: open, schema: link }, ({ query }, reply) =>
        reply.headers(LINK_PAGE_HEADERS).send(linkPage(app.ctx.config, query)),
    );

    const signOut = { summary: "End this session" };
    app.post("/auth/sign-out", { config: { access: "account" }, schema: signOut }, async ({ user }, reply) => {
        await endSession(app.ctx, user);
        return reply.code(204).send();
    });
}
