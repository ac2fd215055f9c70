export default async function (app) {
    let document;

    app.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, (request, reply) => {
        document ??= JSON.stringify(app.swagger());
        return reply.type("application/json").send(document);
    });
}
