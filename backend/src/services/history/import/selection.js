import { UNNAMED_EVENT } from "@novanta/rules/slips/input.js";
import { remembered } from "../../scan/text/remembered.js";
import { readBet } from "../../scan/text/wording/read-bet.js";
import { createSideMatcher } from "../../scan/text/wording/sides.js";
import { readBetCode } from "../cell-text.js";
import { readFlag, readOdds } from "./cells.js";

const LONGEST_NAME = 200;

const clipped = (text) => text?.slice(0, LONGEST_NAME) || null;

function sidesOf(event) {
    const [home, away] =
        [/ (?:[-–—]|vs?\.?) /i, /[-–]/].map((joiner) => event.split(joiner)).find(({ length }) => length === 2) ?? [];
    return home && away ? createSideMatcher({ home, away }) : () => null;
}

/** A bet in the owner's words, read as a scanned one is. Whatever is in doubt keeps those words, as another market. */
function wordedBet(parts, event) {
    const { market, pick, line, player, withSubstitute, doubts } = readBet(parts, { sideOf: sidesOf(event) });
    const isKnown = market && market !== "other" && Object.keys(doubts).length === 0;
    if (isKnown) return { market, pick, line, playerName: player, withSubstitute };
    return { market: "other", pick: clipped(parts.join(" ")) ?? event };
}

/** A function that reads a row's selection. A history repeats its wordings, so it reads each once. */
export function createSelectionReader() {
    const betOf = remembered((_key, parts, event) => wordedBet(parts, event));

    return (row) => {
        const { event, home, away, market, bet, player, code, group, matchId, playerId } = row.cells;
        const eventName = clipped(event || [home, away].filter(Boolean).join(" – "));
        const odds = readOdds(row, "odds");
        const banker = readFlag(row, "banker");
        if (code) {
            const ours = { matchId, playerId, playerName: player, group, groupOdds: readOdds(row, "groupOdds") };
            return { ...readBetCode(code, bet), ...ours, eventName, odds, banker };
        }
        const parts = [...new Set([market, player, bet].map(clipped).filter(Boolean))];
        const name = eventName ?? UNNAMED_EVENT;
        return { ...betOf([name, ...parts].join("\n"), parts, name), eventName: name, odds, banker };
    };
}

export const leagueNameOf = ({ cells }) => clipped(cells.league);
