import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

const { HIGH, LOW } = Notifications.AndroidImportance;
const IMPORTANCE = { penalty: HIGH, settled: HIGH, activity: LOW };

let channelsReady;

function stateOf({ granted, canAskAgain }) {
    if (granted) return "granted";
    return canAskAgain ? "prompt" : "denied";
}

/** "granted", "denied", or "prompt" while the system may still ask the user. */
export const readPermission = async () => stateOf(await Notifications.getPermissionsAsync());

export const askPermission = () => Notifications.requestPermissionsAsync();

export const openPermissionSettings = () => Linking.openSettings();

/** Lets notifications show over the open app, and gives Android a channel for each topic, named by `nameOf(topic)`. */
export function prepareNotifications(nameOf) {
    Notifications.setNotificationHandler({
        handleNotification: async ({ request }) => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: request.content.data?.topic !== "activity",
            shouldSetBadge: false,
        }),
    });
    if (Platform.OS !== "android") return;
    channelsReady = Promise.all(
        Object.entries(IMPORTANCE).map(([topic, importance]) =>
            Notifications.setNotificationChannelAsync(topic, { name: nameOf(topic), importance }),
        ),
    );
}

/** Shows a notification now, in place of any with the same `id`. It rejects where the system cannot. */
export async function showNotification({ id, topic, slipId, ...content }) {
    await channelsReady;
    await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { sound: true, ...content, data: { topic, slipId } },
        trigger: Platform.OS === "android" ? { channelId: topic } : null,
    });
}

export const dismissNotifications = () => Notifications.dismissAllNotificationsAsync();

/** Calls `open(slipId)` for each tapped notification, and for the one that launched the app. */
export function onNotificationTap(open) {
    function answer(response) {
        const slipId = response?.notification.request.content.data?.slipId;
        if (!slipId) return;
        Notifications.clearLastNotificationResponse();
        open(slipId);
    }

    answer(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    return () => subscription.remove();
}
