import { generateKeyPairSync, randomUUID } from "node:crypto";
import { PRODUCTS } from "@novanta/rules/products.js";
import Fastify from "fastify";
import { SignJWT, jwtVerify } from "jose";

const PACKAGE = "example.novanta.test";
const SERVICE_EMAIL = "billing@novanta.example";
const PUSH = {
    iss: "https://accounts.google.com",
    aud: "novanta-push",
    email: "push@novanta.example",
    email_verified: true,
};

const rsaKeys = () => generateKeyPairSync("rsa", { modulusLength: 2048 });

function addPurchaseRoutes(api, { purchases, voided, outage }, accessToken) {
    api.addHook("onRequest", async ({ headers, method }, reply) => {
        if (headers.authorization !== `Bearer ${accessToken}`) return reply.code(401).send();
        if (outage[method]) return reply.code(503).send();
    });
    api.get(
        "/subscriptionsv2/tokens/:token",
        ({ params }, reply) => purchases.get(params.token) ?? reply.code(400).send(),
    );
    api.post("/subscriptions/:productId/tokens/:action", ({ params }, reply) => {
        const purchase = purchases.get(params.action.replace(/:acknowledge$/, ""));
        if (purchase.lineItems[0].productId !== params.productId) return reply.code(400).send();
        purchase.acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
        return reply.code(204).send();
    });
    // One to a page, so that paging is exercised.
    api.get("/voidedpurchases", ({ query: { type, token = 0 } }) => {
        const next = Number(token) + 1;
        if (type !== "1") return {};
        return {
            voidedPurchases: voided.slice(next - 1, next),
            tokenPagination: next < voided.length ? { nextPageToken: String(next) } : undefined,
        };
    });
}

/** Google's token, key and Play Developer endpoints on loopback. `outage.GET` or `.POST` fails those calls to Play. */
export async function startGooglePlay(clock) {
    const [serviceKeys, googleKeys] = [rsaKeys(), rsaKeys()];
    const accessToken = randomUUID();
    const state = { purchases: new Map(), voided: [], outage: {} };

    const server = Fastify();
    server.addContentTypeParser(
        "application/x-www-form-urlencoded",
        { parseAs: "string" },
        async (_request, text) => new URLSearchParams(text),
    );
    server.get("/keys", () => ({ keys: [googleKeys.publicKey.export({ format: "jwk" })] }));
    server.post("/token", async ({ body }) => {
        const expected = {
            issuer: SERVICE_EMAIL,
            audience: `${url}/token`,
            currentDate: clock.now(),
            requiredClaims: ["scope", "exp"],
        };
        await jwtVerify(body.get("assertion"), serviceKeys.publicKey, expected);
        return { access_token: accessToken, expires_in: 3600 };
    });
    server.register(async (api) => addPurchaseRoutes(api, state, accessToken), {
        prefix: `/androidpublisher/v3/applications/${PACKAGE}/purchases`,
    });
    const url = await server.listen({ host: "127.0.0.1", port: 0 });

    return {
        ...state,
        settings: {
            GOOGLE_PLAY_PACKAGE: PACKAGE,
            GOOGLE_PLAY_SERVICE_ACCOUNT: JSON.stringify({
                client_email: SERVICE_EMAIL,
                private_key: serviceKeys.privateKey.export({ type: "pkcs8", format: "pem" }),
                token_uri: `${url}/token`,
            }),
            GOOGLE_PLAY_PUSH_EMAIL: PUSH.email,
            GOOGLE_PLAY_PUSH_AUDIENCE: PUSH.aud,
            GOOGLE_PLAY_API_URL: url,
            GOOGLE_KEYS_URL: `${url}/keys`,
        },

        /** Sets what Play says of a purchase token, a new one by default. Gives the token. */
        put({ token = randomUUID(), status = "ACTIVE", period = "monthly", until, order = 0, accountId, ...fields }) {
            const item = {
                productId: PRODUCTS[period].id,
                expiryTime: until,
                latestSuccessfulOrderId: `GPA.${token}..${order}`,
                autoRenewingPlan: { autoRenewEnabled: status !== "CANCELED" },
            };
            state.purchases.set(token, {
                acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
                externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
                ...state.purchases.get(token),
                subscriptionState: `SUBSCRIPTION_STATE_${status}`,
                lineItems: [item],
                ...fields,
            });
            return token;
        },

        /** The body and options of a Pub/Sub push. */
        async push(event, claims, key = googleKeys.privateKey) {
            const exp = clock.now().getTime() / 1000 + 3600;
            const bearer = await new SignJWT({ ...PUSH, exp, ...claims })
                .setProtectedHeader({ alg: "RS256" })
                .sign(key);
            const data = Buffer.from(JSON.stringify({ packageName: PACKAGE, ...event })).toString("base64");
            return [{ message: { messageId: randomUUID(), data } }, { headers: { authorization: `Bearer ${bearer}` } }];
        },

        strangersKey: serviceKeys.privateKey,
        close: () => server.close(),
    };
}
