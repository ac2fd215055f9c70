import { COACHES } from "./known/coaches.js";
import { playerProfile } from "./players.js";

const COMPACT_NAMES = new Set(
    COACHES.map(playerProfile).flatMap(({ words: [firstName, ...surnames] }) => {
        const surname = surnames.join("");
        return [firstName, firstName[0]].flatMap((prefix) => [prefix + surname, surname + prefix]);
    }),
);

/** Whether `name` is a listed coach. It must include his first name or initial, as a player may share the surname. */
export const isKnownCoach = (name) => COMPACT_NAMES.has(playerProfile(name).compact);
