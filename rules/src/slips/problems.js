import { missingFields } from "../markets/selection.js";
import { isAmount, sumAmounts } from "../money/amounts.js";
import { isOdds } from "../money/odds.js";
import { structureOf } from "./legs.js";
import { MOST_SYSTEM_LEGS } from "./systems.js";

const distinct = (items, field) => new Set(items.map((item) => item[field]).filter((value) => value != null)).size;

/** Each way that a slip as a whole can be wrong: its test, and what to tell the person. */
const FAULTS = {
    stake_missing: {
        en: "Enter the stake.",
        it: "Inserisci la puntata.",
        found: ({ stake }) => !isAmount(stake),
    },
    single_has_many: {
        en: "A single has one selection. Choose another type.",
        it: "Una singola ha una sola selezione. Scegli un altro tipo.",
        found: ({ type }, { legs }) => type === "single" && legs.length > 1,
    },
    builder_odds_missing: {
        en: "Enter the bet builder's odds.",
        it: "Inserisci la quota del bet builder.",
        found: ({ type, totalOdds }) => type === "builder" && !isOdds(totalOdds),
    },
    builder_spans_matches: {
        en: "A bet builder's selections are all on one match.",
        it: "Le selezioni di un bet builder sono tutte sulla stessa partita.",
        found: (_slip, { legs }) => legs.some((leg) => distinct(leg.selections, "matchId") > 1),
    },
    builder_odds_differ: {
        en: "A bet builder's selections share one price.",
        it: "Le selezioni di un bet builder hanno una sola quota.",
        found: (_slip, { legs }) => legs.some((leg) => distinct(leg.selections, "groupOdds") > 1),
    },
    bonus_twice: {
        en: "Give the bonus as a percentage or as an amount, not both.",
        it: "Indica il bonus in percentuale o come importo, non entrambi.",
        found: ({ bonusPercent, bonusAmount }) => Boolean(bonusPercent && bonusAmount),
    },
    system_too_large: {
        en: `A system has at most ${MOST_SYSTEM_LEGS} selections besides its bankers.`,
        it: `Un sistema ha al massimo ${MOST_SYSTEM_LEGS} selezioni oltre alle fisse.`,
        found: (_slip, { slots }) => slots.flat().length > MOST_SYSTEM_LEGS,
    },
    system_size: {
        en: "Choose each size once, no larger than the number of matches that are not bankers.",
        it: "Scegli ogni combinazione una sola volta, senza superare il numero di partite non fisse.",
        found: ({ type }, { slots, sizes }) =>
            type === "system" && (distinct(sizes, "k") < sizes.length || sizes.some(({ k }) => k > slots.length)),
    },
    system_stakes: {
        en: "The stakes of the sizes must add up to the slip's stake.",
        it: "Le puntate delle combinazioni devono dare la puntata totale.",
        found: ({ stake }, { sizes }) => isAmount(stake) && sumAmounts(sizes.map((size) => size.stake)) !== stake,
    },
    banker_shares_match: {
        en: "A banker cannot share its match with another selection.",
        it: "Una fissa non può avere altre selezioni sulla stessa partita.",
        found: ({ type }, { legs, fixed }) =>
            type === "system" &&
            fixed.some(
                (banker) => banker.matchId && legs.some((leg) => leg !== banker && leg.matchId === banker.matchId),
            ),
    },
};

export const faultLabel = (fault, language) => FAULTS[fault][language];

/**
 * What keeps a slip from being saved: `rows` is `[{ index, missing }]`, and `faults` names what is wrong with the whole.
 * Odds and returns can be worked out once both are empty.
 */
export function slipProblems(slip) {
    const structure = structureOf(slip);
    return {
        rows: slip.selections
            .map((selection, index) => ({ index, missing: missingFields(selection, slip.type) }))
            .filter(({ missing }) => missing.length > 0),
        faults: Object.keys(FAULTS).filter((fault) => FAULTS[fault].found(slip, structure)),
    };
}
