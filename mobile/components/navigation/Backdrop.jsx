import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";
import { colors, gradients } from "@/assets/themes/theme";

const MOWN_STRIPES = ["0%", "16.66%", "33.33%", "50%", "66.66%", "83.33%"];
const MARKINGS = "M-2000 422H2390 M75 844V722H315V844 M140 844V798H250V844";

/** A pitch at night, lit from its two top corners. */
function Backdrop({ style }) {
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
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, style]}>
            <Svg width="100%" height="100%">
                <Defs>
                    <LinearGradient id={`${id}grass`} x1="0" y1="0" x2="0" y2="1">
                        {gradients.pitch.map((color, index) => (
                            <Stop key={color} offset={index / 2} stopColor={color} />
                        ))}
                    </LinearGradient>
                    {light("left", colors.floodlight, 0, 0.46)}
                    {light("right", colors.floodlightCool, 1, 0.36)}
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${id}grass)`} />
                {MOWN_STRIPES.map((y) => (
                    <Rect key={y} y={y} width="100%" height="8.33%" fill={colors.white} opacity={0.012} />
                ))}
                <Rect width="100%" height="28%" fill={`url(#${id}left)`} />
                <Rect width="100%" height="28%" fill={`url(#${id}right)`} />
            </Svg>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 390 844"
                preserveAspectRatio="xMidYMax meet"
                style={StyleSheet.absoluteFill}
            >
                <G fill="none" stroke={colors.white} strokeOpacity={0.05} strokeWidth={2}>
                    <Path d={MARKINGS} />
                    <Circle cx={195} cy={422} r={76} />
                </G>
            </Svg>
        </View>
    );
}

export default memo(Backdrop);

const styles = StyleSheet.create({ backdrop: { backgroundColor: colors.surface, pointerEvents: "none" } });
