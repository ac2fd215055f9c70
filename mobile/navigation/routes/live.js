import LiveScreen from "@/screens/live";

export default { tabs: [{ name: "Live", component: LiveScreen, path: "live" }], screens: [] };
