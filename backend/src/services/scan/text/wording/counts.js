// Markets on how many of something there are, for the match, a team or a player.
import { parseMarket } from "@novanta/rules/markets/codes.js";
import { isPlausibleLine } from "@novanta/rules/markets/lines.js";
import { isKnownCoach } from "../../../names/coaches.js";
import { agreed, lineAmong, takeAgreed, takeLimits } from "./bag.js";
import { holds, inSamePart, isWhole } from "./kinds.js";
import { takePlayer } from "./players.js";

const OPPOSITE = { over: "under", under: "over" };

/** "2.5, 3.0" is the two halves of an Asian line. In "Over 1.5 2" one number is stray text. */
const isSplitLine = ([first, second], { tokens }) =>
    tokens[tokens.indexOf(first) + 1] === second && second?.lead.includes(",");

/** Whether the answer is the bet's pick. Beside "Over/Under 2.5: Over" it comes from another column. */
function isYesNoQuestion({ tokens, has }) {
    const otherParts = new Set(
        tokens.filter(({ kind }) => kind !== "answer" && kind !== "words").map(({ part }) => part),
    );
    return (
        !has("overUnder") &&
        (otherParts.size === 1 || tokens.some(({ kind, lead }) => kind === "answer" && lead.includes(":")))
    );
}

/** "Over 1.5", "2+" and "at least 2: No" as a pick and a line. Null when there is no word of the kind. */
function takeThreshold(bag) {
    const limits = takeLimits(bag);
    if (!bag.takes("overUnder") && !limits.length && !bag.has("bound", "beyond")) return null;
    const figures = bag.take("number");
    // "Over 0" asks for one.
    const values = [...limits.map(({ line }) => line), ...figures.map(({ value }) => value || 0.5)];
    const printed = isSplitLine(figures, bag) && !limits.length ? lineAmong(values) : agreed(values);
    const bound = agreed([...bag.values("bound", "beyond"), ...limits.map(({ pick }) => pick)]);
    // "Fewer than 6" and a three-way "Under 6" have no push, so they are Under 5.5.
    const isSpeltOut = bag.has("beyond") && !bag.has("asian", "twoWay") && figures.every(isWhole);
    const isStrict = Number.isInteger(printed) && (bag.takes("threeWay") || isSpeltOut);
    const line = isStrict ? printed + (bound === "over" ? 0.5 : -0.5) : printed;
    const isNegated = !Number.isInteger(line) && takeAgreed(bag, "answer") === "no";
    // Without one clear line the bet may hold stray text, and the "No" may belong to that.
    if (isNegated && (line === null || !isYesNoQuestion(bag))) return { pick: null, line };
    return { pick: isNegated ? OPPOSITE[bound] : bound, line };
}

/** "Goals +2.5" is an Over. Beside a team it could be a handicap. */
function takeSignedLine(bag) {
    const [figure, other] = bag.tokens.filter(({ kind }) => kind === "number");
    if (!figure?.direction || other || isWhole(figure) || bag.has("side", "handicap", "asian")) return null;
    bag.takeIf((token) => token === figure || token.text === "+");
    return { pick: figure.direction > 0 ? "over" : "under", line: figure.value };
}

function takeCounted(bag) {
    const counted = takeAgreed(bag, "count");
    return (counted ?? "goals") === "goals" && bag.takes("goal") ? "goals" : counted;
}

export function total(bag) {
    const counted = takeCounted(bag);
    const threshold = takeThreshold(bag) ?? (counted && takeSignedLine(bag));
    if (!threshold && (!counted || counted === "goals" || bag.has("side", "number"))) return null;
    const team = takeAgreed(bag, "side");
    const base = counted ?? "goals";
    bag.take("asian", "twoWay");
    if (base === "saves") bag.take("keeper");
    if (base === "corners" && team && bag.has("atLeast")) bag.take("wins");
    if (base === "goals" && team) bag.take("scores");
    const lacksTeam = bag.takes("team") && !team;
    return {
        base,
        team,
        ...threshold,
        named: Boolean(counted) || bag.has("overUnder") || bag.tokens.some(({ text }) => /^total[es]?$/i.test(text)),
        doubts: lacksTeam || (bag.tokens.length === 1 && bag.has("atLeast", "atMost")) ? ["market"] : [],
    };
}

/** "Arsenal to score", or "Goal in the first half: Yes". */
export function readAnyGoal(bag) {
    const team = takeAgreed(bag, "side");
    const isScored = bag.has("scored");
    const isAsked = bag.has("goal") && (isScored || (bag.has("half", "side") && bag.has("answer")));
    if (!(team && bag.takes("scores", "blank")) && !isAsked) return null;
    bag.take("goal");
    const isStatement = isScored || bag.tokens.some(({ isName }) => isName);
    const answer = bag.has("blank") ? "no" : (takeAgreed(bag, "answer") ?? (isStatement ? "yes" : null));
    return { base: "goals", team, pick: { yes: "over", no: "under" }[answer], line: 0.5, named: true };
}

