import { dropBackground } from "./background.js";
import { markBankers } from "./bankers.js";
import { markBuilderHeadings } from "./builder-headings.js";
import { cellsOf, holds, mapFreeCells } from "./cells.js";
import { unfoldColumns } from "./columns.js";
import { markBareDates, markDates } from "./dates.js";
import { confirmAlignedMatches, markPairPicks, markTitles } from "./false-matches.js";
import { dropPriceLabels, joinLabelledTeams, markFieldLabels, splitUnknownLabels } from "./labels.js";
import { dropCrosses, dropIcons, dropRowNumbers, dropRules } from "./margins.js";
import { dropWatermarks, markNoise, markPayoutBadges } from "./noise.js";
import { markOutrights } from "./outrights.js";
import { markPeriods } from "./periods.js";
import { markLoneTotal, markPrices, markLegTotals } from "./prices.js";
import { joinCenteredScoreboards, joinStackedScoreboards } from "./scoreboards.js";
import { isMatchReport, mayBeScore } from "./scores.js";
import { markMatches } from "./teams.js";
import { markSystemHeader, markTerms } from "./terms.js";
import { tidyPage } from "./tidy.js";
import { markTotals } from "./totals.js";
import { joinWrappedNames } from "./wrapped-names.js";
import { joinSplitCells, joinWrappedPhrases, joinWrappedRows } from "./wrapped.js";

/** On a settled slip "Result: Draw" is the outcome. In a builder it is a condition. */
const OUTCOME_LABEL = /^(?:result|risultato|outcome) ?:/i;

/** An "X" after the price is the button that removes a row. Before the teams, a mark may be its number or an icon. */
function isFurniture(mark, line, lines) {
    if (mark === line.cells[0] && line.cells[1]?.role === "builder") return true;
    const [[match], [price]] = [cellsOf([line], "match"), cellsOf([line], "price")];
    const opensLeg = () => cellsOf(lines, "match").some(({ box }) => box.x > price.box.x - box.height);
    if (!(mark.box.x < match?.box.x)) return price?.isSure && mark.box.x > price.box.x && !opensLeg();
    const rows = lines.filter((other) => holds(other, "match"));
    return (
        !price || rows.every(({ cells }, index) => cells[0].text === String(index + 1) || /^x$/i.test(cells[0].text))
    );
}

/** Where no bet is printed beside a date, what is half understood there is a league or a code, which a leg may leave out. */
function withPlainCaptions(lines, { roleOf, betOf }) {
    const dated = lines.filter((line) => holds(line, "date", "time") && !holds(line, "price"));
    const captions = cellsOf(dated, "wording");
    const isOfBet = ({ market, hasPick, player, isOutright }) => market !== "other" || hasPick || player || isOutright;
    if (captions.some(({ text }) => roleOf(text).isAllKnown || isOfBet(betOf([text])))) return lines;
    const asPlain = (cell) => (captions.includes(cell) ? { ...cell, role: "plain" } : cell);
    return lines.map((line) => ({ ...line, cells: line.cells.map(asPlain) }));
}

const CODE = /\S*\d{3}(?![.,]5\b)\S*|\b\p{Lu}{3}\d\b/gu;

/** The role of text that no step has claimed. With a code such as "A:9385" or "FRA1" in it, it is rarely a bet. */
function getTextRole(text, { isTeam, roleOf, betOf }) {
    if (isTeam(text) && !/[\d+-]/.test(text)) return "plain";
    const { role } = roleOf(text);
    const remainder = text.replace(CODE, "");
    if (remainder === text || role === "noise" || betOf([text]).named) return role;
    if (!/[\p{L}\d]/u.test(remainder)) return /\p{L}{4}/u.test(text) ? role : "noise";
    return betOf([remainder]).named || betOf([remainder]).market !== "other" ? role : "plain";
}

/** A page's lines, with a role on every cell. */
export function markLines(page, index, knowledge) {
    const steps = [
        ...(page.isTyped ? [] : [dropBackground, dropRules, dropIcons, joinSplitCells]),
        dropRowNumbers,
        markDates,
        dropWatermarks,
        markSystemHeader,
        markTotals,
        markTerms,
        markNoise,
        joinLabelledTeams,
        markFieldLabels,
        joinStackedScoreboards,
        markPayoutBadges,
        (lines) => markPrices(lines, page),
        dropPriceLabels,
        markBuilderHeadings,
        markBareDates,
        markBankers,
        joinCenteredScoreboards,
        joinWrappedNames,
        markMatches,
        ...(page.isTyped ? [] : [dropCrosses]),
        joinWrappedRows,
        markPeriods,
        joinWrappedPhrases,
        splitUnknownLabels,
        unfoldColumns,
    ];
    const lines = steps.reduce((marked, step) => step(marked, knowledge), tidyPage(page, index));
    const hasBuilder = cellsOf(lines, "builder").length > 0;
    const marked = mapFreeCells(lines, (cell, line) => {
        const role = getTextRole(cell.text, knowledge);
        const isNoise =
            isMatchReport(cell, line, lines) ||
            ((role === "mark" || cell.text === "O") && isFurniture(cell, line, lines));
        const mayBeOutcome = !hasBuilder && OUTCOME_LABEL.test(cell.text) && !holds(line, "price");
        return {
            ...cell,
            role: isNoise ? "noise" : role,
            mayBeScore: mayBeScore(cell, line, knowledge) || mayBeOutcome,
        };
    });
    const finalSteps = [
        markPairPicks,
        markTitles,
        confirmAlignedMatches,
        markLoneTotal,
        markLegTotals,
        markOutrights,
        withPlainCaptions,
    ];
    return finalSteps.reduce((result, step) => step(result, knowledge), marked);
}
