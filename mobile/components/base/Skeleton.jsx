import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { colors, radius } from "@/assets/themes/theme";

/** A pulsing shape where something is loading. */
export default function Skeleton({ width, height = 14, style }) {
    const opacity = useSharedValue(1);
    const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
    }, [opacity]);

    return <Animated.View aria-hidden style={[styles.shape, { width, height }, pulse, style]} />;
}

const styles = StyleSheet.create({ shape: { borderRadius: radius.panel, backgroundColor: colors.glassStrong } });
