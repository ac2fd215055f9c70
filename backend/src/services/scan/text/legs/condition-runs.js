// A run is a group of consecutive lines of a builder, with the bets that were read from it.
import { sum } from "../../image/numbers.js";
import { isAllBlur } from "../lines/cells.js";
import { isWrappedLine } from "../lines/paragraphs.js";
import { remembered } from "../remembered.js";
import { inDoubt, isCertain } from "../wording/read-bet.js";
import { isUnresolved } from "./bet.js";
import { isPair } from "./condition-lines.js";
import { getBetIdentity, isWhole } from "./conditions.js";

const MAX_GROUP_SIZE = 4;

/**
 * The cheapest partition of `lines` into runs `{ group, bets, cost }`. `readRun` gives the `bets` and `cost` of a group.
 * It is slow, so it is skipped where `getMinCost`, a lower bound, already rules the group out.
 */
export function findCheapestPartition(lines, readRun, getMinCost = () => -Infinity) {
    const prefixes = [{ runs: [], cost: 0 }];
    for (let to = 1; to <= lines.length; to++) {
        prefixes[to] = { cost: Infinity };
        for (let from = to - 1; from >= Math.max(0, to - MAX_GROUP_SIZE); from--) {
            const group = lines.slice(from, to);
            if (prefixes[from].cost + getMinCost(group) > prefixes[to].cost) continue;
            const run = { group, ...readRun(group) };
            const cost = prefixes[from].cost + run.cost;
            if (cost <= prefixes[to].cost) prefixes[to] = { runs: [...prefixes[from].runs, run], cost };
        }
    }
    return prefixes.at(-1).runs;
}

/** The distinct `bets` of `runs`, and their total `cost`. */
export function mergeRuns(runs) {
    const bets = runs.flatMap((run) => run.bets);
    return {
        bets: [...new Map(bets.map((bet) => [getBetIdentity(bet), bet])).values()],
        cost: sum(runs.map(({ cost }) => cost)),
    };
}

export function memoizeByRun(lines, readRun) {
    const readOnce = remembered((_key, run) => readRun(run));
    return (run) => readOnce(`${lines.indexOf(run[0])} ${run.length}`, run);
}

function mayBeOneCondition(upperRun, lowerRun) {
    const [above, below] = [upperRun.group.at(-1), lowerRun.group[0]];
    const areNamed = [upperRun, lowerRun].every(({ bets }) => bets[0].named && bets[0].market !== "other");
    const areSeparate = areNamed || below.bulleted || [above, below].every(isPair) || [above, below].some(isAllBlur);
    return !areSeparate && isWrappedLine(above, below);
}

/**
 * Flags each of `runs` that may have lost a part: it lacks the separate market or pick that all the others have, or one of
 * its lines may be in a doubtful neighbor.
 */
export function flagIncompleteRuns(runs, readGroup) {
    const isStacked = ({ group: [first, second] }) =>
        Boolean(second) && !first.cells.at(-1).text.endsWith(":") && !isWrappedLine(first, second);
    const isSplit = (run) =>
        (isStacked(run) || run.group[0].cells.length > 1) &&
        !run.group.some((line) => line.cells.length === 1 && isWhole(readGroup([line])));
    const isDoubtful = (run) => run?.bets.length === 1 && Boolean(run.bets[0].doubts.pick);
    return runs.map((run, index) => {
        const { group, bets } = run;
        if (bets.length !== 1 || (bets[0].named && isDoubtful(run))) return run;
        const [[bet], previous, next] = [bets, runs[index - 1], runs[index + 1]];
        const peers = runs.filter((other) => other !== run && other.bets.length === 1 && isCertain(other.bets[0]));
        const isOutlier = (predicate) => peers.length > 0 && peers.every(predicate);
        const hasPick = bet.hasPick || bet.player || bet.market === "other";
        // A market that is only "Total" is dropped as noise, but the line's box still covers it.
        const [{ box, label, cells }] = group;
        const hasMarket = bet.named || (!label && cells[0].box.x - box.x > 3 * box.height && bet.market === "goals");
        const isPartial = bet.cellCount === 1 && !(hasMarket && hasPick);
        const mayShareLine = group.length > 1 ? isUnresolved(bet) : isOutlier(isStacked);
        // Between two doubtful runs, every market may be paired with its neighbor's pick.
        const mayBeShifted = [runs.slice(0, index), runs.slice(index + 1)].every((side) => side.some(isDoubtful));
        const isIncomplete =
            (mayBeShifted && isStacked(run)) ||
            (isPartial && isOutlier(isSplit)) ||
            (mayShareLine && [previous, next].some(isDoubtful)) ||
            (isDoubtful(previous) && mayBeOneCondition(previous, run)) ||
            (isDoubtful(next) && mayBeOneCondition(run, next));
        return isIncomplete ? { ...run, bets: [inDoubt(bet, "unreadable")] } : run;
    });
}
