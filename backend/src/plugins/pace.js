import { keepPace } from "../services/accounts/pace.js";

const READS = ["GET", "HEAD"];
const ALWAYS_ALLOWED = ["POST /auth/sign-out", "DELETE /me"];

export default async function (app) {
    app.addHook("onRequest", async ({ user, method, routeOptions }) => {
        const route = `${method} ${routeOptions.url}`;
        if (!user || READS.includes(method) || ALWAYS_ALLOWED.includes(route)) return;
        await keepPace(app.ctx, user, route === "POST /slips/scan" ? "SCANS_PER_HOUR" : "WRITES_PER_HOUR");
    });
}
