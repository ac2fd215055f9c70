import "reflect-metadata";
import { INTERMEDIATE_MARKER, LEAF_MARKER } from "@novanta/backend/services/billing/app-store/signatures.js";
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import { SignJWT } from "jose";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const DER_NULL = new Uint8Array([5, 0]);

async function issue({ subject, issuer, ca, marker, notAfter = new Date("2099-01-01") }) {
    const keys = await crypto.subtle.generateKey(ALGORITHM, false, ["sign", "verify"]);
    const certificate = await X509CertificateGenerator.create({
        subject,
        issuer: issuer?.subject ?? subject,
        notBefore: new Date("2000-01-01"),
        notAfter,
        publicKey: keys.publicKey,
        signingKey: issuer?.privateKey ?? keys.privateKey,
        signingAlgorithm: ALGORITHM,
        extensions: [new BasicConstraintsExtension(ca), ...(marker ? [new Extension(marker, false, DER_NULL)] : [])],
    });
    return { subject, privateKey: keys.privateKey, der: certificate.toString("base64") };
}

/** Signs as the App Store does, under a root made on the spot. `flaws` spoils a certificate, for tests. */
export async function createSigner(flaws = {}) {
    const root = await issue({ subject: "CN=Test store root", ca: true, ...flaws.root });
    const intermediate = await issue({
        subject: "CN=Test store authority",
        issuer: root,
        ca: true,
        marker: INTERMEDIATE_MARKER,
        ...flaws.intermediate,
    });
    const leaf = await issue({
        subject: "CN=Test store",
        issuer: intermediate,
        ca: false,
        marker: LEAF_MARKER,
        ...flaws.leaf,
    });
    const chain = [leaf.der, intermediate.der, root.der];

    return {
        root: root.der,
        chain,
        sign: (payload, x5c = chain) =>
            new SignJWT(payload).setProtectedHeader({ alg: "ES256", x5c }).sign(leaf.privateKey),
    };
}
