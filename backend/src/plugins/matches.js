import { emitMatches } from "../live/matches.js";
import { createDayLists } from "../services/matches/day-lists.js";
import { matchesByIds } from "../services/matches/matches.js";
import { watchForUnannounced } from "../services/matches/unannounced.js";

const SWEEP_MS = 3_000;

export default async function ({ ctx }) {
    ctx.dayLists = createDayLists(ctx);
    const unannounced = await watchForUnannounced(ctx);
    ctx.jobs.every("unannounced matches", SWEEP_MS, unannounced.sweep);

    ctx.bus.subscribe("resync", ctx.dayLists.clear);
    ctx.bus.subscribe("matches", async ({ ids }) => {
        const matches = await matchesByIds(ctx, ids).catch((error) => {
            ctx.dayLists.clear();
            throw error;
        });
        unannounced.heard(matches);
        ctx.dayLists.update(matches);
        emitMatches(ctx.live.io, matches);
    });
    ctx.bus.subscribe("match moved", async ({ id, leftDay }) =>
        emitMatches(ctx.live.io, await matchesByIds(ctx, [id]), () => [`day:${leftDay}`]),
    );
}
