import { z } from "zod";

const hasNoLogin = (url) => !URL.canParse(url) || !(new URL(url).username || new URL(url).password);

export default {
    FEED_URL: z
        .url({ protocol: /^https?$/, error: "it must start with https:// or http://" })
        .refine(hasNoLogin, "give its login in FEED_URL_AUTHORIZATION")
        .optional(),
    FEED_URL_AUTHORIZATION: z
        .string()
        .regex(/^[ -~]+$/, "it must be the value of an Authorization header")
        .optional(),
    FEED_POLL_SECONDS: z.coerce.number().min(1).max(3600).default(5),
    FEED_TIMEOUT_SECONDS: z.coerce.number().min(0.1).max(120).default(10),
};
