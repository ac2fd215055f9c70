export default {
    screens: [
        { name: "Performance", getComponent: () => require("@/screens/performance").default, path: "performance" },
        {
            name: "PerformanceSlips",
            getComponent: () => require("@/screens/performance-slips").default,
            path: "performance/slips",
        },
        { name: "Import", getComponent: () => require("@/screens/import").default, path: "import" },
    ],
};
