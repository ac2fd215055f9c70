const METHODS = ["GET", "POST", "PUT", "PATCH", "DELETE"];

/** An `extend` for `startTestApi` that lists every route in `routes`. */
export const collectRoutes = (routes) => (app) => {
    app.addHook("onRoute", ({ method, url, config, schema }) => {
        if (METHODS.includes(method)) routes.push({ method, url, schema, access: config.access });
    });
};
