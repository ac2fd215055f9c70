import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useClock } from "@/context/clock";
import { createFormat } from "@/utils/format";

/** Numbers, money, odds, dates, times and countries in the current language. */
export function useFormat() {
    const { language } = useTranslation().i18n;
    const clock = useClock();
    return useMemo(() => createFormat(language, clock), [language, clock]);
}
