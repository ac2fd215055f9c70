import { capitalised } from "../text.js";
import { SCOPE_LABELS, UNITS } from "../markets/labels.js";
import { decimalText } from "../money/numbers.js";
import { average, rate } from "./metric-kinds.js";
import { TEAM_COUNTS } from "./team-counts.js";

const KEY = new RegExp(
    `^(${Object.keys(TEAM_COUNTS).join("|")})(?:_(for|against))?(?:_(over|under)_(\\d{1,2})_5)?(?:_([12]h))?$`,
);

const WORDS = {
    en: {
        ofBoth: "between both teams",
        inThe: "in the",
        goalIn: "Goal in the",
        over: "with over",
        under: "with under",
    },
    it: { ofBoth: "tra le due squadre", inThe: "nel", goalIn: "Gol nel", over: "con più di", under: "con meno di" },
};

/** `write(language, words)` gives the words of a phrase, of which the empty ones are dropped. */
function inBoth(write) {
    const phrase = (language) => write(language, WORDS[language]).filter(Boolean).join(" ");
    return { en: phrase("en"), it: phrase("it") };
}

function nameOf({ count, whose }, language) {
    const { own, other, both } = TEAM_COUNTS[count];
    if (whose) return (whose === "for" ? own : other)[language];
    return both?.[language] ?? UNITS[count][language][1];
}

function counterOf({ market, whose }) {
    if (whose === "for") return (own) => own[market];
    if (whose === "against") return (own, other) => other[market];
    return (own, other) => own[market] + other[market];
}

function scopeWords({ whose, half }, language) {
    const { ofBoth, inThe } = WORDS[language];
    return [!whose && ofBoth, half && `${inThe} ${SCOPE_LABELS[half][language]}`];
}

function averageMetric(parts) {
    const title = (language) => capitalised(nameOf(parts, language));
    const label = inBoth((language) => [title(language), SCOPE_LABELS[parts.half]?.[language]]);
    const what = inBoth((language) => [title(language), ...scopeWords(parts, language)]);
    return average(parts.group, label, what, counterOf(parts));
}

function lineLabel(parts) {
    const { count, whose, pick, line, half } = parts;
    const isGoalTotal = count === "goals" && !whose;
    return inBoth((language, { goalIn }) => {
        const halfLabel = SCOPE_LABELS[half]?.[language];
        if (isGoalTotal && half && pick === "over" && line === 0.5) return [goalIn, halfLabel];
        const subject = !isGoalTotal && capitalised(nameOf(parts, language));
        return [subject, capitalised(pick), decimalText(line, language), halfLabel];
    });
}

function lineMetric(parts) {
    const { group, market, whose, pick, line } = parts;
    const when = inBoth((language, words) => [
        words[pick],
        decimalText(line, language),
        nameOf(parts, language),
        ...scopeWords(parts, language),
    ]);
    const countOf = counterOf(parts);
    const direction = pick === "over" ? 1 : -1;
    // An unknown count stays NaN through these steps.
    const of = (own, other) => Math.max(0, direction * Math.sign(countOf(own, other) - line));
    return rate(group, lineLabel(parts), when, of, whose ? null : { market, pick, line });
}

/**
 * The metric of a key made of a count, whose it is, a line and a half, as in corners_for, cards_over_4_5 and
 * goals_against_under_0_5_1h. A key that begins with its line is of goals. Only goals are kept by half.
 */
export function countedMetric(key) {
    const [, count, whose, pick, whole, half] = KEY.exec(key.replace(/^(?=over|under)/, "goals_")) ?? [];
    if (!count || (half && count !== "goals")) return null;
    const [market, group] = half ? [`${count}_${half}`, "halves"] : [count, TEAM_COUNTS[count].group];
    const parts = { count, whose, half, market, group };
    return pick ? lineMetric({ ...parts, pick, line: Number(whole) + 0.5 }) : averageMetric(parts);
}
