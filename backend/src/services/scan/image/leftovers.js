import { bandsOf, boxesOf } from "./boxes.js";
import { findTextInGaps } from "./gap-text.js";
import { measureInk } from "./ink.js";
import { findMarks } from "./marks.js";
import { mergeMissedCells, readGapText, readMarks } from "./missed-text.js";
import { maxBy } from "./numbers.js";
import {
    addInkRatio,
    isShading,
    isSmudgedCell,
    joinSmudges,
    measureCoarseInk,
    probeUnreadInk,
    selectSmudges,
} from "./smudges.js";
import { isLegible } from "./verdict.js";

/** A screen can hold both dark and light text, and each polarity is sought near cells of that polarity. */
function listPolarities(cells) {
    const findNearestCell = ({ y }) => maxBy(cells, ({ band }) => -Math.abs(band.y - y));
    const isCommon = (polarity) => cells.filter(({ lightInk }) => lightInk === polarity).length > cells.length / 4;
    const polarities = [false, true].filter(isCommon);
    return polarities.map((lightInk) => ({
        lightInk,
        includesBand: (band) => polarities.length === 1 || findNearestCell(band).lightInk === lightInk,
    }));
}

async function readGaps(networks, sheet, detectedCells, searchOptions) {
    const { textBands, illegibleRuns } = await findTextInGaps(networks, sheet, searchOptions);
    const { cells, garbledRuns } = await readGapText(networks, sheet, textBands, detectedCells);
    return { cells, illegibleRuns: [...illegibleRuns, ...garbledRuns] };
}

/**
 * Examines the ink outside the legible `readings`. Returns `cells`, which gain the text that the detector missed, and
 * the bands of unreadable text as `smudges`. `blackInkSheet` is `sheet` without its coloured ink.
 */
export async function readRemainingInk(networks, { sheet, blackInkSheet, isOnPaper }, readings, medianInk) {
    const smudgedBands = bandsOf(readings.filter(isSmudgedCell));
    const detectedCells = readings.filter((cell) => isLegible(cell) && !isSmudgedCell(cell));
    const bands = [...bandsOf(detectedCells), ...smudgedBands];
    const missedCells = [];
    const illegibleRuns = [];
    const listSmudges = (cells) => [...smudgedBands, ...selectSmudges(illegibleRuns, cells)];
    for (const { lightInk, includesBand } of listPolarities(detectedCells)) {
        const ink = { ...medianInk, lightInk };
        const isInScope = (band) => isOnPaper(band) && includesBand(band);
        const inkMap = await measureInk(sheet, ink);
        // The other maps are measured while the recogniser reads the gaps.
        const [gaps, blackInkMap, coarseInkMap] = await Promise.all([
            readGaps(networks, sheet, detectedCells, { bands, lineHeight: ink.lineHeight, inkMap, isInScope }),
            blackInkSheet === sheet ? inkMap : measureInk(blackInkSheet, ink),
            measureCoarseInk(blackInkSheet, ink),
        ]);
        missedCells.push(...gaps.cells);

        const readBoxes = boxesOf([...detectedCells, ...missedCells]);
        const marks = findMarks(blackInkMap, readBoxes, ink).filter(({ band }) => isInScope(band));
        missedCells.push(...(await readMarks(networks, sheet, marks, detectedCells, ink)));

        const cells = [...detectedCells, ...missedCells];
        const addRuns = (runs) => {
            const inkRuns = runs.filter((run) => !isShading(sheet, run, cells));
            illegibleRuns.push(...inkRuns.map((run) => addInkRatio(run, cells, blackInkMap)));
        };
        addRuns(gaps.illegibleRuns);
        const unreadInk = { marks, coarseInkMap, cells, knownSmudges: listSmudges(cells), isInScope };
        addRuns(await probeUnreadInk(networks, blackInkSheet, unreadInk, ink));
    }
    const cells = (await mergeMissedCells(networks, sheet, detectedCells, missedCells)).filter(isLegible);
    return { cells, smudges: joinSmudges(listSmudges(cells)) };
}
