import { fold, foldedWords } from "../names/fold.js";
import { leagueRef, readArchive, teamRef } from "../stats/names.js";
import { mainSeason } from "../stats/seasons.js";

const RESULTS = 10;

// The directory replaces an entry when its name changes, so what is kept for an entry never goes stale.
const searchTexts = new WeakMap();

/** Every word of every name of an entry, each after a space. */
function searchTextOf(entry) {
    if (!searchTexts.has(entry)) searchTexts.set(entry, ` ${fold([entry.name, ...(entry.aliases ?? [])].join(" "))} `);
    return searchTexts.get(entry);
}

/** Entries in which each typed word begins a word. Whole words come first, then shorter names. */
function startingWith(entries, words) {
    const starts = words.map((word) => ` ${word}`);
    const found = [];
    for (const entry of entries.values()) {
        const text = searchTextOf(entry);
        if (!starts.every((start) => text.includes(start))) continue;
        found.push({ entry, whole: starts.filter((start) => text.includes(`${start} `)).length });
    }
    return found
        .sort((first, second) => second.whole - first.whole || first.entry.name.length - second.entry.name.length)
        .map(({ entry }) => entry);
}

/** Teams and players by a name as far as it has been typed. If none begins so, by a name that may be misspelt. */
export async function searchNames(ctx, text) {
    const words = foldedWords(text);
    if (words.length === 0) return { teams: [], players: [] };
    const { archive, names } = await readArchive(ctx);
    const typed = [startingWith(names.teams, words), startingWith(names.players, words)];
    const [teams, players] = typed.some(({ length }) => length)
        ? typed
        : [names.findTeams(text), names.findPlayers(text)];

    function teamRow({ id, name }) {
        const season = mainSeason(archive, id);
        return { id, name, league: season && leagueRef(names, season.leagueId) };
    }
    const playerRow = ({ id, name, role, teamId }) => ({ id, name, role, team: teamRef(names, teamId) });
    return { teams: teams.slice(0, RESULTS).map(teamRow), players: players.slice(0, RESULTS).map(playerRow) };
}
