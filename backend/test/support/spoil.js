/** `FUZZ_SCALE=20` makes a fuzz test try twenty times as many inputs. */
export const FUZZ_SCALE = Number(process.env.FUZZ_SCALE ?? 1);

const AWKWARD_TEXTS = [
    ...["", " ", "\u0000", "a\u0000b", "\ud83d", "⚽😀", "%", "%zz", "\\", "'", '"', "{a,b}", "a\r\nb", "(["],
    ...["__proto__", "constructor", "toString", "NaN", "1e999", "-1", "1,5", "99999999999999999999", "99-99"],
    ...["0000-01-01", "9999-12-31", "2027-02-30", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z"],
    ...["00000000-0000-0000-0000-000000000000", "é".repeat(199), "x".repeat(5_000)],
    ...["9007199254740991", "-1", "[]", "null"].map((cursor) => Buffer.from(cursor).toString("base64url")),
];
const AWKWARD_NUMBERS = [0, -1, 0.1, 1e-9, 99, 40_000, 2 ** 31, 2 ** 53 - 1, 1e308];
const WRONG_KINDS = [undefined, null, true, [], [null], [[]], {}, { length: 1e9 }, Array(2_000).fill(1)];
const ANYTHING = [...AWKWARD_TEXTS, ...AWKWARD_NUMBERS, ...WRONG_KINDS];

// Mostly of the same kind, since that gets past a schema to the code behind it.
function replacementOf(value, random) {
    if (random.chance(0.25)) return random.pick(ANYTHING);
    if (typeof value === "string") return random.pick(AWKWARD_TEXTS);
    if (typeof value === "number") return random.pick(AWKWARD_NUMBERS);
    if (Array.isArray(value))
        return Array(random.pick([0, 2, 40]))
            .fill(value.slice(0, 20))
            .flat();
    return random.pick(WRONG_KINDS);
}

/** A copy of a JSON value with one part, at any depth, made wrong. */
export function spoil(value, random) {
    const keys = value && typeof value === "object" ? Object.keys(value) : [];
    if (keys.length === 0 || random.chance(0.1)) return replacementOf(value, random);
    const key = random.pick(keys);
    return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: spoil(value[key], random) });
}

/** A text cut short, or with one of its words made wrong. */
export function spoilText(text, random) {
    if (random.chance(0.1)) return text.slice(0, random.int(0, text.length));
    const { index, 0: word } = random.pick([...text.matchAll(/[^\s,;]+/g)]);
    return text.slice(0, index) + random.pick([...AWKWARD_TEXTS, ...AWKWARD_NUMBERS]) + text.slice(index + word.length);
}
