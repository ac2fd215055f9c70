import { UNNAMED_EVENT } from "@novanta/rules/slips/input.js";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import ImportScreen from "@/screens/import";
import PerformanceScreen from "@/screens/performance";
import PerformanceSlipsScreen from "@/screens/performance-slips";
import { plot } from "@/screens/performance/plot";
import SlipsScreen from "@/screens/slips";
import { press, renderScreen } from "./support/render";
import { offline } from "./support/routes";
import { slipsRoute, wonSlip } from "./support/slips";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
    Paths: { cache: "file:///cache/" },
    File: jest.fn((cache, ...path) => ({ uri: cache + path.join("/"), create: jest.fn(), write: jest.fn() })),
}));

const figures = { staked: 30, profit: 2, roi: 6.67, won: 3, lost: 1, hitRate: 75 };
const report = (currency) => ({
    currency,
    total: { slips: 3, ...figures },
    byMarket: [{ key: "corners", ...figures }],
    byOdds: [{ key: "2-3", ...figures }],
    byLeague: [{ key: "name:", name: null, country: null, ...figures }],
    curve: [{ day: "2027-01-09", profit: 2 }],
});
const routes = {
    "GET /performance": { currencies: [report("EUR"), report("GBP")] },
    "GET /slips/history": { items: [wonSlip()], next: null, count: 1 },
    "GET /slips/export": new ArrayBuffer(3),
};

test("Performance shows one currency at a time, and a row opens its slips", async () => {
    const { opened } = await renderScreen(PerformanceScreen, { routes, language: "it" });
    await screen.findByText("6,7%");
    await press("GBP");
    await press(/Angoli/);
    const params = { from: "2026-12-12", to: "2027-01-10", currency: "GBP", market: "corners" };
    expect(opened).toEqual([{ name: "PerformanceSlips", params }]);
});

test("a breakdown row with a null ROI states that no stake is counted", async () => {
    const byMarket = [{ key: "corners", ...figures, staked: 0, roi: null }];
    const response = { currencies: [{ ...report("EUR"), byMarket }] };
    await renderScreen(PerformanceScreen, { routes: { "GET /performance": response } });
    expect(await screen.findByText("No stake counted")).toBeOnTheScreen();
});

test("Performance that did not load can be tried again", async () => {
    const rendered = await renderScreen(PerformanceScreen, { routes: { "GET /performance": offline } });
    await screen.findByText("No connection");
    Object.assign(rendered.routes, routes);
    await press("Try again");
    expect(await screen.findByText("6.7%")).toBeOnTheScreen();
});

test("the curve starts at zero and stays level between results", () => {
    const { points } = plot(
        [{ day: "2027-01-05", profit: -4 }],
        { from: "2027-01-01", to: "2027-01-10" },
        { width: 108, height: 116 },
    );
    expect(points.map(({ x, y }) => `${x} ${y}`)).toEqual(["0 8", "40 8", "50 108", "100 108"]);
});

test("an export goes to the share sheet", async () => {
    await renderScreen(PerformanceScreen, { routes });
    await press(/Export your slips/);
    await waitFor(() =>
        expect(shareAsync).toHaveBeenCalledWith("file:///cache/Exports/novanta-2027-01-10.csv", expect.anything()),
    );
});

test("the slips behind a row come under its name and figures", async () => {
    await renderScreen(PerformanceSlipsScreen, { routes, params: { currency: "EUR", league: "name:" } });
    expect(await screen.findByText("Other competitions")).toBeOnTheScreen();
    expect(await screen.findByText("1 slip")).toBeOnTheScreen();
});

test("the Settled list asks for what is typed and chosen", async () => {
    const { calls } = await renderScreen(SlipsScreen, { routes: { ...routes, "GET /slips": slipsRoute(wonSlip()) } });
    await press("Settled", "tab");
    fireEvent.changeText(await screen.findByRole("searchbox"), " inter ");
    await press("Lost");
    await waitFor(() => expect(calls.at(-1).params).toEqual({ q: "inter", status: "lost" }));
    await screen.findByText("1 slip");
});

test("an import is previewed, and saved only when confirmed", async () => {
    const problems = [{ sheet: "May", row: 4, cause: "missing", column: "Odds", value: "" }];
    const receipt = { added: 2, duplicates: 0, skipped: 1, problems };
    const preview = { ...receipt, open: 0, from: "2027-01-01", to: "2027-01-02", totals: [], sample: [] };
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///bets.xlsx", name: "bets.xlsx", size: 9 }] });
    const { calls } = await renderScreen(ImportScreen, {
        routes: { "POST /slips/import/preview": preview, "POST /slips/import": receipt },
    });
    await press("Choose a file");
    await screen.findByText("May · Row 4");
    expect(calls.map(({ route }) => route)).not.toContain("POST /slips/import");
    await press("Import 2 slips");
    expect(await screen.findByText("2 slips imported")).toBeOnTheScreen();
});

test("the import preview omits the placeholder of an unnamed event", async () => {
    const selections = [{ eventName: UNNAMED_EVENT, market: "goals", pick: "over", line: 2.5 }];
    const sample = [wonSlip({ day: "2027-01-01", selections })];
    const counts = { added: 1, duplicates: 0, skipped: 0, open: 0 };
    const preview = { ...counts, problems: [], from: "2027-01-01", to: "2027-01-01", totals: [], sample };
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///bets.csv", name: "bets.csv", size: 9 }] });
    await renderScreen(ImportScreen, { routes: { "POST /slips/import/preview": preview } });
    await press("Choose a file");
    await screen.findByText("Over 2.5 goals");
    expect(screen.queryByText(UNNAMED_EVENT)).toBeNull();
});
