import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/base";
import { useClock } from "@/context/clock";
import { useFormat } from "@/hooks/useFormat";
import { rangeText } from "./describe";
import RangePicker from "./RangePicker";

/** Shows a chosen `range` of days, if there is one, and opens the picker. */
export default function RangeChip({ range, onChoose, style }) {
    const { t } = useTranslation("performance");
    const format = useFormat();
    const { today } = useClock();
    const [picking, setPicking] = useState(false);

    function choose(days) {
        setPicking(false);
        onChoose(days);
    }

    return (
        <>
            <Chip
                icon="calendar-range"
                label={range ? rangeText(range, { format, today }) : t("range.dates")}
                selected={Boolean(range)}
                onPress={() => setPicking(true)}
                style={style}
            />
            {picking && <RangePicker range={range} onChoose={choose} onClose={() => setPicking(false)} />}
        </>
    );
}
