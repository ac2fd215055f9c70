import { emitMovement, emitPenalty } from "../live/slips.js";
import { createEngine } from "../services/settlement/engine.js";

const DEADLINE_CHECK_MS = 2_000;
const SWEEP_MS = 15_000;

export default async function ({ ctx }) {
    const { bus, jobs } = ctx;
    ctx.settlement = createEngine(ctx);

    bus.subscribe("matches", ({ ids }) => ctx.settlement.catchUp(ids));
    bus.subscribe("settlement", (movement) => emitMovement(ctx, movement));
    bus.subscribe("penalty", (penalty) => emitPenalty(ctx, penalty));
    bus.subscribe("resync", () => ctx.settlement.catchUp().finally(() => ctx.live.io.emit("slips", { ids: null })));

    jobs.every("settlement sweep", SWEEP_MS, ctx.settlement.catchUp);
    jobs.every("settlement deadlines", DEADLINE_CHECK_MS, ctx.settlement.meetDeadlines);
}
