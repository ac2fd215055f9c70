import { anywhere, carveAll, loosely, mapFreeCells, overlap, textOf, wholly } from "./cells.js";
import { PRICE_LABEL } from "./prices.js";

const SETTLED = wholly(
    "won|lost|loss|lose|settled|cashed out|non vincente|(?:vint|pers|pagat|conclus|terminat)[ao]|vincente|perdente|ended|finished|final",
);

const FURNITURE =
    wholly(`(?:evento?|leg|selezione|selection) 1 (?:di|of) 1|open|pending|(?:not |un)settled|unavailable|suspended|paid out|accepted|to run|vendut[ao]|(?:modifica|piazza) scommessa|cancella tutto|running|live|in-? play|void|new|apert[ao]|in corso|in attesa|accettat[ao]|prematch|sport|sports
    |(?:my |open |settled |all |edit |place )bets?|(?:clear )?bet (?:slip|placed)|(?:load |share )?booking code|codice prenotazione|(?:bet )?receipt|share|remove(?: all)?|clear(?: all)?|delete|close|done|rebet
    |(?:see|show|hide|view) (?:more|less|legs|details|selections|picks|options|stats)|reuse selections?|(?:ticket|bet) details|watch live|box score|play-by-play|no return
    |(?:match )?stats|h2h|pre-? match|da giocare|segui live|in s?vantaggio|gioca(?: ora)?|scommetti(?: ora)?|prenota|svuota(?: tutto)?|condividi|(?:rimuovi|elimina)(?: tutt[oe])?|(?:mostra|nascondi) (?:opzioni|dettagli|selezioni|eventi)|chiudi|rigioca|dettaglio?|statistiche
    |(?:la (?:mia|tua) )?schedina|ricevuta|(?:il (?:mio|tuo) )?biglietto|le mie (?:scommesse|giocate)|carrello|singol[ae]|singles?|multipl[ae]|sistemi`);

const BADGES =
    anywhere(`not start(?:ed)?|match tracker|super odds|2 goals ahead|enhanced (?:prices?|odds)|2 up(?! [&])|(?:odds |price |super |acca )boost|boost(?:ed)?
    |quota maggiorata|cash out(?: available| disponibile| unavailable)?|acca (?:insurance|freeze)|player must start
    |best (?:odds|price)(?: guaranteed)?|win only|(?:each-? way|e/w)[: ]*no|90 min(?:ute)?s only|was \\d+[/.]\\d+|(?:round|turno|week) \\d+
    |^\\d+[dhg] \\d+[hm]$|^min \\d$|^(?:evento?|leg) \\d+/\\d+$|(?:starts in|(?:inizia )?tra) \\d.*|(?:min )?\\d+ (?:legs?|selections|selezioni|eventi|picks)`);

const CODE_LABEL = loosely(
    `pal(?:insesto)?(?: / avv)?|avv(?:enimento)?|ev|(?:game|bet|ticket|event) id|id|(?:booking )?code|cod(?:ice)?|(?:bet )?ref|cc|nc|pv|tm|ib
    |(?:slip|ticket|receipt|serial|shop|branch|till|term(?:inale?)?|op(?:eratore?)?|cassa|biglietto|ric(?:evuta)?|concessione|agenzia)(?: n[or°]?)?`,
);
const CODES = new RegExp(
    `(?<!\\p{L})${CODE_LABEL}(?:[\\s.:#-]+[a-z/]*|)\\d[\\da-z/-]*|(?<![\\w.,+/-])\\d{4,}(?:[/-]\\d+)+|(?<![\\p{L}.])(?:[pa][.:]|n[or]?[.°]) ?\\d{3,}(?:[/-]\\d+)*|^\\p{L}{2,4}\\.\\d{3,}(?= )|^#?\\d{4,}(?:[\\s/-]+\\d{3,})*$`,
    "giu",
);

const PAYMENT = anywhere("(?:debit|credit|loyalty|bank|gift|paid by|payment) card|card (?:payment|holder|number)");
const ADDRESS = /^\d+\w? .*\b(?:street|road|lane|avenue|square|rd)\b|^(?:via|viale|piazza|corso) .*\d/i;

const WARNING =
    /^(?:18\+|\+18|21\+)$|[o0]ver 18s?(?![.,]?\d)|gamble ?aware|responsib|responsabil|vietato|dipendenza|fun stops/i;

/** A sentence that addresses the reader, such as a promotion or an instruction. */
const PROSE =
    /^(?=(?:\S+ ){3})(?!.*(?::| - | vs? |(?: at|@) ?\d+[/.]\d))(?:.*\b(?:you|our|please|ottenere|ottieni)\b|(?:(?:all )?bets are|add|accept|check|keep|aggiungi|accett[ao]|consulta|conserva(?:re)?|verifica(?:re)?|controlla(?:re)?) )/i;

