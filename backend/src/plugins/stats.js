import { createStatsEngine } from "../services/stats/engine.js";
import { readPlayersAhead } from "../services/stats/player-totals.js";

const READ_AHEAD_EVERY_MS = 30_000;

export default async function stats({ ctx }) {
    ctx.stats = createStatsEngine(ctx.db);
    ctx.jobs.every("read-statistics-ahead", READ_AHEAD_EVERY_MS, () => readPlayersAhead(ctx));
}
