// Lines that say what kind of slip this is: "TREBLE", "Sistema 2/3", "Doppie 3 comb. x 1,00", "5 selections".
import { parseAmount } from "@novanta/rules/money/amounts.js";
import { parseOdds } from "@novanta/rules/money/odds.js";
import { NAMED_COVERS } from "@novanta/rules/slips/systems.js";
import { anywhere, carveAll, holds, loosely, mapFreeCells, textOf, wholly } from "./cells.js";
import { isControl } from "./noise.js";

const cover = (name, legs, least) => ({
    name,
    legs,
    sizes: Array.from({ length: legs - least + 1 }, (_, index) => least + index),
});

const COVERS = [
    cover("Super Yankee|Canadian", 5, 2),
    cover("Super Heinz", 7, 2),
    cover("Heinz", 6, 2),
    cover("Goliath", 8, 2),
    cover("Lucky 31", 5, 1),
    cover("Lucky 63", 6, 1),
    ...Object.values(NAMED_COVERS),
];

const SIZES = [
    ["singola|single|sn?gl", "singole|singles|sn?gls"],
    ["doppia|ambo|double|dbl", "doppie|ambi|doubles|dbls"],
    ["tripla|terno|terzina|treble|tr?bl", "triple|terni|terzine|trebles|tr?bls"],
    ["quadrupla|quartina|four-? fold", "quadruple|quartine|four-? folds"],
    ...Object.entries({ quintupl: "five", sestupl: "six", settupl: "seven", ottupl: "eight" }).map(([stem, count]) => [
        `${stem}a|${count}-? fold`,
        `${stem}e|${count}-? folds`,
    ]),
];

const SIZE_WORD = loosely(SIZES.flat().join("|"));
/** The start of a second size on one line: "Doppie 1,00 Triple 2,00", "Doubles & Treble", "2/4 + 3/4". */
const NEXT_SIZE = new RegExp(
    `(?<=${SIZE_WORD}.*)(?:(?<=\\d\\W*) (?=${SIZE_WORD})| ?(?:[&+,]| and| e) (?=(?:\\d+ )?${SIZE_WORD}))` +
        "|(?<=\\d/\\d\\d?) ?[+,e-] (?=\\d+/\\d)",
    "i",
);
/** "2,3/4" and "2-3 su 4" are two sizes of four legs. */
const SIZE_LIST = /(?<=sistema\W+|system\W+)(\d(?: ?[,+-] ?\d)+) ?(?:\/|su|from) ?(\d+)/i;
const COMBINATIONS =
    "comb(?:inazion[ei]|inations?|s)?|cmb|col(?:onn[ae])?|bets?|lines?|wagers|scommesse|giocate|bollette|biglietti";
const LEGS = `selections|sels|legs|picks|events|matches|eventi|avvenimenti|selezioni|pronostici|partite
    |(?<=n[a-z°]*\\W*)(?:avv|esiti)|esiti giocati`;
const WHOLE = "(?<![\\d.,])(\\d{1,5})(?![.,]?\\d)";
const SUM = "\\d+(?:[.,]\\d{3}(?=[.,]))*(?:[.,]\\d\\d?)?";
const either = (first, second) => Number(first ?? second);

