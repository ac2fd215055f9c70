import { exact, product, toMoney } from "@novanta/rules/money/exact.js";
import { MOST_SELECTIONS } from "@novanta/rules/slips/input.js";
import { addCountedLegs, checkPrices, isOneBuilder, listSolidLegs } from "./checks.js";
import { createKnowledge } from "./knowledge.js";
import { assignBankers } from "./legs/bankers.js";
import { addBareConditions } from "./legs/bare-conditions.js";
import { findLegsWithoutCaptions } from "./legs/captions.js";
import { flagEachWayBets } from "./legs/each-way.js";
import { dropFringeLegs, flagLegsAboveHeader } from "./legs/fringe-legs.js";
import { addUnreadRows, extendRegions } from "./legs/holes.js";
import { flagFadedMarkets, splitMergedLegs } from "./legs/inner-gaps.js";
import { addCountedConditions, addFadedConditions, addMergedConditions } from "./legs/lost-conditions.js";
import { restoreLostLegs } from "./legs/lost-legs.js";
import { flagMisreadBets } from "./legs/misread-bets.js";
import { dropUncountedRows, positionMissingLeg } from "./legs/missing-leg.js";
import {
    confirmStatements,
    flagCaptionedBets,
    flagDiscardedMarkets,
    flagOutliers,
    flagStrayNames,
} from "./legs/outliers.js";
import { completeAwayNames, releaseIdleLines, trimEdgeLegs, trimToCommonShape } from "./legs/shape.js";
import { addStrayBets } from "./legs/strays.js";
import { assignSharedMarkets, assignSharedMatches, placingDate, withDates } from "./legs/surroundings.js";
import { flagUnconfirmedLegs } from "./legs/unconfirmed.js";
import { addUnreadConditions } from "./legs/unread-builders.js";
import { isolateBody } from "./lines/body.js";
import { cellsOf, holds } from "./lines/cells.js";
import { markLines } from "./lines/mark-lines.js";
import { readPrinted } from "./printed.js";
import { rowsOf } from "./rows.js";
import { checkStake } from "./stake-check.js";
import { stitch } from "./stitch.js";
import { checkSystemPrices } from "./system-checks.js";
import { readSystem } from "./system.js";

// A league's caption can look like a match too, so each selection is allowed two.
const MOST_MATCHES = 2 * MOST_SELECTIONS;

/** A shop's bill has names and prices too. A slip has a market that we can name, or a team that we know. */
function isCredible({ teams, bets, price }, { isTeam, roleOf }) {
    const hasBet = bets.some(({ market, pick, named, hasPick }) =>
        market === "other" ? named && hasPick : pick && (named || pick.length > 2),
    );
    const hasKnownTeam = teams && Object.values(teams).some(isTeam);
    const isOfBet = ({ role, isAllKnown }) => role === "wording" && isAllKnown;
    const isWorded = bets[0].words?.match(/\p{L}{4,}/gu)?.some((word) => isOfBet(roleOf(word)));
    const isComplete = teams && price.value && (isWorded || !Object.keys(bets[0].doubts).length);
    return isComplete || (hasBet && (teams || price.value)) || (hasKnownTeam && (price.value || bets[0].named));
}

/** Pasted text is offered as a bet, so a match with a price or any part of a bet is a row, however doubtful. */
const isPastedRow = ({ teams, bets, price, lines }, { isTeam }) =>
    Boolean(teams) &&
    (bets[0].named ||
        (price.value !== null &&
            lines.some((line) => holds(line, "price") && line.cells.some(({ strength }) => strength >= 1))) ||
        (bets[0].hasPick && Object.values(teams).every(isTeam)));

function hasSlipTotals(lines) {
    const { potentialReturn, stake, legCount } = readPrinted(lines);
    return potentialReturn !== null || (stake !== null && legCount !== null);
}

function readLegs(slipLines, knowledge, isTyped) {
    const { legs, lines } = findLegsWithoutCaptions(isolateBody(slipLines, knowledge), knowledge);
    const isBet = (leg) => isCredible(leg, knowledge) || (isTyped && isPastedRow(leg, knowledge));
    if (!legs.some(isBet) && !hasSlipTotals(slipLines)) return [];
    const steps = [
        releaseIdleLines,
        dropFringeLegs,
        flagLegsAboveHeader,
        splitMergedLegs,
        ...(isTyped ? [] : [restoreLostLegs]),
        trimEdgeLegs,
        trimToCommonShape,
        completeAwayNames,
        assignSharedMarkets,
        flagOutliers,
        flagCaptionedBets,
        flagDiscardedMarkets,
        flagStrayNames,
        confirmStatements,
        addStrayBets,
        ...(isTyped ? [] : [addFadedConditions]),
        addMergedConditions,
        (result) => addBareConditions(result, knowledge, isTyped),
        addCountedConditions,
        assignBankers,
        withDates,
        assignSharedMatches,
        ...(isTyped ? [] : [flagFadedMarkets, addUnreadRows, addUnreadConditions, flagMisreadBets, extendRegions]),
    ];
    return steps.reduce((result, step) => step(result, lines, knowledge), legs);
}

