import { LinearGradient } from "expo-linear-gradient";
import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { alpha, colors, gradients, radius } from "@/assets/themes/theme";

const MOWN_STRIPES = ["0%", "16.66%", "33.33%", "50%", "66.66%", "83.33%"];

function Floodlights() {
    // In a browser all pages share one document, where a hidden page's gradients would paint nothing.
    const id = useId();
    const light = (name, color, cx, strength) => (
        <RadialGradient id={id + name} cx={cx} cy="0" r="1">
            <Stop offset="0" stopColor={color} stopOpacity={strength} />
            <Stop offset="0.45" stopColor={color} stopOpacity={strength / 4} />
            <Stop offset="0.9" stopColor={color} stopOpacity={0} />
        </RadialGradient>
    );

    return (
        <Svg width="100%" height="28%">
            <Defs>
                {light("left", colors.floodlight, 0, 0.46)}
                {light("right", colors.floodlightCool, 1, 0.36)}
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${id}left)`} />
            <Rect width="100%" height="100%" fill={`url(#${id}right)`} />
        </Svg>
    );
}

/** A pitch at night, lit from its two top corners. Android paints each SVG into a bitmap, so only the light is one. */
function Backdrop({ style }) {
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, style]}>
            <LinearGradient colors={gradients.pitch} style={StyleSheet.absoluteFill}>
                <Floodlights />
            </LinearGradient>
            {MOWN_STRIPES.map((top) => (
                <View key={top} style={[styles.stripe, { top }]} />
            ))}
            <View style={[styles.chalk, styles.halfway]} />
            <View style={[styles.chalk, styles.circle]} />
            <View style={[styles.chalk, styles.penaltyArea]} />
            <View style={[styles.chalk, styles.goalArea]} />
        </View>
    );
}

export default memo(Backdrop);

const styles = StyleSheet.create({
    backdrop: {
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors.surface,
        pointerEvents: "none",
    },
    stripe: { position: "absolute", width: "100%", height: "8.33%", backgroundColor: alpha(colors.white, 0.012) },
    chalk: { position: "absolute", borderWidth: 2, borderColor: alpha(colors.white, 0.05) },
    halfway: { width: "100%", borderBottomWidth: 0 },
    circle: { height: "18%", aspectRatio: 1, borderRadius: radius.pill },
    penaltyArea: { bottom: 0, height: "14.5%", aspectRatio: 2, borderBottomWidth: 0 },
    goalArea: { bottom: 0, height: "5.5%", aspectRatio: 2.4, borderBottomWidth: 0 },
});
