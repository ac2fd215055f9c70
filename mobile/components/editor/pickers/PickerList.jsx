import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";

/** The part of a picker that scrolls under its search field. */
export default function PickerList({ children, style }) {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.list, style]}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs, paddingBottom: spacing.md } });
