import { addDays } from "@novanta/rules/days.js";
import { useCallback, useMemo, useState } from "react";
import { useClock } from "@/context/clock";
import { daysFrom } from "@/utils/calendar";

const REACH = 10;

const stripAround = (day) => daysFrom(addDays(day, -REACH), REACH * 2 + 1);

/** The day shown and the days of the strip. Until another day is chosen, they follow today across midnight. */
export function useChosenDay() {
    const { today } = useClock();
    const [choice, setChoice] = useState(null);
    const { day, centre } = choice ?? { day: today, centre: today };
    const days = useMemo(() => stripAround(centre), [centre]);

    // Choosing a day at either end of the strip moves the strip on.
    const choose = useCallback(
        (next) =>
            setChoice(next === today ? null : { day: next, centre: days.slice(2, -2).includes(next) ? centre : next }),
        [centre, days, today],
    );
    return { day, days, choose };
}
