import { Gauge, Histogram, Registry } from "prom-client";
import { statusOf } from "./services/matches/status.js";
import { unsettledMatches } from "./services/settlement/ledger.js";

const BUCKETS_IN_SECONDS = [0.005, 0.025, 0.1, 0.25, 0.5, 1, 2, 5, 15, 60];

/** One instance's metrics. Gauges are read when they are scraped. */
export function createMetrics(ctx) {
    const registry = new Registry();
    const named = (name, help) => ({ name: `novanta_${name}`, help, registers: [registry] });
    const histogram = (name, help, labelNames = []) =>
        new Histogram({ ...named(name, help), labelNames, buckets: BUCKETS_IN_SECONDS });
    const secondsSince = (instant) => (ctx.clock.now() - instant) / 1000;

    // A gauge that cannot be read is left out, so that the others still show while the database is down.
    function gauge(name, help, read) {
        async function collect() {
            const value = await read().catch(() => null);
            if (value === null) this.remove();
            else this.set(value);
        }
        return new Gauge({ ...named(name, help), collect });
    }

    gauge("feed_age_seconds", "Time since match data last changed", async () => {
        const { updatedAt } = (await statusOf(ctx)).feed;
        return updatedAt && secondsSince(updatedAt);
    });
    gauge("feed_silent", "1 when news of a match is due and none has come", async () =>
        Number((await statusOf(ctx)).feed.silent),
    );
    gauge(
        "unsettled_matches",
        "Matches that await settlement",
        async () => (await unsettledMatches(ctx).execute()).length,
    );
    gauge("scan_queue_images", "Images being read or waiting", async () => ctx.scanPool.queueLength());
    gauge("sockets", "Connected sockets", async () => ctx.live.io.of("/").sockets.size);

    const settlement = histogram("settlement_delay_seconds", "Time from storing a snapshot to settling its slips");
    const requests = histogram("request_duration_seconds", "Time to answer a request", ["method", "route", "status"]);

    return {
        registry,
        noteSettled: (storedAt) => settlement.observe(secondsSince(storedAt)),
        noteAnswer: (labels, ms) => requests.observe(labels, ms / 1000),
    };
}
