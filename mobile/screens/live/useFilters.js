import { isInPlay } from "@novanta/rules/match/clock.js";
import { useState } from "react";
import { prefetchStoredState, useStoredState } from "@/hooks/useStoredState";

const LEAGUE_FILTER_NAME = "leagues";

export const prefetchLeagueFilter = (client) => prefetchStoredState(client, LEAGUE_FILTER_NAME);

/** The filters of Live. Only the choice of leagues is remembered. */
export function useFilters() {
    const [leagueIds, setLeagueIds, loading] = useStoredState(LEAGUE_FILTER_NAME, []);
    const [live, setLive] = useState(false);
    const [onSlips, setOnSlips] = useState(false);

    function clear() {
        setLeagueIds([]);
        setLive(false);
        setOnSlips(false);
    }

    function apply(matches, slipCounts) {
        const leagues = new Set(leagueIds);
        return matches.filter(
            (match) =>
                (leagues.size === 0 || leagues.has(match.leagueId)) &&
                (!live || isInPlay(match)) &&
                (!onSlips || slipCounts.has(match.id)),
        );
    }

    const active = live || onSlips || leagueIds.length > 0;
    return { leagueIds, setLeagueIds, live, setLive, onSlips, setOnSlips, loading, active, clear, apply };
}
