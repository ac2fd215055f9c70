import { PLAYER_METRICS, RECENT_MATCHES, bandOf } from "@novanta/rules/stats/player-metrics.js";
import { byKickoff, periodOf } from "./chronology.js";
import { PLAYER_VALUES } from "./digest.js";
import { appearancesIn, matchIdsOfPlayer } from "./digest-store.js";
import { figuresByKey, gameOf, inSplit } from "./figures.js";
import { hitRatesOf, suitsRole } from "./hit-rates.js";
import { leagueRef, playerRef, readArchive, resultRow, teamRef } from "./names.js";
import { playerFigure, seasonPlayers, sumByPlayer } from "./player-totals.js";

const playedAtHome = ({ match, teamId }) => match.homeId === teamId;

async function latestAppearances(db, archive, playerId, { last, split, rivalId }) {
    const matchIds = await matchIdsOfPlayer(db, playerId);
    const matches = matchIds.flatMap((id) => archive.matches.get(id) ?? []).sort(byKickoff);
    const appearances = await appearancesIn(db, split === "all" && !rivalId ? matches.slice(-last) : matches);
    const facesRival = (one) => !rivalId || rivalId === one.match[playedAtHome(one) ? "awayId" : "homeId"];
    return appearances
        .filter((one) => one.playerId === playerId && inSplit(split, playedAtHome(one)) && facesRival(one))
        .slice(-last);
}

function besideNorm(sum, roleSum, key) {
    const figure = playerFigure(sum, key);
    const norm = playerFigure(roleSum, key);
    if (!figure) return null;
    return {
        ...figure,
        norm: norm?.value ?? null,
        normSample: norm?.sample ?? 0,
        band: norm && bandOf(key, figure.value, norm.value),
    };
}

function appearanceRow(names, appearance, keys) {
    return {
        ...resultRow(names, gameOf(appearance.match, playedAtHome(appearance))),
        starter: appearance.starter,
        values: figuresByKey(keys, (key) => appearance.values[PLAYER_VALUES.indexOf(key)]),
    };
}

/**
 * A player's averages over his last matches, each beside the norm of his role in the league and season of the latest.
 * With `rivalId`, only matches against that team count. Null for an unknown player.
 */
export async function playerStats(ctx, playerId, { last = RECENT_MATCHES.default, split = "all", rivalId } = {}) {
    const { archive, names } = await readArchive(ctx);
    const player = names.players.get(playerId);
    if (!player) return null;

    const appearances = await latestAppearances(ctx.db, archive, playerId, { last, split, rivalId });
    const season = appearances.at(-1)?.match.season;
    const role = player.role ?? null;
    const roleSum = season && role && (await seasonPlayers(ctx.db, season)).roles.get(role);
    const [sum] = sumByPlayer(appearances);
    const keys = Object.keys(PLAYER_METRICS).filter((key) => suitsRole(key, role));
    const figures = figuresByKey(keys, (key) => besideNorm(sum, roleSum, key));
    return {
        playerId,
        player: playerRef(names, playerId),
        team: teamRef(names, player.teamId),
        league: season ? leagueRef(names, season.leagueId) : null,
        role,
        split,
        matches: appearances.length,
        ...periodOf(appearances.map(({ match }) => match)),
        perMatch: figuresByKey(keys, (key) => figures[key]?.value),
        roleNorm: figuresByKey(keys, (key) => figures[key]?.norm),
        figures,
        hitRates: hitRatesOf(appearances, role),
        lastMatches: appearances.toReversed().map((appearance) => appearanceRow(names, appearance, keys)),
    };
}
