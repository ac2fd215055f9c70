import * as Clipboard from "expo-clipboard";

export async function shareText(text) {
    if (!navigator.share) return { copied: await Clipboard.setStringAsync(text) };
    // Closing the sheet rejects.
    await navigator.share({ text }).catch(() => {});
    return { copied: false };
}