/**
 * Prices a lone leg that has no price of its own. A builder's price is the slip's total odds. A single takes only a
 * number printed as its price ("Single @ 5/6"); one labelled as a total is offered by `checkPrices`.
 */
function assignLonePrice(legs, { totalOdds, isTotalLabelled, legCount }) {
    if (legs.length !== 1 || legs[0].price.value !== null || !totalOdds) return legs;
    const isOwnPrice = legCount === 1 && !isTotalLabelled && !cellsOf(legs[0].lines, "blur").length;
    return isOwnPrice || isOneBuilder(legs) ? [{ ...legs[0], price: { value: totalOdds, doubt: null } }] : legs;
}

function typeOf(legs) {
    if (legs.length !== 1) return "multiple";
    return legs[0].bets.length > 1 ? "builder" : "single";
}

function readAccumulator(legs, printed, { offers, warnings = [] }) {
    const { stake, offer } = checkStake(legs, printed);
    const type = typeOf(legs);
    const prices = legs.map(({ price }) => (price.doubt ? null : price.value));
    const multiplied = prices.length > 1 && !prices.includes(null) ? toMoney(product(prices.map(exact))) : null;
    // "Combined odds" may have been the last builder's price.
    const printedOdds = type === "multiple" && printed.totalOdds === prices.at(-1) ? null : printed.totalOdds;
    const offeredOdds = type === "builder" && !prices[0] && legs[0].price.value;
    return {
        legs: legs.map((leg) => ({ ...leg, banker: false })),
        type,
        stake,
        totalOdds: type === "builder" ? prices[0] : (printedOdds ?? (type === "single" ? prices[0] : multiplied)),
        bonusAmount: type === "multiple" ? printed.bonus : null,
        bonusPercent: type === "multiple" && !printed.bonus ? printed.bonusPercent : null,
        offers: { ...offers, ...(offer && { stake: offer }), ...(offeredOdds && { totalOdds: offeredOdds }) },
        warnings,
    };
}

/** No printed total covers the legs of several bets, so none is checked and the stake is only offered. */
const readSeveralBets = (legs, { stake }) => ({
    legs,
    type: typeOf(legs),
    stake: null,
    offers: stake ? { stake } : {},
    warnings: ["several_slips"],
});

/** The result of `checkLegs` for a system, or null for any other slip. */
function checkSystem(lines, legs, printed) {
    const system = readSystem(lines, legs, printed);
    if (!system) return null;
    const { terms, ...check } = checkSystemPrices(legs, system, printed);
    return { ...check, createTerms: () => ({ type: "system", offers: {}, warnings: [], ...system, ...terms }) };
}

/** Returns the checked `legs`, and `createTerms` for the slip's type. `isWhole` means that the prices make the total. */
function checkLegs(lines, legs, printed) {
    const countedLegs = addCountedLegs(legs, printed);
    const systemCheck = checkSystem(lines, countedLegs, printed);
    if (systemCheck) {
        const solidCheck = !systemCheck.isWhole && checkSystem(lines, listSolidLegs(legs), printed);
        return solidCheck?.isWhole ? solidCheck : systemCheck;
    }
    if (printed.hasSeveralBets && legs.length > 1) return { legs, createTerms: readSeveralBets };
    return {
        ...checkPrices(assignLonePrice(dropUncountedRows(legs, printed), printed), printed),
        createTerms: readAccumulator,
    };
}

function readTerms(lines, foundLegs, printed, isTyped) {
    const { createTerms, ...check } = checkLegs(lines, foundLegs, printed);
    const legs = check.isWhole ? check.legs : flagUnconfirmedLegs(positionMissingLeg(check.legs, lines), isTyped);
    return { legs, ...createTerms(legs, printed, check) };
}

const DEFAULTS = { systemK: null, systemSizes: null, totalOdds: null, bonusAmount: null, bonusPercent: null };

/**
 * Reads the pages of one slip, with no I/O. The rows hold names as printed, and `causes` for the fields that were
 * not read for certain. `isListed(name)` says whether we hold matches of a team. Null when the pages name more
 * matches than a slip can hold.
 */
export function readSlip(pages, isListed) {
    const isTyped = pages[0]?.isTyped;
    const knowledge = createKnowledge(isListed, isTyped);
    const lines = stitch(
        pages.map((page, index) => markLines(page, index, knowledge)),
        knowledge,
    );
    if (cellsOf(lines, "match").length > MOST_MATCHES) return null;
    const found = flagEachWayBets(readLegs(lines, knowledge, isTyped), lines);
    const printed = readPrinted(lines, found);
    const { legs, ...terms } = readTerms(lines, found, printed, isTyped);
    return {
        ...DEFAULTS,
        ...terms,
        printed,
        placed: placingDate(found, lines),
        rows: found.length ? rowsOf(legs, terms.type) : [],
    };
}
