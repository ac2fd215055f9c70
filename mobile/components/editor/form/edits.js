// Changes to the list of rows. Each keeps the builders whole: two rows or more, on one match, at one price.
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

/** The changes that put a row on a match. A player picked from other teams does not come along. */
export function onMatch(row, match) {
    const sameTeams = [match.homeId, match.awayId].every((id) => [row.match?.homeId, row.match?.awayId].includes(id));
    return { match, eventName: null, ...(row.playerId && !sameTeams && { playerId: null, playerName: null }) };
}

export const onOwnEvent = (eventName) => ({ match: null, eventName, playerId: null });
export const onOwnMarket = (words) => ({ market: "other", pick: words, line: "" });
export const onPlayer = ({ id = null, name }) => ({ playerId: id, playerName: name });

/** The rows with one of them changed, or added if it is new. */
export function changeRow(rows, row, changes) {
    const next = { ...row, ...changes };
    if (!rows.some(({ key }) => key === row.key)) return [...rows, next];

    function follow(other) {
        if (other.key === row.key) return next;
        if (!row.group || other.group !== row.group) return other;
        const event = next.match ? onMatch(other, next.match) : onOwnEvent(next.eventName);
        return { ...other, ...event, groupOdds: next.groupOdds, banker: next.banker };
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

export function keepUnmatched(rows) {
    const unmatched = unmatchedRows(rows);
    return rows.map((row) => (unmatched.includes(row) ? { ...row, ...onOwnEvent(row.reading.event) } : row));
}
