import { emitMatches } from "../live/matches.js";
import { createDayLists } from "../services/matches/day-lists.js";
import { matchesByIds } from "../services/matches/matches.js";

export default async function ({ ctx }) {
    ctx.dayLists = createDayLists(ctx);

    ctx.bus.subscribe("resync", ctx.dayLists.clear);
    ctx.bus.subscribe("matches", async ({ ids }) => {
        const matches = await matchesByIds(ctx, ids).catch((error) => {
            ctx.dayLists.clear();
            throw error;
        });
        ctx.dayLists.update(matches);
        emitMatches(ctx.live.io, matches);
    });
}
