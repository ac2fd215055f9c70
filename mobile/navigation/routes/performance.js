import ImportScreen from "@/screens/import";
import PerformanceScreen from "@/screens/performance";
import PerformanceSlipsScreen from "@/screens/performance-slips";

export default {
    screens: [
        { name: "Performance", component: PerformanceScreen, path: "performance" },
        { name: "PerformanceSlips", component: PerformanceSlipsScreen, path: "performance/slips" },
        { name: "Import", component: ImportScreen, path: "import" },
    ],
};
