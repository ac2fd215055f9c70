import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { fontFiles } from "@/assets/themes/fontFiles";
import ErrorBoundary from "@/components/navigation/ErrorBoundary";
import Providers from "@/context/Providers";
import { useDeferredMount } from "@/hooks/useDeferredMount";
import Navigation from "@/navigation";
import { prefetchLeagueFilter } from "@/screens/live/useFilters";
import { restoreLanguage } from "@/utils/i18n";
import { persistQueryCache, queryClient, restoreQueryCache } from "@/utils/queryCache";
import { restoreSession } from "@/utils/session";

SplashScreen.preventAutoHideAsync();

/** Reads all persisted state concurrently, so that Live renders its cached matches in its first pass. */
const restoreState = () =>
    Promise.allSettled([restoreSession(), restoreLanguage(), restoreQueryCache(), prefetchLeagueFilter(queryClient)]);

/** Starts after the first frame, since a write serializes the whole cache. */
function QueryCachePersister() {
    const isMounted = useDeferredMount();
    useEffect(() => {
        if (isMounted) return persistQueryCache();
    }, [isMounted]);
    return null;
}

export default function App() {
    const [fontsLoaded, fontError] = useFonts(fontFiles);
    const [isRestored, setIsRestored] = useState(false);
    const isReady = isRestored && (fontsLoaded || Boolean(fontError));

    useEffect(() => {
        restoreState().then(() => setIsRestored(true));
    }, []);

    useEffect(() => {
        if (isReady) SplashScreen.hideAsync();
    }, [isReady]);

    return (
        <SafeAreaProvider>
            <StatusBar style="light" />
            {isReady && (
                <ErrorBoundary>
                    <QueryClientProvider client={queryClient}>
                        <Providers>
                            <Navigation />
                        </Providers>
                    </QueryClientProvider>
                    <QueryCachePersister />
                </ErrorBoundary>
            )}
        </SafeAreaProvider>
    );
}
