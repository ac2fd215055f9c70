import { SignJWT } from "jose";
import { callStore } from "../store-calls.js";

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const WITH_SUBSCRIPTIONS = "1";

/** The three calls that we make to the Google Play Developer API. */
export function createPlayApi({ config, clock }) {
    const { email, key, tokenUrl } = config.GOOGLE_PLAY_SERVICE_ACCOUNT;
    const purchases = new URL(
        `/androidpublisher/v3/applications/${config.GOOGLE_PLAY_PACKAGE}/purchases`,
        config.GOOGLE_PLAY_API_URL,
    );
    let access = { renewAt: 0 };

    async function accessToken() {
        const now = clock.now().getTime();
        if (now < access.renewAt) return access.token;
        const assertion = await new SignJWT({ scope: SCOPE })
            .setProtectedHeader({ alg: "RS256", typ: "JWT" })
            .setIssuer(email)
            .setAudience(tokenUrl)
            .setIssuedAt(new Date(now))
            .setExpirationTime(new Date(now + 10 * 60_000))
            .sign(key);
        const body = new URLSearchParams({ grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer", assertion });
        const grant = await callStore(tokenUrl, { method: "POST", body });
        access = { token: grant.access_token, renewAt: now + (grant.expires_in - 60) * 1000 };
        return access.token;
    }

    async function call(path, request) {
        const headers = { authorization: `Bearer ${await accessToken()}`, "content-type": "application/json" };
        return callStore(`${purchases}/${path}`, { headers, ...request });
    }

    return {
        subscription: (token) =>
            call(`subscriptionsv2/tokens/${encodeURIComponent(token)}`, { unknownStatuses: [400, 404, 410] }),

        acknowledge: (productId, token) =>
            call(`subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`, {
                method: "POST",
                body: "{}",
            }),

        /** Those of the last 30 days. */
        async *voidedPurchases() {
            let token;
            do {
                const query = new URLSearchParams({ type: WITH_SUBSCRIPTIONS, ...(token && { token }) });
                const page = await call(`voidedpurchases?${query}`);
                yield* page.voidedPurchases ?? [];
                token = page.tokenPagination?.nextPageToken;
            } while (token);
        },
    };
}
