import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider, notifyManager, onlineManager } from "@tanstack/react-query";
import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import Providers from "@/context/Providers";
import { profileQuery } from "@/interfaces/routes/profile";
import { statusQuery } from "@/interfaces/routes/status";
import Navigation from "@/navigation";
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

// A browser draws text that is outside a Text, and a phone does not.
function reportLooseText(nodes, parent) {
    for (const node of [nodes ?? []].flat()) {
        if (typeof node !== "string") reportLooseText(node.children, node.type);
        else if (parent !== "Text") console.error(`"${node}" is outside a Text.`);
    }
}

async function renderInProviders(element, { routes: own, language = "en", profile: fields = {} }) {
    const profile = fields && sampleProfile({ language, ...fields });
    const routes = { "GET /status": sampleStatus(), "GET /me": profile, ...own };
    const calls = fakeRoutes(routes);

    await i18n.changeLanguage(language);
    await queryClient.prefetchQuery(statusQuery);
    sessionToken.set(profile && "token");
    if (profile) queryClient.setQueryData(profileQuery.queryKey, profile);

    let view = null;
    view = render(
        <Profiler id="app" onRender={() => view && reportLooseText(view.toJSON())}>
            <QueryClientProvider client={queryClient}>
                <Providers>{element}</Providers>
            </QueryClientProvider>
        </Profiler>,
    );
    await act(async () => {});
    return { routes, calls };
}

/**
 * Renders a screen inside the app's providers, on faked routes. `profile` holds fields of the signed-in account, or
 * is null for a guest. Gives `routes` to change, the `calls` made, and the screens `opened` as `{ name, params }`.
 */
export async function renderScreen(Screen, { params, ...options } = {}) {
    const opened = [];

    function record({ type, payload = {} }) {
        const { name = type, params: given } = payload;
        opened.push(name === "Tabs" ? { name: given.screen, params: given.params } : { name, params: given });
    }

    const navigator = (
        <NavigationContainer onUnhandledAction={record}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tested" component={Screen} initialParams={params} />
            </Stack.Navigator>
        </NavigationContainer>
    );
    return { ...(await renderInProviders(navigator, options)), opened };
}

/** Like `renderScreen`, with the app's own navigation and all its screens. */
export const renderApp = (options) => renderInProviders(<Navigation />, options);

export async function press(name, role = "button") {
    const target = await screen.findByRole(role, { name });
    await act(async () => void fireEvent.press(target));
}

/** Delivers a socket event to the app. */
export const pushEvent = (event, payload) => act(async () => void socket.receive(event, payload));
