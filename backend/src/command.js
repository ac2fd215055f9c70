import { pino } from "pino";
import { readConfig } from "./config.js";
import { openContext } from "./context.js";

/** Runs a command's main function. A failure is one plain message and exit code 1. */
export async function runCommand(main) {
    try {
        await main();
    } catch (error) {
        console.error(error.message);
        process.exit(1);
    }
}

/** Runs an operator's command, which needs the database and no other setting. */
export function runDatabaseCommand(main) {
    return runCommand(async () => {
        const config = readConfig(process.env, { DATABASE_URL: true, DATABASE_POOL_SIZE: true });
        const ctx = await openContext({ config, log: pino({ level: "warn" }) });
        try {
            await main(ctx);
        } finally {
            await ctx.close();
        }
    });
}
