import { romeDay } from "@novanta/rules/days.js";
import { seasonOf } from "@novanta/rules/match/snapshot.js";
import { storeDigests } from "../stats/digest-store.js";
import { identifyLeagues } from "./leagues.js";
import { withMatchDataLock } from "./lock.js";
import { applySnapshot, isOutdated } from "./progress.js";
import { completeRecords, recordsByGivenId } from "./records.js";
import { identifyTeams } from "./teams.js";
import { relabelMatches, writeRecords } from "./write.js";

const MAX_MESSAGE_BYTES = 7_000;

/** The snapshots under our ids and names for their leagues and teams, and any stored ones that this relabelled. */
async function identifySides(trx, snapshots, source, now) {
    const leagues = await identifyLeagues(trx, snapshots, source);
    const label = ({ id, name }) => ({ id, name });
    const inLeagues = snapshots.map((snapshot) => {
        const league = leagues.rows.get(snapshot.league.id);
        const season = snapshot.season ?? seasonOf(snapshot.kickoff);
        return { ...snapshot, season, league: { ...label(league), country: league.country ?? undefined } };
    });
    const teams = await identifyTeams(trx, inLeagues, source);
    const teamOf = ({ id }) => label(teams.rows.get(id));
    const identified = inLeagues.map((each) => ({ ...each, home: teamOf(each.home), away: teamOf(each.away) }));
    const changed = { leagueIds: leagues.relabelledIds, teamIds: teams.relabelledIds };
    return { identified, relabelled: await relabelMatches(trx, changed, now) };
}

/**
 * Commits valid snapshots. Gives the Set of those that were news, the ids of the matches that changed, and `moves`:
 * each match that went to another day, with the day that it left.
 */
export function commitSnapshots(ctx, snapshots, source) {
    return withMatchDataLock(ctx, async (trx) => {
        const now = ctx.clock.now();
        const givenIds = snapshots.map(({ id }) => id);
        const found = await recordsByGivenId(trx, givenIds);
        const fresh = snapshots.filter((snapshot) => !isOutdated(found.get(snapshot.id), snapshot, source));
        if (fresh.length === 0) return { stored: new Set(), ids: [], moves: [] };

        const { identified, relabelled } = await identifySides(trx, fresh, source, now);
        const records = relabelled.length > 0 ? await recordsByGivenId(trx, givenIds) : found;
        await completeRecords(trx, records, identified, source);
        const finished = new Set([...records.values()].filter(({ finishedAt }) => finishedAt).map(({ id }) => id));
        const stored = fresh.filter(({ id }, index) => applySnapshot(records.get(id), identified[index], source, now));
        const changed = [...new Set(stored.map(({ id }) => records.get(id)))];
        await writeRecords(trx, changed, now);

        const written = new Map(
            [...relabelled, ...changed.map((record) => record.snapshot)].map((each) => [each.id, each]),
        );
        await storeDigests(trx, [...written.values()], (id) => finished.has(id));
        const moves = changed.flatMap(({ id, day, snapshot }) =>
            day && day !== romeDay(snapshot.kickoff) ? { id, leftDay: day } : [],
        );
        return { stored: new Set(stored), ids: [...written.keys()], moves };
    });
}

/** Tells every instance which matches changed, and resolves once this one has acted on it. */
export function announceMatches(ctx, { ids, moves }) {
    const chunks = [];
    let bytes = Infinity;
    for (const id of ids) {
        const size = Buffer.byteLength(JSON.stringify(id)) + 1;
        if (bytes + size > MAX_MESSAGE_BYTES) {
            chunks.push([]);
            bytes = 0;
        }
        chunks.at(-1).push(id);
        bytes += size;
    }
    return Promise.all([
        ...chunks.map((chunk) => ctx.bus.publish("matches", { ids: chunk })),
        ...moves.map((move) => ctx.bus.publish("match moved", move)),
    ]);
}

/** Stores snapshots that fit `snapshotSchema`, all or none, and counts those that were news. */
export async function storeSnapshots(ctx, snapshots, { source }) {
    const { stored, ...changes } = await commitSnapshots(ctx, snapshots, source);
    await announceMatches(ctx, changes);
    return { stored: stored.size, ignored: snapshots.length - stored.size };
}
