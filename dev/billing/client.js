// The app's Billing interface over the test store. No money moves, and the backend's real verifier checks each receipt.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { api } from "@/utils/request";
import { askForOutcome } from "./sheet";

const CUSTOMER_KEY = "novanta.test-store.customer";
const PLANS = [
    { period: "monthly", price: 4.99, currency: "EUR" },
    { period: "yearly", price: 39.99, currency: "EUR" },
];

// Forgotten when the app restarts, so that there is something left to restore.
let held = [];

async function customerPath() {
    const id = (await AsyncStorage.getItem(CUSTOMER_KEY)) ?? String(Math.floor(Math.random() * 1e15));
    await AsyncStorage.setItem(CUSTOMER_KEY, id);
    return `/test-store/${id}`;
}

export default {
    plans: async () => PLANS,
    entitlement: async () => held,
    restore: async () => api.get(await customerPath()),

    async purchase({ period }, { accountId }) {
        const outcome = await askForOutcome();
        if (outcome === "failed") throw new Error("The test store declined the payment.");
        if (outcome === "cancelled") return { outcome };

        const purchase = await api.post(await customerPath(), { period, accountId, pending: outcome === "pending" });
        if (outcome === "pending") return { outcome };
        held = [purchase];
        return { outcome, purchase };
    },
};
