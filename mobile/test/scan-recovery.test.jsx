import { cleanup, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { getPendingResultAsync, launchCameraAsync } from "expo-image-picker";
import { Linking, Platform } from "react-native";
import ScanScreen from "@/screens/scan";
import { press, renderApp, renderScreen } from "./support/render";

jest.mock("expo-image-picker", () => ({
    requestCameraPermissionsAsync: async () => ({ granted: true }),
    launchCameraAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
}));

const FIRST_URI = "file:///first.jpg";
const SECOND_URI = "file:///second.jpg";

const createResult = (uri) => ({ canceled: false, assets: [{ uri, width: 900, height: 1200 }] });
const getDisplayedUris = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);

async function takeFirstPart() {
    launchCameraAsync.mockResolvedValueOnce(createResult(FIRST_URI));
    await renderScreen(ScanScreen);
    await press(/A long slip/);
    await screen.findByRole("button", { name: "Remove photo 1" });
}

async function interruptSecondPart() {
    await takeFirstPart();
    launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    await press("Next part");
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalledTimes(2));
}

async function restartApp({ pendingResult = null, profile } = {}) {
    cleanup();
    getPendingResultAsync.mockResolvedValue(pendingResult);
    await renderApp({ profile });
}

beforeEach(() => {
    launchCameraAsync.mockReset();
    Linking.getInitialURL.mockResolvedValue(null);
});

if (Platform.OS === "android") {
    test("a pending photo reopens Scan at the next start", async () => {
        await restartApp({ pendingResult: createResult(FIRST_URI) });
        expect(getDisplayedUris()).toEqual([FIRST_URI]);
    });

    test("the earlier parts of a slip are recovered before the pending photo", async () => {
        await interruptSecondPart();
        await restartApp({ pendingResult: createResult(SECOND_URI) });
        expect(getDisplayedUris()).toEqual([FIRST_URI, SECOND_URI]);
    });

    test.each([null, { code: "ERR_FAILED_TO_PICK_MEDIA" }])(
        "the earlier parts are recovered when the pending result is %j",
        async (pendingResult) => {
            await interruptSecondPart();
            await restartApp({ pendingResult });
            expect(getDisplayedUris()).toEqual([FIRST_URI]);
        },
    );

    test("images are recovered only once", async () => {
        await interruptSecondPart();
        await restartApp();
        await restartApp();
        expect(screen.UNSAFE_queryByType(ScanScreen)).toBeNull();
    });

    test("a picker that returned leaves nothing to recover", async () => {
        await takeFirstPart();
        launchCameraAsync.mockResolvedValueOnce(createResult(SECOND_URI));
        await press("Next part");
        await screen.findByRole("button", { name: "Remove photo 2" });
        await restartApp();
        expect(screen.UNSAFE_queryByType(ScanScreen)).toBeNull();
    });

    test("a guest does not get the photo of an ended session", async () => {
        await restartApp({ pendingResult: createResult(FIRST_URI), profile: null });
        expect(screen.UNSAFE_queryByType(ScanScreen)).toBeNull();
    });
} else {
    test("iOS does not request a pending result", async () => {
        await restartApp();
        expect(getPendingResultAsync).not.toHaveBeenCalled();
    });
}
