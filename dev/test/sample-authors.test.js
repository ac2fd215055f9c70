import { expect, onTestFinished, test } from "vitest";
import { startTestApi } from "../../backend/test/support/api.js";
import { startSampleAuthors } from "../community/index.js";
import { playSeason } from "../season/index.js";

test("sample authors fill the feed, and a restart adds only the turns that have come since", async () => {
    const api = await startTestApi();
    onTestFinished(api.close);
    await (await playSeason(api.ctx)).stop();
    const reader = await api.signIn();
    async function feedAfterStart() {
        await (await startSampleAuthors(api.ctx)).stop();
        return (await reader.get("/community?limit=100")).body.items;
    }

    const first = await feedAfterStart();
    expect(first.map(({ status }) => status)).toEqual(expect.arrayContaining(["open", "won", "lost"]));
    expect(first.some(({ selections }) => selections.some(({ match }) => match.status === "live"))).toBe(true);
    expect(first.filter(({ kind }) => kind === "curated")).toHaveLength(1);
    expect(first.filter(({ author, title }) => !(title ?? author.displayName).includes("Demo"))).toEqual([]);

    expect(await feedAfterStart()).toEqual(first);
    api.clock.advance({ hours: 1 });
    expect(await feedAfterStart()).toHaveLength(first.length + 2);
});
