// Every bookmaker has its own name for a bet builder, but the names are made of the same few words.
import { mapFreeCells, wholly } from "./cells.js";

const KEY_WORDS = `builder|build|maker|creator|crea(?:te)?|componi|costruisci|personali[sz](?:ed|zata)|custom|same|stess[ao]
    |su misura|on demand|what|request|configuratore`;
const COMMON_WORDS = `my|your|own|a|an|the|la|tua|mia|bets?|odds|price|combo|combi|combinata|multi|multipla|multiple|acca|parlay
    |game|match|event[o]?|partita|gara|incontro|avvenimento|scommessa|giocata|quota`;
const HEADING = wholly(`(?:(?:${COMMON_WORDS})-? ){0,3}(?:${KEY_WORDS})(?:-? (?:${COMMON_WORDS})){0,4}`);
const CONDITION_COUNT = /\W*x?\d+(?: \p{L}+)?\W*$/iu;

export const markBuilderHeadings = (lines) =>
    mapFreeCells(lines, (cell) => {
        const name = cell.text.replace(CONDITION_COUNT, "");
        return HEADING.test(name) ? { ...cell, role: "builder" } : cell;
    });
