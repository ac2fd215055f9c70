import { createLease } from "@novanta/backend/lease.js";
import { storeListedClubs } from "@novanta/backend/services/feed/listed-clubs.js";
import { authorUrl, comingMatch, publishedSlip } from "../../backend/test/support/community.js";
import { placeSlip } from "../../backend/test/support/slips.js";
import { event, events, lineup } from "../../backend/test/support/snapshots.js";

async function playAndBet(api, reader, author) {
    const played = await comingMatch(api, {
        league: { id: "azzurra", name: "Lega Azzurra" },
        lineups: { home: lineup("h"), away: lineup("a") },
    });
    const coming = await comingMatch(api, { league: played.league, kickoff: "2027-01-10T19:45:00Z" });
    await placeSlip(reader, [played.bet("corners over 2.5", { odds: 1.85 })]);
    const openSlip = await placeSlip(reader, [played.bet("scorer yes 1 h9"), coming.bet("result 1")]);
    const post = await publishedSlip(author, [played.bet("result 1")]);

    api.clock.advance({ hours: 3 });
    await played.send({
        status: "ft",
        events: [event("goal", "home", 12, { playerId: "h9" }), events(3, "corner", "away")],
    });
    return { played, post, ending: { slipId: openSlip.id, snapshot: coming.next({ status: "ft", score: [1, 0] }) } };
}

// No route leads to these without an outside service or a file.
async function addBackgroundRows({ ctx }) {
    await storeListedClubs(ctx, [{ name: "Città di Aurelia", country: "IT", aliases: ["Aurelia Calcio"] }]);
    await ctx.db
        .insertInto("revocations")
        .values({ store: "google_play", reference: "order-1", revokedAt: ctx.clock.now() })
        .execute();
    await createLease(ctx, "pull feed", 20_000).hold();
}

/** Puts a few rows in every table. Gives an account, the routes that show them to it, and how its open slip ends. */
export async function fillEveryTable(api, store) {
    const reader = await api.signIn({ kind: "free", email: "ada@novanta.example" });
    const author = await api.signIn({ kind: "free", email: "bruno@novanta.example" });
    const stranger = await api.signIn({ email: "carla@novanta.example" });
    const { played, post, ending } = await playAndBet(api, reader, author);

    await reader.post("/assistant", { text: "How are my slips doing?", language: "en" });
    await reader.post("/usage/unlock", { matchId: played.id });
    await reader.post(
        "/billing/purchases",
        await store.receipt(store.charge({ id: "1", period: "yearly", accountId: reader.user.id })),
    );
    await reader.post("/presets", { name: "Più gol", thresholds: { over_2_5: 65 } });
    await reader.put(`${authorUrl(author)}/follow`);
    await reader.put(`${authorUrl(stranger)}/block`);
    await stranger.post(`/community/posts/${post.id}/report`, { reason: "spam" });
    await api.post("/auth/request", { email: "dario@novanta.example" });
    await addBackgroundRows(api);

    const ownPaths = ["/me", "/slips", "/performance", "/presets", "/assistant/messages", "/community/people"];
    return { reader, paths: [...ownPaths, "/community", "/matches", `/matches/${played.id}`], ending };
}
