import { BlurView } from "expo-blur";
import { Platform, StyleSheet, View } from "react-native";
import { colors, shadows } from "@/assets/themes/theme";

/** Real blur, for bars and dialogs only. Android's costs frames, so there the fill is opaque. */
export default function Glass({ children, style, ...props }) {
    return (
        <View style={[styles.glass, style]} {...props}>
            {Platform.OS !== "android" && <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />}
            <View style={[StyleSheet.absoluteFill, styles.fill]} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    glass: { overflow: "hidden", borderWidth: 1, borderColor: colors.border, ...shadows.floating },
    fill: { backgroundColor: colors.surfaceContainerLow, opacity: Platform.OS === "android" ? 1 : 0.8 },
});
