/** The first letters of a name's first two words, or the first two of its only word. */
export function initialsOf(name) {
    const [first = [], second] = name
        .trim()
        .split(/[\s.-]+/)
        .filter(Boolean)
        .map((word) => [...word]);
    return second && !/\d/.test(second[0]) ? first[0] + second[0] : first.slice(0, 2).join("");
}

/** A club's initials pass over such parts of its name as "FC", "1." and "1909". */
export function clubInitials(name) {
    const words = name.split(" ").filter((word) => !/^([A-Z]{2,3}|[\d.]+)$/.test(word));
    return initialsOf(words.join(" ") || name);
}
