import { join } from "node:path";
import { sharedPath } from "@novanta/dev/shared-data.js";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { storeSnapshots } from "../../src/services/feed/store.js";
import { importPath } from "../../src/services/import/import.js";
import { readWyscout } from "../../src/services/import/wyscout/read.js";
import { startTestApi } from "../support/api.js";

const data = sharedPath("data");

describe.skipIf(!data)("the 1,826 matches of 2017/18", () => {
    let api;
    beforeAll(async () => {
        api = await startTestApi();
    });
    afterAll(() => api.close());

    it.each([
        ["Italy", "it", 380],
        ["England", "en", 380],
        ["Spain", "es", 380],
        ["France", "fr", 380],
        ["Germany", "de", 306],
    ])("have openfootball's full-time and half-time scores in %s", async (country, code, count) => {
        const derived = await readWyscout(join(data, `wyscout/events_${country}.json.gz`));
        const scoresAlone = derived.map(({ events, lineups, covers, ...match }) => match);
        await storeSnapshots(api.ctx, scoresAlone, { source: "wyscout" });
        await importPath(api.ctx, join(data, `openfootball/2017-18/${code}.1.json`));

        const reports = await api.ctx.db
            .selectFrom("matchReports")
            .selectAll()
            .where("source", "=", "openfootball")
            .execute();
        const listed = new Map(reports.map(({ matchId, snapshot }) => [matchId, snapshot]));
        const scoresOf = (match) => [match?.score, match?.halfTimeScore];
        expect(derived).toHaveLength(count);
        expect(derived.map(scoresOf)).toEqual(derived.map(({ id }) => scoresOf(listed.get(id))));
    });
});