const takeYes = (bag) => bag.takeIf(({ value }) => value === "yes");

function scorer(bag, threshold) {
    const named = bag.values("scorer", "scores").filter(Boolean).map(Number);
    if (threshold?.pick === "under" || (bag.has("overUnder") && bag.has("scorer"))) return null;
    takeYes(bag);
    const isRead = !threshold || (threshold.pick && threshold.line % 1 === 0.5);
    const counts = threshold ? [...named, threshold.line + 0.5] : named;
    return { base: "scorer", pick: "yes", line: isRead ? agreed(counts.length ? counts : [1]) : null };
}

function booking(bag, threshold) {
    bag.take("booked");
    if (!threshold) return { base: "player_card", pick: takeAgreed(bag, "answer") ?? "yes" };
    return threshold.line === 0.5 ? { base: "player_card", pick: { over: "yes", under: "no" }[threshold.pick] } : null;
}

function playerMarket(bag) {
    if (bag.takes("firstScorer")) {
        bag.takeIf(({ kind, value, text }) => ["scorer", "scores"].includes(kind) && !value && !/any/i.test(text));
        takeYes(bag);
        return { base: "first_scorer", pick: "yes" };
    }
    const counted = takeCounted(bag);
    const threshold = takeThreshold(bag);
    if (counted ? counted === "goals" : bag.has("scorer", "scores")) return scorer(bag, threshold);
    if (counted ? counted === "cards" : bag.has("booked")) return booking(bag, threshold);
    if (counted === "assists" && !threshold) {
        return { base: "player_assists", pick: takeAgreed(bag, "answer") === "no" ? "under" : "over", line: 0.5 };
    }
    if (counted === "saves") bag.take("keeper");
    return counted && { base: `player_${counted}`, ...threshold };
}

/** "Arsenal First Goalscorer" counts only that team's goals. */
const isTeamFirstScorer = (tokens) =>
    tokens.some(
        (token, index) => token.isName && token.opensPart && inSamePart(tokens[index + 1])?.kind === "firstScorer",
    );

/** A lower-case word after a capitalised statistic may qualify it instead of naming a player: "Tiri deviati". */
const mayQualifyStatistic = (player, tokens) =>
    /^\P{Lu}+$/u.test(player) &&
    tokens.some(
        ({ kind, text }, index) =>
            kind === "count" && /\p{Lu}/u.test(text) && inSamePart(tokens[index + 1])?.text === player,
    );

/** With no line that suits a player, the name may be stray text beside a match total: "Won", "Under 26.5 Shots". */
const mayBeMatchTotal = ({ base, line = null }) =>
    base.startsWith("player_") && Boolean(parseMarket(base.replace("player_", ""))) && !isPlausibleLine(base, line);

/** Whether "Over 2.5" is a line or a list item apart from "Saka to score", so that it may be the match's total. */
function hasSeparateTotal(tokens) {
    const bound = tokens.find(({ kind }) => kind === "bound");
    const isAboutScorer = ({ kind }) => ["scorer", "scores", "words", "player", "overUnder"].includes(kind);
    const ownTokens = bound?.lead.includes(",")
        ? tokens.slice(tokens.indexOf(bound))
        : tokens.filter(({ part }) => part === bound?.part);
    const isHalfGoal = ownTokens.some(({ value }) => value === 0.5);
    return (
        holds(ownTokens, "number") && holds(tokens, "scorer", "scores") && !ownTokens.some(isAboutScorer) && !isHalfGoal
    );
}

export function readPlayerBet(bag) {
    if (isTeamFirstScorer(bag.tokens)) return null;
    const player = takePlayer(bag);
    const isAboutPlayer = bag.takes("player") || bag.has("scorer", "firstScorer", "booked");
    const reading = (player || isAboutPlayer) && playerMarket(bag);
    // Bookmakers print a coach's booking exactly like a player's, and match data has no cards for staff.
    if (!reading || (reading.base === "player_card" && player && isKnownCoach(player))) return null;
    // The player's team may be printed with him. A lower-case `player` is the rest of a sentence about that team.
    bag.takeIf(({ isName }) => isName && /\p{Lu}/u.test(player ?? ""));
    // With only "Over 1.5 Goals", an unknown name may be a team or a heading instead of a scorer.
    const isBare = reading.base === "scorer" && !isAboutPlayer && !bag.has("scores", "atLeast", "substitute");
    return {
        ...reading,
        player,
        withSubstitute: bag.takes("substitute"),
        named: true,
        doubts:
            isBare ||
            (reading.base === "scorer" && hasSeparateTotal(bag.tokens)) ||
            (!isAboutPlayer && mayBeMatchTotal(reading)) ||
            mayQualifyStatistic(player ?? "", bag.tokens)
                ? ["market"]
                : [],
    };
}
