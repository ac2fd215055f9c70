import { act, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { runInNewContext } from "node:vm";
import { Platform } from "react-native";
import { colors } from "@/assets/themes/theme";
import SlipWatcher from "@/components/push/SlipWatcher";
import { activityContent } from "@/components/push/wording";
import { useAccount } from "@/context/account";
import { createFormat } from "@/utils/format";
import { i18n } from "@/utils/i18n";
import { sessionToken } from "@/utils/session";
import timerChannel from "../../dev/push-channel/timer";
import { press, pushEvent, renderScreen } from "./support/render";
import { sampleMatch, sampleProfile } from "./support/samples";
import { sampleSelection, sampleSlip, slipsRoute, wonSelection, wonSlip } from "./support/slips";
import { started } from "./support/widgets";

const penalty = {
    id: "m1:1",
    slipId: "s1",
    home: "Inter",
    away: "Milan",
    side: "away",
    minute: 90,
    added: 2,
    result: "pending",
};
const settled = { slipId: "s1", type: "single", status: "won", returnAmount: 19, currency: "EUR" };

const Watcher = () => useAccount().signedIn && <SlipWatcher />;
const watch = (slips = [], options) =>
    renderScreen(Watcher, { routes: { "GET /slips": slipsRoute(...slips) }, ...options });
const notifications = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const tapOn = (slipId) => ({ notification: { request: { content: { data: { slipId } } } } });

beforeEach(() => {
    jest.clearAllMocks();
    started.length = 0;
});

describe("notifications", () => {
    test("a penalty and a settled slip each give one, in the user's language", async () => {
        await watch([], { language: "it" });
        await pushEvent("penalty", penalty);
        await pushEvent("settled", settled);
        const on = (channelId) => (Platform.OS === "android" ? { channelId } : null);
        expect(notifications()).toMatchObject([
            { content: { title: "Rigore per Milan", body: "Inter – Milan · 90' +2" }, trigger: on("penalty") },
            { content: { title: "Schedina vinta", body: "Singola · incasso €\u00A019,00" }, trigger: on("settled") },
        ]);
    });

    test.each([
        ["penaltyNotif", "Slip won"],
        ["settledNotif", "Penalty to Milan"],
    ])("with %s off, only the other kind is shown", async (toggle, title) => {
        await watch([], { profile: { [toggle]: false } });
        await pushEvent("penalty", penalty);
        await pushEvent("settled", settled);
        expect(notifications()).toMatchObject([{ content: { title } }]);
    });

    test("a tap opens the slip, also when it launches the app", async () => {
        Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn("s1"));
        const { opened } = await watch();
        act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn("s2")));
        expect(opened).toEqual(["s1", "s2"].map((slipId) => ({ name: "SlipDetail", params: { slipId } })));
    });

    test("the banner stands in until permission is asked, and nothing does once it is denied", async () => {
        const { opened } = await watch();
        Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
        await pushEvent("penalty", penalty);
        expect(screen.queryByText(/Penalty/)).toBeNull();

        Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
        await pushEvent("penalty", penalty);
        await press("View");
        expect(opened).toEqual([{ name: "SlipDetail", params: { slipId: "s1" } }]);
        expect(notifications()).toEqual([]);
        expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    });
});

/** Runs a Live Activity's compiled layout as its extension does, with nothing of the app in reach, and gives its texts. */
function textsOf({ layout, props }) {
    const texts = [];
    const draw = (type, { children, modifiers }) => type === "Text" && texts.push({ text: children, modifiers });
    const scope = Object.fromEntries([
        ...["HStack", "VStack", "Spacer", "Image", "Text"].map((name) => [name, name]),
        ...["activityBackgroundTint", "font", "foregroundStyle", "lineLimit", "padding"].map((name) => [
            name,
            (value) => value,
        ]),
        ...["_jsx", "_jsxs", "_jsxDEV"].map((name) => [name, draw]),
    ]);
    runInNewContext(`(${layout})`, scope)(props, {});
    return texts;
}

