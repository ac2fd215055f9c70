import { createStore } from "./store";

const tappedSlip = createStore(null);
const shown = new Map();

export async function readPermission() {
    if (!("Notification" in window)) return "denied";
    return (await navigator.permissions.query({ name: "notifications" })).state;
}

export const askPermission = () => Notification.requestPermission();

// A page cannot open the browser's settings.
export const openPermissionSettings = null;

// A browser has no channels to prepare.
export function prepareNotifications() {}

export const showNotification = ({ id, slipId, title, body }) =>
    new Promise((resolve, reject) => {
        const notification = new Notification(title, { body, tag: id });
        shown.set(id, notification);
        notification.onshow = resolve;
        notification.onerror = reject;
        notification.onclick = () => {
            window.focus();
            notification.close();
            tappedSlip.set(slipId);
        };
    });

export function dismissNotifications() {
    shown.forEach((notification) => notification.close());
    shown.clear();
}

export const onNotificationTap = tappedSlip.subscribe;
