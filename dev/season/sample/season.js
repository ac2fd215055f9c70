import { DAY_MS, addDays, romeDay, romeDayStart } from "@novanta/rules/days.js";
import { seasonOf } from "@novanta/rules/match/snapshot.js";
import { seededRandom } from "../../random.js";
import { createLeagues } from "./leagues.js";
import { playMatch } from "./play.js";
import { CHANNELS } from "./world.js";

const YEAR_MS = 365.25 * DAY_MS;
const SLOT_MS = 30 * 60_000;
const DAYS_BEHIND = 12;
const DAYS_AHEAD = 7;

/** Round robin by the circle method. The second meeting of two clubs is at the other's ground. */
function pairingsOf(clubs, round) {
    const [pivot, ...others] = clubs;
    const at = (step) => others[(round + step + others.length) % others.length];
    const isReturn = Math.floor(round / others.length) % 2 === 1;
    return Array.from({ length: clubs.length / 2 }, (_, step) => {
        const pair = step === 0 ? [pivot, at(0)] : [at(step), at(-step)];
        const swapped = (step === 0 ? round % others.length : step) % 2 === 1;
        return swapped === isReturn ? pair : pair.toReversed();
    });
}

function weatherOf({ meanTempC }, kickoff, random) {
    const summer = -Math.cos((2 * Math.PI * (kickoff - 20 * DAY_MS)) / YEAR_MS);
    const tempC = Math.round(meanTempC + 8 * summer + random.between(-4, 4));
    const wet = tempC <= 1 ? "snow" : "rain";
    return {
        tempC,
        condition: random.pick([
            "clear",
            "clear",
            "clear",
            "cloudy",
            "cloudy",
            wet,
            wet,
            "wind",
            tempC < 10 ? "fog" : "storm",
        ]),
    };
}

/** A league plays a round every day, two matches at a time, taking turns with the others around the clock. */
function roundOf(leagues, league, day, season) {
    const random = seededRandom(`${league.id} ${day}`);
    const referees = random.shuffle(league.referees);
    const label = ({ id, name }) => ({ id, name });
    return random.shuffle(pairingsOf(league.clubs, Date.parse(day) / DAY_MS)).map(([home, away], index) => {
        const slot = 2 * (Math.floor(index / 2) * leagues.length + leagues.indexOf(league)) + (index % 2);
        const startsAt = romeDayStart(day).getTime() + slot * SLOT_MS;
        const id = `${day}-${home.id}-${away.id}`;
        const billing = {
            id,
            season,
            league: { ...label(league), country: league.country },
            home: label(home),
            away: label(away),
            stadium: home.stadium,
            referee: label(referees[index]),
            weather: weatherOf(league, startsAt, random),
            tv: random.shuffle(CHANNELS).slice(0, random.pick([1, 1, 2])),
        };
        return { startsAt, billing, play: () => playMatch({ id, home, away, referee: referees[index] }) };
    });
}

/** Invented football without end. */
export function sampleSeason() {
    const leagues = createLeagues();
    let rounds = new Map();

    /** Seasons turn a year after the first run, not in July, so that a new copy always has its full history. */
    function fixturesOn(day, origin) {
        const years = Math.max(0, Math.floor((Date.parse(day) - origin) / YEAR_MS));
        return leagues.flatMap((league) => roundOf(leagues, league, day, seasonOf(origin + years * YEAR_MS)));
    }

    return {
        source: "sample",
        openingTime: (now) => now,

        fixtures({ time, origin, unfinishedIds }) {
            const first = addDays(romeDay(time), -DAYS_BEHIND);
            const around = Array.from({ length: DAYS_BEHIND + 1 + DAYS_AHEAD }, (_, index) => addDays(first, index));
            const days = new Set([...unfinishedIds.map((id) => id.slice(0, 10)), ...around].sort());
            rounds = new Map([...days].map((day) => [day, rounds.get(day) ?? fixturesOn(day, origin)]));
            return [...rounds.values()].flat();
        },
    };
}
