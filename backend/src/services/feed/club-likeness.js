import { clubKey, clubProfile, clubScore } from "../names/clubs.js";
import { fold } from "../names/fold.js";
import { PLAUSIBLE } from "../names/words.js";

export const LIKENESS = { none: 0, alias: 1, key: 2, spelling: 3 };

const FIXTURES_AS_PROOF = 3;

/** In women's and youth competitions a side often goes by the bare name of the men's first team. */
export function squadOf(league) {
    const name = fold(league.name);
    if (/\b(women|womens|wsl|femminile|femenina|feminine|frauen|liga f)\b/.test(name)) return "women";
    return /\b(primavera|youth|u ?(1[5-9]|2[0-3]))\b/.test(name) ? "youth" : "first";
}

/** A team made ready for comparing. A fixture is `{ day, leagueId, side, opponent }`. */
export function describeClub(team, fixtures, listedClub) {
    const profile = clubProfile(team.name);
    return {
        team,
        fixtures,
        profile,
        spelling: fold(team.name),
        key: clubKey(team.name),
        aliasKeys: new Set(team.aliases.map(clubKey)),
        marks: [team.squad, team.country, profile.known, listedClub],
    };
}

/** Each pair of fixtures, one from each club, that fall on the same day. */
function sharedDays(one, other) {
    return one.fixtures.flatMap((own) =>
        other.fixtures.filter(({ day }) => day === own.day).map((theirs) => [own, theirs]),
    );
}

/** Namesakes differ in something known of both, or are seen playing different matches on the same days. */
function areDifferentClubs(one, other) {
    if (one.marks.some((mark, index) => mark && other.marks[index] && mark !== other.marks[index])) return true;
    const isElsewhere = ([own, theirs]) =>
        own.leagueId !== theirs.leagueId && clubKey(own.opponent.name) !== clubKey(theirs.opponent.name);
    const pairs = sharedDays(one, other);
    return pairs.length > 0 && pairs.every(isElsewhere);
}

/** A shared alias is no likeness: two clubs are "Bianconeri". */
function likeness(one, other) {
    if (one.spelling === other.spelling) return LIKENESS.spelling;
    if (one.key === other.key) return LIKENESS.key;
    return one.aliasKeys.has(other.key) || other.aliasKeys.has(one.key) ? LIKENESS.alias : LIKENESS.none;
}

/** The one candidate whose name is most like the club's, and at least as like as `least`. */
export function findByName(club, candidates, least = LIKENESS.alias) {
    const [best, second] = candidates
        .map((candidate) => ({ candidate, score: likeness(club, candidate) }))
        .filter(({ candidate, score }) => score >= least && !areDifferentClubs(club, candidate))
        .sort((one, other) => other.score - one.score);
    return best && best.score !== second?.score ? best.candidate : null;
}

/**
 * Under a name that we cannot place, a club is still the one that meets the same opponents on the same days. One such
 * match is enough where the names are close. `known` holds the stored team of each opponent placed so far.
 */
export function findByFixtures(club, candidates, known) {
    const isSameMatch = ([own, theirs]) =>
        own.leagueId === theirs.leagueId &&
        own.side === theirs.side &&
        known.get(own.opponent.id)?.id === theirs.opponent.id;
    const found = candidates.filter((candidate) => {
        const matches = sharedDays(club, candidate).filter(isSameMatch).length;
        if (matches === 0 || areDifferentClubs(club, candidate)) return false;
        const closeness = Math.max(
            clubScore(club.profile, candidate.profile),
            clubScore(candidate.profile, club.profile),
        );
        return matches >= FIXTURES_AS_PROOF || closeness >= PLAUSIBLE;
    });
    return found.length === 1 ? found[0] : null;
}
