// Changes to the list of rows. Each keeps the builders whole: two rows or more, on one match, at one price.
import { parseMarket } from "@novanta/rules/markets/codes.js";
import { missingOf, nextKey, rowOf } from "./rows";

const UNGROUPED = { group: null, groupOdds: "" };

const eventOf = (row) => row.match?.id ?? row.eventName;

function withoutLoneGroups(rows) {
    const isAlone = (row) => row.group && !rows.some((other) => other !== row && other.group === row.group);
    return rows.map((row) => (isAlone(row) ? { ...row, ...UNGROUPED } : row));
}

/** In a bet builder, a new row starts on the match of the others. */
export function newRow(rows, slipType) {
    const { match, eventName } = (slipType === "builder" && rows.find(eventOf)) || {};
    return rowOf({ match, eventName }, nextKey(rows));
}

/** Returns the changes that clear each field of a row's bet that refers to the home or the away team. */
function clearSideFields(row) {
    const market = parseMarket(row.market);
    if (market?.team) return { market: null };
    return market?.group === "result" || market?.base === "combo" ? { pick: null, line: "" } : {};
}

/** Whether `match` is new to the row and has its printed teams in the opposite order. */
const isReverseFixture = (row, match) =>
    row.match?.id !== match.id &&
    row.reading?.candidates.matches.some(({ id, isReversed }) => id === match.id && isReversed);

/** The changes that put a row on a match. They clear a player of other teams, and a side that the match reverses. */
export function onMatch(row, match) {
    const sameTeams = [match.homeId, match.awayId].every((id) => [row.match?.homeId, row.match?.awayId].includes(id));
    return {
        match,
        eventName: null,
        ...(row.playerId && !sameTeams && { playerId: null, playerName: null }),
        ...(isReverseFixture(row, match) && clearSideFields(row)),
    };
}

export const onOwnEvent = (eventName) => ({ match: null, eventName, playerId: null });
export const onOwnMarket = (words) => ({ market: "other", pick: words, line: "" });
export const onPlayer = ({ id = null, name }) => ({ playerId: id, playerName: name });

const getChosenOrPrintedEvent = (row) => eventOf(row) ?? row.reading?.event;

/** The rows with one of them changed, or added if it is new. The other rows of its bet builder take the same match. */
export function changeRow(rows, row, changes, slipType) {
    const next = { ...row, ...changes };
    if (!rows.some(({ key }) => key === row.key)) return [...rows, next];

    function follow(other) {
        if (other.key === row.key) return next;
        const event = next.match ? onMatch(other, next.match) : onOwnEvent(next.eventName);
        if (row.group && other.group === row.group) {
            return { ...other, ...event, groupOdds: next.groupOdds, banker: next.banker };
        }
        const hasSameEvent = getChosenOrPrintedEvent(other) === getChosenOrPrintedEvent(row);
        return slipType === "builder" && hasSameEvent ? { ...other, ...event } : other;
    }
    return rows.map(follow);
}

export const removeRow = (rows, row) => withoutLoneGroups(rows.filter(({ key }) => key !== row.key));

/** The row with which this one could form a builder: the nearest above it on its match, else the first below. */
export function partnerOf(rows, row) {
    const others = rows.filter((other) => other.key !== row.key && eventOf(row) && eventOf(other) === eventOf(row));
    return others.findLast(({ key }) => key < row.key) ?? others[0];
}

function unusedGroup(rows, number = 1) {
    const name = `builder-${number}`;
    return rows.some(({ group }) => group === name) ? unusedGroup(rows, number + 1) : name;
}

export function toggleBuilder(rows, row) {
    const apply = (members, changes) => rows.map((each) => (members.includes(each) ? { ...each, ...changes } : each));
    if (row.group) return withoutLoneGroups(apply([row], UNGROUPED));
    const partner = partnerOf(rows, row);
    const { group, groupOdds, banker } = partner;
    return apply([row, partner], { group: group ?? unusedGroup(rows), groupOdds, banker });
}

/** Rows whose teams were read and fit none of our fixtures. */
export const unmatchedRows = (rows) =>
    rows.filter(
        (row) => row.reading?.event && row.reading.causes.matchId !== "ambiguous" && missingOf(row).includes("matchId"),
    );

export const countUnmatchedEvents = (rows) => new Set(unmatchedRows(rows).map((row) => row.reading.event)).size;

export function keepUnmatched(rows) {
    const unmatched = unmatchedRows(rows);
    return rows.map((row) => (unmatched.includes(row) ? { ...row, ...onOwnEvent(row.reading.event) } : row));
}
