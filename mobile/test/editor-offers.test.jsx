import { cleanup, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { onMatch } from "@/components/editor/form/edits";
import { missingOf, rowOf } from "@/components/editor/form/rows";
import ScanScreen from "@/screens/scan";
import SlipEditorScreen from "@/screens/slip-editor";
import { press, renderScreen } from "./support/render";
import { sampleMatch } from "./support/samples";
import { sampleScan, scannedRow } from "./support/scans";

const UNMATCHED = { match: null, causes: { matchId: "not_found" } };

/** Opens the editor on a scan that has `scanFields`. */
async function openScannedDraft(scanFields) {
    const { opened } = await renderScreen(ScanScreen, { routes: { "POST /slips/scan": sampleScan(scanFields) } });
    await press(/Paste text/);
    fireEvent.changeText(screen.getByPlaceholderText(/Inter - Milan/), "slip text");
    await press("Read slip");
    await waitFor(() => expect(opened).toHaveLength(1));
    cleanup();
    const routes = { "GET /matches/search": { items: [] } };
    await renderScreen(SlipEditorScreen, { params: opened[0].params, routes });
    await screen.findByText("Check your slip");
}

const openScannedRow = (rowFields) => openScannedDraft({ type: "single", selections: [scannedRow(rowFields)] });
const getButton = (name) => screen.getByRole("button", { name });

test("an offered system size is applied with one tap", async () => {
    await openScannedDraft({ type: "system", offers: { systemK: 2 } });
    expect(screen.getByText("This looks like a 2/3 system.")).toBeOnTheScreen();
    await press("Use it");
    expect(screen.getByText("€40.00")).toBeOnTheScreen();
    expect(screen.queryByText(/looks like/)).toBeNull();
});

test("teams that the scan only offers can be kept as printed", async () => {
    await openScannedRow({ ...UNMATCHED, home: null, away: null, offers: { home: "Foggia", away: "Crotone" } });
    await press(/Keep “Foggia – Crotone”/);
    expect(getButton("Save slip")).toBeEnabled();
});

test("an ambiguous handicap line is offered with both signs", async () => {
    await openScannedRow({ market: "handicap", pick: "X", causes: { line: "ambiguous" }, offers: { line: -1 } });
    expect(getButton(/X \(-1\)/)).toHaveTextContent(/applies to Inter/);
    expect(getButton(/X \(\+1\)/)).toHaveTextContent(/applies to Inter/);
});

test("an offered pick names the team that it backs", async () => {
    await openScannedRow({ pick: null, causes: { pick: "unreadable" } });
    expect(getButton(/Use Result 2/)).toHaveTextContent(/Milan/);
});

test("a candidate player is shown with his team", async () => {
    const players = [{ id: "p1", name: "Pio Esposito", side: "away" }];
    await openScannedRow({ market: "scorer", pick: "yes", candidates: { matches: [], players } });
    expect(getButton(/Pio Esposito/)).toHaveTextContent(/Milan/);
});

test("a folded row shows that it has a normal-time offer", async () => {
    const inNormalTime = { market: "scorer", pick: "yes", line: 1, withSubstitute: false };
    await openScannedRow({ market: "other", pick: "KANE H. INCL. T.S.", player: "KANE H.", inNormalTime });
    await press(/Or we can, on 90 minutes/);
    await press(/Use Scorer: KANE H./);
    expect(screen.getByText("Scorer: KANE H.")).toBeOnTheScreen();
    expect(screen.queryByText("You settle it")).toBeNull();
});

test("the offered price stays while another is typed", async () => {
    await openScannedRow({ odds: null, causes: { odds: "unreadable" }, offers: { odds: 1.85 } });
    fireEvent(screen.getByLabelText("Odds"), "focus");
    fireEvent.changeText(screen.getByLabelText("Odds"), "2");
    expect(getButton(/Use 1.85/)).toBeOnTheScreen();
});

test("a picker repeats the text of a pasted row", async () => {
    await openScannedRow(UNMATCHED);
    await press("Match: Choose");
    await screen.findByText("No match found.");
    expect(screen.getAllByText(/ESITO FINALE 1/, { includeHiddenElements: true })).toHaveLength(2);
});

describe("a bet builder whose match was not found", () => {
    const openBuilder = (secondRowFields) =>
        openScannedDraft({
            type: "builder",
            totalOdds: 4,
            selections: [scannedRow(UNMATCHED), scannedRow({ ...UNMATCHED, ...secondRowFields })],
        });

    test("takes its match for all rows with one tap", async () => {
        await openBuilder({ market: "btts", pick: "yes" });
        fireEvent.press(screen.getAllByRole("button", { name: /Keep “INTER – MILAN”/ })[0]);
        expect(await screen.findByRole("button", { name: "Save slip" })).toBeEnabled();
    });

    test("is not counted as several matches", async () => {
        await openBuilder({ market: "btts", pick: "yes" });
        expect(screen.queryByText(/matches not found/)).toBeNull();
    });

    test("leaves a row with other printed teams flagged", async () => {
        await openBuilder({ home: "ROMA", away: "LAZIO" });
        await press(/Keep “INTER – MILAN”/);
        expect(getButton("Save · 1 row to complete")).toBeDisabled();
    });
});

test.each([
    { market: "result", pick: "1", expected: ["pick"] },
    { market: "handicap", pick: "1", line: -1, expected: ["pick", "line"] },
    { market: "combo", pick: "1+gg", expected: ["pick"] },
    { market: "corners_home", pick: "over", line: 4.5, expected: ["market"] },
    { market: "goals", pick: "over", line: 2.5, expected: [] },
])("choosing the reverse fixture for $market flags $expected", ({ expected, ...bet }) => {
    const candidates = { matches: [{ ...sampleMatch(), isReversed: true }], players: [] };
    const row = rowOf(scannedRow({ ...UNMATCHED, ...bet, candidates }), 0, "en");
    expect(missingOf({ ...row, ...onMatch(row, sampleMatch()) })).toEqual(expected);
});
