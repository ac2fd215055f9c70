// Joins the lines of a match whose team names wrap.
import { clubKey } from "../../../names/clubs.js";
import { rightOf } from "../../image/boxes.js";
import { holds, isPriced, mapFreeCells, overlap } from "./cells.js";
import { isLineFull, isNextParagraphLine } from "./paragraphs.js";
import { isNameText } from "./teams.js";
import { joinCells, joinDownwards } from "./wrapped.js";

const TWO_SIDES = /^(?<home>.*[\p{L}\d].*?)(?:\s(?:vs?\.?|[@:])\s|\s?-\s?)(?<away>\p{L}[\p{L}\d .'&-]*)$/iu;
const NAME = /^(?:[\p{L}&]|\d\d+ )[\p{L}\d .'&-]+$/u;
const NAME_SUFFIX = /^(?:\p{Lu}{2}|0\d|9\d|U\d\d|\((?:W|F)\))$/u;
const FIRM_SEPARATOR = /\S(?: -|- | (?:vs?\.?|[@:]) )/i;
const INITIAL = / \p{L}\.$/u;
const SECOND_SIDE = /^vs?\.?\s\p{L}[\p{L}\d .'&-]+$/iu;
const EVENT_CODE = /^\d{3,} /;

/** Splits at the first spaced separator, or else at a hyphen. */
function getSides({ text }) {
    const firm = /^(?<home>.+?)(?: - ?|- | (?:vs?\.?|[@:]) )(?<away>.+)$/i.exec(text);
    return TWO_SIDES.test(text) ? (firm ?? TWO_SIDES.exec(text)).groups : null;
}

const listFreeCells = (lines) =>
    lines.flatMap((line, row) => line.cells.filter(({ role }) => !role).map((cell) => ({ cell, line, row })));

/** Replaces the `upper` cell of each pair with the joined cell, and removes the `lower` one. */
function joinPairs(lines, pairs) {
    const disjoint = pairs.filter(({ upper }) => !pairs.some(({ lower }) => lower.cell === upper.cell));
    return mapFreeCells(lines, (cell) => {
        if (disjoint.some(({ lower }) => lower.cell === cell)) return [];
        const pair = disjoint.find(({ upper }) => upper.cell === cell);
        return pair ? joinCells(cell, pair.lower.cell, pair.glue) : cell;
    });
}

const isNamePart = ({ text }, knowledge) =>
    NAME.test(text) && !FIRM_SEPARATOR.test(text) && !INITIAL.test(text) && isNameText(text, knowledge);

/** Joins two lines that break at the separator: "Torino -" and "Udinese", or "Torino" and "v Udinese". */
function joinAtSeparator(lines, knowledge) {
    const entries = listFreeCells(lines);
    const pairs = entries.flatMap((upper) => {
        const lower = entries.find((entry) => isNextParagraphLine(upper, entry));
        if (!lower || !NAME.test(lower.cell.text)) return [];
        const texts = [upper.cell.text, lower.cell.text];
        if (texts.some((text) => FIRM_SEPARATOR.test(text))) return [];
        if (/ vs?\.?$/i.test(texts[0]) || (SECOND_SIDE.test(texts[1]) && isNameText(texts[0], knowledge)))
            return { upper, lower };
        const separator = upper.cell.openEnd ?? (lower.line.hasLeadingDash && "-");
        const areNames = separator && texts.every((text) => isNameText(text, knowledge));
        return areNames ? { upper, lower, glue: ` ${separator} ` } : [];
    });
    return joinPairs(lines, pairs);
}

/** Whether `part` is the only name near a player market that has no player in its own cell. */
function isPlayerName(part, entries, knowledge) {
    const listNeighbors = ({ row }) => entries.filter((entry) => entry !== part && Math.abs(entry.row - row) <= 1);
    const lacksPlayer = ({ cell }) =>
        knowledge.roleOf(cell.text).role === "wording" && knowledge.betOf([cell.text]).doubts.player;
    const market = listNeighbors(part).find(lacksPlayer);
    const isName = ({ cell }) => isNamePart(cell, knowledge) || INITIAL.test(cell.text);
    return Boolean(market) && ![part, market].flatMap(listNeighbors).some(isName);
}

/**
 * Extends the `side` ("home" or "away") of each match with the adjacent line of its paragraph. A name that is not a
 * known team is extended only if its line was full, and matches with room to spare have no such line.
 */
function extendSide(lines, side, knowledge) {
    const { isTeam, roleOf, sideOf } = knowledge;
    const entries = listFreeCells(lines);
    const isMatch = ({ cell }) =>
        getSides(cell) && (FIRM_SEPARATOR.test(cell.text) || !isTeam(cell.text)) && isNameText(cell.text, knowledge);
    const allMatches = entries.filter(isMatch);
    const firmMatches = allMatches.filter(({ cell }) => FIRM_SEPARATOR.test(cell.text));
    const matches = firmMatches.length >= allMatches.length / 2 ? firmMatches : allMatches;
    const pageEdge = Math.max(...lines.flatMap(({ cells }) => cells.map(({ box }) => rightOf(box))));
    const isSuffix = ({ text }) => side === "away" && NAME_SUFFIX.test(text) && roleOf(text).role !== "wording";

    const pairs = matches.flatMap((match) => {
        const toPair = (part) => (side === "home" ? { upper: part, lower: match } : { upper: match, lower: part });
        const part = entries.find((entry) => isNextParagraphLine(toPair(entry).upper, toPair(entry).lower));
        if (!part || matches.includes(part) || !(isNamePart(part.cell, knowledge) || isSuffix(part.cell))) return [];
        return [match, part].every(({ line }) => isPriced(line)) ? [] : { ...toPair(part), match, part };
    });
    const fullPairs = pairs.filter(({ upper, lower, match }) => {
        const column = matches.filter(({ cell }) => overlap(cell, match.cell));
        const columnEdge = Math.max(...column.map(({ cell }) => rightOf(cell.box)));
        return isLineFull(upper, lower, { columnEdge, pageEdge });
    });
    const isSeparateField =
        new Set(pairs.map(({ part }) => part.cell.text)).size <= pairs.length / 2 ||
        pairs.length - fullPairs.length > (matches.length - fullPairs.length) / 2;
    const areMatchesPriced = matches.length === 1 || matches.some(({ line }) => isPriced(line));
    const hasWrappedMatch = fullPairs.length > 1 || matches.some(({ cell }) => cell.lastBox);

    function isWrapped(pair) {
        const teams = getSides(pair.match.cell);
        const partText = pair.part.cell.text.replace(EVENT_CODE, "");
        if (isTeam(side === "home" ? `${partText} ${teams.home}` : `${teams.away} ${partText}`)) return true;
        if (isSeparateField || !fullPairs.includes(pair)) return false;
        // A name beside a price is a pick, unless this slip prints prices beside its matches.
        const { cell, line } = pair.part;
        if (line.cells[line.cells.indexOf(cell) + 1]?.role === "price" && !areMatchesPriced) return false;
        // A line of its own above the first match is the slip's header.
        if (
            side === "home" &&
            pair.match === matches[0] &&
            !hasWrappedMatch &&
            !holds(line, "price", "date", "time", "noise")
        )
            return false;
        if (matches.some((match) => sideOf(partText, getSides(match.cell)))) return false;
        return !(isTeam(teams[side]) && matches.length < 3) && !isPlayerName(pair.part, entries, knowledge);
    }
    return joinPairs(lines, pairs.filter(isWrapped));
}

/** In a table, two teams may be stacked at the start of a row. */
function joinStackedTeams(lines, { isTeam }) {
    return joinDownwards(lines, (cell, below, line) => {
        const [next, afterNext] = line.cells.slice(line.cells.indexOf(cell) + 1);
        const startsRow = afterNext && !next.role && holds(line, "price");
        if (!startsRow || !NAME.test(below.text) || clubKey(cell.text) === clubKey(below.text)) return null;
        return isTeam(cell.text) && isTeam(below.text) && !isTeam(`${cell.text} ${below.text}`) && " - ";
    });
}

/** Joins "Werder Bremen v RB" to the "Leipzig" below it, and "Leverkusen - Roma" to the "Bayer" above it. */
export function joinWrappedNames(lines, knowledge) {
    const withSeparators = joinAtSeparator(lines, knowledge);
    const withAwayNames = extendSide(withSeparators, "away", knowledge);
    return joinStackedTeams(extendSide(withAwayNames, "home", knowledge), knowledge);
}
