import { buildApp } from "./src/app.js";
import { runCommand } from "./src/command.js";
import { readConfig } from "./src/config.js";

await runCommand(async () => {
    const config = readConfig(process.env);
    const app = await buildApp({ config });
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
    await app.listen({ host: config.HOST, port: config.PORT }).catch((error) => {
        throw new Error(`HOST and PORT: cannot listen on ${config.HOST}:${config.PORT} (${error.code})`);
    });
});
