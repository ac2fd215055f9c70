import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Tells the query cache when the phone goes online or offline, and when the app comes to the front. */
export function watchConnectivity() {
    // By default NetInfo asks Google every minute whether the internet can be reached.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    onlineManager.setEventListener((setOnline) =>
        NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
    );
    AppState.addEventListener("change", (state) => {
        // iOS tells a suspended app nothing of the network.
        if (state === "active") NetInfo.refresh();
        focusManager.setFocused(state === "active");
    });
}
