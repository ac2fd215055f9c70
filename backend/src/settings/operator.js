import { z } from "zod";

export default {
    OPERATOR_NAME: z.string().max(300).default("Novanta"),
    CONTACT_EMAIL: z.email().optional(),
};
