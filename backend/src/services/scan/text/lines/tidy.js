import { grow, intersect, middleOf, rightOf } from "../../image/boxes.js";
import { median, sum } from "../../image/numbers.js";
import { ILLEGIBLE } from "../../model/classes.js";
import { joinAdjacentCells, pieceOf, textOf } from "./cells.js";
import { joinSplitWords } from "./split-words.js";

const LONGEST_BET = 400;
const BULLET =
    /^(?:[•·○●◦▪✓✔√*>]+\s*|[-=]>\s*|\d(?:\.[1-4]|[a-f][.)]) (?=\p{Lu})|[-o]\s+(?=[\p{Lu}\d])(?!\d+[.,]\d)|o$)/u;
/** A ring is also read as "O" or "0", and "+" may continue a combo. One line may truly begin so; several do not. */
const RING = /^[O0](?:\s+(?!SUO |SOST)(?=\p{L}|1X2|\d[-/:+]|[12]X?$)|$)/u;
const SYMBOL = /^[+#~»›=](?:\s+|(?=\p{L})|$)/u;
const ROMAN_NUMERAL = /^\(?(?:i{1,3}|iv|vi{1,3})[.)]\s*/i;
const SEPARATOR = /^(?:vs?\.?|[-@:])$/i;
const DANGLING_START = /^(?:vs?\.?|:)(?:\s|$)|^-(?!\d)|^@(?!\s*\d)/i;

/** Before a figure, ">" may mean "more than". */
const ARROW_TO_PICK = / (?:=|[-=]>) (?=[\p{L}\d])| > (?=\p{L}|\d[-/x]|\d ?\+)|(?<=1x2|finale|chance|dc|bet|\)) > /giu;
/** A photo keeps only a dot or two at each end of a dotted leader. An initial's own dot stays. */
const LEADER =
    /(?: ?\.){2,}|^[.,](?= ?\S)| \.(?= |$)|(?<=[\p{L})])\.(?=\d+[.,/]\d)|\.$(?<=(?:\d[.,/-]\d+|\)|\p{L}.* [12X])\.)/gu;
const BAR_AS_CAPITAL = /(?<= (?:-|vs?) )\|(?= ?\p{Ll}{2})/gu;
/** A tick in pen that touches a price is read as a letter or two. */
const PEN_TICK = /(?<=(?:^|[@ ])\d+(?:[.,]\d\d|\/\d\d?))(?:[vVy]|o?k)$/;
/** One asterisk, or the two that remain of "*F*". */
const ASTERISK = /^[^*]*\*(?: \*)?[^*]*$/;
const OPEN_END = /-$|(?<=\s)(?:vs?\.?|@)$/i;

