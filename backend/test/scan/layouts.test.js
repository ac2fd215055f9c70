import { readFileSync, readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { pageOfText } from "../../src/services/scan/text/pasted.js";
import { readSlip } from "../../src/services/scan/text/read-slip.js";
import { summaryOf } from "./typed-pages.js";

// Each file holds an invented slip, then "=====", its type and stake, and its rows.
const folder = new URL("layouts/", import.meta.url);
const slips = readdirSync(folder).map((name) => {
    const [text, expected] = readFileSync(new URL(name, folder), "utf8").split("=====\n");
    return { name, text, expected: expected.trim().split("\n") };
});

function read(text) {
    const slip = readSlip([pageOfText(text)]);
    return [`${slip.type} ${slip.stake}`, ...summaryOf(slip)];
}

test.each(slips)("$name", ({ text, expected }) => expect(read(text)).toEqual(expected));

// Tabs would move wrapped text out of its column.
const unwrapped = slips.filter(({ name }) => !name.startsWith("wrapped"));

test.each(unwrapped)("$name in capitals, with tabs and Windows line ends", ({ text, expected }) => {
    const saved = `\ufeff\r\n${text.toUpperCase().replace(/ {2,}/g, "\t").replaceAll("\n", "\r\n")}`;
    expect(read(saved).join("\n").toUpperCase()).toBe(expected.join("\n").toUpperCase());
});

test.each([
    "",
    "Ci vediamo stasera alle 20:45?",
    "SUPERMERCATO ROSSI - VIA ROMA 12\nPANE   1,85\nLATTE INTERO  1,20\nCOCA-COLA 2 X   3,00\nTOTALE 6,05",
])("there is no slip in %j", (text) => expect(readSlip([pageOfText(text)]).rows).toEqual([]));
