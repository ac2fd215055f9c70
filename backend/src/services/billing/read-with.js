import { z } from "zod";

/** The schema of a text that `read` turns into a value, or throws on. */
export function readWith(read, expectation) {
    return z.string().transform((text, check) => {
        try {
            return read(text);
        } catch {
            check.addIssue(`it must be ${expectation}`);
            return z.NEVER;
        }
    });
}
