import * as SecureStore from "expo-secure-store";

const KEY = "novanta.token";

export const readToken = () => SecureStore.getItemAsync(KEY);
export const writeToken = (token) => (token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY));
