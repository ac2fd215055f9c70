import { expect, test } from "vitest";
import { readConfig } from "../src/config.js";

const required = {
    DATABASE_URL: "postgres://novanta@127.0.0.1/novanta",
    SMTP_URL: "smtp://127.0.0.1:2525",
    MAIL_FROM: "Novanta <hello@novanta.example>",
    APP_SECRET: "s".repeat(32),
    FEED_TOKEN: "f".repeat(32),
};

test("five settings are enough, and the server stays on loopback", () => {
    expect(readConfig(required)).toMatchObject({ HOST: "127.0.0.1", PORT: 8090 });
});

test.each(Object.keys(required))("an empty %s is named as missing", (name) => {
    expect(() => readConfig({ ...required, [name]: "" })).toThrow(`${name} is missing`);
});

test.each([
    ["APP_SECRET", "short"],
    ["PORT", "eighty"],
    ["DATABASE_URL", "mysql://127.0.0.1/novanta"],
    ["SMTP_URL", "127.0.0.1:25"],
    ["PUBLIC_URL", "novanta.example"],
    ["TRUST_PROXY", "everyone"],
])("a wrong %s is named without its value", (name, value) => {
    const read = () => readConfig({ ...required, [name]: value });
    expect(read).toThrow(`${name} is wrong`);
    expect(read).not.toThrow(value);
});
