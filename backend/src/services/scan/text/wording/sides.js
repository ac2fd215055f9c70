import { SIDES } from "@novanta/rules/match/timeline.js";
import { clubProfile, clubScore } from "../../../names/clubs.js";
import { fold, foldedWords } from "../../../names/fold.js";
import { mayBeMisreadTeam } from "../../../names/misread-names.js";
import { LIKELY } from "../../../names/words.js";
import { remembered } from "../remembered.js";
import { LEXICON } from "./lexicon.js";

const PHRASES = new Set(LEXICON.map(({ phrase }) => phrase).filter((phrase) => phrase !== "a"));

const MIN_STRICT_SCORE = 0.95;
const MIN_TRUNCATED_LENGTH = 9;

/** Matches a single character, a preposition, or a text that ends with one. */
const NON_TEAM_TEXT = /^(?:.?|del?|di)$| (?:a|to)$/;

/** Numbers that belong to a club's name: "1. FC Köln", "1860 Munich", "Mainz 05", "Spagna Under 21". */
const CLUB_NUMBER =
    /^1\. ?(?=F\p{Lu})|\b1[89]\d\d\b|(?<=\p{L} )(?:0[4-9]|9[1-9]|(?:U|Under|UNDER)[ -]?(?:1[5-9]|2[0-3]))$/gu;

/** A narrow column cuts the name in the match, "Borussia Dor", while the pick has all of it. */
const isTruncationOf = ({ squad, spellings: [cut] }, { known, squad: fullSquad, spellings: [full] }) =>
    Boolean(known) &&
    squad === fullSquad &&
    cut.compact.length >= MIN_TRUNCATED_LENGTH &&
    full.compact.startsWith(cut.compact);

/** Scores `text` against both clubs. A pick may omit the squad suffix of the fixture: "Italia" for "Italia U21". */
function scoreSides(text, clubs) {
    const profile = clubProfile(text);
    const squad = profile.squad || (clubs[0].squad === clubs[1].squad ? clubs[0].squad : "");
    const given = { ...profile, squad };
    const isSimilar = (club) => mayBeMisreadTeam(given, club) || isTruncationOf(club, given);
    return clubs.map((club) => clubScore(given, club) || (isSimilar(club) ? LIKELY : 0));
}

/**
 * Returns a function that maps a text to the team that it names: "home", "away" or null. With `strict`, it rejects a
 * single word that only resembles a team, such as "Milani" for Milan.
 */
export function createSideMatcher({ home, away }) {
    const clubs = [home, away].map((name) => clubProfile(name));
    const teamWords = new Set(foldedWords(`${home} ${away}`));
    // clubScore tolerates a stray digit or letter, but in a bet those are picks and conjunctions.
    const isBetWord = (word) => (PHRASES.has(word) || /^\d+$|[1-9]$/.test(word)) && !teamWords.has(word);
    const compactNames = [home, away].map((name) => foldedWords(name).join(""));
    const matchText = remembered((text) => {
        // A stray space can leave a word of a bet in a name: "Le eds".
        const exactSide = SIDES[compactNames.indexOf(foldedWords(text).join(""))];
        if (exactSide && !isBetWord(fold(text)) && compactNames[0] !== compactNames[1])
            return { side: exactSide, isStrictMatch: true };
        if (NON_TEAM_TEXT.test(fold(text)) || foldedWords(text.replace(CLUB_NUMBER, "")).some(isBetWord)) return null;
        const [homeScore, awayScore] = scoreSides(text, clubs);
        const score = Math.max(homeScore, awayScore);
        if (score < LIKELY || homeScore === awayScore) return null;
        // In "Saka B. - Arsenal", the initial belongs to the player.
        const words = foldedWords(text).filter((word) => word.length > 1);
        if (score < 1 && scoreSides(words.join(" "), clubs).includes(1)) return null;
        // "villa" may be the end of Sevilla as well as the start of Villarreal.
        if (score < 1 && compactNames[Number(homeScore > awayScore)].endsWith(words.join(""))) return null;
        const isStrictMatch = score >= MIN_STRICT_SCORE || words.length > 1 || teamWords.has(words[0]);
        return { side: homeScore > awayScore ? "home" : "away", isStrictMatch };
    });
    return (text, { strict = false } = {}) => {
        const match = matchText(text);
        return match && (match.isStrictMatch || !strict) ? match.side : null;
    };
}
