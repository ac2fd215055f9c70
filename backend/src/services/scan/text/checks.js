// Holds the legs against the printed totals. A total may flag a value or offer one; it never fills one in.
import { sumAmounts } from "@novanta/rules/money/amounts.js";
import { isOdds } from "@novanta/rules/money/odds.js";
import { CENT, isLikelyLeg, isRead, multiplyPrices, toHundredths } from "./arithmetic.js";
import { blankLeg } from "./legs/holes.js";
import {
    BONUS_PER_LEG,
    MIN_NET_RATIO,
    flagMisreadPrices,
    flagPrices,
    hasOtherExplanation,
    hasUnprintedBonus,
    repriced,
} from "./mismatches.js";

const MAX_ROUNDING_ERROR = 0.06;
const MAX_LEG_COUNT = 30;
const FLOAT_DUST = 1e-9;
/** American prices are themselves rounded, and a fractional one is often multiplied as two decimals. */
const SLACK_PER_LEG = { decimal: 0, fraction: 0.004, american: 0.004 };

/** The slip's total odds as it prints them, and as its return implies them: `{ value, slack }`. */
function targetsOf({ totalOdds, stake, potentialReturn, bonus, bonusPercent, freeBet }) {
    const gross = bonus ? potentialReturn - bonus : potentialReturn / (1 + (bonusPercent ?? 0) / 100);
    return [
        totalOdds && { value: totalOdds, slack: CENT },
        stake &&
            potentialReturn && { value: gross / stake + Number(freeBet), slack: (bonus ? 2 * CENT : CENT) / stake },
    ].filter((target) => target && target.value > 1);
}

function fits(legs, { value, slack }) {
    const rounding = legs.reduce((sum, { price }) => sum + SLACK_PER_LEG[price.style ?? "decimal"], 0);
    // Totals are cut or rounded, so the true product lies a little below the printed one, or further above.
    const surplus = multiplyPrices(legs) - value + FLOAT_DUST;
    return surplus >= -slack / 2 - value * rounding && surplus < slack + value * rounding;
}

/** The price that one leg would need for the legs to fit a total, or null. */
function impliedPrice(leg, legs, targets) {
    const others = legs.filter((other) => other !== leg);
    for (const target of targets.toSorted((a, b) => a.slack - b.slack)) {
        const value = toHundredths((target.value + target.slack / 3) / multiplyPrices(others));
        if (isOdds(value) && fits([...others, repriced(leg, value)], target)) return value;
    }
    return null;
}

const isScrap = ({ teams, bets, price, isStray }) =>
    !isStray && [price.value === null, !teams, bets.every(({ doubts }) => doubts.market)].filter(Boolean).length > 1;

/** A legible price is in doubt when it is as short as "2.1", or stands beside the price before a boost. */
const confirmed = (leg) => (leg.price.isLegible ? repriced(leg, leg.price.value, null) : leg);

/** Returns `legs` as they are if the total confirms them: without stains, and with every legible price trusted. */
export const listSolidLegs = (legs) => legs.filter((leg) => !isScrap(leg)).map(confirmed);

export const isOneBuilder = (legs) => legs.length === 1 && legs[0].bets.length > 1;

/** Adds a blank row for each leg that the slip counts and the image does not show. */
export function addCountedLegs(legs, { legCount }) {
    const conditions = legs.flatMap(({ bets }) => bets).length;
    // A count above the maximum is misread, and shows only that some leg may be missing.
    const missingCount = legCount > MAX_LEG_COUNT ? 1 : Math.max(0, (legCount ?? 0) - conditions);
    const blanks = Array.from({ length: missingCount }, () => blankLeg(null, "not_shown"));
    return isOneBuilder(legs)
        ? [{ ...legs[0], bets: [...legs, ...blanks].flatMap(({ bets }) => bets) }]
        : [...legs, ...blanks];
}

function explainMismatch(legs, targets, printed) {
    const [target] = targets;
    const areAgreed = targets.every(({ value, slack }) => Math.abs(value - target.value) <= slack + target.slack);
    const implied = legs.map((leg) => impliedPrice(leg, legs, areAgreed ? targets : [target]));
    const checkedLegs = flagMisreadPrices(legs, (leg, index) => ({
        impliedPrice: implied[index],
        fitsTotal: (value) =>
            (leg.price.style === "decimal" && value === implied[index]) ||
            Math.abs((multiplyPrices(legs) * value) / leg.price.value - targets.at(-1).value) <= targets.at(-1).slack,
    }));
    const excess = target.value / multiplyPrices(legs);
    // Total odds may be rounded to a customary fraction, such as 17/2.
    const isRounded = targets.length === 1 && printed.totalOdds > 0 && Number.isInteger(2 * printed.totalOdds);
    if (isRounded && legs.length > 1 && Math.abs(excess - 1) < MAX_ROUNDING_ERROR) return { legs };
    if (!checkedLegs.every(isRead) && !hasUnprintedBonus(legs, target)) return { legs: checkedLegs };
    const isBoost = printed.isBoosted && legs.length > 1 && printed.legCount === legs.length;
    if (excess > 1 && (isBoost || (legs.length > 1 && excess <= BONUS_PER_LEG ** Math.max(1, legs.length - 2)))) {
        if (printed.bonus || printed.bonusPercent) return { legs };
        const bonusAmount = sumAmounts([printed.stake * (target.value - Math.floor(multiplyPrices(legs) * 100) / 100)]);
        return { legs, offers: bonusAmount ? { bonusAmount } : { bonusPercent: toHundredths((excess - 1) * 100) } };
    }
    const mayBeBoosted = legs.length === 1 && !printed.totalOdds;
    if (excess > 1 && printed.legCount !== legs.length && !mayBeBoosted) {
        return { legs: [...legs, blankLeg(null, "not_shown")], warnings: ["legs_missing"] };
    }
    // The last leg may have lost its price and taken the stake from the footer below it.
    if (!printed.totalOdds && legs.at(-1).price.value === printed.stake) {
        const lastLeg = repriced(legs.at(-1), implied.at(-1) ?? printed.stake, "total_differs");
        return { legs: legs.with(-1, lastLeg), warnings: ["total_differs"] };
    }
    const isExplained = !printed.totalOdds && hasOtherExplanation(multiplyPrices(legs), printed);
    return { legs: isExplained ? legs : flagPrices(legs), warnings: ["total_differs"] };
}

