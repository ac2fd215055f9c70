import { fireEvent, screen } from "@testing-library/react-native";
import AssistantScreen from "@/screens/assistant";
import { press, renderScreen } from "./support/render";
import { offline } from "./support/routes";
import { sampleProfile } from "./support/samples";

jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));

const { createdAt, usage } = sampleProfile({ premium: false });
const question = { id: "q1", role: "user", text: "how are inter doing", createdAt };
const row = { note: "Serie A", value: "1.8", share: 1 };
const reply = {
    id: "a1",
    role: "assistant",
    kind: "answer",
    language: "en",
    createdAt,
    text: "Inter are in good form: 10 points.",
    emphasis: "10 points",
    basis: "Last 5",
    link: { kind: "team", id: "inter" },
    choices: [],
    cards: [
        { type: "form", label: "Inter", results: "WWDLW" },
        { type: "tiles", items: [{ label: "Points", value: "10" }] },
        { type: "bars", items: [{ ...row, label: "Over 2.5", norm: 0.5 }] },
        { type: "bands", for: [1, 0, 2, 0, 0, 3], against: [0, 1, 0, 0, 0, 1] },
        { type: "ranking", items: [{ ...row, rank: 1, name: "Sartori", link: { kind: "player", id: "p9" } }] },
        {
            type: "matches",
            items: [
                {
                    ...row,
                    home: { name: "Roma" },
                    away: { name: "Lazio" },
                    time: "67'",
                    link: { kind: "match", id: "m1" },
                },
            ],
        },
        { type: "slips", items: [{ ...row, label: "Single", link: { kind: "slip", id: "s1" } }] },
    ],
};

const routesWith = (items) => ({
    "GET /assistant/messages": { items, next: null },
    "GET /assistant/suggestions": { items: ["Who shoots on target most?"] },
    "POST /assistant": { ...reply, left: 14, limit: 15, resetsAt: usage.resetsAt },
});

it("draws every kind of card, and opens what each links to", async () => {
    const { opened } = await renderScreen(AssistantScreen, { routes: routesWith([reply, question]) });
    for (const name of [/Open team/, /Sartori/, /Roma/, /Single/]) await press(name);
    expect(screen.getByLabelText("Minutes 76–90: 3 scored, 1 conceded")).toBeOnTheScreen();
    expect(opened).toEqual([
        { name: "Team", params: { teamId: "inter" } },
        { name: "Player", params: { playerId: "p9" } },
        { name: "Match", params: { matchId: "m1" } },
        { name: "SlipDetail", params: { slipId: "s1" } },
    ]);
});

it("sends a failed question again unchanged", async () => {
    const { routes, calls } = await renderScreen(AssistantScreen, {
        routes: { ...routesWith([]), "POST /assistant": offline },
    });
    await screen.findByText("Ask the numbers");
    fireEvent.changeText(screen.getByLabelText("Ask a question"), " how are inter doing ");
    await press("Send");
    await screen.findByText("Ask again");
    Object.assign(routes, routesWith([]));
    await press("Ask again");
    await screen.findByText(reply.text);

    const [first, second] = calls.filter(({ route }) => route === "POST /assistant").map(({ body }) => body);
    expect(first).toMatchObject({ id: expect.any(String), text: question.text, language: "en" });
    expect(second).toEqual(first);
});

it("closes the input at the limit and offers Premium", async () => {
    const profile = { premium: false, usage: { ...usage, questions: { left: 0, limit: 3 } } };
    const { opened } = await renderScreen(AssistantScreen, { routes: routesWith([]), profile, language: "it" });
    expect(screen.getByText("0/3 rimaste oggi")).toBeOnTheScreen();
    expect(screen.getByLabelText("Fai una domanda")).toBeDisabled();
    await press("Scopri Premium");
    expect(opened).toEqual([{ name: "Paywall", params: { reason: "question_limit", resetsAt: usage.resetsAt } }]);
});

it("shows the label of a goal bands card", async () => {
    const cards = [{ ...reply.cards.find(({ type }) => type === "bands"), label: "Inter at home" }];
    await renderScreen(AssistantScreen, { routes: routesWith([{ ...reply, cards }, question]) });
    expect(await screen.findByText("Inter at home")).toBeOnTheScreen();
});

it("asks a guest to sign in", async () => {
    const { opened } = await renderScreen(AssistantScreen, { profile: null });
    await press("Sign in");
    expect(opened).toEqual([{ name: "SignIn" }]);
});
