import { capitalised } from "@novanta/rules/text.js";
import { findPeriodMatches, namesOneMatch, oneMatch } from "./find-matches.js";
import { LISTED_MATCHES, matchList, noMatches } from "./match-list.js";
import { answer, cite, linkTo, missing, tiles } from "./parts.js";

/**
 * Answers on something that a feed may or may not say of a match: `describeOne(turn, match)` for a single match,
 * `describeMany(turn, matches, days)` for a day's.
 */
export async function answerOnMatches(turn, { topic, isKnown, describeOne, describeMany }) {
    const { say, question } = turn;
    const { matches, periodLabel } = namesOneMatch(question)
        ? { matches: [await oneMatch(turn)].filter(Boolean) }
        : await findPeriodMatches(turn);
    if (matches.length === 0) return noMatches(turn);

    const known = matches.filter(isKnown).slice(0, LISTED_MATCHES);
    if (known.length > 1) return describeMany(turn, known, say.scheduled(periodLabel));
    if (known.length === 1) return { ...(await describeOne(turn, known[0])), link: linkTo("match", known[0]) };
    return matches.length === 1
        ? missing(turn, topic, say.fixture(matches[0]), { link: linkTo("match", matches[0]) })
        : missing(turn, topic);
}

const degrees = (say, { weather }) => `${say.number(weather.tempC)} °C`;
const skyOf = ({ conditions }, { weather: { condition } }) =>
    Object.hasOwn(conditions, condition) ? conditions[condition] : condition;
const citeWeather = (say, match) => cite(`${say.fixture(match)}: ${say.labels.temperature}`, match.weather.tempC);

const WEATHER = {
    topic: "weather",
    isKnown: ({ weather }) => weather,
    describeOne({ say, today }, match) {
        const emphasis = `${skyOf(say, match)}, ${degrees(say, match)}`;
        return answer([say.weather(match, say.when(match, today), emphasis)], {
            emphasis,
            citations: [citeWeather(say, match)],
            cards: [
                tiles(say, [
                    [say.labels.temperature, degrees(say, match)],
                    [say.labels.sky, capitalised(skyOf(say, match))],
                ]),
            ],
            basis: say.labels.atKickoff,
        });
    },
    describeMany(turn, matches, days) {
        const { say } = turn;
        return answer([say.weathers(days)], {
            citations: matches.map((match) => citeWeather(say, match)),
            cards: [
                matchList(
                    turn,
                    matches,
                    matches.map((match) => ({ value: degrees(say, match), note: skyOf(say, match) })),
                ),
            ],
        });
    },
};

const citeChannels = (say, match) => cite(`${say.fixture(match)}: ${say.labels.channel}`, say.list(match.tv));

function channelsAnswer(turn, sentence, matches) {
    const { say } = turn;
    return answer([sentence], {
        emphasis: matches.length === 1 ? say.list(matches[0].tv) : null,
        citations: matches.map((match) => citeChannels(say, match)),
        cards: [
            matchList(
                turn,
                matches,
                matches.map(({ tv }) => ({ note: tv.join(", ") })),
            ),
        ],
    });
}

const TV = {
    topic: "tv",
    isKnown: ({ tv }) => tv.length > 0,
    describeOne: (turn, match) => channelsAnswer(turn, turn.say.tv(match, turn.say.when(match, turn.today)), [match]),
    describeMany: (turn, matches, days) => channelsAnswer(turn, turn.say.channels(days), matches),
};

export const answerWeather = (turn) => answerOnMatches(turn, WEATHER);
export const answerTv = (turn) => answerOnMatches(turn, TV);
