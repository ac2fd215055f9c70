import { dropAdjacentSlips } from "./adjacent-slips.js";
import { dropBackground, markMarginCells } from "./background.js";
import { markBankers } from "./bankers.js";
import { markBareHeadings, markBuilderHeadings } from "./builder-headings.js";
import { unfoldColumns } from "./columns.js";
import { markBareDates, markDates } from "./dates.js";
import { markDottedTimes } from "./dotted-times.js";
import { confirmAlignedMatches, markPairPicks, trimRecurringNameWords } from "./false-matches.js";
import { restoreFalseTerms, restoreFalseTotals } from "./false-totals.js";
import { joinLabelledTeams } from "./labelled-teams.js";
import { markFieldLabels } from "./labels.js";
import { dropCrosses, dropIcons, dropLoneRowNumber, dropRowNumbers, dropRules } from "./margins.js";
import { dropWatermarks, markReturnBadges, markNoise, markPayoutBadges } from "./noise.js";
import { markOutrights } from "./outrights.js";
import { markPeriods } from "./periods.js";
import { markLegTotals, markLoneTotal } from "./price-or-total.js";
import { markPrices, restoreSurnames } from "./prices.js";
import { markProse } from "./prose.js";
import { assignRoles, markCaptions, markMisreadCodes, splitMatchLinePicks } from "./roles.js";
import { joinCenteredScoreboards, joinSplitScoreboards, joinStackedScoreboards } from "./scoreboards.js";
import { joinSplitCells, splitFusedCells } from "./split-cells.js";
import { markMatches } from "./teams.js";
import { markSystemHeader, markTerms } from "./terms.js";
import { tidyPage } from "./tidy.js";
import { dropLogo, markHeadingCountries, markTitles } from "./titles.js";
import { markTotals } from "./totals.js";
import { dropPriceLabels, markCouponNumbers, markRecurringAffixes, splitUnknownLabels } from "./unknown-labels.js";
import { joinWrappedNames } from "./wrapped-names.js";
import { joinWrappedPhrases, joinWrappedRows } from "./wrapped.js";

/** A page's lines, with a role on every cell. */
export function markLines(page, index, knowledge) {
    const steps = [
        ...(page.isTyped ? [] : [markMarginCells, dropRules, dropIcons, joinSplitCells]),
        dropRowNumbers,
        markDates,
        dropWatermarks,
        markBuilderHeadings,
        markSystemHeader,
        markReturnBadges,
        markTotals,
        restoreFalseTotals,
        markTerms,
        markNoise,
        joinLabelledTeams,
        markFieldLabels,
        markBuilderHeadings,
        joinStackedScoreboards,
        ...(page.isTyped ? [] : [markPayoutBadges]),
        (lines) => markPrices(lines, page),
        restoreSurnames,
        dropPriceLabels,
        markBareDates,
        markDottedTimes,
        markBankers,
        joinCenteredScoreboards,
        joinSplitScoreboards,
        splitFusedCells,
        joinWrappedNames,
        markMatches,
        restoreFalseTerms,
        markBareHeadings,
        markDottedTimes,
        ...(page.isTyped ? [] : [dropCrosses]),
        dropLoneRowNumber,
        joinWrappedRows,
        markPeriods,
        joinWrappedPhrases,
        splitUnknownLabels,
        markRecurringAffixes,
        markCouponNumbers,
        unfoldColumns,
        ...(page.isTyped ? [splitMatchLinePicks] : []),
        assignRoles,
        ...(page.isTyped ? [] : [markProse]),
        markPairPicks,
        markTitles,
        trimRecurringNameWords,
        confirmAlignedMatches,
        markLoneTotal,
        markLegTotals,
        markOutrights,
        markHeadingCountries,
        markMisreadCodes,
        markCaptions,
        dropLogo,
        dropAdjacentSlips,
    ];
    const tidyLines = tidyPage(page.isTyped ? page : dropBackground(page), index);
    return steps.reduce((lines, step) => step(lines, knowledge), tidyLines);
}
