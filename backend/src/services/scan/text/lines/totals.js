import { parseAmount } from "@novanta/rules/money/amounts.js";
import { parseOdds } from "@novanta/rules/money/odds.js";
import { carveAll, cellsOf, holds, loosely, mapFreeCells, overlap, textOf } from "./cells.js";
import { PRICE_LABEL } from "./prices.js";

/** For each field: labels that are clear anywhere, and labels that count only at the start of a cell. */
const LABELS = {
    balance: ["saldo|balance"],
    ignored: [
        `cash(?:ed)? (?:out|in)|about to pay|(?:live|current) odds|quota attuale|vin(?:cita)? min(?:ima)?|min(?:imum)? (?:returns?|win|payout|stake)|profit boost
        |(?:puntata|importo) min(?:im[ao])?|incassa`,
        "tax|tass[ae]|to win|profit|resto|change|contanti|cash",
    ],
    unitStake: [
        "unit stake|stake per (?:bet|line|combination)|(?:importo|puntata|posta) (?:(?:per |a )?(?:comb(?:inazione)?|colonna)|unitari[ao])",
    ],
    potentialReturn: [
        `(?:potenzial[ei] |possibil[ei] |totale |importo )?vinc(?:it[ae]|(?=[. ]*(?:pot|tot|max)))(?: (?:pot(?:enziale)?|tot(?:ale)?|massima|max|possibile|lorda|netta|stimata|prevista|teorica|complessiva))*|vin max|(?:pagamento|ritorno|incasso) (?:potenziale|massimo|previsto|stimato)
        |(?:(?:total|est(?:imated)?|pot(?:ential)?|max(?:imum)?|poss(?:ible)?) )+(?:returns?|payout|winnings|win)|to (?:return|pay|collect)|you could win`,
        "returns?|returned|payout|winnings|ritorno",
    ],
    totalOdds: [
        "q(?:uota)? (?:tot(?:ale)?|complessiva|finale)|totale quot[ae]|molt(?:iplicatore)? tot(?:ale)?|moltiplicatore|prodotto quote|(?:total|combined|overall|acca|accumulated) (?:odds?|price)",
    ],
    bonus: ["(?:max |importo |acca |multi |win )?bonus(?: multipla| max)?|(?:acca|multi|win) boost"],
    stake: [
        `(?:tot(?:ale)? )?(?:puntata|imp(?:orto)?)(?: (?:tot(?:ale)?|scommess[oa]|giocat[oa]|pagato|versato|puntata))*|somma giocata|hai (?:giocato|puntato)|you (?:staked|bet|paid)|(?:total )?outlay
        |tot(?:ale)? (?:giocat[oa]|scommess[oa]|pagato)|(?:total |your |free bet )?(?:staked?|wager)(?: amount)?|bet amount|amount (?:paid|staked|wagered)|total[e]?(?= (?:eur|gbp|[€£]))|tot(?:ale)? (?:da pagare|biglietto)|place bet|costo (?:biglietto|totale)|total (?:bet|cost|paid)`,
        "bet|payment|amount|risk|cost|costo|posta|giocat[ao]",
    ],
};

const CURRENCY = "(?:[€£$₦]|euro?|gbp|usd|ngn)";
const RARER_CURRENCY = "(?:r|ksh|kes|ghs|tzs|ugx|aud|cad|chf)";
// A currency sign is often read as a letter.
const SIGN_BEFORE = `(?:\\(?${CURRENCY}\\)?|(?:[efsn#]|${RARER_CURRENCY})(?=\\s?\\d))`;
const FIGURE = "[+]?\\d(?:[\\d.,/]|(?<=[\\d.,])o|(?<=[.,]) (?=\\d\\d\\b)| (?=[.,]?\\d{2,3}\\b))*";
const VALUE = `(?:${SIGN_BEFORE}[\\s:]*)?(?<figure>${FIGURE})(?:\\s?(?:${CURRENCY}|[ec](?!\\p{L})))?`;
const PERCENT = "\\(?\\+?(?<percent>\\d+(?:[.,]\\d+)?)\\s?%\\)?";
const LONE_VALUE = new RegExp(`^@?\\s?(?:${PERCENT}|${VALUE})$`, "iu");
const MONEY = new RegExp(
    `${CURRENCY}\\s?\\d[\\d.,]*|\\d[\\d.,]*\\s?${CURRENCY}(?!\\p{L})|^\\d{1,3}(?:[.,]\\d{3})+[.,]\\d\\d$`,
    "giu",
);

const PATTERNS = Object.entries(LABELS).map(([field, [clear, opening]]) => {
    const label = `(?<!\\p{L})${loosely(clear)}${opening ? `|^${loosely(opening)}(?!\\+?\\d{3}$)` : ""}`;
    const tail = `[\\s.:=@]*(?:${PERCENT}[\\s:]*)?(?:${VALUE}|${SIGN_BEFORE}?:?$)`;
    return { field, pattern: new RegExp(`(?:${label})${tail}`, "giu") };
});

