// Works out which total a label names from the kinds of its words, in any order and however they are abbreviated.
import { foldedWords } from "../../../names/fold.js";
import { mergeLookalikes } from "../../../names/words.js";
import { LEXICON_WORDS } from "../wording/lexicon.js";
import { createShortFormIndex } from "../wording/short-forms.js";

const WORDS_BY_KIND = {
    stake: "puntata puntato puntate scommesso scommessi scommetti stake stakes staked wager wagered outlay",
    // The stake, unless another word makes it a return or a bonus.
    amount: `importo imp somma costo valore prezzo posta spesa giocata giocato giocati scommessa pagato pagare versato
        amount sum cost value paid payment due bet risk risking`,
    return: "vin ret vincita vincite vincere vinto pagabile ritorno riscuotere returns return returned payout winning winnings payable pays collect",
    // A return only beside a word such as "potential".
    win: "win pay pagamento incasso premio",
    potential: `pot est potenziale potenziali possibile possibili massima massimo max eventuale stimata stimato prevista previsto
        teorica lorda netta puoi potential possible maximum estimated net could`,
    odds: "quota quote q qt odds odd price",
    multiplier: "moltiplicatore coefficiente",
    total: `tot totale totali complessiva complessivo finale prodotto multipla total combined overall accumulated acca multi`,
    bonus: "bon bonus maggiorazione",
    boost: "boost extra",
    unit: "unit unitaria unitario each line",
    per: "per a x",
    combination: "combinazione combination comb col colonna bolletta base singola",
    including: "con inc incl incluso inclusa compreso including includes with",
    excluding: "senza escl excl escluso excluding without",
    share: "cui",
    balance: "saldo disponibile residuo balance available remaining",
    excluded: "minima minimo minimum min live current attuale utilizzato usato used rimborso refund incassa cashout",
    deduction: "tax tassa tasse fee profit guadagno resto change contanti cash tendered",
    ticket: "biglietto schedina ticket slip",
    filler: "di del della da in la il tua tuo ho hai piazza venduto vendita e euro eur gbp usd ngn ksh kes ghs of the to up out you your place free",
};

const KINDS_BY_WORD = new Map(
    Object.entries(WORDS_BY_KIND).flatMap(([kind, words]) => words.split(/\s+/).map((word) => [word, kind])),
);
const KINDS_BY_MERGED_WORD = new Map([...KINDS_BY_WORD].map(([word, kind]) => [mergeLookalikes(word), kind]));
const findFullWords = createShortFormIndex(KINDS_BY_WORD.keys());

const MIN_ABBREVIATION_LENGTH = 3;
/** Splitting takes exponential time in the worst case. */
const MAX_FUSED_LENGTH = 30;

const DISTINCTIVE_WORD = /^(?:imp|vin|hai|you|place)|punt|stake|wager|outlay|bonus|saldo|balance|moltiplicatore/;

/** The first pattern that fits the kinds of a label's words gives its field. */
const FIELD_RULES = [
    [/balance/, "balance"],
    // "Di cui bonus" may be part of the stake or of the return, so only arithmetic can place it.
    [/share/, "unassigned"],
    [/deduction|excluded (?!$|per$|including$)|(?<!^) excluded|(?:return|win).* excluding stake/, "ignored"],
    [/(?:return|win|total).* (?:including|excluding)|(?:return|win) bonus including/, "potentialReturn"],
    [/stake.* return|return.* stake|(?:stake|return).* odds|odds.* (?:stake|return)|stake bonus/, null],
    [
        /(?:odds|multiplier).* bonus|bonus (?:odds|multiplier)|potential (?:stake|amount)$|(?:stake|amount) potential$/,
        "ignored",
    ],
    [/bonus|(?:total|return|win) boost|boost (?:return|amount)/, "bonus"],
    [/return|(?:potential|total|amount) win|win (?:potential|amount|total)/, "potentialReturn"],
    [/multiplier|total odds|odds total/, "totalOdds"],
    [/(?:stake|amount) (?:unit|combination|per (?:amount|unit|combination|ticket))|unit (?:stake|amount)/, "unitStake"],
    [/^(?!.*(?:odds|win|potential|boost)).*(?:stake|amount|total ticket|ticket total)/, "stake"],
];

