// A digest is what the statistics need of one finished match, packed into arrays. Each reader here mirrors a writer.
import { matchFacts } from "@novanta/rules/match/facts.js";
import { SIDES, inRegularTime, tally } from "@novanta/rules/match/timeline.js";
import { ratingOf } from "./rating.js";

const BAND_MINUTES = 15;
const BANDS_IN_A_HALF = 3;

/** The order of an appearance's `values`. */
export const PLAYER_VALUES = [
    "minutes",
    "rating",
    "shots",
    "shots_on_target",
    "goals",
    "assists",
    "fouls",
    "cards",
    "yellow_cards",
    "saves",
];

/** 0 to 5. Stoppage time belongs to the last band of its half. */
function bandOfGoal({ period, minute }) {
    const first = (period - 1) * BANDS_IN_A_HALF;
    return Math.min(Math.max(Math.ceil(minute / BAND_MINUTES) - 1, first), first + BANDS_IN_A_HALF - 1);
}

// A bare 0-0 does tell its halves and bands, but a source of bare scores would then have a sample of 0-0s alone.
const listsGoals = (facts) => facts.goals.length > 0 || Boolean(facts.events.goals);

/** For each side, one digit for the band of each goal. Null unless every goal has its minute. */
function goalBandsOf(facts) {
    const goals = facts.goals.filter(inRegularTime);
    const complete = String(tally(goals)) === String(facts.score.match) && goals.every(({ minute }) => minute != null);
    if (!listsGoals(facts) || !complete) return null;
    return SIDES.map((side) =>
        goals
            .filter((goal) => goal.side === side)
            .map(bandOfGoal)
            .join(""),
    );
}

function writeSides(snapshot, facts) {
    const { score, stats, events } = facts;
    const tellsHalves = snapshot.halfTimeScore || listsGoals(facts);
    const pairs = [
        score.match,
        tellsHalves ? score["1h"] : null,
        tellsHalves ? score["2h"] : null,
        stats.corners.match,
        stats.cards.match,
        events.yellows && tally(events.yellows),
        stats.shots.match,
        stats.shots_on_target.match,
        stats.fouls.match,
        stats.saves.match,
        goalBandsOf(facts),
    ];
    return SIDES.map((side, index) => pairs.map((pair) => pair?.[index] ?? null));
}

/** An unknown count is undefined, so that no sum can take it for zero. */
export function readSide(packed) {
    const at = (index) => packed[index] ?? undefined;
    return {
        goals: at(0),
        goals_1h: at(1),
        goals_2h: at(2),
        corners: at(3),
        cards: at(4),
        yellow_cards: at(5),
        shots: at(6),
        shots_on_target: at(7),
        fouls: at(8),
        saves: at(9),
        bands: at(10),
    };
}

function writeAppearance(player, facts) {
    const { id, side, role, starter, minutes, counts } = player;
    const values = { ...counts, yellow_cards: counts.yellows, minutes, rating: ratingOf(player, facts) };
    return [id, SIDES.indexOf(side), role, Number(starter), PLAYER_VALUES.map((key) => values[key])];
}

export function readAppearance([playerId, sideIndex, role, starter, values], match) {
    const teamId = sideIndex === 0 ? match.homeId : match.awayId;
    return { match, playerId, teamId, role, starter: Boolean(starter), values };
}

/** The row for a snapshot, or null unless it is a finished match with a 90-minute score. */
export function digestOf(snapshot) {
    const facts = snapshot.status === "ft" && matchFacts(snapshot);
    if (!facts || !facts.score.match) return null;
    // Without a line-up, only those who did something are seen, which would inflate every average.
    const players = [...facts.players.values()].filter(({ played, name }) => played && name);
    return {
        id: snapshot.id,
        leagueId: snapshot.league.id,
        season: snapshot.season,
        kickoffMs: Date.parse(snapshot.kickoff),
        homeId: snapshot.home.id,
        awayId: snapshot.away.id,
        referee: snapshot.referee ?? null,
        sides: writeSides(snapshot, facts),
        appearances: players.map((player) => writeAppearance(player, facts)),
        playerIds: players.map(({ id }) => id),
    };
}