const SCORE =
    /^(?:(?:ft|ht|final|live) ?scor[eoc]|score|live|result|risultato|ris)\W*\d+ ?[-:] ?\d+(?: ?\([^)]*\)?)?|^(?=.*ft)(?:[hf]t:? ?\d[-:]\d\W*)+$|^[2-9]\d:[0-5]\d$|(?:\b[12][th] )?\b\d{1,3}(?:\+\d+)?'(?:\+\d+)?(?=\s|$)/gi;

/** Beside "Pick", a settled slip's "Outcome" is what happened. So is its "Result", if markets have a label too. */
const OUTCOME = /^[o0]utcome/i;
const OUTCOME_OR_RESULT = /^[o0]utcome|^result(?! ?[&/+]| and )/i;
const WINNING_PICK = new RegExp(
    `^${loosely("esito (?:vincente|certificato)|referto|winning (?:selection|outcome)")}`,
    "i",
);

const COLUMN =
    wholly(`(?:(?:dt|date|data|time|ora|teams|events?|evento|match|partita|avv(?:enimento)?|pal|cod(?:e|ice)?|n|no|tip|pick|bet
    |selection|market|mercato|scommessa|tipo|esito|segno|pronostico|odds?|price|quot[ae])/? )+`);

function isTableHead({ cells }) {
    const heads = cells.filter(
        ({ text }) => text.length < 60 && COLUMN.test(text) && !/^(no|odd|match odds)$/i.test(text),
    );
    const sideCount = cells.filter(({ text }) => /^(?:home|away|casa|ospite)(?: team)?$/i.test(text)).length;
    return (
        heads.length + Math.floor(sideCount / 2) >= 2 &&
        heads.length + sideCount >= cells.length / 2 &&
        !cells.some(({ text }) => /\d|^x$/i.test(text))
    );
}

export const PICK_COLUMN = wholly("esito|segno|pronostico|pick|tip|selections?");
const IDLE_COLUMN = wholly("result|ris(?:ultato)?|score|punteggio|stat(?:o|us)|e/?w(?: terms)?|live|in-? play");

/** The cells under the head of a column that says nothing of the bet. */
function idleCells(lines) {
    const row = lines.findIndex(isTableHead);
    // With no other column for the pick, "Result" is that column.
    if (!lines[row]?.cells.some(({ text }) => PICK_COLUMN.test(text))) return [];
    const heads = lines[row].cells.filter(({ text }) => IDLE_COLUMN.test(text));
    const isUnder = (cell) => heads.some((head) => overlap(head, cell) && cell.box.width < 1.5 * head.box.width);
    return lines.slice(row + 1).flatMap(({ cells }) => cells.filter(isUnder));
}

/** Whether a text is only a button, a badge or a status. */
export const isControl = (text) => SETTLED.test(text) || FURNITURE.test(text) || !text.replace(BADGES, "");

/** What follows the score on its line, up to a price, is the outcome that won: "Result: (1:0) 3:1 - Over 2.5". */
const SCORE_REPORT = /^(?:result|risultato|(?:ft |final )?score): ?\(?\d+ ?[-:] ?\d+[) ](?!.*\d[.,/]\d\d)/i;
const STATUS_LABEL =
    /^(?:result|risultato|ris|esito|stat[ou]s?|outcome|score|punteggio)(?: scommessa| evento)?[.:]* (?=\S)/i;

/** "Result: Pending" names no market. */
const isStatusField = (text) =>
    STATUS_LABEL.test(text) &&
    (/^stat/i.test(text) || isControl(text.replace(STATUS_LABEL, ""))) &&
    !/final$|live$/i.test(text);

const noise = () => ({ role: "noise" });

/** Strange words that tower over the rest of their line are a logo printed across the slip. */
export function dropWatermarks(lines, { isTeam, roleOf }) {
    return mapFreeCells(lines, (cell, { cells }) => {
        const towers =
            cells.length > 2 && cells.every(({ box }) => box === cell.box || cell.box.height > 1.4 * box.height);
        return towers && roleOf(cell.text).role === "plain" && !isTeam(cell.text) ? [] : cell;
    });
}

const RETURN_BADGE = anywhere(
    "early payout|pagamento anticipato|^(?:live|in-? play|cash out|bonus|boost): (?:yes|no|s[iì])$",
);
const LIVE_STATUS = /^(?:winning|losing)$/i;

/** Runs before the totals are marked, as "payout", "winning" and "bonus" also label them. */
export function markReturnBadges(lines) {
    const isStatus = (cell, { cells }) => LIVE_STATUS.test(cell.text) && cells.length > 1 && cell === cells.at(-1);
    const marked = mapFreeCells(lines, (cell, line) => (isStatus(cell, line) ? { ...cell, role: "noise" } : cell));
    return carveAll(marked, RETURN_BADGE, noise);
}

const PAYOUT_BADGE = /(?<=^|\p{L} ?)\(?\+2\)?$/gu;

