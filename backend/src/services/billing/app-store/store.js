import { periodOfProduct } from "@novanta/rules/products.js";
import { SignJWT } from "jose";
import { callStore, notOurs } from "../store-calls.js";
import { readSigned } from "./signatures.js";

/** The signed dates say all that matters, so a notification's type is never read. */
function endOf({ expiresDate, revocationDate, isUpgraded, signedDate }, renewal) {
    const paidUntil = Math.max(expiresDate, renewal?.gracePeriodExpiresDate ?? 0);
    return new Date(Math.min(paidUntil, revocationDate ?? Infinity, isUpgraded ? signedDate : Infinity));
}

export function createStore({ config, clock, log }) {
    const read = (jws) => readSigned(jws, config.APP_STORE_ROOT_CERTIFICATES);
    const environments = config.ACCEPT_TEST_PURCHASES ? ["Production", "Sandbox"] : ["Production"];

    async function statementOf({ signedTransactionInfo, signedRenewalInfo }) {
        const transaction = await read(signedTransactionInfo);
        const renewal = signedRenewalInfo ? await read(signedRenewalInfo) : null;
        const period = periodOfProduct(transaction.productId);
        const isOurApp = transaction.bundleId === config.APP_STORE_BUNDLE_ID;
        if (!isOurApp || !period || !environments.includes(transaction.environment)) throw notOurs();

        return {
            store: "app_store",
            id: transaction.originalTransactionId,
            orderId: transaction.transactionId,
            period,
            sandbox: transaction.environment === "Sandbox",
            renews: renewal?.autoRenewStatus !== 0,
            endsAt: endOf(transaction, renewal),
            purchasedAt: new Date(transaction.purchaseDate),
            statedAt: new Date(Math.max(transaction.signedDate, renewal?.signedDate ?? 0)),
            buyerId: transaction.appAccountToken,
        };
    }

    function apiToken() {
        return new SignJWT({ bid: config.APP_STORE_BUNDLE_ID })
            .setProtectedHeader({ alg: "ES256", typ: "JWT", kid: config.APP_STORE_KEY_ID })
            .setIssuer(config.APP_STORE_ISSUER_ID)
            .setAudience("appstoreconnect-v1")
            .setIssuedAt(clock.now())
            .setExpirationTime(new Date(clock.now().getTime() + 5 * 60_000))
            .sign(config.APP_STORE_PRIVATE_KEY);
    }

    async function lookUp({ id, sandbox }) {
        const api = sandbox ? config.APP_STORE_SANDBOX_API_URL : config.APP_STORE_API_URL;
        const { data } = await callStore(new URL(`/inApps/v1/subscriptions/${encodeURIComponent(id)}`, api), {
            headers: { authorization: `Bearer ${await apiToken()}` },
            unknownStatuses: [404],
        });
        const latest = data
            .flatMap((group) => group.lastTransactions)
            .find((last) => last.originalTransactionId === id);
        if (!latest) throw notOurs();
        return statementOf(latest);
    }

    return {
        lookUp,

        /** A signed transaction proves a payment even while Apple is out of reach, but yields to any word from Apple on it. */
        async readReceipt(receipt) {
            const statement = await statementOf({ signedTransactionInfo: receipt });
            return lookUp(statement).catch((error) => {
                log.warn({ err: error }, "the App Store did not confirm a purchase");
                return { ...statement, statedAt: new Date(0), unconfirmed: true };
            });
        },

        async readNotification({ body }) {
            const { data } = await read(body.signedPayload);
            if (!data?.signedTransactionInfo) return null;
            if (data.environment === "Production" && data.appAppleId !== config.APP_STORE_APP_ID) throw notOurs();
            return statementOf(data);
        },
    };
}
