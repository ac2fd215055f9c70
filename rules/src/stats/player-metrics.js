export const ROLES = {
    GK: { label: { en: "Goalkeeper", it: "Portiere" }, plural: { en: "goalkeepers", it: "portieri" } },
    DF: { label: { en: "Defender", it: "Difensore" }, plural: { en: "defenders", it: "difensori" } },
    MF: { label: { en: "Midfielder", it: "Centrocampista" }, plural: { en: "midfielders", it: "centrocampisti" } },
    FW: { label: { en: "Forward", it: "Attaccante" }, plural: { en: "forwards", it: "attaccanti" } },
};

export const RECENT_MATCHES = { default: 10, max: 100 };

/**
 * What can be measured of a player. `rankBy` is how a leaderboard orders it unless asked otherwise.
 * A value is normal within `margin` of the role's norm: the larger of a fixed gap and a share of the norm.
 */
export const PLAYER_METRICS = {
    shots: {
        label: { en: "Shots", it: "Tiri" },
        help: { en: "All attempts, on target or not.", it: "Tutte le conclusioni, in porta e fuori." },
        rankBy: "average",
        margin: { gap: 0.2, share: 0.2 },
    },
    shots_on_target: {
        label: { en: "Shots on target", it: "Tiri in porta" },
        help: { en: "Goals and shots that were saved.", it: "I gol e i tiri parati." },
        rankBy: "average",
        margin: { gap: 0.15, share: 0.2 },
    },
    goals: {
        label: { en: "Goals", it: "Gol" },
        help: { en: "Penalties count. Own goals do not.", it: "Contano i rigori, non gli autogol." },
        rankBy: "total",
        margin: { gap: 0.1, share: 0.25 },
    },
    assists: {
        label: { en: "Assists", it: "Assist" },
        help: { en: "The last pass before a goal.", it: "L'ultimo passaggio prima di un gol." },
        rankBy: "total",
        margin: { gap: 0.1, share: 0.25 },
    },
    fouls: {
        label: { en: "Fouls", it: "Falli" },
        help: { en: "Fouls committed.", it: "I falli commessi." },
        rankBy: "average",
        margin: { gap: 0.2, share: 0.2 },
    },
    cards: {
        label: { en: "Cards", it: "Cartellini" },
        help: {
            en: "A yellow counts 1 and a red 1, up to 2 in a match.",
            it: "Il giallo vale 1 e il rosso 1, fino a 2 a partita.",
        },
        rankBy: "total",
        margin: { gap: 0.1, share: 0.25 },
    },
    yellow_cards: {
        label: { en: "Yellow cards", it: "Ammonizioni" },
        help: { en: "A second yellow counts as a red.", it: "Il secondo giallo conta come un rosso." },
        rankBy: "total",
        margin: { gap: 0.1, share: 0.25 },
    },
    saves: {
        label: { en: "Saves", it: "Parate" },
        help: { en: "Shots on target kept out.", it: "I tiri in porta respinti o bloccati." },
        role: "GK",
        rankBy: "average",
        margin: { gap: 0.3, share: 0.15 },
    },
    rating: {
        label: { en: "Rating", it: "Voto" },
        help: {
            en: "Out of 10. It starts at 6, rises with goals, assists, shots, saves and wins, and falls with fouls, cards and goals conceded.",
            it: "Su 10. Parte da 6, sale con gol, assist, tiri, parate e vittorie, scende con falli, cartellini e gol subiti.",
        },
        rankBy: "average",
        margin: { gap: 0.2, share: 0 },
    },
    minutes: {
        label: { en: "Minutes", it: "Minuti" },
        help: { en: "Minutes played, without stoppage time.", it: "I minuti giocati, recupero escluso." },
        rankBy: "total",
        margin: { gap: 12, share: 0 },
    },
};

export function bandOf(key, value, norm) {
    const { gap, share } = PLAYER_METRICS[key].margin;
    if (Math.abs(value - norm) <= Math.max(gap, norm * share)) return "normal";
    return value > norm ? "above" : "below";
}

const over = (count, atLeast, notable, label) => ({
    count,
    atLeast,
    notable,
    label,
    selection: { market: `player_${count}`, pick: "over", line: atLeast - 0.5 },
});

/** Player signals: how often a count reached `atLeast`. From `notable` per cent, a match's analysis shows it. */
export const HIT_RATES = {
    shots_on_target_1: over("shots_on_target", 1, 70, { en: "1+ shot on target", it: "1+ tiro in porta" }),
    shots_on_target_2: over("shots_on_target", 2, 50, { en: "2+ shots on target", it: "2+ tiri in porta" }),
    shots_2: over("shots", 2, 80, { en: "2+ shots", it: "2+ tiri" }),
    shots_3: over("shots", 3, 70, { en: "3+ shots", it: "3+ tiri" }),
    goals_1: {
        ...over("goals", 1, 40, { en: "Scored", it: "A segno" }),
        selection: { market: "scorer", pick: "yes", line: 1 },
    },
    assists_1: over("assists", 1, 40, { en: "1+ assist", it: "1+ assist" }),
    fouls_1: over("fouls", 1, 90, { en: "1+ foul", it: "1+ fallo" }),
    fouls_2: over("fouls", 2, 70, { en: "2+ fouls", it: "2+ falli" }),
    cards_1: {
        ...over("cards", 1, 40, { en: "Carded", it: "Cartellino" }),
        selection: { market: "player_card", pick: "yes", line: null },
    },
    saves_3: over("saves", 3, 70, { en: "3+ saves", it: "3+ parate" }),
};
