// Marks as noise the labels of a leg's fields. A label outside our vocabulary is learned from the slip: a word that
// recurs at one position in most legs and means nothing in a bet.
import { rightOf } from "../../image/boxes.js";
import { range } from "../../image/numbers.js";
import { isSound } from "../legs/bet.js";
import { gapBetween } from "../legs/spacing.js";
import { holdsMisspelling } from "../wording/spelling.js";
import { carveAll, cellsOf, loosely, mapFreeCells, pieceOf } from "./cells.js";
import { PRICE_LABEL } from "./prices.js";
import { isNameText } from "./teams.js";
import { joinCells } from "./wrapped.js";

const COLON_LABELS = `(?:your |my )?(?:pick|selection|choice|prediction)|(?:(?:la |il )?tu[ao] )?(?:scelta|pronostico)|^(?:la tua )?giocata
    |^(?:your )?bet(?: type| on)?|tipo|type|market|tip|event|match|mercato|pronostico|selezione|^outcome|^game
    |(?:tipo )?scomm(?:essa|[.])?|evento|partita|avvenimento|^gioco|^classe|^(?:player|giocatore|linea|side|period[o]?|option|opzione)`;
const BARE_LABELS = `pick|market|mkt|selection|sel|fixture|event|backing|(?:you )?(?:backed|picked)|hai scelto|kick.?off|starts|evento|ev|avv|partita|incontro|gara|inizio
    |tipo|mercato|merc|pronostico|pron|selezione|scelta`;
