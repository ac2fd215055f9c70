import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { gradients, radius, sizes, spacing } from "@/assets/themes/theme";
import Glass from "@/components/base/Glass";
import Icon from "@/components/base/Icon";
import Text from "@/components/base/Text";
import Touchable from "@/components/base/Touchable";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import { usePageInsets } from "@/hooks/usePageInsets";
import { TAB_ICONS } from "@/navigation/tabs";
import { haptics } from "@/utils/haptics";

const ROOMY_TAB_WIDTH = 70;
// The page has faded out by the bar's shoulders, so that none of it shows beside or beneath the bar.
const FADE_STOPS = [0, 0.36];

export default function TabBar({ state, navigation, style }) {
    const { t } = useTranslation();
    const { edge } = usePageInsets();
    const crowded = useWindowDimensions().width / state.routes.length < ROOMY_TAB_WIDTH;
    if (useKeyboardShown()) return null;

    function open(route, selected) {
        const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
        if (selected || event.defaultPrevented) return;
        haptics.select();
        navigation.navigate(route.name, route.params);
    }

    return (
        <View style={[styles.dock, { paddingBottom: edge }, style]}>
            <LinearGradient
                colors={gradients.fade}
                locations={FADE_STOPS}
                style={[StyleSheet.absoluteFill, styles.fade]}
            />
            <Glass role="tablist" style={styles.bar}>
                {state.routes.map((route, index) => {
                    const selected = index === state.index;
                    const tone = selected ? "primary" : "muted";
                    return (
                        <Touchable
                            key={route.key}
                            role="tab"
                            aria-selected={selected}
                            onPress={() => open(route, selected)}
                            style={[styles.tab, !crowded && styles.even]}
                        >
                            <Icon name={TAB_ICONS[route.name]} size={24} tone={tone} />
                            <Text
                                variant="tiny"
                                tone={tone}
                                numberOfLines={1}
                                allowFontScaling={false}
                                style={crowded && styles.tight}
                            >
                                {t(`tabs.${route.name}`)}
                            </Text>
                        </Touchable>
                    );
                })}
            </Glass>
        </View>
    );
}

const styles = StyleSheet.create({
    dock: {
        position: "absolute",
        left: 0,
        right: 0,
        bottom: 0,
        paddingHorizontal: spacing.sm,
        alignItems: "center",
        pointerEvents: "box-none",
    },
    fade: { top: -spacing.lg, pointerEvents: "none" },
    bar: {
        flexDirection: "row",
        width: "100%",
        maxWidth: sizes.column - spacing.lg,
        height: sizes.tabBar,
        paddingHorizontal: spacing.xs,
        borderRadius: radius.bar,
    },
    tab: { flexGrow: 1, minWidth: sizes.target, alignItems: "center", justifyContent: "center", gap: spacing.xxs },
    even: { flexBasis: 0 },
    tight: { fontSize: 10, letterSpacing: -0.2 },
});
