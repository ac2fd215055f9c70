const STATISTICS = ["goals", "shots", "shots_on_target", "corners", "cards", "fouls", "saves"];

/** The statistics that the source gives for "match", "1h" or "2h". Goals alone only repeat the score, so they give none. */
export function statRows({ stats }, span = "match") {
    const rows = STATISTICS.map((code) => ({ code, values: stats[span === "match" ? code : `${code}_${span}`] }));
    const known = rows.filter(({ values }) => values);
    return known.some(({ code }) => code !== "goals") ? known : [];
}
