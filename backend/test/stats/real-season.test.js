import { join } from "node:path";
import { sharedPath } from "@novanta/dev/shared-data.js";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { countSeason } from "../../../bench/season-slips/raw-count.js";
import { storeSnapshots } from "../../src/services/feed/store.js";
import { readWyscout } from "../../src/services/import/wyscout/read.js";
import { rankPlayers } from "../../src/services/stats/player-rankings.js";
import { startTestApi } from "../support/api.js";

const folder = sharedPath("data/wyscout");
const COUNTRIES = (process.env.COUNTRIES ?? "Italy").split(",");

const count = ({ marks }, what, where = () => true) => marks.filter((mark) => mark.what === what && where(mark)).length;
const goalsIn = (match, where) => count(match, "goals", where) + count(match, "ownGoals", where);
const scoresOf = ({ teamsData }) => Object.values(teamsData).map(({ score }) => score);

const RAW_MARKETS = {
    over_1_5: (match) => goalsIn(match) >= 2,
    over_2_5: (match) => goalsIn(match) >= 3,
    under_3_5: (match) => goalsIn(match) <= 3,
    btts: (match) => !scoresOf(match).includes(0),
    win: (match, teamId) => match.teamsData[teamId].score > Math.min(...scoresOf(match)),
    over_0_5_1h: (match) => goalsIn(match, ({ half }) => half === "1h") >= 1,
    over_1_5_2h: (match) => goalsIn(match, ({ half }) => half === "2h") >= 2,
    corners_over_9_5: (match) => count(match, "corners") >= 10,
    cards_over_4_5: (match) => count(match, "cards") >= 5,
};

describe.runIf(folder).each(COUNTRIES)("the real season of %s equals a count of its raw files", (country) => {
    let api, premium, raw;

    beforeAll(async () => {
        api = await startTestApi();
        premium = await api.signIn();
        raw = countSeason(folder, country);
        const snapshots = await readWyscout(join(folder, `events_${country}.json.gz`));
        await storeSnapshots(api.ctx, snapshots, { source: "wyscout" });
    });
    afterAll(() => api.close());

    test.each(["all", "home", "away"])("in every team's percentages: %s", async (split) => {
        for (const teamId of new Set(raw.flatMap(({ teamsData }) => Object.keys(teamsData)))) {
            const played = raw.filter(
                ({ teamsData }) => teamsData[teamId] && [teamsData[teamId].side, "all"].includes(split),
            );
            const { marketPct } = (await premium.get(`/teams/wy${teamId}?split=${split}`)).body;
            for (const [market, came] of Object.entries(RAW_MARKETS)) {
                const hits = played.filter((match) => came(match, teamId)).length;
                expect(marketPct[market], `${teamId} ${market}`).toBeCloseTo((100 * hits) / played.length, 3);
            }
        }
    });

    test.each(["goals", "assists", "shots", "shots_on_target", "fouls", "cards", "saves"])(
        "in every player's total: %s",
        async (metric) => {
            const totals = {};
            for (const { what, playerId } of raw.flatMap(({ marks }) => marks)) {
                if (what === metric && playerId) totals[`wy${playerId}`] = (totals[`wy${playerId}`] ?? 0) + 1;
            }
            const { items } = await rankPlayers(api.ctx, { metric, by: "total", role: null, limit: Infinity });
            expect(Object.fromEntries(items.map(({ id, total }) => [id, total]))).toEqual(totals);
        },
    );
});
