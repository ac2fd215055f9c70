import { COMPARED_METRICS, TEAM_METRICS } from "@novanta/rules/stats/team-metrics.js";
import { Refusal } from "../../refusal.js";
import { headToHead } from "../stats/head-to-head.js";
import { readArchive } from "../stats/names.js";
import { signalsOf } from "../stats/signals.js";
import { isUnlocked, unlockMatch, usageOf } from "../usage/usage.js";
import { describeSide, hasAnalysis, sidesBefore } from "./comparison.js";
import { isOpen, lockedAmong, openMetrics } from "./entitlements.js";
import { playerSignalsOf } from "./player-signals.js";
import { readingOf } from "./reading.js";
import { requireMatch, snapshotOf } from "./lookups.js";

function comparisonOf(home, away) {
    return COMPARED_METRICS.map((metric) => ({
        metric,
        home: home.figures[metric] ?? null,
        away: away.figures[metric] ?? null,
        selection: TEAM_METRICS[metric].selection,
    })).filter((row) => row.home || row.away);
}

async function playerSignals(ctx, names, match, sides) {
    const { lineups } = await snapshotOf(ctx, match.id);
    return (await Promise.all(sides.map((side) => playerSignalsOf(ctx.db, names, side, lineups?.[side.venue])))).flat();
}

/** All that this account's plan shows of a Match, from the matches before it. */
async function analyseMatch(ctx, match, user) {
    const { archive, names } = await readArchive(ctx);
    const sides = sidesBefore(archive, match);
    const [home, away] = sides.map((side) => describeSide(names, side, openMetrics(user)));
    const meetings = await headToHead(ctx, match.homeId, match.awayId, { before: sides[0].before });
    return {
        matchId: match.id,
        available: hasAnalysis(archive, match),
        reading: readingOf(home, away, meetings),
        home,
        away,
        comparison: comparisonOf(home, away),
        headToHead: meetings,
        signals: isOpen("signals", user) ? signalsOf(archive, match) : null,
        playerSignals: isOpen("playerSignals", user) ? await playerSignals(ctx, names, match, sides) : null,
        locked: lockedAmong(["cornersAndCards", "signals", "playerSignals"], user),
    };
}

/** Spends one of the day's free matches, unless there is nothing to show. Gives the day's usage. */
export async function unlockAnalysis(ctx, user, matchId) {
    const match = await requireMatch(ctx, matchId);
    return hasAnalysis(await ctx.stats.current(), match) ? unlockMatch(ctx, user, match.id) : usageOf(ctx, user);
}

export async function readAnalysis(ctx, user, matchId) {
    const match = await requireMatch(ctx, matchId);
    const { matches, resetsAt } = await usageOf(ctx, user);
    const unlocks = { ...matches, resetsAt };
    if (hasAnalysis(await ctx.stats.current(), match) && !(await isUnlocked(ctx, user, match.id))) {
        throw new Refusal(403, "locked", "Unlock this match to read its analysis.", unlocks);
    }
    return { ...(await analyseMatch(ctx, match, user)), unlocks };
}
