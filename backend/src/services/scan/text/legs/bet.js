// Chooses which of a leg's cells make its bet. Costs are on the scale of segment.js.
import { BLANK_BET } from "../wording/read-bet.js";

const UNUSED = 0.45;
const MOST_PLAIN_CELLS = 4;

/** A long word that the lexicon knows vouches for itself. A figure or a short word does not. */
const isShaky = (word, { roleOf }) => /\d/.test(word) || !/\p{L}{4}/u.test(word) || !roleOf(word).isAllKnown;

export function inDoubt(bet, cause) {
    const fields = ["market", "pick", ...(bet.line === null ? [] : ["line"])];
    return { ...bet, doubts: { ...Object.fromEntries(fields.map((field) => [field, cause])), ...bet.doubts } };
}

function costOf({ market, doubts, named, hasPick }) {
    if (!market) return 2;
    if (market === "other") return named ? 0.6 + 0.5 * !hasPick : 1.2 + 0.7 * !hasPick;
    return Math.min(1.8, 1.2 * Object.keys(doubts).length) + (named ? 0 : 0.3);
}

/** Wording is always used. Marks ("1", "X") are used all or none, and plain text all, one or none. */
function choicesOf(cells) {
    const [plain, marks] = ["plain", "mark"].map((role) => cells.filter((cell) => cell.role === role));
    const singly = plain.length > 1 ? plain.slice(0, MOST_PLAIN_CELLS).map((cell) => [cell]) : [];
    const plains = plain.length ? [plain, ...singly, []] : [[]];
    return (marks.length ? [marks, []] : [[]]).flatMap((someMarks) =>
        plains.map((some) =>
            cells.filter((cell) => cell.role === "wording" || someMarks.includes(cell) || some.includes(cell)),
        ),
    );
}

function withDoubts({ bet, used, unused }, teams, knowledge) {
    // A pick with no market printed, beside words that we do not know: those words may be its market.
    const mayBeAnother = !bet.named && unused.some(({ role }) => role === "plain");
    const isMute = bet.market === "other" && !bet.named && !(bet.hasPick && teams);
    if (mayBeAnother || isMute) return inDoubt(bet, "ambiguous");
    const isNamePart = (word) =>
        /^\P{N}{3,}$/u.test(word) && bet.market !== "other" && !knowledge.roleOf(word).isAllKnown;
    const shaky = used
        .flatMap(({ doubts }) => doubts)
        .filter((word) => /[\p{L}\d]/u.test(word) && isShaky(word, knowledge));
    if (!shaky.every(isNamePart)) return inDoubt(bet, "unreadable");
    return { ...bet, isPlayerUnclear: shaky.some((word) => bet.player?.includes(word)) };
}

/** The best `{ bet, cost }` that the cells give. */
export function chooseBet(cells, teams, knowledge, isCondition = false) {
    const [best] = choicesOf(cells)
        .map((used) => {
            const bet = used.length
                ? knowledge.betOf(
                      used.map(({ text }) => text),
                      teams,
                      isCondition,
                  )
                : BLANK_BET;
            const unused = cells.filter((cell) => !used.includes(cell));
            const unexplained = bet.market === "other" ? used.filter(({ role }) => role !== "wording") : [];
            // A team's name in a leg is never decoration, unless the bet is about a player of that team.
            const unusedTeams =
                bet.player && !bet.isOutright ? [] : unused.filter(({ text }) => knowledge.isTeam(text));
            const cost = costOf(bet) + UNUSED * unused.length + 0.25 * unexplained.length + 1.5 * unusedTeams.length;
            return { bet, used, unused, cost };
        })
        .sort((a, b) => a.cost - b.cost);
    return { bet: withDoubts(best, teams, knowledge), cost: best.cost };
}
