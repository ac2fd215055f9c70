import { Platform, StyleSheet, TextInput } from "react-native";
import { alpha, colors, type } from "@/assets/themes/theme";

// Android paints the selection in the very colour given, which would hide the selected text.
const SELECTION = Platform.select({
    ios: { selectionColor: colors.primary },
    android: {
        selectionColor: alpha(colors.primary, 0.35),
        cursorColor: colors.primary,
        selectionHandleColor: colors.primary,
    },
});

/** A bare text input in the theme's colours. Whatever holds it draws its frame and its focus. */
export default function Input({ style, ...props }) {
    return (
        <TextInput
            keyboardAppearance="dark"
            placeholderTextColor={colors.outline}
            {...SELECTION}
            maxFontSizeMultiplier={1.6}
            style={[styles.input, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        padding: 0,
        color: colors.text,
        fontFamily: type.body.fontFamily,
        fontSize: type.subheading.fontSize,
        outlineWidth: 0,
        outlineStyle: "solid",
    },
});
