import { ESLint } from "eslint";
import { expect, test } from "vitest";

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId.startsWith("no-restricted-") });

async function isRefused(code, filePath) {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    return messages.some(({ message }) => message.includes("Hermes"));
}

test.each([
    "list.toSorted()",
    "Object.groupBy(list, String)",
    "map.values().map(String)",
    "set.union(other)",
    "new Intl.ListFormat()",
    "crypto.randomUUID()",
    "/[a-z]/v",
])("%s is refused only in code that runs on phones", { timeout: 60_000 }, async (code) => {
    expect(await isRefused(code, "mobile/utils/sample.js")).toBe(true);
    expect(await isRefused(code, "rules/src/sample.js")).toBe(true);
    expect(await isRefused(code, "backend/src/sample.js")).toBe(false);
});

test.each(["Object.values(table).map(String)", "[...map.values()].sort()", "new Intl.NumberFormat()", "z.union([])"])(
    "%s is allowed on phones",
    async (code) => expect(await isRefused(code, "mobile/utils/sample.js")).toBe(false),
);
