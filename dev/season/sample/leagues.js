import { fold } from "@novanta/backend/services/names/fold.js";
import { seededRandom } from "../../random.js";
import { LEAGUES } from "./world.js";

const SQUAD = { GK: 2, DF: 6, MF: 6, FW: 4 };
const REFEREES_IN_A_LEAGUE = 7;

/** How much of a team's shooting, creating and fouling falls to a player of each role. */
const HABITS = {
    GK: { shoots: 0, creates: 0, fouls: 0.04 },
    DF: { shoots: 0.45, creates: 0.5, fouls: 1.1 },
    MF: { shoots: 1.15, creates: 1.4, fouls: 1.25 },
    FW: { shoots: 2.8, creates: 1.1, fouls: 0.9 },
};

const idOf = (name) => fold(name).replaceAll(" ", "-");

/** Gives each name of a land once. Surnames are dealt in turn, so no squad holds one twice. */
function* peopleOf({ country, firstNames, surnames }) {
    const random = seededRandom(country);
    const families = surnames.map((surname) => ({ surname, names: random.shuffle(firstNames) }));
    for (const round of firstNames.keys()) {
        for (const { surname, names } of families) {
            const name = `${names[round]} ${surname}`;
            yield { id: idOf(name), name };
        }
    }
}

function createClub(name, stadium, people) {
    const random = seededRandom(name);
    const quality = random.between(-1, 1);
    const roles = Object.entries(SQUAD).flatMap(([role, count]) => Array(count).fill(role));
    const squad = roles.toReversed().map((role) => {
        const habits = Object.entries(HABITS[role]).map(([habit, share]) => [habit, share * random.between(0.5, 1.6)]);
        return { ...people.next().value, role, standing: random.between(0, 1), ...Object.fromEntries(habits) };
    });
    return {
        id: idOf(name),
        name,
        stadium,
        squad: squad.toReversed(),
        attack: 1 + 0.2 * quality + random.between(-0.12, 0.12),
        leakiness: 1 - 0.16 * quality + random.between(-0.12, 0.12),
        width: random.between(0.78, 1.22),
        aggression: random.between(0.78, 1.25),
    };
}

/** The sample leagues, with clubs, players and referees who differ in how they play. Always the same. */
export function createLeagues() {
    const people = new Map(LEAGUES.map(({ land }) => [land, peopleOf(land)]));
    return LEAGUES.map(({ name, land, clubs }) => {
        const random = seededRandom(name);
        return {
            id: idOf(name),
            name,
            country: land.country,
            meanTempC: land.meanTempC,
            clubs: clubs.map((club, index) => createClub(club, land.stadium(land.grounds[index]), people.get(land))),
            referees: Array.from({ length: REFEREES_IN_A_LEAGUE }, () => ({
                ...people.get(land).next().value,
                strictness: random.between(0.7, 1.35),
            })),
        };
    });
}
