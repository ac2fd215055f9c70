import { SIDES, clockMinute, inRegularTime, momentOf } from "./timeline.js";

const CARD_TYPES = new Set(["yellow", "second_yellow", "red"]);
const PROOF_OF_PLAY = new Set(["goal", "own_goal", "shot_on", "shot_off", "save", "corner", "foul", "penalty_missed"]);
const MOST_CARDS_FOR_A_PLAYER = 2;
const KICK_OFF = { period: 1, minute: 0 };

/** Each player's spell on the pitch, by id: `from` and `until` are moments, or null where he never came or left. */
export function spellsOf({ lineups }, timeline) {
    const spells = new Map();

    function spellOf(id, side, listing = null) {
        if (!spells.has(id)) spells.set(id, { id, side, listing, from: null, until: null, replacedBy: null });
        return spells.get(id);
    }

    function seenPlaying(id, side) {
        const spell = spellOf(id, side);
        spell.from ??= KICK_OFF;
        return spell;
    }

    for (const side of SIDES) {
        for (const listing of lineups?.[side] ?? []) {
            spellOf(listing.id, side, listing).from = listing.starter === false ? null : KICK_OFF;
        }
    }
    for (const event of timeline.filter(inRegularTime)) {
        const { type, side, playerId, offId, assistId } = event;
        if (type === "substitution") {
            if (playerId) spellOf(playerId, side).from = event;
            if (offId) Object.assign(seenPlaying(offId, side), { until: event, replacedBy: playerId ?? null });
        }
        // With no line-up there is no telling a player from a coach, so a card is taken as a player's.
        const proves = PROOF_OF_PLAY.has(type) || (CARD_TYPES.has(type) && !lineups?.[side]?.length);
        if (playerId && proves) seenPlaying(playerId, side);
        if (assistId && type === "goal") seenPlaying(assistId, side);
        if ((type === "red" || type === "second_yellow") && spells.get(playerId)?.from) {
            spells.get(playerId).until ??= event;
        }
    }
    return spells;
}

function wasInTheGame(spell, event) {
    if (!spell?.from) return false;
    const moment = momentOf(event);
    return moment >= momentOf(spell.from) && (!spell.until || moment <= momentOf(spell.until));
}

/** The cards that count: shown in regular time to a player in the game, and at most two for each. */
export function countedCards(timeline, spells) {
    const cards = [];
    for (const event of timeline) {
        if (!CARD_TYPES.has(event.type) || !inRegularTime(event)) continue;
        const { id, type, side, period, minute, added = null, playerId = null } = event;
        const earlier = cards.filter((card) => card.playerId === playerId).length;
        if (playerId && (earlier >= MOST_CARDS_FOR_A_PLAYER || !wasInTheGame(spells.get(playerId), event))) continue;
        cards.push({ id, type, side, playerId, period, minute, added });
    }
    return cards;
}

/** `eventsByCount` maps each count to its events, or to null where it is unknown. `now` is the match's moment. */
export function playersOf(spells, eventsByCount, { now, substitutionsKnown }) {
    const counted = Object.entries(eventsByCount);
    const noCounts = Object.fromEntries(counted.map(([count, events]) => [count, events && 0]));
    const players = new Map();

    for (const { id, side, listing, from, until, replacedBy } of spells.values()) {
        const appeared = now.period > 0 && Boolean(from);
        players.set(id, {
            id,
            side,
            name: listing?.name ?? null,
            role: listing?.role ?? null,
            rating: listing?.rating ?? null,
            starter: listing ? listing.starter !== false : from === KICK_OFF,
            played: appeared || (substitutionsKnown ? false : null),
            minutes: appeared ? Math.max(1, clockMinute(until ?? now) - clockMinute(from)) : 0,
            left: Boolean(until),
            replacedBy,
            counts: { ...noCounts },
        });
    }
    for (const [count, events] of counted) {
        for (const { playerId } of events ?? []) if (playerId) players.get(playerId).counts[count] += 1;
    }
    return players;
}
