import ScanScreen from "@/screens/scan";
import SlipEditorScreen from "@/screens/slip-editor";

export default {
    tabs: [],
    screens: [
        { name: "Scan", component: ScanScreen, path: "scan" },
        { name: "SlipEditor", component: SlipEditorScreen, path: "editor" },
    ],
};
