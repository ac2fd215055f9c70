import { readFileSync, readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { screens, tabs } from "@/navigation/routes";

const IMPORTED_SCREEN = /import (\w+) from "(@\/screens\/[\w-]+)"/g;

/** The screens that a test file imports and goes on to use. Every test file runs under both presets. */
function screensIn(file) {
    const source = readFileSync(join(__dirname, file), "utf8");
    return [...source.matchAll(IMPORTED_SCREEN)]
        .filter(([, name]) => new RegExp(`(render\\w*\\(|\\[)[^()]*\\b${name}\\b`).test(source))
        .map(([, , path]) => require(path).default);
}

const testFiles = readdirSync(__dirname).filter((file) => file.endsWith(".test.jsx") && file !== basename(__filename));
const rendered = new Set(testFiles.flatMap(screensIn));

test("every registered screen is rendered by a test of its own", () => {
    const untested = [...tabs, ...screens].filter(({ getComponent }) => !rendered.has(getComponent()));
    expect(untested.map(({ name }) => name)).toEqual([]);
});