/** In order: each takes its words out of the line, so the next does not see them. */
const PHRASES = [
    ...COVERS.map((each) => [each.name.toLowerCase(), () => ({ cover: each })]),
    [
        "(?:fisse|bankers):? (\\d)|(?:(?<=\\d [+(,] )|con |with |(?=\\d \\w+ \\+))(\\d) (?:f|fiss[ae]|bankers?)",
        (...counts) => ({ bankerCount: either(...counts) }),
    ],
    [`${WHOLE} error[ei]|errori(?: ammessi)?:? ${WHOLE}`, (...counts) => ({ errorCount: either(...counts) })],
    [
        `${WHOLE}(?:-? (?:folds|u?ple)|'s)
        |(?:(?:multiple|gruppi|(?<!\\d )(?:combinazioni|colonne)) da|gruppo(?=.*comb)) ${WHOLE}(?! €)`,
        (...sizes) => ({ k: either(...sizes) }),
    ],
    [
        `${WHOLE}-? (?:fold|u?pla)|multipla d[ai] ${WHOLE}(?! €| eur)`,
        (...counts) => ({ legCount: either(...counts), isFold: true }),
    ],
    [
        `${WHOLE}-? (?:leg|pick|team(?= [ap])|${LEGS})|(?:${LEGS}) [:(]? ${WHOLE}`,
        (...counts) => ({ legCount: either(...counts) }),
    ],
    ...SIZES.flatMap(([one, many], index) => [
        [many, () => ({ k: index + 1 })],
        [one, () => ({ legCount: index + 1, isFold: true })],
    ]),
    ["sis(?:t|tem[ai])?|sys|systems?|perm|round robin", () => ({ isSystem: true })],
    ["multipl[ae]s?|accumulator|acca?|parlay|multi?", () => ({ isMultiple: true })],
    [`${WHOLE} (?:/|su|di|from|out of|of) ${WHOLE}`, (k, n) => ({ ratio: [Number(k), Number(n)] })],
    [`${WHOLE} (?:${COMBINATIONS})|(?:${COMBINATIONS}):? ${WHOLE}`, (...n) => ({ combinations: either(...n) })],
    [`${WHOLE} (?=x)x?|x ${WHOLE}(?! €)`, (...n) => ({ combinations: either(...n) })],
    [
        `\\+\\d{3,}|n|no|num(?:ber|ero)?|svuota tutto|tipo(?:logia)?|modalit[aà]|type|your|biglietto|schedina|ticket|slip
        |bet|win|football|soccer|calcio|a quota fissa|scommessa|giocata|integrale
        |ridotto|sviluppo|a correzione(?: d(?:'|i) errore)?|of|from|su|by|any|all|tutte le|quota|odds|d[ai]|a|at|per(?: line)?|ea(?:ch)?
        |cad(?:auna)?|ciascuna|l'un[ao]|x|e|f|euro?|gbp|tot(?:ale?)?|${COMBINATIONS}`,
        () => ({}),
    ],
].map(([words, describe]) => ({ pattern: anywhere(words), describe }));

/** A number of combinations and their stake, whatever they are called: "3 schede x 1,00". */
const STAKED_COUNT = /\d \p{L}+\.? (?:x|da|@) \D{0,4}\d+[.,]\d0/iu;

/** What a text says of the slip, or null when it also says anything else. */
function termsIn(text) {
    const terms = {};
    let rest = text
        .replace(/@ ?[\d.]+\/\d+|^(?:bet|slip|scommessa|giocata) \d+ (?:of|di) \d+/gi, "")
        .replace(/(?<=\d)(?=\p{L})(?!ine|eg)|(?<=\p{L}{3}|\bx)(?=\d)/giu, " ");
    for (const { pattern, describe } of PHRASES) {
        if (rest.search(pattern) < 0) continue;
        const [found] = rest.matchAll(pattern);
        Object.assign(terms, describe(...found.slice(1)));
        rest = rest.replace(pattern, " ");
    }
    // "10/01" is a date.
    const isPlainlySize =
        (terms.ratio?.[0] <= terms.ratio?.[1] || terms.k || terms.cover) &&
        (terms.isSystem ||
            (!terms.ratio && /^\p{L}+(?: \p{L}+)?:/u.test(text) && (terms.cover || !/:.*\p{L}/u.test(rest))) ||
            (terms.combinations && /comb(?!o)|col|bets|lines|[€£$]/i.test(text)) ||
            STAKED_COUNT.test(text));
    if (/\p{L}/u.test(rest) && !isPlainlySize) return null;
    const figures = rest.match(new RegExp(`[€£$]\\s?${SUM}|${SUM}(?:\\s?€(?!\\s?\\d))?`, "g")) ?? [];
    const counts = figures.filter((figure) => /^\d+$/.test(figure));
    return {
        ...terms,
        count: Number(counts[0]) || null,
        amounts: figures.filter((f) => !counts.includes(f)).map(parseAmount),
    };
}

