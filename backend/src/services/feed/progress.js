import { isDeepStrictEqual } from "node:util";
import { HOUR_MS } from "@novanta/rules/days.js";
import { mergeSnapshots } from "./merge.js";
import { withPastScores } from "./past-scores.js";
import { isListing, trustRank } from "./sources.js";

const MATCH_LENGTH_MS = 2 * HOUR_MS;

const isCalledOff = (snapshot) => snapshot?.status === "postponed" || snapshot?.status === "abandoned";
const asStored = (snapshot) => JSON.parse(JSON.stringify(snapshot));

const reportOf = (record, { id }, source) =>
    record?.reports.find((report) => report.id === id && report.source === source);

/** Whether a source has already sent this snapshot or a later one. A listing has no order, so its rows are compared. */
export function isOutdated(record, snapshot, source) {
    return !isListing(source) && snapshot.seq <= reportOf(record, snapshot, source)?.seq;
}

/** A listing's row corrects the one before it, but takes nothing away. Null when it adds nothing either. */
function revise(earlier, snapshot) {
    const { id, league, home, away } = snapshot;
    const before = { ...earlier, id, league, home, away };
    const after = asStored(mergeSnapshots([snapshot, before]));
    return isDeepStrictEqual(after, asStored(mergeSnapshots([before, before]))) ? null : after;
}

/**
 * Feeds overwrite the kick-off with the new date, so the one that was called off is taken from before the news.
 * An earlier time cannot be a new date: it corrects the old one.
 */
function callOffsAfter({ snapshot: before, callOffs }, after, now) {
    if (!isCalledOff(after)) return callOffs;
    const { kickoff } = before ?? after;
    const isKnown = isCalledOff(before) || callOffs.at(-1)?.kickoff === kickoff;
    const all = isKnown ? callOffs : [...callOffs, { kickoff, at: now.toISOString() }];
    const isCorrection = after.kickoff < all.at(-1).kickoff && after.kickoff > (all.at(-2)?.kickoff ?? "");
    return isCorrection ? all.with(-1, { ...all.at(-1), kickoff: after.kickoff }) : all;
}

function finishedAtAfter({ snapshot: before, finishedAt }, after, now) {
    if (after.status !== "ft") return null;
    if (before) return finishedAt ?? now;
    return new Date(Math.min(now, Date.parse(after.kickoff) + MATCH_LENGTH_MS));
}

/** Brings a record up to date with a source's snapshot. False when the snapshot is no news. */
export function applySnapshot(record, snapshot, source, now) {
    if (isOutdated(record, snapshot, source)) return false;
    const earlier = reportOf(record, snapshot, source);
    const follow = isListing(source) ? revise : withPastScores;
    const reported = earlier ? follow(earlier.snapshot, snapshot) : snapshot;
    if (!reported) return false;

    const report = { id: snapshot.id, source, seq: snapshot.seq, snapshot: reported };
    const reports = [report, ...record.reports.filter((other) => other !== earlier)];
    reports.sort((one, other) => trustRank(one.source) - trustRank(other.source));
    const { league, home, away } = snapshot;
    const merged = { ...mergeSnapshots(reports.map((each) => each.snapshot)), id: record.id, home, away };
    merged.league = reports[0] === report ? league : record.snapshot.league;

    Object.assign(record, {
        reports,
        callOffs: callOffsAfter(record, merged, now),
        finishedAt: finishedAtAfter(record, merged, now),
        lineupsChanged:
            record.lineupsChanged ||
            !isDeepStrictEqual(record.snapshot?.lineups ?? null, asStored(merged.lineups ?? null)),
        snapshot: merged,
    });
    return true;
}