const normalizeText = (text) =>
    text
        .replace(/[™®"“”\ufffd]|(?<=: ?)\?$/g, "")
        .replaceAll("🆚", " vs ")
        .replace(/[´’`]/g, "'")
        .replace(/º/g, "°")
        .normalize("NFKC")
        .replace(/[×✕]/g, "X")
        .replace(/[«{](?![FB]\})([^«»{}]+)[»}]|<(\d\d?|X)>/g, "($1$2)")
        .replace(/ -(vs?)- /i, " $1 ")
        .replace(/(?<=\d[.,]\d\d)x$|(?<=^\d+\/\d+)J?F$/i, "")
        .replace(/(?<=\d-\d)-(?=\d+\/\d+$)/, " - ")
        .replace(/^0(?= \d\d?[.,]5$)/, "O")
        .replace(PEN_TICK, "")
        .replace(/\[(?![FB]\])/g, "(")
        .replace(/(?<!\[[FB])\]/g, ")")
        .replace(/[\p{Pd}−]/gu, "-")
        .replace(/[-_=*.]{3,}|[\p{Extended_Pictographic}\p{Regional_Indicator}\p{C}]|\ufe0f/gu, " ")
        .replace(LEADER, " ")
        .replace(/\s+/g, " ")
        .replace(/# (?=\d{3})/g, "#")
        .replace(/(?<=(?:^|[@:]) ?\d{1,4}) (?=[.,]\d\d(?![\d.,/]))/g, "")
        .replace(/(?<=(?<![\d.,/] ?)\d\d?[.,]) (?=\d\d\)?$)/g, "")
        .replace(/(?<=(?:^|[@:(]) ?\d{1,3}) ?\/ ?(?=\d\d?\)?$)/g, "/")
        .replace(/(?<!\d)(\d\d) ?([/.]) ?(\d\d) ?\2 ?(?=\d\d(?![:.]\d))/g, "$1$2$3$2")
        .replace(/(?<=^| )[Il](?= (?![tT](?:[eE][mM]|\b)|°|-|vs? ))/g, "|")
        .replace(/(?<=\p{L}{2}\.? )u(?=s?\.? \p{Lu}\p{L})/gu, "v")
        .replace(/^x(?=(?:\d+[.,]\d\d|(?!2\/[12]$)\d+\/\d+)$)/i, "@")
        .replace(ARROW_TO_PICK, ": ")
        .replace(/(?<=\p{L}[\p{L}\d.)])=(?=\d)|(?<=[^\s<>])=(?=\p{L})/gu, ": ")
        .replace(/\b\d[\do]?:[\do]{2}(?=\b|[ap]m)/gi, (time) => time.replace(/o/gi, "0"))
        .replace(/(?<=(?<![\d.,])[012]\d) ?: ?(?=[0-5]\d(?![.,]?\d))/g, ":")
        .replace(
            /(?<=\d:[0-5]\d,)(?=\d\d?(?:\/| ?\p{L}{3}))|(?<=\d,)(?=(?:\d\d? \p{L}{3} )?\d\d:\d\d)|(?<=\p{Ll}{3})(?=\p{Lu}{4})/gu,
            " ",
        )
        .trim();

function tidyCell({ text, box, doubtful, doubts, highlighted = false }) {
    const plain = normalizeText(joinSplitWords(text.replace(BAR_AS_CAPITAL, "I")));
    const inDoubt = doubtful ? (doubts?.length ? doubts.map(normalizeText) : plain.split(" ")) : [];
    const cell = {
        text: plain,
        box,
        doubts: inDoubt.filter(Boolean),
        highlighted,
        isDamaged: text.includes(ILLEGIBLE),
        openEnd: OPEN_END.exec(plain)?.[0],
        barBox: plain.startsWith("|") && { ...box, width: box.height / 2 },
    };
    return plain.length > LONGEST_BET ? { ...cell, role: "noise" } : cell;
}

/** Joins the cells around a separator, however wide its spaces: "TORINO", "-", "UDINESE". */
function joinAroundSeparators(cells) {
    const joined = [];
    for (const [index, cell] of cells.entries()) {
        const isInitial =
            index > 0 && /^V\. /.test(cell.text) && cell.box.x - rightOf(cells[index - 1].box) > 2 * cell.box.height;
        const isSplit =
            index > 0 && !isInitial && (SEPARATOR.test(cells[index - 1].text) || DANGLING_START.test(cell.text));
        joined.push(isSplit ? joinAdjacentCells(joined.pop(), cell) : cell);
    }
    return joined;
}

const splitAtBars = (cell) =>
    [...cell.text.matchAll(/[^|•·]+/g)].map(({ index, 0: text }) =>
        pieceOf({ ...cell, followsBar: index > 0 }, index, index + text.length),
    );

const MIN_RULE_LENGTH = 6;

/** Whether `cells` are a horizontal rule of asterisks, which OCR also reads as "X", "K", "A", "N" and "%". */
function isAsteriskRule({ cells }) {
    const characters = textOf(cells).replaceAll(" ", "");
    return characters.length >= MIN_RULE_LENGTH && /^[*×XxKkAN%]+$/.test(characters);
}

function dropBullet(cell, pattern) {
    const [bullet] = pattern.exec(cell.text);
    const doubts = cell.doubts.filter((word) => word !== bullet.trim());
    return { ...cell, text: cell.text.slice(bullet.length), doubts };
}

function tidyLine({ box, cells }, bulletPatterns) {
    const [first, ...others] = cells.filter(({ struck }) => !struck).map(tidyCell);
    const bullet = bulletPatterns.find((pattern) => first && pattern.test(first.text));
    const kept = (bullet ? [dropBullet(first, bullet), ...others] : [first, ...others]).filter((cell) => cell?.text);
    const bulleted = Boolean(bullet) || /^\.(?! ?\.)/.test(cells[0]?.text);
    const hasLeadingDash = Boolean(first?.text.startsWith("-"));
    const hasAsterisk = cells.some(({ text }) => ASTERISK.test(text));
    return {
        box,
        bulleted,
        hasLeadingDash,
        hasAsterisk,
        cells: joinAroundSeparators(kept).flatMap(splitAtBars).filter(Boolean),
    };
}

/**
 * Ink that is shaped like writing but gave no text becomes a "blur" cell on each line that it covers, and a line of its
 * own where it leaves room for one. Icons and rules are left out.
 */
function addBlurs(lines, smudges) {
    const height = median(lines.flatMap(({ cells }) => cells.map(({ box }) => box.height)));
    const allLines = lines.map((line) => ({ ...line, cells: [...line.cells] }));
    for (const box of smudges) {
        if (box.height < 0.45 * height || box.width < 1.5 * Math.max(height, box.height)) continue;
        const blur = { role: "blur", text: "", box, doubts: [] };
        const levelLine = allLines.find((line) => Math.abs(middleOf(line.box) - middleOf(box)) < line.box.height / 2);
        const coveredLines = allLines.filter((line) => intersect(line.box, box).height > 0.7 * line.box.height);
        const coveredHeight = sum(
            lines.map((line) => Math.max(0, intersect(grow(line.box, 0, height / 6), box).height)),
        );
        if (levelLine && box.height < 2 * levelLine.box.height) levelLine.cells.push(blur);
        else if (box.height - coveredHeight < 0.3 * height)
            coveredLines.forEach(({ cells }) => cells.push({ ...blur }));
        else allLines.push({ box, bulleted: false, cells: [blur] });
    }
    return allLines.sort((a, b) => middleOf(a.box) - middleOf(b.box));
}

/** A page's lines with plain characters, no bullets and nothing that was struck out. Each notes its `page` and that page's right edge. */
export function tidyPage({ lines, smudges }, page) {
    const openings = lines.map(({ cells }) => cells[0]?.text.replace(/^o/, "O") ?? "");
    const isRepeated = (pattern) => openings.filter((text) => pattern.test(text)).length > 1;
    const bulletPatterns = [BULLET, ...[SYMBOL, RING, ROMAN_NUMERAL].filter(isRepeated).slice(0, 1)];
    const written = lines
        .filter((line) => !isAsteriskRule(line))
        .map((line) => tidyLine(line, bulletPatterns))
        .filter(({ cells }) => cells.length > 0);
    const unreadBoxes = lines
        .flatMap(({ cells }) => cells)
        .filter(({ text }) => text.includes(ILLEGIBLE) && !/[\p{L}\d]/u.test(text))
        .map(({ box }) => box);
    const pageEdge = Math.max(...written.flatMap(({ cells }) => cells.map(({ box }) => rightOf(box))));
    return (written.length ? addBlurs(written, [...smudges, ...unreadBoxes]) : []).map((line) => ({
        ...line,
        page,
        pageEdge,
    }));
}
