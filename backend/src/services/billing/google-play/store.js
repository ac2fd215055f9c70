import { PRODUCTS, periodOfProduct } from "@novanta/rules/products.js";
import { createRemoteJWKSet, jwtVerify } from "jose";
import { forged, notOurs, storeUnavailable } from "../store-calls.js";
import { createPlayApi } from "./api.js";

const PAID_STATES = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"];
const ENDED_STATES = ["ON_HOLD", "PAUSED", "EXPIRED"];
const UNPAID_STATES = ["PENDING", "PENDING_PURCHASE_CANCELED"];

const expiryOf = ({ expiryTime }) => (expiryTime ? Date.parse(expiryTime) : 0);

/** During a deferred change of plan there are two items, and the coming one has no expiry yet. */
function currentItem({ lineItems = [] }) {
    return lineItems.filter((item) => periodOfProduct(item.productId)).sort((a, b) => expiryOf(b) - expiryOf(a))[0];
}

function endOf(state, item, now) {
    if (PAID_STATES.includes(state)) return new Date(expiryOf(item));
    if (ENDED_STATES.includes(state)) return new Date(Math.min(expiryOf(item), now));
    if (UNPAID_STATES.includes(state)) return null;
    throw storeUnavailable(`unknown state ${state}`);
}

export function createStore({ config, clock }) {
    const api = createPlayApi({ config, clock });
    const googleKeys = createRemoteJWKSet(new URL(config.GOOGLE_KEYS_URL));

    async function lookUp({ id, voidedOrderId }) {
        // Dated before the call, so that a slow answer cannot overwrite a newer one.
        const statedAt = clock.now();
        const purchase = await api.subscription(id);
        const item = currentItem(purchase);
        const sandbox = Boolean(purchase.testPurchase);
        if (!item || (sandbox && !config.ACCEPT_TEST_PURCHASES)) throw notOurs();

        const state = purchase.subscriptionState?.replace("SUBSCRIPTION_STATE_", "");
        const endsAt = endOf(state, item, statedAt);
        return {
            store: "google_play",
            id,
            orderId: item.latestSuccessfulOrderId ?? null,
            period: periodOfProduct(item.productId),
            sandbox,
            renews: Boolean(item.autoRenewingPlan?.autoRenewEnabled),
            endsAt,
            // Google always answers with the present order, so statements differ only in when they were made.
            purchasedAt: new Date(0),
            statedAt,
            buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
            replaces: endsAt && purchase.linkedPurchaseToken,
            voidedOrderId,
            pending: state === "PENDING",
            unacknowledged:
                PAID_STATES.includes(state) && purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING",
        };
    }

    async function requirePushToken(authorization = "") {
        const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ""), googleKeys, {
            algorithms: ["RS256"],
            issuer: ["https://accounts.google.com", "accounts.google.com"],
            audience: config.GOOGLE_PLAY_PUSH_AUDIENCE,
            currentDate: clock.now(),
        }).catch(() => {
            throw forged();
        });
        if (payload.email !== config.GOOGLE_PLAY_PUSH_EMAIL || payload.email_verified !== true) throw forged();
    }

    return {
        lookUp,
        readReceipt: (token) => lookUp({ id: token }),
        acknowledge: ({ id, period }) => api.acknowledge(PRODUCTS[period].id, id),
        voidedPurchases: api.voidedPurchases,

        /** A notification only says that something changed: the state is read again. */
        async readNotification({ headers, body }) {
            await requirePushToken(headers.authorization);
            const { packageName, subscriptionNotification, voidedPurchaseNotification: voided } = body.message.data;
            const id = (subscriptionNotification ?? voided)?.purchaseToken;
            if (packageName !== config.GOOGLE_PLAY_PACKAGE || !id) return null;
            return lookUp({ id, voidedOrderId: voided?.orderId });
        },
    };
}
