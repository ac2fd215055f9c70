import { generateKeyPairSync, randomInt, randomUUID } from "node:crypto";
import { PRODUCTS } from "@novanta/rules/products.js";
import Fastify from "fastify";
import { jwtVerify } from "jose";
import { createSigner } from "./signer.js";

const APP = { bundleId: "example.novanta.test", appAppleId: 90, environment: "Production" };

function monthsAfter(time, months) {
    const date = new Date(time);
    return date.setUTCMonth(date.getUTCMonth() + months);
}

/** A stand-in for the App Store, on loopback. Only a backend that is given its `settings` trusts what it signs. */
export async function startAppStore(clock) {
    const signer = await createSigner();
    const apiKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
    const issuer = randomUUID();
    const subscriptions = new Map();
    const outage = { active: false };
    const sign = (payload) => signer.sign({ ...payload, signedDate: clock.now().getTime() });

    async function signedState(id) {
        const { transaction, renewal } = subscriptions.get(id);
        return { signedTransactionInfo: await sign(transaction), signedRenewalInfo: await sign(renewal) };
    }

    async function isAuthorised({ authorization }) {
        const expected = {
            issuer,
            audience: "appstoreconnect-v1",
            currentDate: clock.now(),
            requiredClaims: ["iat", "exp"],
        };
        const token = await jwtVerify(authorization?.slice("Bearer ".length), apiKey.publicKey, expected).catch(
            () => null,
        );
        return token?.payload.bid === APP.bundleId;
    }

    const server = Fastify();
    server.get("/inApps/v1/subscriptions/:id", async ({ headers, params: { id } }, reply) => {
        if (outage.active) return reply.code(503).send();
        if (!(await isAuthorised(headers))) return reply.code(401).send();
        if (!subscriptions.has(id)) return reply.code(404).send();
        return { ...APP, data: [{ lastTransactions: [{ originalTransactionId: id, ...(await signedState(id)) }] }] };
    });
    const url = await server.listen({ host: "127.0.0.1", port: 0 });

    return {
        settings: {
            APP_STORE_BUNDLE_ID: APP.bundleId,
            APP_STORE_APP_ID: String(APP.appAppleId),
            APP_STORE_ROOT_CERTIFICATES: signer.root,
            APP_STORE_ISSUER_ID: issuer,
            APP_STORE_KEY_ID: "TESTKEY",
            APP_STORE_PRIVATE_KEY: apiKey.privateKey.export({ type: "pkcs8", format: "pem" }),
            APP_STORE_API_URL: url,
            APP_STORE_SANDBOX_API_URL: url,
        },
        subscriptions,
        outage,

        /** Takes a payment, for a new subscription unless `id` names one. Gives the subscription's id. */
        charge({ id, period = "monthly", accountId, ...fields } = {}) {
            const transactionId = String(randomInt(10 ** 14));
            const originalTransactionId = id ?? transactionId;
            const purchaseDate = clock.now().getTime();
            const { bundleId, environment } = APP;
            const shared = { originalTransactionId, environment, productId: PRODUCTS[period].id };
            subscriptions.set(originalTransactionId, {
                transaction: {
                    ...shared,
                    transactionId,
                    bundleId,
                    type: "Auto-Renewable Subscription",
                    purchaseDate,
                    expiresDate: monthsAfter(purchaseDate, PRODUCTS[period].months),
                    appAccountToken: accountId ?? subscriptions.get(id)?.transaction.appAccountToken,
                    ...fields,
                },
                renewal: { ...shared, autoRenewStatus: 1 },
            });
            return originalTransactionId;
        },

        /** What a phone would hand to the app. */
        receipt: async (id) => ({ store: "app_store", receipt: (await signedState(id)).signedTransactionInfo }),

        /** The body of a server notification on a subscription's present state. */
        async notification(notificationType, id, app) {
            const data = { ...APP, ...app, ...(id && (await signedState(id))) };
            return {
                signedPayload: await sign({ notificationType, notificationUUID: randomUUID(), version: "2.0", data }),
            };
        },

        close: () => server.close(),
    };
}
