import { fold } from "../../../names/fold.js";

const isDigit = (char) => char >= "0" && char <= "9";

/** A point or dash counts only between digits, where a zero may have been read as a letter. */
function markAt(text, at) {
    const [before, after] = [text.slice(Math.max(0, at - 3), at), text.slice(at + 1, at + 4)];
    const left = /(?:\d|(?<!\p{L})o)( ?)$/iu.exec(before);
    const right = /^( ?)(?:\d|o(?!\p{L}))/iu.exec(after);
    if (!left || !right) return "";
    if (text[at] === "-") return left[1] && !right[1] ? "" : "-";
    return left[1] || (right[1] && !/^ 5(?!\d)/.test(after)) ? "" : ".";
}

function charsAt(text, at) {
    const char = text[at];
    if (".,-".includes(char)) return markAt(text, at);
    if (char === ":" && /^\(\d:\d\)$/.test(text.slice(at - 2, at + 3))) return "-";
    if (":)\n".includes(char)) return "\n";
    return /[a-zA-Z\d/+&<>]/.test(char) ? char.toLowerCase() : char.trim() && fold(char);
}

/**
 * The text without its spaces, since reading loses and adds them. Each step has its `char`, its place `at` in the
 * text, and what came before it: "line" (or a colon or closing bracket), "space", or null inside a word.
 */
export function streamOf(text) {
    const steps = [];
    let gap = "line";
    for (let at = 0; at < text.length; at++) {
        const chars = charsAt(text, at);
        if (/^\p{Ll}{2}\p{Lu}\p{Ll}/u.test(text.slice(at - 2, at + 2))) gap ??= "space";
        if (chars === "\n") gap = "line";
        else if (chars === "") gap ??= "space";
        else {
            const isSymbol = "/+&<>".includes(chars);
            for (const char of chars) {
                const isLetter = !isSymbol && !isDigit(char) && !".-".includes(char);
                steps.push({ char, at, gap: gap ?? (isSymbol ? "space" : null), isLetter, isSymbol });
                gap = isSymbol ? "space" : null;
            }
        }
    }
    return steps;
}
