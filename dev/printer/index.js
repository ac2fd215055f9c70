// Writes labelled images: node dev/printer/index.js practice|held-out COUNT DIRECTORY
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { SETS, SET_FIXTURES, printFromSet } from "./sets.js";

const [set, count, folder] = process.argv.slice(2);
if (!SETS[set] || !(count > 0) || !folder) {
    console.error(`Give a set (${Object.keys(SETS).join(" or ")}), a count and a folder.`);
    process.exit(2);
}

const writeJson = (name, value) => writeFile(join(folder, `${name}.json`), JSON.stringify(value, null, 1));

await mkdir(folder, { recursive: true });
await writeJson("fixtures", { matches: SET_FIXTURES.map(({ snapshot }) => snapshot) });
for (let index = 0; index < count; index++) {
    const name = `${set}-${String(index).padStart(3, "0")}`;
    const { image, label } = await printFromSet(set, index);
    await writeFile(join(folder, `${name}.jpg`), image);
    await writeJson(name, { ...label, image: `${name}.jpg` });
}
