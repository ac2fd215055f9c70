import { packAppearances } from "./appearance-table.js";
import { PLAYER_VALUES } from "./digest.js";
import { appearancesIn } from "./digest-store.js";
import { figureOf } from "./figures.js";
import { latestSeasons } from "./seasons.js";

const zeros = () => PLAYER_VALUES.map(() => 0);

/** Adds appearances up, by a key. A sum carries the player, team and role of its latest appearance. */
function sumAppearances(appearances, keyOf) {
    const sums = new Map();
    for (const appearance of appearances) {
        const { playerId, teamId, role, values } = appearance;
        const key = keyOf(appearance);
        if (!sums.has(key)) sums.set(key, { playerId, teamId, role, totals: zeros(), samples: zeros() });
        const sum = sums.get(key);
        sum.teamId = teamId;
        sum.role = role ?? sum.role;
        values.forEach((value, index) => {
            if (value === null) return;
            sum.totals[index] += value;
            sum.samples[index] += 1;
        });
    }
    return sums;
}

export const sumByPlayer = (appearances) => [...sumAppearances(appearances, ({ playerId }) => playerId).values()];

export function playerFigure(sum, key) {
    const index = PLAYER_VALUES.indexOf(key);
    return sum ? figureOf(sum.totals[index], sum.samples[index], "avg") : null;
}

/** A season's appearances, and their sums for each role. They are read once, and again after one of its matches changes. */
export function seasonPlayers(db, season) {
    season.players ??= appearancesIn(db, [...season.matches]).then(
        (appearances) => ({
            table: packAppearances(appearances),
            roles: sumAppearances(appearances, ({ role }) => role),
            wholeSeason: {},
        }),
        (error) => {
            season.players = null;
            throw error;
        },
    );
    return season.players;
}

/** Reads ahead what a leaderboard of every league needs, one league at a time. */
export async function readPlayersAhead(ctx) {
    for (const season of latestSeasons(await ctx.stats.current())) await seasonPlayers(ctx.db, season);
}
