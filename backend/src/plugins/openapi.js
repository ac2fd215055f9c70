import { createRequire } from "node:module";
import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import { needsNoToken } from "../http/gate.js";

const { version } = createRequire(import.meta.url)("../../package.json");

const refusal = z
    .looseObject({ reason: z.string(), message: z.string() })
    .describe("A refusal or a failure. Clients word it from `reason`");

const securitySchemes = {
    session: { type: "http", scheme: "bearer", description: "The token from POST /auth/verify" },
    feed: { type: "http", scheme: "bearer", description: "The FEED_TOKEN setting" },
};

function describeRoute({ schema, ...input }) {
    const { access } = input.route.config;
    return jsonSchemaTransform({
        ...input,
        schema: {
            tags: [input.url.split("/")[1]],
            security: needsNoToken(access) ? [] : [{ [access === "feed" ? "feed" : "session"]: [] }],
            "x-access": access,
            ...schema,
            response: { ...(schema?.response ?? { "2xx": z.null().describe("Done, with no JSON") }), default: refusal },
        },
    });
}

export default async function (app) {
    await app.register(swagger, {
        openapi: { openapi: "3.1.0", info: { title: "Novanta", version }, components: { securitySchemes } },
        transform: describeRoute,
    });
}
