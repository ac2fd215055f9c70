// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL server.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPostgres } from "./database/postgres.js";

const [command, ...args] = process.argv.slice(2);
const server = await startPostgres({ fsync: "off", max_connections: 300 });
try {
    const child = spawn(command, args, { stdio: "inherit", env: { ...process.env, TEST_DATABASE_URL: server.url } });
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => child.kill(signal));
    const [code] = await once(child, "exit");
    process.exitCode = code ?? 1;
} finally {
    await server.remove();
}
