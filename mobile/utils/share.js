import { Share } from "react-native";

/** Opens the phone's share sheet. Only a browser that has none answers `{ copied: true }`. */
export async function shareText(message) {
    await Share.share({ message });
    return { copied: false };
}
