import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Linking } from "react-native";
import { colors } from "@/assets/themes/theme";
import { useAccount } from "@/context/account";
import { backendUrl } from "@/utils/backendUrl";
import { screens, tabs } from "./routes";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const linking = {
    prefixes: ["novanta://", backendUrl],
    // The default has a 150 ms timeout, which drops the launch URL on a slow start.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
        path: "app",
        initialRouteName: "Tabs",
        screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
    },
};

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.surface } };
const documentTitle = { enabled: false };
// From iOS 26 a swipe anywhere would go back, also on a slider or a chart.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

export default function Navigation() {
    const { loading, signOutCount } = useAccount();
    if (loading) return null;

    // Signing out changes the group's key, which closes every screen along with what it held.
    return (
        <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
            <Stack.Navigator screenOptions={screenOptions}>
                <Stack.Group navigationKey={String(signOutCount)}>
                    <Stack.Screen name="Tabs" component={TabNavigator} />
                    {screens.map(({ path, ...screen }) => (
                        <Stack.Screen key={screen.name} {...screen} />
                    ))}
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
