// Reads a run of lines as one leg, and says what speaks against that reading. Costs are on the scale of costs.js.
import { rightOf } from "../../image/boxes.js";
import { cellsOf, holds, isPriced, mapCells, overlap } from "../lines/cells.js";
import { inDoubt } from "../wording/read-bet.js";
import { chooseBet, isSound } from "./bet.js";
import { readBuilder, readUnheadedBuilder } from "./builders.js";
import { isList } from "./condition-lines.js";
import { listUnmarkedTeams } from "./unmarked-teams.js";

export const MISSING = 2;
export const SECOND_PRICE = 4;
const BLURRED = 1.2;
/** For a known team in a builder on another match. */
const FOREIGN_TEAM = 1.5;

/** What it costs not to take a pair of names as a match. */
export const worthOf = ({ strength }) => (strength >= 1 ? 2 * strength + 1 : 1);

export const isWholeRow = (line) => [["match"], ["wording", "mark"], ["price"]].every((roles) => holds(line, ...roles));

function listTeamChoices(lines, knowledge) {
    const matches = cellsOf(lines, "match");
    const isRepeat = (cell, match) => cell.teams.home === match.teams.home && cell.teams.away === match.teams.away;
    const printed = matches.map((match) => {
        const cells = matches.filter((cell) => isRepeat(cell, match));
        return { teams: match.teams, cells, cost: 0.15 * (3 - match.strength) + 0.5 * (cells.length - 1) };
    });
    if (matches.some(({ strength }) => strength >= 2)) return printed;
    return [...printed, ...listUnmarkedTeams(lines, knowledge), { teams: null, cells: [], cost: MISSING }];
}

function choosePrice(lines) {
    // A number that may be a pick or a line is not the price when a blur follows it.
    const isBeforeBlur = (cell, line) =>
        cellsOf([line], "blur").some(({ box }) => box.x > rightOf(cell.box) + box.height);
    const prices = lines.flatMap((line) =>
        cellsOf([line], "price").filter((cell) => cell.isSure || !isBeforeBlur(cell, line)),
    );
    const sure = prices.filter(({ isSure }) => isSure);
    const heading = lines.find((line) => holds(line, "builder"));
    const ofBuilder = sure.filter((price) => heading?.cells.includes(price));
    // A figure that is printed twice is the line, in the market and again in the pick.
    const isOnce = (price) => prices.every((other) => other === price || other.value !== price.value);
    const whole = prices.filter((price) => isOnce(price) && !price.isBroken);
    const besideHeadings = cellsOf(
        lines.filter((line) => holds(line, "heading", "time")),
        "price",
    );
    const rivals =
        [
            ofBuilder,
            sure,
            whole.filter((price) => !besideHeadings.includes(price)).slice(-1),
            whole.slice(-1),
            prices.filter(isOnce).slice(-1),
        ].find((some) => some.length) ?? [];
    const cell = rivals.at(-1);
    if (!cell)
        return { price: { value: null, doubt: "unreadable" }, cost: cellsOf(lines, "blur").length ? BLURRED : MISSING };
    const isUnclear = cell.isBroken || cell.isDamaged || cell.doubts.some((word) => /\d/.test(word));
    const doubt = rivals.some(({ value }) => value !== cell.value) ? "ambiguous" : isUnclear ? "unreadable" : null;
    const isLegible = !cell.doubts.length && !cell.isDamaged && (cell.isShort || !cell.isBroken);
    const pricedLines = lines.filter(isPriced).length;
    const cost =
        Math.max(0, pricedLines - 1) * (ofBuilder.length && pricedLines > 2 ? 1 : SECOND_PRICE) +
        (cell.isSure ? 0 : 0.3);
    return { cell, price: { value: cell.value, style: cell.style, box: cell.box, doubt, isLegible }, cost };
}

/** A sign that is the only text before a price is most likely the pick. */
const isSignBeforePrice = (cell, { cells }) =>
    cell === cells[0] &&
    /^[1X2]$/.test(cell.text) &&
    cell.role === "mark" &&
    !cell.isCaption &&
    cells[1]?.role === "price";

