import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { fontFiles } from "@/assets/themes/fontFiles";
import ErrorBoundary from "@/components/navigation/ErrorBoundary";
import Providers from "@/context/Providers";
import Navigation from "@/navigation";
import { restoreLanguage } from "@/utils/i18n";
import { persistOptions, queryClient } from "@/utils/queryCache";
import { restoreSession } from "@/utils/session";

SplashScreen.preventAutoHideAsync();

export default function App() {
    const [fontsLoaded, fontError] = useFonts(fontFiles);
    const [restored, setRestored] = useState(false);
    const ready = restored && (fontsLoaded || Boolean(fontError));

    useEffect(() => {
        Promise.allSettled([restoreLanguage(), restoreSession()]).then(() => setRestored(true));
    }, []);

    useEffect(() => {
        if (ready) SplashScreen.hideAsync();
    }, [ready]);

    if (!ready) return null;
    return (
        <SafeAreaProvider>
            <StatusBar style="light" />
            <ErrorBoundary>
                <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                    <Providers>
                        <Navigation />
                    </Providers>
                </PersistQueryClientProvider>
            </ErrorBoundary>
        </SafeAreaProvider>
    );
}
