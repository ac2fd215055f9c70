import { anywhere, carveAll, loosely, mapFreeCells, wholly } from "./cells.js";

const SETTLED = wholly(
    "won|lost|settled|cashed out|(?:vint|pers|pagat|conclus|terminat)[ao]|vincente|perdente|ended|finished",
);

const FURNITURE =
    wholly(`open|pending|running|live|in play|void|new|apert[ao]|in corso|in attesa|accettat[ao]|prematch|sport|sports
    |(?:my |open |settled |all |edit |place )bets?|bet (?:slip|placed)|(?:bet )?receipt|share|remove(?: all)?|clear(?: all)?|delete|close|done|rebet
    |(?:see|show|hide|view) (?:more|less|legs|details|selections|stats)|reuse selections?|(?:ticket|bet) details|watch live
    |gioca(?: ora)?|scommetti(?: ora)?|prenota|svuota(?: tutto)?|condividi|rimuovi|elimina|chiudi|rigioca|dettaglio?|statistiche
    |(?:la (?:mia|tua) )?schedina|ricevuta|biglietto|le mie (?:scommesse|giocate)|carrello|singol[ae]|singles?|multipl[ae]|sistemi`);

const BADGES =
    anywhere(`not start(?:ed)?|match tracker|early payout|pagamento anticipato|2 up|(?:odds |price |super )boost|boost(?:ed)?
    |quota maggiorata|cash out(?: available| disponibile| unavailable)?|acca (?:insurance|freeze)|\\d+ (?:legs?|selections|selezioni|eventi|picks)`);

const CODE_LABEL = loosely(
    "pal(?:insesto)?|avv(?:enimento)?|(?:game|bet|ticket|event) id|id|(?:booking )?code|cod(?:ice)?|(?:bet )?ref|cc|nc|pv|tm|ib",
);
const CODES = new RegExp(
    `(?<!\\p{L})${CODE_LABEL}(?:[\\s.:#-]+[a-z/]*|)\\d[\\da-z/-]*|(?<![\\w.,+/-])\\d{4,}[/-]\\d+|^#?\\d{4,}(?:[\\s/-]+\\d{3,})*$`,
    "giu",
);

const FIELD_LABEL = new RegExp(
    `(?:^|\\s)${loosely("(?:your )?(?:pick|selection)|^bet|tipo|type|market|tip|event|match|mercato|pronostico|selezione|(?:tipo )?scommessa|evento|partita|avvenimento|manifestazione")}\\s?:|^${loosely("pick|market")}(?=\\s)`,
    "giu",
);

const SCORE =
    /^(?:(?:ft|ht|final|live) ?score|score|result|risultato|ris)\W*\d+ ?[-:] ?\d+|(?:\b[12][th] )?\b\d{1,3}'(?:\+\d+)?(?=\s|$)/gi;

/** Beside "Pick", a settled slip's "Outcome" is what happened. */
const OUTCOME = /^[o0]utcome/i;

const COLUMN =
    wholly(`(?:(?:dt|date|data|time|ora|teams|events?|evento|match|partita|avv(?:enimento)?|pal|cod(?:e|ice)?|n|no|tip|pick|bet
    |selection|market|mercato|scommessa|tipo|esito|segno|pronostico|odds?|price|quot[ae])/? )+`);

function isTableHead({ cells }) {
    const heads = cells.filter(({ text }) => text.length < 60 && COLUMN.test(text) && !/^(no|odd)$/i.test(text));
    return heads.length >= 2 && heads.length >= cells.length / 2 && !cells.some(({ text }) => /\d|^x$/i.test(text));
}

const noise = () => ({ role: "noise" });

/** Sets aside buttons, badges, reference codes, field labels and the heads of columns. */
export function markNoise(lines) {
    const hasPicks = lines.some(({ cells }) => /^pick/i.test(cells[0].text));
    const isOutcome = ({ cells }) => hasPicks && OUTCOME.test(cells[0].text);
    const plain = mapFreeCells(lines, (cell, line) => {
        if (SETTLED.test(cell.text)) return { ...cell, role: "settled" };
        return FURNITURE.test(cell.text) || isTableHead(line) || isOutcome(line) ? { ...cell, ...noise() } : cell;
    });
    return [BADGES, CODES, SCORE, FIELD_LABEL].reduce((marked, pattern) => carveAll(marked, pattern, noise), plain);
}
