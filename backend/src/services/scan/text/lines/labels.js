// Marks as noise the labels of a leg's fields, and its codes.
import { range } from "../../image/numbers.js";
import { BANKER_WORD } from "./bankers.js";
import { isSound } from "../legs/bet.js";
import { areAligned } from "../legs/spacing.js";
import { carveAll, loosely, mapFreeCells } from "./cells.js";
import { PRICE_LABEL } from "./prices.js";
import { COUNTRY_CODES, HALF_AND_FULL } from "./teams.js";

const COLON_LABELS = `(?:your |my )?(?:pick|selection|choice|prediction)|(?:(?:la |il )?tu[ao] )?(?:scelta|pronostico)|^(?:la tua )?giocata
    |^(?:your )?bet(?: type| on)?|tipo|type|market|tip|event|match|mercato|pronostico|selezione|^outcome|^game
    |(?:tipo )?scomm(?:essa|[.])?|evento|partita|avvenimento|^gioco|^tipp(?:/esito)?|^classe|^(?:player|giocatore|linea|side|period[o]?|option|opzione)`;
const BARE_LABELS = `pick|outcome|market|mkt|selection|sel|fixture|event|backing|(?:you )?(?:backed|picked)|hai scelto|kick.?off|starts?|evento|ev|avv|partita|incontro|gara|inizio
    |es(?=[.])|tipo|mercato|merc|pronostico|pron|selezione|scelta`;
