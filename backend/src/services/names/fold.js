// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { ß: "ss", ø: "o", æ: "ae", œ: "oe", đ: "d", ð: "d", þ: "th", ł: "l", ı: "i" };

/** Lower case, without accents, with one space for each run of punctuation: "Saint-Étienne" is "saint etienne". */
export function fold(text) {
    return text
        .toLowerCase()
        .normalize("NFD")
        .replace(/\p{M}/gu, "")
        .replace(/[ßøæœđðþłı]/g, (letter) => PLAIN_LETTERS[letter])
        .replace(/[^\p{L}\p{N}]+/gu, " ")
        .trim();
}

export function foldedWords(text) {
    return fold(text).split(" ").filter(Boolean);
}
