import { parseMarket } from "./codes.js";
import { totalOf } from "./picks.js";
import { isBeyondChange, isThreshold, needOf } from "./prospects.js";
import { readingOf } from "./readings.js";

/** A quarter line can end half won or half lost. These are the states that each result shows as. */
export const STATE_OF_RESULT = { won: "won", half_won: "won", void: "void", half_lost: "void", lost: "lost" };

const verdict = (fields) => ({ state: "pending", result: null, liveValue: null, need: null, waiting: null, ...fields });

export const settledAs = (result, liveValue = null) => verdict({ state: STATE_OF_RESULT[result], result, liveValue });

export const waitingFor = (waiting, liveValue = null) => verdict({ waiting, liveValue });

/** A quarter line is two half stakes, on the lines either side of it. */
function stakesOf(selection) {
    if (Number.isInteger((selection.line ?? 0) * 2)) return [selection];
    return [-0.25, 0.25].map((shift) => ({ ...selection, line: selection.line + shift }));
}

function joinStakes([first, second = first]) {
    if (first === second) return first;
    if (!first || !second) return null;
    return first === "won" || second === "won" ? "half_won" : "half_lost";
}

const awaitsBreak = (market, facts) => market.base === "ht_ft" && !facts.ended["1h"];

function inPlay(market, selection, facts, { pair, canGrow = true }) {
    // Until the break, half-time/full-time is a bet on the first half.
    const aim = awaitsBreak(market, facts) ? { pick: selection.pick[0] } : selection;
    const { settle } = aim === selection ? market : parseMarket("result_1h");
    const settleOn = (count) => settle(aim, count, facts.score["1h"]);
    const need = needOf(market, selection, settleOn, pair);
    return {
        state: settleOn(pair) === "won" ? "live_winning" : "live_losing",
        need: need.kind === "more" && !canGrow ? { kind: "out_of_reach" } : need,
    };
}

/**
 * Judges a complete selection on a match's facts: `{ state, result, liveValue, need, waiting }`.
 * `result` stays null until it is settled.
 *
 * `expired`: the match was called off and its time has run out, so what play had not decided is void.
 * `final`: no more corrections are awaited, so the score stands even where the events disagree.
 */
export function judge(selection, facts, { expired = false, final = false } = {}) {
    const market = parseMarket(selection.market);
    if (expired && (!facts.begun[market.span] || awaitsBreak(market, facts))) return settledAs("void");
    if (!market.settle) return waitingFor("owner");
    const halted = facts.status === "postponed" || facts.status === "abandoned" ? facts.status : null;
    if (!facts.begun[market.span]) return waitingFor(halted);

    const reading = readingOf(market, selection, facts, { final: final || expired });
    const { pair, waiting, disputed } = reading;
    const ended = facts.ended[market.span];
    if (waiting === "not_playing" && (expired || facts.ended.match)) return settledAs("void");
    if (waiting) return expired && !ended && !facts.score.match ? settledAs("void") : waitingFor(waiting);

    function resultOf(stake) {
        const settleOn = (count) => market.settle(stake, count, facts.score["1h"]);
        if (ended || ((market.early || expired) && isBeyondChange(market, settleOn, pair))) return settleOn(pair);
        if (!expired) return null;
        return reading.decided ? settleOn(pair) : "void";
    }

    const liveValue = isThreshold(market) || market.byTeam ? totalOf(pair) : null;
    const result = joinStakes(stakesOf(selection).map(resultOf));
    if (result && disputed) return waitingFor(final || expired ? "no_data" : "disputed", liveValue);
    if (result) return settledAs(result, liveValue);
    if (halted) return waitingFor(halted, liveValue);
    return verdict({ liveValue, ...inPlay(market, selection, facts, reading) });
}
