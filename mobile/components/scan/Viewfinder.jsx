import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { alpha, colors, radius, spacing } from "@/assets/themes/theme";
import DrawnSlip from "./DrawnSlip";

const SWEEP_MS = 1400;
const BEAM_HEIGHT = 72;
const STROKE = 3;
const GLOW = [0, 0.5, 0].map((opacity) => alpha(colors.won, opacity));

const CORNERS = [
    { top: 0, left: 0 },
    { top: 0, right: 0 },
    { bottom: 0, right: 0 },
    { bottom: 0, left: 0 },
].map((place, turns) => ({ ...place, transform: [{ rotate: `${90 * turns}deg` }] }));

function Beam({ distance }) {
    const progress = useSharedValue(0);
    const sweep = useAnimatedStyle(() => ({ transform: [{ translateY: progress.get() * distance }] }));
    useEffect(() => {
        progress.set(withRepeat(withTiming(1, { duration: SWEEP_MS }), -1, true));
    }, [progress]);

    return (
        <Animated.View style={[styles.beam, sweep]}>
            <LinearGradient colors={GLOW} style={StyleSheet.absoluteFill} />
            <View style={styles.ray} />
        </Animated.View>
    );
}

/** A camera's corners around an `image`, or around a drawn slip. While `sweeping`, a beam runs over it. */
export default function Viewfinder({ image, height, sweeping = false, style }) {
    return (
        <View aria-hidden style={[styles.frame, { height, width: Math.min(height, 280) }, style]}>
            <View style={styles.window}>
                {image ? (
                    <Image
                        source={{ uri: image.uri }}
                        contentFit="contain"
                        cachePolicy="none"
                        style={StyleSheet.absoluteFill}
                    />
                ) : (
                    <DrawnSlip />
                )}
                {sweeping && <Beam distance={height - 2 * spacing.md} />}
            </View>
            {CORNERS.map((corner, index) => (
                <View key={index} style={[styles.corner, corner]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignSelf: "center", padding: spacing.md },
    window: { flex: 1, borderRadius: radius.tile, overflow: "hidden" },
    corner: {
        position: "absolute",
        width: 36,
        height: 36,
        borderTopWidth: STROKE,
        borderLeftWidth: STROKE,
        borderTopLeftRadius: radius.panel,
        borderColor: colors.primary,
    },
    beam: {
        position: "absolute",
        top: -BEAM_HEIGHT / 2,
        left: 0,
        right: 0,
        height: BEAM_HEIGHT,
        justifyContent: "center",
    },
    ray: { height: 2, backgroundColor: colors.won },
});
