import { useGo } from "@/hooks/useGo";

const SCREENS = {
    team: (teamId) => ["Team", { teamId }],
    player: (playerId) => ["Player", { playerId }],
    match: (matchId) => ["Match", { matchId }],
    analysis: (matchId) => ["Match", { matchId, tab: "analysis" }],
    slip: (slipId) => ["SlipDetail", { slipId }],
    performance: (period) => ["Performance", { period }],
};

/** Opens the screen that a reply or one of its rows links to. */
export function useOpenLink() {
    const go = useGo();
    return ({ kind, id }) => go(...SCREENS[kind](id));
}
