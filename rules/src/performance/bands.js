export const ODDS_BANDS = ["<1.5", "1.5-2", "2-3", ">3"];

/** 1.50 opens the second band, and both 2.00 and 3.00 belong to the third. */
export const bandOf = (odds) => ODDS_BANDS[[odds >= 1.5, odds >= 2, odds > 3].filter(Boolean).length];
