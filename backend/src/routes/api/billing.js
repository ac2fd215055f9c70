import { z } from "zod";
import { claimPurchase, receiveNotification } from "../../services/billing/billing.js";
import { readWith } from "../../services/billing/read-with.js";

/** A signed transaction or a purchase token. */
const receipt = z
    .string()
    .max(20_000)
    .regex(/^\w[\w.-]*$/, "Not a store's receipt");

const playEvent = z.object({ purchaseToken: receipt, orderId: z.string().max(200).optional() }).optional();
const playMessage = readWith((data) => JSON.parse(Buffer.from(data, "base64")), "JSON in base64").pipe(
    z.object({
        packageName: z.string().max(200),
        subscriptionNotification: playEvent,
        voidedPurchaseNotification: playEvent,
    }),
);

const NOTIFICATIONS = [
    {
        store: "app_store",
        url: "/billing/app-store/notifications",
        summary: "App Store Server Notifications, version 2",
        body: z.object({ signedPayload: z.string().max(100_000) }),
    },
    {
        store: "google_play",
        url: "/billing/google-play/notifications",
        summary: "Google Play's real-time developer notifications, pushed by Pub/Sub",
        body: z.object({ message: z.object({ data: z.string().max(40_000).pipe(playMessage) }) }),
    },
];

export default async function (app) {
    const claim = {
        summary: "Verify a purchase or a restore with its store",
        body: z.object({ store: z.enum(["app_store", "google_play"]), receipt }),
        response: { 200: z.object({ status: z.enum(["active", "pending", "ended"]) }) },
    };
    app.post("/billing/purchases", { config: { access: "account" }, schema: claim }, async ({ user, body }) => ({
        status: await claimPurchase(app.ctx, user, body),
    }));

    // Open to all, since each store signs what it sends.
    for (const { store, url, ...schema } of NOTIFICATIONS) {
        app.post(url, { config: { access: "public" }, schema }, async (request, reply) => {
            await receiveNotification(app.ctx, store, request);
            return reply.send();
        });
    }
}
