/**
 * Recurring work. A job is an idempotent sweep over the tables, so it needs no queue of its own:
 * whatever a crash left undone is found by the next run, on any instance.
 */
export function createJobs(log) {
    const jobs = new Map();
    let stopped = false;

    /** Runs a job now, after any run of it that is under way. */
    function run(name) {
        const job = jobs.get(name);
        const result = job.lastRun.then(job.task);
        job.lastRun = result.catch((error) => log.error({ err: error, job: name }, "a job failed"));
        return result;
    }

    async function repeat(name) {
        const job = jobs.get(name);
        run(name);
        await job.lastRun;
        if (!stopped) job.timer = setTimeout(repeat, job.everyMs, name);
    }

    return {
        run,

        every(name, everyMs, task) {
            jobs.set(name, { everyMs, task: () => task(), lastRun: Promise.resolve() });
        },

        start() {
            for (const name of jobs.keys()) repeat(name);
        },

        async stop() {
            stopped = true;
            for (const job of jobs.values()) clearTimeout(job.timer);
            await Promise.all([...jobs.values()].map((job) => job.lastRun));
        },
    };
}
