export const SIDE_TONES = { home: "primary", away: "info" };
