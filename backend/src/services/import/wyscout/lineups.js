import { momentOf } from "@novanta/rules/match/timeline.js";
import { momentAt, momentOfSecond } from "./events.js";
import { playerOf, wyscoutId } from "./names.js";

const SUBSTITUTES_ALLOWED = 3;
const CLOCK_DRIFT_MINUTES = 5;

/** A few unused substitutes are not in the list of players. */
export function lineupOf({ formation }, players) {
    const entries = (list, starter) =>
        list
            .filter(({ playerId }) => players.has(playerId))
            .map(({ playerId }) => ({ ...playerOf(players.get(playerId)), starter }));
    return [...entries(formation.lineup, true), ...entries(formation.bench, false)];
}

const momentOfMinute = (minute, { duration }) =>
    momentAt(1 + [45, ...(duration === "Regular" ? [] : [90, 105])].filter((end) => minute > end).length, minute);

/** Substitutes who are seen playing though no change names them. One stray event is not enough once all changes are made. */
function unrecordedEntries({ bench }, recorded, sightings) {
    const entered = recorded.map(({ playerIn }) => playerIn).filter(Boolean);
    const eventsNeeded = entered.length < SUBSTITUTES_ALLOWED ? 1 : 2;
    return bench
        .filter(({ playerId }) => !entered.includes(playerId) && sightings?.get(playerId)?.count >= eventsNeeded)
        .map(({ playerId }) => ({ playerIn: playerId, moment: momentOfSecond(sightings.get(playerId).first) }))
        .sort((one, other) => momentOf(one.moment) - momentOf(other.moment));
}

/** Line-ups and events keep separate clocks. A card must not fall outside a player's time on the pitch for that. */
function alignedWith(events, { playerId, offId }, moment) {
    const drift = (event) => momentOf(event) - momentOf(moment);
    const near = events.filter((event) => event.playerId && Math.abs(drift(event)) <= CLOCK_DRIFT_MINUTES);
    const { period, minute, added } =
        near.findLast((event) => event.playerId === offId && drift(event) > 0) ??
        near.find((event) => event.playerId === playerId && drift(event) < 0) ??
        moment;
    return { period, minute, added };
}

export function substitutionsOf({ side, formation }, { match, events, sightings }) {
    const recorded = Array.isArray(formation.substitutions) ? formation.substitutions : [];
    const unrecorded = unrecordedEntries(formation, recorded, sightings);
    const named = recorded.map(({ playerIn, playerOut, minute }) => ({
        playerIn: playerIn || unrecorded.shift()?.playerIn,
        playerOut,
        moment: momentOfMinute(minute, match),
    }));
    return [...named, ...unrecorded].map(({ playerIn, playerOut, moment }, index) => {
        const players = { playerId: wyscoutId(playerIn), offId: wyscoutId(playerOut) };
        return {
            id: `${side}${index + 1}`,
            type: "substitution",
            side,
            ...alignedWith(events, players, moment),
            ...players,
        };
    });
}
