import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";

/** One line of chips that scrolls out to the edges of the page. */
export default function ChipRow({ children, style }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.strip, style]}
            contentContainerStyle={styles.chips}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
