import { randomInt } from "node:crypto";
import { CODE_LENGTH, CODE_MINUTES } from "@novanta/rules/account.js";
import { sql } from "kysely";
import { Refusal } from "../../refusal.js";
import { ensureAccount } from "../accounts/accounts.js";
import { keyedHash } from "../accounts/keyed-hash.js";
import { profileOf } from "../accounts/profile.js";
import { openSession, randomToken } from "../accounts/sessions.js";
import { sendSignInMail } from "./mail.js";
import { addressLimits, clearCounts, clientLimit, countRequest, uncountRequest } from "./request-limits.js";

const TRIES_PER_CODE = 5;

const randomCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
const codeExpired = () => new Refusal(400, "code_expired", "This code has expired or was used. Ask for a new one.");
const linkExpired = () => new Refusal(400, "link_expired", "This link has expired or was used. Ask for a new one.");

/** Mails a code and a link, which replace the address's earlier ones. It never looks at whether an account exists. */
export async function requestCode(ctx, { email, language, ip }) {
    const limits = [...addressLimits(ctx, email), clientLimit(ctx, ip)];
    await countRequest(ctx, limits);

    const code = randomCode();
    const token = randomToken();
    try {
        await sendSignInMail(ctx, { email, language, code, token });
    } catch (error) {
        await uncountRequest(ctx, limits);
        throw error;
    }

    const pending = {
        language,
        codeHash: keyedHash(ctx, "code", email, code),
        linkHash: keyedHash(ctx, "link", token),
        tries: 0,
        expiresAt: new Date(ctx.clock.now().getTime() + CODE_MINUTES * 60_000),
    };
    await ctx.db
        .insertInto("signInCodes")
        .values({ email, ...pending })
        .onConflict((conflict) => conflict.column("email").doUpdateSet(pending))
        .execute();
}

/** The try is counted before it is judged, so parallel guesses get no more tries than slow ones. */
async function checkCode(ctx, { email, code }) {
    const pending = await ctx.db
        .updateTable("signInCodes")
        .set({ tries: sql`tries + 1` })
        .where("email", "=", email)
        .where("expiresAt", ">", ctx.clock.now())
        .returningAll()
        .executeTakeFirst();
    if (!pending) throw codeExpired();

    const triesLeft = TRIES_PER_CODE - pending.tries;
    if (triesLeft >= 0 && pending.codeHash === keyedHash(ctx, "code", email, code)) return pending;
    if (triesLeft > 0) throw new Refusal(400, "wrong_code", "That is not the code in the latest mail.", { triesLeft });
    throw new Refusal(429, "too_many_tries", "Too many wrong tries. Ask for a new code.");
}

/** Uses up a mail's code and link together. Gives null when they are already gone. */
function redeem(ctx, linkHash) {
    return ctx.db.transaction().execute(async (db) => {
        const pending = await db
            .deleteFrom("signInCodes")
            .where("linkHash", "=", linkHash)
            .where("expiresAt", ">", ctx.clock.now())
            .returningAll()
            .executeTakeFirst();
        if (!pending) return null;
        const user = await ensureAccount({ ...ctx, db }, pending);
        return { user, token: await openSession({ ...ctx, db }, user.id) };
    });
}

/** Takes an address with its code, or a link's token. */
export async function verify(ctx, proof) {
    const linkHash = proof.token ? keyedHash(ctx, "link", proof.token) : (await checkCode(ctx, proof)).linkHash;
    const session = await redeem(ctx, linkHash);
    if (!session) throw proof.token ? linkExpired() : codeExpired();

    await clearCounts(ctx, addressLimits(ctx, session.user.email));
    return { token: session.token, profile: await profileOf(ctx, session.user) };
}

export async function forgetExpiredCodes({ db, clock }) {
    await db.deleteFrom("signInCodes").where("expiresAt", "<=", clock.now()).execute();
}
