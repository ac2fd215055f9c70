import Bugsnag from "@bugsnag/expo";

const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;

export function startCrashReports() {
    // Request and log breadcrumbs could hold what a user searched for.
    if (apiKey) Bugsnag.start({ apiKey, enabledBreadcrumbTypes: ["error", "state"] });
}

export function reportCrash(error) {
    if (apiKey) Bugsnag.notify(error);
}
