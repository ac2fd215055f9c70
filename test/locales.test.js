import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { describe, expect, test } from "vitest";

const APP = fileURLToPath(new URL("../mobile", import.meta.url));
const SOURCE_FOLDERS = ["components", "context", "hooks", "navigation", "screens", "utils"];
const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

const read = (...parts) => readFileSync(path.join(APP, ...parts), "utf8");

function flatten(tree, prefix = "") {
    return Object.entries(tree).flatMap(([key, value]) =>
        typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
    );
}

const textsOf = (file) => new Map(flatten(JSON.parse(read("assets", file))));
const blanksOf = (text) => [...new Set(text.match(/(?<={{\s*)\w+/g))].filter((name) => name !== "count").sort();

const namespaces = readdirSync(path.join(APP, "assets/locales/en"))
    .filter((file) => file.endsWith(".json"))
    .map((file) => path.basename(file, ".json"));
const keysByNamespace = new Map(namespaces.map((name) => [name, [...textsOf(`locales/en/${name}.json`).keys()]]));

describe.each([...namespaces.map((name) => `locales/*/${name}.json`), "native/*.json"])("%s", (pattern) => {
    const [english, italian] = ["en", "it"].map((language) => textsOf(pattern.replace("*", language)));

    test("has every text in both languages, with the same blanks", () => {
        const blanks = (texts) => Object.fromEntries([...texts].map(([key, text]) => [key, blanksOf(text)]));
        expect(blanks(italian)).toEqual(blanks(english));
        expect([...english, ...italian].filter(([, text]) => !text.trim())).toEqual([]);
    });

    test("has a singular and a plural of every counted text", () => {
        const counted = [...english.keys()].filter((key) => /_(one|other)$/.test(key));
        const needed = counted.flatMap((key) => ["_one", "_other"].map((form) => key.replace(PLURAL_SUFFIX, form)));
        expect(needed.filter((key) => !english.has(key))).toEqual([]);
    });
});

/** The keys that a file asks for and its namespaces lack. Of a key with a variable part, only the start is checked. */
function undefinedKeys(source) {
    const hooks = [...source.matchAll(/useTranslation\((.*?)\)/g)];
    const own = hooks.flatMap(([, names]) => names.match(/\w+/g) ?? []);
    // A file that is handed `t` may be given any namespace.
    const reachable = hooks.length > 0 && !/\bns:/.test(source) ? [...own, "common"] : namespaces;

    return [...source.matchAll(/\bt\(\s*["`](?:(\w+):)?([\w.-]+)(\$?)/g)]
        .filter(([, namespace, key, variable]) => {
            const fits = (known) =>
                known === key || (known.startsWith(key) && (variable || /[._]/.test(known[key.length])));
            return !(namespace ? [namespace, "common"] : reachable).some((name) =>
                keysByNamespace.get(name)?.some(fits),
            );
        })
        .map(([, , key]) => key);
}

test("a key that no namespace of the file defines is found", () => {
    const source = 'useTranslation("live"); t("matches"); t("actions.back"); t("actions.bak"); t(`nothing.${x}`)';
    expect(undefinedKeys(source)).toEqual(["actions.bak", "nothing."]);
});

test("every key that the app asks for is defined", () => {
    const files = SOURCE_FOLDERS.flatMap((folder) =>
        readdirSync(path.join(APP, folder), { recursive: true }).map((file) => path.join(folder, file)),
    );
    const sources = files.filter((file) => /\.jsx?$/.test(file));
    expect(sources.flatMap((file) => undefinedKeys(read(file)).map((key) => `${file}: ${key}`))).toEqual([]);
});

test("a refusal is worded in one namespace only", () => {
    const reasons = [...keysByNamespace.values()].flat().filter((key) => key.startsWith("reasons."));
    expect(reasons.filter((key, index) => reasons.indexOf(key) !== index)).toEqual([]);
});
