import { romeDay } from "@novanta/rules/days.js";
import { SIDES } from "@novanta/rules/match/timeline.js";
import { sql } from "kysely";
import { summaryOf } from "../matches/summary.js";
import { replacement, upsert } from "./upsert.js";

function matchRow({ id, snapshot, callOffs, finishedAt }, now) {
    const { league, season, home, away, kickoff, status } = snapshot;
    return {
        id,
        leagueId: league.id,
        season,
        homeId: home.id,
        awayId: away.id,
        kickoff,
        day: romeDay(kickoff),
        status,
        summary: summaryOf(snapshot),
        snapshot,
        updatedAt: now,
        calledOffKickoff: callOffs.at(-1)?.kickoff ?? null,
        callOffs,
        finishedAt,
    };
}

function reportRows({ id: matchId, reports }) {
    return reports.map(({ id, source, seq, snapshot }) => ({
        id,
        source,
        matchId,
        seq,
        snapshot: reports.length > 1 ? snapshot : null,
    }));
}

/** Each player as the latest of these line-ups has him. */
function playerRows(snapshots) {
    const players = new Map();
    for (const snapshot of snapshots.toSorted((one, other) => Date.parse(one.kickoff) - Date.parse(other.kickoff))) {
        for (const side of SIDES) {
            for (const { id, name, role = players.get(id)?.role ?? null } of snapshot.lineups?.[side] ?? []) {
                players.set(id, { id, name, role, teamId: snapshot[side].id, lastListedAt: snapshot.kickoff });
            }
        }
    }
    return [...players.values()];
}

export async function writeRecords(trx, records, now) {
    if (records.length === 0) return;
    const rows = records.map((record) => matchRow(record, now));
    const matches = replacement("matches", rows, { reset: ["version"] });
    const reports = replacement("match_reports", records.flatMap(reportRows), { key: ["id", "source"] });
    await sql`with written as (${matches}) ${reports}`.execute(trx);

    const players = playerRows(records.filter((record) => record.lineupsChanged).map((record) => record.snapshot));
    const ifLater = { when: sql`players.last_listed_at <= excluded.last_listed_at` };
    await upsert(
        trx,
        "players",
        players.filter(({ role }) => role),
        ifLater,
    );
    // A line-up that gives no role leaves the known one alone.
    await upsert(
        trx,
        "players",
        players.filter(({ role }) => !role).map(({ role, ...player }) => player),
        ifLater,
    );
}

/** Carries the new ids and names of leagues and teams into their matches, and gives those matches' snapshots. */
export async function relabelMatches(trx, { leagueIds, teamIds }, now) {
    if (leagueIds.length + teamIds.length === 0) return [];
    const { rows } = await sql`
        update matches set version = default, updated_at = ${now}, snapshot = snapshot || jsonb_build_object(
            'league', jsonb_strip_nulls(jsonb_build_object('id', league.id, 'name', league.name, 'country', league.country)),
            'home', jsonb_build_object('id', home.id, 'name', home.name),
            'away', jsonb_build_object('id', away.id, 'name', away.name))
        from leagues league, teams home, teams away
        where league.id = league_id and home.id = home_id and away.id = away_id
            and (league_id = any(${leagueIds}) or home_id = any(${teamIds}) or away_id = any(${teamIds}))
        returning snapshot`.execute(trx);
    return rows.map((row) => row.snapshot);
}
