import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { FormScroller } from "@/components/base";

/** The part of a picker that scrolls under its search field. */
export default function PickerList({ children, style }) {
    return <FormScroller contentContainerStyle={[styles.list, style]}>{children}</FormScroller>;
}

const styles = StyleSheet.create({ list: { gap: spacing.xs, paddingBottom: spacing.md } });
