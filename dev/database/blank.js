import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { PGlite } from "@electric-sql/pglite";

// Under node_modules, so that installing another PGlite discards it.
const folder = new URL("../../node_modules/.cache/novanta/", import.meta.url);
const file = new URL("blank-database.tar", folder);

async function createBlank() {
    const database = await PGlite.create();
    const unfinished = new URL(randomUUID(), folder);
    await mkdir(folder, { recursive: true });
    await writeFile(unfinished, (await database.dumpDataDir("none")).stream());
    await rename(unfinished, file);
    await database.close();
}

/** The files of an empty database. Loading them is several times quicker than making them for each test. */
export async function blankDatabase() {
    if (!existsSync(file)) await createBlank();
    return new Blob([await readFile(file)]);
}
