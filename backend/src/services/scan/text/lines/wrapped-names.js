// Joins the lines of a match whose team names wrap.
import { clubKey } from "../../../names/clubs.js";
import { areAligned } from "../legs/spacing.js";
import { rightOf } from "../../image/boxes.js";
import { holds, isPriced, mapFreeCells, overlap } from "./cells.js";
import { isLineFull, isNextParagraphLine } from "./paragraphs.js";
import { isNameText, namesCompetition } from "./teams.js";
import { joinCells, joinDownwards } from "./wrapped.js";

const NAME = /^(?:[\p{L}&]|\d\d+ )[\p{L}\d .'&-]+$/u;
const NAME_SUFFIX = /^(?:\p{Lu}{2}|0\d|9\d|U\d\d|\((?:W|F)\))$/u;
const FIRM_SEPARATOR = /(?<=\S)(?: - ?|- | (?:vs?\.?|[@:/]) )/i;
const INITIAL = / \p{L}\.$/u;
const LEADING_INITIAL = /^\p{Lu}\. /u;
const SECOND_SIDE = /^vs?\.?\s\p{L}[\p{L}\d .'&-]+$/iu;
const TRAILING_PICK = / [12X]{1,2}$/;
const EVENT_CODE = /^\d{3,} /;

/** Splits at the last spaced separator, or else at a hyphen. */
function getSides({ text }) {
    const [home, away] = text.split(FIRM_SEPARATOR.test(text) ? FIRM_SEPARATOR : "-").slice(-2);
    return /^\p{L}[\p{L}\d .'&-]*$/u.test(away ?? "") ? { home, away } : null;
}

const listFreeCells = (lines) =>
    lines.flatMap((line, row) => line.cells.filter(({ role }) => !role).map((cell) => ({ cell, line, row })));

/** Replaces the `upper` cell of each pair with the joined cell, and removes the `lower` one. */
function joinPairs(lines, pairs) {
    const disjoint = pairs.filter(({ upper }) => !pairs.some(({ lower }) => lower.cell === upper.cell));
    return mapFreeCells(lines, (cell) => {
        if (disjoint.some(({ lower }) => lower.cell === cell)) return [];
        const pair = disjoint.find(({ upper }) => upper.cell === cell);
        return pair ? joinCells(cell, pair.lower.cell, pair.delimiter) : cell;
    });
}

const isNamePart = ({ text }, knowledge) =>
    NAME.test(text) && !FIRM_SEPARATOR.test(text) && !INITIAL.test(text) && isNameText(text, knowledge);

/** Joins two lines that break at the separator: "Torino -" and "Udinese", or "Torino" and "v Udinese". */
function joinAtSeparator(lines, knowledge) {
    const entries = listFreeCells(lines);
    const pairs = entries.flatMap((upper) => {
        const lower = entries.find((entry) => isNextParagraphLine(upper, entry));
        if (!lower || !NAME.test(lower.cell.text) || [upper.line, lower.line].every(isPriced)) return [];
        const texts = [upper.cell.text, lower.cell.text];
        if (/ vs?\.?$/.test(texts[0]) && !FIRM_SEPARATOR.test(texts[1])) return { upper, lower };
        if (texts.some((text) => FIRM_SEPARATOR.test(text))) return [];
        if (
            / (?:vs?\.?|\/)$/i.test(texts[0]) ||
            (SECOND_SIDE.test(texts[1]) &&
                isNameText(texts[0], knowledge) &&
                !texts.every((text) => LEADING_INITIAL.test(text)))
        )
            return { upper, lower };
        const separator = upper.cell.openEnd ?? (lower.line.hasLeadingDash && "-");
        const areNames = separator && texts.every((text) => isNameText(text, knowledge));
        return areNames ? { upper, lower, delimiter: ` ${separator} ` } : [];
    });
    return joinPairs(lines, pairs);
}

/** Joins two names above and below a line that holds only the separator. */
function joinAroundSeparatorLine(lines, knowledge) {
    const entries = listFreeCells(lines);
    const pairs = entries.flatMap(({ cell, row }) => {
        if (!/^vs?\.?$/i.test(cell.text)) return [];
        const [upper, lower] = [row - 1, row + 1].map((nameRow) =>
            entries.find(
                (entry) =>
                    entry.row === nameRow &&
                    overlap(entry.cell, cell) &&
                    NAME.test(entry.cell.text) &&
                    !FIRM_SEPARATOR.test(entry.cell.text),
            ),
        );
        const isMatch = upper && lower && [upper, lower].every((entry) => isNameText(entry.cell.text, knowledge));
        return isMatch ? { upper, lower, delimiter: " v " } : [];
    });
    return joinPairs(lines, pairs);
}

/** Whether `part` is the only name near a player market that has no player in its own cell. */
function isPlayerName(part, entries, knowledge) {
    const { betOf, roleOf } = knowledge;
    const listNeighbors = ({ row }) => entries.filter((entry) => entry !== part && Math.abs(entry.row - row) <= 1);
    const lacksPlayer = ({ cell: { text } }) =>
        roleOf(text).role === "wording" &&
        betOf([part.cell.text, text]).player === part.cell.text &&
        !betOf([part.cell.text, text]).doubts.market;
    const market = listNeighbors(part).find(lacksPlayer);
    const isName = ({ cell }) =>
        isNamePart(cell, knowledge) ||
        INITIAL.test(cell.text) ||
        (roleOf(cell.text).unknown.length > 0 && betOf([cell.text]).hasPick);
    return Boolean(market) && ![part, market].flatMap(listNeighbors).some(isName);
}

function listMatches(entries, knowledge) {
    const isFirm = ({ cell }) => FIRM_SEPARATOR.test(cell.text);
    const isTeamAfterCompetition = (cell) =>
        namesCompetition(getSides(cell).home) && isNameText(getSides(cell).away, knowledge);
    const matches = entries.filter(
        (entry) =>
            getSides(entry.cell) &&
            (isFirm(entry) || !knowledge.isTeam(entry.cell.text)) &&
            (isNameText(entry.cell.text, knowledge) ||
                isTeamAfterCompetition(entry.cell) ||
                / vs?\.? /i.test(entry.cell.text)),
    );
    // Among spaced separators, a bare hyphen is part of a name.
    return matches.filter(isFirm).length >= matches.length / 2 ? matches.filter(isFirm) : matches;
}

/** Each match with the name-like `part` that adjoins its `side` in one paragraph, and whether the upper line `isFull`. */
function listAdjacentParts(entries, matches, side, knowledge) {
    const isSuffix = ({ text }) =>
        side === "away" &&
        (NAME_SUFFIX.test(text)
            ? knowledge.roleOf(text).role !== "wording"
            : knowledge.roleOf(`Club ${text}`).mayBeName && knowledge.betOf([text]).market !== "other");
    return matches.flatMap((match) => {
        const orderLines = (part) => (side === "home" ? [part, match] : [match, part]);
        const part = entries.find((entry) => isNextParagraphLine(...orderLines(entry)));
        if (!part || matches.includes(part) || !(isNamePart(part.cell, knowledge) || isSuffix(part.cell))) return [];
        if (isPriced(match.line) && isPriced(part.line)) return [];
        const [upper, lower] = orderLines(part);
        const column = matches.filter(
            ({ cell }) => overlap(cell, match.cell) && cell.box.x < match.cell.box.x + 3 * cell.box.height,
        );
        const columnEdge = Math.max(...column.map(({ cell }) => rightOf(cell.box)));
        return { upper, lower, match, part, isFull: isLineFull(upper, lower, columnEdge) };
    });
}

const hasCaption = ({ line }) => holds(line, "date", "time", "noise");

/** Whether the slip's layout gives `part` another purpose: a market, a pick beside its price, a caption, or the header. */
function isOtherField({ match, part }, matches, entries) {
    const [nextCell] = part.line.cells.slice(part.line.cells.indexOf(part.cell) + 1);
    const isMarket = part.cell.text.includes(" ") && isPriced(part.line) && nextCell && !nextCell.role;
    if (holds(part.line, "builder") || (isMarket && matches.every(({ cell, line }) => line.cells.at(-1) === cell)))
        return true;
    const isBeforePrice = part.line.cells[part.line.cells.indexOf(part.cell) + 1]?.role === "price";
    const isPricedPick = (entry) =>
        entry.line !== part.line && isPriced(entry.line) && !matches.some(({ line }) => line === entry.line);
    if (isBeforePrice)
        return entries.some(isPricedPick) && !matches.some(({ cell, line }) => cell.lastBox || isPriced(line));
    if (part.row > match.row || isPriced(part.line)) return false;
    if (hasCaption(part)) return !matches.some(hasCaption);
    return match === matches[0] && !matches.some(({ cell }) => cell.lastBox);
}

/** Whether `part` stands where other matches have their competition, and no competition can follow it. */
function isUnknownCompetition({ match, part }, matches, entries, { roleOf }) {
    const step = Math.sign(part.row - match.row);
    const listNextEntries = ({ row }) => entries.filter((entry) => entry.row === row + step);
    const isCompetition = ({ cell }) => namesCompetition(cell.text);
    const mayBeCompetition = (entry) =>
        isCompetition(entry) || (!isPriced(entry.line) && roleOf(entry.cell.text).role === "plain");
    return (
        !isPriced(part.line) &&
        matches.flatMap(listNextEntries).some(isCompetition) &&
        !listNextEntries(part).some(mayBeCompetition)
    );
}

/**
 * Extends the `side` ("home" or "away") of each match with the adjacent line of its paragraph. Unless the result is a
 * known team, the upper line must be full, and matches with room to spare must have no such line.
 */
function extendSide(lines, side, knowledge) {
    const { isTeam, betOf } = knowledge;
    const entries = listFreeCells(lines);
    const matches = listMatches(entries, knowledge);
    const pairs = listAdjacentParts(entries, matches, side, knowledge);
    const fullCount = pairs.filter(({ isFull }) => isFull).length;
    const isFieldOfEveryLeg =
        new Set(pairs.map(({ part }) => part.cell.text)).size <= pairs.length / 2 ||
        pairs.length - fullCount > (matches.length - fullCount) / 2;
    const hasOtherWraps = fullCount > 1 || matches.some(({ cell }) => cell.lastBox);

    function isWrapped(pair) {
        const teams = getSides(pair.match.cell);
        const partText = pair.part.cell.text.replace(EVENT_CODE, "");
        const previousMatch = side === "home" && matches[matches.indexOf(pair.match) - 1];
        if (previousMatch && isTeam(partText) && Object.values(getSides(previousMatch.cell)).includes(partText))
            return false;
        if (isTeam(side === "home" ? `${partText} ${teams.home}` : `${teams.away} ${partText}`)) return true;
        if (isFieldOfEveryLeg || !pair.isFull || isOtherField(pair, matches, entries)) return false;
        if (isUnknownCompetition(pair, matches, entries, knowledge)) return false;
        if (isTeam(partText) && !FIRM_SEPARATOR.test(pair.match.cell.text)) return false;
        const areBothPhrases = [teams[side], partText].every((text) => /\p{L}{3} \p{L}{4}/u.test(text));
        if ((isTeam(teams[side]) || areBothPhrases) && !hasOtherWraps) return false;
        if (
            isTeam(teams[side]) &&
            isPriced(pair.part.line) &&
            (partText.includes(" ") || pair.match.line.cells.at(-1) === pair.match.cell)
        )
            return false;
        if (isTeam(teams[side]) && hasCaption(pair.part) && !matches.some(hasCaption)) return false;
        const endsWithBet = side === "away" && (TRAILING_PICK.test(teams.away) || betOf([teams.away]).named);
        const isInTable =
            pair.match.line.cells.some((cell) => !cell.role && cell !== pair.match.cell) && !isPriced(pair.part.line);
        const possibleMatches = isInTable ? [pair.match] : matches;
        const isPick =
            !NAME_SUFFIX.test(partText) &&
            possibleMatches.some(({ cell }) => betOf([partText], getSides(cell)).hasPick);
        return !endsWithBet && !isPick && !isPlayerName(pair.part, entries, knowledge);
    }
    return joinPairs(lines, pairs.filter(isWrapped));
}

/** In a table, two teams may be stacked at the start of a row. One known pair shows that its whole column is. */
function joinStackedTeams(lines, knowledge) {
    const { isTeam, roleOf } = knowledge;
    const awayCells = new Set();
    // Below a team with no opponent yet, `cell` is that opponent. Below two, it is the pick. The next name starts a leg.
    function endsLeg(cell, linesAbove) {
        const [above, aboveThat] = linesAbove
            .flatMap(({ cells }) => cells)
            .filter((other) => overlap(cell, other))
            .reverse();
        const isLoneTeam = (other) =>
            other &&
            !other.role &&
            !awayCells.has(other) &&
            !FIRM_SEPARATOR.test(other.text) &&
            areAligned(other.box, cell.box) &&
            isTeam(other.text);
        return isLoneTeam(above) && (clubKey(above.text) !== clubKey(cell.text) || isLoneTeam(aboveThat));
    }
    const joinWhere = (someLines, areTeams) =>
        joinDownwards(someLines, (cell, below, line) => {
            const [next, afterNext] = line.cells.slice(line.cells.indexOf(cell) + 1);
            const startsRow = afterNext && !next.role && (holds(line, "price") || roleOf(next.text).role === "wording");
            if (!startsRow || cell.lastBox || !NAME.test(below.text)) return null;
            const isOneTeam = clubKey(cell.text) === clubKey(below.text) || isTeam(`${cell.text} ${below.text}`);
            if (isOneTeam || !areTeams([cell, below]) || endsLeg(cell, someLines.slice(0, someLines.indexOf(line))))
                return null;
            awayCells.add(below);
            return " - ";
        });
    // Two teams of a match that is printed elsewhere are the picks of a builder's conditions.
    const arePicks = (pair) =>
        listFreeCells(lines).some(
            ({ cell }) => pair.every(({ text }) => cell.text.includes(text)) && / (?:-|vs?\.?) /i.test(cell.text),
        );
    const joined = joinWhere(lines, (pair) => pair.every(({ text }) => isTeam(text)) && !arePicks(pair));
    const originalCells = lines.flatMap(({ cells }) => cells);
    const knownPairs = joined.flatMap(({ cells }) => cells).filter((cell) => !originalCells.includes(cell));
    const isInTeamColumn = (cell) =>
        isNamePart(cell, knowledge) && knownPairs.some(({ box }) => areAligned(box, cell.box));
    return knownPairs.length > 0 ? joinWhere(joined, (pair) => pair.every(isInTeamColumn)) : joined;
}

/** Joins an unknown away name to the text below it, however that is aligned, if together they are a known team. */
const completeKnownNames = (lines, { isTeam }) =>
    joinDownwards(lines, (cell, below) => {
        const away = FIRM_SEPARATOR.test(cell.text) && getSides(cell)?.away;
        return away && NAME.test(below.text) && !isTeam(away) && isTeam(`${away} ${below.text}`) && " ";
    });

/** Joins "Werder Bremen v RB" to the "Leipzig" below it, and "Leverkusen - Roma" to the "Bayer" above it. */
export function joinWrappedNames(lines, knowledge) {
    const withSeparators = joinAtSeparator(joinAroundSeparatorLine(lines, knowledge), knowledge);
    const withAwayNames = completeKnownNames(extendSide(withSeparators, "away", knowledge), knowledge);
    return joinStackedTeams(extendSide(withAwayNames, "home", knowledge), knowledge);
}
