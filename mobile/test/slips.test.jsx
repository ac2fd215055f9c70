import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import SlipWatcher from "@/components/push/SlipWatcher";
import SlipCard from "@/components/slip/SlipCard";
import { slipsQuery } from "@/interfaces/routes/slips";
import SlipDetailScreen from "@/screens/slip-detail";
import SlipsScreen from "@/screens/slips";
import { haptics } from "@/utils/haptics";
import { queryClient } from "@/utils/queryCache";
import { press, pushEvent, renderScreen } from "./support/render";
import { offline } from "./support/routes";
import { NOW, sampleMatch, sampleStatus } from "./support/samples";
import { sampleSelection, sampleSlip, slipsRoute, wonSlip } from "./support/slips";

const WatchedSlips = () => (
    <>
        <SlipsScreen />
        <SlipWatcher />
    </>
);

const renderList = (slips, { routes, ...options } = {}) =>
    renderScreen(WatchedSlips, { routes: { "GET /slips": slipsRoute(...slips), ...routes }, ...options });
const renderDetail = (slip, routes) =>
    renderScreen(SlipDetailScreen, { params: { slipId: "s1" }, routes: { "GET /slips/s1": slip, ...routes } });
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

const upcoming = (line) =>
    sampleSelection({
        id: `r${line}`,
        match: sampleMatch({ id: "m2" }),
        line,
        state: "pending",
        liveValue: null,
        need: null,
    });

describe("the list", () => {
    test("asks a guest to sign in", async () => {
        const { opened } = await renderScreen(SlipsScreen, { profile: null });
        await press("Sign in");
        expect(opened).toEqual([{ name: "SignIn" }]);
    });

    test("offers a scan or manual entry to someone with no slips", async () => {
        const { opened } = await renderList([]);
        await see("No slips yet – scan your first");
        await press("Scan a slip");
        await press("New");
        await press(/Manual/);
        expect(opened).toEqual([{ name: "Scan" }, { name: "SlipEditor" }]);
    });

    test("leads back to an unsaved draft", async () => {
        await AsyncStorage.setItem("novanta.drafts.u1.new", JSON.stringify({ rows: [{}, {}] }));
        const { opened } = await renderList([]);
        await press(/2 selections, not saved yet/);
        expect(opened).toEqual([{ name: "SlipEditor" }]);
    });

    test("asks for permission to notify only when the user accepts the offer", async () => {
        Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
        await renderList([sampleSlip()]);
        await see("Don't miss a penalty");
        expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
        await press("Notify me");
        await waitFor(() => expect(screen.queryByText("Notify me")).toBeNull());
        expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    });

    test("says what a deciding selection still needs", async () => {
        await renderList([sampleSlip()], { language: "it" });
        for (const text of ["Aperte · 1", "€ 19,00", "9/9,5", "90' +4", "Decisiva · manca 1 angolo"]) await see(text);
    });

    test("marks a win once, and keeps the settled slip in view", async () => {
        const success = jest.spyOn(haptics, "success");
        const { routes } = await renderList([sampleSlip()]);
        await see("9/9.5");
        routes["GET /slips"] = slipsRoute(wonSlip());
        await pushEvent("slips", { ids: ["s1"] });
        await see("10/9.5");
        expect(success).toHaveBeenCalledTimes(1);
    });

    test("takes a match's newer minute and ignores an older one", async () => {
        await renderList([sampleSlip()]);
        await see("90' +4");
        const { match } = sampleSelection();
        await pushEvent("matches", [{ ...match, stoppage: 6, penalty: "pending", version: 3 }]);
        await pushEvent("matches", [{ ...match, stoppage: 5, version: 2 }]);
        await see("90' +6");
        await see("Penalty");
    });

    test("stays marked stale after a failed read, though a match's minute still arrives", async () => {
        const { routes } = await renderList([sampleSlip()]);
        await see("9/9.5");
        routes["GET /slips"] = offline;
        await pushEvent("slips", { ids: ["s1"] });
        await see(/^No answer from Novanta/);
        await pushEvent("matches", [{ ...sampleSelection().match, stoppage: 6, version: 2 }]);
        expect(queryClient.getQueryState(slipsQuery({ status: "open" }).queryKey).status).toBe("error");

        routes["GET /slips"] = slipsRoute(sampleSlip({ selections: [sampleSelection({ liveValue: 8 })] }));
        await pushEvent("slips", { ids: ["s1"] });
        await see("8/9.5");
    });

    test("is marked stale while the feed is silent", async () => {
        const status = sampleStatus({ feed: { updatedAt: NOW, silent: true } });
        await renderList([sampleSlip()], { routes: { "GET /status": status } });
        await see(/^Scores are delayed · updated \d\d:\d\d$/);
    });
});

test("a card lists the leg in play first, counts those that do not fit, and shows no money without a stake", async () => {
    const unknown = sampleSelection({ state: "pending", liveValue: null, need: null, waiting: "no_data" });
    const selections = [...[4.5, 5.5, 6.5, 7.5, 8.5].map(upcoming), unknown];
    await renderScreen(() => <SlipCard slip={{ type: "multiple", status: "open", totalOdds: 47, selections }} />);
    expect(screen.getAllByText(/^Corners/)[0]).toHaveTextContent("Corners Over 9.5");
    for (const text of ["2 more selections", "47.00", "Deciding · data unavailable"]) await see(text);
    expect(screen.queryByText(/€/)).toBeNull();
});

describe("the detail", () => {
    test("refuses a cash-out that is no amount, and retries one that did not arrive", async () => {
        const { routes, calls } = await renderDetail(sampleSlip(), { "POST /slips/s1/cash-out": offline });
        await press(/Cash-out/);
        await press("Save");
        await see("Enter an amount such as 17.40");
        fireEvent.changeText(screen.getByLabelText("Amount (EUR)"), "17,40");
        await press("Save");
        await see(/You seem to be offline/);

        const cashed = wonSlip({ cashOut: 17.4, returnAmount: 17.4, profit: 7.4 });
        Object.assign(routes, { "POST /slips/s1/cash-out": cashed, "GET /slips/s1": cashed });
        await press("Try again");
        await see("+€7.40");
        expect(calls.flatMap(({ body }) => body ?? [])).toEqual([{ amount: 17.4 }, { amount: 17.4 }]);
    });

    test("deletes only after a confirmation", async () => {
        const remove = jest.fn(() => "");
        const { opened } = await renderDetail(sampleSlip(), { "DELETE /slips/s1": remove });
        await press("Delete slip");
        await press("Cancel");
        await press("Delete slip");
        expect(remove).not.toHaveBeenCalled();
        await press("Delete");
        await waitFor(() => expect(opened).toEqual([{ name: "GO_BACK" }]));
        expect(remove).toHaveBeenCalledTimes(1);
    });
});

test("a lost slip keeps its live counts, but asks for nothing more", async () => {
    const selections = [sampleSelection({ deciding: false })];
    await renderDetail(sampleSlip({ status: "lost", returnAmount: 0, profit: -10, settledAt: NOW, selections }));
    await see("9/9.5");
    expect(screen.queryByText(/more corner/)).toBeNull();
});
