import { z } from "zod";

const secret = z.string().min(32, "it needs 32 characters or more");
const commaList = z.string().transform((text) => text.split(",").map((item) => item.trim()));

export default {
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number("it must be a port number").int().min(0).max(65535).default(8090),
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "it must start with postgres://"),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "it must start with smtp:// or smtps://" }),
    MAIL_FROM: z.string().regex(/\S@\S/, "it must hold an e-mail address"),
    APP_SECRET: secret,
    FEED_TOKEN: secret,
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: "it must start with https:// or http://" }).optional(),
    TRUST_PROXY: commaList.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))).optional(),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
};
