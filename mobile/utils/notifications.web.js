export async function readPermission() {
    if (!("Notification" in window)) return "denied";
    return (await navigator.permissions.query({ name: "notifications" })).state;
}

export const askPermission = () => Notification.requestPermission();

// A page cannot open the browser's settings.
export const openPermissionSettings = null;
