import { openDirectory } from "../services/names/directory.js";

const WARM_UP_EVERY_MS = 5 * 60_000;

export default async function (app) {
    app.ctx.names = openDirectory(app.ctx);
    app.ctx.jobs.every("warm-names", WARM_UP_EVERY_MS, () => app.ctx.names.current());
}
