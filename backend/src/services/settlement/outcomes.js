import { hash } from "node:crypto";
import { currentAttempt } from "@novanta/rules/match/deadlines.js";
import { sql } from "kysely";
import { markSettled, reviewMatches } from "./ledger.js";
import { identityOf, playersById } from "./players.js";
import { revisedVerdict, verdictOn } from "./verdicts.js";

function outcomeOf({ matchId, market, pick, line, playerId, playerName, withSubstitute }, attempt) {
    const player = playerId ? { playerId, withSubstitute } : playerName && { playerName, withSubstitute };
    // Outcomes are shared and outlive their slips, so the words of a market that we cannot settle stay out.
    const bet = market === "other" ? { market } : { market, pick, line, ...player };
    return { matchId, attempt, bet, key: hash("sha256", JSON.stringify([matchId, attempt, bet]), "base64url") };
}

/**
 * Keeps settlement off these matches until the transaction ends, so that it cannot miss a slip being saved.
 * Gives the attempt that each is on.
 */
async function holdMatches({ db }, matchIds) {
    await sql`
        insert into settlements (match_id) select unnest(${matchIds}::text[]) order by 1
        on conflict do nothing`.execute(db);
    await sql`select from settlements where match_id = any(${matchIds}) order by match_id for share`.execute(db);
    const { rows } = await sql`
        select id, call_offs, json_build_object('status', status, 'kickoff', snapshot -> 'kickoff') as snapshot
        from matches where id = any(${matchIds})`.execute(db);
    return new Map(rows.map((match) => [match.id, currentAttempt(match)]));
}

async function idsByKey({ db }, outcomes) {
    const [matchIds, keys] = [outcomes.map(({ matchId }) => matchId), outcomes.map(({ key }) => key)];
    const { rows } = await sql`
        select id, key from unnest(${matchIds}::text[], ${keys}::text[]) as wanted (match_id, key)
        join outcomes using (match_id, key)`.execute(db);
    return new Map(rows.map(({ id, key }) => [key, id]));
}

async function insertOutcomes(ctx, outcomes) {
    const matches = await reviewMatches(ctx, [...new Set(outcomes.map(({ matchId }) => matchId))]);
    const newlyBetOn = [...matches.values()].filter((match) => match.settledVersion === 0);
    await markSettled(ctx, newlyBetOn);
    const players = await playersById(
        ctx,
        outcomes.flatMap(({ bet }) => bet.playerId ?? []),
    );
    const rows = outcomes.map((outcome) => {
        const match = matches.get(outcome.matchId);
        const bet = { ...outcome.bet, ...identityOf(players.get(outcome.bet.playerId), match.snapshot) };
        return { ...outcome, bet, verdict: verdictOn(bet, match.termsFor(outcome.attempt)) };
    });
    await sql`
        insert into outcomes (match_id, key, attempt, bet, verdict, result)
        select *, verdict ->> 'result' from json_to_recordset(${JSON.stringify(rows)}::json)
            as given ("matchId" text, key text, attempt smallint, bet jsonb, verdict json)
        order by 1, 2 on conflict do nothing`.execute(ctx.db);
}

/**
 * Inside a transaction: the id of each selection's outcome, judged as of now, or null where it has no match.
 * `attempts` maps a match to the attempt that the slip was first saved for.
 */
export async function outcomeIdsFor(ctx, selections, attempts = new Map()) {
    const matchIds = [...new Set(selections.flatMap(({ matchId }) => matchId ?? []))];
    const currentAttempts = await holdMatches(ctx, matchIds);
    const attemptOf = ({ matchId }) => attempts.get(matchId) ?? currentAttempts.get(matchId);
    const outcomes = selections.map((each) => each.matchId && outcomeOf(each, attemptOf(each)));

    const known = await idsByKey(ctx, outcomes.filter(Boolean));
    const missing = outcomes.filter((outcome) => outcome && !known.has(outcome.key));
    if (missing.length > 0) {
        await insertOutcomes(ctx, missing);
        for (const [key, id] of await idsByKey(ctx, missing)) known.set(key, id);
    }
    return outcomes.map((outcome) => outcome && known.get(outcome.key));
}

/** Judges the matches' outcomes again. Gives the `changes`, each with whether its result did, and their `run`. */
export async function reviseOutcomes({ db }, matches) {
    const { rows } = await sql`
        select id, match_id as match, attempt, bet, verdict::text, result
        from outcomes where match_id = any(${[...matches.keys()]})`.execute(db);
    const changes = rows.flatMap((outcome) => {
        const verdict = revisedVerdict(outcome, matches.get(outcome.match).termsFor(outcome.attempt));
        if (!verdict || JSON.stringify(verdict) === outcome.verdict) return [];
        return { id: outcome.id, verdict, resultChanged: verdict.result !== outcome.result };
    });
    if (changes.length === 0) return { changes };
    const stored = await sql`
        with latest as (select nextval('settlement_runs') as run), revised as (
            update outcomes set verdict = given.verdict, result = given.verdict ->> 'result', run = latest.run
            from latest, json_to_recordset(${JSON.stringify(changes)}::json) as given (id integer, verdict json)
            where outcomes.id = given.id
        )
        select run from latest`.execute(db);
    return { changes, run: stored.rows[0].run };
}
