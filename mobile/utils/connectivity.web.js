import { onlineManager } from "@tanstack/react-query";

/** The query cache follows a browser's network and focus by itself, but always starts as online. */
export function watchConnectivity() {
    onlineManager.setOnline(navigator.onLine);
}
