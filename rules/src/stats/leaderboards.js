import { parseMarket } from "../markets/codes.js";
import { PLAYER_METRICS } from "./player-metrics.js";
import { teamMetric } from "./team-metrics.js";

/** The markets that the Leaderboards screen offers. Any other metric can be ranked too. */
export const LEADERBOARDS = {
    teams: [
        "over_2_5",
        "over_1_5",
        "over_3_5",
        "btts",
        "over_0_5_1h",
        "goals",
        "goals_for",
        "goals_against",
        "clean_sheet",
        "corners",
        "corners_for",
        "corners_over_9_5",
        "cards",
        "cards_for",
        "cards_over_4_5",
        "shots_for",
        "shots_on_target_for",
        "fouls_for",
    ],
    players: ["shots", "shots_on_target", "goals", "assists", "yellow_cards", "fouls", "saves", "rating"],
};

const SYNONYMS = new Map([
    ["over", "over_2_5"],
    ["goal_average", "goals"],
    ["yellow", "yellow_cards"],
]);

/** The metric that a leaderboard's market names, with its key. Null if there is none. */
export function leaderboardMetric(of, market) {
    const { player, half, firstOnly, counts } = parseMarket(market) ?? {};
    const ranksItsCount = of === "players" && player && !half && !firstOnly;
    const key = ranksItsCount ? counts : (SYNONYMS.get(market) ?? market);
    const metric = of === "teams" ? teamMetric(key) : Object.hasOwn(PLAYER_METRICS, key) && PLAYER_METRICS[key];
    return metric ? { key, ...metric } : null;
}
