import { periodOf, playedBefore } from "./chronology.js";
import { gameOf, leagueFigure, measure } from "./figures.js";

const RECENT_MATCHES = 50;

/** A referee's averages in a match, over his latest ones, each beside his league's. Null if he has finished none. */
export async function refereeStats(ctx, refereeId, { before, last = RECENT_MATCHES } = {}) {
    const referee = (await ctx.stats.current()).referees.get(refereeId);
    const matches = playedBefore(referee?.matches ?? [], before).slice(-last);
    if (matches.length === 0) return null;

    const games = matches.map((match) => gameOf(match, true));
    function average(key) {
        const figure = measure(games, key);
        return figure && { ...figure, league: leagueFigure(matches.at(-1).season, key, { before })?.value ?? null };
    }
    return {
        id: referee.id,
        name: referee.name,
        matches: matches.length,
        ...periodOf(matches),
        cards: average("cards"),
        yellowCards: average("yellow_cards"),
        fouls: average("fouls"),
    };
}

/** `{ id, name }` of each referee who has finished a match. */
export async function listReferees(ctx) {
    const { referees } = await ctx.stats.current();
    return [...referees.values()].map(({ id, name }) => ({ id, name }));
}
