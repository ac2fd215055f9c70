import { createFileReader } from "../services/history/import/pool.js";
import { openBooks } from "../services/performance/books.js";

export default async function (app) {
    const { ctx } = app;
    ctx.books = openBooks(ctx);
    ctx.fileReader = createFileReader(ctx);
    app.addHook("onClose", async () => ctx.fileReader.close());
}
