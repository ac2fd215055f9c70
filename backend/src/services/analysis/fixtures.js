import { addDays, romeDay } from "@novanta/rules/days.js";
import { sql } from "kysely";
import { matchesByIds } from "../matches/matches.js";
import { measure, rounded } from "../stats/figures.js";
import { leagueRef, readArchive } from "../stats/names.js";
import { signalsOf } from "../stats/signals.js";
import { formsBefore, sidesBefore } from "./comparison.js";
import { isOpen, lockedAmong } from "./entitlements.js";
import { ownLeagueIds } from "./lookups.js";
import { pageAt } from "./offsets.js";

const MIN_FILTER_SAMPLE = 3;

/** Just enough of each match of some days to choose among them: those to come, in play, then finished. */
function fixturesOn(db, firstDay, days) {
    return db
        .selectFrom("matches")
        .select([
            "id",
            "leagueId",
            "season",
            "homeId",
            "awayId",
            "kickoff",
            sql`summary ->> 'refereeId'`.as("refereeId"),
        ])
        .where("day", ">=", firstDay)
        .where("day", "<=", addDays(firstDay, days - 1))
        .where("status", "not in", ["postponed", "abandoned"])
        .orderBy(sql`case status when 'scheduled' then 0 when 'ft' then 2 else 1 end`)
        .orderBy("kickoff")
        .orderBy("id")
        .execute();
}

const inLeagues = (fixtures, ids) =>
    ids.length > 0 ? fixtures.filter(({ leagueId }) => ids.includes(leagueId)) : fixtures;

async function withMatches(ctx, rows) {
    const ids = rows.map(({ fixture }) => fixture.id);
    const matches = new Map((await matchesByIds(ctx, ids)).map((match) => [match.id, match]));
    return rows.map(({ fixture, ...row }) => ({ match: matches.get(fixture.id), ...row }));
}

function leaguesOf(names, fixtures) {
    const counts = new Map();
    for (const { leagueId } of fixtures) counts.set(leagueId, (counts.get(leagueId) ?? 0) + 1);
    return [...counts]
        .map(([id, matches]) => ({ ...leagueRef(names, id), matches }))
        .sort((first, second) => first.name.localeCompare(second.name));
}

/** A day's fixtures, each with both teams' form and, for Premium, its strongest signal. */
export async function fixturesOfDay(ctx, user, { date = romeDay(ctx.clock.now()), league, ...paging }) {
    const fixtures = await fixturesOn(ctx.db, date, 1);
    const { archive, names } = await readArchive(ctx);
    const chosen = inLeagues(fixtures, await ownLeagueIds(ctx, league));
    const { items, next } = pageAt(chosen, paging);

    const rows = items.map((fixture) => {
        const form = formsBefore(archive, fixture);
        const signal = isOpen("signals", user) ? signalsOf(archive, fixture)[0] : null;
        return { fixture, form, hasAnalysis: Boolean(form.home || form.away), signal: signal ?? null };
    });
    return {
        date,
        count: chosen.length,
        leagues: leaguesOf(names, fixtures),
        items: await withMatches(ctx, rows),
        next,
        locked: lockedAmong(["signals"], user),
    };
}

/** The numbers by which a fixture reaches every threshold, or null if it misses one or has too few matches to tell. */
function numbersThatMatch(archive, fixture, thresholds) {
    const sides = sidesBefore(archive, fixture);
    const numbers = [];
    for (const [metric, threshold] of Object.entries(thresholds)) {
        const [home, away] = sides.map(({ games }) => measure(games, metric));
        if (![home, away].every((figure) => figure?.sample >= MIN_FILTER_SAMPLE)) return null;
        const value = rounded((home.value + away.value) / 2);
        if (value < threshold) return null;
        numbers.push({ metric, value, home, away });
    }
    return numbers;
}

export async function filterFixtures(ctx, { date = romeDay(ctx.clock.now()), days, league, thresholds }, paging) {
    const fixtures = await fixturesOn(ctx.db, date, days);
    const { archive, names } = await readArchive(ctx);
    const considered = inLeagues(fixtures, await ownLeagueIds(ctx, league));
    const passing = considered
        .map((fixture) => ({ fixture, numbers: numbersThatMatch(archive, fixture, thresholds) }))
        .filter(({ numbers }) => numbers);
    const { items, next } = pageAt(passing, paging);
    return {
        date,
        count: passing.length,
        considered: considered.length,
        leagues: leaguesOf(names, fixtures),
        items: await withMatches(ctx, items),
        next,
    };
}
