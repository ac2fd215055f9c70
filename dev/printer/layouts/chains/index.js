// Receipts from the counters and terminals of betting chains, each with its own market wording.
import { BRITISH, ITALIAN, defineLayout } from "../define-layout.js";
import { buildDottedPriceLines, buildKickoffHeadingLines, buildTillItemLines } from "./british-counters.js";
import { buildFramedNumberLines, buildMarketSuffixLines, buildSplitColumnLines } from "./british-terminals.js";
import { ENGLISH_WORDINGS } from "./english-wording.js";
import { buildEventHeadingLines, buildLetteredLegLines, buildPickBesideMatchLines } from "./italian-counters.js";
import { buildHeadedSectionLines, buildLabelRowLines, buildNarrowRollLines } from "./italian-terminals.js";
import { ITALIAN_WORDINGS } from "./italian-wording.js";

export const CHAIN_RECEIPTS = {
    eventHeadings: defineLayout(ITALIAN, buildEventHeadingLines, ITALIAN_WORDINGS.eventHeadings),
    kickoffHeadings: defineLayout(BRITISH, buildKickoffHeadingLines, ENGLISH_WORDINGS.kickoffHeadings),
    pickBesideMatch: defineLayout(ITALIAN, buildPickBesideMatchLines, ITALIAN_WORDINGS.pickBesideMatch),
    dottedPrices: defineLayout(BRITISH, buildDottedPriceLines, ENGLISH_WORDINGS.dottedPrices),
    letteredLegs: defineLayout(ITALIAN, buildLetteredLegLines, ITALIAN_WORDINGS.letteredLegs),
    tillItem: defineLayout(BRITISH, buildTillItemLines, ENGLISH_WORDINGS.tillItem),
    narrowRoll: defineLayout(ITALIAN, buildNarrowRollLines, ITALIAN_WORDINGS.narrowRoll),
    framedNumbers: defineLayout(BRITISH, buildFramedNumberLines, ENGLISH_WORDINGS.framedNumbers),
    headedSections: defineLayout(ITALIAN, buildHeadedSectionLines, ITALIAN_WORDINGS.headedSections),
    splitColumns: defineLayout(BRITISH, buildSplitColumnLines, ENGLISH_WORDINGS.splitColumns),
    labelRows: defineLayout(ITALIAN, buildLabelRowLines, ITALIAN_WORDINGS.labelRows),
    marketSuffix: defineLayout(BRITISH, buildMarketSuffixLines, ENGLISH_WORDINGS.marketSuffix),
};