/** "Bet: 55.00" is a stake, but "Bet: 1X2", "Giocata: 2" and "To Win 2nd Half" are not. */
const PICK_AFTER_LABEL = /^(?:bet|giocata|to win)\W*(?:(?:1|2|12)$|\d+(?:\s?[-/+(]|\s?(?!eur|gbp|usd|[ec]$)\p{L}))/iu;

function parseValue(field, { figure, percent }) {
    // "70 36" and "080" have lost a decimal separator, or are not amounts.
    const digits = /\d \d\d$|^0\d+$/.test(figure) ? null : figure?.replace(/o/gi, "0").replace(/ |[.,]$/g, "");
    const asAmount = digits && parseAmount(digits.replace("+", ""));
    const value = field === "totalOdds" && digits ? (parseOdds(digits) ?? asAmount) : asAmount;
    return { value: value ?? null, ...(percent && { percent: parseAmount(percent) }) };
}

const isValue = (cell) => Boolean(cell) && !cell.role && LONE_VALUE.test(cell.text);

/** Whether `cell` is a stain or a remnant of a leader: a few non-digits, or doubtful text with no amount in it. */
const isStrayText = (cell) => /^\D{1,3}$/.test(cell.text) || (cell.doubts.length > 0 && !/\d[.,]\d\d/.test(cell.text));

/** Returns the cells of `label`'s value: the next on its line, or else the nearest straight below or above it. */
function findValueCells(label, lines, row) {
    const followingCells = lines[row].cells.slice(lines[row].cells.indexOf(label) + 1);
    const rest = followingCells.filter((cell) => !isStrayText(cell) || cell === followingCells.findLast(isValue));
    if (isValue(rest[0])) return rest.slice(0, rest[0].text.includes("%") && isValue(rest[1]) ? 2 : 1);
    const isUnread = rest[0] && (rest[0].role === "blur" || (!rest[0].role && /\d[.,]\d\d/.test(rest[0].text)));
    if (label.field === "ignored" || isUnread) return [];
    const distance = ({ box }) => Math.abs(box.y + box.height / 2 - label.box.y - label.box.height * 0.6);
    // A cell in another column can form a line of its own between a label and its value.
    const findAlignedLine = (step) =>
        [lines[row + step], lines[row + 2 * step]].find((line) => line?.cells.some((cell) => overlap(cell, label)));
    const isHeaderRow = cellsOf([lines[row]], "total").length > 2;
    return [findAlignedLine(1), findAlignedLine(-1)]
        .filter((line, index) =>
            line?.cells.every(
                (cell) =>
                    (isHeaderRow && index === 0) ||
                    isValue(cell) ||
                    cell.role === "value" ||
                    (!/\d/.test(cell.text) && cell.box.x > label.box.x),
            ),
        )
        .flatMap(({ cells }) => cells.filter((cell) => isValue(cell) && overlap(cell, label)))
        .filter((cell) => distance(cell) < 3 * Math.max(cell.box.height, label.box.height))
        .sort((a, b) => distance(a) - distance(b))
        .slice(0, 1);
}

/** Beside "Stake" or "Returns", a bare "Odds" is the price of the whole slip. */
function markBareOdds(lines) {
    const hasLabel = (line) => cellsOf([line], "total").some(({ field }) => !["ignored", "balance"].includes(field));
    const isFooter = (line) => hasLabel(line) && line.cells.filter(({ role }) => !role).length === 1;
    return mapFreeCells(lines, (cell, line) =>
        PRICE_LABEL.test(cell.text) && isFooter(line)
            ? { ...cell, role: "total", field: "totalOdds", value: null }
            : cell,
    );
}

const BARE_TOTAL = /^t[o0]tale?\W+\d+[.,][05]0\W*$/i;
const STAKE_LIKE = new RegExp(
    `^(?=.*${loosely("total|import|puntat|giocat|somma|stake|amount|paid")})\\D+\\d+[.,][05]0\\D{0,5}$`,
    "i",
);

/**
 * Where no stake is labelled, it is a round amount under a label that suggests one, next to the other totals. "Total" alone
 * also names a market, so it counts only where no price follows it.
 */
function markInferredStake(lines, { roleOf }) {
    const row = lines.findLastIndex((line) => line.cells.some(isValue) && !holds(line, "total"));
    if (row < 0 || cellsOf(lines, "total").some(({ field }) => field === "stake")) return lines;
    const { cells } = lines[row];
    const isBesideTotals = [lines[row - 1], lines[row + 1]].some((line) => line && holds(line, "total"));
    const isStakeLike =
        isBesideTotals &&
        cells.length === 2 &&
        STAKE_LIKE.test(textOf(cells)) &&
        roleOf(cells[0].text).role !== "wording";
    if (!isStakeLike && !BARE_TOTAL.test(textOf(cells))) return lines;
    return mapFreeCells(lines, (cell) =>
        cell === cells[0] ? { ...cell, role: "total", field: "stake", value: null } : cell,
    );
}

/** Marks labelled sums as "total" cells with a `field` and a `value`, and other sums of money as "money". */
export function markTotals(lines, knowledge) {
    const carved = PATTERNS.reduce(
        (marked, { field, pattern }) =>
            carveAll(
                marked,
                pattern,
                ({ groups, input }) =>
                    !PICK_AFTER_LABEL.test(input) && { role: "total", field, ...parseValue(field, groups) },
            ),
        mapFreeCells(lines, (cell) => ({ ...cell })),
    );
    const labelled = markInferredStake(markBareOdds(carved), knowledge);
    labelled.forEach(({ cells }, row) => {
        for (const label of cells.filter(({ role, value }) => role === "total" && value === null)) {
            for (const cell of findValueCells(label, labelled, row)) {
                Object.assign(label, parseValue(label.field, LONE_VALUE.exec(cell.text).groups), {
                    doubts: cell.doubts,
                });
                cell.role = "value";
            }
        }
    });
    return carveAll(labelled, MONEY, ([text]) => ({ role: "money", value: parseAmount(text) }));
}
