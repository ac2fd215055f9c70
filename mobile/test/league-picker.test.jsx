import { fireEvent, screen } from "@testing-library/react-native";
import LeaguePicker from "@/components/match/LeaguePicker";
import { renderScreen } from "./support/render";

const LEAGUES = [
    { id: "a", name: "Serie A", country: "IT" },
    { id: "b", name: "Süper Lig", country: "TR" },
    { id: "c", name: "Første-divisjon", country: "NO" },
];

test.each([
    ["super", "Süper Lig"],
    ["forste div", "Første-divisjon"],
])("the search %p keeps only %p", async (search, expected) => {
    await renderScreen(() => <LeaguePicker leagueIds={[]} />, { routes: { "GET /leagues": { items: LEAGUES } } });
    await screen.findByText("Serie A");
    fireEvent.changeText(screen.getByLabelText("Search by league or country"), search);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText("Serie A")).toBeNull();
});
