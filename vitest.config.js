import { defineConfig } from "vitest/config";

// Routes and plugins are loaded by path, and must share their modules with the tests.
const server = { deps: { inline: ["@fastify/autoload"] } };

export default defineConfig({
    test: {
        projects: [
            {
                test: {
                    name: "unit",
                    include: ["{rules,backend,dev,bench}/test/**/*.test.js", "test/*.test.js"],
                    testTimeout: 180_000,
                    hookTimeout: 300_000,
                    expect: { poll: { timeout: 20_000 } },
                    server,
                },
            },
            {
                test: {
                    name: "browser",
                    include: ["test/browser/*.test.js"],
                    globalSetup: ["test/browser/support/build-app.js"],
                    fileParallelism: false,
                    testTimeout: 180_000,
                    hookTimeout: 180_000,
                    expect: { poll: { timeout: 20_000 } },
                    server,
                },
            },
            {
                test: {
                    name: "release",
                    include: ["test/release/*.test.js"],
                    fileParallelism: false,
                    testTimeout: 600_000,
                    hookTimeout: 600_000,
                    expect: { poll: { timeout: 60_000 } },
                    server,
                },
            },
        ],
    },
});
