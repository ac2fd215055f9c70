export default {
    tabs: [{ name: "Live", getComponent: () => require("@/screens/live").default, path: "live" }],
    screens: [],
};