/** Drops a row with no match whose price is the total odds or the return of the other legs, under a label that we do not know. */
function dropTotalRows(legs, { stake, unlabelled, reconciledAmounts = [] }) {
    const matchedLegs = legs.filter(({ teams }) => teams);
    if (matchedLegs.length === 0 || !matchedLegs.every(isRead)) return legs;
    const stakes = stake
        ? [stake]
        : unlabelled.filter(
              (amount) =>
                  Number.isInteger(amount) && legs.every(({ teams, price }) => !teams || price.value !== amount),
          );
    const factors = matchedLegs.length > 1 ? [1, ...stakes] : stakes.filter((factor) => factor > 1);
    const isTotal = ({ value }) =>
        reconciledAmounts.includes(value) ||
        factors.some((factor) => fits(matchedLegs, { value: value / factor, slack: CENT / factor }));
    return legs.filter((leg) => isLikelyLeg(leg) || !leg.price.value || !isTotal(leg.price));
}

/** "Combined odds" below the last builder is that builder's price, when the return shows that it is not the slip's. */
function assignLastBuilderPrice(legs, totalOdds, targets) {
    const lastLeg = legs.at(-1);
    if (legs.length < 2 || !totalOdds || lastLeg.bets.length < 2 || lastLeg.price.value !== null) return legs;
    const pricedLegs = legs.with(-1, repriced(lastLeg, totalOdds, null));
    return pricedLegs.every(isRead) && fits(pricedLegs, targets.at(-1)) ? pricedLegs : legs;
}

/** Returns `legs` without each leg that may be unrelated text, and without all of them. */
function listLegSubsets(legs) {
    const lacksBet = ({ bets }) => bets.every(({ named, doubts }) => !named && doubts.market);
    const suspectLegs = legs.filter((leg) => leg.price.value && (lacksBet(leg) || !isLikelyLeg(leg)));
    // One price alone makes the total of a single, beside which another match may be a second bet.
    return [...suspectLegs.map((leg) => [leg]), suspectLegs]
        .filter((omittedLegs) => legs.length - omittedLegs.length > 1 || !omittedLegs.some(isLikelyLeg))
        .map((omittedLegs) => legs.filter((leg) => !omittedLegs.includes(leg)));
}

/** For a slip that is not a system: `{ legs, offers, warnings, isWhole }`. `isWhole` means that the prices make the total. */
export function checkPrices(allLegs, printed) {
    const targets = targetsOf(printed);
    const found = assignLastBuilderPrice(dropTotalRows(allLegs, printed), printed.totalOdds, targets);
    const solid = listSolidLegs(found);
    const isPriced = (legs) => legs.length > 0 && legs.every(({ price }) => price.value !== null);
    const matchesTotal = (legs) => targets.some((target) => fits(legs, target));
    // Where the prices already make the total, what looked like another row was a logo or a stain.
    const hasUnlabelledTotal = () =>
        !targets.length && solid.length > 1 && printed.unlabelled.some((value) => fits(solid, { value, slack: CENT }));
    const isWhole = isPriced(solid) && (matchesTotal(solid) || hasUnlabelledTotal());
    if (isWhole) return { legs: isOneBuilder(solid) ? addCountedLegs(solid, printed) : solid, isWhole };
    // So was a priced row with no match or no readable bet. On a settled slip it may be a void leg, which the total leaves out.
    const wholeLegs = listLegSubsets(solid).find((legs) => !printed.isSettled && isPriced(legs) && matchesTotal(legs));
    if (wholeLegs) return { legs: wholeLegs, isWhole: true };

    const legs = addCountedLegs(found, printed);
    const unread = legs.filter((leg) => !isRead(leg));
    if (!targets.length || !legs.length) return { legs };
    // An unread price can only raise the product.
    const minOdds = multiplyPrices(legs.filter(isRead));
    if (unread.length > 0 && !printed.isSettled && targets.every(({ value }) => value < MIN_NET_RATIO * minOdds))
        return { legs: flagPrices(legs), warnings: ["total_differs"] };
    if (unread.length > 1) return { legs };
    if (!unread.length) return matchesTotal(legs) ? { legs } : explainMismatch(legs, targets, printed);
    const offer = impliedPrice(unread[0], legs, targets) ?? unread[0].price.value;
    return { legs: legs.map((leg) => (leg === unread[0] ? repriced(leg, offer, leg.price.doubt) : leg)) };
}
