import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { TAB_ICONS } from "@/navigation/tabs";

/** `go(name, params)` opens a tab or a stack screen from anywhere. */
export function useGo() {
    const navigation = useNavigation();
    return useCallback(
        (name, params) =>
            name in TAB_ICONS
                ? navigation.navigate("Tabs", { screen: name, params }, { pop: true })
                : navigation.navigate(name, params),
        [navigation],
    );
}
