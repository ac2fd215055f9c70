import { fileURLToPath } from "node:url";
import autoload from "@fastify/autoload";
import Fastify, { LogController } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { openContext } from "./context.js";
import { sendError } from "./http/errors.js";
import { installGate } from "./http/gate.js";
import { logResponse, loggerOptions } from "./http/logging.js";
import { openSockets } from "./live/sockets.js";
import { notFound } from "./refusal.js";

const folder = (name) => fileURLToPath(new URL(name, import.meta.url));

/** Many clients label every POST as JSON, with or without a body. */
function acceptEmptyJson(app) {
    const parseJson = app.getDefaultJsonParser("error", "error");
    app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
        body === "" ? done(null, undefined) : parseJson(request, body, done),
    );
}

/** Builds the backend without listening. `extend(app)` runs before any route is added. */
export async function buildApp({ config, pool, clock, extend }) {
    const app = Fastify({
        logger: loggerOptions(config),
        logController: new LogController({ disableRequestLogging: true }),
        trustProxy: config.TRUST_PROXY ?? false,
        bodyLimit: 256 * 1024,
        requestTimeout: 120_000,
        return503OnClosing: false,
        // A busy machine can take longer than the default 10 s to load the routes.
        pluginTimeout: 120_000,
        routerOptions: { maxParamLength: 600 },
        frameworkErrors: sendError,
    });
    const ctx = await openContext({ config, pool, clock, log: app.log });
    ctx.live = openSockets(ctx, app.server);
    app.decorate("ctx", ctx);

    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(sendError);
    app.setNotFoundHandler((request, reply) => sendError(notFound("route"), request, reply));
    acceptEmptyJson(app);
    installGate(app);

    app.addHook("onResponse", logResponse);
    app.addHook("onReady", async () => ctx.jobs.start());
    app.addHook("preClose", async () => {
        ctx.live.close();
        await ctx.jobs.stop();
    });
    app.addHook("onClose", ctx.close);

    await extend?.(app);
    await app.register(autoload, { dir: folder("plugins"), encapsulate: false, forceESM: true });
    await app.register(autoload, { dir: folder("routes"), dirNameRoutePrefix: false, forceESM: true });
    return app;
}
