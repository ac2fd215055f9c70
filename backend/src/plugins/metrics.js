import Fastify from "fastify";
import { collectDefaultMetrics } from "prom-client";
import { createMetrics } from "../metrics.js";

/** Metrics have a port of their own, so that no proxy rule stands between them and the public. */
export default async function (app) {
    const { METRICS_HOST: host, METRICS_PORT: port } = app.ctx.config;
    if (!port) return;

    app.ctx.metrics = createMetrics(app.ctx);
    const { registry, noteAnswer } = app.ctx.metrics;
    collectDefaultMetrics({ register: registry });
    app.addHook("onResponse", async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
        noteAnswer({ method, route: routeOptions.url ?? "unknown", status: statusCode }, elapsedTime);
    });

    const server = Fastify({ forceCloseConnections: true });
    server.get("/metrics", async (request, reply) => reply.type(registry.contentType).send(await registry.metrics()));
    app.addHook("onReady", async () => {
        await server.listen({ host, port }).catch(({ code }) => {
            throw new Error(`METRICS_HOST and METRICS_PORT: cannot listen on ${host}:${port} (${code})`);
        });
    });
    app.addHook("onClose", async () => server.close());
}
