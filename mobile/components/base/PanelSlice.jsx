import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";

/** One row's part of a panel, for a list in which only the rows in view exist. */
export default function PanelSlice({ first = false, last = false, children, style }) {
    return <View style={[styles.slice, first && styles.top, last && styles.bottom, style]}>{children}</View>;
}

const styles = StyleSheet.create({
    slice: {
        paddingHorizontal: spacing.md,
        backgroundColor: colors.panel,
        borderColor: colors.border,
        borderLeftWidth: 1,
        borderRightWidth: 1,
    },
    top: { borderTopWidth: 1, borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
    bottom: {
        marginBottom: spacing.md,
        borderBottomWidth: 1,
        borderBottomLeftRadius: radius.panel,
        borderBottomRightRadius: radius.panel,
    },
});
