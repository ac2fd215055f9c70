import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { FullWindowOverlay } from "react-native-screens";

// A Modal is a view controller, and iOS neither opens nor closes one while another is moving. A sheet that closes
// with its dialog would stay and block the app, and one that follows another would never show.
export default function TopLayer({ onClose, children }) {
    return (
        <FullWindowOverlay>
            <Animated.View entering={FadeIn.duration(160)} onAccessibilityEscape={onClose} style={styles.layer}>
                {children}
            </Animated.View>
        </FullWindowOverlay>
    );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
