export default {
    tabs: [],
    screens: [
        { name: "Scan", getComponent: () => require("@/screens/scan").default, path: "scan" },
        { name: "SlipEditor", getComponent: () => require("@/screens/slip-editor").default, path: "editor" },
    ],
};
