import { evaluateSlip } from "@novanta/rules/slips/evaluate.js";
import { settleSlip } from "@novanta/rules/slips/returns.js";
import { matchesByIds } from "../../matches/matches.js";
import { fold } from "../../names/fold.js";
import { fixtureName } from "../cell-text.js";

/** An id counts only beside the name of its match: a file from another server may use the same ids for other things. */
function linked(selection, fixtures) {
    const { matchId, eventName, playerId, playerName } = selection;
    if (!matchId || fixtures.get(matchId) !== fold(eventName ?? "")) {
        return { ...selection, matchId: null, playerId: null, playerName: playerName ?? playerId };
    }
    return selection;
}

/**
 * Readings as they will be saved: on our matches where they name them, in `currency` where they name none, and with
 * the `corrections` that make their `settlement` pay what the file says.
 */
export async function prepareReadings(ctx, readings, currency) {
    const matchIds = new Set(readings.flatMap(({ slip }) => slip.selections.flatMap(({ matchId }) => matchId ?? [])));
    const matches = await matchesByIds(ctx, [...matchIds]);
    const fixtures = new Map(matches.map((match) => [match.id, fold(fixtureName(match))]));
    const notAfterNow = (instant) => instant && new Date(Math.min(instant, ctx.clock.now()));

    return readings.map(({ slip: read, paid, cashedOut, createdAt, settledAt, clientKey }) => {
        const selections = read.selections.map((selection) => linked(selection, fixtures));
        const slip = { ...read, selections, currency: read.currency ?? currency };
        const corrections = {
            cashOut: cashedOut ? paid : null,
            manualReturn: cashedOut || paid === settleSlip(slip).returnAmount ? null : paid,
        };
        const origin = {
            source: "import",
            clientKey,
            createdAt: notAfterNow(createdAt),
            settledAt: notAfterNow(settledAt),
        };
        return { slip, corrections, origin, settlement: evaluateSlip({ ...slip, ...corrections }) };
    });
}
