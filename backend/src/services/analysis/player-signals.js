import { HIT_RATES, RECENT_MATCHES } from "@novanta/rules/stats/player-metrics.js";
import { appearancesIn } from "../stats/digest-store.js";
import { gamesOf } from "../stats/figures.js";
import { hitRatesOf } from "../stats/hit-rates.js";
import { playerRef } from "../stats/names.js";

const MIN_APPEARANCES = 5;
const SIGNALS_A_SIDE = 4;

// Until the line-up is out, a player who missed this many matches in a row is taken to be absent.
const MISSED_MATCHES = 2;

const byNotability = (first, second) =>
    second.value - HIT_RATES[second.key].notable - (first.value - HIT_RATES[first.key].notable);

function bestHitRate(appearances) {
    if (appearances.length < MIN_APPEARANCES) return undefined;
    return hitRatesOf(appearances, appearances.at(-1).role)
        .filter(({ key, value, sample }) => sample >= MIN_APPEARANCES && value >= HIT_RATES[key].notable)
        .sort(byNotability)[0];
}

/** One side's most notable hit rates over the team's last matches, one for each player who is likely to play. */
export async function playerSignalsOf(db, names, { teamId, season, before, venue }, lineup) {
    const matches = gamesOf(season, teamId, { before, last: RECENT_MATCHES.default }).map(({ match }) => match);
    const appearances = (await appearancesIn(db, matches)).filter((appearance) => appearance.teamId === teamId);
    const lately = appearances.filter(({ match }) => matches.slice(-MISSED_MATCHES).includes(match));
    const likely = new Set(lineup?.length ? lineup.map(({ id }) => id) : lately.map(({ playerId }) => playerId));

    return [...likely]
        .flatMap((playerId) => {
            const rate = bestHitRate(appearances.filter((appearance) => appearance.playerId === playerId));
            if (!rate) return [];
            const selection = { ...HIT_RATES[rate.key].selection, playerId };
            return [{ ...rate, side: venue, player: playerRef(names, playerId), selection }];
        })
        .sort(byNotability)
        .slice(0, SIGNALS_A_SIDE);
}
