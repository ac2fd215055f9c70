import { Text as NativeText } from "react-native";
import { colors, type } from "@/assets/themes/theme";

/** `variant` is a key of the theme's `type`, and `tone` a key of its `colors`. */
export default function Text({ variant = "body", tone = "text", align, style, ...props }) {
    return (
        <NativeText
            maxFontSizeMultiplier={1.6}
            style={[type[variant], { color: colors[tone], textAlign: align }, style]}
            {...props}
        />
    );
}
