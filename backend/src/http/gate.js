import { hash, timingSafeEqual } from "node:crypto";
import { FEATURES, lockReason } from "@novanta/rules/access.js";
import { Refusal } from "../refusal.js";
import { userOfToken } from "../services/accounts/sessions.js";

const REFUSALS = {
    sign_in_required: [401, "Sign in to use this."],
    premium_required: [403, "This is part of Premium."],
    curator_only: [403, "Only curators can do this."],
};

function requireFeature(feature, user) {
    const reason = lockReason(feature, user);
    if (!reason) return;
    const [status, message] = REFUSALS[reason];
    throw new Refusal(status, reason, message, { feature });
}

export const needsNoToken = (access) => access === "public" || Boolean(FEATURES[access]?.guest);

const bearerOf = (request) => request.headers.authorization?.match(/^Bearer +(.+)$/i)?.[1] ?? "";
const digest = (text) => hash("sha256", text, "buffer");

function requireFeedToken(config, token) {
    if (!timingSafeEqual(digest(token), digest(config.FEED_TOKEN))) {
        throw new Refusal(401, "wrong_feed_token", "Send FEED_TOKEN as the bearer token.");
    }
}

/** Each route states who may call it in `config.access`: a feature of the access table, "feed" or "public". */
export function installGate(app) {
    app.decorateRequest("user", null);

    app.addHook("onRoute", ({ method, url, config: { access } = {} }) => {
        if (access === "public" || access === "feed" || Object.hasOwn(FEATURES, access)) return;
        throw new Error(`${method} ${url} states no access rule`);
    });

    app.addHook("onRequest", async (request) => {
        const { access } = request.routeOptions.config;
        if (request.is404 || needsNoToken(access)) return;
        if (access === "feed") return requireFeedToken(app.ctx.config, bearerOf(request));
        request.user = await userOfToken(app.ctx, bearerOf(request));
        requireFeature(access, request.user);
    });
}
