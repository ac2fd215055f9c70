import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { screens, tabs } from "@/navigation/routes";
import { press, renderApp } from "./support/render";
import { sampleProfile } from "./support/samples";

const launchWith = (link) => Linking.getInitialURL.mockResolvedValue(link);

test.each([...tabs, ...screens])("a link launches the app on $name", async ({ name, path, getComponent }) => {
    launchWith(`novanta://app/${path.replace(/:\w+/, "1")}`);
    await renderApp({ profile: name === "SignIn" ? null : { role: "curator" } });
    expect(screen.UNSAFE_queryByType(getComponent())).not.toBeNull();
});

test("Back leads from a linked screen to Live", async () => {
    launchWith("novanta://app/legal/terms");
    await renderApp({ profile: null });
    await press("Back");
    expect(await screen.findByRole("tab", { name: "Live" })).toBeSelected();
});

test("Back asks before it drops a slip that is not read yet", async () => {
    launchWith("novanta://app/scan");
    await renderApp({});
    await press(/^Paste/);
    fireEvent.changeText(screen.getByDisplayValue(""), "Inter - Milan");
    await press("Back");
    expect(screen.getByDisplayValue("Inter - Milan", { includeHiddenElements: true })).toBeOnTheScreen();

    await press("Discard");
    expect(await screen.findByRole("tab", { name: "Live" })).toBeSelected();
});

test("a mailed link signs in while the app is open", async () => {
    launchWith(null);
    const routes = { "POST /auth/verify": { token: "session", profile: sampleProfile() }, "GET /me": sampleProfile() };
    const { calls } = await renderApp({ profile: null, routes });

    const [, onLink] = Linking.addEventListener.mock.lastCall;
    await act(async () => onLink({ url: "novanta://app/sign-in?token=abc" }));
    await screen.findByRole("button", { name: /GM$/ });
    expect(calls).toContainEqual({ route: "POST /auth/verify", body: { token: "abc" } });
});

describe("on a slow start", () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test("a launch URL that resolves late still opens its screen", async () => {
        let resolveUrl;
        Linking.getInitialURL.mockReturnValue(new Promise((resolve) => (resolveUrl = resolve)));
        await renderApp({});
        await act(() => jest.advanceTimersByTimeAsync(1000));
        await act(async () => resolveUrl("novanta://app/scan"));
        expect(screen.getByRole("button", { name: "Take a photo" })).toBeOnTheScreen();
    });
});
