import { SCAN_PIXELS } from "@novanta/rules/slips/scan-limits.js";

const READABLE_WIDTH = 720;

/** The size to send a photo at. It goes by area, since a limit on the longer side would crush a long screenshot. */
export function sendingSize({ width, height }) {
    const toFit = Math.sqrt(SCAN_PIXELS / (width * height));
    const scale = Math.min(1, Math.max(toFit, READABLE_WIDTH / Math.min(width, height)));
    return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
