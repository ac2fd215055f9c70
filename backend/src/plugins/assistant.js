import { openGazetteer } from "../services/assistant/known-names.js";

export default async function (app) {
    app.ctx.gazetteer = openGazetteer(app.ctx);
}
