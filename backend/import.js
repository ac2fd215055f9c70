import { resolve } from "node:path";
import { runDatabaseCommand } from "./src/command.js";
import { importPath } from "./src/services/import/import.js";

const FAULTS_SHOWN = 50;

await runDatabaseCommand(async (ctx) => {
    const paths = process.argv.slice(2);
    if (paths.length === 0) throw new Error("Name a file or a folder: npm run import -- PATH");

    let leftOut = 0;
    for (const path of paths) {
        // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
        const { matches, changed, faults } = await importPath(
            ctx,
            resolve(process.env.INIT_CWD ?? "", path),
            console.log,
        );
        console.log(`${path}: ${matches} matches read, ${changed} new or changed.`);
        for (const fault of faults.slice(0, FAULTS_SHOWN)) console.error(fault);
        leftOut += faults.length;
    }
    if (leftOut > 0) throw new Error(`Rows or files left out: ${leftOut}. Correct them and import again.`);
});
