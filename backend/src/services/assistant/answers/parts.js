// Every answer takes a turn: `{ ctx, user, usage, question, say, today }`, where `say` is the wording of its language.
import { asWritten } from "../wording/format.js";

/** Only a reply of this kind uses a question. `emphasis` is the part of the text to set in bold. */
export function answer(sentences, parts) {
    return { kind: "answer", text: sentences.filter(Boolean).join(" "), ...parts };
}

export const missing = ({ say }, what, detail, parts) => ({
    kind: "no_data",
    text: say.missing[what](detail),
    ...parts,
});
export const clarify = (text, choices = []) => ({ kind: "clarification", text, choices });

export function locked({ say, usage }, feature) {
    const lock =
        feature === "matchAnalysis"
            ? { reason: "unlock_limit", resetsAt: usage.resetsAt }
            : { reason: "premium_required" };
    return { kind: "locked", text: say.locked[feature], lock };
}

export const mentions = ({ concepts }, ...wanted) => wanted.some((concept) => concepts.includes(concept));
export const linkTo = (kind, { id }) => ({ kind, id });

/** `source` is anything with the sample (`sample` or `matches`) and the period (`from`, `to`) behind the number. */
export function cite(label, value, { sample, matches, from = null, to = null } = {}) {
    return {
        label,
        value: typeof value === "number" ? asWritten(value) : value,
        sample: sample ?? matches ?? null,
        from,
        to,
    };
}

/** Percentages are shown, and so cited, as whole numbers. */
export const asShown = (value, kind) => (kind === "pct" ? Math.round(value) : value);
export const shown = (say, value, kind) => (kind === "pct" ? say.percent(value) : say.number(value));

/** A figure's value, total and league value, each with its sample and period. */
export function citeFigure(say, label, kind, figure, { from, to } = {}) {
    const source = { sample: figure.sample, from, to };
    return [
        cite(label, asShown(figure.value, kind), source),
        cite(`${label} (${say.labels.total.toLowerCase()})`, figure.total, source),
        cite(say.labels.matches, figure.sample, source),
        ...(figure.league == null
            ? []
            : [cite(`${label} (${say.labels.league})`, asShown(figure.league, kind), { sample: figure.leagueSample })]),
    ];
}

/** A past game's score, and the number of games played since. */
export function citePastGame(say, game, gamesSince) {
    return [
        cite(say.fixture(game), game.score.join("–")),
        cite(say.labels.matches, gamesSince, { from: game.kickoff }),
    ];
}

export const tiles = (say, pairs) => ({
    type: "tiles",
    items: pairs
        .filter(([, value]) => value != null)
        .map(([label, value]) => ({ label, value: typeof value === "number" ? say.number(value) : value })),
});

/** Bars on one scale, from `{ label, kind, figure }`. `share` and `norm` run from 0 to 1. */
export function bars(say, rows) {
    const largest = Math.max(
        ...rows.filter(({ kind }) => kind !== "pct").flatMap(({ figure }) => [figure.value, figure.league]),
        1,
    );
    const items = rows.map(({ label, kind, figure: { value, league } }) => {
        const full = kind === "pct" ? 100 : largest;
        const note = `${say.labels.league} ${shown(say, league, kind)}`;
        return { label, note, value: shown(say, value, kind), share: value / full, norm: league / full };
    });
    return { type: "bars", items };
}

/** The line under an answer: how many matches, and when they were played. */
export function basisOf({ say, today }, { matches, split, from, to }, isLatest) {
    const days = new Set([from, to].map((instant) => say.shortDay(instant, today)));
    return `${say.sample(matches, split, isLatest)} · ${[...days].join(" – ")}`;
}

/** The engine's options for the split and the sample that a question names. */
export function scopeOf({ split = "all", last }, usualLast) {
    return { split: split === "both" ? "all" : split, last: last === "season" ? undefined : (last ?? usualLast) };
}
