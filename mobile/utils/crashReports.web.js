// Bugsnag's Expo client runs only on phones. In a browser, React writes a caught error to the console.
export function startCrashReports() {}

export function reportCrash() {}
