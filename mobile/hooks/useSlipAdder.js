import { useGo } from "./useGo";

/** `adderOf(selection, player)` gives the action that starts a slip with it, or null unless the match is to come. */
export function useSlipAdder(match) {
    const go = useGo();
    return function adderOf(selection, player) {
        if (!selection || match?.status !== "scheduled") return null;
        const { market, pick, line } = selection;
        return () => go("SlipEditor", { add: { match, market, pick, line, player } });
    };
}
