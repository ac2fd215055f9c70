import { performanceOf } from "../../services/performance/performance.js";
import { dayRange, performanceSchema } from "../../services/performance/schema.js";

export default async function (app) {
    app.get(
        "/performance",
        {
            config: { access: "performance" },
            schema: {
                summary: "Your profit, ROI and hit rate, overall and by market, odds band and league",
                querystring: dayRange,
                response: { 200: performanceSchema },
            },
        },
        ({ user, query }) => performanceOf(app.ctx, user.id, query),
    );
}
