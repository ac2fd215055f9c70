import { z } from "zod";

export default {
    METRICS_HOST: z.string().default("127.0.0.1"),
    METRICS_PORT: z.coerce.number("it must be a port number").int().min(1).max(65535).optional(),
};
