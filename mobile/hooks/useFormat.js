import { useContext } from "react";
import { FormatContext } from "@/context/format";

/** Numbers, money, odds, dates, times and countries in the current language. */
export const useFormat = () => useContext(FormatContext);
