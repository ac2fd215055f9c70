import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { parseDecimal } from "@novanta/rules/money/numbers.js";

const MAX_SPEED = 1000;
const OPTIONS = { season: { type: "string" }, speed: { type: "string", default: "1" }, memory: { type: "boolean" } };

/** Each season has a folder of its own, so that sample and real matches never share a database. */
function dataFolderOf(seasonFolder) {
    const name = seasonFolder ? `replay-${hash("sha256", seasonFolder).slice(0, 8)}` : "sample";
    return fileURLToPath(new URL(`../.data/${name}`, import.meta.url));
}

/** Reads the flags of `npm start`. Paths are taken from `cwd`, where the user typed the command. */
export function readStartOptions(args, cwd) {
    const { values } = parseArgs({ args, options: OPTIONS });

    const speed = parseDecimal(values.speed);
    if (!(speed > 0 && speed <= MAX_SPEED)) throw new Error(`--speed takes a number above 0, up to ${MAX_SPEED}.`);

    const seasonFolder = values.season && resolve(cwd, values.season);
    if (seasonFolder && !existsSync(seasonFolder)) throw new Error(`--season: there is nothing at ${seasonFolder}.`);

    return { speed, seasonFolder, dataFolder: values.memory ? undefined : dataFolderOf(seasonFolder) };
}
