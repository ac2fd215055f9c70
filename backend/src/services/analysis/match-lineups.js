import { SIDES } from "@novanta/rules/match/timeline.js";
import { ratingOf } from "../stats/rating.js";
import { bookedOf } from "./match-story.js";

const STANDOUTS = 3;

// A rating says little until a player has had some time on the pitch.
const MINUTES_TO_BE_JUDGED = 15;

const momentOf = (incident) => (incident ? { minute: incident.minute, added: incident.added } : null);

function lineupRow(player, facts, incidents) {
    const { id, side, name, role, starter, played, minutes } = player;
    const own = incidents.filter((incident) => incident.player?.id === id);
    const ofType = (type) => own.filter((incident) => incident.type === type);
    return {
        id,
        side,
        name,
        role,
        starter,
        minutes: played ? minutes : null,
        rating: ratingOf(player, facts),
        goals: ofType("goal").length,
        ownGoals: ofType("own_goal").length,
        assists: incidents.filter(({ assist }) => assist?.id === id).length,
        card: bookedOf(own).at(-1)?.type ?? null,
        cameOn: momentOf(ofType("substitution")[0]),
        wentOff: momentOf(incidents.find(({ off }) => off?.id === id)),
    };
}

/** Each side's starters and bench, with what each player did. Null until a line-up is known. */
export function lineupsOf({ lineups }, facts, incidents) {
    if (!SIDES.some((side) => lineups?.[side]?.length)) return null;
    const rows = [...facts.players.values()]
        .filter(({ name }) => name)
        .map((player) => lineupRow(player, facts, incidents));
    const squadOf = (side) => ({
        starters: rows.filter((row) => row.side === side && row.starter),
        bench: rows.filter((row) => row.side === side && !row.starter),
    });
    return { home: squadOf("home"), away: squadOf("away") };
}

/** The highest and lowest ratings. Nobody stands out from the middle rating, so a match of equal marks has neither. */
export function standoutsOf(lineups) {
    const rated = Object.values(lineups ?? {})
        .flatMap(({ starters, bench }) => [...starters, ...bench])
        .filter(({ rating }) => rating !== null)
        .sort((first, second) => second.rating - first.rating);
    const middle = (rated[(rated.length - 1) >> 1]?.rating + rated[rated.length >> 1]?.rating) / 2;
    const poor = rated.filter(({ rating, minutes }) => rating < middle && minutes >= MINUTES_TO_BE_JUDGED);
    return {
        bestPlayers: rated.filter(({ rating }) => rating > middle).slice(0, STANDOUTS),
        worstPlayers: poor.reverse().slice(0, STANDOUTS),
    };
}
