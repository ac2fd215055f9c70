import { READING_WORDS } from "./reading-words.js";

const USUAL_THEME = "over_2_5";
const STANDS_OUT = { points: 10, sample: 6 };

const sum = (figures, valueOf) => figures.reduce((total, figure) => total + valueOf(figure), 0);

/** How far above the league both sides' games are, taken together, in points. */
function leadOf(sides, metric) {
    const figures = sides.flatMap((side) => side.figures[metric] ?? []);
    const sample = sum(figures, (figure) => figure.sample);
    const agree = figures.length === sides.length && figures.every(({ value, league }) => value >= league);
    if (!agree || sample < STANDS_OUT.sample) return 0;
    return sum(figures, (figure) => (figure.value - figure.league) * figure.sample) / sample;
}

function chooseTheme(sides) {
    const [best] = Object.keys(READING_WORDS.en.themes)
        .map((metric) => ({ metric, lead: leadOf(sides, metric) }))
        .sort((first, second) => second.lead - first.lead);
    if (best.lead >= STANDS_OUT.points) return { metric: best.metric };
    return { metric: USUAL_THEME, plain: sum(sides, (side) => side.matches) < STANDS_OUT.sample ? "thin" : "level" };
}

function write(words, sides, { metric, plain }, meetings) {
    const [headline, lead] = words.themes[metric];
    const leagueRates = new Set(sides.map(({ figures }) => `${Math.round(figures[metric].league)}%`));
    const hits = sides.map((side) => words.hits(side, side.figures[metric]));
    return [
        plain ? words[plain] : headline,
        words.market(lead, hits, leagueRates.size === 1 && [...leagueRates][0]),
        `${sides.map(words.points).join("; ")}.`,
        meetings.matches > 0 && words.meetings(meetings),
    ]
        .filter(Boolean)
        .join(" ");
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
