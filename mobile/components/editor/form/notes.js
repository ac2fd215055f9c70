// What a scan has to say of the slip as a whole, for as long as it still holds.
import { bonusInPrintedOdds } from "@novanta/rules/slips/returns.js";
import { chosenSizes, sizesOf, stakeFieldOf } from "./draft";

/** Slips cut or round their total, and multiply fractional prices as two decimals. */
const isNear = (printed, total) => Math.abs(printed - total) <= 0.01 + 0.005 * total;

/** Whether the rows, as they now stand, contradict the printed total odds. */
export function differsFromPrint({ type, bonus, reading }, { totalOdds }) {
    const printed = reading?.printed.totalOdds;
    const isComparable = type === "single" || (type === "multiple" && !bonus);
    return Boolean(isComparable && printed && totalOdds) && !isNear(printed, totalOdds);
}

function bonusOffers(draft, review) {
    const { offers, printed } = draft.reading;
    const { bonusAmount, bonusPercent } = offers;
    if (bonusAmount || bonusPercent) return { bonusAmount, bonusPercent };
    const isUnexplained = review.slip && differsFromPrint(draft, review);
    return { bonusAmount: isUnexplained && bonusInPrintedOdds(review.slip, printed.totalOdds) };
}

const canOfferSize = (draft, systemK) =>
    draft.type === "system" && chosenSizes(draft).length === 0 && sizesOf(draft).some(({ k }) => k === systemK);

/** `[[field, value]]`: likely values for the fields of the slip that are still empty. */
export function openOffers(draft, review) {
    if (!draft.reading) return [];
    const { stake, systemK, totalOdds } = draft.reading.offers;
    const offers = {
        ...(stakeFieldOf(draft) === "stake" && !draft.stake && { stake }),
        ...(canOfferSize(draft, systemK) && { systemK }),
        ...(draft.type === "builder" && !draft.totalOdds && { totalOdds }),
        ...(draft.type === "multiple" && !draft.bonus && bonusOffers(draft, review)),
    };
    return Object.entries(offers).filter(([, value]) => value);
}

/** A warning about the total gives way to the comparison itself, once that can be made. */
export function openWarnings({ reading }, { totalOdds }) {
    const isCompared = reading?.printed.totalOdds && totalOdds;
    return reading?.warnings.filter((warning) => warning === "several_slips" || !isCompared) ?? [];
}
