import { availableParallelism } from "node:os";
import { z } from "zod";

const count = (most) => z.coerce.number().int().min(1).max(most);

export default {
    SCAN_WORKERS: count(16).default(1),
    SCAN_THREADS: count(8).default(Math.min(2, availableParallelism())),
    SCAN_QUEUE: count(200).default(12),
};