/** A circled "+2" after a pick, above the market of a match result, is an early-payout badge, not a handicap. */
export function markPayoutBadges(lines, { betOf }) {
    const isResultMarket = ({ text }) =>
        ["result", "double_chance"].includes(betOf([text]).market) && !betOf([text]).hasPick;
    const namesHandicap = ({ cells }) => /handicap|spread|[23]\W?way/i.test(textOf(cells));
    return lines.flatMap((line, row) => {
        const hasBadge = line.cells.some(({ text }) => text.search(PAYOUT_BADGE) >= 0);
        const isResult = hasBadge && lines[row + 1]?.cells.some(isResultMarket);
        const neighbors = lines.slice(Math.max(0, row - 1), row + 3);
        return isResult && !neighbors.some(namesHandicap) ? carveAll([line], PAYOUT_BADGE, noise) : line;
    });
}

/** A comma-separated line that only repeats the picks of several legs below it. */
function isSummary(cell, line, lines) {
    const items = cell.text.split(/, ?(?=\p{L})/u);
    if (items.length < 2 || line.cells.length > 1) return false;
    const laterTexts = lines.slice(lines.indexOf(line) + 1).map(({ cells }) => cells[0].text);
    return items.filter((item) => laterTexts.includes(item)).length > Math.max(1, items.length - 2);
}

/** Several of its cells are controls, so "Home" among them is no pick. */
const isTabBar = ({ cells }) =>
    cells.length > 2 &&
    cells.every(({ text }) => !/\d/.test(text)) &&
    cells.filter(({ text }) => isControl(text)).length >= (cells.length > 3 ? 2 : 3);

/** A keypad, quick stakes or a progress bar. */
const isNumberRow = ({ cells }) => cells.length > 2 && cells.every(({ text }) => /^\+?\d+$/.test(text));

/** Alone before a price, "Score: 1-1" is the bet. Above a price it may be the live score, unlike "Final Score: 1-1". */
const SCORE_BET = /^(?:(?:final )?score|risultato)\W*\d ?[-:] ?\d \W*\d+[.,/]\d+$/i;
const DATE_LABEL = /^(?:\p{L}+ ){0,2}(?:at|on|alle|ore|il|del):?$/iu;

/** Sets aside buttons, badges, reference codes and the heads of columns. */
export function markNoise(lines, { roleOf }) {
    const isFieldLine = (line) => !isTableHead(line) && !PRICE_LABEL.test(line.cells.at(-1).text);
    const countLabels = (label) =>
        lines.filter((line) => isFieldLine(line) && line.cells.some(({ text }) => label.test(text))).length;
    const pickCount = countLabels(/^(?:your )?(?:pick(?! your)|selection\b(?! ?\d| details))/i);
    const outcome = countLabels(/^market/i) > 0 ? OUTCOME_OR_RESULT : OUTCOME;
    const hasPicks = pickCount > countLabels(outcome) / 3;
    const isOutcome = ({ cells, bulleted }) =>
        WINNING_PICK.test(cells[0].text) ||
        isStatusField(textOf(cells)) ||
        SCORE_REPORT.test(textOf(cells)) ||
        (hasPicks && !bulleted && outcome.test(cells[0].text));
    const isDateLabel = (cell, { cells }) =>
        ["date", "time"].includes(cells[cells.indexOf(cell) + 1]?.role) &&
        (/^h\.?$/i.test(cell.text) || (DATE_LABEL.test(cell.text) && roleOf(cell.text).role !== "wording"));
    const idle = idleCells(lines);
    const plain = mapFreeCells(lines, (cell, line) => {
        if (SETTLED.test(cell.text)) return { ...cell, role: isTabBar(line) ? "noise" : "settled" };
        if (isTableHead(line)) return { ...cell, role: "noise", isColumnHeader: true };
        const isNoise =
            [FURNITURE, ADDRESS, WARNING, PROSE].some((pattern) => pattern.test(cell.text)) ||
            textOf(line.cells).search(PAYMENT) >= 0 ||
            isSummary(cell, line, lines) ||
            isOutcome(line) ||
            isNumberRow(line) ||
            isTabBar(line) ||
            isDateLabel(cell, line) ||
            (hasPicks &&
                line.cells.slice(1, line.cells.indexOf(cell) + 1).some(({ text }) => OUTCOME.test(text)) &&
                !/\d[.,]\d\d/.test(cell.text)) ||
            idle.includes(cell);
        return isNoise ? { ...cell, ...noise() } : cell;
    });
    function isScoreBet(row) {
        const lineCount = /^final/i.test(textOf(plain[row].cells)) ? 2 : 1;
        return SCORE_BET.test(textOf(plain.slice(row, row + lineCount).flatMap(({ cells }) => cells)));
    }
    return plain.flatMap((line, row) =>
        [BADGES, CODES, ...(isScoreBet(row) ? [] : [SCORE])].reduce(
            (marked, pattern) => carveAll(marked, pattern, noise),
            [line],
        ),
    );
}
