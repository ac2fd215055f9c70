import { createIntake } from "../services/feed/intake.js";

export default async function ({ ctx }) {
    ctx.feed = createIntake(ctx);
}
