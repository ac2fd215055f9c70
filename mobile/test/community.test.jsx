import { screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import AuthorScreen from "@/screens/author";
import CommunityScreen from "@/screens/community";
import CuratorScreen from "@/screens/curator";
import PeopleScreen from "@/screens/people";
import PickEditorScreen from "@/screens/pick-editor";
import PostScreen from "@/screens/post";
import { press, pushEvent, renderScreen } from "./support/render";
import { offline, refusal } from "./support/routes";
import { NOW, sampleMatch } from "./support/samples";

const marco = { id: "u2", displayName: "Marco Riva", following: false };
const record = {
    settled: 4,
    won: 1,
    hitRate: 25,
    medianOdds: 2.4,
    notShown: 2,
    recent: ["lost", "won", "partial", "lost"],
};
const corners = { id: "p1:0", matchId: "m1", market: "corners", pick: "over", line: 9.5, odds: 1.9, result: null };

const post = (fields, selection) => ({
    id: "p1",
    kind: "slip",
    author: marco,
    type: "single",
    status: "open",
    totalOdds: 1.9,
    publishedAt: NOW,
    link: "novanta://app/post/p1",
    selections: [{ ...corners, state: "pending", match: sampleMatch(), ...selection }],
    ...fields,
});
const pick = post({ kind: "curated", author: null, curatorId: "u1", title: "Corner country", note: "Eleven a match." });
const page = (...items) => ({ items, next: null });
const curator = { role: "curator" };

test("a guest is asked to sign in, over the disclaimer", async () => {
    await renderScreen(CommunityScreen, { profile: null });
    expect(screen.getByText("See what others are backing")).toBeOnTheScreen();
    expect(screen.getByText(/No bets are placed or accepted/)).toBeOnTheScreen();
});

test("a guest who opens a shared post is told to sign in to view it", async () => {
    const routes = { "GET /community/posts/p1": refusal(401, "sign_in_required") };
    await renderScreen(PostScreen, { profile: null, params: { postId: "p1" }, routes });
    expect(screen.getByText("A slip was shared with you. Sign in to follow it live.")).toBeOnTheScreen();
});

test("the feed recovers from a failure, moves live, and opens a copy in the editor", async () => {
    const { routes, opened } = await renderScreen(CommunityScreen, {
        routes: { "GET /community": offline, "POST /slips/p1/copy": { id: "s9" } },
    });
    await screen.findByText("No connection");
    routes["GET /community"] = page(post());
    await press("Try again");
    await screen.findByText("Marco Riva");

    await pushEvent("matches", [sampleMatch({ status: "live", period: 2, minute: 90, stoppage: 4, version: 2 })]);
    expect(await screen.findByText("90' +4")).toBeOnTheScreen();
    routes["GET /community"] = page(post({ status: "won" }, { state: "won", result: "won" }));
    await pushEvent("outcomes", { matchIds: ["m1"] });
    expect(await screen.findByText("Won")).toBeOnTheScreen();

    await press("Copy");
    await waitFor(() => expect(opened).toEqual([{ name: "SlipEditor", params: { slipId: "s9" } }]));
});

test("a late, unverified post says so, and goes to the share sheet", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    const routes = { "GET /community/posts/p1": post({ late: "posted", unverified: true }, { waiting: "unverified" }) };
    await renderScreen(PostScreen, { routes, params: { postId: "p1" } });
    expect(await screen.findAllByText("Could not be verified")).toHaveLength(2);
    expect(screen.getByLabelText("No result")).toBeOnTheScreen();
    await press("Share");
    expect(share.mock.calls[0][0].message.split("\n")).toEqual([
        "Single · odds 1.90 · Posted after kick-off",
        "• Inter – Milan: Corners Over 9.5",
        "Follow it on Novanta: novanta://app/post/p1",
    ]);
});

test("an author's page shows the record, with what is no longer in view", async () => {
    const routes = { "GET /community/authors/u2": { ...marco, followers: 3, record }, "GET /community": page(post()) };
    await renderScreen(AuthorScreen, { routes, params: { authorId: "u2" }, language: "it" });
    expect(await screen.findByText("25%")).toBeOnTheScreen();
    expect(screen.getByText(/2 non sono più visibili/)).toBeOnTheScreen();
});

test("a blocked author can be unblocked", async () => {
    const routes = {
        "GET /community/people": { following: [], blocked: [marco] },
        "DELETE /community/authors/u2/block": "",
    };
    await renderScreen(PeopleScreen, { routes });
    await press("Unblock");
    expect(await screen.findByText("You unblocked Marco Riva")).toBeOnTheScreen();
});

test("a curator sees the picks and the reports", async () => {
    const report = { id: "u2", author: marco, post: null, reasons: ["spam", "spam"], since: NOW };
    const routes = { "GET /community": page(pick), "GET /curator/reports": { ...page(report), total: 1 } };
    await renderScreen(CuratorScreen, { routes, profile: curator });
    expect(await screen.findByText("Corner country")).toBeOnTheScreen();
    await press("Reports · 1", "tab");
    expect(await screen.findByText("Spam or advertising · 2")).toBeOnTheScreen();
});

test("a pick is previewed before it can be published", async () => {
    const routes = { "GET /community/posts/p1": pick, "POST /curator/picks/preview": pick };
    await renderScreen(PickEditorScreen, { routes, profile: curator, params: { pickId: "p1" } });
    await press("Preview");
    expect(await screen.findByRole("button", { name: "Publish" })).toBeOnTheScreen();
});
