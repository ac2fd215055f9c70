import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** A JSON value kept across restarts. With no folder, nothing is kept. */
export function stateFile(folder, name) {
    const path = folder && join(folder, `${name}.json`);
    return {
        read: async () => (path && existsSync(path) ? JSON.parse(await readFile(path, "utf8")) : null),

        async write(value) {
            if (!path) return;
            await mkdir(folder, { recursive: true });
            await writeFile(`${path}.new`, JSON.stringify(value));
            await rename(`${path}.new`, path);
        },
    };
}