const lastCallOf = ({ mock }) => mock.invocationCallOrder.at(-1) ?? 0;

/** What the lock screen holds: its slip, whether the corners are green, and whether it is still running. */
const lockScreen = Platform.select({
    ios() {
        const activity = started.findLast(({ dismissal }) => dismissal !== "immediate");
        if (!activity) return null;
        const corners = textsOf(activity).find(({ text }) => text === "Corners Over 9.5");
        return {
            slipId: activity.url.replace("novanta://app/slip/", ""),
            green: corners.modifiers.includes(colors.won),
            running: !activity.dismissal,
        };
    },
    android() {
        const { scheduleNotificationAsync: show, dismissNotificationAsync: dismiss } = Notifications;
        if (lastCallOf(show) <= lastCallOf(dismiss)) return null;
        const { data, body, sticky } = notifications().at(-1).content;
        return { slipId: data.slipId, green: body.includes("✅ Corners Over 9.5"), running: sticky };
    },
});

const expectLockScreen = (content) => waitFor(() => expect(lockScreen()).toEqual(content));

describe("the live activity", () => {
    const chasing = { slipId: "s1", green: false, running: true };
    const tomorrow = sampleSelection({ id: "r2", match: sampleMatch({ id: "m2" }), line: 7.5, state: "pending" });
    const double = (first) => sampleSlip({ type: "multiple", selections: [tomorrow, first] });

    async function follow(slip) {
        const { routes } = await watch([slip]);
        await expectLockScreen(chasing);
        function change(...slips) {
            routes["GET /slips"] = slipsRoute(...slips);
            return pushEvent("slips", { ids: slips.map(({ id }) => id) });
        }
        return { routes, change };
    }

    test("turns a won selection green during play, and ends when no match is on", async () => {
        const { change } = await follow(double(sampleSelection()));
        await change(double(wonSelection()));
        await expectLockScreen({ ...chasing, green: true });
        await change(double(wonSelection({ match: sampleMatch({ status: "ft" }) })));
        await expectLockScreen(null);
    });

    test("leaves a settled slip's result in view", async () => {
        const { change } = await follow(sampleSlip());
        await change(wonSlip());
        await expectLockScreen({ slipId: "s1", green: true, running: false });
    });

    test("keeps to its slip until that settles, then takes the next", async () => {
        const { change } = await follow(sampleSlip());
        await change(sampleSlip({ id: "s2" }), double(wonSelection()));
        await expectLockScreen({ ...chasing, green: true });
        await change(sampleSlip({ id: "s2" }), wonSlip());
        await expectLockScreen({ ...chasing, slipId: "s2" });
    });

    test("follows its toggle", async () => {
        const { routes } = await follow(sampleSlip());
        for (const liveActivity of [false, true]) {
            routes["GET /me"] = sampleProfile({ liveActivity });
            await pushEvent("profile");
            await expectLockScreen(liveActivity ? chasing : null);
        }
    });

    test("is cleared with the notifications on signing out", async () => {
        await follow(sampleSlip());
        await act(async () => sessionToken.set(null));
        await expectLockScreen(null);
        expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    });
});

test("the timer channel plays a slip to its end, on the topics that are on, until it is stopped", () => {
    jest.useFakeTimers();
    const words = { t: i18n.getFixedT("en", "slips"), format: createFormat("en", { now: () => new Date() }) };
    const heard = [];
    timerChannel.onPenalty(({ result }) => heard.push(result));
    timerChannel.onSettled(({ status }) => heard.push(status));
    timerChannel.onActivity((activity) => heard.push(activityContent(activity, words).rows[0].value));
    timerChannel.setEnabled(false, "settled");

    const stop = timerChannel.register();
    jest.advanceTimersByTime(120_000);
    stop();
    jest.advanceTimersByTime(120_000);
    jest.useRealTimers();
    expect(heard).toEqual(["6/9.5", "pending", "7/9.5", "8/9.5", "9/9.5", "10/9.5"]);
});
