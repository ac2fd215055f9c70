import { SIDES } from "../match/timeline.js";
import { parseMarket } from "./codes.js";
import { UNITS, playerNameOf, sideName } from "./labels.js";

const PHRASES = {
    en: {
        more: (count, unit) => `${count} more ${unit}`,
        atMost: (count, unit) => (count === 0 ? `no more ${unit}` : `at most ${count} more ${unit}`),
        by: (text, name) => `${text} from ${name}`,
        and: "and",
        scorer: (name) => `${name} to score`,
        first_scorer: (name) => `${name} to score first`,
        player_card: (name) => `${name} to be carded`,
        noCard: (name) => `${name} to avoid a card`,
        hold: "the score to stay as it is",
        reached: "reached, settles at the whistle",
        refund: "stake back as it stands",
        out_of_reach: "out of reach",
        no_data: "data unavailable",
        unverified: "could not be verified",
        disputed: "waiting for the score to be confirmed",
        player_unknown: "player not found in the line-ups",
        not_playing: "not on the pitch",
        postponed: "postponed: void if not played within 48 hours",
        abandoned: "abandoned: void if not finished within 48 hours",
        owner: "for you to settle",
    },
    it: {
        more: (count, unit) => `${count === 1 ? "manca" : "mancano"} ${count} ${unit}`,
        atMost: (count, unit) => (count === 0 ? `niente più ${unit}` : `ancora ${count} ${unit} al massimo`),
        by: (text, name) => `${name}: ${text}`,
        and: "·",
        scorer: (name) => `deve segnare ${name}`,
        first_scorer: (name) => `${name} deve segnare per primo`,
        player_card: (name) => `manca un cartellino a ${name}`,
        noCard: (name) => `${name} deve evitare il cartellino`,
        hold: "basta che resti così",
        reached: "raggiunto, si chiude al fischio",
        refund: "così è rimborsata",
        out_of_reach: "non più raggiungibile",
        no_data: "dati non disponibili",
        unverified: "non verificabile",
        disputed: "in attesa di conferma del risultato",
        player_unknown: "giocatore non trovato nelle formazioni",
        not_playing: "non è in campo",
        postponed: "rinviata: nulla se non si gioca entro 48 ore",
        abandoned: "sospesa: nulla se non finisce entro 48 ore",
        owner: "l'esito lo indichi tu",
    },
};

/** What a selection still needs, or why it waits, in plain words: "1 more corner". Null with nothing to say. */
export function needLabel(selection, language) {
    const { need, waiting } = selection;
    const say = PHRASES[language];
    if (!need) return say[waiting] ?? null;

    const { base, counts, team, player } = parseMarket(selection.market);
    const counted = (phrase, count, name) => {
        const text = phrase(count, UNITS[counts][language][count === 1 ? 0 : 1]);
        return name ? say.by(text, name) : text;
    };
    const name = player ? playerNameOf(selection) : team && sideName(selection, team, language);

    switch (need.kind) {
        case "more":
            return say[base] && (selection.line ?? 1) === 1 ? say[base](name) : counted(say.more, need.count, name);
        case "at_most":
            return base === "player_card" ? say.noCard(name) : counted(say.atMost, need.count, name);
        case "goals":
            return SIDES.filter((side) => need[side] > 0)
                .map((side) => counted(say.more, need[side], sideName(selection, side, language)))
                .join(` ${say.and} `);
        default:
            return say[need.kind];
    }
}
