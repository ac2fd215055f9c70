import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Switch } from "react-native";
import LegalScreen from "@/screens/legal";
import ProfileScreen from "@/screens/profile";
import SignInScreen from "@/screens/sign-in";
import { sessionToken } from "@/utils/session";
import { renderScreen } from "./support/render";
import { offline, refusal } from "./support/routes";
import { sampleProfile } from "./support/samples";

const session = { token: "fresh", profile: sampleProfile() };

async function askForCode(routes) {
    const rendered = await renderScreen(SignInScreen, { profile: null, routes });
    fireEvent.changeText(screen.getByLabelText("E-mail"), " Giulia@Novanta.example ");
    fireEvent.press(screen.getByRole("checkbox"));
    fireEvent.press(screen.getByText("Send me a code"));
    return rendered;
}

describe("SignIn", () => {
    test("keeps a code that could not be sent, and signs in when it is tried again", async () => {
        const { routes, calls, opened } = await askForCode({ "POST /auth/request": {}, "POST /auth/verify": offline });
        fireEvent.changeText(await screen.findByLabelText("Code from the e-mail"), "123 456");
        await screen.findByText(/seem to be offline/);

        Object.assign(routes, { "POST /auth/verify": session, "GET /me": session.profile });
        await act(async () => fireEvent.press(screen.getByText("Confirm")));
        await screen.findByText("You are signed in, with 14 days of Premium.");
        expect(calls.findLast(({ route }) => route === "POST /auth/verify").body).toEqual({
            email: "giulia@novanta.example",
            code: "123456",
        });
        expect(opened).toEqual([{ name: "GO_BACK" }]);
    });

    test.each([
        [refusal(503, "mail_unavailable"), /couldn't send the e-mail/],
        [refusal(429, "too_many_codes", { resetsAt: "2027-01-10T12:15:00Z" }), /Next try: today \d\d:\d\d/],
    ])("says why no code was sent (%#)", async (answer, words) => {
        await askForCode({ "POST /auth/request": answer });
        expect(await screen.findByText(words)).toBeOnTheScreen();
    });

    test("ignores a link while someone is signed in", async () => {
        await renderScreen(SignInScreen, { params: { token: "link" }, routes: { "POST /auth/verify": session } });
        expect(sessionToken.get()).toBe("token");
    });
});

describe("Profile", () => {
    test("shows the trial and today's allowances in Italian", async () => {
        await renderScreen(ProfileScreen, { language: "it" });
        for (const text of ["Prova Premium", "Ancora 14 giorni", "15/15", "Tutte"])
            expect(screen.getByText(text)).toBeOnTheScreen();
    });

    test("puts a switch back, and says so, when it cannot be saved", async () => {
        await renderScreen(ProfileScreen, { routes: { "PATCH /me": offline } });
        fireEvent(screen.getByLabelText("Penalties"), "valueChange", false);
        await screen.findByText(/seem to be offline/);
        await waitFor(() => expect(screen.UNSAFE_getAllByType(Switch)[0].props.value).toBe(true));
    });

    test("shows a hint in place of the switches when notifications are denied", async () => {
        Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
        await renderScreen(ProfileScreen);
        expect(await screen.findByText("Open settings")).toBeOnTheScreen();
        expect(screen.queryByLabelText("Penalties")).toBeNull();
    });

    test("lets a guest change the language", async () => {
        await renderScreen(ProfileScreen, { profile: null });
        fireEvent.press(screen.getByText("Italiano"));
        expect(await screen.findByText("Lingua")).toBeOnTheScreen();
    });
});

test.each([
    ["en", "terms", /analysis of 5 matches and 3 questions/],
    ["it", "terms", /800 558822 in Italia/],
    ["it", "privacy", /la prova spetta una volta sola/],
    ["en", "unknown", /Public data sets are credited/],
])("Legal in %s opens %s, with the operator's address", async (language, page, words) => {
    const routes = { "GET /operator": { name: "Novanta S.r.l.", email: "ciao@novanta.example" } };
    await renderScreen(LegalScreen, { language, params: { page }, routes });
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(await screen.findByText("ciao@novanta.example")).toBeOnTheScreen();
});
