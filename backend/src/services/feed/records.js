import { HOUR_MS, romeDay } from "@novanta/rules/days.js";
import { sql } from "kysely";
import { isListing } from "./sources.js";

/** A record is a stored match with `reports`: what each source last said of it. */
function selectRecords(trx) {
    const reports = sql`(
        select jsonb_agg(jsonb_build_object('id', id, 'source', source, 'seq', seq, 'snapshot', snapshot))
        from match_reports where match_id = matches.id)`;
    return trx
        .selectFrom("matches")
        .select([
            "id",
            "leagueId",
            "homeId",
            "awayId",
            "day",
            "snapshot",
            "callOffs",
            "finishedAt",
            reports.as("reports"),
        ]);
}

function withFullReports(record) {
    const reports = record.reports.map((report) => ({ ...report, snapshot: report.snapshot ?? record.snapshot }));
    return { ...record, reports };
}

/** The records that these ids stand for, under every id that they have. */
export async function recordsByGivenId(trx, ids) {
    const matchIds = trx
        .selectFrom("matchReports")
        .select("matchId")
        .where("id", "=", sql`any(${ids})`);
    const records = await selectRecords(trx).where("id", "in", matchIds).execute();
    return new Map(records.map(withFullReports).flatMap((record) => record.reports.map(({ id }) => [id, record])));
}

const hoursApart = (one, other) => Math.abs(Date.parse(one.kickoff) - Date.parse(other.kickoff)) / HOUR_MS;

/** Whether a snapshot under a new id is a stored match between the same home and away sides. */
function isSameMatch(snapshot, { snapshot: stored, leagueId, reports }, source) {
    const hours = hoursApart(snapshot, stored);
    const sameDay = hours <= 12 || romeDay(snapshot.kickoff) === romeDay(stored.kickoff);
    if (reports.some((report) => report.source === source)) return isListing(source) && sameDay;
    if (sameDay) return true;
    if (snapshot.league.id !== leagueId || snapshot.season !== stored.season) return false;

    const [earlier, later] = [snapshot, stored].sort(
        (one, other) => Date.parse(one.kickoff) - Date.parse(other.kickoff),
    );
    if (earlier.status === "postponed") return true;
    if (earlier.status === "ft" && later.status === "ft")
        return hours <= 36 && String(earlier.score) === String(later.score);
    // A list of fixtures gives a whole round one date until the kick-offs are set.
    return hours <= 96;
}

/** Adds to `records` a record for each snapshot that has none: another source's, or else an empty one. */
export async function completeRecords(trx, records, snapshots, source) {
    const strangers = snapshots.filter(({ id }) => !records.has(id));
    if (strangers.length === 0) return;
    const [homeIds, awayIds] = ["home", "away"].map((side) => strangers.map((snapshot) => snapshot[side].id));
    const rows = await selectRecords(trx)
        .where(sql`(home_id, away_id) in (select * from unnest(${homeIds}::text[], ${awayIds}::text[]))`)
        .$if(!isListing(source), (query) =>
            query.where(sql`not exists (select from match_reports where match_id = matches.id and source = ${source})`),
        )
        .execute();
    const free = new Set(rows.map((row) => records.get(row.id) ?? withFullReports(row)));

    const pairs = strangers.flatMap((snapshot) =>
        [...free]
            .filter(({ homeId, awayId }) => homeId === snapshot.home.id && awayId === snapshot.away.id)
            .filter((record) => isSameMatch(snapshot, record, source))
            .map((record) => ({ id: snapshot.id, record, hours: hoursApart(snapshot, record.snapshot) })),
    );
    for (const { id, record } of pairs.sort((one, other) => one.hours - other.hours)) {
        if (!records.has(id) && free.delete(record)) records.set(id, record);
    }
    for (const { id } of strangers) {
        if (!records.has(id)) records.set(id, { id, snapshot: null, callOffs: [], finishedAt: null, reports: [] });
    }
}
