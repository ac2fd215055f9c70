/** The first letters of a name's first two words, or the first two of its only word. */
export function initialsOf(name) {
    const [first = [], second] = name
        .trim()
        .split(/[\s.-]+/)
        .filter(Boolean)
        .map((word) => [...word]);
    return second && !/\d/.test(second[0]) ? first[0] + second[0] : first.slice(0, 2).join("");
}

/** Returns a club's initials, ignoring such tokens of `name` as "FC", "1.", "1909" and "&". */
export function getClubInitials(name) {
    const words = name.split(" ").filter((word) => !/^([A-Z]{2,3}|[\d.&]+)$/.test(word));
    return initialsOf(words.join(" ") || name);
}
