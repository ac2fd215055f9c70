// Corrects the matches that were marked one cell at a time, from the rest of the slip.
import { cellsOf, holds, isPriced, listNearbyLines, mapCells } from "./cells.js";

/** The markets whose pick can name both teams. */
const PAIR_MARKET = /^(?:ht_ft|double_chance)/;
/** Two unknown names count as much as a known team when they stand in the column of the slip's other matches. */
export function confirmAlignedMatches(lines) {
    const legCells = cellsOf(lines, "match", "price");
    const isBetweenPrices = (cell) =>
        [-1, 1].every((step) => legCells[legCells.indexOf(cell) + step]?.role !== "match");
    const betCells = cellsOf(lines, "match", "price", "wording", "mark", "blur", "total");
    const adjoinsBet = (cell) =>
        [-1, 1].some((step) => (betCells[betCells.indexOf(cell) + step]?.role ?? "total") !== "total");
    const matches = legCells.filter((cell) => cell.role === "match" && isBetweenPrices(cell) && adjoinsBet(cell));
    const isConfirmed = (cell) =>
        matches.includes(cell) &&
        matches.some(
            (other) =>
                other !== cell &&
                other.separator === cell.separator &&
                Math.abs(other.box.x - cell.box.x) < cell.box.height,
        );
    return mapCells(lines, (cell) =>
        cell.strength < 1.5 && isConfirmed(cell) ? { ...cell, strength: cell.strength + 1 } : cell,
    );
}

function isForecastPick(row, lines, { betOf }) {
    const isForecast = ({ text }) => betOf([text]).isOutright && !betOf([text]).hasPick;
    const above = lines[row - 1];
    return above && isPriced(lines[row]) && !isPriced(above) && cellsOf([above], "wording").some(isForecast);
}

function isPickOfBothTeams(cell, row, lines, { betOf, sideOf }) {
    const isOwnMatch = ({ separator, strength, teams }) =>
        separator !== cell.separator &&
        (strength > cell.strength || separator === "versus") &&
        Object.values(cell.teams).every((name) => sideOf(name, teams));
    const isPairMarket = ({ text }) => PAIR_MARKET.test(betOf([text]).market);
    return (
        cell.separator !== "score" &&
        cellsOf(lines, "match").some(isOwnMatch) &&
        cellsOf(listNearbyLines(lines, row, 2), "wording").some(isPairMarket)
    );
}

function isPlayerWithTeam(cell, row, lines, { betOf, isTeam, sideOf }) {
    const { home: player, away: team } = cell.teams;
    const isOwnMatch = (match) => match !== cell && sideOf(team, match.teams) && !sideOf(player, match.teams);
    return (
        holds(lines[row], "price") &&
        !isTeam(player) &&
        cellsOf(listNearbyLines(lines, row, 2), "match").some(isOwnMatch) &&
        cellsOf(listNearbyLines(lines, row, 1), "wording").some(({ text }) => betOf([text]).doubts.player)
    );
}

/** Marks a pair of names that is a pick: of a tournament's forecast, of a PAIR_MARKET, or a player with his team. */
export function markPairPicks(lines, knowledge) {
    return mapCells(lines, (cell, line) => {
        if (cell.role !== "match") return cell;
        const row = lines.indexOf(line);
        if (isForecastPick(row, lines, knowledge) || isPickOfBothTeams(cell, row, lines, knowledge))
            return { ...cell, role: "wording", strength: 0 };
        return isPlayerWithTeam(cell, row, lines, knowledge) ? { ...cell, role: "plain", strength: 0 } : cell;
    });
}

/** A word at one end of most matches is no part of a name, if several of those names are known teams without it. */
export function trimRecurringNameWords(lines, { isTeam }) {
    const matches = cellsOf(lines, "match");
    function trimName(name, side) {
        const pattern = side === "home" ? /^\S+ / : / \S+$/;
        const names = matches.map(({ teams }) => teams[side]);
        const similarNames = names.filter((other) => pattern.exec(other)?.[0] === pattern.exec(name)?.[0]);
        const revealedCount = similarNames.filter(
            (other) => !isTeam(other) && isTeam(other.replace(pattern, "")),
        ).length;
        return revealedCount > 1 && similarNames.length > names.length / 2 ? name.replace(pattern, "") : name;
    }
    return mapCells(lines, (cell) =>
        cell.role === "match"
            ? { ...cell, teams: { home: trimName(cell.teams.home, "home"), away: trimName(cell.teams.away, "away") } }
            : cell,
    );
}
