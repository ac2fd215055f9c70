import { parseMarket } from "@novanta/rules/markets/codes.js";
import { UNITS, lineLabel, pickLabel } from "@novanta/rules/markets/labels.js";
import { useTranslation } from "react-i18next";
import { betOf } from "../form/rows";
import { getPickedTeamName } from "../matchWords";
import Tiles from "./Tiles";

function labelOf({ market: code, pick, line }, language) {
    const { picks, line: range } = parseMarket(code);
    if (range && picks.length === 1) return lineLabel(code, line, language);
    const label = pickLabel(code, pick, language, line);
    return range?.least < 0 ? `${label} (${lineLabel(code, line, language)})` : label;
}

/** Bets `{ market, pick, line }` as tiles, with the row's own marked. */
export default function BetTiles({ row, bets, columns = bets.length, onChoose, style }) {
    const { t, i18n } = useTranslation("editor");
    const { language } = i18n;
    const current = betOf(row);

    function captionOf({ market, pick }) {
        const { base } = parseMarket(market);
        if (base === "btts") return t("pickers.market.bothScore");
        if (base === "scorer") return UNITS.goals[language][1];
        if (pick === "X") return t("pickers.market.draw");
        return getPickedTeamName(row, pick, language);
    }

    const tiles = bets.map((bet) => ({
        label: labelOf(bet, language),
        caption: captionOf(bet),
        selected: Object.keys(bet).every((field) => bet[field] === current[field]),
        onPress: () => onChoose(bet),
    }));
    return <Tiles tiles={tiles} columns={columns} style={style} />;
}
