import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient, dehydrate } from "@tanstack/react-query";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "@/App";
import { dayQuery } from "@/interfaces/routes/live";
import { statusQuery } from "@/interfaces/routes/status";
import { applyLanguage, i18n } from "@/utils/i18n";
import { persistOptions } from "@/utils/queryCache";
import "./support/render";
import { fakeRoutes, offline } from "./support/routes";
import { sampleMatch, sampleStatus } from "./support/samples";

const CACHE_KEY = "novanta.cache";
const match = sampleMatch();
const ONLINE_ROUTES = { "GET /status": sampleStatus(), "GET /matches": { items: [match] } };
const OFFLINE_ROUTES = { "GET /status": offline, "GET /matches": offline };

// A throttled write would otherwise reach storage during a later test.
const persistClient = jest.spyOn(persistOptions.persister, "persistClient").mockResolvedValue();

async function storeCache() {
    fakeRoutes(ONLINE_ROUTES);
    const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    await client.prefetchQuery(statusQuery);
    await client.prefetchQuery(dayQuery(match.day));
    const cache = { buster: persistOptions.buster ?? "", timestamp: Date.now(), clientState: dehydrate(client) };
    await AsyncStorage.setItem(CACHE_KEY, JSON.stringify(cache));
}

async function startApp(routes) {
    fakeRoutes(routes);
    let resolveUrl;
    Linking.getInitialURL.mockReturnValue(new Promise((resolve) => (resolveUrl = resolve)));
    render(<App />);
    await act(() => new Promise(setImmediate));
    await act(async () => resolveUrl(null));
}

beforeEach(async () => {
    persistClient.mockClear();
    await i18n.changeLanguage("en");
});

test("an offline start renders the persisted matches", async () => {
    await storeCache();
    await startApp(OFFLINE_ROUTES);
    expect(await screen.findByText(match.home.name)).toBeOnTheScreen();
});

test("matches fetched during the start are persisted", async () => {
    await startApp(ONLINE_ROUTES);
    await waitFor(() => expect(JSON.stringify(persistClient.mock.lastCall)).toContain(match.home.name));
});

test("the app starts in the stored language", async () => {
    await AsyncStorage.setItem("novanta.language", "it");
    await startApp(ONLINE_ROUTES);
    expect(await screen.findByRole("tab", { name: "Profilo" })).toBeOnTheScreen();
});

test("applying the current language emits no change event", async () => {
    const listener = jest.fn();
    i18n.on("languageChanged", listener);
    await applyLanguage("en");
    expect(listener).not.toHaveBeenCalled();
});
