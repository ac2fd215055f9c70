import { afterAll, afterEach, beforeAll, expect } from "vitest";
import { startApp } from "./app.js";

/** `startApp` for a test file. A test fails if the app wrote to the console or called an outside host. */
export function setUpApp(options) {
    const app = {};
    beforeAll(async () => void Object.assign(app, await startApp(options)));
    afterEach(async () => expect(await app.closePhones()).toEqual([]));
    afterAll(() => app.close?.());
    return app;
}
