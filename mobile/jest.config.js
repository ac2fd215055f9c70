const COMPILED_PACKAGES = [
    "react-native",
    "@react-native",
    "expo",
    "@expo",
    "@react-navigation",
    "standard-navigation",
    "@shopify/flash-list",
    "@material",
    "color",
];

const project = (platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/test/**/*.test.{js,jsx}"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED_PACKAGES.join("|")})`],
    moduleNameMapper: {
        "^@/(.*)$": "<rootDir>/$1",
        "^@billing$": "<rootDir>/../dev/billing/client.js",
        "^@push-channel$": "<rootDir>/../adapters/push-channel/index.js",
    },
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 60_000 };
