import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import PagerView from "react-native-pager-view";
import MatchScreen from "@/screens/match";
import { formationOf } from "@/screens/match/lineups/formation";
import { analysisRoutes, liveDetail, sampleDetail } from "./support/analysis";
import { press, pushEvent, renderScreen } from "./support/render";
import { NOW, sampleMatch, sampleProfile, sampleStatus } from "./support/samples";

const renderMatch = (detail, { tab, routes, ...options } = {}) =>
    renderScreen(MatchScreen, {
        routes: { ...analysisRoutes, "GET /matches/m1": detail, ...routes },
        params: { matchId: "m1", tab },
        ...options,
    });

test("a guest follows a live match through its tabs, and is asked to sign in for its analysis", async () => {
    const { opened } = await renderMatch(liveDetail, { profile: null });
    expect(await screen.findByText("45+2'")).toBeOnTheScreen();
    expect(screen.getByText("Rain, 6 °C")).toBeOnTheScreen();
    await pushEvent("matches", [sampleMatch({ status: "live", period: 2, minute: 90, stoppage: 4, version: 2 })]);
    expect(screen.getByText("90' +4")).toBeOnTheScreen();

    await press("Stats", "tab");
    await press(/1st half/);
    expect(screen.getByText("5")).toBeOnTheScreen();
    await press("Line-ups", "tab");
    fireEvent.press(screen.getByText("away8"));
    await press("Analysis", "tab");
    await press("Sign in");
    expect(opened).toEqual([{ name: "Player", params: { playerId: "away8" } }, { name: "SignIn" }]);
});

describe("while the feed is silent", () => {
    const DELAY_BANNER = /^Scores are delayed/;
    const routes = { "GET /status": sampleStatus({ feed: { updatedAt: NOW, silent: true } }) };

    test("a match in play shows the delay banner", async () => {
        await renderMatch(liveDetail, { routes });
        expect(await screen.findByText(DELAY_BANNER)).toBeOnTheScreen();
    });

    test("the delay banner is removed at full time", async () => {
        await renderMatch(liveDetail, { routes });
        await screen.findByText(DELAY_BANNER);
        await pushEvent("matches", [sampleMatch({ status: "ft", version: 2 })]);
        await screen.findByText("Full time");
        expect(screen.queryByText(DELAY_BANNER)).toBeNull();
    });
});

test("a source with scores only leaves no empty rows", async () => {
    await renderMatch(sampleDetail({ status: "ft", scoreH: 2, stats: { goals: [2, 0] } }), { language: "it" });
    expect(await screen.findByText("2 – 0")).toBeOnTheScreen();
    expect(screen.queryByText(/Marcatori|Arbitro|Stadio|Statistiche/)).toBeNull();
    await press("Numeri", "tab");
    expect(screen.getByText("C'è solo il risultato")).toBeOnTheScreen();
});

test("a swipe to the analysis asks the backend for nothing, and its button spends one free match", async () => {
    const profile = sampleProfile({ premium: false });
    const usage = { ...profile.usage, unlockedMatchIds: ["m1"], matches: { limit: 5, left: 4 } };
    const routes = { "POST /usage/unlock": usage, "GET /me": { ...profile, usage } };
    const { calls } = await renderMatch(sampleDetail(), { profile, routes });
    await screen.findByText("Kick-off");

    fireEvent(screen.UNSAFE_getByType(PagerView), "pageSelected", { nativeEvent: { position: 3 } });
    expect(calls.filter(({ route }) => /unlock|analysis/.test(route))).toEqual([]);
    await press("Open this analysis");
    expect(await screen.findByText("Goals stand out.")).toBeOnTheScreen();
    expect(screen.getByText("4 of 5 free left today")).toBeOnTheScreen();
});

test("a player's signal starts a slip until the match kicks off", async () => {
    const { opened } = await renderMatch(sampleDetail(), { tab: "analysis" });
    fireEvent.press(await screen.findByLabelText("Add to a slip: 2+ shots"));
    const add = { match: { id: "m1" }, market: "player_shots", pick: "over", line: 1.5, player: { id: "p9" } };
    expect(opened).toMatchObject([{ name: "SlipEditor", params: { add } }]);

    await pushEvent("matches", [sampleMatch({ status: "live", period: 1, minute: 1, version: 2 })]);
    await waitFor(() => expect(screen.queryAllByLabelText(/Add to a slip/)).toHaveLength(0));
});

test("a crowded line of the pitch is split, and a side with unknown roles is not drawn", () => {
    const side = (roles) => roles.split(" ").map((role) => ({ role: role === "?" ? null : role }));
    const lines = formationOf(side("FW GK DF DF DF MF MF MF MF MF MF"));
    expect(lines.map(({ length }) => length)).toEqual([1, 3, 3, 3, 1]);
    expect(formationOf(side("? GK DF DF DF MF MF MF MF MF MF"))).toBeNull();
});

test("a signal states its level", async () => {
    await renderMatch(sampleDetail(), { tab: "analysis" });
    expect(await screen.findByText("Fair signal · league 52%")).toBeOnTheScreen();
});
