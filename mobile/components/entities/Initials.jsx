import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/assets/themes/theme";
import Text from "@/components/base/Text";

/** Two letters on a disc. The name is always written beside it, so screen readers skip it. */
export default function Initials({ letters, size, fill, tone, style }) {
    const lettering = { fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5) };
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }, style]}>
            <Text variant="badge" tone={tone} allowFontScaling={false} style={lettering}>
                {letters.toUpperCase()}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.border,
    },
});
