import { COACHES } from "./known/coaches.js";
import { listCompactForms, playerProfile } from "./players.js";

const COMPACT_NAMES = new Set(COACHES.map(playerProfile).flatMap(listCompactForms));

/** Whether `name` is a listed coach. It must include his first name or initial, as a player may share the surname. */
export const isKnownCoach = (name) => COMPACT_NAMES.has(playerProfile(name).compact);
