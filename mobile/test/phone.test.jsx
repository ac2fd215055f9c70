import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Directory } from "expo-file-system";
import { Image } from "expo-image";
import { useState } from "react";
import { AccessibilityInfo, AppState, Keyboard, Modal, Platform, ScrollView, Switch, TextInput } from "react-native";
import { Field, FormScroller, SwitchRow } from "@/components/base";
import Avatar from "@/components/entities/Avatar";
import Monogram from "@/components/entities/Monogram";
import NameSheet from "@/components/modals/NameSheet";
import { watchConnectivity } from "@/utils/connectivity";
import { changeSession } from "@/utils/session";
import { readToken, writeToken } from "@/utils/tokenStore";
import { press, renderScreen } from "./support/render";

jest.mock("expo-file-system", () => ({
    Paths: { cache: "cache" },
    Directory: jest.fn((_cache, name) => ({ name, delete: jest.fn() })),
}));
jest.mock("expo-secure-store", () => {
    const keychain = new Map();
    return {
        getItemAsync: async (key) => keychain.get(key) ?? null,
        setItemAsync: async (key, value) => keychain.set(key, value),
        deleteItemAsync: async (key) => keychain.delete(key),
    };
});

const onIos = Platform.OS === "ios";
const HIDDEN = { includeHiddenElements: true };

function Renaming() {
    const [open, setOpen] = useState(true);
    return open && <NameSheet title="Rename" label="Name" current="Old" onClose={() => setOpen(false)} />;
}

test("a sheet closes together with its dialog, and on iOS neither is a view controller", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    await renderScreen(Renaming);
    fireEvent.changeText(screen.getByLabelText("Name"), "New");
    await press("Close");
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(onIos ? 0 : 2);
    expect(dismissKeyboard).toHaveBeenCalledTimes(2);

    await press("Discard");
    expect(screen.queryByText("Rename", HIDDEN)).toBeNull();
});

test("on iOS a form scrolls to a field that the keyboard has covered", async () => {
    const box = (top, bottom) => ({ contains: () => true, getBoundingClientRect: () => ({ top, bottom }) });
    await renderScreen(() => <FormScroller />);
    const scroller = screen.UNSAFE_getByType(ScrollView);
    const scrollTo = jest.fn();
    Object.assign(scroller.instance, {
        scrollTo,
        getNativeScrollRef: () => box(100, 400),
        getInnerViewRef: () => box(50, 1000),
    });
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(box(480, 500));

    fireEvent(scroller, "layout", { nativeEvent: { layout: {} } });
    TextInput.State.currentlyFocusedInput.mockRestore();
    expect(scrollTo.mock.calls).toEqual(onIos ? [[{ y: 182 }]] : []);
});

test("a screen reader hears a switch's name and a field's error", async () => {
    await renderScreen(() => (
        <>
            <SwitchRow title="Penalties" value />
            <Field label="Stake" error="Not an amount" />
        </>
    ));
    expect(screen.UNSAFE_getByType(Switch).props.accessibilityLabel).toBe("Penalties");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Not an amount");
});

describe("pictures of teams and players", () => {
    const Badges = () => (
        <>
            <Monogram id="a/1" name="Inter" />
            <Avatar playerId="7" name="Marco Neri" />
            <Avatar name="Giulia Moro" />
        </>
    );

    afterEach(() => {
        delete process.env.EXPO_PUBLIC_TEAM_IMAGE_URL;
        delete process.env.EXPO_PUBLIC_PLAYER_IMAGE_URL;
    });

    test("none is fetched unless a setting names its place", async () => {
        await renderScreen(Badges);
        expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
    });

    test("each replaces its initials once it has loaded", async () => {
        process.env.EXPO_PUBLIC_TEAM_IMAGE_URL = "https://media.test/teams/{id}.png";
        process.env.EXPO_PUBLIC_PLAYER_IMAGE_URL = "https://media.test/players/{id}.png";
        await renderScreen(Badges);
        const images = screen.UNSAFE_getAllByType(Image);
        expect(images.map(({ props }) => props.source)).toEqual([
            "https://media.test/teams/a%2F1.png",
            "https://media.test/players/7.png",
        ]);

        fireEvent(images[0], "load");
        expect(screen.queryByText("IN", HIDDEN)).toBeNull();
        expect(screen.getByText("MN", HIDDEN)).toBeOnTheScreen();
    });
});

test("a token that outlived the app in the keychain signs nobody in", async () => {
    await writeToken("earlier");
    expect(await readToken()).toBe("earlier");
    await AsyncStorage.clear();
    expect(await readToken()).toBeNull();
});

test("signing out erases the copies of photos and histories", async () => {
    await renderScreen(() => null);
    await act(() => changeSession(null));
    const erased = Directory.mock.results.filter(({ value }) => value.delete.mock.calls.length > 0);
    expect(erased.map(({ value }) => value.name)).toEqual([
        "Exports",
        "ImagePicker",
        "ImageManipulator",
        "DocumentPicker",
    ]);
});

test("the network is read again on coming to the front, and no host is probed", () => {
    watchConnectivity();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

    const [, onChange] = AppState.addEventListener.mock.lastCall;
    onChange("background");
    expect(NetInfo.refresh).not.toHaveBeenCalled();
    onChange("active");
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
