import { agreed, distinct, eitherOf, signOf, takeAgreed, takeLimits, takeSigns } from "./bag.js";
import { holds, isGoals, isWhole } from "./kinds.js";

const isJoiner = ({ kind }) => kind === "and" || kind === "or" || kind === "slash";
const isAboutTotal = (clause) => holds(clause, "bound", "beyond", "atLeast", "atMost", "overUnder", "range", "pair");

const hasJoinerOnlyInMarket = (pick, tokens) =>
    holds(tokens, "and") && !tokens.some(({ kind, part }) => kind === "and" && part === pick.part);

/** Under a market that names a result, "Arsenal - Over" and "Arsenal (No)" are two picks with no joiner. */
const followsOutcome = (token, tokens) =>
    ["bound", "answer"].includes(token.kind) &&
    (/^ ?[-(,] ?$/.test(token.lead) || hasJoinerOnlyInMarket(token, tokens)) &&
    tokens[tokens.indexOf(token) - 1]?.isName &&
    holds(tokens, "result", "doubleChance");

/** The runs of tokens between joiners, lines and colons. */
function clausesOf(tokens) {
    const clauses = [];
    for (const token of tokens) {
        if (token.opensPart || isJoiner(token) || followsOutcome(token, tokens)) clauses.push([]);
        if (!isJoiner(token) && token.kind !== "filler") clauses.at(-1).push(token);
    }
    return clauses.filter((clause) => clause.length > 0);
}

/** In "1X2 & Over/Under 1.5 Home & Over 1.5" the market runs into the pick, and the only team is the outcome. */
function isTeamOutcome({ tokens, has }) {
    const [team, ...otherOutcomes] = tokens.filter((token) => signOf(token) && token.value !== "X");
    const next = tokens[tokens.indexOf(team) + 1];
    return has("result", "doubleChance") && otherOutcomes.length === 0 && Boolean(next) && isJoiner(next);
}

/** A `combo` has one period and counts both teams: "1 1T + OVER 2.5" and "1 + OVER 1.5 CASA" are other markets. */
function hasMixedScopes(bag, clauses) {
    const isTeamTotal = (clause) => holds(clause, "side") && isAboutTotal(clause);
    if (clauses.some(isTeamTotal) && !isTeamOutcome(bag)) return true;
    const halfClauses = clauses.filter((clause) => holds(clause, "half"));
    if (!halfClauses.length) return false;
    const appliesToAll = halfClauses.length > 1 || halfClauses[0].length === 1 || clauses[0][0].kind === "half";
    return !appliesToAll || bag.has("fullTime");
}

function takeRange(bag, clauses) {
    if (bag.has("pair")) return takeAgreed(bag, "pair");
    const ends = clauses.find((clause) => holds(clause, "range"))?.filter(isWhole) ?? [];
    bag.takeIf((token) => ends.includes(token));
    return ends.length === 2 ? ends.map(({ value }) => value).join("-") : null;
}

function takeBothScore(bag, clauses) {
    const hasJoiner = (part) => bag.tokens.some((token) => token.part === part && isJoiner(token));
    // In "DC + Goal: X2 + No Goal", the first "Goal" names the market.
    const isPick = ([{ part }]) =>
        bag.tokens.every(
            (token) => !["both", "bound"].includes(token.kind) || token.part === part || !hasJoiner(token.part),
        );
    const goals = clauses
        .filter((clause) => !isAboutTotal(clause) && holds(clause, "goal") && isPick(clause))
        .map(() => "gg");
    const claims = [...bag.values("both"), ...goals];
    const heads = bag.take("bothScore");
    if (claims.length) return [agreed(claims)];
    if (!heads.length) return [];
    // In "Arsenal & No" the answer is one part of the pick. Alone, it answers the whole bet.
    const isJoined = ({ part }) => hasJoiner(part);
    const answers = bag.takeIf(
        (token) => token.kind === "answer" && (isJoined(token) || followsOutcome(token, bag.tokens)),
    );
    if (answers.length) return [agreed(answers.map(({ value }) => (value === "yes" ? "gg" : "ng")))];
    // Under "Result and Both Teams to Score", British bookmakers print only the team.
    const isTeamAlone = clauses.some(([first, ...rest]) => first.isName && !rest.length && !isJoined(first));
    const isMarketName =
        (bag.has("result", "doubleChance", "overUnder") && !isTeamAlone) ||
        heads.some(({ text }) => text.includes("/"));
    return [isMarketName && heads.length === 1 ? null : "gg"];
}

function takeOutcome(bag) {
    const isNamed = bag.takes("result", "doubleChance", "wins");
    const signs = distinct(takeSigns(bag));
    const isSpeltOut =
        signs.length === 2 && signs.join("").length === 2 && (bag.has("and") || (bag.has("or") && bag.has("slash")));
    if (isSpeltOut && (bag.takes("or") || (bag.has("doubleChance") && bag.has("slash")))) return [eitherOf(signs)];
    const coveredSigns = bag.tokens.find(({ kind }) => kind === "doubleChance")?.value;
    if (coveredSigns && signs.length === 0 && bag.has("answer")) return [coveredSigns];
    return isNamed || signs.length ? [agreed(signs)] : [];
}

function takeTotal(bag) {
    const limits = takeLimits(bag);
    if (!bag.takes("overUnder") && !limits.length && !bag.has("bound", "beyond")) return null;
    const figures = bag.takeIf((token) => token.kind === "number" && !isWhole(token));
    return {
        pick: agreed([...bag.values("bound", "beyond"), ...limits.map(({ pick }) => pick)]),
        line: agreed([...figures.map(({ value }) => value), ...limits.map(({ line }) => line)]),
    };
}

/** In "Arsenal to win and both teams to score No", the answer may negate the last part or the whole bet. */
const hasAmbiguousNegation = ({ tokens, has }) =>
    has("wins", "or") && tokens.at(-1).value === "no" && tokens.at(-2)?.kind === "bothScore";

/** With no market name, the slash in "Lazio / Over 1.5" may separate a team total from its pick. */
const mayBeTeamTotal = ({ has }) =>
    has("side") && !has("and", "or", "result", "doubleChance", "wins", "bothScore", "both");

/** In "1T Over 0,5 + Gol", the half may apply to the first clause only. In "1T 1X2 + U/O" it names the whole market. */
function hasAmbiguousHalf(clauses) {
    const [halfClause, ...otherHalfClauses] = clauses.filter((clause) => holds(clause, "half"));
    return halfClause?.length > 1 && otherHalfClauses.length === 0 && !holds(halfClause, "result", "doubleChance");
}

/** "1X2 U/O 2,5" names a combination without a joiner. */
const namesTwoMarkets = ([first, second]) =>
    ["result", "doubleChance"].includes(first?.kind) && ["overUnder", "bothScore"].includes(second?.kind);

/** Whether the joiners in `tokens` do not fit the number of `parts`, so that a part or a joiner may be stray text. */
function hasStrayPart(tokens, parts) {
    const joiners = tokens.filter(isJoiner);
    if (joiners.length === 0) return parts.includes(null);
    const isDangling = (joiner) => joiner === tokens.at(-1) || (joiner.opensPart && joiner.text === "e");
    const maxJoinerCount = Math.max(
        ...joiners.map(({ part }) => joiners.filter((other) => other.part === part).length),
    );
    return joiners.every(isDangling) || parts.length > maxJoinerCount + 1;
}

/** Under "DC + U/O" the outcome has two signs, and under "1X2 + U/O" it has one. */
function contradictsMarket(outcome, { tokens, has }) {
    // "DC IN" also offers its opposite, a single sign.
    if (!/^[1X2]+$/.test(outcome) || tokens.some(({ kind, value }) => kind === "doubleChance" && value)) return false;
    return has("doubleChance")
        ? outcome.length === 1
        : outcome.length === 2 && tokens.some(({ text }) => /^1x2$/i.test(text));
}

export function readCombo(bag) {
    const clauses = clausesOf(bag.tokens);
    if (!(bag.tokens.some(isJoiner) || namesTwoMarkets(clauses[0] ?? [])) || hasMixedScopes(bag, clauses)) return null;
    const range = bag.has("range", "pair") ? [takeRange(bag, clauses)] : [];
    const both = takeBothScore(bag, clauses);
    const total = takeTotal(bag);
    const parts = [...takeOutcome(bag), ...both, ...(total ? [total.pick] : []), ...range];
    if (parts.length < 2) return null;
    bag.takeIf((token) => isGoals(token) || ["range", "slash"].includes(token.kind) || token.value === "yes");
    const joiner = !bag.takes("and") && bag.takes("or") ? "_or_" : "+";
    return {
        base: "combo",
        pick: parts.includes(null) ? null : parts.join(joiner),
        line: total?.line,
        named: true,
        doubts: [
            (mayBeTeamTotal(bag) || hasAmbiguousHalf(clauses) || hasStrayPart(bag.tokens, parts)) && "market",
            ((both[0] === "ng" && hasAmbiguousNegation(bag)) || contradictsMarket(parts[0], bag)) && "pick",
        ].filter(Boolean),
    };
}
