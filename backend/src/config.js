import { readdirSync } from "node:fs";
import { z } from "zod";

const folder = new URL("./settings/", import.meta.url);
const subjects = await Promise.all(readdirSync(folder).map((file) => import(new URL(file, folder).href)));
const settings = z.object(Object.assign({}, ...subjects.map((subject) => subject.default)));

/** Reads every setting, or those named in `only`, and throws an error that names each one that is missing or wrong. */
export function readConfig(env, only) {
    const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ""));
    const result = (only ? settings.pick(only) : settings).safeParse(given);
    if (result.success) return result.data;

    const faults = result.error.issues.map(({ path: [name], message }) =>
        given[name] === undefined ? `${name} is missing` : `${name} is wrong: ${message}`,
    );
    throw new Error(faults.join("\n"));
}
