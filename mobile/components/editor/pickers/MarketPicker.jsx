import { parseMarket } from "@novanta/rules/markets/codes.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { numberText } from "../form/rows";
import MarketBoard from "./MarketBoard";
import MarketIndex from "./MarketIndex";

/** Every market, and then one market's scopes, picks and lines. It opens on the row's own market if it has one. */
export default function MarketPicker({ row, onAnswer, style }) {
    const { language } = useTranslation().i18n;
    const [code, setCode] = useState(parseMarket(row.market)?.settle ? row.market : null);
    const onChoose = (bet) => onAnswer({ ...bet, line: numberText(bet.line, language) });

    return code ? (
        <MarketBoard {...{ row, code, onChoose, style }} onOpen={setCode} />
    ) : (
        <MarketIndex {...{ row, onChoose, style }} onOpen={setCode} />
    );
}
