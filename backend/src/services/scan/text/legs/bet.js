// Chooses which of a leg's cells make its bet. Costs are on the scale of costs.js.
import { isPlausibleLine } from "@novanta/rules/markets/lines.js";
import { bottomOf, middleOf, rightOf } from "../../image/boxes.js";
import { maxBy, range } from "../../image/numbers.js";
import { mergeDoubts, textOf } from "../lines/cells.js";
import { BLANK_BET, inDoubt } from "../wording/read-bet.js";
import { meaningsOf } from "../wording/senses.js";
import { listDoubtfulWords } from "./doubtful-words.js";

const MOST_PLAIN_CELLS = 4;
const MOST_CELLS_OF_OTHER = 4;
const CLEAR_MARGIN = 0.05;
/** A short token at either end of a cell may be a bullet, an icon or a label. */
const STRAY_EDGES = [/^\S{1,3} /, / \S{1,3}$/];
const MAX_PICK_WORD_COUNT = 3;
const TEAM_OR_PLAYER = /^(?:shots|shots_on_target|fouls|saves)$/;

const TEAM_STATISTIC = /^(?:shots|fouls|saves|cards|goals)/;

const isStatusLetter = ({ text }) => /^[PDGYNS]\.?$/.test(text);
/** Plain text may be a heading, a score that of the match, and "P" a status. */
const isOptional = (cell) => cell.role === "plain" || cell.mayBeScore || cell.isCaption || isStatusLetter(cell);
/** A note in the margin, or a stain read as a letter or two. */
const mayBeStray = ({ isInMargin, text }) => isInMargin || /^\p{Ll}{1,2}$/u.test(text);
const mayBeName = ({ role, isCaption }) => role === "plain" && !isCaption;
const isDirectlyBelow = (lower, upper) =>
    Math.abs(lower.box.x - upper.box.x) <= lower.box.height && lower.box.y - bottomOf(upper.box) < lower.box.height;
const withRole = (cells, role) => cells.filter((cell) => cell.role === role);
export const isSound = ({ market, named, doubts }) => named && market !== "other" && Object.keys(doubts).length === 0;
export const isUnresolved = ({ market, named, doubts }) => Boolean(doubts.market) || (market === "other" && !named);

function costOfBet({ market, doubts, named, hasPick }) {
    if (!market) return 2;
    if (market === "other") return named ? 0.6 + 0.5 * !hasPick : 1.2 + 0.7 * !hasPick;
    return Math.min(1.8, 1.2 * Object.keys(doubts).length) + (named ? 0 : 0.3);
}

function costOfChoice(bet, used, cells, isTeam) {
    const unused = cells.filter((cell) => !used.includes(cell));
    const unexplained = bet.market === "other" ? used.filter(({ role }) => role !== "wording") : [];
    // A team's name in a leg is never decoration, unless the bet is about a player of that team.
    const unusedTeams = bet.player && !bet.isOutright ? [] : unused.filter(({ text }) => isTeam(text));
    const skipped = cells.indexOf(used.at(-1)) - cells.indexOf(used[0]) + 1 - used.length;
    const captionCost = 0.02 * used.filter(({ isCaption }) => isCaption).length;
    const unusedCount = unused.filter(({ isCaption }) => !isCaption).length;
    return (
        costOfBet(bet) +
        captionCost +
        0.45 * unusedCount +
        0.25 * unexplained.length +
        1.5 * unusedTeams.length +
        0.01 * skipped
    );
}

/** Wording is always used. Marks ("1", "X") are used all, by line or not at all, and optional text all, one or none. */
function choicesOf(cells) {
    const [plain, marks] = [cells.filter(isOptional), withRole(cells, "mark")];
    const singly = plain.length > 1 ? plain.slice(0, MOST_PLAIN_CELLS).map((cell) => [cell]) : [];
    const plains = plain.length ? [plain, ...singly, []] : [[]];
    const isOnFirstLine = (mark) => middleOf(mark.box) < bottomOf(marks[0].box);
    const markLines = marks.every(isOnFirstLine)
        ? []
        : [marks.filter(isOnFirstLine), marks.filter((mark) => !isOnFirstLine(mark))];
    return (marks.length ? [marks, ...markLines, []] : [[]]).flatMap((someMarks) =>
        plains.map((some) =>
            cells.filter((cell) =>
                isOptional(cell) ? some.includes(cell) : cell.role === "wording" || someMarks.includes(cell),
            ),
        ),
    );
}

const mayBePlayerMarket = ({ market, line }) =>
    TEAM_OR_PLAYER.test(market) && (line === null || isPlausibleLine(`player_${market}`, line));

/** Whether an unused `cell` may be the real pick, where the sign of `bet` may be what is left of "1X2" or a speck. */
function isRivalSign({ text, isCaption, isSignBeforePrice }, { pick }, used) {
    if (!/^[1X2]$/.test(text) || text === pick || isCaption) return false;
    const isInMarketText = (cell) => cell.text !== pick && cell.text.includes(pick) && !/: | - /.test(cell.text);
    const hasOwnCell = used.some((cell) => cell.text === pick);
    return (
        /^[1X2]+$/.test(pick) &&
        ((isSignBeforePrice && pick.length === 1) || (!hasOwnCell && used.some(isInMarketText)))
    );
}

