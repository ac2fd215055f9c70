import { fold } from "../names/fold.js";

// Signs such as ✓ have no letters to fold.
const keyOf = (text) => fold(text).replaceAll(" ", "") || text.replaceAll("\uFE0F", "");

/** Each entry is `[value, English, Italian, other spellings]`. `read` gives undefined for a word that is none. */
function vocabulary(entries) {
    const values = new Map(
        entries.flatMap(([value, ...words]) =>
            words.flatMap((list) => list.split("|")).map((word) => [keyOf(word), value]),
        ),
    );
    const labels = new Map(entries.map(([value, en, it]) => [value, { en, it }]));
    return { read: (text) => values.get(keyOf(text)), write: (value, language) => labels.get(value)[language] };
}

export const OUTCOMES = vocabulary([
    ["won", "Won", "Vinta", "w|win|winner|yes|y|vinto|vincente|vittoria|presa|preso|ok|sì|✓|✔|✅"],
    ["lost", "Lost", "Persa", "l|loss|lose|loser|no|perso|perdente|perdita|sconfitta|ko|✗|✘|❌"],
    [
        "void",
        "Void",
        "Nulla",
        "push|refund|refunded|cancelled|nullo|annullata|annullato|rimborso|rimborsata|rimborsato",
    ],
    ["half_won", "Half won", "Vinta a metà", "half win|hw|mezza vinta|metà vinta"],
    ["half_lost", "Half lost", "Persa a metà", "half loss|hl|mezza persa|metà persa"],
    ["partial", "Partial", "Parziale"],
    ["cashed", "Cashed out", "Cash-out", "cashed"],
    ["closed", "Settled", "Conclusa", "closed|chiusa|chiuso|concluso"],
    ["open", "Open", "Aperta", "pending|unsettled|running|aperto|in corso|in attesa|in gioco|da giocare"],
]);

export const TYPES = vocabulary([
    ["single", "Single", "Singola", "singles|singolo"],
    ["multiple", "Multiple", "Multipla", "acca|accumulator|parlay|double|treble|doppia|tripla|quadrupla"],
    ["system", "System", "Sistema"],
    ["builder", "Bet builder", "Bet builder", "builder|same game multi|my combo"],
]);

export const ANSWERS = vocabulary([
    [true, "Yes", "Sì", "y|s|x|1|true|vero|✓|✔"],
    [false, "No", "No", "n|0|false|falso"],
]);
