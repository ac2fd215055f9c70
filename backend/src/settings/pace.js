import { z } from "zod";

const count = z.coerce.number().int().min(1).max(100_000_000);

export default {
    WRITES_PER_HOUR: count.default(30_000),
    SCANS_PER_HOUR: count.default(3_000),
};
