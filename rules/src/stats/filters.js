import { z } from "zod";

const percentage = (start) => ({ min: 0, max: 100, step: 5, start });

/**
 * The sliders of the Filters screen, by team metric. A fixture passes when the mean of the home side's figure at home
 * and the away side's away reaches the threshold. `start` is where a slider stands when it is switched on.
 */
export const FILTER_RANGES = {
    over_1_5: percentage(80),
    over_2_5: percentage(60),
    over_3_5: percentage(40),
    under_2_5: percentage(60),
    btts: percentage(60),
    no_btts: percentage(60),
    over_0_5_1h: percentage(75),
    over_0_5_2h: percentage(80),
    goals: { min: 0, max: 6, step: 0.1, start: 3 },
    corners: { min: 0, max: 16, step: 0.5, start: 10 },
    corners_over_9_5: percentage(60),
    cards: { min: 0, max: 10, step: 0.5, start: 4.5 },
    cards_over_4_5: percentage(50),
};

export const MAX_FILTER_DAYS = 7;
export const MAX_PRESETS = 30;
export const MAX_PRESET_NAME = 40;

export const thresholdsSchema = z.strictObject(
    Object.fromEntries(
        Object.entries(FILTER_RANGES).map(([key, { min, max }]) => [key, z.number().min(min).max(max).optional()]),
    ),
);

export const presetSchema = z.object({
    name: z.string().trim().min(1).max(MAX_PRESET_NAME),
    thresholds: thresholdsSchema.refine((set) => Object.keys(set).length > 0, "Set at least one threshold"),
});
