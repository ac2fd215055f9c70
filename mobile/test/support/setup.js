import { format } from "node:util";
import { act, configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 10_000 });

const complaints = [];
for (const level of ["error", "warn"]) console[level] = (...parts) => complaints.push(format(...parts));
afterEach(() => expect(complaints.splice(0)).toEqual([]));

// Timers and animation frames, FlashList's among them, set state between a test's steps, so they run within act().
// One that outlasts its test, as a query's for forgetting its data does, must not keep jest's worker alive.
const startTimer = setTimeout;
global.setTimeout = (task, ms, ...values) => startTimer(() => act(() => void task(...values)), ms).unref();

jest.mock("@/utils/backendUrl", () => ({ backendUrl: "http://backend.test" }));
jest.mock("@bugsnag/expo", () => ({ start: jest.fn(), notify: jest.fn() }));
jest.mock("@react-native-async-storage/async-storage", () =>
    jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
    jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("socket.io-client", () => jest.requireActual("./socketClient"));

jest.mock("expo-font", () => ({
    ...jest.requireActual("expo-font"),
    isLoaded: () => true,
    useFonts: () => [true, null],
}));

jest.mock("expo-notifications", () => {
    const permission = async () => ({ status: "granted", granted: true, canAskAgain: true });
    return {
        AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
        AndroidNotificationVisibility: { PUBLIC: 1 },
        getPermissionsAsync: jest.fn(permission),
        requestPermissionsAsync: jest.fn(permission),
        setNotificationHandler: jest.fn(),
        setNotificationChannelAsync: jest.fn(async () => null),
        scheduleNotificationAsync: jest.fn(async () => "notification"),
        dismissNotificationAsync: jest.fn(async () => {}),
        dismissAllNotificationsAsync: jest.fn(async () => {}),
        addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
        getLastNotificationResponse: jest.fn(() => null),
        clearLastNotificationResponse: jest.fn(),
    };
});

jest.mock("expo-widgets", () => jest.requireActual("./widgets"));

// The ring's animation runs on timers, outside act().
jest.mock("react-native-circular-progress", () => ({
    AnimatedCircularProgress: jest.requireActual("react-native-circular-progress").CircularProgress,
}));
