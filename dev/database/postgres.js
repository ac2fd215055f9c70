import { execFile, execFileSync } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import getPort from "get-port";

const outputOf = (command, ...args) => execFileSync(command, args, { encoding: "utf8" }).trim();

export const postgresProgram = (name) => join(outputOf("pg_config", "--bindir"), name);

/** PostgreSQL refuses to run as root. */
function serverAccount() {
    if (process.getuid?.() !== 0) return null;
    return { uid: Number(outputOf("id", "-u", "postgres")), gid: Number(outputOf("id", "-g", "postgres")) };
}

/** Starts a throwaway PostgreSQL server on loopback, from the installation that `pg_config` names. */
export async function startPostgres(settings = {}) {
    const folder = await mkdtemp(join(tmpdir(), "novanta-postgres-"));
    const account = serverAccount();
    if (account) await chown(folder, account.uid, account.gid);
    const run = (name, ...args) => promisify(execFile)(postgresProgram(name), args, { cwd: folder, ...account });

    const port = await getPort({ host: "127.0.0.1" });
    const options = Object.entries({
        port,
        listen_addresses: "127.0.0.1",
        unix_socket_directories: folder,
        ...settings,
    })
        .map(([name, value]) => `-c ${name}=${value}`)
        .join(" ");
    const start = () => run("pg_ctl", "start", "--wait", "-D", folder, "-l", join(folder, "log"), "-o", options);
    const stop = (mode = "fast") => run("pg_ctl", "stop", "--wait", "-D", folder, "-m", mode);

    await run("initdb", "-D", folder, "-U", "novanta", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync");
    await start();
    return {
        url: `postgres://novanta@127.0.0.1:${port}/postgres`,
        start,
        stop,
        async remove() {
            await stop("immediate");
            await rm(folder, { recursive: true });
        },
    };
}
