import AnalysisScreen from "@/screens/analysis";
import FiltersScreen from "@/screens/filters";
import LeaderboardsScreen from "@/screens/leaderboards";
import MatchScreen from "@/screens/match";
import PlayerScreen from "@/screens/player";
import TeamScreen from "@/screens/team";

export default {
    tabs: [{ name: "Analysis", component: AnalysisScreen, path: "analysis" }],
    screens: [
        { name: "Match", component: MatchScreen, path: "match/:matchId" },
        { name: "Team", component: TeamScreen, path: "team/:teamId" },
        { name: "Player", component: PlayerScreen, path: "player/:playerId" },
        { name: "Leaderboards", component: LeaderboardsScreen, path: "leaderboards" },
        { name: "Filters", component: FiltersScreen, path: "filters" },
    ],
};
