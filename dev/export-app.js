import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";

const APP = new URL("../mobile/", import.meta.url);

/** Runs `expo export` offline, for production, in the environment given. */
export async function exportApp(options, environment) {
    const expo = createRequire(APP).resolve("expo/bin/cli");
    const env = { ...environment, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
    await promisify(execFile)(process.execPath, [expo, "export", ...options], { cwd: APP, env }).catch(
        ({ stdout, stderr }) => {
            throw new Error(`The app's build failed.\n${stdout}${stderr}`);
        },
    );
}
