import "reflect-metadata";
import { X509Certificate } from "node:crypto";
import * as x509 from "@peculiar/x509";
import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";
import { forged } from "../store-calls.js";

// Apple's root vouches for many certificates, developers' too. These extensions mark the App Store's own.
export const LEAF_MARKER = "1.2.840.113635.100.6.11.1";
export const INTERMEDIATE_MARKER = "1.2.840.113635.100.6.2.1";

const isIssuedBy = (certificate, issuer) => certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
const hasMarker = (certificate, marker) => new x509.X509Certificate(certificate.raw).getExtension(marker) !== null;
const isValidAt = ({ validFrom, validTo }, time) => Date.parse(validFrom) <= time && time <= Date.parse(validTo);

/** The third certificate is the sender's idea of the root, and is never trusted. */
function isAppStoreChain(chain, roots, signedDate) {
    if (chain.length !== 3) return false;
    const [leaf, intermediate] = chain;
    return (
        roots.some((root) => isIssuedBy(intermediate, root) && isValidAt(root, signedDate)) &&
        intermediate.ca &&
        isIssuedBy(leaf, intermediate) &&
        hasMarker(intermediate, INTERMEDIATE_MARKER) &&
        hasMarker(leaf, LEAF_MARKER) &&
        [leaf, intermediate].every((certificate) => isValidAt(certificate, signedDate))
    );
}

/** The payload of a JWS that the App Store signed. */
export async function readSigned(jws, roots) {
    try {
        const payload = decodeJwt(jws);
        const chain = decodeProtectedHeader(jws).x5c.map(
            (der) => new X509Certificate(Buffer.from(String(der), "base64")),
        );
        if (!isAppStoreChain(chain, roots, payload.signedDate)) throw new Error("untrusted certificates");
        await compactVerify(jws, chain[0].publicKey, { algorithms: ["ES256"] });
        return payload;
    } catch {
        throw forged();
    }
}
