export const SETTLED_STATUSES = ["won", "lost", "partial", "void"];

/** The key of the row for selections whose league is not known. */
export const NO_LEAGUE = "name:";

export const IMPORT_LIMITS = { megabytes: 20, rows: 100_000 };

export const exportFileName = (day) => `novanta-${day}.csv`;
