import { followSlipChange } from "../services/community/publishing.js";
import { onSlipChange } from "../services/slips/changes.js";

export default async function ({ ctx }) {
    onSlipChange(ctx, followSlipChange);

    ctx.bus.subscribe("settlement", ({ matchIds }) => {
        ctx.live.io.to(matchIds.map((id) => `match:${id}`)).emit("outcomes", { matchIds });
    });
}
