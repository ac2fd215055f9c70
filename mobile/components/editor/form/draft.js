// A draft is a whole slip while it is being edited. It is plain JSON, so that it can be kept on the phone.
import { toCents } from "@novanta/rules/money/amounts.js";
import { legsOf } from "@novanta/rules/slips/legs.js";
import { NAMED_COVERS, possibleSizes } from "@novanta/rules/slips/systems.js";
import { nextKey, numberText, oddsText, rowOf, rowsOf, selectionsOf } from "./rows";

const amountText = (amount, language) => numberText(amount?.toFixed(2), language);

/** The stake that every combination of these sizes has, or null where they differ. */
function unitStakeOf(sizes, selections) {
    const counts = new Map(possibleSizes(selections).map(({ k, combinations }) => [k, combinations]));
    const [cents, ...others] = sizes.map(({ k, stake }) => toCents(stake) / counts.get(k));
    return Number.isInteger(cents) && others.every((each) => each === cents) ? cents / 100 : null;
}

function systemOf({ systemK, systemSizes, selections }, language) {
    if (!(systemSizes?.length > 1)) return { sizes: systemK ? [systemK] : [], unitStake: "", sizeStakes: null };
    const unit = unitStakeOf(systemSizes, selections);
    const stakes = systemSizes.map(({ k, stake }) => [k, amountText(stake, language)]);
    return {
        sizes: systemSizes.map(({ k }) => k),
        unitStake: amountText(unit, language),
        sizeStakes: unit === null ? Object.fromEntries(stakes) : null,
    };
}

/** The draft of a saved slip or of a scan, or from `{}` an empty one. Saves under one `clientKey` make one slip. */
export function draftOf(slip, { language, clientKey }) {
    const {
        type = "single",
        selections = [],
        bonusAmount,
        bonusPercent,
        printed,
        offers,
        warnings,
        savedSlipId,
    } = slip;
    return {
        clientKey,
        type,
        rows: rowsOf(selections, language),
        stake: amountText(slip.stake, language),
        currency: slip.currency ?? null,
        totalOdds: type === "builder" ? oddsText(slip.totalOdds, language) : "",
        ...systemOf(slip, language),
        bonusKind: bonusAmount ? "amount" : "percent",
        bonus: bonusAmount ? amountText(bonusAmount, language) : numberText(bonusPercent, language),
        freeBet: Boolean(slip.freeBet),
        reading: printed ? { printed, offers, warnings, savedSlipId } : null,
    };
}

/** A single becomes a multiple as it grows, and a multiple a single again. */
export function withRows(draft, rows) {
    const outgrown = draft.type === "single" && legsOf({ selections: rows }).length > 1;
    const shrunk = draft.type === "multiple" && rows.length === 1 && draft.rows.length > 1;
    return { ...draft, rows, ...(outgrown && { type: "multiple" }), ...(shrunk && { type: "single" }) };
}

const betKey = ({ match, market, pick, line, playerId }) => String([match?.id, market, pick, line, playerId]);

/** The draft with one more selection, unless it has that bet already. */
export function withSelection(draft, selection, language) {
    const row = rowOf(selection, nextKey(draft.rows), language);
    return draft.rows.map(betKey).includes(betKey(row)) ? draft : withRows(draft, [...draft.rows, row]);
}

/** A bet builder that has only its one price keeps it as a leg of a larger slip. */
function asLegs({ type, rows, totalOdds }) {
    const isOneLeg = type === "builder" && totalOdds && rows.length > 1 && rows.every(({ odds }) => !odds);
    return isOneLeg ? rows.map((row) => ({ ...row, group: type, groupOdds: totalOdds })) : rows;
}

/** A new system starts by allowing one wrong leg. */
export function withType(draft, type) {
    const next = { ...draft, type, rows: type === "builder" ? draft.rows : asLegs(draft) };
    const legs = sizesOf(next).length;
    const needsSize = type === "system" && draft.type !== type && chosenSizes(next).length === 0 && legs > 1;
    return needsSize ? { ...next, sizes: [legs - 1] } : next;
}

/** The sizes that a system on these rows can have: `[{ k, combinations, chosen }]`. */
export const sizesOf = ({ rows, sizes }) =>
    possibleSizes(selectionsOf(rows)).map((size) => ({ ...size, chosen: sizes.includes(size.k) }));

export const chosenSizes = (draft) => sizesOf(draft).flatMap(({ k, chosen }) => (chosen ? k : []));

/** Returns "k/n", where n is the number of legs that are not bankers. */
export const formatSystemSize = (draft, k) => `${k}/${sizesOf(draft)[0].combinations}`;

/** The named covers that fit the rows. Each needs its legs on different matches. */
export function coversOf(draft) {
    const sizes = sizesOf(draft);
    return Object.values(NAMED_COVERS).filter(({ legs }) => legs === sizes.length && legs === sizes[0].combinations);
}

/** The field that holds the stake: `stake` for the whole slip, `unitStake` a combination, or `sizeStakes` a size. */
export function stakeFieldOf(draft) {
    if (draft.type !== "system" || chosenSizes(draft).length < 2) return "stake";
    return draft.sizeStakes ? "sizeStakes" : "unitStake";
}

/** The changes that take a value which the scan offered for a field of the slip. */
export const OFFER_CHANGES = {
    stake: (stake, language) => ({ stake: amountText(stake, language) }),
    systemK: (k) => ({ sizes: [k] }),
    totalOdds: (odds, language) => ({ totalOdds: oddsText(odds, language) }),
    bonusAmount: (amount, language) => ({ bonusKind: "amount", bonus: amountText(amount, language) }),
    bonusPercent: (percent, language) => ({ bonusKind: "percent", bonus: numberText(percent, language) }),
};