/** In "Single 1 x 20.00", the amount is the stake per line, although its currency sign may be lost. */
const LINE_STAKE = /(?<![\d.,€£$])\d+ ?x ?\S?\d+[.,]\d\d$/i;

/** Returns the "total" cells of a heading such as "£10.00 Double 3.60", which holds the slip's stake and price. */
function readHeadingTotals(text, cell) {
    const [, stake] = /^[€£$ef]?\s?(\d+[.,]\d\d|(?<=[€£$])\d+)\s?€?\s?(?:\d+\W?)?\p{L}{3}/iu.exec(text) ?? [];
    const priceText = text
        .replace(LINE_STAKE, "")
        .replace(/\b(?:gbp|euro?|usd)\b/gi, "€")
        .replace(/\p{L}{2,}/gu, "#");
    const [price] = /(?<![€£$ef]\s?|[\d.,])(?:\d+[.,]\d\d|(\d+)\/(?!\1$)\d+|\+\d{3,})$/.exec(priceText) ?? [];
    const createTotal = (field, value) => ({ ...cell, role: "total", field, value, isAside: true });
    return [
        stake && createTotal("stake", parseAmount(stake)),
        price && createTotal("totalOdds", parseOdds(price)),
    ].filter(Boolean);
}

/** A bare "1/2" may be a pick or a date. It is a size under a heading that lacks one, or in a system's table of stakes. */
function listsSize({ ratio: [k, n], amounts, count }, above) {
    const headings = above.map(({ cells }) => cells[0]?.isSystem && cells[0]);
    const isTableRow = amounts.length + Boolean(count) > 1;
    return k > 0 && k <= n && (isTableRow ? headings.some(Boolean) : headings.at(-1) && !headings.at(-1).ratio);
}

/** "Doppia" is also short for the market "doppia chance". */
const DOUBLE_CHANCE = /^doppia\W+(?:12|1x|x2)(?: \d+[.,]\d\d)?$/i;

