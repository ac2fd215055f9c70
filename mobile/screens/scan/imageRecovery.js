// Android may destroy the app while the camera or the library is open. The picker's promise then never settles.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getPendingResultAsync } from "expo-image-picker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import { useGo } from "@/hooks/useGo";
import { sessionToken } from "@/utils/session";
import { scanImages } from "./scanImages";

const STORAGE_KEY = "novanta.scanImages";

/** Calls `launchPicker`, and keeps the images already selected in storage until it settles. */
export async function launchWithBackup(launchPicker) {
    if (Platform.OS !== "android") return launchPicker();
    // A storage error must not block the picker.
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(scanImages.get())).catch(() => {});
    return launchPicker().finally(() => AsyncStorage.removeItem(STORAGE_KEY).catch(() => {}));
}

async function takeBackupImages() {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    if (json === null) return [];
    await AsyncStorage.removeItem(STORAGE_KEY);
    return JSON.parse(json);
}

async function takeInterruptedImages() {
    const backupImages = await takeBackupImages().catch(() => []);
    const pendingResult = await getPendingResultAsync().catch(() => null);
    return [...backupImages, ...(pendingResult?.assets ?? [])];
}

/** On mount, reopens Scan with the images of an interrupted scan. They are discarded if the session has ended. */
export function useImageRecovery() {
    const go = useGo();

    const openScan = useEffectEvent((images) => {
        if (images.length === 0 || !sessionToken.get()) return;
        scanImages.set(images);
        go("Scan");
    });

    useEffect(() => {
        if (Platform.OS === "android") takeInterruptedImages().then((images) => openScan(images));
    }, []);
}
