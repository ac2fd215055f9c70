// The `settlements` table: for each match with bets, the version last settled and when it is next due.
import { nextDeadline, nextHistory, termsOf } from "@novanta/rules/match/deadlines.js";
import { matchFacts } from "@novanta/rules/match/facts.js";
import { unseenPenalties } from "@novanta/rules/match/penalties.js";
import { sql } from "kysely";

const withMatches = (db) => db.selectFrom("settlements").innerJoin("matches", "matches.id", "matchId");

/** A query for the ids of matches that have changed, or reached a deadline, since they were last settled. */
export function unsettledMatches({ db, clock }, matchIds) {
    return withMatches(db)
        .select("matchId")
        .where(sql`(settlements.version <> matches.version or due_at <= ${clock.now()})`)
        .$if(Boolean(matchIds), (query) => query.where("matchId", "=", sql`any(${matchIds})`));
}

export const dueMatches = ({ db, clock }) =>
    db.selectFrom("settlements").select("matchId").where("dueAt", "<=", clock.now());

function review(row, now) {
    const match = { ...row, updatedAt: row.updatedAt.getTime(), finishedAt: row.finishedAt?.getTime() ?? null };
    const history = nextHistory(row.history, match);
    const facts = matchFacts(match.snapshot);
    const termsByAttempt = [];

    function termsWithFacts(attempt) {
        const { snapshot, ...terms } = termsOf(attempt, match, history, now);
        return { ...terms, facts: snapshot === match.snapshot ? facts : matchFacts(snapshot) };
    }

    return {
        ...match,
        history,
        dueAt: nextDeadline(match, history, now),
        newPenalties: unseenPenalties(facts.penalties, row.penalties),
        termsFor: (attempt) => (termsByAttempt[attempt] ??= termsWithFacts(attempt)),
    };
}

/**
 * The matches as they stand now, by id. Lock their rows first, in a statement of its own:
 * one that had waited for its lock would still see the snapshots from before the wait.
 */
export async function reviewMatches({ db, clock }, matchIds) {
    const rows = await withMatches(db)
        .select(["id", "matches.version", "settlements.version as settledVersion", "snapshot", "callOffs"])
        .select(["updatedAt", "finishedAt", "history", "penalties"])
        .where("matchId", "=", sql`any(${matchIds})`)
        .execute();
    return new Map(rows.map((row) => [row.id, review(row, clock.now().getTime())]));
}

export async function markSettled({ db }, matches) {
    if (matches.length === 0) return;
    const rows = matches.map(({ id, version, dueAt, history, penalties, newPenalties }) => ({
        id,
        version,
        due: dueAt && new Date(dueAt),
        history,
        penalties: [...penalties, ...newPenalties],
    }));
    await sql`
        update settlements
        set version = given.version, due_at = given.due, history = given.history, penalties = given.penalties
        from json_to_recordset(${JSON.stringify(rows)}::json)
            as given (id text, version bigint, due timestamptz, history jsonb, penalties jsonb)
        where match_id = given.id and match_id = any(${rows.map(({ id }) => id)})`.execute(db);
}