function markLine(line, above) {
    const isAside = ({ text }) => isControl(text) && !termsIn(text);
    const cells = line.cells.filter((cell) => (!cell.role && !isAside(cell)) || cell.role === "money");
    const text = textOf(cells);
    const listSizes = (_, sizes, legCount) =>
        sizes
            .match(/\d/g)
            .map((k) => `${k}/${legCount}`)
            .join(" + ");
    const parts = text
        .replace(SIZE_LIST, listSizes)
        .replace(/(?<=^sistema \d)-(?=\d+(?: \(|$))/i, "/")
        .split(NEXT_SIZE);
    const [terms, ...more] = parts.map(termsIn);
    if (!terms || more.includes(null) || DOUBLE_CHANCE.test(text)) return line;
    const { k, cover: named, ratio, legCount, isSystem, isMultiple, combinations, bankerCount } = terms;
    const isSize = Boolean(
        k || named || isSystem || (ratio && (listsSize(terms, above) || /su|from|comb|bets|col/i.test(text))),
    );
    const isCount =
        combinations &&
        (/comb|col/i.test(text) ||
            (/bet|ine|scommesse|bollette/i.test(text) &&
                (terms.amounts.length > 0 || /^(?:[nl]|bollette|tot)/i.test(text))));
    if (!isSize && !isCount && !legCount && !isMultiple && bankerCount === undefined) return line;
    const [first] = cells;
    const others = line.cells.filter((cell) => !cells.includes(cell));
    // "SINGOLA MULTIPLA SISTEMI" are tabs, all shown whichever is chosen.
    const areTabs = [legCount === 1 || k === 1, isMultiple, isSystem].filter(Boolean).length > 1;
    if (areTabs) {
        const chosen = textOf(cells.filter(({ highlighted }) => highlighted));
        const singles = /^sing(?:ol[ae]|les?)$/i.test(chosen) && { isSize: true, k: 1 };
        return {
            ...line,
            cells: [
                { ...first, text, role: "terms", amounts: [], isSystem: /^sistem|^system/i.test(chosen), ...singles },
            ],
        };
    }
    const cell = { ...first, ...terms, text, doubts: cells.flatMap(({ doubts }) => doubts), role: "terms", isSize };
    const sizes = more.map((size, index) => ({
        ...first,
        ...size,
        text: parts[index + 1],
        role: "terms",
        isSize: true,
    }));
    return { ...line, cells: [cell, ...sizes, ...(isSize || isCount ? [] : readHeadingTotals(text, cell)), ...others] };
}

const COUNT_COLUMN = anywhere("comb(?:inazioni|inations)?|col(?:onne)?|lines|bets|n|num|nr");
const SYSTEM_HEADER = wholly(
    `(?:(?:sistem[ai]|system|tipo(?:logia)?|type|n(?:um|o|°)?|${COMBINATIONS}|puntata|importo|imp|base|a|per|unit(?:ari[ao])?|stake|cost|tot(?:ale?)?|vincita|returns|max|min)\\W*){2,8}`,
);

/** Marks the header of a system's table, "Sistema Combinazioni Puntata", whose words are neither totals nor a bet. */
export function markSystemHeader(lines) {
    return lines.map((line) => {
        const text = textOf(line.cells);
        if (line.cells.length < 2 || text.search(COUNT_COLUMN) < 0 || !SYSTEM_HEADER.test(text)) return line;
        const isSystem = /^s[iy]st/i.test(text);
        return isSystem || /^t[iy]p|^bet\b.*(?:unit|per|\/)/i.test(text)
            ? { ...line, cells: [{ ...line.cells[0], text, role: "terms", amounts: [], isSystem }] }
            : line;
    });
}

const BUILDER =
    anywhere(`(?:bet|match) builder(?:\\+|, all .*)?|build a bet|same game (?:parlay|multi)(?:tm|\\+)?|sg[pm]x?|my combo|(?:crea|componi) (?:la tua )?(?:scommessa|combo)
    |request a bet|#your odds|(?:multipla|combo) stesso evento|combo (?:builder|personalizzata)`);

const OF_BUILDERS = /^\W*(?:double|treble|acca|accumulator|multiple|\d-? ?fold)(?!\p{L}| chance| result)/iu;

/** "Bet Builder Double" or "SGP+" heads the whole slip, and none of its builders. */
const describeBuilder = ({ 0: words, index, input }) => ({
    role: OF_BUILDERS.test(input.slice(index + words.length)) || /^s.*[+x]$/i.test(words) ? "noise" : "builder",
});

/** Beside a builder's heading, this applies to each of its player bets. */
const SUBSTITUTE_BADGE = wholly("sub on play on|super sub|duo");

const markSubstituteBadge = (line) =>
    mapFreeCells([line], (cell) =>
        SUBSTITUTE_BADGE.test(cell.text) ? { ...cell, role: "noise", isSubstituteBadge: true } : cell,
    )[0];

const LABELLED_CODE = /^[\p{L} .]+: ?\d{4,}$/u;

/** A heading may share its line with a labelled code, or with one button or badge that is not in our vocabulary. */
function markHeading(line, linesAbove, { isTeam, roleOf }) {
    if (line.cells.length > 2 && line.cells.some(({ role, text }) => !role && isTeam(text) && !termsIn(text)))
        return line;
    const marked = markLine(line, linesAbove);
    if (marked !== line || line.cells.length !== 2) return marked;
    const isBadge = ({ role, text }) =>
        !role &&
        (LABELLED_CODE.test(text) ||
            (/^(?!.* vs? )[\p{L}\d #]+$/iu.test(text) && roleOf(text).role === "plain" && !isTeam(text)));
    const variants = line.cells.flatMap((cell, index) =>
        isBadge(cell)
            ? markLine({ ...line, cells: line.cells.with(index, { ...cell, role: "plain" }) }, linesAbove)
            : [],
    );
    return variants.find((variant) => holds(variant, "terms")) ?? line;
}

export function markTerms(lines, knowledge) {
    const marked = [];
    for (const line of carveAll(lines, BUILDER, describeBuilder))
        marked.push(holds(line, "builder") ? markSubstituteBadge(line) : markHeading(line, marked, knowledge));
    return marked;
}
