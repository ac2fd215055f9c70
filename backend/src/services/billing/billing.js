/*
 * A store turns a receipt, a notification or a look-up into a statement: a row of `subscriptions`, and
 *   buyerId          the account id that the app gave the store with the order
 *   replaces         the subscription that this one ends for good
 *   voidedOrderId    an order that was refunded
 *   pending, unacknowledged, unconfirmed    something is still to happen, so the store is asked again soon
 */
import { DAY_MS } from "@novanta/rules/days.js";
import { sql } from "kysely";
import { Refusal } from "../../refusal.js";
import { STORE_SETTINGS } from "../../settings/billing.js";
import { fileStatement, isRevoked, longestSubscription } from "./ledger.js";

const SOON_MS = 10 * 60_000;
// Both stores may recover a failed payment for this long.
const RECOVERY_MS = 60 * DAY_MS;
const CHECKS_PER_SWEEP = 50;

// Loaded only when switched on: the certificate parser alone slows every start.
const STORE_MODULES = {
    app_store: () => import("./app-store/store.js"),
    google_play: () => import("./google-play/store.js"),
};

/** The stores that the settings switch on, by name. */
export async function openStores(ctx) {
    const stores = {};
    for (const [name, settings] of Object.entries(STORE_SETTINGS)) {
        const missing = Object.keys(settings).filter((setting) => ctx.config[setting] === undefined);
        if (missing.length === Object.keys(settings).length) continue;
        if (missing.length > 0) throw new Error(missing.map((setting) => `${setting} is missing`).join("\n"));
        stores[name] = (await STORE_MODULES[name]()).createStore(ctx);
    }
    return stores;
}

function storeNamed({ stores }, name) {
    if (!stores[name])
        throw new Refusal(404, "purchases_unavailable", "This server takes no purchases from that store.");
    return stores[name];
}

/** A notification can be lost, so the store is also asked: daily, and more often around the end of a period. */
function nextCheck({ endsAt, pending, unacknowledged, unconfirmed }, now) {
    if (pending || unacknowledged || unconfirmed) return new Date(now.getTime() + SOON_MS);
    if (!endsAt || now - endsAt > RECOVERY_MS) return null;
    return new Date(now.getTime() + Math.min(DAY_MS, Math.max(SOON_MS, Math.abs(endsAt - now) / 2)));
}

async function applyStatement(ctx, statement, claimantId) {
    const checkAt = nextCheck(statement, ctx.clock.now());
    const ownerId = await fileStatement(ctx, { ...statement, checkAt }, claimantId);
    if (ownerId && statement.unacknowledged) {
        // Premium is granted by now, and the next check tries again.
        await ctx.stores[statement.store]
            .acknowledge(statement)
            .catch((error) => ctx.log.warn({ err: error }, "a purchase is not acknowledged yet"));
    }
    return ownerId;
}

/** Verifies a purchase or a restore that the app reports. Gives "active", "pending" or "ended". */
export async function claimPurchase(ctx, user, { store, receipt }) {
    const statement = await storeNamed(ctx, store).readReceipt(receipt);
    if ((await applyStatement(ctx, statement, user.id)) !== user.id) {
        throw new Refusal(409, "purchase_taken", "This subscription belongs to another Novanta account.");
    }
    if (statement.pending) return "pending";
    const subscription = await longestSubscription(ctx.db, user.id);
    return subscription?.paidUntil > ctx.clock.now() ? "active" : "ended";
}

/** Applies what a store will say, unless it is about something that we do not sell: asking again would not help. */
async function applyIfOurs(ctx, promisedStatement) {
    const statement = await promisedStatement.catch((error) => {
        if (error.reason !== "purchase_not_ours") throw error;
    });
    if (statement) await applyStatement(ctx, statement);
}

export function receiveNotification(ctx, store, request) {
    return applyIfOurs(ctx, storeNamed(ctx, store).readNotification(request));
}

/** Putting off the next check keeps other instances away, and is the retry if this one fails. */
function takeDueSubscriptions({ db, clock, stores }) {
    const now = clock.now();
    const mayRecover = sql`coalesce(ends_at, stated_at) > ${new Date(now - RECOVERY_MS)}`;
    const due = db
        .selectFrom("subscriptions")
        .select(["store", "id"])
        .where("store", "in", Object.keys(stores))
        .where("checkAt", "<=", now)
        .orderBy("checkAt")
        .limit(CHECKS_PER_SWEEP)
        .forUpdate()
        .skipLocked();
    return db
        .updateTable("subscriptions")
        .set({ checkAt: sql`case when ${mayRecover} then ${new Date(now.getTime() + SOON_MS)}::timestamptz end` })
        .where(sql`(store, id)`, "in", due)
        .returning(["store", "id", "sandbox"])
        .execute();
}

export async function checkDueSubscriptions(ctx) {
    const check = (subscription) =>
        applyIfOurs(ctx, ctx.stores[subscription.store].lookUp(subscription)).catch((error) =>
            ctx.log.warn({ err: error }, "a subscription could not be checked"),
        );
    await Promise.all((await takeDueSubscriptions(ctx)).map(check));
}

/** Google Play can go on calling a refunded subscription active, so its list of voided orders is read too. */
export async function checkVoidedOrders(ctx) {
    const play = ctx.stores.google_play;
    for await (const { purchaseToken, orderId } of play.voidedPurchases()) {
        if (await isRevoked(ctx.db, "google_play", orderId)) continue;
        await applyIfOurs(ctx, play.lookUp({ id: purchaseToken, voidedOrderId: orderId }));
    }
}
