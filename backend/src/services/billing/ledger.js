// What the stores have said, and whose it is. premiumUntil is always worked out from here, never added to.
import { sql } from "kysely";
import { z } from "zod";
import { announceProfile } from "../accounts/accounts.js";

/** The subscription of a user that ends last, or undefined. */
export function longestSubscription(db, userId) {
    const revokedAt = sql`(select min(revoked_at) from revocations r
        where r.store = s.store and r.reference in (s.id, s.order_id))`;
    return db
        .selectFrom("subscriptions as s")
        .innerJoin("subscriptionOwners as o", (join) =>
            join.onRef("o.store", "=", "s.store").onRef("o.subscriptionId", "=", "s.id"),
        )
        .select(["s.store", "s.period", "s.renews", sql`least(s.ends_at, ${revokedAt})`.as("paidUntil")])
        .where("o.userId", "=", userId)
        .where("s.endsAt", "is not", null)
        .orderBy("paidUntil", "desc")
        .executeTakeFirst();
}

async function recomputePremium(trx, userId) {
    // Locked first, so that changes to two of a user's subscriptions see each other.
    await trx.selectFrom("users").select("id").where("id", "=", userId).forNoKeyUpdate().execute();
    const premiumUntil = (await longestSubscription(trx, userId))?.paidUntil ?? null;
    await trx.updateTable("users").set({ premiumUntil }).where("id", "=", userId).execute();
}

/** The latest word on the latest order wins, however messages are repeated or reordered. Locks the row either way. */
async function keepIfLatest(
    trx,
    { store, id, orderId, period, sandbox, renews, endsAt, purchasedAt, statedAt, checkAt },
) {
    const state = { orderId, period, sandbox, renews, endsAt, purchasedAt, statedAt, checkAt };
    const isLatest = sql`(excluded.purchased_at, excluded.stated_at) >= (subscriptions.purchased_at, subscriptions.stated_at)`;
    const kept = await trx
        .insertInto("subscriptions")
        .values({ store, id, ...state })
        .onConflict((conflict) => conflict.columns(["store", "id"]).doUpdateSet(state).where(isLatest))
        .returning("id")
        .executeTakeFirst();
    return Boolean(kept);
}

async function revoke(trx, { store, replaces, voidedOrderId }, revokedAt) {
    for (const reference of [replaces, voidedOrderId].filter(Boolean)) {
        await trx
            .insertInto("revocations")
            .values({ store, reference, revokedAt })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
}

export async function isRevoked(db, store, reference) {
    const query = db
        .selectFrom("revocations")
        .select("store")
        .where("store", "=", store)
        .where("reference", "=", reference);
    return Boolean(await query.executeTakeFirst());
}

async function ownerOf(trx, store, subscriptionId) {
    if (!subscriptionId) return undefined;
    const owner = await trx
        .selectFrom("subscriptionOwners")
        .select("userId")
        .where("store", "=", store)
        .where("subscriptionId", "=", subscriptionId)
        .executeTakeFirst();
    return owner?.userId;
}

async function livingAccount(trx, userId) {
    if (!z.uuid().safeParse(userId).success) return undefined;
    return (await trx.selectFrom("users").select("id").where("id", "=", userId).forKeyShare().executeTakeFirst())?.id;
}

function setOwner(trx, { store, id }, userId) {
    return trx
        .insertInto("subscriptionOwners")
        .values({ store, subscriptionId: id, userId })
        .onConflict((conflict) => conflict.columns(["store", "subscriptionId"]).doUpdateSet({ userId }))
        .execute();
}

/**
 * Files a store's statement, and gives the id of the subscription's one owner, if any: the account for which
 * its latest order was bought, else its owner so far, else that of the one it replaces, else whoever claims it.
 */
export async function fileStatement(ctx, statement, claimantId) {
    const { ownerId, affected } = await ctx.db.transaction().execute(async (trx) => {
        const isLatest = await keepIfLatest(trx, statement);
        await revoke(trx, statement, ctx.clock.now());

        const buyer = isLatest ? await livingAccount(trx, statement.buyerId) : undefined;
        const holder = await ownerOf(trx, statement.store, statement.id);
        const replacedHolder = await ownerOf(trx, statement.store, statement.replaces);
        const owner = buyer ?? holder ?? replacedHolder ?? (await livingAccount(trx, claimantId));
        if (owner !== holder) await setOwner(trx, statement, owner);

        const userIds = [...new Set([owner, holder, replacedHolder])].filter(Boolean).sort();
        for (const userId of userIds) await recomputePremium(trx, userId);
        return { ownerId: owner, affected: userIds };
    });
    for (const userId of affected) announceProfile(ctx, userId);
    return ownerId;
}
