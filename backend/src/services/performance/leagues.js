import { NO_LEAGUE } from "@novanta/rules/performance/history.js";
import { fold } from "../names/fold.js";
import { remembered } from "../scan/text/remembered.js";

/**
 * A function that gives a selection's league as `{ id, name, country }`. An imported name joins our league of that
 * name if there is just one, and is otherwise a league of its own.
 */
export function leagueFinder(leagues) {
    const byName = remembered((name) => {
        const folded = fold(name ?? "");
        const ours = [...leagues.values()].filter(({ aliases }) => aliases.includes(folded));
        return ours.length === 1 ? ours[0] : { id: NO_LEAGUE + folded, name: folded ? name : null, country: null };
    });
    return ({ leagueId, leagueName }) => leagues.get(leagueId) ?? byName(leagueName);
}
