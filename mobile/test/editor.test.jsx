import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { eraseDrafts } from "@/hooks/useDraft";
import ScanScreen from "@/screens/scan";
import SlipEditorScreen from "@/screens/slip-editor";
import { press, renderScreen } from "./support/render";
import { offline, refusal } from "./support/routes";
import { sampleMatch } from "./support/samples";
import { sampleScan, scannedRow } from "./support/scans";

const mockResize = jest.fn();

jest.mock("expo-image-picker", () => {
    const pick = async () => ({ assets: [{ uri: "file:///large.heic", width: 6048, height: 8064 }] });
    return {
        requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
        launchCameraAsync: jest.fn(pick),
        launchImageLibraryAsync: jest.fn(pick),
    };
});

jest.mock("expo-image-manipulator", () => {
    const image = { saveAsync: async () => ({ uri: "file:///small.jpg", width: 2121, height: 2828 }), release() {} };
    const manipulate = () => ({ resize: mockResize, renderAsync: async () => image, release() {} });
    return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
});

const add = { match: sampleMatch(), market: "corners", pick: "over", line: 9.5 };
const routes = { "GET /slips": { items: [{ currency: "GBP" }] }, "GET /matches/search": { items: [] } };

test("a photo is shrunk, sent as a file, and opens in the editor with its flagged row", async () => {
    const append = jest.spyOn(FormData.prototype, "append");
    const crop = { uri: "data:image/jpeg;base64,", aspectRatio: 6 };
    const scan = sampleScan({ selections: [scannedRow({ odds: null, causes: { odds: "unreadable" }, crop })] });
    const { opened } = await renderScreen(ScanScreen, { routes: { "POST /slips/scan": scan } });
    await press("Take a photo");
    await waitFor(() => expect(opened).toEqual([{ name: "SlipEditor", params: { scanned: true } }]));
    expect(mockResize).toHaveBeenCalledWith({ width: 2121 });
    expect(append).toHaveBeenCalledWith("image", { uri: "file:///small.jpg", name: "slip.jpg", type: "image/jpeg" });

    cleanup();
    await renderScreen(SlipEditorScreen, { language: "it", params: opened[0].params });
    expect(await screen.findByText("La quota si legge male")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Salva · 1 riga da completare" })).toBeDisabled();
});

test("with the camera denied, the library and manual entry are offered", async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    const { opened } = await renderScreen(ScanScreen);
    await press("Take a photo");
    expect(await screen.findByText(/can't use the camera/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Choose from library" })).toBeEnabled();
    await press(/Type it in/);
    expect(opened).toEqual([{ name: "SlipEditor" }]);
});

test("a permission denied while the camera launches offers the system settings", async () => {
    launchCameraAsync.mockRejectedValueOnce({ code: "ERR_USER_REJECTED_PERMISSIONS" });
    await renderScreen(ScanScreen);
    await press("Take a photo");
    expect(await screen.findByRole("button", { name: /settings/i })).toBeOnTheScreen();
});

test.each([
    [/offline.*Your photo is still here/, offline],
    [/Try again in a moment/, refusal(429, "reader_busy")],
])("a failed scan says %s and keeps the photo", async (words, answer) => {
    await renderScreen(ScanScreen, { routes: { "POST /slips/scan": answer } });
    await press("Choose from library");
    expect(await screen.findByText(words)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Remove photo 1" })).toBeOnTheScreen();
});

test.each([
    [/isn't a photo we can open/, refusal(415, "not_an_image")],
    [/can't find a slip/, refusal(422, "no_slip")],
    [/more selections than/, refusal(422, "too_many_selections")],
    [/up to 15 MB/, refusal(413, "image_too_large", { limit: 15 })],
    [/up to 60 megapixels/, refusal(413, "too_many_pixels", { limit: 60 })],
])("a permanent refusal says %s and asks for another photo", async (message, response) => {
    await renderScreen(ScanScreen, { routes: { "POST /slips/scan": response } });
    await press("Choose from library");
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Take a photo" })).toBeOnTheScreen();
});

test("several refused images are kept, and can be sent again only after a change", async () => {
    const assets = ["top", "bottom"].map((name) => ({ uri: `file:///${name}.jpg`, width: 600, height: 900 }));
    launchImageLibraryAsync.mockResolvedValueOnce({ assets });
    await renderScreen(ScanScreen, { routes: { "POST /slips/scan": refusal(413, "too_many_images", { limit: 6 }) } });
    await press("Choose from library");
    expect(await screen.findByText(/up to 6 images/)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Try again" })).toBeDisabled();

    await press("Remove photo 2");
    expect(screen.getByRole("button", { name: "Read slip" })).toBeEnabled();
});

test("a bet from Analysis needs only its odds and a stake, in the currency last used", async () => {
    const saving = { ...routes, "POST /slips": { id: "s1" } };
    const { calls, opened } = await renderScreen(SlipEditorScreen, { params: { add }, routes: saving });
    fireEvent.changeText(await screen.findByLabelText("Odds"), "17/20");
    fireEvent.changeText(screen.getByLabelText("Stake"), "10");
    expect(await screen.findByText("£18.50")).toBeOnTheScreen();
    await press("Save slip");
    await waitFor(() => expect(opened).toEqual([{ name: "SlipDetail", params: { slipId: "s1" } }]));
    expect(calls.find(({ route }) => route === "POST /slips").body).toMatchObject({
        currency: "GBP",
        selections: [{ matchId: "m1", market: "corners", line: 9.5, odds: 1.85 }],
    });
});

test("a draft belongs to one account, and is erased with it", async () => {
    await renderScreen(SlipEditorScreen, { params: { add }, routes });
    await screen.findByText("Complete this");
    cleanup();

    await renderScreen(SlipEditorScreen, { profile: { id: "u2" }, routes });
    expect(await screen.findByText("No match found.")).toBeOnTheScreen();
    expect(screen.queryByText("Complete this")).toBeNull();
    cleanup();

    await renderScreen(SlipEditorScreen, { routes });
    expect(await screen.findByText(/as you left it/)).toBeOnTheScreen();
    const storedDrafts = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes("drafts"));
    expect(await storedDrafts()).toHaveLength(1);
    await eraseDrafts("u1");
    expect(await storedDrafts()).toEqual([]);
});
