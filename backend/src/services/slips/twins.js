import { fold } from "../names/fold.js";
import { holdsMatch } from "./read.js";
import { findSlipRecords } from "./records.js";

const COMPARED_FIELDS = ["matchId", "market", "pick", "line", "playerId", "odds", "groupOdds"];
const MOST_CANDIDATES = 100;

const agrees = (read, saved) => read == null || read === saved;

const isSameEvent = (row, { matchId, eventName }) =>
    row.matchId ? row.matchId === matchId : Boolean(row.home && eventName) && fold(eventName).includes(fold(row.home));

/** Nothing that was read may differ, and most rows must be known by their match and pick, not only by their gaps. */
function isTwin(draft, slip) {
    const unpaired = new Set(slip.selections);
    const fieldsRead = (row) => COMPARED_FIELDS.filter((field) => row[field] != null).length;
    let recognised = 0;
    for (const row of draft.selections.toSorted((first, second) => fieldsRead(second) - fieldsRead(first))) {
        const twin = [...unpaired].find((saved) => COMPARED_FIELDS.every((field) => agrees(row[field], saved[field])));
        if (!unpaired.delete(twin)) return false;
        if (row.pick && isSameEvent(row, twin)) recognised += 1;
    }
    return (
        recognised > draft.selections.length / 2 &&
        ["type", "stake"].every((field) => agrees(draft[field], slip[field]))
    );
}

/** The id of the owner's saved slip that a scanned draft repeats, or null. */
export async function savedTwinOf(ctx, ownerId, draft) {
    const matchId = draft.selections.find((row) => row.matchId)?.matchId;
    const candidates = await findSlipRecords(ctx, (query) =>
        query
            .where("ownerId", "=", ownerId)
            .where((eb) => eb(eb.fn("cardinality", ["outcomeIds"]), "=", draft.selections.length))
            .$if(Boolean(matchId), (narrowed) => narrowed.where(holdsMatch(ownerId, matchId)))
            .orderBy("number", "desc")
            .limit(MOST_CANDIDATES),
    );
    return candidates.find((slip) => isTwin(draft, slip))?.id ?? null;
}
