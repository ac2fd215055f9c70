import { useQuery } from "@tanstack/react-query";
import { render, screen, waitFor } from "@testing-library/react-native";
import App from "@/App";
import { Button, NumberTile, QueryView, Text } from "@/components/base";
import ErrorBoundary from "@/components/navigation/ErrorBoundary";
import { useAccount } from "@/context/account";
import { useWrite } from "@/hooks/useWrite";
import { queryClient, serializeWithin } from "@/utils/queryCache";
import { api } from "@/utils/request";
import { sessionToken } from "@/utils/session";
import { press, pushEvent, renderScreen } from "./support/render";
import { fakeRoutes, offline, refusal } from "./support/routes";
import { sampleMatch, sampleProfile, sampleStatus } from "./support/samples";

function Note() {
    const { profile } = useAccount();
    const query = useQuery({ queryKey: ["note"], queryFn: () => api.get("/note"), enabled: Boolean(profile) });
    const save = useWrite({ mutationFn: (text) => api.put("/note", { text }) });
    if (!profile) return <Text>Guest</Text>;
    return (
        <>
            <QueryView query={query}>{({ text }) => <Text>{text}</Text>}</QueryView>
            <Button label="Save" onPress={() => save.mutate("new", { onSuccess: onSaved })} />
        </>
    );
}

const onSaved = jest.fn();
const renderNote = (routes, options) =>
    renderScreen(Note, { routes: { "GET /note": { text: "Mine" }, ...routes }, ...options });

test("the whole app starts on Live for a guest", async () => {
    fakeRoutes({ "GET /status": sampleStatus(), "GET /matches": { items: [sampleMatch()] } });
    render(<App />);
    expect(await screen.findByText("Inter")).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Live" })).toBeSelected();
});

test("a write that fails offers a retry, which ends as the first try would have", async () => {
    const { routes, calls } = await renderNote({ "PUT /note": offline }, { language: "it" });
    await press("Save");
    await screen.findByText(/Sembra che tu sia offline/);

    routes["PUT /note"] = {};
    await press("Riprova");
    await waitFor(() => expect(onSaved).toHaveBeenCalledTimes(1));
    expect(calls.at(-1)).toMatchObject({ route: "PUT /note", body: { text: "new" } });
});

test("a limit opens the paywall", async () => {
    const resetsAt = "2027-01-10T23:00:00.000Z";
    const { opened } = await renderNote({ "PUT /note": refusal(403, "unlock_limit", { resetsAt }) });
    await press("Save");
    await waitFor(() => expect(opened).toEqual([{ name: "Paywall", params: { reason: "unlock_limit", resetsAt } }]));
});

test("a 401 signs out and forgets the account's data", async () => {
    await renderNote({ "PUT /note": refusal(401, "sign_in_required") });
    await screen.findByText("Mine");
    await press("Save");
    await screen.findByText("Guest");
    expect([sessionToken.get(), queryClient.getQueryData(["note"]), queryClient.getQueryData(["me"])]).toEqual([
        null,
        undefined,
        undefined,
    ]);
});

test("when Premium ends, what it unlocked gives way to a lock", async () => {
    const { routes } = await renderNote();
    await screen.findByText("Mine");
    Object.assign(routes, {
        "GET /me": sampleProfile({ premium: false }),
        "GET /note": refusal(403, "premium_required"),
    });
    await pushEvent("profile");
    await screen.findByText("Part of Premium");
    expect(screen.queryByText("Mine")).toBeNull();
});

test("a number tile explains itself", async () => {
    await renderScreen(() => <NumberTile value="38%" label="Hit rate" explanation="Won out of settled." />);
    await press(/Hit rate/);
    expect(screen.getByText("Won out of settled.")).toBeOnTheScreen();
    await press("OK");
    expect(screen.queryByText("Won out of settled.")).toBeNull();
});

test("a crash shows a way to restart", async () => {
    const log = jest.spyOn(console, "error").mockImplementation(() => {});
    const Fragile = jest.fn(() => {
        throw new Error("broken");
    });
    render(
        <ErrorBoundary>
            <Fragile />
        </ErrorBoundary>,
    );
    Fragile.mockImplementation(() => <Text>Mended</Text>);
    await press("Restart");
    expect(await screen.findByText("Mended")).toBeOnTheScreen();
    log.mockRestore();
});

test("the stored cache keeps the newest queries that fit", () => {
    const query = (name, dataUpdatedAt, size) => ({ name, state: { dataUpdatedAt, data: "x".repeat(size) } });
    const queries = [query("old", 1, 400), query("huge", 4, 5000), query("new", 3, 400), query("recent", 2, 400)];
    const stored = JSON.parse(serializeWithin(1000, { clientState: { queries } }));
    expect(stored.clientState.queries.map(({ name }) => name)).toEqual(["new", "recent"]);
});
