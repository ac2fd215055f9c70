import { tmpdir } from "node:os";
import { expect, test } from "vitest";
import { readStartOptions } from "../start-options.js";

const read = (...args) => readStartOptions(args, tmpdir());

test("the sample season runs at normal speed and is kept on disk", () => {
    expect(read()).toEqual({ speed: 1, seasonFolder: undefined, dataFolder: expect.stringMatching(/\.data.sample$/) });
});

test("a real season is kept apart from the sample", () => {
    expect(read("--season", ".")).toMatchObject({
        seasonFolder: tmpdir(),
        dataFolder: expect.stringMatching(/replay-/),
    });
});

test("--memory keeps nothing, and a speed may have a decimal comma", () => {
    expect(read("--memory", "--speed", "2,5")).toMatchObject({ dataFolder: undefined, speed: 2.5 });
});

test.each([
    [["--speed", "fast"], "--speed takes a number"],
    [["--speed", "0"], "--speed takes a number"],
    [["--season", "no-such-folder"], "there is nothing at"],
    [["--sesaon", "."], "Unknown option"],
])("%j is refused by name", (args, message) => {
    expect(() => read(...args)).toThrow(message);
});
