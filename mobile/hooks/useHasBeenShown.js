import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** False for a screen that has only ever lain under another, as Live does when a link opens the app. */
export function useHasBeenShown() {
    const focused = useIsFocused();
    const [shown, setShown] = useState(focused);
    if (focused && !shown) setShown(true);
    return shown;
}
