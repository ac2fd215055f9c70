import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { remembered } from "./archive.js";
import { countBefore } from "./chronology.js";

// Fine enough that a screen can round again and get what it would from the exact value.
export const rounded = (value) => Math.round(value * 1e4) / 1e4;

/** A figure is `{ value, total, sample }`: a percentage with its hits, or an average with its sum. Null with no sample. */
export function figureOf(total, sample, kind) {
    if (sample === 0) return null;
    return { value: rounded(((kind === "pct" ? 100 : 1) * total) / sample), total: rounded(total), sample };
}

/** A game is a match seen from one side. */
export function gameOf(match, atHome) {
    return { match, atHome, own: atHome ? match.home : match.away, other: atHome ? match.away : match.home };
}

export const inSplit = (split, atHome) => split === "all" || atHome === (split === "home");

/** A team's games in a season, oldest first. */
export function gamesOf(season, teamId, { split = "all", last = Infinity, before } = {}) {
    const { id, matches = [] } = season?.teams.get(teamId) ?? {};
    const games = [];
    for (let index = countBefore(matches, before) - 1; index >= 0 && games.length < last; index -= 1) {
        const atHome = matches[index].homeId === id;
        if (inSplit(split, atHome)) games.push(gameOf(matches[index], atHome));
    }
    return games.reverse();
}

/** One team metric over some games. Those in which it is unknown are left out of the sample. */
export function measure(games, key) {
    const { of, kind } = teamMetric(key);
    let [total, sample] = [0, 0];
    for (const { own, other } of games) {
        const value = of(own, other);
        if (!Number.isFinite(value)) continue;
        total += value;
        sample += 1;
    }
    return figureOf(total, sample, kind);
}

/** The same metric for the league's average team: at home, away, or either way. */
export function leagueFigure(season, key, { split = "all", before } = {}) {
    const played = countBefore(season.matches, before);
    return remembered(season, `league ${key} ${split} ${played}`, () => {
        const matches = season.matches.slice(0, played);
        const venues = [true, false].filter((atHome) => inSplit(split, atHome));
        const figure = measure(
            [].concat(...venues.map((atHome) => matches.map((match) => gameOf(match, atHome)))),
            key,
        );
        return figure && { value: figure.value, sample: figure.sample / venues.length };
    });
}

/** `{ key: figure }` for the keys that have one. */
export function figuresByKey(keys, figureFor) {
    return Object.fromEntries(keys.map((key) => [key, figureFor(key)]).filter(([, figure]) => figure != null));
}
