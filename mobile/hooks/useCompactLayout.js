import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True when the window width, divided by the system font scale, is below MIN_REGULAR_WIDTH points. */
export function useCompactLayout() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH;
}
