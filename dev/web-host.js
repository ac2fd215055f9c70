import fastifyStatic from "@fastify/static";

// Every file but the page has its content's hash in its name.
const HASHED_FILE = { maxAge: "1y", immutable: true };

/** Serves the app's web build beside the API. The app's own addresses start with /app. */
export async function addWebApp(app, folder) {
    await app.register(fastifyStatic, { root: folder, serve: false });
    const options = { config: { access: "public" }, schema: { hide: true } };

    for (const page of ["/", "/app", "/app/*"])
        app.get(page, options, (_request, reply) => reply.sendFile("index.html"));
    app.get("/*", options, (request, reply) => reply.sendFile(request.params["*"], HASHED_FILE));
}
