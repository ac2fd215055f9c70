import { en } from "./en.js";
import { it } from "./it.js";

export const WORDING = { en, it };
