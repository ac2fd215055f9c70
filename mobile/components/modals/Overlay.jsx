import { useLayoutEffect } from "react";
import { Keyboard, Platform, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { colors } from "@/assets/themes/theme";
import TopLayer from "./TopLayer";

/**
 * Dims the app behind a dialog or a sheet. A tap outside, Android's back button and Escape all close it.
 * `inert` hides it from a browser's assistive technology while another overlay covers it.
 */
export default function Overlay({ label, inert, onClose, children, style }) {
    // The keyboard of a field underneath would stay up, and cover it.
    useLayoutEffect(() => {
        if (Platform.OS !== "web") Keyboard.dismiss();
    }, []);

    return (
        <TopLayer label={label} inert={inert} onClose={onClose}>
            <GestureHandlerRootView style={[styles.stage, style]}>
                <Pressable
                    accessible={false}
                    importantForAccessibility="no"
                    tabIndex={-1}
                    onPress={onClose}
                    style={[StyleSheet.absoluteFill, styles.scrim]}
                />
                {children}
            </GestureHandlerRootView>
        </TopLayer>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1 },
    scrim: { backgroundColor: colors.scrim, outlineWidth: 0, outlineStyle: "solid" },
});
