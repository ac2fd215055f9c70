export default async function (app) {
    app.addHook("onRequest", async (request, reply) => {
        reply.header("x-content-type-options", "nosniff");
        if (request.user) reply.header("cache-control", "no-store");
    });
}
