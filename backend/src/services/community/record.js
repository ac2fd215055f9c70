import { structureOf } from "@novanta/rules/slips/legs.js";
import { statusOf } from "@novanta/rules/slips/status.js";
import { sql } from "kysely";
import { verdictsOn } from "./bets.js";

const RECENT_RESULTS = 10;

function median(values) {
    const sorted = values.toSorted((first, second) => first - second);
    const middle = (sorted.length - 1) / 2;
    return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** The record of the posts with these column values: each bet as it stood at kick-off, in the feed or not. */
export async function recordOf(ctx, columns) {
    const rows = await ctx.db
        .selectFrom("posts")
        .select(sql`coalesce(bet_at_kickoff, bet)`.as("bet"))
        .select(sql`listed and bet_at_kickoff is null`.as("shown"))
        .where((eb) => eb.and({ ...columns, inRecord: true }))
        .orderBy("number")
        .execute();
    const verdicts = await verdictsOn(
        ctx,
        rows.map(({ bet }) => bet),
    );
    const bets = rows.map(({ bet, shown }) => {
        // In place: an author may have thousands.
        for (const selection of bet.selections) selection.result = verdicts.get(selection.outcomeId).result;
        return { status: statusOf(structureOf(bet)), totalOdds: bet.totalOdds, shown };
    });
    const withStatus = (...statuses) => bets.filter(({ status }) => statuses.includes(status));
    const settled = withStatus("won", "lost", "partial");
    const won = withStatus("won").length;
    return {
        settled: settled.length,
        won,
        hitRate: settled.length > 0 ? (100 * won) / settled.length : null,
        medianOdds: settled.length > 0 ? median(settled.map(({ totalOdds }) => totalOdds)) : null,
        notShown: settled.filter(({ shown }) => !shown).length,
        recent: settled.slice(-RECENT_RESULTS).map(({ status }) => status),
    };
}
