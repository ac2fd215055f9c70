import { Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { colors } from "@/assets/themes/theme";

/** Dims the app behind a dialog or a sheet. A tap outside, Android's back button and Escape all close it. */
export default function Overlay({ label, onClose, children, style }) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={label}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView style={[styles.stage, style]}>
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={onClose}
                    style={[StyleSheet.absoluteFill, styles.scrim]}
                />
                {children}
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1 },
    scrim: { backgroundColor: colors.scrim, outlineWidth: 0, outlineStyle: "solid" },
});