/** Whether `cell` is an unused sign on a line of its own in the bet's column, where it may be a second bet. */
function isStackedSign(cell, { bet, used }) {
    if (used.includes(cell) || !/^[1X2]$/.test(cell.text) || cell.text === bet.pick || cell.isCaption) return false;
    const isOnOtherLine = ({ box }) => Math.abs(middleOf(box) - middleOf(cell.box)) > cell.box.height / 2;
    return (
        used.every(isOnOtherLine) && used.some((other) => isDirectlyBelow(other, cell) && isDirectlyBelow(cell, other))
    );
}

/** Whether some of `cells` are a whole bet of ours. The rest may be a note or a tab, such as "Each way" or "Games". */
function containsSupportedBet(cells, readUsedCells) {
    const isNegation = (cell) => /^no$/i.test(cell.text);
    return cells
        .flatMap((_cell, index) => [cells.toSpliced(index, 1), cells.slice(0, index), cells.slice(index + 1)])
        .filter((part) => !cells.every((cell) => part.includes(cell) || isNegation(cell)))
        .map(readUsedCells)
        .some((bet) => isSound(bet) && bet.hasPick && bet.unconfirmedField !== "market");
}

/** Whether the cells could as well be two bets, another bet with a stray word, or this one with a word lost. */
function isAmbiguous({ bet, used }, cells, readUsedCells, teams) {
    // A half that is the only name of a market is no match clock.
    const withoutClock = used.filter(({ mayBeClock }) => !mayBeClock);
    if (withoutClock.length < used.length && (readUsedCells(withoutClock).named || !/^result/.test(bet.market)))
        return true;
    const printedBet = readUsedCells(used.filter((cell) => !mayBeStray(cell)));
    if (
        isSound(printedBet) &&
        (printedBet.hasPick || printedBet.player) &&
        (printedBet.market !== bet.market || printedBet.pick !== bet.pick)
    )
        return true;
    if (bet.market === "other" && used.length > MOST_CELLS_OF_OTHER) return true;
    // Unknown words may be the match that was not recognised.
    if (bet.market === "other" && !teams && !bet.isOutright && used.some(mayBeName)) return true;
    const unused = cells.filter((cell) => !used.includes(cell));
    if (unused.some((cell) => isRivalSign(cell, bet, used))) return true;
    // The same words make a player's market, so text that was left out may be his name.
    if (bet.named) return mayBePlayerMarket(bet) && unused.some(mayBeName);
    if (unused.some((cell) => isOptional(cell) && !cell.isNeverMarket)) return true;
    if (bet.market !== "other") return false;
    const variants = used.flatMap((cell, index) => [
        used.toSpliced(index, 1),
        ...STRAY_EDGES.map((edge) => used.with(index, { ...cell, text: cell.text.replace(edge, "") })),
    ]);
    return !bet.hasPick || !teams || variants.some((variant) => isSound(readUsedCells(variant)));
}

function readCells(cells, teams, knowledge, isCondition) {
    if (cells.length === 0) return BLANK_BET;
    const texts = cells.map(({ text }) => text);
    if (teams || !cells.some(({ isOutright }) => isOutright)) return knowledge.betOf(texts, teams, isCondition);
    const words = texts.join(" ");
    return {
        ...BLANK_BET,
        market: "other",
        pick: words,
        words,
        doubts: {},
        named: true,
        hasPick: cells.length > 1,
        isOutright: true,
    };
}

