import { DAY_MS } from "@novanta/rules/days.js";
import { checkDueSubscriptions, checkVoidedOrders, openStores } from "../services/billing/billing.js";

export default async function ({ ctx }) {
    ctx.stores = await openStores(ctx);
    if (Object.keys(ctx.stores).length > 0) ctx.jobs.every("subscriptions", 60_000, () => checkDueSubscriptions(ctx));
    if (ctx.stores.google_play) ctx.jobs.every("voided-orders", DAY_MS, () => checkVoidedOrders(ctx));
}
