import { X509Certificate } from "node:crypto";
import { createSigner } from "@novanta/dev/billing/signer.js";
import { expect, test } from "vitest";
import { readSigned } from "../../src/services/billing/app-store/signatures.js";

const payload = { productId: "yearly", signedDate: Date.parse("2020-06-01") };
const expired = { notAfter: new Date("2020-01-01") };
const forged = { reason: "purchase_invalid" };
const [apple, stranger] = await Promise.all([createSigner(), createSigner()]);

const readTrusting = ({ root }, jws) => readSigned(jws, [new X509Certificate(Buffer.from(root, "base64"))]);
const encode = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");

test("a certificate need only have been valid when it signed", async () => {
    const signer = await createSigner({ leaf: { notAfter: new Date("2021-01-01") } });
    expect(await readTrusting(signer, await signer.sign(payload))).toEqual(payload);
});

test.each([
    ["a leaf without the store's marker", { leaf: { marker: null } }],
    ["an intermediate without the store's marker", { intermediate: { marker: null } }],
    ["an intermediate that is no authority", { intermediate: { ca: false } }],
    ["an expired leaf", { leaf: expired }],
    ["an expired intermediate", { intermediate: expired }],
    ["an expired root", { root: expired }],
])("a chain with %s is refused", async (_name, flaws) => {
    const signer = await createSigner(flaws);
    await expect(readTrusting(signer, await signer.sign(payload))).rejects.toMatchObject(forged);
});

test.each([
    ["a root of its own", () => stranger.sign(payload)],
    ["our root after its own chain", () => stranger.sign(payload, stranger.chain.with(2, apple.root))],
    ["our chain after its own leaf", () => stranger.sign(payload, apple.chain.with(0, stranger.chain[0]))],
    ["our chain and another key", () => stranger.sign(payload, apple.chain)],
    ["two certificates", () => apple.sign(payload, apple.chain.slice(0, 2))],
    ["no date", () => apple.sign({ productId: "yearly" })],
    [
        "an altered payload",
        async () =>
            (await apple.sign(payload))
                .split(".")
                .with(1, encode({ ...payload, productId: "monthly" }))
                .join("."),
    ],
    ["no signature", () => `${encode({ alg: "none", x5c: apple.chain })}.${encode(payload)}.`],
    ["no structure", () => "receipt"],
])("a message with %s is refused", async (_name, make) => {
    await expect(readTrusting(apple, await make())).rejects.toMatchObject(forged);
});
