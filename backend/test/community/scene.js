import { afterAll, beforeAll, beforeEach } from "vitest";
import { startTestApi } from "../support/api.js";
import { comingMatch, publishedSlip } from "../support/community.js";

/** One backend for the file, and for each test a new author, reader and match. `publish()` backs the home side. */
export function setUpScene() {
    const scene = {};
    beforeAll(async () => void (scene.api = await startTestApi()));
    afterAll(() => scene.api.close());
    beforeEach(async () => {
        const { api } = scene;
        const [author, reader, match] = [
            await api.signIn(),
            await api.signIn({ kind: "free" }),
            await comingMatch(api),
        ];
        const curator = await api.signIn({ kind: "curator" });
        const publish = (client = author) => publishedSlip(client, [match.bet("result 1")]);
        Object.assign(scene, { author, reader, curator, match, publish });
    });
    return scene;
}
