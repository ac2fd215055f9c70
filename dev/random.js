import { hash } from "node:crypto";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

/** Choices that repeat for the same seed, which may be any text. */
export function seededRandom(seed) {
    const generator = xoroshiro128plus(hash("sha256", String(seed), "buffer").readInt32LE());
    generator.jump();
    const int = (low, high) => uniformInt(generator, low, high);
    const between = (low, high) => low + ((high - low) * int(0, 1e6)) / 1e6;
    return {
        int,
        between,
        chance: (share) => between(0, 1) < share,
        pick: (items) => items[int(0, items.length - 1)],
        shuffle: (items) =>
            items
                .map((item) => [int(0, 1e9), item])
                .sort(([a], [b]) => a - b)
                .map(([, item]) => item),
    };
}