const FIELD_LABEL = new RegExp(
    `(?:^|(?<!nessuna|\\b(?:[dn]el(?:la)?|the|in|of|fine|per))\\s)${loosely(COLON_LABELS)}\\s?:|^${loosely(BARE_LABELS)}(?:\\.? ?:|\\.?(?=\\s|$))`,
    "giu",
);
const COMPETITION_FIELD = new RegExp(
    `^${loosely("manif(?:estazione)?|comp(?:etition|etizione)?|torneo|league")}\\.? ?:[^:]*$`,
    "giu",
);
/** An event code or a padded row number before a leg's text. */
const LEADING_CODE = /^(?:\(?\d[\dOo]{2,4}\)?|0\d|#\d+)(?= [\p{L}\d])/gu;
/** Before a match, also letters with digits, as in "ITA1" and "N° 123", or a counter such as "2/4". */
const CODE_BEFORE_MATCH =
    /^(?:\p{L}{1,4}[.°#]? ?\d{3,}|\p{L}{1,3}[.°#] ?\d+|\p{Lu}{3}\d|\d{3,}|\d\d?\/(?<count>\d\d?))(?=(?::| -)? \p{L}.*(?:-| (?:vs?\.?|[/:x]) )\s?\p{L})/giu;
const CODE_AFTER_MATCH = /(?<=(?:-| vs?\.? | [/:x] ).*\p{L} )\(\d{3,}\)?$/giu;
const OPENING_LABEL = /^\p{L}{2,}(?=\.? ?:)/u;
const AFFIXES = [/^\(?(?:\p{L}{2,}|\d+)[.)]?(?= )/gu, /(?<= )(?:\(?\p{L}{2,}|\(\d+)[.)]?$/gu];
const UNKNOWN_LABEL = /^\p{L}[\p{L}.]+(?:(?: [\p{L}.]+){0,2}(?= ?: ?\S)| \d\d?(?=(?::| -) \S))/u;
const TEAM_FIELD =
    /^(?:(?<home>home(?: team)?|(?:squadra (?:di )?|sq\. ?)?casa|(?:team|squadra) [1a])|(?<away>away(?: team)?|(?:squadra |sq\. ?)?(?:ospit[ei]|trasferta)|(?:team|squadra) [2b]))(?: ?: ?(?<value>.+)|:?$)/i;
const LAST_WORD = /(?<=^| )(?:\p{L}{1,2}|\p{L}[\p{L}.]*\.\p{L}+\.?|\p{L}{2,6}[.:]+):?$/u;
const MIN_LABEL_RATIO = 0.75;

const describeNoise = () => ({ role: "noise" });
const describeLabel = () => ({ role: "noise", isFieldLabel: true });

function learnOpeningLabels(lines, { isTeam, roleOf }) {
    const words = lines.flatMap(
        ({ cells }) => OPENING_LABEL.exec(cells.find(({ role }) => !role)?.text ?? "")?.[0].toLowerCase() ?? [],
    );
    return words
        .filter((word, index) => words.indexOf(word) < index && roleOf(word).role === "plain" && !isTeam(word))
        .map((word) => `${loosely(word)}\\.? ?(?::|$)`);
}

/** An unknown word or a code at one end of several cells could name a statistic or a player, but not of different markets. */
export function markRecurringAffixes(lines, { betOf, isTeam, roleOf }) {
    const getShape = (text) => text.toLowerCase().replace(/\d+/g, "#");
    function markAffix(someLines, pattern) {
        const uses = someLines
            .flatMap(({ cells }) => cells.filter(({ role }) => !role))
            .flatMap(({ text }) =>
                [...text.matchAll(pattern)].map(([affix]) => ({ text, affix, rest: text.replace(pattern, "").trim() })),
            );
        return carveAll(someLines, pattern, ([affix], cell) => {
            const similarUses = uses.filter((use) => getShape(use.affix) === getShape(affix));
            const isMeaningless = (use) =>
                /\d/.test(use.affix) ? !/^\W*(?:[12]|12)\W*$/.test(use.affix) : !roleOf(use.affix).isAllKnown;
            if (similarUses.length < 2 || isTeam(affix) || !similarUses.some(isMeaningless)) return null;
            if (
                similarUses.some(
                    ({ text }) => isSound(betOf([text])) || (betOf([text]).named && betOf([text]).market === "other"),
                )
            )
                return null;
            const bets = similarUses
                .map(({ rest }) => betOf([rest]))
                .filter((bet) => bet.named && bet.market !== "other");
            const markets = new Set(
                bets.filter(({ player, doubts }) => !player && !doubts.player).map(({ market }) => market),
            );
            const isInMatch = cellsOf(someLines, "match").some(({ text }) => text.includes(affix));
            const hasMarket = () => betOf([cell.text.replace(pattern, "").trim()]).named;
            return markets.size > 1 && !isInMatch && (!/\d/.test(affix) || hasMarket()) && describeLabel();
        });
    }
    return AFFIXES.reduce(markAffix, lines);
}

/** In a form of two columns, an unknown word that lines up with the known labels is a label too. */
function markLabelColumn(lines, { isTeam, roleOf }) {
    const fields = lines
        .map(({ cells }) => cells)
        .filter(([label, value]) => value && /^\p{L}{3,}[.:]*$/u.test(label.text));
    const knownFields = fields.filter(([{ role, text }]) => role === "noise" || PRICE_LABEL.test(text));
    const isAligned = (a, b) =>
        [0, 1].every((index) => Math.abs(a[index].box.x - b[index].box.x) < a[index].box.height / 2);
    const labels = fields
        .filter(
            (field) =>
                new Set(knownFields.filter((known) => isAligned(field, known)).map(([{ text }]) => text)).size > 1,
        )
        .map(([label]) => label)
        .filter(({ text }) => roleOf(text).role === "plain" && !isTeam(text));
    return mapFreeCells(lines, (cell) => (labels.includes(cell) ? { ...cell, role: "noise" } : cell));
}

function markCodes(lines, { isTeam }) {
    const firstCells = lines.map(({ cells }) => cells[0]);
    const counterTexts = firstCells.flatMap(({ text }) => /^\d\d?\/\d\d? /.exec(text) ?? []);
    const isCounter = ({ count }) =>
        range(1, Number(count)).every((index) => counterTexts.includes(`${index}/${count} `));
    const describeCode = ({ groups }, cell) =>
        firstCells.includes(cell) && !isTeam(cell.text) && (!groups?.count || isCounter(groups)) && describeNoise();
    const marked = [CODE_BEFORE_MATCH, LEADING_CODE].reduce(
        (result, pattern) => carveAll(result, pattern, describeCode),
        lines,
    );
    return carveAll(marked, CODE_AFTER_MATCH, describeNoise);
}

export function markFieldLabels(lines, knowledge) {
    const { roleOf } = knowledge;
    const withHeadings = carveAll(markCodes(lines, knowledge), COMPETITION_FIELD, () => ({ role: "heading" }));
    const opensPhrase = ({ 0: label, input }) =>
        !label.endsWith(":") &&
        label !== input &&
        roleOf(input.slice(label.length + 1)).looseWords > roleOf(input).looseWords;
    const withKnownLabels = carveAll(withHeadings, FIELD_LABEL, (match) => !opensPhrase(match) && describeLabel());
    const marked = markLabelColumn(withKnownLabels, knowledge);
    const learned = [...new Set(learnOpeningLabels(marked, knowledge))];
    return learned.length > 0
        ? carveAll(marked, new RegExp(`^(?:${learned.join("|")})`, "giu"), describeLabel)
        : marked;
}

/** Splits "Category: Match Result" at the colon. The unknown words become a cell that a leg may use or leave out. */
export function splitUnknownLabels(lines, { betOf, isTeam, roleOf }) {
    return mapFreeCells(lines, (cell) => {
        const [label] = UNKNOWN_LABEL.exec(cell.text) ?? [];
        if (!label || cell.doubts.length > 0 || roleOf(label).role !== "plain" || isTeam(label)) return cell;
        if (holdsMisspelling(label) || isSound(betOf([cell.text]))) return cell;
        return [pieceOf(cell, 0, label.length), pieceOf(cell, label.length)];
    });
}

/** Turns "Home: Leeds" and "Away: Fulham", on one line or two, into one "home - away" cell. */
export function joinLabelledTeams(lines, knowledge) {
    const fields = lines.flatMap(({ cells }) =>
        cells.flatMap((cell, index) => {
            const { home, away, value } = (!cell.role && TEAM_FIELD.exec(cell.text)?.groups) || {};
            const name = value ? pieceOf(cell, cell.text.length - value.length) : cells[index + 1];
            const isField = (home || away) && name && !name.role && isNameText(name.text, knowledge);
            return isField ? { isHome: Boolean(home), name, cells: [cell, name] } : [];
        }),
    );
    const replacements = new Map();
    fields.slice(1).forEach((away, index) => {
        const home = fields[index];
        if (!home.isHome || away.isHome || gapBetween(home.name, away.name) > 1.5) return;
        for (const cell of [...home.cells, ...away.cells]) replacements.set(cell, []);
        replacements.set(home.cells[0], joinCells(home.name, away.name, " - "));
    });
    return mapFreeCells(lines, (cell) => replacements.get(cell) ?? cell).filter(({ cells }) => cells.length > 0);
}

export function dropPriceLabels(lines, { betOf, isTeam, roleOf }) {
    const cells = lines.flatMap((line) => line.cells.filter((_, index) => line.cells[index + 1]?.isSure));
    const words = cells.map(({ role, text }) => !role && LAST_WORD.exec(text)?.[0].toUpperCase());
    // After a pick, "x" is a multiplication sign and not a draw.
    const followsPick = (cell) => {
        const lineCells = lines.find((line) => line.cells.includes(cell)).cells;
        const previous = lineCells[lineCells.indexOf(cell) - 1];
        const bet = betOf([cell.text.slice(0, -2) || (previous && !previous.role ? previous.text : "")]);
        return isSound(bet) || (bet.hasPick && !bet.named);
    };
    const isMeaningless = (word) =>
        /^x$/i.test(word)
            ? cells.some(followsPick)
            : ["plain", "noise"].includes(roleOf(word).role) && !betOf([word]).hasPick && !isTeam(word);
    const isLabel = (word) =>
        word &&
        words.filter((other) => other === word).length >= Math.max(2, MIN_LABEL_RATIO * cells.length) &&
        isMeaningless(word);
    return mapFreeCells(lines, (cell, line) => {
        const isBeforeWrappedPrice =
            cell === line.cells.at(-1) && lines[lines.indexOf(line) + 1]?.cells[0]?.role === "price";
        const lastWord = cell.text.split(" ").at(-1);
        if (isBeforeWrappedPrice && (PRICE_LABEL.test(lastWord) || /^at$/i.test(lastWord)))
            return pieceOf(cell, 0, cell.text.length - lastWord.length);
        const price = line.cells[line.cells.indexOf(cell) + 1];
        // "@" is often read as a zero.
        if (cell.text === "0" && price?.isSure && price.box.x - rightOf(cell.box) < cell.box.height) return [];
        const word = words[cells.indexOf(cell)];
        if (!isLabel(word)) return cell;
        const remainder = pieceOf(cell, 0, cell.text.length - word.length);
        // "SOST." after "O SUO" completes a phrase.
        const endsPhrase = remainder && roleOf(remainder.text).looseWords > roleOf(cell.text).looseWords;
        return endsPhrase ? cell : remainder;
    });
}
