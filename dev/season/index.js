import { storeSnapshots } from "@novanta/backend/services/feed/store.js";
import { Mutex } from "async-mutex";
import { openSeasonClock } from "./clock.js";
import { replaySeason } from "./replay.js";
import { sampleSeason } from "./sample/season.js";
import { stateFile } from "./state.js";
import { stageOf, unfold } from "./unfold.js";

const TICK_MS = 500;
const BATCH_SIZE = 100;

/** What an earlier run stored, by match. */
async function loadProgress(db, source) {
    const rows = await db
        .selectFrom("matchReports as report")
        .innerJoin("matches", "matches.id", "report.matchId")
        .select(["report.id", "report.seq", "status", "kickoff"])
        .where("source", "=", source)
        .execute();
    const progressOf = ({ seq, status, kickoff }) => ({
        seq,
        status,
        kickoff: kickoff.getTime(),
        stage: status === "scheduled" ? "listed" : null,
    });
    return new Map(rows.map((row) => [row.id, progressOf(row)]));
}

/** The fixtures that have moved on since they were last stored. */
function dueFixtures(season, clock, progress, now) {
    const time = clock.timeAt(now);
    const unfinishedIds = [...progress].filter(([, { status }]) => status !== "ft").map(([id]) => id);
    return season.fixtures({ time, origin: clock.origin, unfinishedIds }).flatMap((fixture) => {
        const last = progress.get(fixture.billing.id);
        if (last?.status === "ft") return [];
        const stage = stageOf((time - fixture.startsAt) / 60_000);
        const kickoff = clock.instantOf(fixture.startsAt).getTime();
        return last?.stage === stage && last.kickoff === kickoff
            ? []
            : [{ fixture, stage, kickoff, seq: (last?.seq ?? 0) + 1 }];
    });
}

/**
 * Feeds the backend the sample season or, with a `folder` of Wyscout files, a replay of a real one, following
 * `ctx.clock`. Resolves once every match up to now is stored. After moving a test clock, await `catchUp()`.
 */
export async function playSeason(ctx, { folder, speed = 1, stateFolder, onProgress } = {}) {
    const season = folder ? await replaySeason(folder, { stateFolder, onProgress }) : sampleSeason();
    const { source, openingTime } = season;
    const now = () => ctx.clock.now().getTime();
    const clock = await openSeasonClock(stateFile(stateFolder, `${source}-clock`), { now: now(), openingTime });
    const progress = await loadProgress(ctx.db, source);
    const turns = new Mutex();

    async function store(batch) {
        const snapshots = batch.map(({ fixture, stage, kickoff, seq }) => ({
            ...unfold(fixture, stage),
            seq,
            kickoff: new Date(kickoff).toISOString(),
        }));
        await storeSnapshots(ctx, snapshots, { source });
        for (const [index, { id, status }] of snapshots.entries()) {
            const { stage, kickoff, seq } = batch[index];
            progress.set(id, { status, stage, kickoff, seq });
        }
    }

    async function advance(report) {
        const instant = now();
        const due = dueFixtures(season, clock, progress, instant);
        if (due.length > 0) await clock.save(instant);
        if (due.length > BATCH_SIZE) report?.(`Storing ${due.length} matches`);
        for (let start = 0; start < due.length; start += BATCH_SIZE) await store(due.slice(start, start + BATCH_SIZE));
    }

    // The history is stored at normal speed, or a fast season would be far along before anyone could watch.
    await advance(onProgress);
    clock.setSpeed(now(), speed);
    await advance();

    const catchUp = () => turns.runExclusive(() => advance());
    const tick = () =>
        turns.isLocked() || catchUp().catch((error) => ctx.log.error({ err: error }, "the season could not move on"));
    const timer = setInterval(tick, TICK_MS);

    async function stop() {
        clearInterval(timer);
        await turns.waitForUnlock();
    }

    return { catchUp, stop };
}
