import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

const KEY = "novanta.token";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// iOS keeps the keychain when the app is deleted. This mark goes with the app, so a new install starts signed out.
const OWN_TOKEN_MARK = "novanta.signedIn";

export async function readToken() {
    return (await AsyncStorage.getItem(OWN_TOKEN_MARK)) ? SecureStore.getItemAsync(KEY, OPTIONS) : null;
}

export const writeToken = (token) =>
    Promise.all(
        token
            ? [SecureStore.setItemAsync(KEY, token, OPTIONS), AsyncStorage.setItem(OWN_TOKEN_MARK, "true")]
            : [SecureStore.deleteItemAsync(KEY, OPTIONS), AsyncStorage.removeItem(OWN_TOKEN_MARK)],
    );
