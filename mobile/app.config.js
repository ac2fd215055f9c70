const english = require("./assets/native/en.json");
const scheme = require("./assets/themes/scheme.json");

const IDENTIFIER = "app.novanta";

module.exports = {
    name: "Novanta",
    slug: "novanta",
    version: "1.0.0",
    scheme: "novanta",
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: scheme.surface,
    primaryColor: scheme.primary,
    icon: "./assets/images/icon.png",
    locales: { en: "./assets/native/en.json", it: "./assets/native/it.json" },
    updates: { enabled: false },
    ios: {
        bundleIdentifier: IDENTIFIER,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            CFBundleAllowMixedLocalizations: true,
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        },
    },
    android: {
        package: IDENTIFIER,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: "./assets/images/adaptive-icon.png",
            monochromeImage: "./assets/images/adaptive-icon.png",
            backgroundColor: scheme.primary,
        },
        permissions: ["android.permission.CAMERA", "android.permission.POST_NOTIFICATIONS"],
        blockedPermissions: ["android.permission.RECORD_AUDIO", "android.permission.SYSTEM_ALERT_WINDOW"],
    },
    web: { output: "single", favicon: "./assets/images/splash.png", themeColor: scheme.surface },
    plugins: [
        "expo-font",
        ["expo-localization", { supportedLocales: ["en", "it"] }],
        ["expo-secure-store", { faceIDPermission: false }],
        [
            "expo-splash-screen",
            { image: "./assets/images/splash.png", imageWidth: 112, backgroundColor: scheme.surface },
        ],
        ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: scheme.primary }],
        ["expo-widgets", { bundleIdentifier: `${IDENTIFIER}.widgets`, groupIdentifier: `group.${IDENTIFIER}` }],
        [
            "expo-image-picker",
            {
                cameraPermission: english.ios.NSCameraUsageDescription,
                photosPermission: english.ios.NSPhotoLibraryUsageDescription,
                microphonePermission: false,
            },
        ],
    ],
};
