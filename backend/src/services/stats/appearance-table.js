import { PLAYER_VALUES } from "./digest.js";

/**
 * A season's appearances as columns of numbers, small enough to keep for every league. `rowsOfMatch` gives each
 * match's range of rows. An unknown value is NaN.
 */
export function packAppearances(appearances) {
    const players = new Map();
    const rowsOfMatch = new Map();
    appearances.forEach(({ match, playerId, role }, row) => {
        if (!players.has(playerId)) players.set(playerId, { id: playerId, index: players.size, role });
        if (role) players.get(playerId).role = role;
        rowsOfMatch.set(match.id, { from: rowsOfMatch.get(match.id)?.from ?? row, to: row + 1 });
    });
    const column = (index) => new Float32Array(appearances.map(({ values }) => values[index] ?? NaN));
    return {
        players: [...players.values()],
        rowsOfMatch,
        playerIndexes: new Uint32Array(appearances.map(({ playerId }) => players.get(playerId).index)),
        wasAtHome: new Uint8Array(appearances.map(({ match, teamId }) => teamId === match.homeId)),
        values: Object.fromEntries(PLAYER_VALUES.map((key, index) => [key, column(index)])),
    };
}

/** Each player's total of one value in these games, with the team of his latest one. */
export function tallyPlayers({ players, rowsOfMatch, playerIndexes, wasAtHome, values }, games, key) {
    const column = values[key];
    const tallies = players.map((player) => ({ player, teamId: null, latest: -Infinity, total: 0, sample: 0 }));
    for (const { match, atHome } of games) {
        // A match that finished while the table was being read is not in it.
        const { from = 0, to = 0 } = rowsOfMatch.get(match.id) ?? {};
        for (let row = from; row < to; row += 1) {
            if (Boolean(wasAtHome[row]) !== atHome || Number.isNaN(column[row])) continue;
            const tally = tallies[playerIndexes[row]];
            tally.total += column[row];
            tally.sample += 1;
            if (match.kickoff < tally.latest) continue;
            tally.latest = match.kickoff;
            tally.teamId = atHome ? match.homeId : match.awayId;
        }
    }
    return tallies.filter(({ sample }) => sample > 0);
}
