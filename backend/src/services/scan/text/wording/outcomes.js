// Markets on the score. Each reader gives `{ base, pick, line, team, named }`, or null when the bet is not its kind.
// `named` says that the market was printed, and not only implied by its pick.
import { agreed, distinct, eitherOf, signOf, takeAgreed, takePair, takeSigns } from "./bag.js";
import { isGoals, isWhole } from "./kinds.js";

const MAX_PLAUSIBLE_GOALS = 9;

/** Whether a minus is attached to a number that follows a team or a sign: "Arsenal -1", "1 (-1)". */
function isNegativeStart({ direction, lead, opensPart }, index, tokens) {
    if (direction !== -1 || opensPart) return false;
    const previous = tokens[index - 1];
    const followsTeam = previous.isName || (previous.kind === "wins" && tokens[index - 2]?.isName);
    return followsTeam || (lead !== "-" && Boolean(signOf(previous)));
}

function readResult(bag) {
    if (bag.tokens.some(isNegativeStart)) return null;
    const named = bag.takes("result", "wins") || bag.has("fullTime", "half");
    // Under "1X2", "pari" is a draw and not an even score.
    const draws = bag.tokens.some(({ text }) => /1x2|^esito/i.test(text) && bag.has("result"))
        ? bag.takeIf(({ text }) => /^pari$/i.test(text)).map(() => "X")
        : [];
    const signs = [...takeSigns(bag), ...draws];
    if ((!named && !signs.length) || signs.some((sign) => sign.length > 1)) return null;
    bag.takeIf(({ kind, value }) => kind === "threeWay" || (value === "yes" && bag.has("wins")));
    return { base: "result", pick: agreed(signs), named };
}

/** "DC IN" offers 1X and its opposite, 2, which is a plain result. */
function againstDoubleChance(bag) {
    const [covered, pick] = [takeAgreed(bag, "doubleChance"), agreed(takeSigns(bag))];
    return covered && pick?.length === 1 && !covered.includes(pick) ? { base: "result", pick, named: true } : null;
}

function doubleChance(bag) {
    const named = bag.has("doubleChance", "unbeaten");
    const signs = [
        ...takeSigns(bag),
        ...bag.take("unbeaten").map(() => "X"),
        ...bag.values("doubleChance").filter(Boolean),
    ];
    if (named) signs.push(...bag.takeIf(({ value }) => value === "1-2").map(() => "12"));
    const singles = distinct(signs.filter((sign) => sign.length === 1));
    const doubles = signs.filter((sign) => sign.length === 2);
    const isJoined = singles.length === 2 && (bag.takes("or") || named);
    if (!named && !doubles.length && !isJoined) return null;
    if (isJoined) bag.take("slash", "and");
    bag.takeIf(({ kind, value }) => ["result", "wins", "twoWay"].includes(kind) || value === "yes");
    const pick = agreed([...doubles, ...(singles.length ? [eitherOf(singles)] : [])]);
    // Under "1X2", a pick of two signs is more likely one sign and a speck.
    const isOdd = bag.has("result") && !named && !isJoined;
    return { base: "double_chance", pick, named: named || signs.length > 1, doubts: isOdd ? ["market", "pick"] : [] };
}

function drawNoBet(bag) {
    if (!bag.takes("drawNoBet")) return null;
    bag.take("result", "wins", "twoWay");
    bag.takeIf(({ value, text }) => value === "1-2" || /^testa a testa$/i.test(text));
    return { base: "draw_no_bet", pick: agreed(takeSigns(bag)), named: true };
}

function readBothTeamsToScore(bag) {
    const named = bag.takes("bothScore");
    // "Both teams score at least one goal" says no more than its first words.
    if (named && bag.takeIf(({ kind, value }) => kind === "atLeast" && Number(value) === 1).length) bag.takeIf(isGoals);
    const claims = bag.take("both", "goal").map(({ value }) => value !== "ng");
    const answers = bag.values("answer").map((answer) => answer === "yes");
    // "GOAL 1 TEMPO: SI" asks only whether anyone scores.
    const asksForAnyGoal = bag.has("goal") && (bag.has("scored") || (bag.has("half") && answers.length > 0));
    if (!named && (!claims.length || asksForAnyGoal)) return null;
    const [claim, answer] = [claims, answers].map((values) => (values.length ? agreed(values) : true));
    const isRead = claims.length + answers.length > 0 && claim !== null && answer !== null;
    // "GOL/NOGOL CASA" asks only whether that team scores.
    const isOfOneTeam = [/l\W*no\W*go/i, /^(?:casa|ospite)$/i].every((word) =>
        bag.tokens.some(({ text }) => word.test(text)),
    );
    if (isOfOneTeam) {
        const pick = isRead ? (claim === answer ? "over" : "under") : null;
        return { base: "goals", team: takeAgreed(bag, "side"), pick, line: 0.5, named };
    }
    // A builder's condition reads "Both Teams to Score", with no "Yes".
    const isStatement = !claims.length && !answers.length && !bag.tokens.some(({ text }) => /\/|no|ng/i.test(text));
    return {
        base: "btts",
        pick: isRead ? (claim === answer ? "yes" : "no") : null,
        impliedPick: isStatement ? "yes" : null,
        named,
    };
}

