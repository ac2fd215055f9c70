import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import TabBar from "@/components/navigation/TabBar";
import { useGate } from "@/hooks/useGate";
import BackgroundTasks from "./BackgroundTasks";
import { tabs } from "./routes";

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
    const { allows } = useGate();
    const allowedTabs = tabs.filter(({ feature }) => !feature || allows(feature));
    return (
        <>
            <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
                {allowedTabs.map(({ name, getComponent }) => (
                    <Tabs.Screen key={name} name={name} getComponent={getComponent} />
                ))}
            </Tabs.Navigator>
            <BackgroundTasks />
        </>
    );
}
