// What a match's facts say for one selection: `pair` is its count, and `waiting` is why it cannot be settled yet.
import { SIDES, SPANS } from "../match/timeline.js";

function teamReading({ counts, span, team, base }, facts, { final }) {
    const pair = facts.stats[counts][span];
    const spans = base === "ht_ft" ? ["1h", span] : [span];
    if (spans.some((each) => !facts.stats[counts][each])) return { waiting: "no_data" };
    const disputed = counts === "goals" && !final && spans.some((each) => facts.scoreLags[each]);
    return { pair: team ? [pair[SIDES.indexOf(team)], 0] : pair, disputed };
}

/** The player, and with `withSubstitute` all who took his place. */
function countedIds({ playerId, withSubstitute }, players) {
    const ids = new Set([playerId]);
    if (withSubstitute) ids.forEach((id) => ids.add(players.get(id)?.replacedBy ?? id));
    return [...ids];
}

function playerReading(market, selection, facts) {
    if (!selection.playerId) return { waiting: "player_unknown" };
    const player = facts.players.get(selection.playerId);
    if (player ? player.played === false : facts.squadsKnown) return { waiting: "not_playing" };

    const inSpan = facts.events[market.counts]?.filter(({ period }) => SPANS[market.span].includes(period));
    if (!inSpan) return { waiting: "no_data" };
    const events = market.firstOnly ? inSpan.slice(0, 1) : inSpan;
    const ids = countedIds(selection, facts.players);
    const pair = [events.filter(({ playerId }) => ids.includes(playerId)).length, 0];

    // A goal that is not listed, or names no scorer, could be his. It cannot undo those that he already has.
    const unnamed = events.some(({ playerId, side }) => !playerId && side === (player?.side ?? side));
    const hasEnough = market.base === "scorer" && pair[0] >= selection.line && !facts.scoreLags.match;
    const readsGoals = market.counts === "goals" || market.counts === "assists";
    const namesNobody = facts.events[market.counts].every(({ playerId }) => !playerId);
    if (unnamed && namesNobody && !readsGoals) return { waiting: "no_data" };
    const decided = market.firstOnly && events.length > 0;
    return {
        pair,
        decided,
        disputed: readsGoals && (facts.disputed || unnamed) && !hasEnough,
        canGrow: !decided && ids.some((id) => !facts.players.get(id)?.left),
    };
}

export function readingOf(market, selection, facts, options) {
    return market.player ? playerReading(market, selection, facts) : teamReading(market, facts, options);
}
