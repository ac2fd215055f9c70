import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import TabBar from "@/components/navigation/TabBar";
import SlipWatcher from "@/components/push/SlipWatcher";
import { useGate } from "@/hooks/useGate";
import { tabs } from "./routes";

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
    const { allows } = useGate();
    const shown = tabs.filter(({ feature }) => !feature || allows(feature));
    return (
        <>
            <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
                {shown.map(({ name, component }) => (
                    <Tabs.Screen key={name} name={name} component={component} />
                ))}
            </Tabs.Navigator>
            {allows("slips") && <SlipWatcher />}
        </>
    );
}