/** The lines with only the cells that could word the bet, which include names and figures that had no other use. */
function betLines(lines, taken, knowledge) {
    const matchRow = lines.findIndex(({ cells }) => cells.includes(taken[0]));
    const asText = (cell, line) => {
        if (isSignBeforePrice(cell, line)) return { ...cell, isSignBeforePrice: true };
        if (cell.role === "match") return { ...cell, role: knowledge.roleOf(cell.text).role };
        // "295" is a line without its point only beside wording. Elsewhere it is an event code.
        const isFigureOfBet =
            cell.role === "price" &&
            !cell.isSure &&
            (/^\d+[.,](?:[05]0?|[27]5)$|^[12]\/[12]$/.test(cell.text) ||
                (/^\d\d[05]$/.test(cell.text) && holds(line, "wording")));
        if (cell.role === "price" && /^\d\d?$/.test(cell.text)) return { ...cell, role: "mark" };
        return isFigureOfBet ? { ...cell, role: "wording" } : cell;
    };
    const isOfBet = ({ role }) => ["wording", "mark", "plain", "blur"].includes(role);
    return lines
        .map((line, row) => ({
            ...line,
            label: line.cells[0]?.isFieldLabel ? line.cells[0].text.toLowerCase() : null,
            isMatchLine: row === matchRow,
            place: matchRow < 0 ? 0 : row - matchRow,
            cells: line.cells
                .filter((cell) => !taken.includes(cell))
                .map((cell) => asText(cell, line))
                .filter(isOfBet),
        }))
        .filter(({ cells }) => cells.length > 0);
}

/** Each part that is missing explains one blur. Any other blur may hide a word of the bet. */
function spareBlurs(lines, teams, price, { doubts }) {
    const missing = [!teams, price.value === null, doubts.market, doubts.pick].filter(Boolean).length;
    const besideBet = lines.filter(({ place }) => place || !teams || lines.length === 1);
    return Math.max(0, cellsOf(besideBet, "blur").length - missing);
}

/** Signs of a second row: another "market: pick", or another line whose blur lies where the price does. */
function countExtraRows(lines, { box }, { betOf, roleOf }) {
    const wordings = cellsOf(lines, "wording");
    const firstPickIndex = wordings.findIndex(({ text }) => roleOf(text).endsWithPick);
    function isOtherMarket(text) {
        const [firstBet, bet] = [wordings[firstPickIndex].text, text].map((betText) => betOf([betText]));
        return (
            isSound(firstBet) &&
            bet.named &&
            ![firstBet.market, "other"].includes(bet.market) &&
            !roleOf(text).isOnePhrase
        );
    }
    const laterBets = (firstPickIndex < 0 ? [] : wordings.slice(firstPickIndex + 1)).filter(
        ({ text, mayBeScore }) => !mayBeScore && (text.includes(":") || isOtherMarket(text)),
    );
    const hidesPrice = (blur) => box && blur.box.x > box.x - 2 * box.width && rightOf(blur.box) > box.x;
    return (
        laterBets.length +
        cellsOf(
            lines.filter(({ isMatchLine }) => !isMatchLine),
            "blur",
        ).filter(hidesPrice).length
    );
}

/** A blur to the right of the price hides no word of a bet that lies to its left. */
function omitBlursBeyondPrice(lines, { box }) {
    const isBeyondPrice = (cell) => box && cell.box.x > rightOf(box);
    if (cellsOf(lines, "wording", "mark").some(isBeyondPrice)) return lines;
    return lines.map((line) => ({
        ...line,
        cells: line.cells.filter((cell) => cell.role !== "blur" || !isBeyondPrice(cell)),
    }));
}

