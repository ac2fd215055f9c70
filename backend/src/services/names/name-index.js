import { PLAUSIBLE } from "./words.js";

/** A misspelt or cut word keeps its beginning or its end, so only names that share one are scored. */
const keysOf = (words) =>
    words.filter((word) => word.length > 1).flatMap((word) => [word.slice(0, 3), `-${word.slice(-3)}`]);

/** Entries by id, and by names that need not be exact. */
export function createNameIndex({ profileOf, wordsOf, scoreOf }) {
    const entries = new Map();
    const profiles = new Map();
    const idsByKey = new Map();

    function put(entry, profile = profileOf(entry.name)) {
        entries.set(entry.id, entry);
        profiles.set(entry.id, profile);
        for (const key of keysOf(wordsOf(profile))) {
            if (!idsByKey.has(key)) idsByKey.set(key, new Set());
            idsByKey.get(key).add(entry.id);
        }
    }

    /** The plausible entries, best first, each with its `score`. */
    function find(text) {
        const given = profileOf(text);
        const ids = new Set(keysOf(wordsOf(given)).flatMap((key) => [...(idsByKey.get(key) ?? [])]));
        return [...ids]
            .map((id) => ({ id, score: scoreOf(given, profiles.get(id)) }))
            .filter(({ score }) => score >= PLAUSIBLE)
            .map(({ id, score }) => ({ ...entries.get(id), score }))
            .sort((a, b) => b.score - a.score);
    }

    return { entries, put, find };
}
