// How each kind of pick turns out on a final count. A rule takes the selection and `[home, away]`, and gives
// "won", "lost" or "void". A count for one team or one player comes as `[count, 0]`.

const wonIf = (holds) => (holds ? "won" : "lost");
const byMargin = (margin) => (margin === 0 ? "void" : wonIf(margin > 0));

export const totalOf = ([home, away]) => home + away;

function signOf([home, away]) {
    if (home === away) return "X";
    return home > away ? "1" : "2";
}

export const sign = ({ pick }, pair) => wonIf(pick.includes(signOf(pair)));

export const drawNoBet = (selection, pair) => (signOf(pair) === "X" ? "void" : sign(selection, pair));

export const handicap = (selection, [home, away]) => sign(selection, [home + selection.line, away]);

export const asianHandicap = ({ pick, line }, [home, away]) =>
    byMargin((pick === "1" ? home - away : away - home) + line);

export const bothScore = ({ pick }, [home, away]) => wonIf((home > 0 && away > 0) === (pick === "yes"));

export const overUnder = ({ pick, line }, pair) => byMargin((totalOf(pair) - line) * (pick === "over" ? 1 : -1));

export const atLeast = ({ pick, line }, pair) => wonIf(totalOf(pair) >= (line ?? 1) === (pick === "yes"));

export const exactScore = ({ pick }, pair) => wonIf(pick === pair.join("-"));

export const oddEven = ({ pick }, pair) => wonIf((totalOf(pair) % 2 === 1) === (pick === "odd"));

export const halfAndFull = ({ pick }, pair, halfTime) => wonIf(pick === `${signOf(halfTime)}/${signOf(pair)}`);

export function inRange({ pick }, pair) {
    const [least, most] = pick.split("-").map(Number);
    return wonIf(totalOf(pair) >= least && totalOf(pair) <= most);
}

export const isScore = (pick) => /^1?\d-1?\d$/.test(pick);

export function isRange(pick) {
    const [, least, most] = /^(\d{1,2})-(\d{1,2})$/.exec(pick) ?? [];
    return Number(least) <= Number(most);
}

function ruleOfPart(part) {
    if (/^(1|X|2|1X|12|X2)$/.test(part)) return sign;
    if (part === "over" || part === "under") return overUnder;
    if (part === "gg" || part === "ng") return bothScore;
    return isRange(part) ? inRange : null;
}

export function comboParts(pick) {
    const either = pick.includes("_or_");
    return { either, parts: pick.split(either ? "_or_" : "+") };
}

export function isCombo(pick) {
    const { parts } = comboParts(pick);
    return parts.length >= 2 && parts.length <= 4 && parts.every(ruleOfPart);
}

export function combo({ pick, line }, pair) {
    const { either, parts } = comboParts(pick);
    const results = parts.map((part) => ruleOfPart(part)({ pick: part === "gg" ? "yes" : part, line }, pair));
    return (either ? ["won", "void", "lost"] : ["lost", "void", "won"]).find((result) => results.includes(result));
}
