import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// Some phones have no motor, and a missed haptic is no fault.
const onPhones = (play) => () => {
    if (Platform.OS !== "web") play().catch(() => {});
};

export const haptics = {
    select: onPhones(async () => Haptics.selectionAsync()),
    success: onPhones(async () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
    failure: onPhones(async () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
