import { wordSelection } from "../wording.js";

export const ITALIAN = { languages: ["it"], oddsFormats: ["comma", "comma", "point"] };
export const BRITISH = { languages: ["en"], oddsFormats: ["fraction", "fraction", "point"] };

/** `getWordingByMarket` returns `[marketText, pickText]` by market code. Other markets take the shared wording. */
export function defineLayout(locale, buildLines, getWordingByMarket) {
    function getWording(selection, language, random) {
        const wording = getWordingByMarket(selection)[selection.market];
        if (!wording) return wordSelection(selection, language, random);
        const [marketText, pickText] = wording;
        return { marketText, pickText };
    }
    return { ...locale, set: buildLines, getWording };
}
