import AssistantScreen from "@/screens/assistant";

export default {
    tabs: [],
    screens: [
        {
            name: "Assistant",
            component: AssistantScreen,
            path: "assistant",
            options: { animation: "slide_from_bottom" },
        },
    ],
};
