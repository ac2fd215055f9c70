// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { Platform } from "react-native";
import en from "@/assets/locales/en";
import it from "@/assets/locales/it";

const STORAGE_KEY = "novanta.language";
const NAMESPACES = Object.keys(en);

const LANGUAGES = ["it", "en"];

const deviceLanguage = getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode;

export const i18n = createInstance();

if (Platform.OS === "web") i18n.on("languageChanged", (language) => (document.documentElement.lang = language));

i18n.use(initReactI18next).init({
    resources: { en, it },
    lng: deviceLanguage ?? "en",
    fallbackLng: "en",
    ns: NAMESPACES,
    defaultNS: "common",
    fallbackNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false },
});

// i18next emits `languageChanged` even for the current language, which re-renders every translated component.
async function changeLanguage(language) {
    if (language !== i18n.language) await i18n.changeLanguage(language);
}

export async function restoreLanguage() {
    const storedLanguage = await AsyncStorage.getItem(STORAGE_KEY);
    if (LANGUAGES.includes(storedLanguage)) await changeLanguage(storedLanguage);
}

export async function applyLanguage(language) {
    await changeLanguage(language);
    await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** A failure in the user's words, from `reasons.<reason>` in any namespace. Its details fill the text's blanks. */
export function wordError(error) {
    return i18n.t([`reasons.${error?.reason}`, "reasons.server_error"], { ns: NAMESPACES, replace: error?.details });
}
