const GRACE_MS = 25_000;
const IDLE_CHECK_MS = 100;

/** On SIGINT or SIGTERM, requests under way finish and the process ends by itself, or fails once its grace is over. */
export function closeOnSignals(app) {
    let closing;

    function giveUp() {
        app.log.error("stopped with work still under way");
        process.exit(1);
    }

    async function close(signal) {
        app.log.info({ signal }, "stopping");
        setTimeout(giveUp, GRACE_MS).unref();
        // A connection that is busy now would be kept alive after its answer, and hold the server open.
        setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
        await app.close();
        app.log.info("stopped");
    }

    // Under npm, Ctrl-C arrives twice: from the terminal, and passed on.
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (closing ??= close(signal)));
}
