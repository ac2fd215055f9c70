import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider, notifyManager, onlineManager } from "@tanstack/react-query";
import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native";
import Providers from "@/context/Providers";
import { profileQuery } from "@/interfaces/routes/profile";
import { statusQuery } from "@/interfaces/routes/status";
import { i18n } from "@/utils/i18n";
import { queryClient } from "@/utils/queryCache";
import { sessionToken } from "@/utils/session";
import { socket } from "@/utils/socket";
import { fakeRoutes } from "./routes";
import { sampleProfile, sampleStatus } from "./samples";

const Stack = createNativeStackNavigator();

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(async () => {
    cleanup();
    queryClient.clear();
    onlineManager.setOnline(true);
    await AsyncStorage.clear();
});

/**
 * Renders a screen inside the app's providers, on faked routes. `profile` holds fields of the signed-in account, or
 * is null for a guest. Gives `routes` to change, the `calls` made, and the screens `opened` as `{ name, params }`.
 */
export async function renderScreen(Screen, { routes: own, params, language = "en", profile: fields = {} } = {}) {
    const profile = fields && sampleProfile({ language, ...fields });
    const routes = { "GET /status": sampleStatus(), "GET /me": profile, ...own };
    const calls = fakeRoutes(routes);
    const opened = [];

    await i18n.changeLanguage(language);
    await queryClient.prefetchQuery(statusQuery);
    sessionToken.set(profile && "token");
    if (profile) queryClient.setQueryData(profileQuery.queryKey, profile);

    function record({ type, payload = {} }) {
        const { name = type, params: given } = payload;
        opened.push(name === "Tabs" ? { name: given.screen, params: given.params } : { name, params: given });
    }

    render(
        <QueryClientProvider client={queryClient}>
            <Providers>
                <NavigationContainer onUnhandledAction={record}>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                        <Stack.Screen name="Tested" component={Screen} initialParams={params} />
                    </Stack.Navigator>
                </NavigationContainer>
            </Providers>
        </QueryClientProvider>,
    );
    await act(async () => {});
    return { routes, calls, opened };
}

export async function press(name, role = "button") {
    fireEvent.press(await screen.findByRole(role, { name }));
}

/** Delivers a socket event to the app. */
export const pushEvent = (event, payload) => act(async () => void socket.receive(event, payload));
