import { addDays } from "@novanta/rules/days.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, Choices } from "@/components/base";
import MonthPicker from "@/components/calendar/MonthPicker";
import Sheet from "@/components/modals/Sheet";
import { useClock } from "@/context/clock";
import { useFormat } from "@/hooks/useFormat";

export default function DayChips({ day, onChoose }) {
    const { t } = useTranslation("analysis");
    const format = useFormat();
    const { today } = useClock();
    const [picking, setPicking] = useState(false);
    const near = [today, addDays(today, 1)];
    const isFar = !near.includes(day);

    function pick(next) {
        setPicking(false);
        onChoose(next);
    }

    return (
        <>
            <Choices options={near} value={day} labelOf={format.day} onChange={onChoose} />
            <Chip
                icon="calendar-month"
                label={isFar ? format.day(day, "short") : t("fixtures.date")}
                selected={isFar}
                onPress={() => setPicking(true)}
            />
            <Sheet visible={picking} title={t("live:calendar.title")} onClose={() => setPicking(false)}>
                <MonthPicker day={day} onChoose={pick} />
            </Sheet>
        </>
    );
}
