import { createTextPool } from "../services/scan/workers/text-pool.js";

export default async function (app) {
    app.ctx.textPool = createTextPool(app.ctx);
    app.addHook("onClose", async () => app.ctx.textPool.close());
}
