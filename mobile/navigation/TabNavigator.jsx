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
                {shown.map(({ name, getComponent }) => (
                    <Tabs.Screen key={name} name={name} getComponent={getComponent} />
                ))}
            </Tabs.Navigator>
            {allows("slips") && <SlipWatcher />}
        </>
    );
}
