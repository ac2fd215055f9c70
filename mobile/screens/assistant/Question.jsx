import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { Text } from "@/components/base";

export default function Question({ text, style }) {
    return (
        <View style={[styles.bubble, style]}>
            <Text selectable tone="onPrimaryContainer">
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    bubble: {
        alignSelf: "flex-end",
        maxWidth: "85%",
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm + spacing.xxs,
        borderRadius: radius.panel,
        borderBottomRightRadius: radius.sm,
        backgroundColor: colors.primaryContainer,
    },
});
