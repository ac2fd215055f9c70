import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { describeSide, sidesBefore } from "../../analysis/comparison.js";
import { isOpen, openMetrics } from "../../analysis/entitlements.js";
import { readingOf } from "../../analysis/reading.js";
import { headToHead } from "../../stats/head-to-head.js";
import { readArchive } from "../../stats/names.js";
import { signalsOf } from "../../stats/signals.js";
import { idsOf } from "../understanding/names.js";
import { comingMatches, matchesIn, wholeDay } from "./find-matches.js";
import { noMatches } from "./match-list.js";
import { askedMetrics, citeMeetings } from "./meetings.js";
import { obstacleTo } from "./metrics.js";
import { answer, bars, cite, citeFigure, linkTo, locked, missing } from "./parts.js";
import { citeSignal } from "./signals.js";

/** Two teams with no match in the calendar are read as if the first were at home today. */
async function fixtureOf(turn) {
    const { ctx, question } = turn;
    const [asked] = await matchesIn(turn, question.period ?? wholeDay({ day: turn.today }));
    const match = asked ?? (await comingMatches(turn, 1))[0];
    const [homeId, awayId] = idsOf(question.teams);
    return match ?? (awayId && { homeId, awayId, kickoff: ctx.clock.now() });
}

const canOpen = ({ matches, unlockedMatchIds }, { id }) => matches.left !== 0 || unlockedMatchIds.includes(id);

async function study({ ctx, user }, match, askedKeys) {
    const { archive, names } = await readArchive(ctx);
    const keys = [...openMetrics(user), ...askedKeys];
    const sides = sidesBefore(archive, match).map((side) => describeSide(names, side, keys));
    const meetings = await headToHead(ctx, match.homeId, match.awayId, { before: new Date(match.kickoff).getTime() });
    const [signal] = match.id && isOpen("signals", user) && askedKeys.length === 0 ? signalsOf(archive, match) : [];
    return { sides, meetings, signal, reading: readingOf(...sides, meetings) };
}

function comparedRows(sides, keys, language) {
    return keys.flatMap((key) => {
        const { kind, label } = teamMetric(key);
        const name = label[language];
        const known = sides.filter(({ figures }) => figures[key]);
        return known.map((side) => ({
            label: `${side.team.name}: ${name}`,
            name,
            kind,
            figure: side.figures[key],
            side,
        }));
    });
}

const formCard = ({ team, form }) => (form ? { type: "form", label: team.name, results: form } : []);
const citeForm = ({ labels }, { team, form, formPoints }) =>
    cite(`${team.name}: ${labels.points}`, formPoints, { sample: form.length });

/** A market that was asked takes the place of the general reading, unless the reading is already on it. */
function describe({ say, today, question: { language } }, match, askedKeys, { sides, meetings, signal, reading }) {
    const asksMore = askedKeys.some((key) => key !== reading.metric);
    const rows = comparedRows(sides, asksMore ? askedKeys : [reading.metric], language);
    const cited = [...rows, ...comparedRows(sides, ["goals_for", "goals_against"], language)];
    const describeRow = ({ name, kind, side, figure }) =>
        (kind === "pct" ? say.teamRate : say.matchAverage)(name, side, figure);
    const signalLabel = signal && teamMetric(signal.metric).label[language];
    const paragraphs = [
        match.id ? `${say.fixture(match)}, ${say.when(match, today)}.` : say.noFixture,
        asksMore ? rows.map(describeRow).join(" ") : reading[language],
        signal && say.matchSignal(signalLabel, signal),
    ];
    return answer([paragraphs.filter(Boolean).join("\n\n")], {
        emphasis: match.id && say.fixture(match),
        citations: [
            ...cited.flatMap(({ label, kind, figure }) => citeFigure(say, label, kind, figure)),
            ...sides.map((side) => citeForm(say, side)),
            ...citeMeetings(say, meetings),
            ...(signal ? citeSignal(say, signalLabel, signal) : []),
        ],
        cards: [bars(say, rows), ...sides.flatMap(formCard)],
        basis: say.labels.noPromise,
        link: match.id && linkTo("analysis", match),
        unlocks: match.id,
    });
}

export async function answerReading(turn) {
    const metrics = askedMetrics(turn) ?? [];
    const obstacle = obstacleTo(turn, metrics);
    if (obstacle) return obstacle;
    const match = await fixtureOf(turn);
    if (!match) return noMatches(turn);

    const askedKeys = metrics.map(({ key }) => key);
    const findings = await study(turn, match, askedKeys);
    const [home, away] = findings.sides;
    if (!findings.reading || askedKeys.some((key) => !home.figures[key] && !away.figures[key])) {
        return missing(turn, "figures", turn.say.fixture({ home: home.team, away: away.team }));
    }
    return canOpen(turn.usage, match) ? describe(turn, match, askedKeys, findings) : locked(turn, "matchAnalysis");
}
