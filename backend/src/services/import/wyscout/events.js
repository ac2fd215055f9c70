import { wyscoutId } from "./names.js";

const NUMBERS = ["matchId", "teamId", "playerId", "eventId", "eventSec"];

const KEEPER_EVENT = 9;
const CORNER = 30;
const PENALTY = 35;
const SHOTS = [100, 33, PENALTY];
const FOULS = [20, 21, 25, 27];
const TAG = { goal: 101, ownGoal: 102, assist: 301 };
const CARD_OF_TAG = { 1701: "red", 1702: "yellow", 1703: "second_yellow" };

const PERIODS = { "1H": 1, "2H": 2, E1: 3, E2: 4 };
const SHOOT_OUT = "P";
const PERIOD_ENDS = [0, 45, 90, 105, 120];
const SAME_MOVE_SECONDS = 20;

// The "accurate" tag is no test of a shot on target: saved penalties lack it.
const isGoalMouth = (tag) => tag >= 1201 && tag <= 1209;

/** Our event types for a Wyscout event, and two that only help to complete goals: "assist" and "conceded". */
function typesOf({ eventId, subEventId, tags: tagList }) {
    const tags = tagList.map(({ id }) => id);
    const types = [];
    if (eventId === KEEPER_EVENT) {
        if (tags.includes(TAG.goal)) types.push("conceded");
        else if (tags.some(isGoalMouth)) types.push("save");
    }
    if (subEventId === CORNER) types.push("corner");
    if (FOULS.includes(subEventId)) types.push("foul");
    if (tags.includes(TAG.assist)) types.push("assist");
    if (tags.includes(TAG.ownGoal)) types.push("own_goal");
    if (tags.includes(TAG.goal) && eventId !== KEEPER_EVENT) types.push("goal");
    else if (SHOTS.includes(subEventId)) types.push(tags.some(isGoalMouth) ? "shot_on" : "shot_off");
    if (subEventId === PENALTY && !tags.includes(TAG.goal)) types.push("penalty_missed");
    for (const tag of tags) if (CARD_OF_TAG[tag]) types.push(CARD_OF_TAG[tag]);
    return types;
}

/** Adds one of millions of raw events to `logs`, which keeps for each match only its incidents and who was seen. */
export function logEvent(logs, raw) {
    if (raw.matchPeriod === SHOOT_OUT) return;
    const period = PERIODS[raw.matchPeriod];
    const unreadable = period ? NUMBERS.find((field) => typeof raw[field] !== "number") : "matchPeriod";
    if (unreadable)
        throw new Error(`An event of match ${raw.matchId} has ${unreadable} ${JSON.stringify(raw[unreadable])}.`);
    if (!logs.has(raw.matchId)) logs.set(raw.matchId, { incidents: [], sightings: new Map() });
    const { incidents, sightings } = logs.get(raw.matchId);
    const { teamId, playerId, eventSec: second } = raw;

    if (!sightings.has(playerId)) sightings.set(playerId, { first: { period, second }, count: 0 });
    sightings.get(playerId).count++;
    for (const type of typesOf(raw)) {
        incidents.push({ type, teamId, playerId, period, second, fromSpot: raw.subEventId === PENALTY });
    }
}

/** A minute that runs past the end of its period becomes that end and `added`. */
export function momentAt(period, runningMinute) {
    const minute = Math.min(runningMinute, PERIOD_ENDS[period]);
    return { period, minute, added: runningMinute - minute || undefined };
}

export const momentOfSecond = ({ period, second }) =>
    momentAt(period, PERIOD_ENDS[period - 1] + Math.floor(second / 60) + 1);

const inSameMove = (one, other) =>
    one.period === other.period && Math.abs(one.second - other.second) <= SAME_MOVE_SECONDS;

/** Where a scoring shot is missing, the beaten keeper's event gives its time and the line-up its scorer. */
function missingGoals(incidents, { teamId, score, formation }) {
    const goals = incidents.filter((incident) => incident.type === (incident.teamId === teamId ? "goal" : "own_goal"));
    if (goals.length >= score) return [];
    const scorers = [...(formation?.lineup ?? []), ...(formation?.bench ?? [])].filter(
        (entry) => Number(entry.goals) > goals.filter(({ playerId }) => playerId === entry.playerId).length,
    );
    return incidents
        .filter((incident) => incident.type === "conceded" && incident.teamId !== teamId)
        .filter((conceded) => !goals.some((goal) => inSameMove(goal, conceded)))
        .slice(0, score - goals.length)
        .map((conceded) => ({
            ...conceded,
            type: "goal",
            teamId,
            playerId: scorers.length === 1 && scorers[0].playerId,
        }));
}

function assistOf(goal, incidents) {
    const leadsToGoal = (pass) => pass.teamId === goal.teamId && pass.second <= goal.second && inSameMove(pass, goal);
    return incidents.findLast((pass) => pass.type === "assist" && pass.playerId !== goal.playerId && leadsToGoal(pass));
}

/** A few players are tagged with a second yellow but play on, and the line-up has no red for them. */
function playsOn({ playerId }, { formation }) {
    return [formation?.lineup, formation?.bench]
        .flat()
        .some((entry) => entry?.playerId === playerId && entry.redCards === "0");
}

/** A match's events, substitutions aside. `sides` are the two values of its `teamsData`. */
export function eventsOf({ incidents }, sides) {
    return [...incidents, ...sides.flatMap((side) => missingGoals(incidents, side))]
        .filter(({ type }) => type !== "assist" && type !== "conceded")
        .sort((one, other) => one.period - other.period || one.second - other.second)
        .map((incident, index) => {
            const team = sides.find(({ teamId }) => teamId === incident.teamId);
            const type = incident.type === "second_yellow" && playsOn(incident, team) ? "yellow" : incident.type;
            const goal = type === "goal" && {
                assistId: wyscoutId(assistOf(incident, incidents)?.playerId),
                penalty: incident.fromSpot || undefined,
            };
            const playerId = wyscoutId(incident.playerId);
            return { id: `e${index + 1}`, type, side: team?.side, ...momentOfSecond(incident), playerId, ...goal };
        });
}
