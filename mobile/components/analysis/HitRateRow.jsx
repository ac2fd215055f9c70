import { HIT_RATES } from "@novanta/rules/stats/player-metrics.js";
import { useTranslation } from "react-i18next";
import { useFigures } from "@/hooks/useFigures";
import { useSlipAdder } from "@/hooks/useSlipAdder";
import SignalRow from "./SignalRow";

/** "1+ shot on target in 8 of the last 10", which can go on a slip if `match` is still to come. */
export default function HitRateRow({ rate: { key, value, total, sample }, player, match, tone, style }) {
    const { t } = useTranslation("analysis");
    const { label } = useFigures();
    const adderOf = useSlipAdder(match);
    const counts = { total, count: sample };

    return (
        <SignalRow
            title={label(HIT_RATES[key])}
            note={t("hitRate.note", counts)}
            percent={value}
            explanation={[t("hitRate.help", { ...counts, name: player.name }), t("noPromise")]}
            onAdd={adderOf(HIT_RATES[key].selection, player)}
            {...{ tone, style }}
        />
    );
}
