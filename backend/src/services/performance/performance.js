import { reportsOf } from "@novanta/rules/performance/report.js";
import { findEntries } from "./filter.js";

/** The owner's Performance over the Rome days `from` to `to`, either of which may be absent. */
export async function performanceOf(ctx, ownerId, { from, to }) {
    const entries = await findEntries(ctx, ownerId, { from, to });
    const leagues = new Map();
    for (const entry of entries) for (const league of entry.leagues) leagues.set(league.id, league);

    function named(row) {
        const { name, country } = leagues.get(row.key);
        return { ...row, name, country };
    }
    return { currencies: reportsOf(entries).map((report) => ({ ...report, byLeague: report.byLeague.map(named) })) };
}