const FIELD_LABEL = new RegExp(
    `(?:^|(?<!nessuna|\\b(?:[dn]el(?:la)?|the|in|of|fine|per))\\s)${loosely(COLON_LABELS)}\\s?:|^${loosely(BARE_LABELS)}(?:\\.? ?:| \\d\\d?:(?= \\S\\S)|\\.?(?=\\s|$))`,
    "giu",
);
const COMPETITION_FIELD = new RegExp(
    `^${loosely("manif(?:estazione)?|comp(?:etition|etizione)?|torneo|league")}(?:\\.? ?:[^:]*$|\\. (?!.*(?:vincente|:)).+$)`,
    "giu",
);
/** An event code, a padded row number or a counter such as "2/4" before a leg's text. */
const LEADING_CODE = /^(?:\(?\d[\dOo]{2,4}\)?|0\d|#\d+|\d\d?\/(?<count>\d\d?))(?= [\p{L}\d])/gu;
/** Before a match, also letters with digits, as in "ITA1" and "N° 123". */
const CODE_BEFORE_MATCH =
    /^(?:\p{L}{1,4}[.°#]? ?\d{3,}|\p{L}{1,3}[.°#] ?\d+|\p{Lu}{3}\d|\d{3,}|(?:1[3-9]|[2-9]\d)(?! de | or? | min))(?=(?::| -)? \p{L}.*(?:-| (?:vs?\.?|[/:x]) )\s?\p{L})/giu;
const CODE_AFTER_MATCH = /(?<=(?:-| vs?\.? | [/:x] ).*\p{L} )\(\d{3,}\)?$/giu;
const LEAGUE_CODE = `(?:${COUNTRY_CODES})\\d`;
/** A column of league codes may fuse with the text on either side of it. */
const FUSED_LEAGUE_CODE = new RegExp(`^\\(?${LEAGUE_CODE}\\)?(?= |$)|(?<= )${LEAGUE_CODE}$`, "g");
const RESULT_LABEL = /^(?:result|risultato)(?: ?:|$)/giu;
const OPENING_LABEL = /^\p{L}{2,}(?=\.? ?:)/u;

const describeNoise = () => ({ role: "noise" });
export const describeLabel = () => ({ role: "noise", isFieldLabel: true });

function learnOpeningLabels(lines, { isTeam, roleOf }) {
    const words = lines.flatMap(
        ({ cells }) => OPENING_LABEL.exec(cells.find(({ role }) => !role)?.text ?? "")?.[0].toLowerCase() ?? [],
    );
    return words
        .filter((word, index) => words.indexOf(word) < index && roleOf(word).role === "plain" && !isTeam(word))
        .filter((word) => word.search(BANKER_WORD) < 0)
        .map((word) => `${loosely(word)}\\.?(?: ?:|$|(?= ))`);
}

/** In a form of two columns, an unknown word that lines up with the known labels is a label too. */
function markLabelColumn(lines, { isTeam, roleOf }) {
    const fields = lines
        .map(({ cells }) => cells)
        .filter(([label, value]) => value && /^\p{L}{3,}[.:]*$/u.test(label.text));
    const knownFields = fields.filter(([{ role, text }]) => role === "noise" || PRICE_LABEL.test(text));
    const isAligned = (a, b) => [0, 1].every((index) => areAligned(b[index].box, a[index].box));
    const labels = fields
        .filter(
            (field) =>
                new Set(knownFields.filter((known) => isAligned(field, known)).map(([{ text }]) => text)).size > 1,
        )
        .map(([label]) => label)
        .filter(({ text }) => roleOf(text).role === "plain" && !isTeam(text));
    return mapFreeCells(lines, (cell) => (labels.includes(cell) ? { ...cell, role: "noise" } : cell));
}

/** Below a labelled market that lacks its pick, "Result" labels that pick and names no second market. */
function markPickLabels(lines, { betOf }) {
    return lines.flatMap((line, row) => {
        const [label, market] = lines[row - 1]?.cells ?? [];
        const isLabelled =
            market && !market.role && ["noise", "total"].includes(label.role) && /^\D+$/.test(label.text);
        return isLabelled && betOf([market.text]).named && !isSound(betOf([market.text]))
            ? carveAll([line], RESULT_LABEL, describeLabel)
            : line;
    });
}

function markCodes(lines, { isTeam }) {
    const firstCells = lines.map(({ cells }) => cells[0]);
    const counterTexts = firstCells
        .filter(({ text }) => !HALF_AND_FULL.test(text))
        .flatMap(({ text }) => /^\d\d?\/\d\d? /.exec(text) ?? []);
    const isCounter = ({ count }, { text }) =>
        (count > 1 || /-| vs?\.? /i.test(text)) &&
        range(1, Number(count)).every((index) => counterTexts.includes(`${index}/${count} `));
    const describeCode = ({ groups }, cell) =>
        firstCells.includes(cell) &&
        !(/^1[89]\d\d /.test(cell.text) && isTeam(cell.text)) &&
        (!groups?.count || isCounter(groups, cell)) &&
        describeNoise();
    const marked = [CODE_BEFORE_MATCH, LEADING_CODE].reduce(
        (result, pattern) => carveAll(result, pattern, describeCode),
        lines,
    );
    return [CODE_AFTER_MATCH, FUSED_LEAGUE_CODE].reduce(
        (result, pattern) => carveAll(result, pattern, describeNoise),
        marked,
    );
}

export function markFieldLabels(lines, knowledge) {
    const { roleOf } = knowledge;
    const withHeadings = carveAll(markCodes(lines, knowledge), COMPETITION_FIELD, () => ({ role: "heading" }));
    const opensPhrase = ({ 0: label, input }) =>
        !label.endsWith(":") &&
        label !== input &&
        roleOf(input.slice(label.length + 1)).looseWords > roleOf(input).looseWords;
    const withKnownLabels = carveAll(withHeadings, FIELD_LABEL, (match) => !opensPhrase(match) && describeLabel());
    const marked = markPickLabels(markLabelColumn(withKnownLabels, knowledge), knowledge);
    const learned = [...new Set(learnOpeningLabels(marked, knowledge))];
    return learned.length > 0
        ? carveAll(marked, new RegExp(`^(?:${learned.join("|")})`, "giu"), describeLabel)
        : marked;
}
