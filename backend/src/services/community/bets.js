// A bet is the public part of a slip: picks, odds and shape, with no money and none of its owner's corrections.
// Each selection points to an outcome, which the settlement engine judges for all who share it.
import { isDeepStrictEqual } from "node:util";
import { isUnderWay } from "@novanta/rules/community.js";
import { waitingFor } from "@novanta/rules/markets/judge.js";
import { structureOf } from "@novanta/rules/slips/legs.js";
import { totalOddsOf } from "@novanta/rules/slips/returns.js";
import { statusOf } from "@novanta/rules/slips/status.js";
import { sql } from "kysely";
import { presentSlips } from "../slips/present.js";
import { BET_FIELDS } from "../slips/save.js";

const PUBLIC_FIELDS = [...BET_FIELDS, "odds", "banker", "groupOdds"];

export function betOf({ type, systemK, systemSizes, totalOdds, selections, outcomeIds = [] }) {
    // A builder's name is its owner's text, so a number takes its place.
    const numberOf = (group) => group && String(selections.findIndex((each) => each.group === group) + 1);
    const bet = {
        type,
        stake: 0,
        systemK,
        systemSizes: systemSizes && systemSizes.map(({ k }) => ({ k, stake: 0 })),
        totalOdds,
        selections: selections.map((selection, position) => ({
            ...Object.fromEntries(PUBLIC_FIELDS.map((field) => [field, selection[field]])),
            group: numberOf(selection.group),
            outcomeId: outcomeIds[position] ?? null,
        })),
    };
    return { ...bet, totalOdds: totalOddsOf(bet) };
}

/** The verdicts on the bets' selections, by the id of their outcome. */
export async function verdictsOn({ db }, bets) {
    const ids = new Set(bets.flatMap(({ selections }) => selections.map(({ outcomeId }) => outcomeId)));
    const { rows } = await sql`select id, verdict from outcomes where id = any(${[...ids]})`.execute(db);
    return new Map(rows.map(({ id, verdict }) => [id, verdict]));
}

/** The bets with each selection's verdict, and the status that those give. */
async function withVerdicts(ctx, bets) {
    const verdicts = await verdictsOn(ctx, bets);
    const judged = (selection) => ({ ...selection, ...(verdicts.get(selection.outcomeId) ?? waitingFor(null)) });
    return bets.map((bet) => {
        const selections = bet.selections.map(judged);
        return { ...bet, selections, status: statusOf(structureOf({ ...bet, selections })) };
    });
}

/** A player who was saved by name is the same pick once the line-ups have given him an id. */
export async function isSameBet(ctx, ...bets) {
    const pickOf = ({ outcomeId, playerName, ...rest }) => ({ ...rest, playerId: rest.playerId ?? playerName });
    const judged = await withVerdicts(ctx, bets);
    return isDeepStrictEqual(...judged.map((bet) => ({ ...bet, selections: bet.selections.map(pickOf) })));
}

/** The bets as they stand now, with their matches and players. */
export async function presentBets(ctx, bets) {
    // An abandoned match may be given a new date, but what it settled stays settled.
    const kickedOff = (bet) => isUnderWay(bet, ctx.clock.now()) || bet.selections.some(({ result }) => result !== null);
    const presented = await presentSlips(ctx, await withVerdicts(ctx, bets));
    return presented.map((bet) => ({ ...bet, kickedOff: kickedOff(bet) }));
}

export async function hasKickedOff(ctx, bet) {
    const [{ kickedOff }] = await presentBets(ctx, [bet]);
    return kickedOff;
}
