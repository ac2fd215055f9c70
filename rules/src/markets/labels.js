import { decimalText } from "../money/numbers.js";
import { parseMarket } from "./codes.js";
import { comboParts } from "./picks.js";

/** Each statistic as a noun: one, then several. */
export const UNITS = {
    goals: { en: ["goal", "goals"], it: ["gol", "gol"] },
    corners: { en: ["corner", "corners"], it: ["angolo", "angoli"] },
    cards: { en: ["card", "cards"], it: ["cartellino", "cartellini"] },
    shots: { en: ["shot", "shots"], it: ["tiro", "tiri"] },
    shots_on_target: { en: ["shot on target", "shots on target"], it: ["tiro in porta", "tiri in porta"] },
    saves: { en: ["save", "saves"], it: ["parata", "parate"] },
    fouls: { en: ["foul", "fouls"], it: ["fallo", "falli"] },
    assists: { en: ["assist", "assists"], it: ["assist", "assist"] },
};

export const SCOPE_LABELS = {
    match: { en: "Match", it: "Partita" },
    home: { en: "Home", it: "Casa" },
    away: { en: "Away", it: "Ospite" },
    "1h": { en: "1st half", it: "1° tempo" },
    "2h": { en: "2nd half", it: "2° tempo" },
};

const PICK_WORDS = new Map([
    ["over", { en: "Over", it: "Over" }],
    ["under", { en: "Under", it: "Under" }],
    ["yes", { en: "Yes", it: "Sì" }],
    ["no", { en: "No", it: "No" }],
    ["odd", { en: "Odd", it: "Dispari" }],
    ["even", { en: "Even", it: "Pari" }],
    ["gg", { en: "BTTS", it: "Goal" }],
    ["ng", { en: "BTTS No", it: "No Goal" }],
]);

const WORDS = {
    en: { or: "or", substitute: "or substitute", yes: "Carded", no: "Not carded", halfResult: "Result" },
    it: { or: "o", substitute: "o sostituto", yes: "Cartellino", no: "Nessun cartellino", halfResult: "Esito" },
};

const spaced = (...parts) => parts.filter(Boolean).join(" ");
const withHalf = (text, { half }, language) => (half ? `${text} · ${SCOPE_LABELS[half][language]}` : text);

/** The name of one side of a selection's match, or "Home" or "Away" where it has none. */
export const sideName = ({ match }, side, language) => match?.[side]?.name ?? SCOPE_LABELS[side][language];

/** `player` is an object on a saved selection, and the printed name on a scanned one. */
export const playerNameOf = ({ player, playerName }) =>
    player?.name ?? playerName ?? (typeof player === "string" ? player : "?");

function titleOf({ base, half, label }, language) {
    return base === "result" && half ? WORDS[language].halfResult : label[language];
}

/** "Corners Home · 1st half". */
export function marketLabel(code, language) {
    const market = parseMarket(code);
    return withHalf(spaced(titleOf(market, language), SCOPE_LABELS[market.team]?.[language]), market, language);
}

/** "9,5" for a total, "+1" for a handicap, "2+" for a scorer. */
export function lineLabel(code, line, language) {
    const market = parseMarket(code);
    if (line == null || !market.line) return "";
    if (market.base === "scorer") return `${line}+`;
    return (market.line.least < 0 && line > 0 ? "+" : "") + decimalText(line, language);
}

/** "Over", "No Goal", "1X + Under". With a `line`, it follows the Over or Under. */
export function pickLabel(code, pick, language, line = null) {
    const { base } = parseMarket(code);
    if (base === "other") return pick;
    if (base === "btts" && language === "it") return PICK_WORDS.get(pick === "yes" ? "gg" : "ng").it;
    const { either, parts } = comboParts(pick);
    const partLabel = (part) =>
        spaced(PICK_WORDS.get(part)?.[language] ?? part, /over|under/.test(part) && lineLabel(code, line, language));
    return parts.map(partLabel).join(either ? ` ${WORDS[language].or} ` : " + ");
}

function playerLabel(market, selection, language) {
    const { market: code, pick, line, withSubstitute } = selection;
    const name = spaced(playerNameOf(selection), withSubstitute && WORDS[language].substitute);
    if (pick === "over" || pick === "under") {
        return `${name}: ${UNITS[market.counts][language][1]} ${pickLabel(code, pick, language, line)}`;
    }
    if (market.base === "player_card" && pick) return `${WORDS[language][pick]}: ${name}`;
    return `${spaced(market.label[language], line > 1 && lineLabel(code, line, language))}: ${name}`;
}

function teamLabel(market, selection, language) {
    const { market: code, pick, line } = selection;
    const title = spaced(titleOf(market, language), market.team && sideName(selection, market.team, language));
    if (!pick) return title;
    const picked = pickLabel(code, pick, language, line);
    if (market.base === "btts" && language === "it") return picked;
    if (market.base === "goals" && !market.team) return spaced(picked, language === "en" && "goals");
    if (market.base === "btts" || market.base === "odd_even") return `${title}: ${picked}`;
    const isHandicap = market.line?.least < 0 && line != null;
    return spaced(title, picked, isHandicap && `(${lineLabel(code, line, language)})`);
}

/** A selection as bettors say it: "Angoli Over 9,5", "Marcatore: Ferri". An incomplete one gives what it has. */
export function selectionLabel(selection, language) {
    const market = parseMarket(selection.market);
    if (!market?.settle) return selection.pick ?? "";
    return withHalf((market.player ? playerLabel : teamLabel)(market, selection, language), market, language);
}

/** The running count against its target, such as "7/9,5", or null where there is no count. */
export function progressOf({ market: code, pick, line, liveValue }, language) {
    if (liveValue == null) return null;
    const target = line ?? (pick === "yes" ? 1 : null);
    if (target == null) return { text: String(liveValue), share: null };
    const enough = parseMarket(code).picks.includes("over") ? Math.floor(target) + 1 : target;
    return { text: `${liveValue}/${decimalText(target, language)}`, share: Math.min(1, liveValue / enough) };
}
