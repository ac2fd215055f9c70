import { onlineManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import Monogram from "@/components/entities/Monogram";
import LiveScreen from "@/screens/live";
import { i18n } from "@/utils/i18n";
import { press, pushEvent, renderScreen } from "./support/render";
import { offline } from "./support/routes";
import { sampleMatch, sampleStatus } from "./support/samples";

jest.mock("@/components/entities/Monogram", () => jest.fn(() => null));

const derby = sampleMatch({
    status: "live",
    period: 2,
    minute: 90,
    stoppage: 4,
    scoreH: 2,
    scoreA: 1,
    penalty: "pending",
});
const evening = sampleMatch({
    id: "m2",
    league: { id: "albion", name: "Albion League", country: "GB-ENG" },
    home: { id: "northgate", name: "Northgate" },
    away: { id: "ashford", name: "Ashford" },
    tv: ["Canale Sport"],
});

const routes = {
    "GET /matches": ({ params }) => ({ items: params.date === "2027-01-10" ? [evening, derby] : [] }),
    "GET /calendar": { days: [{ day: "2027-01-10", matches: 2 }], before: "2027-01-10", after: null },
    "GET /leagues": { items: [derby.league, evening.league] },
    "GET /slips/calendar": { days: [{ day: "2027-01-10", matches: [{ id: "m2", slips: 2 }] }] },
};

test("a guest sees the minute, the penalty and the channel, and a row opens its match", async () => {
    const { opened } = await renderScreen(LiveScreen, { routes, profile: null });
    expect(await screen.findByText("90' +4")).toBeOnTheScreen();
    expect(screen.getByText("Penalty")).toBeOnTheScreen();
    expect(screen.getByText("Canale Sport")).toBeOnTheScreen();

    await press(/^Inter 2, Milan 1/);
    await press("On my slips");
    expect(opened).toEqual([{ name: "Match", params: { matchId: "m1" } }, { name: "SignIn" }]);
});

test("an update redraws only its own row, and an older one is ignored", async () => {
    await renderScreen(LiveScreen, { routes });
    await screen.findByRole("button", { name: /on 2 of your slips/ });
    Monogram.mockClear();

    await pushEvent("matches", [
        { ...derby, version: 3, scoreA: 2 },
        { ...derby, version: 2 },
    ]);
    await screen.findByRole("button", { name: /^Inter 2, Milan 2/ });
    expect(Monogram.mock.calls.map(([{ name }]) => name)).toEqual(["Inter", "Milan"]);
});

test("the live and slip filters narrow the list, and an empty result offers a way back", async () => {
    await renderScreen(LiveScreen, { routes });
    await press("Live 1");
    expect(screen.queryByText("Northgate")).toBeNull();

    await press("On my slips");
    expect(screen.getByText("This day has 2 matches in all.")).toBeOnTheScreen();
    await press("Show all");
    expect(await screen.findByText("Northgate")).toBeOnTheScreen();
});

test("an empty day offers the nearest day with matches", async () => {
    await renderScreen(LiveScreen, { routes });
    await press("Tue 12 January");
    await press("Go to Sunday 10 January");
    expect(await screen.findByText("Inter")).toBeOnTheScreen();
});

test("days, months, countries and plurals change with the language", async () => {
    await renderScreen(LiveScreen, { routes });
    await press("Calendar");
    await screen.findByRole("button", { name: "Today 10 January, 2 matches, On my slips" });

    await act(() => i18n.changeLanguage("it"));
    expect(screen.getByText("Gennaio 2027")).toBeOnTheScreen();
    await press("Oggi 10 gennaio, 2 partite, In schedina");
    await press(/Albion League · Inghilterra/);
    expect(screen.getByText("1 partita")).toBeOnTheScreen();
});

test("a failed load can be retried, and offline the list stays under a banner", async () => {
    const live = await renderScreen(LiveScreen, { routes: { ...routes, "GET /matches": offline } });
    await screen.findByText("No connection");
    Object.assign(live.routes, routes);
    await press("Try again");
    await screen.findByText("Inter");

    act(() => onlineManager.setOnline(false));
    expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
    expect(screen.getByText("Inter")).toBeOnTheScreen();
});

test("a silent feed and sample matches are labelled", async () => {
    const status = sampleStatus({ data: "sample", feed: { updatedAt: "2027-01-10T11:40:00Z", silent: true } });
    await renderScreen(LiveScreen, { routes: { ...routes, "GET /status": status } });
    expect(await screen.findByText(/^Scores are delayed · updated/)).toBeOnTheScreen();
    await press("Sample");
    expect(screen.getByText(/results are invented/)).toBeOnTheScreen();
});
