export default {
    tabs: [{ name: "Analysis", getComponent: () => require("@/screens/analysis").default, path: "analysis" }],
    screens: [
        { name: "Match", getComponent: () => require("@/screens/match").default, path: "match/:matchId" },
        { name: "Team", getComponent: () => require("@/screens/team").default, path: "team/:teamId" },
        { name: "Player", getComponent: () => require("@/screens/player").default, path: "player/:playerId" },
        { name: "Leaderboards", getComponent: () => require("@/screens/leaderboards").default, path: "leaderboards" },
        { name: "Filters", getComponent: () => require("@/screens/filters").default, path: "filters" },
    ],
};
