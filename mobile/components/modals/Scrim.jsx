import { Pressable, StyleSheet } from "react-native";
import { colors } from "@/assets/themes/theme";

/** Dims the app behind a dialog or a sheet. Screen readers and keyboards use that one's own buttons instead. */
export default function Scrim({ onPress, style }) {
    return (
        <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onPress}
            style={[StyleSheet.absoluteFill, styles.scrim, style]}
        />
    );
}

const styles = StyleSheet.create({ scrim: { backgroundColor: colors.scrim, outlineWidth: 0, outlineStyle: "solid" } });
