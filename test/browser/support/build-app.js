import { buildWebApp } from "@novanta/dev/web-build.js";

/** Builds once before any test, so that no test's time limit covers the build. */
export default async function () {
    await buildWebApp();
}
