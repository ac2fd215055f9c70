// PostgreSQL stamps each row with the transaction that wrote it (xmin). That shows what has changed since an earlier
// read, on whichever instance, and settlement writes nothing extra for it.
import { sql } from "kysely";

function changedSince(ownerId, horizon) {
    const isNewer = (table) => sql`age(${sql.ref(`${table}.xmin`)}) <= age(${horizon}::text::xid)`;
    // A leg can settle after its slip has closed. That leaves the slip's row alone, but not its match's.
    return sql`slips.id = any(array(
        select id from slips where owner_id = ${ownerId} and ${isNewer("slips")}
        union
        select slip_id from selections where owner_id = ${ownerId}
            and match_id = any(array(select match_id from settlements where ${isNewer("settlements")}))
    ))`;
}

/**
 * The owner's settled slips that may have changed since the read that gave `horizon`, or all of them without one.
 * Also gives the next `horizon`, and the `count` of all their settled slips.
 */
export async function readChanges({ db }, ownerId, horizon) {
    const owned = sql`slips.owner_id = ${ownerId} and selections.owner_id = ${ownerId}`;
    const { rows } = await sql`
        select pg_snapshot_xmin(pg_current_snapshot())::xid::text as horizon,
            (select count(*) from slips where owner_id = ${ownerId} and status <> 'open') as count,
            coalesce(json_agg(slip), '[]') as slips
        from (
            select slips.id, number, type, slips.status, currency, stake, free_bet as "freeBet",
                total_odds as "totalOdds", return_amount as "returnAmount", settled_at as "settledAt",
                json_agg(json_build_array(
                    market, pick, line, odds, "group", group_odds, coalesce(manual_result, result), league_id,
                    league_name, concat_ws(' ', home.name, away.name, event_name, players.name, player_name)
                ) order by position) as selections
            from slips
            join selections on slip_id = slips.id
            left join outcomes on outcomes.id = outcome_id
            left join matches on matches.id = selections.match_id
            left join teams as home on home.id = home_id
            left join teams as away on away.id = away_id
            left join players on players.id = player_id
            where slips.status <> 'open' and ${horizon ? changedSince(ownerId, horizon) : owned}
            group by slips.id
        ) as slip`.execute(db);
    const [changes] = rows;
    for (const slip of changes.slips) slip.selections = slip.selections.map(toSelection);
    return changes;
}

function toSelection([market, pick, line, odds, group, groupOdds, result, leagueId, leagueName, names]) {
    return { market, pick, line, odds, group, groupOdds, result, leagueId, leagueName, names };
}

export async function settledIds({ db }, ownerId) {
    const { rows } = await sql`select id from slips where owner_id = ${ownerId} and status <> 'open'`.execute(db);
    return new Set(rows.map(({ id }) => id));
}
