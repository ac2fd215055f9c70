// Every bookmaker has its own name for a bet builder, but the names are made of the same few words.
import { carveAll, holds, loosely, mapFreeCells, wholly } from "./cells.js";

const KEY_WORDS = `builder|build|maker|creator|crea(?:te)?|componi|fai|costruisci|personali[sz](?:ed|zata)|custom|same|stess[ao]
    |su misura|on demand|your odds|pick your punt|what|request(?!:)|quota combo|[a-z]{1,5}combo|combo (?:odds|price)|configuratore`;
const COMMON_WORDS = `my|your|own|a|an|the|la|tua|mia|bets?|odds|price|combo|combi|combinata|multi|multipla|multiple|acca|parlay
    |game|match|event[o]?|partita|gara|incontro|avvenimento|scommessa|giocata|quota`;
const NAME = loosely(`(?:(?:${COMMON_WORDS})[\\s-]*){0,3}(?:${KEY_WORDS})(?:[\\s-]*(?:${COMMON_WORDS})){0,4}`);
/** The name may be followed by a count of conditions and by a price. */
const HEADING = new RegExp(`^\\W*${NAME}(?=: |(?:\\W+x?\\d(?: \\p{L}+)?)?(?:\\W+\\d[\\d.,/]+)?\\W*$)`, "giu");

const SEVERAL = "combo|combi|combinata|multi|multipla|acca";
const MATCH = "match|game|partita|evento?|gara|incontro|libera";
/** These may also name one combined market, or the type of the slip. */
const WEAK_HEADING = new RegExp(
    `^${loosely(`(?:${SEVERAL}|my) (?:${MATCH})|(?:${MATCH}|player|x) (?:${SEVERAL})`)}(?: x\\d)?(?=(?:\\W+\\d \\p{L}{4,})?\\W*$)`,
    "giu",
);

export function markBuilderHeadings(lines) {
    const marked = carveAll(lines, HEADING, () => ({ role: "builder" }));
    return carveAll(marked, WEAK_HEADING, () => ({ role: "builder", isWeak: true }));
}

const BARE_HEADING = wholly("(?:totale |scommessa |giocata )?(?:combo|combinata)");

/** Below a match, "Combo" with no bet on its line heads or closes a builder. Above all matches it is the slip's type. */
export function markBareHeadings(lines) {
    const firstMatchRow = lines.findIndex((line) => holds(line, "match"));
    const mayBeCondition = (line) => line && !holds(line, "match") && line.cells.some(({ role }) => !role);
    return mapFreeCells(lines, (cell, line) => {
        const row = lines.indexOf(line);
        if (firstMatchRow < 0 || row <= firstMatchRow || !BARE_HEADING.test(cell.text)) return cell;
        const isAlone = line.cells.every((other) => other === cell || other.role === "price");
        const isHeading = isAlone && [lines[row - 1], lines[row + 1]].some(mayBeCondition);
        return isHeading ? { ...cell, role: "builder", isWeak: true } : cell;
    });
}
