import { z } from "zod";

/** An id that a feed chose. */
export const feedId = z.string().min(1).max(200);

export const feedIdParams = z.object({ id: feedId });
export const uuidParams = z.object({ id: z.uuid() });

/** In a query: ids with commas between them. */
export const uuidList = z
    .string()
    .max(4_000)
    .transform((text) => text.split(","))
    .pipe(z.array(z.uuid()).max(100));

export const day = z.iso.date();
export const language = z.enum(["it", "en"]);

/** In a response: a Date, or the ISO text that it becomes. */
export const instant = z.custom().meta({ type: "string", format: "date-time" });

export function listOf(item) {
    return z.object({ items: z.array(item), next: z.string().nullable() });
}
