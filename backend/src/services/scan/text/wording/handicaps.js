import { agreed, lineAmong, signOf, takeAgreed } from "./bag.js";
import { holds, isGoals, isWhole } from "./kinds.js";

const followsHead = (token, tokens) => isWhole(token) && tokens[tokens.indexOf(token) - 1]?.kind === "handicap";

/** "Handicap (1)", which may have lost its minus. */
const isUnsigned = (token, tokens) => followsHead(token, tokens) && token.lead.endsWith("(") && token.value > 0;

const isStart = (token) => token.kind === "number" && (token.direction !== 0 || !isWhole(token) || token.value === 0);
const amountOf = ({ value, direction }) => (direction < 0 ? 0 - value : value);

/** A starting score, "0-1" or "(0:1)", as goals added to the home team. */
function takeStartingScore(bag) {
    const second = bag.tokens.findIndex(
        (token, index) =>
            token.lead === ":" &&
            isWhole(token) &&
            isWhole(bag.tokens[index - 1]) &&
            !bag.tokens[index - 1].direction &&
            token.value * bag.tokens[index - 1].value === 0,
    );
    const colonPair = second > 0 && !bag.has("asian") ? bag.tokens.slice(second - 1, second + 1) : [];
    bag.takeIf((token) => colonPair.includes(token));
    const [home, away] = takeAgreed(bag, "pair")?.split("-") ?? colonPair.map(({ value }) => value);
    // At 0-0, a bet placed in play is the same as one placed before.
    return home > 0 || away > 0 ? home - away : null;
}

/** The sign that a figure follows, and so belongs to: "Everton +1". */
function ownerOf(start, signs, tokens) {
    const isOwner = (sign) => {
        const span = tokens.slice(tokens.indexOf(sign), tokens.indexOf(start));
        // In "2 - Handicap (-1)", the figure belongs to the market's name.
        return sign.part === start.part && span.length > 0 && (sign.kind === "side" || !holds(span, "handicap"));
    };
    const owner = signs.findLast(isOwner);
    const previous = tokens.slice(0, tokens.indexOf(start)).findLast(({ kind }) => kind !== "and");
    const token = owner ?? (previous?.kind === "side" ? previous : null);
    return token && signOf(token);
}

/** Whether a three-way handicap's figure could be either team's start. */
function isStartUnclear(bag, starts, homeLine) {
    // Beside a bare "2", some bookmakers print the home team's start and others the away team's.
    const isBesideAway = !bag.has("side") && starts.every(({ owner }) => owner === "2");
    // Nor does "Draw -1" say whose start it is, unless the market repeats it.
    const isBesideDraw =
        bag.tokens.some(({ value, text }) => value === "X" && !/x/i.test(text)) &&
        starts.every(({ owner, amount }) => owner === "X" || (!owner && amount !== homeLine));
    return isBesideAway || isBesideDraw;
}

export function readHandicap(bag) {
    const heads = bag.take("handicap", "asian");
    if (!heads.length && !(bag.has("side") && bag.tokens.some(({ direction }) => direction))) return null;
    const startingScore = takeStartingScore(bag);
    const numbers = bag.takeIf((token) => isStart(token) || isUnsigned(token, bag.tokens));
    const signs = bag.takeIf(signOf);
    const isThreeWay = bag.takes("result", "threeWay") || heads.some(({ value }) => value === "european");
    const isTwoWay = bag.takes("twoWay") || (bag.has("asian") && !bag.has("threeWay"));
    bag.takeIf(({ text }) => /^(?:\+|with)$/i.test(text));
    bag.takeIf(isGoals);

    const starts = numbers.map((start) => ({
        amount: amountOf(start),
        owner: ownerOf(start, signs, bag.tokens),
        isSigned: start.direction !== 0,
    }));
    const owned = starts.filter(({ owner }) => owner);
    const usedStarts = owned.length ? owned : starts;
    const forHome = usedStarts.map(({ amount, owner }) => (owner === "2" ? 0 - amount : amount));
    const homeLine = startingScore ?? lineAmong(forHome);
    // A score that is not the start is that of a bet placed in play, which counts only the later goals.
    if (startingScore !== null && forHome.length && (isTwoWay || lineAmong(forHome) !== startingScore)) return null;
    // "Draw (Arsenal -1)" names a team only to say whose start it is.
    const isDraw = signs.some(({ value }) => value === "X") && signs.every(({ kind }) => kind !== "number");
    // So does "Handicap (Arsenal -1)", when the pick is printed apart from it.
    const isInMarketName = ({ kind, part }) =>
        kind === "side" && [heads, numbers].every((list) => list[0]?.part === part);
    const pickSigns = signs.every(isInMarketName) ? signs : signs.filter((sign) => !isInMarketName(sign));
    const pick = isDraw ? "X" : agreed(pickSigns.map(signOf));
    const named = heads.length > 0 || isTwoWay;
    // A minus is the first glyph that a crease or fading erases, so "(1.5)" is not known to be positive.
    const isLineUnsigned = startingScore === null && homeLine !== 0 && !usedStarts.some(({ isSigned }) => isSigned);
    // In "(0 1)" the zero is half of a starting score that has lost its separator.
    const isBesideDigit = (token) =>
        [-1, 1].some((offset) => {
            const neighbor = bag.tokens[bag.tokens.indexOf(token) + offset];
            return isWhole(neighbor) && /^ ?:?$/.test(offset < 0 ? token.lead : token.trail);
        });
    const mayBeScore = homeLine === 0 && (isThreeWay || (!isTwoWay && numbers.some(isBesideDigit)));
    const mayBeMisread = isLineUnsigned || mayBeScore || !numbers.every(isStart);

    if (!isTwoWay && (isThreeWay || isDraw || (homeLine !== 0 && Number.isInteger(homeLine ?? 0)))) {
        // "Handicap 1 (-1)" is refunded on a tie by some bookmakers, and lost by others.
        const mayRefund =
            !isThreeWay && owned.length > 0 && signs.some((sign) => sign.lead === " " && followsHead(sign, bag.tokens));
        // A number outside the market's name belongs to the pick, so its side is unknown when the pick is.
        const lacksSide = !pick && !numbers.some(({ part }) => heads.some((head) => head.part === part));
        const isUnclear =
            mayBeMisread || (startingScore === null && (lacksSide || isStartUnclear(bag, starts, homeLine)));
        const doubts = [
            (!named || mayRefund) && "market",
            isUnclear && "line",
            mayBeScore && numbers.some(isBesideDigit) && "pick",
        ].filter(Boolean);
        return { base: "handicap", pick, line: homeLine, named, doubts };
    }
    // An Asian line is stored for the picked team, so it has no sign without a pick.
    if (pick !== "1" && pick !== "2") return { base: "asian_handicap", pick: null, line: null, named };
    const line = pick === "2" && homeLine !== null ? 0 - homeLine : homeLine;
    // The market states the home team's line, so a bare "2" that repeats it may mean either team's.
    const repeatsMarketLine = !bag.has("side") && starts.some(({ owner, amount }) => !owner && amount === line);
    const isSignAmbiguous =
        pick === "2" && (!owned.length || repeatsMarketLine) && startingScore === null && line !== 0;
    return { base: "asian_handicap", pick, line, named, doubts: isSignAmbiguous || mayBeMisread ? ["line"] : [] };
}
