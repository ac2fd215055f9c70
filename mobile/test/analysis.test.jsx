import { fireEvent, screen } from "@testing-library/react-native";
import AnalysisScreen from "@/screens/analysis";
import FiltersScreen from "@/screens/filters";
import LeaderboardsScreen from "@/screens/leaderboards";
import PlayerScreen from "@/screens/player";
import TeamScreen from "@/screens/team";
import { analysisRoutes as routes } from "./support/analysis";
import { press, renderScreen } from "./support/render";
import { offline } from "./support/routes";

test("a team's market shows its gap from the league, and a tap gives its sample", async () => {
    await renderScreen(TeamScreen, { routes, params: { teamId: "inter" } });
    fireEvent.press(await screen.findByText("+19 pts"));
    expect(await screen.findByText(/Inter: 70% \(7 of 10 matches\)/)).toBeOnTheScreen();
});

test("a split that fails to load leaves the way back to the others", async () => {
    const rendered = await renderScreen(TeamScreen, { routes, params: { teamId: "inter" } });
    await screen.findByText("+19 pts");
    rendered.routes["GET /teams/inter"] = offline;
    await press("Away", "tab");
    await screen.findByText("No connection");
    await press("All", "tab");
    expect(await screen.findByText("+19 pts")).toBeOnTheScreen();
});

test("a player stands beside his role, with his signals, in Italian", async () => {
    await renderScreen(PlayerScreen, { routes, params: { playerId: "p9" }, language: "it" });
    expect(await screen.findByText("attaccanti 1,90")).toBeOnTheScreen();
    expect(screen.getByText("Sopra")).toBeOnTheScreen();
    expect(screen.getByText("in 8 delle ultime 10")).toBeOnTheScreen();
});

test("a fixture opens its analysis, and a search its player", async () => {
    const { opened } = await renderScreen(AnalysisScreen, { routes });
    fireEvent.press(await screen.findByText("61%"));
    fireEvent.changeText(screen.getByLabelText("Search for a team or player"), "santis");
    fireEvent.press(await screen.findByText("Luca De Santis"));
    expect(opened).toEqual([
        { name: "Match", params: { matchId: "m1", tab: "analysis" } },
        { name: "Player", params: { playerId: "p9" } },
    ]);
});

test("a leaderboard's row opens its team", async () => {
    const { opened } = await renderScreen(LeaderboardsScreen, { routes });
    fireEvent.press(await screen.findByText("Serie A · 8 of 10 matches"));
    expect(opened).toEqual([{ name: "Team", params: { teamId: "inter" } }]);
});

test("the count follows a slider", async () => {
    await renderScreen(FiltersScreen, { routes });
    await screen.findByText("1 match");
    fireEvent(screen.getByLabelText("Over 2.5"), "valueChange", 75);
    expect(await screen.findByText("0 matches")).toBeOnTheScreen();
});

test.each([
    ["Leaderboards", LeaderboardsScreen, { premium: false }, "See plans", "Paywall"],
    ["Filters", FiltersScreen, { premium: false }, "See plans", "Paywall"],
    ["Analysis", AnalysisScreen, null, "Sign in", "SignIn"],
    ["Team", TeamScreen, null, "Sign in", "SignIn"],
    ["Player", PlayerScreen, null, "Sign in", "SignIn"],
])("%s, when locked, leads to what opens it", async (name, Screen, profile, action, next) => {
    const { opened } = await renderScreen(Screen, { routes, profile, params: {} });
    fireEvent.press(screen.getByText(action));
    expect(opened).toMatchObject([{ name: next }]);
});