/** Phrases whose words mean something else on their own, each with a label of the same meaning. */
const IDIOMS = [
    [/cash(?:ed)? ?(?:out|in)|about to pay|profit boost|^incassa$/, "current payout"],
    [/bet ?(?:slip|ticket)(?! total)|^tot win$/, "slip"],
    [/^pay ?in\b/, "stake"],
    [/in caso di (?:vincita|successo)|(?<=pagare )in caso di|if (?:successful|all win)/, "payout"],
    [/^(?:grand|sub) ?total|^totale? (?:inc|compres)\w* (?:tax|tass\w+|vat)/, "total stake"],
    [/cash (?=stake)/, ""],
    [/bonus bets?$/, "balance"],
    [/^(costo|importo|totale) (?:del )?sistema$/, "importo totale"],
    [/^to win$/, "profit"],
    [/(total|amount) to pay/, "$1 due"],
    [/^to (?:pay|collect|return)|pa(?:y|id) ?out/, "total payout"],
];

/** Returns the kinds of the whole words that are run together in `text`, or null. */
function splitFusedWords(text) {
    if (!text) return [];
    if (text.length > MAX_FUSED_LENGTH) return null;
    for (let length = text.length; length > 1; length--) {
        const kind = KINDS_BY_MERGED_WORD.get(text.slice(0, length));
        const followingKinds = kind && splitFusedWords(text.slice(length));
        if (followingKinds) return [kind, ...followingKinds];
    }
    return null;
}

function getAbbreviationKind(word) {
    // A three-letter truncation may be a team's code: "VER", "SAL".
    const minLength = /.[aeiou]./.test(word) ? MIN_ABBREVIATION_LENGTH + 1 : MIN_ABBREVIATION_LENGTH;
    if (word.length < minLength || LEXICON_WORDS.has(word)) return null;
    const kinds = [...new Set(findFullWords(word).map((fullWord) => KINDS_BY_WORD.get(fullWord)))].sort();
    return kinds.length === 1 || kinds.join() === "amount,stake" ? kinds[0] : null;
}

const getKinds = (word) =>
    KINDS_BY_WORD.get(word) ?? getAbbreviationKind(word) ?? splitFusedWords(mergeLookalikes(word)) ?? "unknown";

/**
 * Returns `{ field, isDistinctive, unknownWords, isGrandTotal }`, where `field` is null unless `label` names a total.
 * A label that is not distinctive, such as "Bet" or "Returns", can also be part of a sentence.
 */
export function readTotalLabel(label) {
    const folded = foldedWords(label.replace("+", " con ").replace(/\/(?= ?bet)/i, " per ")).join(" ");
    const words = IDIOMS.reduce((text, idiom) => text.replace(...idiom), folded).split(" ");
    const kindsOfWords = words.map(getKinds);
    const kinds = kindsOfWords.flat().filter((kind) => kind !== "filler" && kind !== "unknown");
    const pattern = kinds.join(" ");
    // In "3 comb. Importo" and "Multipla Puntata", the first word belongs to the slip's terms.
    const opensWithTerm =
        /^(?:combination|per|including)/.test(pattern) || /^(?:multi|acca)\w* (?:punt|stak)/.test(folded);
    return {
        field: opensWithTerm ? null : (FIELD_RULES.find(([rule]) => rule.test(pattern))?.[1] ?? null),
        isDistinctive:
            words.some((word) => KINDS_BY_WORD.has(word)) && (kinds.length > 1 || DISTINCTIVE_WORD.test(folded)),
        unknownWords: words.filter((_, index) => kindsOfWords[index] === "unknown"),
        isGrandTotal: /total|including/.test(pattern),
    };
}
