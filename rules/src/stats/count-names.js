/** Each count as a team's own, and as its opponents'. */
export const COUNT_NAMES = {
    goals: {
        own: { en: "goals scored", it: "gol fatti" },
        other: { en: "goals conceded", it: "gol subiti" },
    },
    corners: {
        own: { en: "corners taken", it: "angoli battuti" },
        other: { en: "corners conceded", it: "angoli concessi" },
    },
    cards: {
        own: { en: "cards received", it: "cartellini ricevuti" },
        other: { en: "opponents' cards", it: "cartellini agli avversari" },
    },
    shots: {
        own: { en: "shots taken", it: "tiri fatti" },
        other: { en: "shots faced", it: "tiri subiti" },
    },
    shots_on_target: {
        own: { en: "shots on target taken", it: "tiri in porta fatti" },
        other: { en: "shots on target faced", it: "tiri in porta subiti" },
    },
    fouls: {
        own: { en: "fouls committed", it: "falli commessi" },
        other: { en: "fouls suffered", it: "falli subiti" },
    },
    saves: {
        own: { en: "saves made", it: "parate fatte" },
        other: { en: "opponents' saves", it: "parate degli avversari" },
    },
};