function asSingle(lines, teams, price, knowledge) {
    const cells = cellsOf(lines, "wording", "mark", "plain");
    const mayWrap = cells.every((cell) => cell.role === "wording" && overlap(cell, cells[0]));
    const { bet, cost } = chooseBet(cells, teams, knowledge, { mayWrap });
    const nearLines = isSound(bet) ? omitBlursBeyondPrice(lines, price) : lines;
    const [blurs, rows] = [spareBlurs(nearLines, teams, price, bet), countExtraRows(nearLines, price, knowledge)];
    // Two legs with the same market and pick read well as one.
    const texts = cells.map(({ text }) => text);
    const isRepeated = texts.length - new Set(texts).size > 1 && cellsOf(lines, "wording").length > 1;
    const runsOn = bet.market === "other" || bet.doubts.market ? 0.3 * Math.max(0, lines.length - 2) : 0;
    return {
        bets: [blurs + rows ? inDoubt(bet, "unreadable") : bet],
        cost: cost + runsOn + 2 * (rows + isRepeated) + blurs * (bet.named ? 0.9 : 0.2),
    };
}

function readBets(lines, rest, { teams, price, priceCell }, knowledge) {
    if (cellsOf(lines, "builder").length) return readBuilder(lines, rest, teams, knowledge);
    const single = asSingle(rest, teams, price, knowledge);
    return readUnheadedBuilder(lines, rest, { teams, priceCell, single }, knowledge) ?? single;
}

/** The likeliest leg in these lines: `{ teams, bets, price, lines, cost }`, and on which sides of the match its bet is. */
export function readBlock(lines, knowledge) {
    const { cell: priceCell, price, cost: priceCost } = choosePrice(lines);
    const legs = listTeamChoices(lines, knowledge).map(({ teams, cells, cost: teamsCost }) => {
        const rest = betLines(lines, teams ? [...cells, priceCell] : [null, priceCell], knowledge);
        const markedLines = mapCells(lines, (cell) => (cells.includes(cell) ? { ...cell, role: "match" } : cell));
        const { bets, cost, needsTotal } = readBets(markedLines, rest, { teams, price, priceCell }, knowledge);
        const isPick = ({ text }) =>
            bets.some(
                ({ market, words, isOutright, hasPick }) =>
                    (isOutright && !hasPick) || (market === "ht_ft" && words.includes(text)),
            );
        const isPlayer = ({ strength, text }) => strength < 1 && bets.some(({ player }) => player?.includes(text));
        const spurned = cellsOf(lines, "match").filter(
            (cell) => !cells.includes(cell) && !isPick(cell) && !isPlayer(cell),
        );
        const spurnedCost = spurned.reduce((sum, cell) => sum + worthOf(cell), 0);
        const foreignTeams = cellsOf(bets.length > 1 ? rest : [], "plain").filter(
            ({ text }) => knowledge.isTeam(text) && !knowledge.sideOf(text, teams),
        );
        const worded = rest.filter(
            (line) => holds(line, "wording") || line.cells.some(({ text }) => text && bets[0].words?.includes(text)),
        );
        const above = worded.filter(({ place }) => place < 0);
        const isFalseOutright =
            bets[0].isOutright &&
            cells.some(({ separator, strength }) => separator === "versus" || (strength > 2 && bets[0].hasPick));
        const needsNoMatch = !teams && bets[0].isOutright;
        return {
            teams,
            bets:
                isFalseOutright || spurned.some(({ strength }) => strength > 2)
                    ? bets.map((bet) => inDoubt(bet, "ambiguous"))
                    : bets,
            isPairingUnclear: spurned.some(({ strength }) => strength >= 2),
            price,
            needsTotal,
            areTeamsDamaged: cells.some(({ isDamaged }) => isDamaged),
            lines,
            hasBetAbove: above.length > 0 && !(bets.length > 1 && above.some((line) => line.cells.some(isList))),
            hasBetBelow: worded.some(({ place }) => place > 0),
            cost: (needsNoMatch ? 0 : teamsCost) + priceCost + cost + spurnedCost + FOREIGN_TEAM * foreignTeams.length,
        };
    });
    return legs.reduce((best, leg) => (leg.cost < best.cost ? leg : best));
}

/** Reads `legLines` as a leg, with the indexes in `lines` of its first and last line. */
export const readLegAt = (legLines, lines, knowledge) => ({
    ...readBlock(legLines, knowledge),
    firstRow: lines.indexOf(legLines[0]),
    lastRow: lines.indexOf(legLines.at(-1)),
});
