const { withEntitlementsPlist } = require("expo/config-plugins");
const english = require("./assets/native/en.json");
const scheme = require("./assets/themes/scheme.json");

const IDENTIFIER = process.env.APP_IDENTIFIER || "app.novanta";
const BUILD_NUMBER = process.env.BUILD_NUMBER || "1";

// Other plugins claim Apple's push service, which the default channel's local notifications do not use.
const withoutRemotePush = (config) =>
    withEntitlementsPlist(config, (mod) => {
        if (!process.env.PUSH_CHANNEL_MODULE) delete mod.modResults["aps-environment"];
        return mod;
    });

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
        buildNumber: BUILD_NUMBER,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            CFBundleAllowMixedLocalizations: true,
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        },
    },
    android: {
        package: IDENTIFIER,
        versionCode: Number(BUILD_NUMBER),
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: "./assets/images/adaptive-icon.png",
            monochromeImage: "./assets/images/adaptive-icon.png",
            backgroundColor: scheme.primary,
        },
        permissions: ["android.permission.CAMERA", "android.permission.POST_NOTIFICATIONS"],
        blockedPermissions: [
            "android.permission.READ_EXTERNAL_STORAGE",
            "android.permission.RECEIVE_BOOT_COMPLETED",
            "android.permission.RECORD_AUDIO",
            "android.permission.SYSTEM_ALERT_WINDOW",
            "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
        ],
    },
    web: { output: "single", favicon: "./assets/images/splash.png", themeColor: scheme.surface },
    plugins: [
        // The first in the list has the last word.
        withoutRemotePush,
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
