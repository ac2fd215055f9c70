import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const tooling = {
    regex: "(^@novanta/|\\.\\./)(dev|adapters|bench)(/|$)",
    message: "Product source imports nothing from dev/, adapters/ or bench/.",
};
const backend = { regex: "(^@novanta/|\\.\\./)backend/", message: "Only rules/ is shared with the backend." };
const nodeModules = { regex: "^node:", message: "This code also runs on phones." };
const forbid = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

// Node and browsers have these, so no test would fail. Hermes, which runs the app on phones, cannot be relied on to.
const message = "Hermes may lack this, and the app would crash on a phone.";
const notOnHermes = {
    "no-restricted-properties": [
        "error",
        ...[
            "toSorted",
            "groupBy",
            "fromAsync",
            "withResolvers",
            "formatToParts",
            "formatRange",
            "toWellFormed",
            "isWellFormed",
        ].map((property) => ({ property, message })),
        { object: "Promise", property: "try", message },
        { object: "RegExp", property: "escape", message },
        { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"], message },
    ],
    "no-restricted-globals": [
        "error",
        ...["Iterator", "FinalizationRegistry", "Buffer", "crypto"].map((name) => ({ name, message })),
    ],
    "no-restricted-syntax": [
        "error",
        ...[
            "CallExpression[callee.object.name!='z'][callee.property.name=/^(union|intersection|(symmetricD|d)ifference|is(Sub|Super)setOf|isDisjointFrom)$/]",
            "MemberExpression[property.name!='next'] > CallExpression.object[callee.object.name!='Object'][callee.property.name=/^(keys|values|entries|matchAll)$/]",
            "Literal[regex.flags=/v/]",
            "ImportDeclaration[source.value=/^dayjs.plugin.timezone/]",
        ].map((selector) => ({ selector, message })),
    ],
};

export default defineConfig([
    globalIgnores(["**/dist/", "**/.expo/", ".data/", "coverage/"]),
    js.configs.recommended,
    expo,
    {
        languageOptions: { ecmaVersion: "latest", globals: globals.node },
        rules: {
            // With no type checker, these are what catch a wrong name.
            "import/named": "error",
            "no-undef": "error",
            "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
            "prefer-const": "error",
            eqeqeq: ["error", "smart"],
        },
    },
    {
        files: ["mobile/**", "adapters/**", "dev/**"],
        settings: { "import/resolver": { typescript: { project: "mobile/jsconfig.json" } } },
        rules: { "import/no-unresolved": ["error", { ignore: ["^@(billing|push-channel)$"] }] },
    },
    { files: ["backend/src/**", "backend/*.js"], rules: forbid(tooling) },
    { files: ["rules/src/**"], rules: forbid(tooling, backend, nodeModules) },
    { files: ["mobile/**"], ignores: ["mobile/test/**"], rules: forbid(tooling, backend) },
    { files: ["mobile/**", "adapters/**", "rules/src/**"], ignores: ["mobile/test/**"], rules: notOnHermes },
    { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
    { ignores: ["mobile/**"], rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" } },
]);
