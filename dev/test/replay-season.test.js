import { readWyscout } from "@novanta/backend/services/import/wyscout/read.js";
import { momentOf } from "@novanta/rules/match/timeline.js";
import { expect, it, onTestFinished } from "vitest";
import { startTestApi } from "../../backend/test/support/api.js";
import { playSeason } from "../season/index.js";
import { sharedPath } from "../shared-data.js";

const league = sharedPath("data/wyscout/events_Germany.json.gz");

it.skipIf(!league)("replays a late round minute by minute, and ends as the real matches did", async () => {
    const api = await startTestApi();
    const season = await playSeason(api.ctx, { folder: league });
    onTestFinished(() => season.stop().then(api.close));
    const stored = async () =>
        (await api.ctx.db.selectFrom("matches").select("snapshot").execute()).map((row) => row.snapshot);

    const opening = await stored();
    const live = opening.filter(({ status }) => status === "live");
    expect(live.length).toBeGreaterThanOrEqual(4);
    expect(opening.filter(({ status }) => status === "ft").length).toBeGreaterThan(230);
    for (const match of live) {
        expect(match).toMatchObject({ kickoff: "2027-01-10T11:50:00.000Z", minute: 11 });
        expect(match.events.filter((event) => momentOf(event) > momentOf(match))).toEqual([]);
        expect(match.halfTimeScore).toBeUndefined();
    }
    expect(opening.filter(({ status, score, events }) => status === "scheduled" && (score || events))).toEqual([]);

    api.clock.advance({ hours: 2 });
    await season.catchUp();
    const [replayed, real] = [await stored(), await readWyscout(league)];
    for (const { id } of live) {
        const [{ status, score, halfTimeScore, events }, whole] = [replayed, real].map((list) =>
            list.find((match) => match.id === id),
        );
        expect([status, score, halfTimeScore, events]).toEqual(["ft", whole.score, whole.halfTimeScore, whole.events]);
    }
});
