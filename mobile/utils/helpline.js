import { HELPLINES } from "@novanta/rules/helplines.js";
import { getLocales } from "expo-localization";
import { Linking } from "react-native";

export const helplineCountry = getLocales()[0]?.regionCode === "GB" ? "GB" : "IT";

// A tablet cannot dial, and the number is on the screen anyway.
export const callHelpline = () =>
    Linking.openURL(`tel:${HELPLINES[helplineCountry].replaceAll(" ", "")}`).catch(() => {});
