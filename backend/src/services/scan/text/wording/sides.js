import { clubProfile, clubScore } from "../../../names/clubs.js";
import { fold, foldedWords } from "../../../names/fold.js";
import { LIKELY } from "../../../names/words.js";
import { remembered } from "../remembered.js";
import { LEXICON } from "./lexicon.js";

const PHRASES = new Set(LEXICON.map(({ phrase }) => phrase).filter((phrase) => phrase !== "a"));

/** For a match's teams, a function that says which of them a text names: "home", "away" or null. */
export function sideFinder({ home, away }) {
    const clubs = [home, away].map((name) => clubProfile(name));
    const ownWords = new Set(foldedWords(`${home} ${away}`));
    // A club's name forgives a stray figure or letter, but in a bet those are picks and joiners.
    const isOfTheBet = (word) => (PHRASES.has(word) || /^\d+$|[1-9]$/.test(word)) && !ownWords.has(word);
    return remembered((text) => {
        if (/^(?:.?|del?|di)$/.test(fold(text)) || foldedWords(text).some(isOfTheBet)) return null;
        const given = clubProfile(text);
        const [forHome, forAway] = clubs.map((club) => clubScore(given, club));
        if (Math.max(forHome, forAway) < LIKELY || forHome === forAway) return null;
        return forHome > forAway ? "home" : "away";
    });
}
