// Flags the bets of an image that read well, but may be what OCR left of another bet.
import { correctCharacters } from "../wording/misread-characters.js";
import { listNearTexts } from "../wording/near-texts.js";
import { inDoubt, isCertain } from "../wording/read-bet.js";
import { restoreMisreadWords } from "../wording/spelling.js";
import { isSound } from "./bet.js";

/** Whether an `other` bet is one character away from a complete bet of ours. */
function mayBeSupported({ market, text, doubts, inNormalTime }, readText) {
    if (market !== "other" || !text || doubts.market || inNormalTime) return false;
    const isComplete = (bet) => isSound(bet) && (bet.player ? /\p{Lu}/u.test(bet.player) : bet.hasPick);
    return listNearTexts(text).some((nearText) => isComplete(readText(nearText)));
}

/** `readText` reads a text as a bet on the match of `bet`. */
function flagMisreadBet(bet, readText) {
    if (bet.unconfirmedField === "market" || mayBeSupported(bet, readText)) return inDoubt(bet, "unreadable");
    // The pick of an `other` bet is its printed words.
    if (bet.market === "other") return { ...bet, pick: restoreMisreadWords(correctCharacters(bet.pick)) };
    return bet.unconfirmedField ? { ...bet, doubts: { line: "ambiguous", ...bet.doubts } } : bet;
}

/** Whether a "No" lies in or directly below a builder, and is part of none of its certain conditions. */
function hasUnusedNo({ bets, firstRow, lastRow }, nextLeg, lines) {
    const cells = lines
        .slice(firstRow, Math.min(lastRow + 2, nextLeg?.firstRow ?? Infinity))
        .flatMap((line) => line.cells);
    const usedCount = bets.filter((bet) => isCertain(bet) && /(?:^| )no(?: |$)/i.test(bet.words)).length;
    return bets.length > 1 && cells.filter(({ text }) => /(?:^| )no$/i.test(text)).length > usedCount;
}

export const flagMisreadBets = (legs, lines, { betOf }) =>
    legs.map((leg, index) => {
        const readText = (text) => betOf([text], leg.teams);
        // A condition with no answer means yes, unless the "No" is its own.
        const mayTakeNo = (bet) =>
            bet.text &&
            !bet.hasPick &&
            hasUnusedNo(leg, legs[index + 1], lines) &&
            isCertain(readText(`${bet.text}\nNo`));
        const flagBet = (bet) => (mayTakeNo(bet) ? inDoubt(bet, "ambiguous") : flagMisreadBet(bet, readText));
        return { ...leg, bets: leg.bets.map(flagBet) };
    });
