// Letters that Unicode does not decompose into a base letter and a combining mark.
const ASCII_REPLACEMENTS = { ß: "ss", ø: "o", æ: "ae", œ: "oe", đ: "d", ð: "d", þ: "th", ł: "l", ı: "i" };

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Lower-cases `text`, strips accents and replaces punctuation with a space: "Saint-Étienne" is "saint etienne". */
export function foldText(text) {
    return text
        .toLowerCase()
        .normalize("NFD")
        .replace(/\p{M}/gu, "")
        .replace(/[ßøæœđðþłı]/g, (letter) => ASCII_REPLACEMENTS[letter])
        .replace(/[^\p{L}\p{N}]+/gu, " ")
        .trim();
}
