import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { colors, radius, sizes, spacing, springs } from "@/assets/themes/theme";
import { haptics } from "@/utils/haptics";
import Text from "./Text";
import Touchable from "./Touchable";

const ROOMY_TAB_WIDTH = 96;

function Underline({ index, width }) {
    const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(index * width, springs.snappy) }] }));
    return <Animated.View style={[styles.underline, { width }, slide]} />;
}

/** Tabs over an underline that springs. `tabs` is a list of `{ key, label }`. */
export default function Tabs({ tabs, value, onChange, style }) {
    const [width, setWidth] = useState(0);
    const tabWidth = width / tabs.length;

    function choose(key) {
        haptics.select();
        onChange(key);
    }

    return (
        <View
            role="tablist"
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={[styles.tabs, style]}
        >
            {tabs.map(({ key, label }) => (
                <Touchable
                    key={key}
                    role="tab"
                    aria-selected={key === value}
                    onPress={() => choose(key)}
                    style={styles.tab}
                >
                    <Text
                        variant="label"
                        tone={key === value ? "onPrimaryContainer" : "muted"}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        style={tabWidth >= ROOMY_TAB_WIDTH ? styles.roomy : styles.tight}
                    >
                        {label}
                    </Text>
                </Touchable>
            ))}
            {width > 0 && <Underline index={tabs.findIndex(({ key }) => key === value)} width={tabWidth} />}
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: { flexDirection: "row", borderBottomWidth: 1, borderBottomColor: colors.hairline },
    tab: {
        flex: 1,
        minHeight: sizes.target,
        alignItems: "center",
        justifyContent: "center",
        paddingBottom: spacing.xxs,
    },
    roomy: { fontSize: 14 },
    tight: { letterSpacing: -0.3 },
    underline: {
        position: "absolute",
        left: 0,
        bottom: -1,
        height: 3,
        borderRadius: radius.pill,
        backgroundColor: colors.primary,
    },
});
