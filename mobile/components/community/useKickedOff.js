import { isUnderWay } from "@novanta/rules/community.js";
import { useClock } from "@/context/clock";

export const useKickedOff = (slip) => isUnderWay(slip, useClock().now());
