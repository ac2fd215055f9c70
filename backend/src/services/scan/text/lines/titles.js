// Titles that look like a match or a team: a shop and its town, "Olanda - Eerste Divisie", or a league's country.
import { clubKey } from "../../../names/clubs.js";
import { COUNTRIES } from "../../../names/known/countries.js";
import { bottomOf, middleOf, rightOf } from "../../image/boxes.js";
import { isWholeRow } from "../legs/block.js";
import { gapBetween } from "../legs/spacing.js";
import { anywhere, cellsOf, endsHeader, holds, isAllBlur, isPriced, mapCells } from "./cells.js";

const COUNTRY_KEYS = new Set(COUNTRIES.map((row) => clubKey(row.split(/[|;]/)[0])));
const TITLE_WORDS = anywhere(
    "^sports? - (?:football|calcio|soccer)|scommesse|quota fissa|fixed odds|ricevuta|receipt|agenzia|bookmakers?|betting|punto (?:gioco|vendita)|ricevitoria|srl|ltd",
);

/** OCR often loses the spaces around a dash. */
const hasSimilarSeparator = (a, b) =>
    a.separator === b.separator || [a, b].every(({ separator }) => ["dash", "hyphen"].includes(separator));

function listLinesBetween(lines, pair) {
    const rows = pair.map((cell) => lines.findIndex(({ cells }) => cells.includes(cell)));
    return lines.slice(Math.min(...rows) + 1, Math.max(...rows));
}

/** The slip's type or time stamp ends its header, so a surplus match above them, or with its own separator, is the shop's name and town. */
function findShopName(lines, { isTeam, sideOf }) {
    const mayBeSurname = ({ strength, text }) => strength < 1 && /^(?:\S+ )?\p{L}+-\p{L}+(?: \p{L}\.)?$/u.test(text);
    const legCells = cellsOf(lines, "match", "price").filter((cell) => !mayBeSurname(cell) && !cell.isBroken);
    const matches = legCells.filter(({ role }) => role === "match");
    const [first, second] = legCells;
    if (!second || first.role !== "match" || first.strength > 2) return null;
    const lastMatchRow = lines.findLastIndex((line) => holds(line, "match"));
    const footerRow = lines.findIndex((line, row) => row > lastMatchRow && holds(line, "total"));
    const pricedCount = lines.slice(0, footerRow < 0 ? undefined : footerRow).filter(isPriced).length;
    const unpairedTeams = cellsOf(lines.slice(0, lines.findIndex(isPriced) + 2), "plain").filter(
        ({ text, box }) => box.y > first.box.y && (isTeam(text) || !first.isKnown) && !sideOf(text, first.teams),
    );
    const isSurplus = second.role === "match" || matches.length > pricedCount;
    const linesBetween = listLinesBetween(lines, [first, second]);
    const isInHeader = linesBetween.some(endsHeader);
    const isUnlikeOthers =
        first.separator !== "versus" &&
        (!first.isKnown || second.role === "match") &&
        !matches.slice(1).some((match) => hasSimilarSeparator(match, first));
    const isEventHeader = ({ isColumnHeader, text }) =>
        isColumnHeader && /^(?:event|match|partita|incontro|avven|casa|home)/i.test(text);
    const isAboveTable = linesBetween.some(({ cells }) => cells.some(isEventHeader));
    if (first.separator === "versus" && second.role !== "match") return null;
    const isTitle = isInHeader ? isSurplus || unpairedTeams.length > 1 : isSurplus && isUnlikeOthers && pricedCount > 0;
    return isAboveTable || isTitle ? first : null;
}

/** Whether `match` is a weak one that follows the totals of other matches, with no price or bet after it. */
function isBelowTotals(match, lines) {
    const cells = cellsOf(lines, "match", "price", "wording", "mark", "blur", "total");
    const isLast = cells.at(-1) === match && cells.at(-2)?.role === "total";
    return isLast && match.strength <= 2 && match.separator !== "versus" && cellsOf(lines, "match").length > 1;
}

export const isCountry = (name) => COUNTRY_KEYS.has(clubKey(name));

