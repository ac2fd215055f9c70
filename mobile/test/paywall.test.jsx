import { fireEvent, screen } from "@testing-library/react-native";
import PaywallScreen from "@/screens/paywall";
import { renderScreen } from "./support/render";
import { refusal } from "./support/routes";
import { sampleProfile } from "./support/samples";

let mockBilling;
jest.mock("@/interfaces/Billing", () => ({
    get billing() {
        return mockBilling;
    },
}));

const free = { premium: false };
const paid = {
    plan: "paid",
    premiumUntil: "2027-05-01T12:00:00Z",
    subscription: { store: "google_play", period: "monthly", renews: false },
};

beforeEach(() => {
    mockBilling = { ...jest.requireActual("@billing").default };
});

test("opens on the limit that was met, with the store's prices", async () => {
    await renderScreen(PaywallScreen, { language: "it", profile: free, params: { reason: "unlock_limit" } });
    expect(screen.getByText(/Hai aperto le 5 partite gratuite di oggi/)).toBeOnTheScreen();
    for (const text of ["€ 4,99", "€ 39,99", "€ 3,33 al mese", "−33%"])
        expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("says that purchases are unavailable in a build with no store", async () => {
    mockBilling = null;
    await renderScreen(PaywallScreen);
    expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();
    expect(screen.queryByText("Restore purchases")).toBeNull();
});

test("asks again for prices that the store did not give", async () => {
    mockBilling.plans = jest.fn(mockBilling.plans).mockRejectedValueOnce(new Error("down"));
    await renderScreen(PaywallScreen);
    fireEvent.press(await screen.findByText("Try again"));
    expect(await screen.findByText("Subscribe yearly")).toBeOnTheScreen();
});

test("claims a good purchase that the phone already holds, even beside one that is refused", async () => {
    mockBilling.entitlement = async () => ["old", "good"].map((receipt) => ({ store: "google_play", receipt }));
    const claim = ({ body }) => (body.receipt === "good" ? { status: "active" } : refusal(409, "purchase_taken")());
    const routes = { "POST /billing/purchases": claim, "GET /me": sampleProfile(paid) };
    const { opened } = await renderScreen(PaywallScreen, { profile: free, routes });
    await screen.findByText(/Premium is active/);
    expect(opened).toEqual([{ name: "GO_BACK" }]);
});

test("sends a subscriber to their store instead of selling twice", async () => {
    await renderScreen(PaywallScreen, { profile: paid });
    expect(screen.getByText("Active until 1 May 2027")).toBeOnTheScreen();
    expect(screen.getByText("Manage in Google Play")).toBeOnTheScreen();
    expect(screen.queryByText("Subscribe yearly")).toBeNull();
});
