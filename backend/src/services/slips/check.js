import { faultLabel, slipProblems } from "@novanta/rules/slips/problems.js";
import { Refusal } from "../../refusal.js";
import { resolveMatchIds } from "../matches/matches.js";

function refuseRows(reason, rows, complaint) {
    if (rows.length === 0) return;
    const message = rows.map((row) => `Selection ${row.index + 1} ${complaint(row)}.`).join(" ");
    throw new Refusal(400, reason, message, { rows });
}

/** A parsed `slipInput` under our own match ids, or a refusal that names the rows to complete. */
export async function checkedSlip(ctx, input) {
    const ourIds = await resolveMatchIds(
        ctx,
        input.selections.flatMap(({ matchId }) => matchId ?? []),
    );
    const unknown = input.selections.flatMap(({ matchId }, index) =>
        matchId && !ourIds.has(matchId) ? { index, missing: ["matchId"] } : [],
    );
    refuseRows("unknown_match", unknown, () => "names a match that we do not know");

    const selections = input.selections.map((each) => ({ ...each, matchId: ourIds.get(each.matchId) ?? null }));
    const slip = { ...input, selections };
    const { rows, faults } = slipProblems(slip);
    refuseRows("incomplete_selection", rows, ({ missing }) => `needs a valid ${missing.join(", ")}`);
    if (faults.length > 0) {
        throw new Refusal(400, "invalid_slip", faults.map((fault) => faultLabel(fault, "en")).join(" "), { faults });
    }
    return slip;
}
