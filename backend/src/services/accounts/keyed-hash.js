import { createHmac } from "node:crypto";

/** Codes and addresses are easy to guess, so their hashes need a key that the database does not hold. */
export function keyedHash({ config }, purpose, ...values) {
    return createHmac("sha256", config.APP_SECRET)
        .update(JSON.stringify([purpose, ...values]))
        .digest("hex");
}
