import { randomUUID } from "node:crypto";
import { toPage } from "../../paging.js";

const KEPT_MESSAGES = 400;
/** After this long, "e in trasferta?" no longer continues the last question. */
const FOLLOW_UP_MS = 30 * 60_000;

const messagesOf = (db, user) =>
    db.selectFrom("assistantMessages").where("userId", "=", user.id).orderBy("number", "desc");
const toMessage = ({ id, userId, role, text, createdAt, reply }) => ({ ...reply, id, userId, role, text, createdAt });

/** Newest first. */
export async function listMessages({ db }, user, { cursor, limit }) {
    const rows = await messagesOf(db, user)
        .select(["number", "id", "userId", "role", "text", "createdAt", "reply"])
        .$if(cursor !== undefined, (query) => query.where("number", "<", cursor))
        .limit(limit + 1)
        .execute();
    const { items, next } = toPage(rows, limit, ({ number }) => number);
    return { items: items.map(toMessage), next };
}

export async function clearMessages({ db }, user) {
    await db.deleteFrom("assistantMessages").where("userId", "=", user.id).execute();
}

export async function storedAnswer({ db }, user, questionId) {
    const row = await messagesOf(db, user).selectAll().where("questionId", "=", questionId).executeTakeFirst();
    return row && toMessage(row);
}

export async function lastUnderstood({ db, clock }, user) {
    const row = await messagesOf(db, user)
        .select("understood")
        .where("understood", "is not", null)
        .where("createdAt", ">", new Date(clock.now() - FOLLOW_UP_MS))
        .limit(1)
        .executeTakeFirst();
    return row?.understood;
}

/** Stores a question with its answer, and gives the answer as a message. Null if that question is already stored. */
export async function storeExchange({ db, clock }, user, { id, text, reply, understood }) {
    const common = { userId: user.id, createdAt: clock.now() };
    const insert = (values) =>
        db
            .insertInto("assistantMessages")
            .values({ ...common, ...values })
            .onConflict((conflict) => conflict.doNothing())
            .returningAll()
            .executeTakeFirst();
    if (!(await insert({ id, role: "user", text }))) return null;

    const details = { reply: JSON.stringify(reply), understood: understood && JSON.stringify(understood) };
    const row = await insert({ id: randomUUID(), role: "assistant", text: reply.text, questionId: id, ...details });
    const newestToDrop = messagesOf(db, user).select("number").offset(KEPT_MESSAGES).limit(1);
    await db
        .deleteFrom("assistantMessages")
        .where("userId", "=", user.id)
        .where("number", "<=", newestToDrop)
        .execute();
    return toMessage(row);
}
