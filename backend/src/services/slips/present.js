import { settledAs } from "@novanta/rules/markets/judge.js";
import { profitOf, withCorrections } from "@novanta/rules/slips/evaluate.js";
import { bonusLapsed, potentialReturn } from "@novanta/rules/slips/returns.js";
import { decidingFlags } from "@novanta/rules/slips/status.js";
import { systemShape } from "@novanta/rules/slips/systems.js";
import { matchesByIds } from "../matches/matches.js";
import { playersById } from "../settlement/players.js";

function presentSelection(selection, deciding, { matches, players }) {
    const { state, result, manualResult, liveValue } = selection;
    const match = matches.get(selection.matchId) ?? null;
    // V8 is five times slower at adding fields to a spread copy.
    return Object.assign({}, selection, manualResult && settledAs(manualResult, liveValue), {
        computed: { state, result },
        deciding,
        match,
        leagueId: match?.leagueId ?? null,
        player: players.get(selection.playerId) ?? null,
    });
}

function presentSlip(record, lookups) {
    const { status, cashOut, manualReturn, manualBonus } = record;
    const corrected = withCorrections(record);
    const deciding = status === "open" ? decidingFlags(corrected) : [];
    const earnsBonus = status === "open" || status === "won";
    return {
        ...record,
        ...systemShape(record),
        published: record.publishedAt !== null,
        potentialReturn: status === "open" ? potentialReturn(corrected) : null,
        profit: profitOf(record),
        bonusPrompt: earnsBonus && bonusLapsed(corrected) && (cashOut ?? manualReturn ?? manualBonus) === null,
        selections: record.selections.map((each, index) => presentSelection(each, deciding[index] ?? false, lookups)),
    };
}

/** Slips as their owners see them, with matches, players and all that is worked out on reading. */
export async function presentSlips(ctx, records) {
    const selections = records.flatMap((record) => record.selections);
    const idsOf = (field) => [...new Set(selections.flatMap((selection) => selection[field] ?? []))];
    const [matches, players] = await Promise.all([
        matchesByIds(ctx, idsOf("matchId")),
        playersById(ctx, idsOf("playerId")),
    ]);
    const lookups = { matches: new Map(matches.map((match) => [match.id, match])), players };
    return records.map((record) => presentSlip(record, lookups));
}
