import { foldText } from "@novanta/rules/text.js";

export { foldText as fold };

export function foldedWords(text) {
    return foldText(text).split(" ").filter(Boolean);
}