function findBestChoice(cells, teams, knowledge, isCondition) {
    const readUsedCells = (used) => readCells(used, teams, knowledge, isCondition);
    const isTeam = (text) => knowledge.isTeam(text) || knowledge.sideOf(text, teams);
    const choices = choicesOf(cells)
        .map((used) => ({
            used,
            bet: readUsedCells(used),
            cost: costOfChoice(readUsedCells(used), used, cells, isTeam),
        }))
        .sort((a, b) => a.cost - b.cost);
    const [{ bet, used, cost }] = choices;
    // Optional text, such as a lone "N", must not overrule a pick that is complete without it.
    const omitsOptionalText = (other) =>
        other.bet.market === bet.market && used.every((cell) => other.used.includes(cell) || isStatusLetter(cell));
    const isTied = choices.some(
        (other) =>
            isSound(other.bet) &&
            other.bet.pick !== bet.pick &&
            (other.cost - cost < CLEAR_MARGIN || omitsOptionalText(other)),
    );
    const isForeignTeam = ({ role, text }) =>
        role === "plain" && !/[+-]\d/.test(text) && knowledge.isTeam(text) && !knowledge.sideOf(text, teams);
    const spansTwoLegs = teams && bet.market === "other" && !bet.isOutright && used.some(isForeignTeam);
    const hasSecondBet = !isCondition && cells.some((cell) => isStackedSign(cell, choices[0]));
    if (isTied || spansTwoLegs || hasSecondBet || isAmbiguous(choices[0], cells, readUsedCells, teams))
        return { bet: inDoubt(bet, "ambiguous"), cost };

    const isAmpersand = (word) => bet.market === "combo" && bet.pick?.includes("+") && /^[&8eE]$/.test(word);
    const doubtfulWords = listDoubtfulWords(used, knowledge).filter((word) => !isAmpersand(word));
    const isNamePart = (word) =>
        /^\P{N}{3,}$/u.test(word) && bet.market !== "other" && !knowledge.roleOf(word).isAllKnown;
    const damagedCells = used.filter(({ isDamaged }) => isDamaged);
    if (!doubtfulWords.every(isNamePart) || damagedCells.some(({ text }) => text !== bet.player))
        return { bet: inDoubt(bet, "unreadable"), cost };
    // Such a name stands only if it proves to be a player of the match.
    const leavesName = cells.some((cell) => mayBeName(cell) && !isTeam(cell.text)) && !withRole(used, "plain").length;
    const hasRival =
        (bet.player && leavesName) ||
        choices.some(
            (other) =>
                isSound(other.bet) && other.bet.player !== bet.player && !other.used.some(({ isCaption }) => isCaption),
        );
    return {
        bet: {
            ...bet,
            cellCount: used.length,
            mayBeTeamMarket:
                Boolean(bet.player) &&
                TEAM_STATISTIC.test(readUsedCells(used.filter(({ text }) => !text.includes(bet.player))).market),
            isPlayerUnclear:
                hasRival ||
                damagedCells.length > 0 ||
                /\d/.test(bet.player) ||
                doubtfulWords.some((word) => bet.player?.includes(word)),
        },
        cost,
    };
}

/** Returns `head` with `tail` inserted before its last words, once for each position where that completes a phrase. */
function insertBeforePick(head, tail) {
    const words = head.split(" ");
    const tokenCount = meaningsOf(head).length + meaningsOf(tail).length;
    return range(1, Math.min(MAX_PICK_WORD_COUNT, words.length - 2))
        .filter((count) => meaningsOf(`${words.slice(0, -count).join(" ")} ${tail}`).at(-1)?.kind !== "words")
        .map((count) => words.toSpliced(-count, 0, tail).join(" "))
        .filter((text) => meaningsOf(text).length < tokenCount);
}

/**
 * A market that fills its column wraps below it, after the pick: "U/O 0.5 TIRI", "OVER", and below "IN PORTA". The pick
 * may have fused with the market. Returns `cells` with the market rejoined, once for each position where that may be so.
 */
function listUnwrappedForms(cells) {
    return cells.flatMap((head, index) => {
        const offset = [1, 2].find((step) => cells[index + step] && isDirectlyBelow(cells[index + step], head));
        if (!offset || head.role !== "wording") return [];
        const tail = cells[index + offset];
        if (!/\p{L}{2}/u.test(tail.text)) return [];
        if (offset === 2 && cells[index + 1].box.x < rightOf(head.box)) return [];
        const texts = offset === 2 ? [textOf([head, tail])] : insertBeforePick(head.text, tail.text);
        return texts.map((text) =>
            cells.toSpliced(index + offset, 1).with(index, { ...head, text, ...mergeDoubts([head, tail]) }),
        );
    });
}

/** `cells` split at " / ", if one of them has several: "Match Result / Full Time / Draw". */
function listSplitForms(cells) {
    const splitCell = (cell) => cell.text.split(" / ").map((text) => ({ ...cell, text }));
    return cells.some((cell) => splitCell(cell).length > 2) ? [cells.flatMap(splitCell)] : [];
}

/** Returns the cheapest `{ bet, cost }` for `cells`. With `mayWrap` they may be one sentence, broken even inside a name. */
export function chooseBet(cells, teams, knowledge, { isCondition = false, mayWrap }) {
    const sentence = {
        ...cells[0],
        role: "wording",
        text: textOf(cells),
        ...mergeDoubts(cells),
    };
    const findCheapest = (forms) =>
        maxBy(
            forms.map((form) => findBestChoice(form, teams, knowledge, isCondition)),
            ({ cost }) => -cost,
        );
    // As one sentence, "Saka to score" above "Over 2.5 goals" would be a hat-trick.
    const mayBeSentence =
        mayWrap && cells.length > 1 && !/^scorer/.test(readCells(cells, teams, knowledge, isCondition).market);
    const printedForms = [cells, ...listSplitForms(cells), ...(mayBeSentence ? [[sentence]] : [])];
    const choice = findCheapest(printedForms);
    const unwrappedForms = choice.cost > 0 ? listUnwrappedForms(cells) : [];
    const { bet, cost } = maxBy(
        [choice, ...(unwrappedForms.length > 0 ? [findCheapest(unwrappedForms)] : [])],
        (option) => -option.cost,
    );
    if (bet.market !== "other" || bet.inNormalTime || bet.doubts.market) return { bet, cost };
    const usedCells = cells.filter(({ text }) => bet.words.includes(text));
    const mayBeSupported = containsSupportedBet(usedCells, (part) => readCells(part, teams, knowledge, isCondition));
    return { bet: mayBeSupported ? inDoubt(bet, "ambiguous") : bet, cost };
}
