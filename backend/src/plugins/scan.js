import { createScanPool } from "../services/scan/workers/pool.js";

export default async function (app) {
    app.ctx.scanPool = createScanPool(app.ctx);
    app.addHook("onClose", async () => app.ctx.scanPool.close());
}
