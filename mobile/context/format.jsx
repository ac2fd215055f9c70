import { createContext, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormat } from "@/utils/format";
import { useClock } from "./clock";

export const FormatContext = createContext(null);

/** Creates the formatters once per language and day, rather than once per component. */
export function FormatProvider({ children }) {
    const { language } = useTranslation().i18n;
    const clock = useClock();
    const format = useMemo(() => createFormat(language, clock), [language, clock]);
    return <FormatContext value={format}>{children}</FormatContext>;
}
