import { exact, product, toMoney } from "@novanta/rules/money/exact.js";
import { MOST_SELECTIONS } from "@novanta/rules/slips/input.js";
import { checkPrices, checkStake, isOneBuilder, withCountedLegs } from "./checks.js";
import { createKnowledge } from "./knowledge.js";
import { withHoles } from "./legs/holes.js";
import { findLegs } from "./legs/segment.js";
import { withStrays } from "./legs/strays.js";
import { placingDate, withBankers, withDates, withSharedMatches } from "./legs/surroundings.js";
import { cellsOf } from "./lines/cells.js";
import { markLines } from "./lines/mark-lines.js";
import { readPrinted } from "./printed.js";
import { rowsOf } from "./rows.js";
import { stitch } from "./stitch.js";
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

function legsIn(lines, knowledge, { hasReturn, isTyped }) {
    const cut = findLegs(lines, knowledge);
    if (!hasReturn && !cut.some((leg) => isCredible(leg, knowledge))) return [];
    const steps = [withStrays, withBankers, withDates, withSharedMatches, ...(isTyped ? [] : [withHoles])];
    return steps.reduce((legs, step) => step(legs, lines, knowledge), cut);
}

/** The price of a lone builder, or of a slip that says it is a single, may be printed only as its total odds. */
function withLonePrice(legs, { totalOdds, legCount }) {
    const isSingle = legs.length === 1 && legCount === 1 && !cellsOf(legs[0].lines, "blur").length;
    const takesTotal = (isSingle || isOneBuilder(legs)) && legs[0].price.value === null && totalOdds;
    return takesTotal ? [{ ...legs[0], price: { value: totalOdds, doubt: null } }] : legs;
}

function typeOf(legs) {
    if (legs.length !== 1) return "multiple";
    return legs[0].bets.length > 1 ? "builder" : "single";
}

function asAccumulator(found, printed) {
    const { legs, offers, warnings = [] } = checkPrices(withLonePrice(found, printed), printed);
    const { stake, offer } = checkStake(legs, printed);
    const type = typeOf(legs);
    const prices = legs.map(({ price }) => (price.doubt ? null : price.value));
    const multiplied = prices.length > 1 && !prices.includes(null) ? toMoney(product(prices.map(exact))) : null;
    const offeredOdds = type === "builder" && !prices[0] && legs[0].price.value;
    return {
        legs,
        type,
        stake,
        totalOdds: type === "builder" ? prices[0] : (printed.totalOdds ?? (type === "single" ? prices[0] : multiplied)),
        bonusAmount: type === "multiple" ? printed.bonus : null,
        bonusPercent: type === "multiple" && !printed.bonus ? printed.bonusPercent : null,
        offers: { ...offers, ...(offer && { stake: offer }), ...(offeredOdds && { totalOdds: offeredOdds }) },
        warnings: new Set(printed.stakes).size > 1 && !printed.totalOdds ? ["several_slips"] : warnings,
    };
}

const DEFAULTS = { systemK: null, systemSizes: null, totalOdds: null, bonusAmount: null, bonusPercent: null };

/**
 * Reads the pages of one slip, with no I/O. The rows hold names as printed, and `causes` for the fields that were
 * not read for certain. `isListed(name)` says whether we hold matches of a team. Null when the pages name more
 * matches than a slip can hold.
 */
export function readSlip(pages, isListed) {
    const knowledge = createKnowledge(isListed, pages[0]?.isTyped);
    const lines = stitch(
        pages.map((page, index) => markLines(page, index, knowledge)),
        knowledge,
    );
    if (cellsOf(lines, "match").length > MOST_MATCHES) return null;
    const printed = readPrinted(lines);
    const found = legsIn(lines, knowledge, { hasReturn: printed.potentialReturn !== null, isTyped: pages[0]?.isTyped });
    const system = readSystem(lines, withCountedLegs(found, printed), printed);
    const { legs, ...terms } = system
        ? { legs: withCountedLegs(found, printed), type: "system", offers: {}, warnings: [], ...system }
        : asAccumulator(found, printed);
    return {
        ...DEFAULTS,
        ...terms,
        printed,
        placed: placingDate(found, lines),
        rows: found.length ? rowsOf(legs, terms.type) : [],
    };
}