function readGoalRange(bag) {
    // A two-digit range counts minutes: "Goal 1-15".
    const hasGoalRange =
        bag.tokens.some(({ kind, value }) => kind === "pair" && /^\d-\d$/.test(value)) && bag.tokens.some(isGoals);
    if (!bag.takes("range") && !hasGoalRange) return null;
    // "MULTIGOAL: 0" is an exact total, not a range.
    const integers = bag.tokens.filter(isWhole);
    if (!bag.has("pair") && integers.length === 1 && integers[0].text === "0") return null;
    bag.take("between");
    bag.takeIf((token) => isGoals(token) || token.value === "yes");
    const team = takeAgreed(bag, "side");
    if (team) bag.take("team", "scores");
    return { base: "multigoal", team, pick: takePair(bag), named: true };
}

function takeScore(bag) {
    const sides = distinct(bag.values("side"));
    const goals = takePair(bag)?.split("-").map(Number);
    if (sides.length === 2) {
        const inTurn = goals ?? bag.takeIf(isWhole).map(({ value }) => value);
        return sides[0] === "home" ? inTurn : inTurn.reverse();
    }
    // British slips name the winner, and put his goals first.
    if (sides.length) bag.take("wins");
    return sides[0] === "away" ? goals?.sort((a, b) => a - b) : goals;
}

function exactScore(bag) {
    const isScoreOfPeriod =
        bag.has("pair") && (bag.has("half", "fullTime") || bag.tokens.length === 2) && bag.takes("scores");
    const isWinBy = bag.tokens.some(
        ({ kind, lead }, index) => kind === "pair" && lead === " " && bag.tokens[index - 1]?.kind === "wins",
    );
    if (!bag.takes("exactScore") && !isScoreOfPeriod && !isWinBy) return null;
    const goals = takeScore(bag);
    if (goals && goals[0] === goals[1]) bag.takeIf(({ value }) => value === "X");
    const doubts = goals?.some((count) => count > MAX_PLAUSIBLE_GOALS) ? ["pick"] : [];
    return { base: "correct_score", pick: goals?.join("-"), named: true, doubts };
}

function halfAndFull(bag) {
    const named = bag.takes("halfFull");
    const isSlashed = bag.takes("slash");
    const signs = [...[...takeSigns(bag), ...bag.values("pair")].join("").replace("-", "")];
    if (!named && !(isSlashed && signs.length === 2)) return null;
    if (named) bag.take("result");
    return { base: "ht_ft", pick: signs.join("/"), named, doubts: !named && bag.has("side") ? ["market", "pick"] : [] };
}

/** Half-time/full-time with a period on each outcome: "Draw HT / Arsenal FT" or "X 1T + 1 FINALE". */
function readOutcomePerPeriod(bag) {
    const isPeriod = ({ kind, value }) => kind === "fullTime" || value === "1h";
    const layout = bag.tokens
        .filter((token) => isPeriod(token) || signOf(token)?.length === 1)
        .map((token) => (isPeriod(token) ? "period" : "sign"))
        .join(" ");
    if (layout !== "sign period sign period" && layout !== "period sign period sign") return null;
    const [firstPeriod, secondPeriod] = bag.takeIf(isPeriod);
    if (firstPeriod.kind === secondPeriod.kind) return null;
    const signs = takeSigns(bag);
    bag.take("slash", "and", "result", "wins");
    bag.takeIf(({ value }) => value === "yes");
    const pick = (firstPeriod.kind === "half" ? signs : signs.toReversed()).join("/");
    return { base: "ht_ft", half: null, pick, named: true };
}

function oddOrEven(bag) {
    const named = bag.takes("oddEven");
    const parities = bag.values("parity");
    if (!named && !parities.length) return null;
    bag.takeIf(isGoals);
    return { base: "odd_even", team: takeAgreed(bag, "side"), pick: agreed(parities), named };
}

export const OUTCOME_READERS = [
    readResult,
    againstDoubleChance,
    doubleChance,
    drawNoBet,
    readBothTeamsToScore,
    readGoalRange,
    exactScore,
    halfAndFull,
    readOutcomePerPeriod,
    oddOrEven,
];
