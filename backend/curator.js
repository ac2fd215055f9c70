import { tidyEmail } from "@novanta/rules/account.js";
import { runDatabaseCommand } from "./src/command.js";
import { listCurators, setRole } from "./src/services/community/curators.js";

const ROLE_AFTER = new Map([
    ["grant", "curator"],
    ["remove", "user"],
]);

await runDatabaseCommand(async (ctx) => {
    const [action, ...addresses] = process.argv.slice(2);
    if (ROLE_AFTER.has(action) && addresses.length === 1) {
        await setRole(ctx, tidyEmail(addresses[0]), ROLE_AFTER.get(action));
    } else if (action !== "list") {
        throw new Error("Use: npm run curator -- grant EMAIL | remove EMAIL | list");
    }
    console.log(`Curators: ${(await listCurators(ctx)).join(", ") || "none"}`);
});
