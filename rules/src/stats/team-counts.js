/** What is counted for each side, named as a team's own and as its opponents'. */
export const TEAM_COUNTS = {
    goals: {
        group: "goals",
        own: { en: "goals scored", it: "gol fatti" },
        other: { en: "goals conceded", it: "gol subiti" },
    },
    corners: {
        group: "corners",
        own: { en: "corners taken", it: "angoli battuti" },
        other: { en: "corners conceded", it: "angoli concessi" },
    },
    cards: {
        group: "cards",
        own: { en: "cards received", it: "cartellini ricevuti" },
        other: { en: "opponents' cards", it: "cartellini agli avversari" },
    },
    yellow_cards: {
        group: "cards",
        both: { en: "yellow cards", it: "ammonizioni" },
        own: { en: "yellow cards received", it: "ammonizioni ricevute" },
        other: { en: "opponents' yellow cards", it: "ammonizioni agli avversari" },
    },
    shots: {
        group: "play",
        own: { en: "shots taken", it: "tiri fatti" },
        other: { en: "shots faced", it: "tiri subiti" },
    },
    shots_on_target: {
        group: "play",
        own: { en: "shots on target taken", it: "tiri in porta fatti" },
        other: { en: "shots on target faced", it: "tiri in porta subiti" },
    },
    fouls: {
        group: "play",
        own: { en: "fouls committed", it: "falli commessi" },
        other: { en: "fouls suffered", it: "falli subiti" },
    },
    saves: {
        group: "play",
        own: { en: "saves made", it: "parate fatte" },
        other: { en: "opponents' saves", it: "parate degli avversari" },
    },
};
