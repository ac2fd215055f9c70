import { parseAmount, sumAmounts } from "@novanta/rules/money/amounts.js";
import { parseOdds } from "@novanta/rules/money/odds.js";
import { slipInput } from "@novanta/rules/slips/input.js";
import { slipProblems } from "@novanta/rules/slips/problems.js";
import { potentialReturn, totalOddsOf } from "@novanta/rules/slips/returns.js";
import { sizesAtUnitStake } from "@novanta/rules/slips/systems.js";
import { chosenSizes, stakeFieldOf } from "./draft";
import { flaggedRows, selectionsOf } from "./rows";

const BONUS_FIELDS = { amount: "bonusAmount", percent: "bonusPercent" };

function stakesOf(draft, selections) {
    const ks = chosenSizes(draft);
    const field = stakeFieldOf(draft);
    if (field === "stake") return { stake: parseAmount(draft.stake), systemK: ks[0] };

    const typed = ks.map((k) => parseAmount(field === "unitStake" ? draft.unitStake : (draft.sizeStakes[k] ?? "")));
    const systemSizes =
        field === "unitStake"
            ? sizesAtUnitStake(selections, ks, typed[0] ?? 0)
            : ks.map((k, index) => ({ k, stake: typed[index] ?? 0 }));
    return { systemSizes, stake: typed.includes(null) ? null : sumAmounts(systemSizes.map(({ stake }) => stake)) };
}

/**
 * What a draft amounts to: how many rows are `flagged`, the `faults` of the whole, its `stake`, `totalOdds` and
 * `potentialReturn` as far as they are known, and once nothing is wrong the `slip` to save.
 */
export function reviewOf(draft) {
    const { type, rows, currency, freeBet } = draft;
    const selections = selectionsOf(rows);
    const { stake, ...sizes } = stakesOf(draft, selections);
    const bonus = type === "multiple" && { [BONUS_FIELDS[draft.bonusKind]]: draft.bonus.trim() };
    const totalOdds = parseOdds(draft.totalOdds);
    const input = { type, selections, currency, freeBet, totalOdds, stake, ...sizes, ...bonus };
    const { data, error } = slipInput.safeParse(input);

    const slip = data && { ...data, stake };
    const flagged = flaggedRows(rows, type).length;
    const faults = slip ? slipProblems(slip).faults : [];
    const isPriced = slip && flagged === 0 && faults.every((fault) => fault === "stake_missing");
    const isWhole = isPriced && faults.length === 0;
    return {
        flagged,
        faults,
        hasBadBonus: Boolean(error?.issues.some(({ path }) => path[0] === BONUS_FIELDS[draft.bonusKind])),
        stake,
        totalOdds: isPriced ? totalOddsOf(slip) : null,
        potentialReturn: isWhole ? potentialReturn(slip) : null,
        slip: isWhole ? { ...slip, clientKey: draft.clientKey, source: draft.reading ? "scan" : "manual" } : null,
    };
}
