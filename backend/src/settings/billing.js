import { X509Certificate, createPrivateKey } from "node:crypto";
import { z } from "zod";
import { readWith } from "../services/billing/read-with.js";

const address = z.url({ protocol: /^https?$/, error: "it must start with https://" });

const readCertificates = (text) => text.split(",").map((der) => new X509Certificate(Buffer.from(der, "base64")));

function readServiceAccount(text) {
    const { client_email: email, private_key: key, token_uri: tokenUrl } = JSON.parse(text);
    return { email: z.email().parse(email), key: createPrivateKey(key), tokenUrl: address.parse(tokenUrl) };
}

/** A store is on when all of its settings are given, and off when none is. */
export const STORE_SETTINGS = {
    app_store: {
        APP_STORE_BUNDLE_ID: z.string(),
        APP_STORE_APP_ID: z.coerce.number("it must be the app's numeric Apple ID").int(),
        APP_STORE_ROOT_CERTIFICATES: readWith(readCertificates, "certificates in base64, joined by commas"),
        APP_STORE_ISSUER_ID: z.string(),
        APP_STORE_KEY_ID: z.string(),
        APP_STORE_PRIVATE_KEY: readWith(createPrivateKey, "the text of a .p8 key"),
    },
    google_play: {
        GOOGLE_PLAY_PACKAGE: z.string(),
        GOOGLE_PLAY_SERVICE_ACCOUNT: readWith(readServiceAccount, "the text of a service account's JSON key"),
        GOOGLE_PLAY_PUSH_EMAIL: z.email(),
        GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
    },
};

export default {
    ...z.object({ ...STORE_SETTINGS.app_store, ...STORE_SETTINGS.google_play }).partial().shape,
    ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
    APP_STORE_API_URL: address.default("https://api.storekit.apple.com"),
    APP_STORE_SANDBOX_API_URL: address.default("https://api.storekit-sandbox.apple.com"),
    GOOGLE_PLAY_API_URL: address.default("https://androidpublisher.googleapis.com"),
    GOOGLE_KEYS_URL: address.default("https://www.googleapis.com/oauth2/v3/certs"),
};
