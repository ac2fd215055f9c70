// Lists of matches kept in order of kick-off.

/** How many of the matches kicked off before an instant, in milliseconds. */
export function countBefore(matches, instant = Infinity) {
    if (matches.at(-1)?.kickoff < instant) return matches.length;
    let [low, high] = [0, matches.length];
    while (low < high) {
        const middle = (low + high) >> 1;
        if (matches[middle].kickoff < instant) low = middle + 1;
        else high = middle;
    }
    return low;
}

export const playedBefore = (matches, instant) => matches.slice(0, countBefore(matches, instant));

export const byKickoff = (first, second) => first.kickoff - second.kickoff;

export function insertMatch(matches, match) {
    matches.splice(countBefore(matches, match.kickoff + 1), 0, match);
}

export function removeMatch(matches, match) {
    matches.splice(matches.indexOf(match), 1);
}

/** When the first and the last of the matches were played. */
export function periodOf(matches) {
    const [from, to] = [matches[0], matches.at(-1)].map((match) => (match ? new Date(match.kickoff) : null));
    return { from, to };
}
