export const METRIC_GROUPS = {
    goals: { feature: "profiles", label: { en: "Goals", it: "Gol" } },
    halves: { feature: "profiles", label: { en: "Goals by half", it: "Gol per tempo" } },
    results: { feature: "profiles", label: { en: "Results", it: "Risultati" } },
    corners: { feature: "cornersAndCards", label: { en: "Corners", it: "Angoli" } },
    cards: { feature: "cornersAndCards", label: { en: "Cards", it: "Cartellini" } },
    play: { feature: "cornersAndCards", label: { en: "Shots and fouls", it: "Tiri e falli" } },
};

export function rate(group, label, when, of, selection = null) {
    const help = { en: `The share of matches ${when.en}.`, it: `La percentuale di partite ${when.it}.` };
    return { kind: "pct", group, feature: METRIC_GROUPS[group].feature, label, help, of, selection };
}

export function average(group, label, what, of) {
    const help = { en: `${what.en}, on average per match.`, it: `${what.it}, in media a partita.` };
    return { kind: "avg", group, feature: METRIC_GROUPS[group].feature, label, help, of, selection: null };
}
