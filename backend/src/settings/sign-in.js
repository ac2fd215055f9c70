import { z } from "zod";

export default {
    APP_URL: z
        .url({ protocol: /^(novanta|https?)$/, error: "it must start with novanta:// or https://" })
        .default("novanta://app"),
    // A mobile carrier puts many people behind one address.
    SIGN_IN_REQUESTS_PER_CLIENT: z.coerce.number().int().min(1).max(1_000_000).default(1_000),
};
