import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

function stateOf({ granted, canAskAgain }) {
    if (granted) return "granted";
    return canAskAgain ? "prompt" : "denied";
}

/** "granted", "denied", or "prompt" while the system may still ask the user. */
export const readPermission = async () => stateOf(await Notifications.getPermissionsAsync());

export const askPermission = () => Notifications.requestPermissionsAsync();

export const openPermissionSettings = () => Linking.openSettings();
