import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "@/assets/themes/theme";

/**
 * `bottom` is the height taken by the tab bar or the home bar.
 * `content` is the `contentContainerStyle` of a page's list: gutters, and room to scroll clear of what floats.
 */
export function usePageInsets({ floating = false } = {}) {
    const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
    const edge = Math.max(useSafeAreaInsets().bottom, spacing.md);
    const bottom = edge + (inTabs ? sizes.tabBar : 0);
    const paddingBottom = bottom + spacing.lg + (floating ? sizes.button + spacing.md : 0);
    return {
        inTabs,
        edge,
        bottom,
        content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom },
    };
}
