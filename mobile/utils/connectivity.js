import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { backendUrl } from "./backendUrl";

/** Tells the query cache when the phone goes online or offline, and when the app comes to the front. */
export function watchConnectivity() {
    NetInfo.configure({ reachabilityUrl: `${backendUrl}/health`, reachabilityTest: async (response) => response.ok });
    onlineManager.setEventListener((setOnline) =>
        NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
    );
    AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
}
