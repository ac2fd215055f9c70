import { Alert, Platform } from "react-native";
import { sheetWords } from "./sheet-words";

/** Stands where the store's payment sheet would. */
export function askForOutcome() {
    const { title, message, choices, cancel } = sheetWords();
    return new Promise((resolve) => {
        const onDismiss = () => resolve("cancelled");
        const buttons = Object.entries(choices).map(([outcome, text]) => ({ text, onPress: () => resolve(outcome) }));
        // Android has room for three buttons, and cancels with a tap outside.
        if (Platform.OS === "ios") buttons.push({ text: cancel, style: "cancel", onPress: onDismiss });
        Alert.alert(title, message, buttons, { cancelable: true, onDismiss });
    });
}
