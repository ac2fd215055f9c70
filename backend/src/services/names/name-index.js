import { PLAUSIBLE, mergeLookalikes } from "./words.js";

/** Up to this length, one edit can change both the first three and the last three letters of a word. */
const MAX_SHORT_WORD_LENGTH = 6;

/** A misspelt or truncated word keeps its prefix, its suffix or both end letters. Only names that share a key are scored. */
const getIndexKeys = (words) =>
    words
        .filter((word) => word.length > 1)
        .flatMap((word) => [
            word.slice(0, 3),
            `-${word.slice(-3)}`,
            ...(word.length > 3 && word.length <= MAX_SHORT_WORD_LENGTH ? [`${word[0]}-${word.at(-1)}`] : []),
        ])
        .map(mergeLookalikes);

/** Entries by id, and by names that need not be exact. */
export function createNameIndex({ profileOf, wordsOf, scoreOf }) {
    const entries = new Map();
    const profiles = new Map();
    const idsByKey = new Map();

    function put(entry, profile = profileOf(entry.name)) {
        entries.set(entry.id, entry);
        profiles.set(entry.id, profile);
        for (const key of getIndexKeys(wordsOf(profile))) {
            if (!idsByKey.has(key)) idsByKey.set(key, new Set());
            idsByKey.get(key).add(entry.id);
        }
    }

    /** The plausible entries, best first, each with its `score`. */
    function find(text) {
        const given = profileOf(text);
        const ids = new Set(getIndexKeys(wordsOf(given)).flatMap((key) => [...(idsByKey.get(key) ?? [])]));
        return [...ids]
            .map((id) => ({ id, score: scoreOf(given, profiles.get(id)) }))
            .filter(({ score }) => score >= PLAUSIBLE)
            .map(({ id, score }) => ({ ...entries.get(id), score }))
            .sort((a, b) => b.score - a.score);
    }

    return { entries, put, find };
}
