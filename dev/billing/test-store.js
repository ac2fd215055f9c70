import { PRODUCTS } from "@novanta/rules/products.js";
import { z } from "zod";
import { startAppStore } from "./app-store.js";

const APPROVAL_MS = 8_000;

/** The store behind the app's test Billing. Give its `settings` and `extend` to `startStack`; it closes with the stack. */
export async function startTestStore(clock = { now: () => new Date() }) {
    const store = await startAppStore(clock);
    const approvals = [];

    /** As when a parent or a bank approves a purchase later: only the backend hears of it. */
    async function approve(app, order) {
        const payload = await store.notification("SUBSCRIBED", store.charge(order));
        await app.inject({ method: "POST", url: "/billing/app-store/notifications", payload });
    }

    function extend(app) {
        // As with Apple, each customer has one subscription, whatever is bought. The phone makes up its id.
        const params = z.object({ id: z.string().regex(/^\d{1,20}$/) });
        const body = z.object({ period: z.enum(Object.keys(PRODUCTS)), pending: z.boolean() });
        const route = (schema) => ({ config: { access: "account" }, schema: { hide: true, params, ...schema } });

        app.get("/test-store/:id", route(), async ({ params: { id } }) =>
            store.subscriptions.has(id) ? [await store.receipt(id)] : [],
        );

        app.post("/test-store/:id", route({ body }), async (request) => {
            const order = { id: request.params.id, period: request.body.period, accountId: request.user.id };
            if (!request.body.pending) return store.receipt(store.charge(order));
            approvals.push(setTimeout(approve, APPROVAL_MS, app, order));
            return {};
        });

        app.addHook("preClose", async () => {
            approvals.forEach(clearTimeout);
            await store.close();
        });
    }

    return { ...store, extend };
}