/** Marks as headings the matches for which `isTitle(cell, [previous, next])` holds, given the matches that adjoin `cell`. */
function markHeadings(lines, { sideOf }, isTitle) {
    const legCells = cellsOf(lines, "match", "price", "wording", "mark");
    const titles = legCells.filter((cell, index) => {
        const isOtherMatch = (other) =>
            other?.role === "match" &&
            !Object.values(cell.teams).some((name) => sideOf(name, other.teams)) &&
            cellsOf(listLinesBetween(lines, [cell, other]), "blur").length === 0;
        const neighbors = [legCells[index - 1], legCells[index + 1]];
        return (
            cell.role === "match" &&
            isTitle(
                cell,
                neighbors.map((other) => isOtherMatch(other) && other),
            )
        );
    });
    const isInTitle = (cell, line) =>
        titles.includes(cell) || (cell.role === "wording" && /\d\d$/.test(cell.text) && titles.includes(line.cells[0]));
    return mapCells(lines, (cell, line) => (isInTitle(cell, line) ? { ...cell, role: "heading", strength: 0 } : cell));
}

/** Marks as a heading the shop's name, and a competition's where no part of a bet separates it from a match. */
export function markTitles(lines, knowledge) {
    const shopName = findShopName(lines, knowledge);
    const marked = markHeadings(lines, knowledge, (cell, neighbors) => {
        if (
            cell === shopName ||
            isBelowTotals(cell, lines) ||
            (cell.strength <= 2 && cell.text.search(TITLE_WORDS) >= 0)
        )
            return true;
        const { home, away } = cell.teams;
        const hasHeading = holds(
            lines.find(({ cells }) => cells.includes(cell)),
            "heading",
        );
        if (/(?:football|soccer)$/i.test(home) && (isCountry(away) || (hasHeading && !cell.isKnown))) return true;
        if (cell.separator === "versus" || [home, away].every(knowledge.isTeam)) return false;
        const { cells } = lines.find((line) => line.cells.includes(cell));
        const next = cells[cells.indexOf(cell) + 1];
        const endsInHeading = next?.role === "heading" && next.box.x - rightOf(cell.box) < 1 && !next.followsBar;
        return ([home, away].some(isCountry) && neighbors.some(Boolean)) || (isCountry(home) && endsInHeading);
    });
    const [first, ...others] = cellsOf(marked, "match");
    return markHeadings(marked, knowledge, (cell, [, next]) => {
        if (cell.isKnown || cell.separator === "versus" || !next) return false;
        const isAligned = ({ box }) => Math.abs(box.x - cell.box.x) < 2 * box.height;
        // There is no room for a bet between the two.
        const isDirectlyAbove = gapBetween(cell, next) < 1 && middleOf(next.box) > bottomOf(cell.box);
        return (
            (cell === first && !others.some(isAligned)) ||
            (isDirectlyAbove && Math.min(cell.strength, next.strength) >= 1 && !marked.some(isWholeRow))
        );
    });
}

/** A country beside a competition or a date, on a line with no price, is a heading and not a team. */
export const markHeadingCountries = (lines) =>
    mapCells(lines, (cell, line) => {
        if (cell.role !== "plain" || !holds(line, "heading", "date") || holds(line, "price", "wording")) return cell;
        const isRegion = isCountry(cell.text) || /^internazionale$/i.test(cell.text);
        const hasMatches = cellsOf(lines, "match").length >= lines.filter(isPriced).length / 2;
        const isInPath =
            line.cells[line.cells.indexOf(cell) - 1]?.role === "heading" && line.cells.at(-1).role === "heading";
        return isRegion && (hasMatches || isInPath) && cellsOf([line], "plain").length === 1
            ? { ...cell, role: "heading" }
            : cell;
    });

/** A blur on the first line, above two legible lines that are no part of a leg, is a logo. */
export function dropLogo(lines, { isTeam }) {
    const isHeaderText = ({ role, text, doubts }) =>
        ["plain", "noise"].includes(role) && doubts.length === 0 && !isTeam(text);
    const hasLogo =
        lines.length > 3 &&
        isAllBlur(lines[0]) &&
        lines.slice(1, 3).every(({ cells }) => cells.every(isHeaderText)) &&
        cellsOf(lines, "match").length > 0;
    return hasLogo ? lines.slice(1) : lines;
}
