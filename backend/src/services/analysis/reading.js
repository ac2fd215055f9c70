import { READING_WORDS } from "./reading-words.js";

const USUAL_METRIC = "over_2_5";
const FEWEST_MATCHES = { each: 2, together: 6 };

// In percentage points: from the league's rate, and between the two sides.
const STANDS_OUT = 10;
const OPPOSED = 30;

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

const areEnough = (figures) =>
    figures.every((figure) => figure?.sample >= FEWEST_MATCHES.each) &&
    sum(figures, ({ sample }) => sample) >= FEWEST_MATCHES.together;

/** How far above the league the sides' games are, taken together. Zero unless both lean that way. */
function leadOf(figures) {
    if (!areEnough(figures) || figures.some(({ value, league }) => value < league)) return 0;
    return (
        sum(figures, ({ value, league, sample }) => (value - league) * sample) / sum(figures, ({ sample }) => sample)
    );
}

/** The metric to lead with. Where none stands out, `headline` says why. */
function chooseTheme(sides) {
    const figuresOf = (metric) => sides.map(({ figures }) => figures[metric]);
    const usual = figuresOf(USUAL_METRIC);
    if (!areEnough(usual)) return { metric: USUAL_METRIC, headline: "thin" };

    const [best] = Object.keys(READING_WORDS.en.themes)
        .map((metric) => ({ metric, lead: leadOf(figuresOf(metric)) }))
        .sort((first, second) => second.lead - first.lead);
    if (best.lead >= STANDS_OUT) return { metric: best.metric };
    return {
        metric: USUAL_METRIC,
        headline: Math.abs(usual[0].value - usual.at(-1).value) >= OPPOSED ? "opposed" : "level",
    };
}

function marketSentence(words, sides, metric) {
    const leagueRates = new Set(sides.map(({ figures }) => `${Math.round(figures[metric].league)}%`));
    const hits = sides.map((side) => words.hits(side, side.figures[metric]));
    return words.market(words.themes[metric][1], hits, leagueRates.size === 1 && [...leagueRates][0]);
}

function goalsSentence(words, sides) {
    const goalsOf = (side) => words.goals(side, side.figures.goals_for.total, side.figures.goals_against.total);
    return `${sides.map(goalsOf).join("; ")}.`;
}

function write(words, sides, { metric, headline }, meetings) {
    const sentences = [
        headline ? words[headline] : words.themes[metric][0],
        headline === "thin" ? goalsSentence(words, sides) : marketSentence(words, sides, metric),
        words.form(sides.map(words.points)),
        meetings.matches > 0 && words.meetings(meetings),
    ];
    return sentences.filter(Boolean).join(" ");
}

/**
 * A few sentences on a fixture, in both languages, and the `metric` that they lead with.
 * They speak of goals and results only, so they are the same for every account.
 */
export function readingOf(home, away, meetings) {
    const sides = [home, away].filter(({ matches }) => matches > 0);
    if (sides.length === 0) return null;
    const theme = chooseTheme(sides);
    const { en, it } = READING_WORDS;
    return { metric: theme.metric, en: write(en, sides, theme, meetings), it: write(it, sides, theme, meetings) };
}
