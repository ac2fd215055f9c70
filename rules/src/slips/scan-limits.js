export const MOST_SCAN_IMAGES = 6;
export const LONGEST_SCAN_TEXT = 20_000;

/** The size at which an image is read. Sending a larger one gains nothing. */
export const SCAN_PIXELS = 6_000_000;
