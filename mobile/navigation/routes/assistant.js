export default {
    tabs: [],
    screens: [
        {
            name: "Assistant",
            getComponent: () => require("@/screens/assistant").default,
            path: "assistant",
            options: { animation: "slide_from_bottom" },
        },
    ],
};
