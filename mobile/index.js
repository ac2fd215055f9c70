import { registerRootComponent } from "expo";
import App from "@/App";
import { watchConnectivity } from "@/utils/connectivity";
import { startCrashReports } from "@/utils/crashReports";

// Bugsnag listens to NetInfo too, so NetInfo must be configured first.
watchConnectivity();
startCrashReports();
registerRootComponent(App);
