import { buildApp } from "./src/app.js";
import { runCommand } from "./src/command.js";
import { readConfig } from "./src/config.js";
import { closeOnSignals } from "./src/http/shutdown.js";

await runCommand(async () => {
    const config = readConfig(process.env);
    const app = await buildApp({ config });
    closeOnSignals(app);
    await app.listen({ host: config.HOST, port: config.PORT }).catch((error) => {
        if (!error.syscall) throw error;
        throw new Error(`HOST and PORT: cannot listen on ${config.HOST}:${config.PORT} (${error.code})`);
    });
});
