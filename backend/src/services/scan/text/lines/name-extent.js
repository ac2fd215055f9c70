// Decides where a team's name ends and the text beside it begins.
const MAX_WORD_COUNT = 6;

const isYear = (word) => /^(?:[02-9]\d|1[89]\d\d|1\.)$/.test(word);
const isParticle = (word) => /^(?:st|l[ae]|d[aie]|del|the|and|of|[&ea]|\p{L}\.)\.?$/iu.test(word);

/** How many of `words`, which run away from the separator, make the team's name. */
export function countNameWords(words, inOrder, { isTeam, roleOf, betOf }) {
    const isFigure = (word) =>
        /^\p{Lu}{3}\d$/u.test(word) ||
        (!isYear(word) && !/\p{L}.*\p{L}|^\(?u-?\d\d\)?$/iu.test(word) && /\d|^x$/i.test(word));
    const isOfBet = (word) => isFigure(word) || (!isYear(word) && !isParticle(word) && roleOf(word).isAllKnown);
    const countWordsUntil = (test) => (words.some(test) ? words.findIndex(test) : words.length);
    const getRemainder = (count) => inOrder(words.slice(count));
    // A short word of the lexicon, as in "Sogndal IL", is part of the name unless a bet starts with it.
    const startsBet = (word, index) =>
        !/^\p{Lu}\p{L}{1,3}$/u.test(word) || betOf([getRemainder(index)]).named || betOf([getRemainder(index)]).hasPick;
    const plain = countWordsUntil(
        (word, index) =>
            isOfBet(word) &&
            startsBet(word, index) &&
            !/^\(?u(nder)?\W?[12]\d\)?( |$)/i.test(words.slice(index).join(" ")),
    );
    // A pick that follows its match closely repeats the name: "Girona Girona (+0.5)".
    const repeatIndex = words.indexOf(words[0], 1);
    if (repeatIndex > 0 && isTeam(inOrder(words.slice(0, repeatIndex)))) return repeatIndex;
    for (let count = Math.min(countWordsUntil(isFigure), MAX_WORD_COUNT); count > 0; count--) {
        const isWhole =
            count >= plain || roleOf(getRemainder(count)).role === "wording" || roleOf(getRemainder(count)).isAllKnown;
        if (isWhole && !isParticle(words[count - 1]) && isTeam(inOrder(words.slice(0, count)))) return count;
    }
    const nameWords = words.slice(0, countWordsUntil(isFigure));
    if (nameWords.length < MAX_WORD_COUNT && roleOf(inOrder(nameWords)).mayBeName) return nameWords.length;
    return plain <= MAX_WORD_COUNT ? plain : 0;
}
